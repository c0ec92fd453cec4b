package community

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sports"
)

const (
	// gameThreadLeadTime keeps a whole imported schedule from filling the board with empty threads.
	gameThreadLeadTime = 48 * time.Hour
	gamePageReplyCount = 30
)

// GetGameThread returns the latest replies of the game's thread. A game without a thread has none.
func (s *Service) GetGameThread(ctx context.Context, viewer profile.Profile, gameID string) (apitypes.GameThread, error) {
	db := s.db.WithContext(ctx)
	found, err := findRow[thread](selectGameThread(db, gameID))
	if err != nil {
		return apitypes.GameThread{}, err
	}
	if found == nil {
		_, err := sports.GetGame(db, gameID)
		return apitypes.GameThread{LatestReplies: []apitypes.Reply{}}, err
	}
	page, err := s.getSharedReplyPage(ctx, viewer.ID, found.ID, pagination.Request{Limit: new(gamePageReplyCount)}, true)
	latestReplies := slices.Clone(page.Items)
	slices.Reverse(latestReplies)
	return apitypes.GameThread{ThreadID: &found.ID, ReplyCount: found.ReplyCount, LatestReplies: latestReplies}, err
}

// CreateGameReply adds a reply to the game's thread, which it creates if necessary.
func (s *Service) CreateGameReply(ctx context.Context, author profile.Profile, gameID string, idempotencyKey *string, input apitypes.ReplyInput) (apitypes.Reply, error) {
	return s.createReply(ctx, author, idempotencyKey, input, func(tx *gorm.DB) (uuid.UUID, error) {
		found, err := findRow[thread](selectGameThread(tx, gameID))
		if err != nil {
			return uuid.Nil, err
		}
		if found != nil {
			return found.ID, nil
		}
		game, err := sports.GetGame(tx, gameID)
		if err != nil {
			return uuid.Nil, err
		}
		if err := s.insertGameThread(tx, game); err != nil {
			return uuid.Nil, err
		}
		created, err := database.TakeRow[thread](selectGameThread(tx, gameID), "thread of game", gameID)
		return created.ID, err
	})
}

// CreateGameThreads gives a thread to each of the university's games that starts within gameThreadLeadTime or has started.
func (s *Service) CreateGameThreads(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	games, err := sports.FindGames(db.Scopes(sports.InvolvingUniversity).
		Where("start_at <= ? AND status <> ?", s.clock.Now().Add(gameThreadLeadTime), apitypes.GameStatusCanceled).
		Where("NOT EXISTS (SELECT FROM threads WHERE game_id = games.id AND board_id = ?)", gameBoardID))
	if err != nil {
		return err
	}
	for _, game := range games {
		if err := s.insertGameThread(db, game); err != nil {
			return err
		}
	}
	return nil
}

// insertGameThread does nothing when a concurrent request has created the thread.
func (s *Service) insertGameThread(db *gorm.DB, game sports.Game) error {
	created := newThread(gameBoardID, game.FormatMatchup(), s.clock.Now())
	created.GameID = &game.ID
	if game.StartAt.Before(created.LastActivityAt) {
		created.LastActivityAt = game.StartAt
	}
	if err := db.Clauses(database.IgnoreConflict).Create(&created).Error; err != nil {
		return fmt.Errorf("create thread of game %s: %w", game.ID, err)
	}
	return nil
}

func selectGameThread(db *gorm.DB, gameID string) *gorm.DB {
	return db.Where("game_id = ? AND board_id = ?", gameID, gameBoardID)
}
