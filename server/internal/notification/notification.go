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
	err := tx.Exec(`
		INSERT INTO notifications (id, event_key, user_id, author_id, topic, title, body, path, created_at)
		SELECT *, ? FROM unnest(?::uuid[], ?::text[], ?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[])
		ON CONFLICT DO NOTHING`,
		tx.NowFunc(),
		database.MapArray(notifications, func(Notification) uuid.UUID { return database.NewID() }),
		database.MapArray(notifications, func(row Notification) string { return row.EventKey }),
		database.MapArray(notifications, func(row Notification) *uuid.UUID { return row.UserID }),
		database.MapArray(notifications, func(row Notification) *uuid.UUID { return row.AuthorID }),
		database.MapArray(notifications, func(row Notification) string { return string(row.Topic) }),
		database.MapArray(notifications, func(row Notification) string { return row.Title }),
		database.MapArray(notifications, func(row Notification) string { return row.Body }),
		database.MapArray(notifications, func(row Notification) string { return row.Path }),
	).Error
	if err != nil {
		return fmt.Errorf("enqueue %d notifications: %w", len(notifications), err)
	}
	return nil
}
