package sample

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/pickem"
	"redcrest/server/internal/arcade/prediction"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const (
	pickingFanCount = 15
	pickAccuracy    = 0.68
)

func (s *season) loadPickem(ctx context.Context) error {
	if err := errors.Join(s.loadPicks(ctx), s.loadPredictions(ctx)); err != nil {
		return err
	}
	s.setTime(s.now)
	// The sample's fans have already seen these results.
	return errors.Join(
		s.db.Exec("UPDATE arcade_entries SET unannounced_coins = 0 WHERE kind IN ('pickem', 'prediction')").Error,
		s.db.Exec("DELETE FROM notifications WHERE path IN (?, ?)", pickem.Path, prediction.Path).Error,
	)
}

// loadPicks replays the weeks. Played games revert to scheduled, one revision back, until their week's picks are in.
func (s *season) loadPicks(ctx context.Context) error {
	if err := s.db.Exec("UPDATE games SET revision = revision - 1, status = 'scheduled' WHERE status IN ('live', 'final')").Error; err != nil {
		return err
	}
	for weekStart := s.today.AddDays(-historyDayCount).WeekStart(); weekStart <= s.today; weekStart = weekStart.AddDays(7) {
		lastDay := weekStart.AddDays(6)
		if err := s.visitOnPlayedDays(weekStart, lastDay, func(userID uuid.UUID) error { return s.pickWinners(ctx, userID) }); err != nil {
			return err
		}
		settledAt := s.clampToNow(s.app.Clock.TimeOn(lastDay, 23, 59))
		s.setTime(settledAt)
		err := s.db.Exec(`
			UPDATE games SET revision = revision + 1, status = CASE WHEN finalized_at IS NULL THEN 'live' ELSE 'final' END
			WHERE status = 'scheduled' AND started_at <= ?`, settledAt).Error
		if err := errors.Join(err, s.app.Pickem.SettlePicks(ctx)); err != nil {
			return err
		}
	}
	return nil
}

func (s *season) pickWinners(ctx context.Context, userID uuid.UUID) error {
	week, err := s.app.Pickem.GetCurrentWeek(ctx, userID)
	if err != nil {
		return err
	}
	for _, matchup := range week.Matchups {
		if matchup.State != apitypes.PickemMatchupStateOpen {
			continue
		}
		game := matchup.Game
		team := game.Away
		if isCorrect := s.random.Float64() < pickAccuracy; isCorrect == (game.HomeScore >= game.AwayScore) {
			team = game.Home
		}
		if _, err := s.app.Pickem.SavePick(ctx, userID, matchup.ID, team.ID); err != nil {
			return err
		}
		// The fan's test login stops after one upcoming game, which leaves picks to make.
		if userID == s.users[fanHandle].ID && game.StartAt.After(s.now) {
			break
		}
	}
	return nil
}

// visitOnPlayedDays calls visit on the first day of the range on which each picking fan played, so no streak changes.
func (s *season) visitOnPlayedDays(firstDay, lastDay calendar.Date, visit func(userID uuid.UUID) error) error {
	var visits []struct {
		UserID   uuid.UUID
		FirstDay calendar.Date
	}
	userIDs := sliceutil.Map(s.fans[:pickingFanCount], func(fan profile.Profile) string { return fan.ID.String() })
	err := s.db.Raw(`
		SELECT user_id, min(played_on) AS first_day FROM play_days JOIN profiles ON profiles.id = user_id
		WHERE user_id IN ? AND played_on BETWEEN ? AND ? GROUP BY user_id, handle ORDER BY first_day, handle`,
		userIDs, firstDay, lastDay).Scan(&visits).Error
	if err != nil {
		return err
	}
	for _, planned := range visits {
		s.setTime(s.clampToNow(s.app.Clock.TimeOn(planned.FirstDay, 8, 0)))
		if err := visit(planned.UserID); err != nil {
			return err
		}
	}
	return nil
}

func (s *season) clampToNow(instant time.Time) time.Time {
	return slices.MinFunc([]time.Time{instant, s.now}, time.Time.Compare)
}
