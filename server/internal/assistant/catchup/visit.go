package catchup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/problem"
)

const (
	visitGap  = 30 * time.Minute
	maxWindow = 7 * 24 * time.Hour
)

// greatest ignores NULL, so a first visit gets the whole window.
const recordActivityQuery = `
INSERT INTO visits (user_id, last_active_at) VALUES (?, ?)
ON CONFLICT (user_id) DO UPDATE SET
	previous_ended_at = CASE WHEN visits.last_active_at <= ? THEN visits.last_active_at ELSE visits.previous_ended_at END,
	last_active_at = greatest(visits.last_active_at, excluded.last_active_at)
RETURNING greatest(previous_ended_at, ?) AS window_start`

// RecordActivity extends the user's visit or starts another. It returns the start of the catch-up window.
func (s *Service) RecordActivity(ctx context.Context, userID uuid.UUID) (time.Time, error) {
	now := s.Clock.Now()
	var row struct{ WindowStart time.Time }
	err := s.DB.WithContext(ctx).Raw(recordActivityQuery, userID, now, now.Add(-visitGap), now.Add(-maxWindow)).Scan(&row).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return time.Time{}, problem.Unauthenticated("user %s no longer exists", userID)
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("record activity of user %s: %w", userID, err)
	}
	return row.WindowStart, nil
}
