package sample

import "context"

func (s *season) loadRewards(context.Context) error {
	return nil
}
