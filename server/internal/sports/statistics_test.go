package sports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

func newStatisticsFixture(t *testing.T) rosterFixture {
	t.Helper()
	f := newRosterFixture(t)
	f.importText("roster", "id,name,position\n1,Lee,WR\n2,Kim,QB\n3,Kim,K\n")
	return f
}

// getStatTexts returns the player's first table, by abbreviation.
func (f rosterFixture) getStatTexts(name string) map[string][]string {
	texts := map[string][]string{}
	for _, statistic := range f.getPlayerDetail(name).StatTables[0].Statistics {
		texts[statistic.Abbreviation] = sliceutil.Map(statistic.Values, func(value apitypes.PlayerStatValue) string { return value.Text })
	}
	return texts
}

func TestStatTableDistinguishesZeroFromUnrecorded(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)

	f.importText("statistics", "name,season,GP,Receiving Yards,Receiving Touchdowns\nLee,2026,6,\"1,234\",0\nLee,2025,13,80,-\n")

	assert.Equal(t, map[string][]string{"GP": {"13", "6"}, "YDS": {"80", "1,234"}, "TD": {"–", "0"}}, f.getStatTexts("Lee"))
}

func TestStatTablesStartWithThePlayersPosition(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)

	f.importText("statistics", "name,season,games_played,passing_yards,receiving_yards\nLee,2026,6,22,612\n")

	categories := sliceutil.Map(f.getPlayerDetail("Lee").StatTables, func(table apitypes.PlayerStatTable) string { return table.Category })
	assert.Equal(t, []string{"Receiving", "Passing"}, categories)
}

func TestStatisticsClearBlankCellsAndKeepAbsentColumns(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)
	f.importText("statistics", "name,season,receptions,receiving_yards,receiving_touchdowns\nLee,2026-27,41,600,7\n")

	f.importText("statistics", "name,season,receiving_yards,receiving_touchdowns\nLee,2026/2027,612,\n")

	assert.Equal(t, map[string][]string{"REC": {"41"}, "YDS": {"612"}}, f.getStatTexts("Lee"))
}

func TestBattingAverageHasNoLeadingZero(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)

	f.importText("statistics", "name,season,batting_average\nLee,2025,0.3\nLee,2026,1\n")

	assert.Equal(t, map[string][]string{"AVG": {".300", "1.000"}}, f.getStatTexts("Lee"))
}

func TestCustomStatisticIsNamedByItsHeader(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)

	f.importText("statistics", "name,season,Return average (RET)\nLee,2026,21.45\n")

	assert.Equal(t, []apitypes.PlayerHighlight{{Label: "Return average", Value: "21.45"}}, f.getPlayerDetail("Lee").Highlights)
}

func TestStatSummaryDescribesTheLatestSeason(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)
	f.importText("statistics", "name,season,receptions,receiving_yards,receiving_touchdowns\nLee,2026,41,612,7\nLee,2025,55,741,5\n")
	player := f.findPlayer("Lee")

	summaries, err := sports.LoadStatSummaries(f.DB, []sports.Player{player})

	require.NoError(t, err)
	assert.Equal(t, "612 yds, 7 TD", summaries[player.ID].Text)
}

func TestInvalidStatisticsNameTheCause(t *testing.T) {
	t.Parallel()
	f := newStatisticsFixture(t)

	for rows, expectedMessage := range map[string]string{
		"Kim,2026,1":             `several football players are named "Kim"`,
		"Lee,2026-30,1":          `column "season"`,
		"Lee,2026,1.5":           `column "receptions": "1.5" is not a whole number`,
		"Lee,2026,1\nLee,2026,2": "same player and season",
	} {
		f.requireRejection("statistics", "name,season,receptions\n"+rows, expectedMessage)
	}
}
