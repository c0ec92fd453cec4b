// Package push owns devices and notification settings, and delivers the notification outbox as alerts.
package push

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// Session identifies one signed-in device.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

type device struct {
	SessionID        uuid.UUID `gorm:"primaryKey"`
	UserID           uuid.UUID
	Token            string
	PushToStartToken string
}

type disabledTopic struct {
	UserID uuid.UUID                  `gorm:"primaryKey"`
	Topic  apitypes.NotificationTopic `gorm:"primaryKey"`
}

// Service registers devices and sends them alerts.
type Service struct {
	db     *gorm.DB
	clock  *calendar.Calendar
	sender Sender
	logger *slog.Logger
}

// NewService returns a service. With a nil sender it refuses to register devices.
func NewService(db *gorm.DB, clock *calendar.Calendar, sender Sender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, sender: sender, logger: logger}
}

// RegisterDevice stores the session's tokens and removes them from any other session.
func (s *Service) RegisterDevice(ctx context.Context, session Session, input apitypes.DeviceInput) error {
	if err := RequireSender(s.sender); err != nil {
		return err
	}
	row := device{SessionID: session.ID, UserID: session.UserID, Token: input.DeviceToken}
	if input.PushToStartToken != nil {
		row.PushToStartToken = *input.PushToStartToken
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "device:"+row.Token); err != nil {
			return err
		}
		if err := lockSession(tx, session.ID); err != nil {
			return err
		}
		err := tx.Where("session_id <> ? AND (token = ? OR push_to_start_token = ?)", session.ID, row.Token, input.PushToStartToken).
			Delete(&device{}).Error
		if err != nil {
			return fmt.Errorf("remove tokens from other sessions: %w", err)
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("save device of session %s: %w", session.ID, err)
		}
		return nil
	})
}

// lockSession returns a 401 problem for a session that has ended, whose access token can still be valid.
func lockSession(tx *gorm.DB, sessionID uuid.UUID) error {
	result := tx.Exec("SELECT FROM sessions WHERE id = ? FOR KEY SHARE", sessionID)
	if result.Error != nil {
		return fmt.Errorf("lock session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.Unauthenticated("session %s has ended", sessionID)
	}
	return nil
}

// RemovePushToStartTokens clears the tokens from their devices, which still receive alerts.
func RemovePushToStartTokens(db *gorm.DB, tokens []string) error {
	return db.Model(&device{}).Where("push_to_start_token = ANY(?::text[])", database.Array(tokens)).
		Update("push_to_start_token", "").Error
}

// GetSettings returns the topics that the user has turned off.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (apitypes.NotificationSettings, error) {
	topics := []apitypes.NotificationTopic{}
	err := s.db.WithContext(ctx).Model(&disabledTopic{}).Where("user_id = ?", userID).Order("topic").Pluck("topic", &topics).Error
	if err != nil {
		return apitypes.NotificationSettings{}, fmt.Errorf("read disabled topics of user %s: %w", userID, err)
	}
	return apitypes.NotificationSettings{DisabledTopics: topics}, nil
}

// SetTopicEnabled turns a topic on or off for all of the user's devices.
func (s *Service) SetTopicEnabled(ctx context.Context, userID uuid.UUID, topic apitypes.NotificationTopic, isEnabled bool) (err error) {
	db, row := s.db.WithContext(ctx), &disabledTopic{UserID: userID, Topic: topic}
	if isEnabled {
		err = db.Delete(row).Error
	} else {
		err = db.Clauses(database.IgnoreConflict).Create(row).Error
	}
	if err != nil {
		return fmt.Errorf("set topic %s of user %s: %w", topic, userID, err)
	}
	return nil
}
