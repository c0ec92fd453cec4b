package sports

import (
	"context"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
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
func (s *GameService) OverrideGame(ctx context.Context, gameID string, input apitypes.GameStateInput) (apitypes.Game, error) {
	return s.updateGame(ctx, gameID, func(game *Game) {
		game.GameState, game.IsOverridden, game.ReportedAt = newGameState(input), true, new(s.clock.Now())
	})
}

// ReleaseGame ends an override. The scoreboard stays until the feed has an entry newer than the last staff edit.
func (s *GameService) ReleaseGame(ctx context.Context, gameID string) (apitypes.Game, error) {
	return s.updateGame(ctx, gameID, func(game *Game) { game.IsOverridden = false })
}

func (s *GameService) updateGame(ctx context.Context, gameID string, change func(*Game)) (apitypes.Game, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Game, error) {
		err := SaveGame(tx, s.clock, gameID, func(game *Game) error {
			if game.Revision == 0 {
				return newGameNotFoundError(gameID)
			}
			change(game)
			return nil
		})
		if err != nil {
			return apitypes.Game{}, err
		}
		game, err := GetGame(tx, gameID)
		return game.ToAPI(), err
	})
}
