package sample

import "context"

func (s *season) loadPhotos(context.Context) error {
	return nil
}
