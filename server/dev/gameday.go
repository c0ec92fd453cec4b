package main

import (
	"time"

	"github.com/gin-gonic/gin"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/adapter/gamefeed"
	"redcrest/server/internal/app"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	gameFeedTimeout      = 10 * time.Second
	advanceableGameCount = 40
)

func (s *devServer) configureGameDay(deps *app.Dependencies) (err error) {
	// The scripted feed plays the sample season's games.
	if !s.settings.LoadSampleSeason {
		return nil
	}
	feed := fake.NewGameFeed()
	s.routes.GET("/dev/game-feed", respondWithJSON(func(c *gin.Context) (any, error) { return s.getGameFeed(c, feed) }))
	s.routes.GET("/dev/games", respondWithJSON(s.listAdvanceableGames))
	s.routes.POST("/dev/games/:gameId/advance", respondWithJSON(func(c *gin.Context) (any, error) { return s.advanceGame(c, feed) }))
	deps.GameFeed, err = gamefeed.NewClient(gamefeed.Settings{URL: s.baseURL + "/dev/game-feed", Timeout: gameFeedTimeout})
	return err
}

func (s *devServer) getGameFeed(c *gin.Context, feed *fake.GameFeed) (any, error) {
	db := s.app.DB.WithContext(c.Request.Context())
	// After the clock is moved back, earlier reports would make every entry look out of date.
	if err := db.Exec("UPDATE games SET reported_at = NULL WHERE reported_at > ?", s.app.Clock.Now()).Error; err != nil {
		return nil, err
	}
	entries, err := feed.ListEntries(db, s.app.Clock)
	return gin.H{"games": entries}, err
}

func (s *devServer) listAdvanceableGames(c *gin.Context) (any, error) {
	query := s.app.DB.WithContext(c.Request.Context()).Where("status IN ('live', 'scheduled')")
	games, err := sports.FindGames(query.Order("start_at, id").Limit(advanceableGameCount))
	return sliceutil.Map(games, sports.Game.ToAPI), err
}

// advanceGame changes the scripted feed and polls it, so that the step is stored before the response.
func (s *devServer) advanceGame(c *gin.Context, feed *fake.GameFeed) (any, error) {
	db := s.app.DB.WithContext(c.Request.Context())
	game, err := sports.GetGame(db, c.Param("gameId"))
	if err != nil {
		return nil, err
	}
	if err := feed.AdvanceGame(game); err != nil {
		return nil, err
	}
	if err := s.app.FeedPoller.PollFeed(c.Request.Context()); err != nil {
		return nil, err
	}
	game, err = sports.GetGame(db, game.ID)
	return game.ToAPI(), err
}
