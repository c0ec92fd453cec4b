package main

import (
	"redcrest/server/internal/adapter/gamefeed"
	"redcrest/server/internal/app"
)

type gameDaySettings struct {
	Feed gamefeed.Settings
}

func (s *serveSettings) configureGameDay(deps *app.Dependencies) (err error) {
	if s.GameDay.Feed.URL != "" {
		deps.GameFeed, err = gamefeed.NewClient(s.GameDay.Feed)
	}
	return err
}
