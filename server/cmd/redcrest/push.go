package main

import "redcrest/server/internal/app"

type pushSettings struct{}

func (s *serveSettings) configurePush(_ *app.Dependencies) error {
	return nil
}
