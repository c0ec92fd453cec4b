package sports_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

func TestSpreadsheetRosterImportedTwiceHasOnePlayer(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	for range 2 {
		f.importText("roster", "\ufeffNumber,Name\r\n00,\"Smith, Jr.\"\r\n")
	}

	var numbers []string
	require.NoError(t, f.DB.Model(&sports.Player{}).Pluck("number", &numbers).Error)
	assert.Equal(t, []string{"00"}, numbers)
}

func TestTeamSampleFilesImportRepeatably(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	for _, kind := range []string{"sports", "roster", "statistics", "depth-chart"} {
		data, err := os.ReadFile("../../samples/" + kind + ".csv")
		require.NoError(t, err)
		f.importText(kind, string(data))
		f.importText(kind, string(data))
	}

	expected := []apitypes.PlayerHighlight{{Label: "Catches", Value: "41"}, {Label: "Yards", Value: "612"}, {Label: "Touchdowns", Value: "7"}}
	assert.Equal(t, expected, f.getPlayerDetail("Marcus Oyelaran").Highlights)
}

func TestRosterIsOrderedByJerseyNumber(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	f.importText("roster", "#,Player\n10,A\n,B\n00,C\n2,D\n0,E\n#2,F\n")

	assert.Equal(t, []string{"0", "00", "2", "2", "10", ""}, f.listNumbers())
}

func TestRosterExpandsAbbreviations(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	f.importText("roster", "Name,Pos.,Yr.\nLee,WR/kr,R-Fr.\n")

	player := f.getRoster().Players[0]
	assert.Equal(t, "Wide Receiver/Kick Returner", player.PositionName)
	assert.Equal(t, "Redshirt Freshman", player.ClassYear)
}

func TestRosterReadsEachSpellingOfAHeight(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	for _, height := range []string{"6-2", `"6' 2"""`, "6’2”", "74"} {
		f.importText("roster", "name,height\nLee,"+height)

		assert.Equal(t, new(74), f.findPlayer("Lee").HeightInches, height)
	}
}

func TestRosterMatchesANameIgnoringAccentsAndCase(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)
	f.importText("roster", "name\nDJ O'NUNEZ LEE\n")
	expectedID := f.getRoster().Players[0].ID

	f.importText("roster", "name\nD.J. O’Núñez-Lee\n")

	assert.Equal(t, expectedID, f.findPlayer("D.J. O’Núñez-Lee").ID)
}

func TestRosterRenamesAPlayerMatchedByID(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)
	f.importText("roster", "id,name\n17,Robert Lee\n")
	expectedID := f.findPlayer("Robert Lee").ID

	f.importText("roster", "id,name\n17,Bobby Lee\n")

	assert.Equal(t, expectedID, f.findPlayer("Bobby Lee").ID)
}

func TestTeammatesWithIDsCanShareAName(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	f.importText("roster", "id,name,number\na,Chris Lee,1\nb,Chris Lee,2\n")

	assert.Equal(t, []string{"1", "2"}, f.listNumbers())
}

func TestRosterClearsBlankCellsAndKeepsAbsentColumns(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)
	f.importText("roster", "name,weight,bio\nLee,200,A captain.\n")

	f.importText("roster", "name,weight\nLee,\n")

	player := f.findPlayer("Lee")
	assert.Nil(t, player.WeightPounds)
	assert.Equal(t, "A captain.", player.Bio)
}

func TestOmittedPlayerLeavesTheRosterAndKeepsTheirPage(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)
	f.importText("roster", "name,number\nLee,1\nKim,2\n")

	result := f.importText("roster", "name\nKim\n")

	assert.Equal(t, []string{"Players who leave the football roster because the file omits them: 1."}, result.Notes)
	assert.Equal(t, []string{"2"}, f.listNumbers())
	assert.False(t, f.getPlayerDetail("Lee").OnRoster)
}

func TestRosterImportLeavesOtherSportsUnchanged(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)
	f.importText("roster", "sport,name\nMen’s Basketball,Lee\n")

	f.importText("roster", "name\nKim\n")

	assert.Len(t, servertest.Decode[apitypes.Roster](f.fan.Get("/sports/mens-basketball/roster")).Players, 1)
}

func TestInvalidRosterStoresNothing(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	for text, expectedMessage := range map[string]string{
		"sport,name\nfootball,Lee\ncurling,Kim\n": `row 3, column "sport": "curling" is not one of football`,
		"name,height\nLee,6-2\nKim,2-Jun\n":       `row 3, column "height": "2-Jun" is not a height`,
		"name,number\nLee,7\nKim,seven\n":         `row 3, column "number"`,
		"name,number\nJosé,7\njose,8\n":           "row 3: duplicate of row 2 (same sport and name)",
		"id,name\n1,Lee\n1,Kim\n":                 "row 3: duplicate of row 2 (same sport and id)",
	} {
		f.requireRejection("roster", text, expectedMessage)
	}

	assert.Empty(t, f.getRoster().Players)
}

func TestRosterDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	result, err := f.importers.DryRun(t.Context(), "roster", strings.NewReader("name\nLee\n"))

	require.NoError(t, err)
	assert.Equal(t, 1, result.RowCount)
	assert.Empty(t, f.getRoster().Players)
}

func TestUnknownImportKindListsTheKinds(t *testing.T) {
	t.Parallel()

	newRosterFixture(t).requireRejection("players", "name\nLee\n", "depth-chart, ")
}

func TestUnknownRosterOrPlayerIsNotFound(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	for _, path := range []string{"/sports/curling/roster", "/players/nobody"} {
		f.fan.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestImportedSportIsListedLast(t *testing.T) {
	t.Parallel()
	f := newRosterFixture(t)

	f.importText("sports", "name,season\nWomen's Lacrosse,spring\nFootball,Fall\n")

	items := servertest.Decode[apitypes.SportList](f.fan.Get("/sports")).Items
	assert.Equal(t, apitypes.Sport{ID: "womens-lacrosse", Name: "Women's Lacrosse", Season: "Spring"}, items[len(items)-1])
}

func TestTwoSportsCannotShareAName(t *testing.T) {
	t.Parallel()

	newRosterFixture(t).requireRejection("sports", "id,name,season\ngridiron,Football,Fall\n", "already names the sport football")
}
