package nameplayer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

func drawAnswerIDs(t *testing.T, server *servertest.Server, dayCount int) (playerIDs []string) {
	t.Helper()
	fan := server.CreateFan()
	for dayIndex := range dayCount {
		server.SetTime(fmt.Sprintf("2026-10-%d 12:00", 15+dayIndex))
		answer := arcadetest.ReadAnswer[struct{ Player struct{ ID string } }](t, server, getGame(fan).ID)
		playerIDs = append(playerIDs, answer.Player.ID)
	}
	return playerIDs
}

func TestPlayerWithStatisticsIsDrawnFirst(t *testing.T) {
	t.Parallel()
	server, _ := startGame(t)

	assert.Equal(t, []string{"marcus"}, drawAnswerIDs(t, server, 1))
}

func TestLeastRecentlyUsedPlayerIsDrawn(t *testing.T) {
	t.Parallel()
	server, _ := startGame(t)

	playerIDs := drawAnswerIDs(t, server, 8)

	assert.ElementsMatch(t, []string{"marcus", "eli", "theo", "jamar"}, playerIDs[:4])
	assert.Equal(t, playerIDs[:4], playerIDs[4:])
}

func TestAmbiguousPlayersAreNeverDrawn(t *testing.T) {
	t.Parallel()
	for name, duplicate := range map[string]sports.Player{
		"same clues": buildReceiver("duplicate", "Sam Reed", "2"),
		"same name":  buildReceiver("duplicate", "Eli Navarro", "9"),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServer(t, buildReceiver("eli", "Eli Navarro", "2"), duplicate, buildReceiver("theo", "Theo Banks", "3"))

			assert.Equal(t, []string{"theo", "theo"}, drawAnswerIDs(t, server, 2))
		})
	}
}

func TestRosterOfNamesAndNumbersGivesFiveClues(t *testing.T) {
	t.Parallel()
	fan := startServer(t, sports.Player{ID: "angel", SportID: "soccer", Name: "Ángel Núñez", Number: "00", OnRoster: true}).CreateFan()

	assert.Equal(t, []string{"Soccer", "A", "10", "Z", "00"}, listUnlockedClues(playGuesses(fan, "angel").Game))
}

func TestGameIsUnavailableWithOnlyFormerPlayers(t *testing.T) {
	t.Parallel()
	formerPlayer := buildReceiver("eli", "Eli Navarro", "2")
	formerPlayer.OnRoster = false

	startServer(t, formerPlayer).CreateFan().Get("/arcade/nameplayer").RequireProblem(http.StatusConflict, "game_unavailable")
}

func TestTileIsUnavailableWithoutARoster(t *testing.T) {
	t.Parallel()

	tile := arcadetest.GetTile(servertest.New(t).CreateFan(), apitypes.ArcadeGameKindNameplayer)

	assert.Equal(t, apitypes.ArcadeTileStateUnavailable, tile.State)
}

func TestRosterEditDoesNotChangeARunningGame(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t)
	expectedGame := playGuesses(fan, "eli", "theo").Game

	require.NoError(t, server.DB.Exec("UPDATE players SET name = 'Renamed', number = '1', position = 'QB', on_roster = false").Error)

	assert.Equal(t, expectedGame, getGame(fan))
	assert.True(t, playGuesses(fan, "marcus").Game.Result.Solved)
}
