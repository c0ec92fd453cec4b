// Package arcadetest plays arcade games through the API, for tests.
package arcadetest

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

// ReadAnswer returns the stored answer of a game, which the API never reveals early.
func ReadAnswer[Answer any](t testing.TB, server *servertest.Server, gameID string) Answer {
	t.Helper()
	var data string
	require.NoError(t, server.DB.Raw("SELECT answer FROM arcade_games WHERE id = ?", gameID).Scan(&data).Error)
	var answer Answer
	require.NoError(t, json.Unmarshal([]byte(data), &answer))
	return answer
}

// GetOverview returns the fan's Arcade tab.
func GetOverview(fan *servertest.Client) apitypes.ArcadeOverview {
	return servertest.Decode[apitypes.ArcadeOverview](fan.Get("/arcade"))
}

// GetTile returns one tile of the fan's Arcade tab.
func GetTile(fan *servertest.Client, kind apitypes.ArcadeGameKind) apitypes.ArcadeTile {
	return sliceutil.IndexBy(GetOverview(fan).Games, func(tile apitypes.ArcadeTile) apitypes.ArcadeGameKind { return tile.Kind })[kind]
}

// VoteInPoll votes for the first option of today's poll.
func VoteInPoll(fan *servertest.Client) apitypes.PollMove {
	game := servertest.Decode[apitypes.PollGame](fan.Get("/arcade/poll"))
	return servertest.Decode[apitypes.PollMove](fan.Post("/arcade/poll/"+game.ID+"/votes", servertest.Body{"optionIndex": 0}))
}

// ListAmounts returns the amounts of the fan's ledger, newest first.
func ListAmounts(fan *servertest.Client) []int {
	page := servertest.Decode[apitypes.CoinTxnPage](fan.Get("/me/coin-transactions?limit=100"))
	return sliceutil.Map(page.Items, func(txn apitypes.CoinTxn) int { return txn.Amount })
}
