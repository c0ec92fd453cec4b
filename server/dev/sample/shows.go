package sample

import "context"

func (s *season) loadShows(context.Context) error {
	return nil
}
