package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/showdown"
	"redcrest/server/internal/jobs"
)

type showdownServices struct {
	Showdown *showdown.Service
}

func (a *App) wireShowdown(gameDeps entry.Dependencies) {
	a.Showdown = showdown.NewService(gameDeps)
	a.handlers.ShowdownHandler = api.ShowdownHandler{Showdown: a.Showdown}
	a.Arcade.AddGame(apitypes.ArcadeGameKindShowdown, a.Showdown.BuildTile)
	a.Jobs.Register(jobs.Job{Name: "pair-showdown-queue", Interval: 30 * time.Second, Run: a.Showdown.PairWaitingFans})
	a.Jobs.Register(jobs.Job{Name: "settle-showdowns", Interval: 30 * time.Second, Run: a.Showdown.SettleDueMatches})
}
