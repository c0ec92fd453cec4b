package sports

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

const (
	maxTeamNameLength     = 40
	maxAbbreviationLength = 4
)

var teamColorPattern = regexp.MustCompile(`^#[0-9A-F]{6}$`)

// teamDirectory holds every team by ID.
type teamDirectory map[string]Team

func loadTeamDirectory(tx *gorm.DB) (teamDirectory, error) {
	var teams []Team
	if err := tx.Find(&teams).Error; err != nil {
		return nil, fmt.Errorf("read teams: %w", err)
	}
	return sliceutil.IndexBy(teams, func(team Team) string { return team.ID }), nil
}

// teamResolver maps each normalized team name and ID to the ID.
type teamResolver map[string]string

func (d teamDirectory) buildResolver() teamResolver {
	resolver := teamResolver{}
	for teamID, team := range d {
		resolver[csvimport.NormalizeKey(team.Name)] = teamID
	}
	for teamID := range d {
		resolver[csvimport.NormalizeKey(teamID)] = cmp.Or(resolver[csvimport.NormalizeKey(teamID)], teamID)
	}
	return resolver
}

func (r teamResolver) readTeamID(row *csvimport.Row, column string) string {
	teamID, exists := r[csvimport.NormalizeKey(row.Get(column))]
	if !exists {
		row.Reject(column, "%.40q is not a team: check the spelling, or import it with the kind teams", row.Get(column))
	}
	return teamID
}

func loadSportAndTeamResolvers(tx *gorm.DB) (SportResolver, teamResolver, error) {
	sports, err := LoadSportResolver(tx)
	if err != nil {
		return sports, nil, err
	}
	directory, err := loadTeamDirectory(tx)
	return sports, directory.buildResolver(), err
}

var teamColumns = csvimport.Columns{
	Required: []string{"name", "abbreviation", "color"},
	Optional: []string{"id", "crest_url", "is_university"},
	Aliases:  map[string]string{"team": "name", "school": "name", "crest": "crest_url"},
}

func importTeams(tx *gorm.DB, table *csvimport.Table) error {
	directory, err := loadTeamDirectory(tx)
	if err != nil {
		return err
	}
	storedIDs := directory.buildResolver()
	teams := make([]Team, len(table.Rows))
	for index, row := range table.Rows {
		nameKey := csvimport.NormalizeKey(row.Get("name"))
		teamID := cmp.Or(row.ReadText("id", maxTeamNameLength), storedIDs[nameKey], nameKey)
		if storedID, exists := storedIDs[nameKey]; exists && storedID != teamID {
			row.Reject("name", "%.40q already belongs to the team with the id %q", row.Get("name"), storedID)
		} else if nameKey == "" {
			row.Reject("name", "the name must have a letter or digit")
		}
		row.RequireUnique("name", nameKey)
		row.RequireUnique("id", teamID)
		teams[index] = readTeam(table, row, directory[teamID])
		teams[index].ID = teamID
		directory[teamID] = teams[index]
	}
	for index, team := range teams {
		directory.requireSingleUniversity(table.Rows[index], team)
	}
	if err := table.Err(); err != nil {
		return err
	}
	return SaveTeams(tx, teams...)
}

// readTeam keeps the stored value of a column that the file does not have.
func readTeam(table *csvimport.Table, row *csvimport.Row, team Team) Team {
	team.Name = row.ReadText("name", maxTeamNameLength)
	team.Abbreviation = strings.ToUpper(row.ReadText("abbreviation", maxAbbreviationLength))
	team.Color = "#" + strings.ToUpper(strings.TrimPrefix(row.Get("color"), "#"))
	if !teamColorPattern.MatchString(team.Color) {
		row.Reject("color", "%.40q is not a color such as #1F4FB0", row.Get("color"))
	}
	if table.HasColumn("crest_url") {
		team.CrestURL = row.ReadURL("crest_url")
	}
	if table.HasColumn("is_university") {
		team.IsUniversity = row.ReadBoolean("is_university")
	}
	return team
}

func (d teamDirectory) requireSingleUniversity(row *csvimport.Row, team Team) {
	if !team.IsUniversity {
		return
	}
	for _, other := range d {
		if other.IsUniversity && other.ID != team.ID {
			row.Reject("is_university", "only one team can be the university, and %q is marked too", other.Name)
			return
		}
	}
}
