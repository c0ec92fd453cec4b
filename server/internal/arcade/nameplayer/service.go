// Package nameplayer is the daily Name the Player: three guesses at a rostered player, from up to five clues.
package nameplayer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/guessing"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

var rules = guessing.Rules{MaxGuessCount: 3, CoinsPerSolve: 10}

type gameState = entry.State[[]candidate, solution, guessing.Guesses]

// drawResult holds a day's game or its game_unavailable problem.
type drawResult struct {
	game entry.Game[[]candidate, solution]
	err  error
}

// Service runs Name the Player.
type Service struct {
	store *entry.Store[[]candidate, solution, guessing.Guesses]
	// drawResults keeps an installation without rosters from attempting a draw on every read of the Arcade tab.
	drawResults *cache.Cache[calendar.Date, drawResult]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{
		store:       entry.NewStore[[]candidate, solution, guessing.Guesses](deps, apitypes.ArcadeGameKindNameplayer),
		drawResults: cache.New[calendar.Date, drawResult](deps.CacheLifetime),
	}
}

// GetGame returns today's game as the user may see it.
func (s *Service) GetGame(ctx context.Context, userID uuid.UUID) (apitypes.NamePlayerGame, error) {
	state, err := s.store.GetDailyState(ctx, userID, drawPlayer)
	if err != nil {
		return apitypes.NamePlayerGame{}, err
	}
	return s.buildView(ctx, state)
}

// GuessPlayer records a guess of one of the game's candidates.
func (s *Service) GuessPlayer(ctx context.Context, userID uuid.UUID, gameID, playerID string) (apitypes.NamePlayerMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(_ *gorm.DB, state *gameState) (entry.Outcome, error) {
		if !slices.ContainsFunc(state.Game.Payload, func(player candidate) bool { return player.ID == playerID }) {
			return entry.Outcome{}, problem.Invalid("invalid_request", "playerId %q is not a candidate of game %s", playerID, gameID)
		}
		return rules.ApplyGuess(&state.Entry, playerID, state.Game.Answer.Player.ID)
	})
	if err != nil {
		return apitypes.NamePlayerMove{}, err
	}
	view, err := s.buildView(ctx, state)
	return apitypes.NamePlayerMove{Game: view, Receipt: receipt}, err
}

// BuildTile implements entry.TileFunc.
func (s *Service) BuildTile(ctx context.Context, _ uuid.UUID, today entry.Progress) (apitypes.ArcadeTile, error) {
	result, err := s.drawResults.Get(ctx, s.store.Clock.Today(), func(ctx context.Context, _ calendar.Date) (drawResult, error) {
		game, err := s.store.GetDailyGame(ctx, drawPlayer)
		if problem.HasCode(err, "game_unavailable") {
			return drawResult{err: err}, nil
		}
		return drawResult{game: game}, err
	})
	if err != nil {
		return apitypes.ArcadeTile{}, err
	}
	return result.game.BuildTile(today, describeProgress(today)), result.err
}

func describeProgress(progress entry.Progress) string {
	switch {
	case guessing.IsSolved(progress):
		return fmt.Sprintf("Named in %d", progress.Score)
	case progress.Finished:
		return "Out of guesses"
	case progress.PlayCount > 0:
		return fmt.Sprintf("%d of %d guesses used", progress.PlayCount, rules.MaxGuessCount)
	default:
		return fmt.Sprintf("%d clues, %d guesses", clueCount, rules.MaxGuessCount)
	}
}
