package main

import "redcrest/server/internal/app"

func (s *devServer) configureAssistant(_ *app.Dependencies) error {
	return nil
}
