// Package leaderboard ranks fans by the coins that they earned in a week or a season.
package leaderboard

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
)

// rankOrder matches the index leaderboard_totals_rank_idx and comparePositions.
const rankOrder = "-coins, reached_at, user_id"

const addEarningsStatement = `
	INSERT INTO leaderboard_totals (window_id, user_id, coins, reached_at)
	SELECT unnest(?::text[]), unnest(?::uuid[]), unnest(?::int[]), ?
	ON CONFLICT (user_id, window_id) DO UPDATE SET coins = leaderboard_totals.coins + excluded.coins, reached_at = excluded.reached_at`

type total struct {
	WindowID  string
	UserID    uuid.UUID
	Coins     int
	ReachedAt time.Time
}

func (total) TableName() string { return "leaderboard_totals" }

// AddEarnings adds coins to each user's totals for the week and the season of earnedOn. A correction is negative.
// The caller holds the locks on the users' profiles.
func (s *Service) AddEarnings(tx *gorm.DB, earnedOn calendar.Date, coinsByUserID map[uuid.UUID]int) error {
	now, week, season := s.clock.Now(), getWeekWindow(earnedOn), getSeasonWindow(earnedOn)
	var windowIDs []string
	var userIDs []uuid.UUID
	var amounts []int
	for userID, coins := range coinsByUserID {
		if coins != 0 {
			windowIDs, userIDs, amounts = append(windowIDs, week.id, season.id), append(userIDs, userID, userID), append(amounts, coins, coins)
		}
	}
	if len(amounts) == 0 {
		return nil
	}
	err := tx.Exec(addEarningsStatement, database.Array(windowIDs), database.Array(userIDs), database.Array(amounts), now).Error
	if err != nil {
		return fmt.Errorf("add earnings of %s to %d totals: %w", earnedOn, len(amounts), err)
	}
	if week.lastDay < s.clock.DateOf(now) {
		return markWeekUnranked(tx, week)
	}
	return nil
}

func selectRankedTotals(db *gorm.DB, windowID string) *gorm.DB {
	return db.Model(&total{}).Where("window_id = ? AND coins > 0", windowID)
}
