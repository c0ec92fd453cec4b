package follow

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/push"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

// The lease allows one request in flight per activity. A started activity waits for its token, and is never started again.
const claimActivitiesQuery = `
UPDATE live_activities AS claimed
SET next_attempt_at = @leaseEnd, push_timestamp = greatest(push_timestamp + 1, @timestamp)
FROM devices
WHERE devices.session_id = claimed.session_id AND claimed.id = ANY(ARRAY(
	SELECT due.id FROM live_activities AS due JOIN games ON games.id = due.game_id
	WHERE next_attempt_at <= @dueAt AND CASE
		WHEN due.token <> '' THEN is_ending OR sent_revision < games.revision
		WHEN is_started OR is_ending THEN false
		ELSE (SELECT push_to_start_token <> '' FROM devices WHERE session_id = due.session_id)
	END
	LIMIT @batchSize FOR UPDATE OF due SKIP LOCKED))
RETURNING id, game_id, claimed.token, push_to_start_token, is_ending, sent_event_key, push_timestamp`

// deliverActivityPushes makes one attempt for each activity that is behind its game.
func (s *Service) deliverActivityPushes(ctx context.Context) error {
	db, startedAt := s.db.WithContext(ctx), s.clock.Now()
	for {
		now := s.clock.Now()
		activities, err := claimActivities(db, startedAt, now)
		if err != nil || len(activities) == 0 {
			return err
		}
		// Games are read after the claim, so no push carries an older state than the one before it.
		gamesByID, err := findGamesByID(db, sliceutil.Map(activities, func(activity liveActivity) string { return activity.GameID }))
		if err != nil {
			return err
		}
		result := push.SendBatch(ctx, s.sender, s.logger, activities, func(activity liveActivity) push.Message {
			return activity.buildMessage(gamesByID[activity.GameID], now)
		})
		// The result is recorded during shutdown too, so that an accepted start is not sent again.
		resultDB, finishedAt := s.db.WithContext(context.WithoutCancel(ctx)), s.clock.Now()
		err = errors.Join(
			recordCompletedPushes(resultDB, result.Completed, gamesByID, finishedAt),
			push.ScheduleRetries(selectActivities(resultDB, result.Retryable), finishedAt),
			removeInvalidTokens(resultDB, result.InvalidToken, finishedAt),
		)
		if err != nil {
			return fmt.Errorf("record activity pushes: %w", err)
		}
	}
}

func claimActivities(db *gorm.DB, dueAt, now time.Time) ([]liveActivity, error) {
	var activities []liveActivity
	arguments := map[string]any{
		"dueAt": dueAt, "timestamp": now.Unix(), "leaseEnd": now.Add(push.LeaseDuration), "batchSize": push.BatchSize,
	}
	if err := db.Raw(claimActivitiesQuery, arguments).Scan(&activities).Error; err != nil {
		return nil, fmt.Errorf("claim activities: %w", err)
	}
	return activities, nil
}

func selectActivities(db *gorm.DB, activities []liveActivity) *gorm.DB {
	ids := sliceutil.Map(activities, func(activity liveActivity) int64 { return activity.ID })
	return db.Table("live_activities").Where("id = ANY(?::bigint[])", database.Array(ids))
}

func recordCompletedPushes(db *gorm.DB, activities []liveActivity, gamesByID map[string]sports.Game, now time.Time) error {
	var ended []liveActivity
	runningByGameID := map[string][]liveActivity{}
	for _, activity := range activities {
		if activity.IsEnding {
			ended = append(ended, activity)
		} else {
			runningByGameID[activity.GameID] = append(runningByGameID[activity.GameID], activity)
		}
	}
	for gameID, running := range runningByGameID {
		game := gamesByID[gameID]
		err := selectActivities(db, running).Updates(map[string]any{
			"is_started": true, "sent_revision": game.Revision, "sent_event_key": getEventKey(game),
			"failure_count": 0, "next_attempt_at": now,
		}).Error
		if err != nil {
			return err
		}
	}
	return selectActivities(db, ended).Delete(&liveActivity{}).Error
}

// removeInvalidTokens leaves the devices with plain score alerts. An activity that the fan dismissed keeps its
// row, so that it is not started again.
func removeInvalidTokens(db *gorm.DB, activities []liveActivity, now time.Time) error {
	if len(activities) == 0 {
		return nil
	}
	var startTokens, activityTokens []string
	for _, activity := range activities {
		if activity.Token == "" {
			startTokens = append(startTokens, activity.PushToStartToken)
		} else {
			activityTokens = append(activityTokens, activity.Token)
		}
	}
	// A token that rotated while the request was in flight stays.
	remainingToken := gorm.Expr("CASE WHEN token = ANY(?::text[]) THEN '' ELSE token END", database.Array(activityTokens))
	return errors.Join(
		push.RemovePushToStartTokens(db, startTokens),
		selectActivities(db, activities).Where("NOT is_started").Delete(&liveActivity{}).Error,
		selectActivities(db, activities).Updates(map[string]any{"token": remainingToken, "next_attempt_at": now}).Error,
	)
}
