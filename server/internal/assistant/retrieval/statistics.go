package retrieval

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"slices"
	"strconv"
	"strings"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	maxLeaderCount = 3
	maxSeasonCount = 4
)

// ascendingStatIDs are the statistics in which the lowest value leads.
var ascendingStatIDs = []string{"earned_run_average", "goals_against_average"}

// findSeasons returns the players' seasons, newest first.
func (b *sportRecordBuilder) findSeasons(players []sports.Player) ([]sports.PlayerSeason, error) {
	playerIDs := sliceutil.Map(players, func(player sports.Player) string { return player.ID })
	var seasons []sports.PlayerSeason
	if err := b.db.Where("player_id = ANY(?)", database.Array(playerIDs)).Order("season DESC, player_id").Find(&seasons).Error; err != nil {
		return nil, fmt.Errorf("read player seasons: %w", err)
	}
	return seasons, nil
}

// addLeaders adds a record for each statistic of the newest season.
func (b *sportRecordBuilder) addLeaders(playersByID map[string]sports.Player, seasons []sports.PlayerSeason) {
	seasonsByStatID := map[string][]sports.PlayerSeason{}
	for _, season := range seasons {
		if season.Season != seasons[0].Season {
			break
		}
		for statID := range season.Stats {
			seasonsByStatID[statID] = append(seasonsByStatID[statID], season)
		}
	}
	// In reverse order yards precede touchdowns, so they win the tie for "who leads in rushing".
	for _, statID := range slices.Backward(slices.Sorted(maps.Keys(seasonsByStatID))) {
		leaders := seasonsByStatID[statID]
		slices.SortStableFunc(leaders, func(left, right sports.PlayerSeason) int { return cmp.Compare(right.Stats[statID], left.Stats[statID]) })
		if slices.Contains(ascendingStatIDs, statID) {
			slices.Reverse(leaders)
		}
		lines := sliceutil.Map(leaders[:min(len(leaders), maxLeaderCount)], func(season sports.PlayerSeason) string {
			return playersByID[season.PlayerID].Name + " " + formatStatValue(season.Stats[statID])
		})
		leader := playersByID[leaders[0].PlayerID]
		b.addRecord(Record{
			Text:      fmt.Sprintf("%s leaders in %s, %s: %s.", b.sport.Name, formatStatName(statID), leaders[0].Season, strings.Join(lines, ", ")),
			Source:    b.buildSource(apitypes.AssistantSourceKindStatistics, leader.Name, getPlayerPath(leader), leaders[0].UpdatedAt),
			keywords:  formatStatName(statID) + " leader leads top best",
			details:   joinWords("team stats", sports.GetPositionName(b.sport.ID, leader.Position)),
			isSummary: true,
		})
	}
}

func describeSeasons(seasons []sports.PlayerSeason) string {
	return joinWords(sliceutil.Map(seasons[:min(len(seasons), maxSeasonCount)], func(season sports.PlayerSeason) string {
		values := sliceutil.Map(slices.Sorted(maps.Keys(season.Stats)), func(statID string) string {
			return formatStatName(statID) + " " + formatStatValue(season.Stats[statID])
		})
		return fmt.Sprintf("%s season: %s.", season.Season, strings.Join(values, ", "))
	})...)
}

func formatStatName(statID string) string {
	return strings.ReplaceAll(statID, "_", " ")
}

// formatStatValue keeps up to three decimals, which a batting average needs.
func formatStatValue(value float64) string {
	return strconv.FormatFloat(math.Round(value*1000)/1000, 'f', -1, 64)
}
