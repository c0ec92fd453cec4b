package sample

import "context"

func (s *season) loadModeration(context.Context) error {
	return nil
}
