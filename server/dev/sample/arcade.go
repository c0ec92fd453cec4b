package sample

import "context"

func (s *season) loadArcade(context.Context) error {
	return nil
}
