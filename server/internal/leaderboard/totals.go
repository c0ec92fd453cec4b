// Package leaderboard ranks fans by the coins that they earned in a week or a season.
package leaderboard

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/calendar"
)

// rankOrder matches the index leaderboard_totals_rank_idx and comparePositions.
const rankOrder = "-coins, reached_at, user_id"

var addToExistingTotal = clause.OnConflict{
	Columns: []clause.Column{{Name: "user_id"}, {Name: "window_id"}},
	DoUpdates: clause.Assignments(map[string]any{
		"coins":      gorm.Expr("leaderboard_totals.coins + excluded.coins"),
		"reached_at": gorm.Expr("excluded.reached_at"),
	}),
}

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
	var changes []total
	for userID, coins := range coinsByUserID {
		if coins != 0 {
			changes = append(changes, total{week.id, userID, coins, now}, total{season.id, userID, coins, now})
		}
	}
	if len(changes) == 0 {
		return nil
	}
	if err := tx.Clauses(addToExistingTotal).Create(changes).Error; err != nil {
		return fmt.Errorf("add earnings of %s to %d totals: %w", earnedOn, len(changes), err)
	}
	if week.lastDay < s.clock.DateOf(now) {
		return markWeekUnranked(tx, week)
	}
	return nil
}

func selectRankedTotals(db *gorm.DB, windowID string) *gorm.DB {
	return db.Model(&total{}).Where("window_id = ? AND coins > 0", windowID)
}
