package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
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

const currentPollsQuery = `
SELECT teams.*, ranking.rank, ranking.record, ranking.poll, ranking.week, ranking.updated_at AS ranked_at,
	previous_poll.week IS NOT NULL AS has_previous_week, previous.rank AS previous_rank
FROM current_rankings AS ranking
JOIN teams ON teams.id = ranking.team_id
CROSS JOIN LATERAL (
	SELECT max(week) AS week FROM rankings
	WHERE (sport_id, poll, season) = (ranking.sport_id, ranking.poll, ranking.season) AND week < ranking.week
) AS previous_poll
LEFT JOIN rankings AS previous ON (previous.sport_id, previous.poll, previous.season, previous.week, previous.team_id)
	= (ranking.sport_id, ranking.poll, ranking.season, previous_poll.week, ranking.team_id)
WHERE ranking.sport_id = ?
ORDER BY ranking.poll, ranking.rank, teams.name`

func listCurrentPolls(db *gorm.DB, sportID string) ([]apitypes.RankingPoll, error) {
	var rows []struct {
		Team
		Poll            apitypes.RankingPollID
		Week            int
		RankedAt        time.Time
		HasPreviousWeek bool
		PreviousRank    *int
	}
	if err := db.Raw(currentPollsQuery, sportID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read polls of %s: %w", sportID, err)
	}
	polls := []apitypes.RankingPoll{}
	for index, row := range rows {
		if index == 0 || row.Poll != rows[index-1].Poll {
			polls = append(polls, apitypes.RankingPoll{Poll: row.Poll, Week: row.Week, HasPreviousWeek: row.HasPreviousWeek, UpdatedAt: row.RankedAt})
		}
		poll := &polls[len(polls)-1]
		poll.Rankings = append(poll.Rankings, apitypes.TeamRanking{Rank: row.Rank, PreviousRank: row.PreviousRank, Team: row.ToAPI(), Record: row.Record})
	}
	return polls, nil
}
