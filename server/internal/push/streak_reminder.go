package push

import (
	"context"
	"fmt"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const (
	reminderStartHour = 20
	// reminderEndHour is one notificationLifetime before midnight, so no reminder arrives after the streak has ended.
	reminderEndHour = 23
)

// EnqueueStreakReminders reminds, once each evening, the fans who played yesterday but not yet today.
func (s *Service) EnqueueStreakReminders(ctx context.Context) error {
	now := s.clock.Now()
	if hour := now.In(s.clock.Location()).Hour(); hour < reminderStartHour || hour >= reminderEndHour {
		return nil
	}
	db, today := s.db.WithContext(ctx), s.clock.DateOf(now)
	eventKey := "streak-reminder:" + string(today)
	var fans []profile.Profile
	err := db.Select("id", "streak_days").
		Where("last_play_date = ? AND streak_days > 0", today.AddDays(-1)).
		Where("EXISTS (SELECT FROM devices WHERE user_id = profiles.id)").
		Where("NOT EXISTS (SELECT FROM notifications WHERE user_id = profiles.id AND event_key = ?)", eventKey).
		Find(&fans).Error
	if err != nil {
		return fmt.Errorf("read streaks that end on %s: %w", today, err)
	}
	return notification.Enqueue(db, sliceutil.Map(fans, func(fan profile.Profile) notification.Notification {
		return notification.Notification{
			EventKey: eventKey,
			UserID:   new(fan.ID),
			Topic:    apitypes.NotificationTopicArcade,
			Title:    fmt.Sprintf("Your %d-day streak ends tonight", fan.StreakDays),
			Body:     "One quick game keeps it going.",
			Path:     "arcade",
		}
	})...)
}
