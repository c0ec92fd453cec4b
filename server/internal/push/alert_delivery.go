package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

// alertDelivery is a row of alert_deliveries with its device's token.
type alertDelivery struct {
	Alert
	ID    int64
	Token string
}

type alertPayload struct {
	APS  alertAPS `json:"aps"`
	Path string   `json:"path"`
}

type alertAPS struct {
	Alert    AlertText                  `json:"alert"`
	Sound    string                     `json:"sound"`
	ThreadID apitypes.NotificationTopic `json:"thread-id"`
}

func (d alertDelivery) buildMessage() Message {
	return Message{
		Token:       d.Token,
		Type:        TypeAlert,
		Priority:    PriorityImmediate,
		CollapseKey: d.CollapseKey,
		ExpiresAt:   d.ExpiresAt,
		Payload:     alertPayload{APS: alertAPS{Alert: d.AlertText, Sound: "default", ThreadID: d.Topic}, Path: d.Path},
	}
}

// Score alerts expire soonest, so they overtake a long broadcast.
const claimDeliveriesQuery = `
UPDATE alert_deliveries SET next_attempt_at = @leaseEnd FROM devices
WHERE devices.session_id = alert_deliveries.session_id AND id = ANY(ARRAY(
	SELECT id FROM alert_deliveries WHERE next_attempt_at <= @dueAt AND expires_at > @now
	ORDER BY expires_at LIMIT @batchSize FOR UPDATE SKIP LOCKED))
RETURNING id, token, collapse_key, topic, title, body, path, expires_at`

// DeliverAlerts dispatches the outbox, then makes one attempt at each alert that is due.
func (s *Service) DeliverAlerts(ctx context.Context) error {
	db, startedAt := s.db.WithContext(ctx), s.clock.Now()
	if err := dispatchOutbox(db, startedAt); err != nil {
		return err
	}
	if err := db.Where("expires_at <= ?", startedAt).Delete(&alertDelivery{}).Error; err != nil {
		return fmt.Errorf("drop expired alerts: %w", err)
	}
	for {
		deliveries, err := claimDeliveries(db, startedAt, s.clock.Now())
		if err != nil || len(deliveries) == 0 {
			return err
		}
		result := SendBatch(ctx, s.sender, s.logger, deliveries, alertDelivery.buildMessage)
		// The result is recorded during shutdown too, so that accepted alerts are not sent again.
		if err := recordDeliveries(s.db.WithContext(context.WithoutCancel(ctx)), result, s.clock.Now()); err != nil {
			return fmt.Errorf("record alert deliveries: %w", err)
		}
	}
}

func claimDeliveries(db *gorm.DB, dueAt, now time.Time) ([]alertDelivery, error) {
	var deliveries []alertDelivery
	arguments := map[string]any{"dueAt": dueAt, "now": now, "leaseEnd": now.Add(LeaseDuration), "batchSize": BatchSize}
	if err := db.Raw(claimDeliveriesQuery, arguments).Scan(&deliveries).Error; err != nil {
		return nil, fmt.Errorf("claim alert deliveries: %w", err)
	}
	return deliveries, nil
}

func recordDeliveries(db *gorm.DB, result BatchResult[alertDelivery], now time.Time) error {
	selectRows := func(deliveries []alertDelivery) *gorm.DB {
		ids := sliceutil.Map(deliveries, func(delivery alertDelivery) int64 { return delivery.ID })
		return db.Table("alert_deliveries").Where("id = ANY(?::bigint[])", database.Array(ids))
	}
	invalidTokens := sliceutil.Map(result.InvalidToken, func(delivery alertDelivery) string { return delivery.Token })
	return errors.Join(
		selectRows(result.Completed).Delete(&alertDelivery{}).Error,
		ScheduleRetries(selectRows(result.Retryable), now),
		db.Where("token = ANY(?::text[])", database.Array(invalidTokens)).Delete(&device{}).Error,
	)
}
