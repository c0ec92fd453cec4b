package sports

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const (
	maxStatHighlightCount = 3
	maxSummaryStatCount   = 2
	missingStatText       = "–"
)

// PlayerSeason is a row of player_seasons.
type PlayerSeason struct {
	PlayerID string `gorm:"primaryKey"`
	// Season is "2026" or "2026-27".
	Season string `gorm:"primaryKey"`
	// Stats holds the values by column of the statistics file.
	Stats     map[string]float64 `gorm:"serializer:json"`
	UpdatedAt time.Time
}

// StatSummary is a player's latest season in one line.
type StatSummary struct {
	Season string
	// Category says what Text counts, such as "Receiving".
	Category string
	// Text is a line such as "612 yds, 7 TD".
	Text      string
	UpdatedAt time.Time
}

// statGroup holds the recorded statistics of one category. It is never empty.
type statGroup []statDefinition

// LoadStatSummaries returns the summaries by player ID. A player without statistics has no entry.
func LoadStatSummaries(db *gorm.DB, players []Player) (map[string]StatSummary, error) {
	playersByID := sliceutil.IndexBy(players, func(player Player) string { return player.ID })
	var seasons []PlayerSeason
	err := db.Raw("SELECT DISTINCT ON (player_id) * FROM player_seasons WHERE player_id = ANY(?) ORDER BY player_id, season DESC",
		database.Array(slices.Collect(maps.Keys(playersByID)))).Find(&seasons).Error
	if err != nil {
		return nil, fmt.Errorf("read latest seasons: %w", err)
	}
	summaries := map[string]StatSummary{}
	for _, season := range seasons {
		if groups := groupStats(playersByID[season.PlayerID], season); len(groups) > 0 {
			summaries[season.PlayerID] = groups[0].summarizeSeason(season)
		}
	}
	return summaries, nil
}

// groupStats returns the categories that the seasons have, starting with that of the player's position.
func groupStats(player Player, seasons ...PlayerSeason) []statGroup {
	var statIDs []string
	for _, season := range seasons {
		statIDs = slices.AppendSeq(statIDs, maps.Keys(season.Stats))
	}
	var groups []statGroup
	for _, definition := range listStatDefinitions(statIDs) {
		if lastIndex := len(groups) - 1; lastIndex >= 0 && groups[lastIndex][0].category == definition.category {
			groups[lastIndex] = append(groups[lastIndex], definition)
		} else {
			groups = append(groups, statGroup{definition})
		}
	}
	positionName, _, _ := strings.Cut(GetPositionName(player.SportID, player.Position), "/")
	index := slices.IndexFunc(groups, func(group statGroup) bool { return group[0].category == primaryStatCategories[positionName] })
	if index > 0 {
		return slices.Concat(groups[index:index+1], groups[:index], groups[index+1:])
	}
	return groups
}

func buildStatTables(player Player, seasons []PlayerSeason) []apitypes.PlayerStatTable {
	tables := []apitypes.PlayerStatTable{}
	for _, group := range groupStats(player, seasons...) {
		// Games played is the first column of every table, so it needs no table of its own.
		if len(tables) == 0 || len(group) > 1 || group[0].id != gamesPlayedID {
			tables = append(tables, group.buildTable(seasons))
		}
	}
	return tables
}

func buildStatHighlights(tables []apitypes.PlayerStatTable) []apitypes.PlayerHighlight {
	highlights := []apitypes.PlayerHighlight{}
	if len(tables) == 0 {
		return highlights
	}
	for _, statistic := range tables[0].Statistics {
		if statistic.ID != gamesPlayedID || tables[0].Category == appearancesCategory {
			highlights = append(highlights, apitypes.PlayerHighlight{Label: statistic.Label, Value: statistic.Values[len(statistic.Values)-1].Text})
		}
	}
	return highlights[:min(len(highlights), maxStatHighlightCount)]
}

func (g statGroup) buildTable(seasons []PlayerSeason) apitypes.PlayerStatTable {
	columns := []statDefinition(g)
	hasGamesPlayed := slices.ContainsFunc(seasons, func(season PlayerSeason) bool { return season.Stats[gamesPlayedID] > 0 })
	if hasGamesPlayed && g[0].id != gamesPlayedID {
		columns = append(listStatDefinitions([]string{gamesPlayedID}), g...)
	}
	return apitypes.PlayerStatTable{
		Category:            g[0].category,
		FeaturedStatisticID: g.listSummaryStats()[0].id,
		Seasons:             sliceutil.Map(seasons, func(season PlayerSeason) string { return season.Season }),
		Statistics:          sliceutil.Map(columns, func(column statDefinition) apitypes.PlayerStatistic { return column.buildStatistic(seasons) }),
	}
}

func (d statDefinition) buildStatistic(seasons []PlayerSeason) apitypes.PlayerStatistic {
	values := sliceutil.Map(seasons, func(season PlayerSeason) apitypes.PlayerStatValue {
		value, isRecorded := season.Stats[d.id]
		if !isRecorded {
			return apitypes.PlayerStatValue{Text: missingStatText}
		}
		return apitypes.PlayerStatValue{Value: &value, Text: d.formatValue(value)}
	})
	return apitypes.PlayerStatistic{ID: d.id, Label: d.label, Abbreviation: d.abbreviation, Values: values}
}

// listSummaryStats returns the statistics that have a summary unit, or else the first one.
func (g statGroup) listSummaryStats() []statDefinition {
	selected := slices.DeleteFunc(slices.Clone(g), func(definition statDefinition) bool { return definition.summaryUnit == "" })
	if len(selected) == 0 {
		return g[:1]
	}
	return selected[:min(len(selected), maxSummaryStatCount)]
}

func (g statGroup) summarizeSeason(season PlayerSeason) StatSummary {
	parts := sliceutil.Map(g.listSummaryStats(), func(definition statDefinition) string {
		return definition.formatValue(season.Stats[definition.id]) + " " + cmp.Or(definition.summaryUnit, definition.abbreviation)
	})
	return StatSummary{Season: season.Season, Category: g[0].category, Text: strings.Join(parts, ", "), UpdatedAt: season.UpdatedAt}
}
