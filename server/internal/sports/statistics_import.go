package sports

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

// Values may be negative, as a quarterback's rushing yards often are.
const maxStatMagnitude = 99_999

var seasonLabelPattern = regexp.MustCompile(`^((?:19|20)\d\d)(?:[-–/](?:19|20)?(\d\d))?$`)

// StatisticsImporter updates one season of one player for each row. A column that the file lacks keeps its values.
var StatisticsImporter = csvimport.Importer{
	Kind: "statistics",
	Columns: csvimport.Columns{
		Required:      []string{"sport", "name", "season"},
		Optional:      append([]string{"id"}, sliceutil.Map(statCatalog, func(definition statDefinition) string { return definition.id })...),
		Aliases:       addPlayerAliases(map[string]string{"year": "season", "gp": gamesPlayedID, "gs": "games_started"}),
		CustomPattern: customStatPattern,
	},
	Import: importStatistics,
}

func importStatistics(tx *gorm.DB, table *csvimport.Table) error {
	index, err := loadPlayerIndex(tx)
	if err != nil {
		return err
	}
	definitions := listStatDefinitions(table.ListColumns())
	if len(definitions) == 0 {
		return problem.Invalid("invalid_request", "the header has no statistic column")
	}
	seasons := sliceutil.Map(table.Rows, func(row *csvimport.Row) PlayerSeason {
		season := PlayerSeason{PlayerID: index.requirePlayer(row).ID, Season: readSeasonLabel(row), Stats: readStatValues(row, definitions)}
		row.RequireUnique("player and season", season.PlayerID, season.Season)
		return season
	})
	if err := table.Err(); err != nil {
		return err
	}

	upsert := clause.OnConflict{
		Columns: []clause.Column{{Name: "player_id"}, {Name: "season"}},
		DoUpdates: clause.Assignments(map[string]any{
			// Removing the file's columns first lets a blank cell clear a stored value.
			"stats":      gorm.Expr("(player_seasons.stats - ?::text[]) || excluded.stats", database.Array(table.ListColumns())),
			"updated_at": gorm.Expr("excluded.updated_at"),
		}),
	}
	if err := tx.Clauses(upsert).CreateInBatches(seasons, playerBatchSize).Error; err != nil {
		return fmt.Errorf("store statistics: %w", err)
	}
	if err := tx.Where("stats = '{}'").Delete(&PlayerSeason{}).Error; err != nil {
		return fmt.Errorf("delete empty seasons: %w", err)
	}
	return nil
}

func readStatValues(row *csvimport.Row, definitions []statDefinition) map[string]float64 {
	values := map[string]float64{}
	for _, definition := range definitions {
		switch {
		// Stat sheets print a dash for a statistic that does not apply.
		case strings.Trim(row.Get(definition.id), "-–—") == "":
		case definition.isPercentage():
			values[definition.id] = row.ReadPercentage(definition.id)
		case definition.getMaxDecimalCount() == 0:
			values[definition.id] = float64(row.ReadInteger(definition.id, -maxStatMagnitude, maxStatMagnitude))
		default:
			values[definition.id] = row.ReadDecimal(definition.id, -maxStatMagnitude, maxStatMagnitude)
		}
	}
	return values
}

// readSeasonLabel returns "2026", or "2026-27" for a season that spans two years.
func readSeasonLabel(row *csvimport.Row) string {
	if match := seasonLabelPattern.FindStringSubmatch(row.Get("season")); match != nil {
		// The pattern captures only digits.
		startYear, _ := strconv.Atoi(match[1])
		switch match[2] {
		case "":
			return match[1]
		case strconv.Itoa(startYear + 1)[2:]:
			return match[1] + "-" + match[2]
		}
	}
	row.Reject("season", "%.40q is not a season such as 2026 or 2026-27", row.Get("season"))
	return ""
}
