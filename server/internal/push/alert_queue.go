package push

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
)

const (
	// notificationLifetime is how long a notification is worth sending. Older ones are dropped after downtime.
	notificationLifetime = time.Hour
	// notificationRetention is how long the outbox keeps an event key, and so suppresses a repeat of the event.
	notificationRetention = 30 * 24 * time.Hour
)

// Alert is a visible notification.
type Alert struct {
	AlertText
	// CollapseKey is shared by the alerts that supersede each other.
	CollapseKey string
	Topic       apitypes.NotificationTopic
	// Path is the deep link that a tap opens.
	Path      string
	ExpiresAt time.Time
}

const queueAlertQuery = `
INSERT INTO alert_deliveries (session_id, collapse_key, topic, title, body, path, expires_at)
SELECT session_id, ?, ?, ?, ?, ?, ?::timestamptz FROM devices
WHERE session_id IN (?)
	AND NOT EXISTS (SELECT FROM disabled_topics WHERE user_id = devices.user_id AND topic = ?)`

// QueueAlert queues the alert for the devices whose session_id the subquery selects, unless their user turned
// its topic off. It drops the unsent alerts that it supersedes, so that a retry cannot deliver them after it.
func QueueAlert(tx *gorm.DB, alert Alert, sessionIDs *gorm.DB) error {
	if err := tx.Exec("DELETE FROM alert_deliveries WHERE collapse_key = ?", alert.CollapseKey).Error; err != nil {
		return fmt.Errorf("drop superseded alerts %s: %w", alert.CollapseKey, err)
	}
	err := tx.Exec(queueAlertQuery,
		alert.CollapseKey, alert.Topic, alert.Title, alert.Body, alert.Path, alert.ExpiresAt, sessionIDs, alert.Topic).Error
	if err != nil {
		return fmt.Errorf("queue alert %s: %w", alert.CollapseKey, err)
	}
	return nil
}

// The title and body are truncated so that any text fits the 4 KB limit of a payload.
const dispatchOutboxQuery = `
WITH due AS (
	UPDATE notifications SET dispatched_at = @now WHERE dispatched_at IS NULL
	RETURNING *, created_at + make_interval(secs => @lifetimeSeconds) AS expires_at
), addressed AS (
	SELECT due.*, session_id, devices.user_id AS recipient_id FROM due JOIN devices ON devices.user_id = due.user_id
	UNION ALL
	SELECT due.*, session_id, devices.user_id FROM due JOIN devices ON due.user_id IS NULL
)
INSERT INTO alert_deliveries (session_id, collapse_key, topic, title, body, path, expires_at)
SELECT session_id, event_key, topic, left(title, 150), left(body, 400), path, expires_at FROM addressed
WHERE expires_at > @now
	AND NOT EXISTS (SELECT FROM disabled_topics WHERE user_id = addressed.recipient_id AND topic = addressed.topic)
	AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = addressed.recipient_id AND blocked_id = addressed.author_id)`

// dispatchOutbox turns each new notification into one delivery per device, atomically.
func dispatchOutbox(db *gorm.DB, now time.Time) error {
	arguments := map[string]any{"now": now, "lifetimeSeconds": notificationLifetime.Seconds()}
	if err := db.Exec(dispatchOutboxQuery, arguments).Error; err != nil {
		return fmt.Errorf("dispatch notifications: %w", err)
	}
	return nil
}

// PruneNotifications deletes the outbox rows that are past their retention.
func (s *Service) PruneNotifications(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-notificationRetention)
	if err := s.db.WithContext(ctx).Where("created_at < ?", cutoff).Delete(&notification.Notification{}).Error; err != nil {
		return fmt.Errorf("prune notifications: %w", err)
	}
	return nil
}
