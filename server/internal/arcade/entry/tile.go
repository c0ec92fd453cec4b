package entry

import (
	"context"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
)

// TileFunc describes a kind on the Arcade tab. today is the user's progress in the kind's daily game, if it has one.
// A game_unavailable problem shows the tile as unavailable.
type TileFunc func(ctx context.Context, userID uuid.UUID, today Progress) (apitypes.ArcadeTile, error)

// BuildTile returns the tile of a daily game.
func (g Game[Payload, Answer]) BuildTile(progress Progress, detail string) apitypes.ArcadeTile {
	state := apitypes.ArcadeTileStatePlayable
	if progress.Finished {
		state = apitypes.ArcadeTileStateDone
	}
	return apitypes.ArcadeTile{ID: g.ID, Kind: g.Kind, State: state, Detail: detail, CoinsEarned: progress.CoinsAwarded}
}
