package sample

import "context"

func (s *season) loadGameDay(context.Context) error {
	return nil
}
