package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/sliceutil"
)

const gameDayBatchSize = 1000

// PollWeek identifies one release of a poll.
type PollWeek struct {
	SportID string
	// Poll is "ap" or "coaches".
	Poll string
	// Season is the year in which the season starts.
	Season int
	Week   int
}

// Ranking is a row of rankings. The view current_rankings holds the latest week of each poll.
type Ranking struct {
	PollWeek
	TeamID    string
	Rank      int
	Record    string
	UpdatedAt time.Time
}

// ReplaceRankings replaces every poll week that appears in rankings.
func ReplaceRankings(tx *gorm.DB, rankings []Ranking) error {
	for week := range sliceutil.IndexBy(rankings, func(row Ranking) PollWeek { return row.PollWeek }) {
		query := tx.Where("(sport_id, poll, season, week) = (?, ?, ?, ?)", week.SportID, week.Poll, week.Season, week.Week)
		if err := query.Delete(&Ranking{}).Error; err != nil {
			return fmt.Errorf("delete rankings %v: %w", week, err)
		}
	}
	if err := tx.CreateInBatches(rankings, gameDayBatchSize).Error; err != nil {
		return fmt.Errorf("insert rankings: %w", err)
	}
	return nil
}
