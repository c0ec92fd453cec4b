package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
)

// rankingDelay lets the plays that began before a week's last midnight commit.
const rankingDelay = time.Minute

// RankEndedWeeks stores the final ranks of each ended week, and again after a correction has changed that week.
func (s *Service) RankEndedWeeks(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	lastEndedWeekStart := s.clock.DateOf(s.clock.Now().Add(-rankingDelay)).WeekStart().AddDays(-daysPerWeek)
	var weekStarts []calendar.Date
	err := db.Raw(`
		SELECT generate_series(
			(SELECT right(min(window_id), 10)::timestamp FROM leaderboard_totals WHERE window_id > ?), ?::date, '7 days'
		)::date
		EXCEPT SELECT week_start FROM ranked_weeks`, weekIDPrefix, lastEndedWeekStart).Scan(&weekStarts).Error
	if err != nil {
		return fmt.Errorf("list unranked weeks: %w", err)
	}
	for _, weekStart := range weekStarts {
		if err := db.Transaction(func(tx *gorm.DB) error { return rankWeek(tx, getWeekWindow(weekStart)) }); err != nil {
			return fmt.Errorf("rank week of %s: %w", weekStart, err)
		}
	}
	return nil
}

// FindBestWeeklyFinish returns the user's highest final rank, or nil before they have finished a week.
func FindBestWeeklyFinish(db *gorm.DB, userID uuid.UUID) (*apitypes.WeeklyFinish, error) {
	var finishes []apitypes.WeeklyFinish
	err := db.Table("weekly_finishes").Select("week_start", "rank", "coins").Where("user_id = ? AND coins > 0", userID).
		Order("rank, week_start DESC").Limit(1).Find(&finishes).Error
	if err != nil {
		return nil, fmt.Errorf("read best finish of user %s: %w", userID, err)
	}
	if len(finishes) == 0 {
		return nil, nil
	}
	return &finishes[0], nil
}

func rankWeek(tx *gorm.DB, week window) error {
	if err := database.LockKey(tx, week.id); err != nil {
		return err
	}
	return tx.Exec(`
		WITH marked AS (INSERT INTO ranked_weeks VALUES (?) ON CONFLICT DO NOTHING)
		INSERT INTO weekly_finishes (user_id, week_start, rank, coins)
		SELECT user_id, ?, row_number() OVER (ORDER BY `+rankOrder+`), coins FROM leaderboard_totals WHERE window_id = ?
		ON CONFLICT (user_id, week_start) DO UPDATE SET rank = excluded.rank, coins = excluded.coins`,
		week.firstDay, week.firstDay, week.id).Error
}

func markWeekUnranked(tx *gorm.DB, week window) error {
	if err := database.LockKey(tx, week.id); err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM ranked_weeks WHERE week_start = ?", week.firstDay).Error; err != nil {
		return fmt.Errorf("mark week of %s as unranked: %w", week.firstDay, err)
	}
	return nil
}
