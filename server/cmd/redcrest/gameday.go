package main

import "redcrest/server/internal/app"

type gameDaySettings struct{}

func (s *serveSettings) configureGameDay(_ *app.Dependencies) error {
	return nil
}
