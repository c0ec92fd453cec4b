package entry

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
)

// ScoreCounts holds a user's number of finished games by score.
type ScoreCounts map[int]int

// CountGames returns the number of finished games.
func (c ScoreCounts) CountGames() (gameCount int) {
	for _, count := range c {
		gameCount += count
	}
	return gameCount
}

// CountScores returns the scores of the user's finished games of this kind.
func (s *Store[Payload, Answer, Response]) CountScores(db *gorm.DB, userID uuid.UUID) (ScoreCounts, error) {
	var rows []struct{ Score, Count int }
	err := db.Raw("SELECT score, count(*) FROM arcade_entries WHERE user_id = ? AND kind = ? AND finished GROUP BY score",
		userID, s.kind).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count %s scores of user %s: %w", s.kind, userID, err)
	}
	counts := ScoreCounts{}
	for _, row := range rows {
		counts[row.Score] = row.Count
	}
	return counts, nil
}

// SumByKind returns the user's totals for each kind that they have played.
func SumByKind(db *gorm.DB, userID uuid.UUID) ([]apitypes.ArcadeGameTotals, error) {
	totals := []apitypes.ArcadeGameTotals{}
	err := db.Raw(`
		SELECT kind, count(*) AS played_count, count(*) FILTER (WHERE coins_awarded > 0) AS paid_count, sum(coins_awarded) AS coins
		FROM arcade_entries WHERE user_id = ? AND play_count > 0 GROUP BY kind`, userID).Scan(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum entries of user %s: %w", userID, err)
	}
	return totals, nil
}
