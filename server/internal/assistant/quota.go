package assistant

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/visibility"
)

const (
	freeDailyLimit    = 10
	premiumDailyLimit = 100
	// reservationLifetime returns the question of a server that stopped while it waited for the model.
	reservationLifetime = 2 * answerTimeout
)

func getDailyLimit(viewer profile.Profile, now time.Time) int {
	if visibility.CanReadPremium(viewer, now) {
		return premiumDailyLimit
	}
	return freeDailyLimit
}

func (s *Service) countRemainingQuestions(db *gorm.DB, viewer profile.Profile, now time.Time) (int, error) {
	var usedCount int64
	err := db.Model(&Exchange{}).Where("user_id = ? AND created_at >= ?", viewer.ID, s.Clock.StartOf(s.Clock.DateOf(now))).
		Where("answered_at IS NOT NULL OR created_at > ?", now.Add(-reservationLifetime)).Count(&usedCount).Error
	if err != nil {
		return 0, fmt.Errorf("count questions of user %s: %w", viewer.ID, err)
	}
	return max(0, getDailyLimit(viewer, now)-int(usedCount)), nil
}

// reserveQuestion stores an unanswered exchange, or returns the answered one that has idempotencyKey.
func (s *Service) reserveQuestion(tx *gorm.DB, userID uuid.UUID, question string, idempotencyKey *string) (Exchange, error) {
	// Lock the profile row so that concurrent questions are counted one after another.
	viewer, err := profile.LockSignedIn(tx, userID)
	if err != nil {
		return Exchange{}, err
	}
	now := s.Clock.Now()
	err = tx.Where("user_id = ? AND answered_at IS NULL AND created_at <= ?", userID, now.Add(-reservationLifetime)).Delete(&Exchange{}).Error
	if err != nil {
		return Exchange{}, fmt.Errorf("delete expired reservations of user %s: %w", userID, err)
	}

	var repeated []Exchange
	if err := tx.Where("user_id = ? AND idempotency_key = ?", userID, idempotencyKey).Find(&repeated).Error; err != nil {
		return Exchange{}, fmt.Errorf("read exchange by idempotency key: %w", err)
	}
	if len(repeated) > 0 {
		if repeated[0].AnsweredAt == nil {
			return Exchange{}, problem.Conflict("question_pending", "question %s is still being answered", repeated[0].ID)
		}
		return repeated[0], nil
	}

	remainingCount, err := s.countRemainingQuestions(tx, viewer, now)
	if err != nil {
		return Exchange{}, err
	}
	if remainingCount == 0 {
		return Exchange{}, problem.TooManyRequests("question_limit_reached", "user %s has reached the daily limit of %d questions", userID, getDailyLimit(viewer, now))
	}
	exchange := Exchange{
		ID: database.NewID(), UserID: userID, IdempotencyKey: idempotencyKey, Question: question, CreatedAt: now,
		AnswerID: database.NewID(), Sources: []apitypes.AssistantSource{}, RestrictedDigests: []string{},
	}
	if err := tx.Create(&exchange).Error; err != nil {
		return Exchange{}, fmt.Errorf("reserve question of user %s: %w", userID, err)
	}
	return exchange, nil
}
