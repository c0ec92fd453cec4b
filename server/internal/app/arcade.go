package app

import (
	"time"

	"golang.org/x/sync/semaphore"

	"redcrest/server/internal/api"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/overview"
	"redcrest/server/internal/arcade/poll"
	"redcrest/server/internal/arcade/trivia"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/leaderboard"
)

// Settlement takes at most a quarter of the pool.
const poolConnectionsPerSettlementBatch = 4

type arcadeServices struct {
	Arcade *overview.Service
	Trivia *trivia.Service
	Poll   *poll.Service
	pickemServices
	puzzleServices
	showdownServices
}

func (a *App) wireArcade() {
	leaderboards := leaderboard.NewService(a.DB, a.Clock, a.deps.CacheLifetime)
	a.handlers.LeaderboardsHandler = api.LeaderboardsHandler{Leaderboards: leaderboards}
	a.Jobs.Register(jobs.Job{Name: "rank-ended-weeks", Interval: time.Minute, Run: leaderboards.RankEndedWeeks})

	gameDeps := entry.Dependencies{
		DB: a.DB, Clock: a.Clock, Leaderboards: leaderboards, CacheLifetime: a.deps.CacheLifetime,
		SettlementConnections: semaphore.NewWeighted(int64(max(1, a.deps.DatabasePoolSize/poolConnectionsPerSettlementBatch))),
	}
	a.Arcade = overview.NewService(gameDeps)
	a.handlers.ArcadeHandler = api.ArcadeHandler{Arcade: a.Arcade}
	a.handlers.CoinsHandler = api.CoinsHandler{DB: a.DB}

	a.Trivia = trivia.NewService(gameDeps)
	a.handlers.TriviaHandler = api.TriviaHandler{Trivia: a.Trivia}
	a.Arcade.AddGame(apitypes.ArcadeGameKindTrivia, a.Trivia.BuildTile)

	a.Poll = poll.NewService(gameDeps)
	a.handlers.PollHandler = api.PollHandler{Poll: a.Poll}
	a.Arcade.AddGame(apitypes.ArcadeGameKindPoll, a.Poll.BuildTile)

	a.wirePuzzles(gameDeps)
	a.wirePickem(gameDeps)
	a.wireShowdown(gameDeps)
	a.wireContent()
}
