package sample

import "context"

func (s *season) loadPickem(context.Context) error {
	return nil
}
