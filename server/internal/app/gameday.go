package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/sports"
)

const (
	// With the feed's timeout (3 s), the response cache (1 s) and the app's poll (3 s), a change arrives within 10 s.
	activeFeedPollInterval = 2 * time.Second
	idleFeedPollInterval   = 5 * time.Minute
)

// GameDayDependencies configures the game feed.
type GameDayDependencies struct {
	// GameFeed is nil when games come only from imports and staff.
	GameFeed sports.GameFeed
}

type gameDayServices struct {
	// FeedPoller is nil without a feed.
	FeedPoller *sports.FeedPoller
}

func (a *App) wireGameDay() {
	games := sports.NewGameService(a.DB, a.Clock)
	a.handlers.SportsHandler = api.SportsHandler{DB: a.DB}
	a.handlers.GamesHandler = api.GamesHandler{Games: games, Responses: api.NewSharedResponses(a.deps.CacheLifetime)}
	a.Importers.Register(games.ListImporters()...)
	if a.deps.GameFeed == nil {
		return
	}
	a.FeedPoller = sports.NewFeedPoller(a.DB, a.Clock, a.deps.GameFeed, a.deps.Logger)
	a.Jobs.Register(jobs.Job{Name: "poll-active-games", Interval: activeFeedPollInterval, Run: a.FeedPoller.PollFeedIfActive})
	a.Jobs.Register(jobs.Job{Name: "poll-game-feed", Interval: idleFeedPollInterval, Run: a.FeedPoller.PollFeed})
}
