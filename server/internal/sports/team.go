package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

// Team is a row of teams: one school, in every sport.
type Team struct {
	ID           string
	Name         string
	Abbreviation string
	// Color has the form #RRGGBB.
	Color        string
	CrestURL     string
	IsUniversity bool
	UpdatedAt    time.Time

	// Rank and Record apply to the sport that the team was loaded for. Zero values mean none.
	Rank   int    `gorm:"->"`
	Record string `gorm:"->"`
}

// ToAPI converts the team.
func (t Team) ToAPI() apitypes.Team {
	return apitypes.Team{
		ID:           t.ID,
		Name:         t.Name,
		Abbreviation: t.Abbreviation,
		Color:        t.Color,
		CrestURL:     omitZeroValue(t.CrestURL),
		IsUniversity: t.IsUniversity,
		Rank:         omitZeroValue(t.Rank),
		Record:       omitZeroValue(t.Record),
	}
}

// SaveTeams inserts the teams, or replaces those with the same IDs.
func SaveTeams(db *gorm.DB, teams ...Team) error {
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(teams, gameDayBatchSize).Error; err != nil {
		return fmt.Errorf("save teams: %w", err)
	}
	return nil
}

type sportTeamKey struct {
	sportID string
	teamID  string
}

// A team outside the standings has the record that its poll lists.
const sportTeamsQuery = `
SELECT teams.*, keys.sport_id, coalesce(ranking.rank, 0) AS rank, coalesce(ranking.record, '') AS record,
	standings.wins, standings.losses, standings.ties
FROM (SELECT DISTINCT * FROM unnest(?::text[], ?::text[]) AS pairs (sport_id, team_id)) AS keys
JOIN teams ON teams.id = keys.team_id
LEFT JOIN standings ON standings.sport_id = keys.sport_id AND standings.team_id = keys.team_id
LEFT JOIN rankings AS ranking ON ranking.sport_id = keys.sport_id AND ranking.team_id = keys.team_id
	AND (ranking.poll, ranking.season, ranking.week) = (
		SELECT poll, season, week FROM rankings
		WHERE sport_id = keys.sport_id AND poll = (SELECT min(poll) FROM rankings WHERE sport_id = keys.sport_id)
		ORDER BY season DESC, week DESC LIMIT 1
	)`

// findSportTeams loads teams with their rank and record in one query.
func findSportTeams(db *gorm.DB, keys []sportTeamKey) (map[sportTeamKey]Team, error) {
	teams := map[sportTeamKey]Team{}
	if len(keys) == 0 {
		return teams, nil
	}
	var rows []struct {
		Team
		SportID            string
		Wins, Losses, Ties *int
	}
	sportIDs := sliceutil.Map(keys, func(key sportTeamKey) string { return key.sportID })
	teamIDs := sliceutil.Map(keys, func(key sportTeamKey) string { return key.teamID })
	query := db.Session(&gorm.Session{NewDB: true}).Raw(sportTeamsQuery, database.Array(sportIDs), database.Array(teamIDs))
	if err := query.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read teams: %w", err)
	}
	for _, row := range rows {
		if row.Wins != nil {
			row.Record = FormatRecord(*row.Wins, *row.Losses, *row.Ties)
		}
		teams[sportTeamKey{row.SportID, row.ID}] = row.Team
	}
	return teams, nil
}

// FormatRecord returns "5–1", or "5–1–2" when there are ties.
func FormatRecord(wins, losses, ties int) string {
	if ties > 0 {
		return fmt.Sprintf("%d–%d–%d", wins, losses, ties)
	}
	return fmt.Sprintf("%d–%d", wins, losses)
}

func omitZeroValue[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
