package main

import "redcrest/server/internal/app"

func (s *devServer) configureMedia(_ *app.Dependencies) error {
	return nil
}
