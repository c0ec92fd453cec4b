package sample

import "context"

func (s *season) loadCommunity(context.Context) error {
	return nil
}
