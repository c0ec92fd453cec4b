package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
)

// Conference winning percentage, then overall. A tie is half a win, and a team without games is at .500.
const standingOrder = `sport_id, conference,
	coalesce((conf_wins + conf_ties / 2.0) / nullif(conf_wins + conf_losses + conf_ties, 0), 0.5) DESC, conf_wins DESC,
	coalesce((wins + ties / 2.0) / nullif(wins + losses + ties, 0), 0.5) DESC, team_id`

// Standing is a row of standings.
type Standing struct {
	SportID    string
	TeamID     string
	Conference string
	Wins       int
	Losses     int
	Ties       int
	ConfWins   int
	ConfLosses int
	ConfTies   int
	UpdatedAt  time.Time

	// Team is loaded by FindStandings.
	Team Team `gorm:"-"`
}

// ToAPI converts a standing that was loaded with its team.
func (s Standing) ToAPI() apitypes.TeamStanding {
	return apitypes.TeamStanding{
		Conference: s.Conference, Team: s.Team.ToAPI(), UpdatedAt: s.UpdatedAt,
		Wins: s.Wins, Losses: s.Losses, Ties: s.Ties,
		ConfWins: s.ConfWins, ConfLosses: s.ConfLosses, ConfTies: s.ConfTies,
	}
}

// FindStandings returns the rows that the query selects with their teams, by conference and leader first.
func FindStandings(query *gorm.DB) ([]Standing, error) {
	var standings []Standing
	if err := query.Order(standingOrder).Find(&standings).Error; err != nil {
		return nil, fmt.Errorf("read standings: %w", err)
	}
	keys := sliceutil.Map(standings, func(row Standing) sportTeamKey { return sportTeamKey{row.SportID, row.TeamID} })
	teams, err := findSportTeams(query, keys)
	for index, key := range keys {
		standings[index].Team = teams[key]
	}
	return standings, err
}

// ReplaceStandings replaces the whole table of every sport that appears in standings.
func ReplaceStandings(tx *gorm.DB, standings []Standing) error {
	sportIDs := sliceutil.Map(standings, func(row Standing) string { return row.SportID })
	if err := tx.Where("sport_id IN ?", sportIDs).Delete(&Standing{}).Error; err != nil {
		return fmt.Errorf("delete standings: %w", err)
	}
	if err := tx.CreateInBatches(standings, gameDayBatchSize).Error; err != nil {
		return fmt.Errorf("insert standings: %w", err)
	}
	return nil
}
