package sports_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

// rosterFixture imports files as `redcrest import --sport football` does, and reads the result as a fan.
type rosterFixture struct {
	*servertest.Server
	t         *testing.T
	fan       *servertest.Client
	importers *csvimport.Registry
}

func newRosterFixture(t *testing.T) rosterFixture {
	t.Helper()
	server := servertest.New(t)
	importers := server.Importers.WithDefaults(map[string]string{"sport": "football"})
	return rosterFixture{Server: server, t: t, fan: server.CreateFan(), importers: importers}
}

func (f rosterFixture) importText(kind, text string) csvimport.Result {
	f.t.Helper()
	result, err := f.importers.Import(f.t.Context(), kind, strings.NewReader(text))
	require.NoError(f.t, err)
	return result
}

func (f rosterFixture) requireRejection(kind, text, expectedMessage string) {
	f.t.Helper()
	_, err := f.importers.Import(f.t.Context(), kind, strings.NewReader(text))
	require.ErrorContains(f.t, err, expectedMessage)
}

func (f rosterFixture) getRoster() apitypes.Roster {
	return servertest.Decode[apitypes.Roster](f.fan.Get("/sports/football/roster"))
}

func (f rosterFixture) listNumbers() []string {
	return sliceutil.Map(f.getRoster().Players, func(player apitypes.RosterPlayer) string { return player.Number })
}

func (f rosterFixture) findPlayer(name string) (player sports.Player) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Take(&player, "name = ?", name).Error)
	return player
}

func (f rosterFixture) getPlayerDetail(name string) apitypes.PlayerDetail {
	return servertest.Decode[apitypes.PlayerDetail](f.fan.Get("/players/" + f.findPlayer(name).ID))
}
