package showdown

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/database"
)

// lockPairing serializes the changes to who plays whom in a game. Profile locks come before it.
func lockPairing(tx *gorm.DB, gameID string) error {
	return database.LockKey(tx, "pairing:"+gameID)
}

// PairWaitingFans pairs the fans whom a block, an unblock or an account deletion has left waiting today.
func (s *Service) PairWaitingFans(ctx context.Context) error {
	today := s.store.Clock.Today()
	gameID := entry.BuildDailyGameID(apitypes.ArcadeGameKindShowdown, today)
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPairing(tx, gameID); err != nil || s.store.Clock.Today() != today {
			return err
		}
		return drainQueue(tx, gameID)
	})
}

// drainQueue pairs the quick match queue, longest wait first. Each new pair can void challenges, which refills the queue.
func drainQueue(tx *gorm.DB, gameID string) error {
	for {
		if err := releaseVoidChallenges(tx, gameID); err != nil {
			return err
		}
		var pair struct{ FirstID, SecondID uuid.UUID }
		// The key share lock skips an account whose deletion is in progress.
		found := tx.Raw(`
			WITH queue AS (
				SELECT user_id, showdown_participants.created_at FROM showdown_participants JOIN profiles ON profiles.id = user_id
				WHERE game_id = ? AND opponent_id IS NULL AND challenged_id IS NULL AND result IS NULL
				FOR KEY SHARE OF profiles SKIP LOCKED)
			SELECT earlier.user_id AS first_id, later.user_id AS second_id
			FROM queue earlier JOIN queue later ON (earlier.created_at, earlier.user_id) < (later.created_at, later.user_id)
			WHERE NOT EXISTS (
				SELECT FROM user_blocks
				WHERE (blocker_id, blocked_id) IN ((earlier.user_id, later.user_id), (later.user_id, earlier.user_id)))
			ORDER BY earlier.created_at, later.created_at LIMIT 1`, gameID).Scan(&pair)
		if found.Error != nil {
			return fmt.Errorf("read queue of game %s: %w", gameID, found.Error)
		}
		if found.RowsAffected == 0 {
			return nil
		}
		if err := pairFans(tx, gameID, pair.FirstID, pair.SecondID); err != nil {
			return err
		}
	}
}

// releaseVoidChallenges moves to quick match each challenger whose challenge can no longer be accepted.
func releaseVoidChallenges(tx *gorm.DB, gameID string) error {
	err := tx.Exec(`
		UPDATE showdown_participants challenger SET challenged_id = NULL
		WHERE game_id = ? AND challenged_id IS NOT NULL AND (
			EXISTS (SELECT FROM showdown_participants WHERE opponent_id = challenger.challenged_id AND game_id = challenger.game_id)
			OR EXISTS (SELECT FROM user_blocks WHERE (blocker_id, blocked_id) IN ((user_id, challenged_id), (challenged_id, user_id))))`,
		gameID).Error
	if err != nil {
		return fmt.Errorf("release void challenges of game %s: %w", gameID, err)
	}
	return nil
}

func pairFans(tx *gorm.DB, gameID string, firstID, secondID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE showdown_participants SET challenged_id = NULL, opponent_id = CASE WHEN user_id = ? THEN ?::uuid ELSE ?::uuid END
		WHERE game_id = ? AND user_id IN (?, ?)`, firstID, secondID, firstID, gameID, firstID, secondID).Error
	if err != nil {
		return fmt.Errorf("pair users %s and %s in game %s: %w", firstID, secondID, gameID, err)
	}
	return nil
}
