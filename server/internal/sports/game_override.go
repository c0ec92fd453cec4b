package sports

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
)

func newGameState(input apitypes.GameStateInput) GameState {
	return GameState{
		Status:     input.Status,
		HomeScore:  input.HomeScore,
		AwayScore:  input.AwayScore,
		Clock:      getValueOrZero(input.Clock),
		Period:     getValueOrZero(input.Period),
		Down:       getValueOrZero(input.Down),
		Distance:   getValueOrZero(input.Distance),
		Possession: getValueOrZero(input.Possession),
	}
}

// OverrideGame stores a staff member's scoreboard. The feed and imports leave it alone until ReleaseGame.
func (s *GameService) OverrideGame(ctx context.Context, staffID uuid.UUID, gameID string, input apitypes.GameStateInput) (apitypes.Game, error) {
	return s.updateGame(ctx, staffID, gameID, "overrideGame", func(game *Game) {
		// The original date could be in a week whose picks are already void.
		startsDaysLate := game.Status == apitypes.GameStatusScheduled && input.Status == apitypes.GameStatusLive &&
			game.StartDate < s.clock.Today().AddDays(-1)
		if startsDaysLate || (game.Status == apitypes.GameStatusPostponed && hasScore(input.Status)) {
			game.StartAt, game.IsTimeTBA = s.clock.Now(), false
		}
		game.GameState, game.IsOverridden, game.ReportedAt = newGameState(input), true, new(s.clock.Now())
	})
}

// ReleaseGame ends an override. The scoreboard stays until the feed has an entry newer than the last staff edit.
func (s *GameService) ReleaseGame(ctx context.Context, staffID uuid.UUID, gameID string) (apitypes.Game, error) {
	return s.updateGame(ctx, staffID, gameID, "releaseGame", func(game *Game) { game.IsOverridden = false })
}

func (s *GameService) updateGame(ctx context.Context, staffID uuid.UUID, gameID, actionKind string, change func(*Game)) (apitypes.Game, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Game, error) {
		var previous Game
		err := SaveGame(tx, s.clock, gameID, func(game *Game) error {
			if game.Revision == 0 {
				return newGameNotFoundError(gameID)
			}
			previous = *game
			change(game)
			return nil
		})
		if err != nil {
			return apitypes.Game{}, err
		}
		game, err := GetGame(tx, gameID)
		if err != nil || !shouldLogChange(previous, game) {
			return game.ToAPI(), err
		}
		detail := fmt.Sprintf("%s (%s)", game.FormatScore(), game.Status)
		return game.ToAPI(), moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: actionKind, TargetID: gameID, Detail: detail})
	})
}

// shouldLogChange omits the updates during play, which move no coins and would fill the action log.
func shouldLogChange(previous, current Game) bool {
	isCorrection := current.Status == apitypes.GameStatusFinal && current.GameState != previous.GameState
	return isCorrection || current.Status != previous.Status || current.IsOverridden != previous.IsOverridden
}
