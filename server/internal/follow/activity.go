package follow

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/push"
)

// liveActivity is a row of live_activities, one game on one device, with that device's push-to-start token.
// It stores no score: each push is built from the game as it is when the push is sent.
type liveActivity struct {
	ID     int64
	GameID string
	// Token is empty until the device reports it.
	Token            string
	PushToStartToken string
	IsEnding         bool
	SentEventKey     string
	// PushTimestamp rises with every push, because the device discards a push that is older than its state.
	PushTimestamp int64
}

// SetActivityToken stores the token that updates the session's activity. It returns a 404 problem when the
// session should have no activity for the game.
func (s *Service) SetActivityToken(ctx context.Context, session push.Session, gameID, token string) error {
	result := s.db.WithContext(ctx).Exec(
		"UPDATE live_activities SET token = ?, is_started = true WHERE session_id = ? AND game_id = ? AND NOT is_ending",
		token, session.ID, gameID)
	if result.Error != nil {
		return fmt.Errorf("save activity token for game %s: %w", gameID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.NotFound("session %s has no activity for game %s", session.ID, gameID)
	}
	return nil
}

// insertStartedActivity records an activity that the device starts itself, so that it gets no start push.
func insertStartedActivity(tx *gorm.DB, session push.Session, gameID string, now time.Time) error {
	err := tx.Exec(`
		INSERT INTO live_activities (session_id, game_id, is_started, created_at)
		SELECT session_id, ?, true, ?::timestamptz FROM devices WHERE session_id = ? FOR KEY SHARE
		ON CONFLICT DO NOTHING`, gameID, now, session.ID).Error
	if err != nil {
		return fmt.Errorf("insert activity for game %s: %w", gameID, err)
	}
	return nil
}

func endUserActivities(tx *gorm.DB, userID uuid.UUID, gameID string) error {
	err := tx.Exec(`
		UPDATE live_activities SET is_ending = true
		WHERE game_id = ? AND session_id IN (SELECT session_id FROM devices WHERE user_id = ?)`, gameID, userID).Error
	if err != nil {
		return fmt.Errorf("end activities for game %s: %w", gameID, err)
	}
	return nil
}
