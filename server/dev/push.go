package main

import "redcrest/server/internal/app"

func (s *devServer) configurePush(_ *app.Dependencies) error {
	return nil
}
