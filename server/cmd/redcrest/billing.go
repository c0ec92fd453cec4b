package main

import "redcrest/server/internal/app"

type billingSettings struct{}

func (s *serveSettings) configureBilling(_ *app.Dependencies) error {
	return nil
}
