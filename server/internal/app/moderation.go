package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/moderation"
)

// Moderation returns the moderation service.
func (a *App) Moderation() *moderation.Service {
	return a.handlers.Moderation
}

func (a *App) wireModeration() {
	a.handlers.ModerationHandler = api.ModerationHandler{Moderation: &moderation.Service{
		DB: a.DB, Clock: a.Clock, Limiter: a.limiter, Media: a.Media, FanPhotos: a.FanPhotos, Shows: a.Shows,
	}}
}
