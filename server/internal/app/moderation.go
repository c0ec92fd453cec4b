package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/moderation"
)

type moderationServices struct {
	Moderation *moderation.Service
}

func (a *App) wireModeration() {
	a.Moderation = moderation.NewService(moderation.Dependencies{
		DB: a.DB, Clock: a.Clock, Limiter: a.limiter, Media: a.Media, FanPhotos: a.FanPhotos, Shows: a.Shows,
	}, a.deps.CacheLifetime)
	a.handlers.ModerationHandler = api.ModerationHandler{Moderation: a.Moderation}
}
