package nameplayer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

func TestEachWrongGuessUnlocksOneClue(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)
	expectedClues := []string{"Football", "Wide Receiver", "Junior", "612 yds, 7 TD", "87"}

	assert.Equal(t, expectedClues[:3], listUnlockedClues(getGame(fan)))
	assert.Equal(t, expectedClues[:4], listUnlockedClues(playGuesses(fan, "eli").Game))
	assert.Equal(t, expectedClues, listUnlockedClues(playGuesses(fan, "theo").Game))
}

func TestNoResponseRevealsALockedClueOrTheAnswer(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t)
	gameID := playGuesses(server.CreateFan(), "marcus").Game.ID

	assert.NotRegexp(t, "612|87|result", fan.Get("/arcade/nameplayer").Body.String())
	assert.NotRegexp(t, "87|result", postGuess(fan, gameID, "eli").Body.String())
	assert.Nil(t, playGuesses(fan, "theo").Game.Result)
}

func TestCandidatesAreTheUnguessedPlayersByName(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)

	assert.Equal(t, []string{"eli", "marcus", "theo"}, listIDs(playGuesses(fan, "jamar").Game.Candidates))
}

func TestWrongGuessesKeepTheirOrderAndOmitTheAnswer(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)

	assert.Equal(t, []string{"theo", "eli"}, listIDs(playGuesses(fan, "theo", "eli", "marcus").Game.WrongGuesses))
}

func TestRepeatedGuessUnlocksNothing(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)
	expectedGame := playGuesses(fan, "eli").Game

	assert.Equal(t, expectedGame, playGuesses(fan, "eli").Game)
}

func TestConcurrentCorrectGuessesPayTenOnce(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)
	gameID := getGame(fan).ID

	servertest.RunConcurrently(6, func(int) *servertest.Response { return postGuess(fan, gameID, "marcus") })

	assert.Equal(t, []int{10}, arcadetest.ListAmounts(fan))
}

func TestThreeWrongGuessesRevealThePlayerAndPayNothing(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)

	result := playGuesses(fan, "eli", "theo", "jamar").Game.Result

	assert.Equal(t, &apitypes.NamePlayerResult{
		Player:     apitypes.NamePlayerCandidate{ID: "marcus", Name: "Marcus Oyelaran", SportName: "Football"},
		Statistics: apitypes.GuessStatistics{PlayedCount: 1, Distribution: []int{0, 0, 0}},
	}, result)
}

func TestFourthGuessIsRefused(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)
	gameID := playGuesses(fan, "eli", "theo", "jamar").Game.ID

	postGuess(fan, gameID, "marcus").RequireProblem(http.StatusConflict, "already_answered")
}

func TestUnknownPlayerIsRefused(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t)

	postGuess(fan, getGame(fan).ID, "unknown").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestGuessAfterMidnightIsRefused(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t)
	gameID := getGame(fan).ID

	server.SetTime("2026-10-15 00:00")

	postGuess(fan, gameID, "marcus").RequireProblem(http.StatusConflict, "game_locked")
}

func TestTileDescribesProgress(t *testing.T) {
	t.Parallel()
	server, _ := startGame(t)

	for expectedDetail, playerIDs := range map[string][]string{
		"5 clues, 3 guesses": nil, "1 of 3 guesses used": {"eli"}, "Named in 2": {"eli", "marcus"}, "Out of guesses": {"eli", "theo", "jamar"},
	} {
		fan := server.CreateFan()
		playGuesses(fan, playerIDs...)

		assert.Equal(t, expectedDetail, arcadetest.GetTile(fan, apitypes.ArcadeGameKindNameplayer).Detail)
	}
}
