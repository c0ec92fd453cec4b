package sports

import (
	"gorm.io/gorm"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

const (
	maxConferenceNameLength = 60
	maxSeasonGameCount      = 200
)

var standingColumns = csvimport.Columns{
	Required: []string{"sport", "team", "wins", "losses"},
	Optional: []string{"ties", "conference", "conf_wins", "conf_losses", "conf_ties"},
	Aliases:  map[string]string{"school": "team", "w": "wins", "l": "losses", "t": "ties"},
}

func importStandings(tx *gorm.DB, table *csvimport.Table) error {
	sports, teams, err := loadSportAndTeamResolvers(tx)
	if err != nil {
		return err
	}
	standings := sliceutil.Map(table.Rows, func(row *csvimport.Row) Standing {
		readCount := func(column string) int { return row.ReadInteger(column, 0, maxSeasonGameCount) }
		standing := Standing{
			SportID:    sports.ReadSportID(row, "sport"),
			TeamID:     teams.readTeamID(row, "team"),
			Conference: row.ReadText("conference", maxConferenceNameLength),
			Wins:       readCount("wins"),
			Losses:     readCount("losses"),
			Ties:       readCount("ties"),
			ConfWins:   readCount("conf_wins"),
			ConfLosses: readCount("conf_losses"),
			ConfTies:   readCount("conf_ties"),
		}
		if row.IsValid() && (standing.ConfWins > standing.Wins || standing.ConfLosses > standing.Losses || standing.ConfTies > standing.Ties) {
			row.Reject("", "the conference record exceeds the overall record")
		}
		row.RequireUnique("sport and team", standing.SportID, standing.TeamID)
		return standing
	})
	if err := table.Err(); err != nil {
		return err
	}
	table.AddNote("The file replaces the whole table of each sport that it names.")
	return ReplaceStandings(tx, standings)
}
