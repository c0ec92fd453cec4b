package sports

import (
	"cmp"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const (
	maxPlayerTextLength   = 80
	maxPlayerLabelLength  = 30
	maxPlayerBioLength    = 2000
	minPlayerHeightInches = 48
	maxPlayerHeightInches = 96
	minPlayerWeightPounds = 70
	maxPlayerWeightPounds = 500
	inchesPerFoot         = 12
)

var (
	// A data frame writes 11.0 in a numeric column that has a blank cell.
	jerseyNumberPattern  = regexp.MustCompile(`^#?(\d{1,3})(?:\.0)?$`)
	feetAndInchesPattern = regexp.MustCompile(`^([4-7]) ?[-–'’′] ?(1[01]|0?\d) ?(?:["”″]|'')?$`)
	classYearNames       = map[string]string{
		"fr": "Freshman", "so": "Sophomore", "jr": "Junior", "sr": "Senior", "gr": "Graduate",
		"rfr": "Redshirt Freshman", "rso": "Redshirt Sophomore", "rjr": "Redshirt Junior", "rsr": "Redshirt Senior",
	}
	// rosterDetailColumns maps the optional columns of the file to those of the players table.
	rosterDetailColumns = map[string]string{
		"number": "number", "position": "position", "class_year": "class_year",
		"height": "height_inches", "weight": "weight_pounds", "hometown": "hometown", "bio": "bio",
	}
)

// RosterImporter replaces the roster of each sport in the file. A column that the file lacks keeps its values.
var RosterImporter = csvimport.Importer{
	Kind: "roster",
	Columns: csvimport.Columns{
		Required: []string{"sport", "name"},
		Optional: append([]string{"id"}, slices.Sorted(maps.Keys(rosterDetailColumns))...),
		Aliases: addPlayerAliases(map[string]string{
			"#": "number", "no": "number", "jersey": "number", "pos": "position",
			"class": "class_year", "year": "class_year", "yr": "class_year", "ht": "height", "wt": "weight",
		}),
	},
	Import: importRoster,
}

func importRoster(tx *gorm.DB, table *csvimport.Table) error {
	index, err := loadPlayerIndex(tx)
	if err != nil {
		return err
	}
	players := sliceutil.Map(table.Rows, func(row *csvimport.Row) Player { return readRosterRow(row, index.matchPlayer(row)) })
	rejectAmbiguousNames(table, players)
	if err := table.Err(); err != nil {
		return err
	}

	updatedColumns := []string{"external_id", "name", "on_roster", "updated_at"}
	for _, fileColumn := range table.ListColumns() {
		if column, isDetail := rosterDetailColumns[fileColumn]; isDetail {
			updatedColumns = append(updatedColumns, column)
		}
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(updatedColumns)}
	if err := tx.Clauses(upsert).CreateInBatches(players, playerBatchSize).Error; err != nil {
		return fmt.Errorf("store players: %w", err)
	}
	return removeUnlistedPlayers(tx, table, players)
}

func readRosterRow(row *csvimport.Row, stored Player) Player {
	classYear := row.ReadText("class_year", maxPlayerLabelLength)
	player := Player{
		ID:           cmp.Or(stored.ID, database.NewID().String()),
		SportID:      stored.SportID,
		ExternalID:   cmp.Or(row.ReadText("id", maxPlayerTextLength), stored.ExternalID),
		Name:         strings.Join(strings.Fields(row.ReadText("name", maxPlayerTextLength)), " "),
		Number:       readJerseyNumber(row),
		Position:     row.ReadText("position", maxPlayerLabelLength),
		ClassYear:    cmp.Or(classYearNames[csvimport.NormalizeKey(classYear)], classYear),
		HeightInches: readHeightInches(row),
		WeightPounds: row.ReadOptionalInteger("weight", minPlayerWeightPounds, maxPlayerWeightPounds),
		Hometown:     row.ReadText("hometown", maxPlayerTextLength),
		Bio:          row.ReadText("bio", maxPlayerBioLength),
		OnRoster:     true,
	}
	if NormalizeName(player.Name) == "" {
		row.Reject("name", "%q has no letters", player.Name)
	}
	row.RequireUnique("player", player.ID)
	if player.ExternalID != "" {
		row.RequireUnique("sport and id", player.SportID, player.ExternalID)
	}
	return player
}

// rejectAmbiguousNames requires an id in every row whose name a teammate shares.
func rejectAmbiguousNames(table *csvimport.Table, players []Player) {
	previousRows := map[playerKey]*csvimport.Row{}
	for index, row := range table.Rows {
		key := playerKey{players[index].SportID, NormalizeName(players[index].Name)}
		if previous, exists := previousRows[key]; exists && row.IsValid() && (!row.Has("id") || !previous.Has("id")) {
			row.Reject("", "duplicate of row %d (same sport and name): give each an id if they are two players", previous.Number)
		}
		previousRows[key] = row
	}
}

func readJerseyNumber(row *csvimport.Row) string {
	if match := jerseyNumberPattern.FindStringSubmatch(row.Get("number")); match != nil {
		return match[1]
	}
	if row.Has("number") {
		row.Reject("number", "%.40q is not a jersey number of up to three digits", row.Get("number"))
	}
	return ""
}

func readHeightInches(row *csvimport.Row) *int {
	text := row.Get("height")
	if match := feetAndInchesPattern.FindStringSubmatch(text); match != nil {
		// The pattern captures only digits.
		feet, _ := strconv.Atoi(match[1])
		inches, _ := strconv.Atoi(match[2])
		return new(feet*inchesPerFoot + inches)
	}
	if strings.ContainsAny(text, "-/' ") {
		row.Reject("height", "%.40q is not a height such as 6-2, 6'2 or 74; format the column as text if the spreadsheet made it a date", text)
	}
	return row.ReadOptionalInteger("height", minPlayerHeightInches, maxPlayerHeightInches)
}

func removeUnlistedPlayers(tx *gorm.DB, table *csvimport.Table, listed []Player) error {
	playerIDsBySportID := map[string][]string{}
	for _, player := range listed {
		playerIDsBySportID[player.SportID] = append(playerIDsBySportID[player.SportID], player.ID)
	}
	for _, sportID := range slices.Sorted(maps.Keys(playerIDsBySportID)) {
		result := tx.Model(&Player{}).
			Where("sport_id = ? AND on_roster AND id <> ALL(?)", sportID, database.Array(playerIDsBySportID[sportID])).
			Update("on_roster", false)
		if result.Error != nil {
			return fmt.Errorf("remove unlisted players of sport %s: %w", sportID, result.Error)
		}
		if result.RowsAffected > 0 {
			table.AddNote("Players who leave the %s roster because the file omits them: %d.", sportID, result.RowsAffected)
		}
	}
	return nil
}
