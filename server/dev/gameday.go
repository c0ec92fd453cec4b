package main

import "redcrest/server/internal/app"

func (s *devServer) configureGameDay(_ *app.Dependencies) error {
	return nil
}
