// Package notification is the outbox of push notifications. Features write to it in their own transaction.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
)

const insertBatchSize = 1000

// Notification is a row of notifications.
type Notification struct {
	ID uuid.UUID
	// EventKey identifies the event. A user gets one notification per key.
	EventKey string
	// UserID is nil for a broadcast. A broadcast reaches free fans, so its text is at most a teaser.
	UserID *uuid.UUID
	// AuthorID is the user whose handle or text the notification holds, if any.
	// It is not sent to those who blocked them, and is deleted with their account.
	AuthorID *uuid.UUID
	// Topic is the toggle in the app's settings that controls the notification.
	Topic apitypes.NotificationTopic
	Title string
	Body  string
	// Path is the deep link that a tap opens, such as "arcade/showdown".
	Path         string
	CreatedAt    time.Time
	DispatchedAt *time.Time
}

// Enqueue adds notifications to the outbox and skips those that it already holds.
func Enqueue(tx *gorm.DB, notifications ...Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	for index := range notifications {
		notifications[index].ID = database.NewID()
	}
	if err := tx.Clauses(database.IgnoreConflict).CreateInBatches(notifications, insertBatchSize).Error; err != nil {
		return fmt.Errorf("enqueue %d notifications: %w", len(notifications), err)
	}
	return nil
}
