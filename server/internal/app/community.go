package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/community"
	"redcrest/server/internal/jobs"
)

type communityServices struct {
	Community *community.Service
}

func (a *App) wireCommunity() {
	a.Community = community.NewService(a.DB, a.Clock, a.Media, a.limiter, a.deps.CacheLifetime)
	a.handlers.CommunityHandler = api.CommunityHandler{Community: a.Community}
	a.handlers.TicketsHandler = api.TicketsHandler{Community: a.Community}
	a.Jobs.Register(jobs.Job{Name: "create-game-threads", Interval: time.Minute, Run: a.Community.CreateGameThreads})
}
