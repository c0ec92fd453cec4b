package main

import "redcrest/server/internal/app"

func (s *devServer) configureBilling(_ *app.Dependencies) error {
	return nil
}
