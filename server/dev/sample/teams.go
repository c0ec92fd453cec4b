package sample

import "context"

func (s *season) loadTeams(context.Context) error {
	return nil
}
