package follow

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	// resultDisplayDuration is how long a result stays on the lock screen.
	resultDisplayDuration = 15 * time.Minute
	endedFollowRetention  = 24 * time.Hour
	// resultTimeout is how long after its start and its last update a game can still be expected to get a result.
	resultTimeout = 48 * time.Hour
)

const createActivitiesQuery = `
INSERT INTO live_activities (session_id, game_id, created_at)
SELECT devices.session_id, games.id, ?::timestamptz FROM games
JOIN game_follows ON game_follows.game_id = games.id AND ended_at IS NULL
JOIN devices ON devices.user_id = game_follows.user_id AND push_to_start_token <> ''
WHERE games.status = 'live'
	AND NOT EXISTS (SELECT FROM live_activities WHERE session_id = devices.session_id AND game_id = games.id AND NOT is_ending)
ON CONFLICT DO NOTHING`

// A game that was canceled during this run waits for the next one, which announces the cancellation first.
const endFollowsQuery = `
WITH finished AS (
	SELECT id FROM games WHERE (status = 'canceled' AND updated_at <= ?) OR finalized_at <= ?
		OR (status IN ('scheduled', 'live') AND greatest(start_at, updated_at) <= ?)
), unwatched AS (
	DELETE FROM watched_games WHERE game_id IN (SELECT id FROM finished)
)
UPDATE game_follows SET ended_at = ? WHERE ended_at IS NULL AND game_id IN (SELECT id FROM finished)`

const endActivitiesQuery = `
UPDATE live_activities SET is_ending = true WHERE NOT is_ending AND NOT EXISTS (
	SELECT FROM game_follows JOIN devices USING (user_id) JOIN games ON games.id = game_follows.game_id
	WHERE devices.session_id = live_activities.session_id AND games.id = live_activities.game_id
		AND ended_at IS NULL AND games.status IN ('live', 'final'))`

// PushGameChanges brings follows and activities in line with their games, queues score alerts and sends the
// activity pushes that are due.
func (s *Service) PushGameChanges(ctx context.Context) error {
	return errors.Join(applyGameChanges(s.db.WithContext(ctx), s.clock.Now()), s.deliverActivityPushes(ctx))
}

func applyGameChanges(db *gorm.DB, now time.Time) error {
	changes, err := findGameChanges(db, now)
	if err != nil {
		return err
	}
	// Activities come before alerts, which go to the devices without one.
	if err := db.Exec(createActivitiesQuery, now).Error; err != nil {
		return fmt.Errorf("create activities: %w", err)
	}
	for _, change := range changes {
		if err := announceChange(db, change, now); err != nil {
			return err
		}
	}
	return endFinishedFollows(db, now)
}

func endFinishedFollows(db *gorm.DB, now time.Time) error {
	if err := db.Exec(endFollowsQuery, now, now.Add(-resultDisplayDuration), now.Add(-resultTimeout), now).Error; err != nil {
		return fmt.Errorf("end follows: %w", err)
	}
	if err := db.Exec(endActivitiesQuery).Error; err != nil {
		return fmt.Errorf("end activities: %w", err)
	}
	// No push can reach these. A device that reports the token later gets a 404 and ends the activity itself.
	if err := db.Where("is_ending AND token = ''").Delete(&liveActivity{}).Error; err != nil {
		return fmt.Errorf("delete activities without a token: %w", err)
	}
	return nil
}

// PruneFollows deletes the follows that ended over a day ago, and old activities whose end could not be sent.
func (s *Service) PruneFollows(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.clock.Now().Add(-endedFollowRetention)
	err := errors.Join(
		db.Where("ended_at < ?", cutoff).Delete(&gameFollow{}).Error,
		db.Where("is_ending AND created_at < ?", cutoff).Delete(&liveActivity{}).Error,
	)
	if err != nil {
		return fmt.Errorf("prune follows: %w", err)
	}
	return nil
}
