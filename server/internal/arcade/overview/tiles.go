package overview

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/problem"
)

// PickGame is a kind whose tile sums up several games.
type PickGame interface {
	ListTileGameIDs(ctx context.Context) ([]string, error)
	// BuildTile takes the user's progress by game ID. A game without an entry is absent.
	BuildTile(ctx context.Context, progress map[string]entry.Progress) (apitypes.ArcadeTile, error)
}

type tileSource struct {
	kind        apitypes.ArcadeGameKind
	listGameIDs func(ctx context.Context) ([]string, error)
	buildTile   func(ctx context.Context, userID uuid.UUID, progress map[string]entry.Progress) (apitypes.ArcadeTile, error)
}

// AddGame puts a daily game on the Arcade tab.
func (s *Service) AddGame(kind apitypes.ArcadeGameKind, buildTile entry.TileFunc) {
	s.tileSources = append(s.tileSources, tileSource{
		kind: kind,
		listGameIDs: func(context.Context) ([]string, error) {
			return []string{entry.BuildDailyGameID(kind, s.Clock.Today())}, nil
		},
		buildTile: func(ctx context.Context, userID uuid.UUID, progress map[string]entry.Progress) (apitypes.ArcadeTile, error) {
			return buildTile(ctx, userID, progress[entry.BuildDailyGameID(kind, s.Clock.Today())])
		},
	})
}

// AddPickGame puts a kind with several open games on the Arcade tab.
func (s *Service) AddPickGame(kind apitypes.ArcadeGameKind, game PickGame) {
	s.tileSources = append(s.tileSources, tileSource{
		kind:        kind,
		listGameIDs: game.ListTileGameIDs,
		buildTile: func(ctx context.Context, _ uuid.UUID, progress map[string]entry.Progress) (apitypes.ArcadeTile, error) {
			return game.BuildTile(ctx, progress)
		},
	})
}

func (s *Service) buildTiles(ctx context.Context, userID uuid.UUID) ([]apitypes.ArcadeTile, error) {
	progress, err := s.loadProgress(ctx, userID)
	if err != nil {
		return nil, err
	}
	tiles := make([]apitypes.ArcadeTile, len(s.tileSources))
	for index, source := range s.tileSources {
		tiles[index], err = source.buildTile(ctx, userID, progress)
		if problem.HasCode(err, "game_unavailable") {
			tiles[index] = apitypes.ArcadeTile{
				ID: string(source.kind), Kind: source.kind, State: apitypes.ArcadeTileStateUnavailable, Detail: "No game today",
			}
		} else if err != nil {
			return nil, err
		}
	}
	return tiles, nil
}

// loadProgress reads the user's progress in the games of every tile with one query, and returns it by game ID.
func (s *Service) loadProgress(ctx context.Context, userID uuid.UUID) (map[string]entry.Progress, error) {
	var gameIDs []string
	for _, source := range s.tileSources {
		sourceGameIDs, err := source.listGameIDs(ctx)
		if err != nil {
			return nil, err
		}
		gameIDs = append(gameIDs, sourceGameIDs...)
	}
	var rows []struct {
		GameID string
		entry.Progress
	}
	err := s.DB.WithContext(ctx).
		Raw("SELECT game_id, play_count, score, finished, coins_awarded FROM arcade_entries WHERE user_id = ? AND game_id IN ?", userID, gameIDs).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read progress of user %s in %d games: %w", userID, len(gameIDs), err)
	}
	progress := make(map[string]entry.Progress, len(rows))
	for _, row := range rows {
		progress[row.GameID] = row.Progress
	}
	return progress, nil
}
