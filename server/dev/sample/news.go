package sample

import "context"

func (s *season) loadNews(context.Context) error {
	return nil
}
