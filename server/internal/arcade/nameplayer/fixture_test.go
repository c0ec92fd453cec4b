package nameplayer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

func buildReceiver(id, name, number string) sports.Player {
	return sports.Player{
		ID: id, SportID: sports.FootballID, Name: name, Number: number, Position: "WR", ClassYear: "Junior", Hometown: "Dayton", OnRoster: true,
	}
}

func startServer(t *testing.T, players ...sports.Player) *servertest.Server {
	t.Helper()
	server := servertest.New(t)
	require.NoError(t, server.DB.Create(&players).Error)
	return server
}

// startGame returns a server whose first answer is "marcus", the only player with statistics, and a fan who has not played.
func startGame(t *testing.T) (*servertest.Server, *servertest.Client) {
	t.Helper()
	server := startServer(t,
		buildReceiver("marcus", "Marcus Oyelaran", "87"), buildReceiver("eli", "Eli Navarro", "2"),
		buildReceiver("theo", "Theo Banks", "3"), buildReceiver("jamar", "Jamar Whitlock", "4"))
	season := sports.PlayerSeason{PlayerID: "marcus", Season: "2026", Stats: map[string]float64{"receiving_yards": 612, "receiving_touchdowns": 7}}
	require.NoError(t, server.DB.Create(&season).Error)
	return server, server.CreateFan()
}

func getGame(fan *servertest.Client) apitypes.NamePlayerGame {
	return servertest.Decode[apitypes.NamePlayerGame](fan.Get("/arcade/nameplayer"))
}

func postGuess(fan *servertest.Client, gameID, playerID string) *servertest.Response {
	return fan.Post("/arcade/nameplayer/"+gameID+"/guesses", servertest.Body{"playerId": playerID})
}

func playGuesses(fan *servertest.Client, playerIDs ...string) (lastMove apitypes.NamePlayerMove) {
	gameID := getGame(fan).ID
	for _, playerID := range playerIDs {
		lastMove = servertest.Decode[apitypes.NamePlayerMove](postGuess(fan, gameID, playerID))
	}
	return lastMove
}

func listUnlockedClues(game apitypes.NamePlayerGame) (values []string) {
	for _, clue := range game.Clues {
		if clue.Value != nil {
			values = append(values, *clue.Value)
		}
	}
	return values
}

func listIDs(players []apitypes.NamePlayerCandidate) []string {
	return sliceutil.Map(players, func(player apitypes.NamePlayerCandidate) string { return player.ID })
}
