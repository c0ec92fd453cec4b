package sports

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const maxSportNameLength = 40

var sportIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,39}$`)

// SportImporter adds sports after the existing ones, and updates those that it matches by ID or name.
var SportImporter = csvimport.Importer{
	Kind:    "sports",
	Columns: csvimport.Columns{Required: []string{"name", "season"}, Optional: []string{"id"}},
	Import:  importSports,
}

func importSports(tx *gorm.DB, table *csvimport.Table) error {
	resolver, err := LoadSportResolver(tx)
	if err != nil {
		return err
	}
	sports := sliceutil.Map(table.Rows, func(row *csvimport.Row) apitypes.Sport { return readSportRow(row, resolver) })
	if err := table.Err(); err != nil {
		return err
	}
	err = tx.Exec(`
		INSERT INTO sports (id, name, season, sort_order)
		SELECT id, name, season, (SELECT coalesce(max(sort_order), 0) FROM sports) + ordinality
		FROM unnest(?::text[], ?::text[], ?::text[]) WITH ORDINALITY AS imported (id, name, season)
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, season = excluded.season`,
		database.MapArray(sports, func(sport apitypes.Sport) string { return sport.ID }),
		database.MapArray(sports, func(sport apitypes.Sport) string { return sport.Name }),
		database.MapArray(sports, func(sport apitypes.Sport) string { return sport.Season }),
	).Error
	if err != nil {
		return fmt.Errorf("store %d sports: %w", len(sports), err)
	}
	return nil
}

func readSportRow(row *csvimport.Row, resolver SportResolver) apitypes.Sport {
	name := row.ReadText("name", maxSportNameLength)
	matchByID, _ := resolver.FindSportID(row.Get("id"))
	matchByName, isNameTaken := resolver.FindSportID(name)
	sportID := cmp.Or(matchByID, row.Get("id"), matchByName, strings.ReplaceAll(NormalizeName(name), " ", "-"))
	if name != "" && !sportIDPattern.MatchString(sportID) {
		row.Reject("id", "%.40q is not an ID of up to 40 lowercase letters, digits and hyphens", sportID)
	}
	if isNameTaken && matchByName != sportID {
		row.Reject("name", "%q already names the sport %s", name, matchByName)
	}
	if csvimport.NormalizeKey(name) == "" {
		row.Reject("name", "%q has no letters", name)
	}
	row.RequireUnique("id", csvimport.NormalizeKey(sportID))
	row.RequireUnique("name", csvimport.NormalizeKey(name))
	return apitypes.Sport{ID: sportID, Name: name, Season: csvimport.ReadEnum(row, "season", "Fall", "Winter", "Spring", "Summer")}
}
