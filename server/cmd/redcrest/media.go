package main

import "redcrest/server/internal/app"

type mediaSettings struct{}

func (s *serveSettings) configureMedia(_ *app.Dependencies) error {
	return nil
}
