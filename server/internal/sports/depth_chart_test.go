package sports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
)

func newDepthChartFixture(t *testing.T) rosterFixture {
	t.Helper()
	f := newRosterFixture(t)
	f.importText("roster", "name\nLee\nKim\n")
	f.importText("depth-chart", "unit,position,order,name\nOffense,QB,2,Kim\n,K,1,Kim\n,qb,1,Lee\n")
	return f
}

func TestDepthChartHasPositionsInFileOrderAndStartersFirst(t *testing.T) {
	t.Parallel()

	f := newDepthChartFixture(t)

	starterID, backupID := f.findPlayer("Lee").ID, f.findPlayer("Kim").ID
	assert.Equal(t, []apitypes.DepthChartPosition{
		{Unit: "Offense", Position: "QB", PositionName: "Quarterback", PlayerIDs: []string{starterID, backupID}},
		{Position: "K", PositionName: "Kicker", PlayerIDs: []string{backupID}},
	}, f.getRoster().DepthChart)
}

func TestDepthChartImportReplacesThePreviousChart(t *testing.T) {
	t.Parallel()
	f := newDepthChartFixture(t)

	f.importText("depth-chart", "position,order,name\nP,1,Kim\n")

	expected := []apitypes.DepthChartPosition{{Position: "P", PositionName: "Punter", PlayerIDs: []string{f.findPlayer("Kim").ID}}}
	assert.Equal(t, expected, f.getRoster().DepthChart)
}

func TestBackupStartsWhenTheStarterLeavesTheRoster(t *testing.T) {
	t.Parallel()
	f := newDepthChartFixture(t)

	f.importText("roster", "name\nKim\n")

	assert.Equal(t, []string{f.findPlayer("Kim").ID}, f.getRoster().DepthChart[0].PlayerIDs)
}

func TestInvalidDepthChartNamesTheCause(t *testing.T) {
	t.Parallel()
	f := newDepthChartFixture(t)

	for rows, expectedMessage := range map[string]string{
		"QB,1,Nobody":        `no football player matches "Nobody"`,
		"QB,1,Lee\nQB,1,Kim": "same sport, position and order",
		"QB,1,Lee\nQB,2,Lee": "same position and player",
		"QB,0,Lee":           `column "order"`,
	} {
		f.requireRejection("depth-chart", "position,order,name\n"+rows, expectedMessage)
	}
}
