package main

import "redcrest/server/internal/app"

type assistantSettings struct{}

func (s *serveSettings) configureAssistant(_ *app.Dependencies) error {
	return nil
}
