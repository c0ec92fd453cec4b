package word_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/servertest"
)

const definition = "The home team, for short."

var wrongGuesses = []string{"APPLE", "LEMON", "MANGO", "PEACH", "GRAPE", "MELON", "OLIVE", "GUAVA"}

// startGame returns a server whose word of the day is answer, and a fan who has not played.
func startGame(t *testing.T, answer string) (*servertest.Server, *servertest.Client) {
	t.Helper()
	server := servertest.New(t)
	require.NoError(t, server.DB.Exec(
		"UPDATE bank_items SET content = jsonb_build_object('word', ?::text, 'definition', ?::text) WHERE bank = 'words'", answer, definition).Error)
	return server, server.CreateFan()
}

func getGame(fan *servertest.Client) apitypes.WordGame {
	return servertest.Decode[apitypes.WordGame](fan.Get("/arcade/word"))
}

func postGuess(fan *servertest.Client, gameID, guess string) *servertest.Response {
	return fan.Post("/arcade/word/"+gameID+"/guesses", servertest.Body{"guess": guess})
}

func playGuesses(fan *servertest.Client, guesses ...string) (lastMove apitypes.WordMove) {
	gameID := getGame(fan).ID
	for _, guess := range guesses {
		lastMove = servertest.Decode[apitypes.WordMove](postGuess(fan, gameID, guess))
	}
	return lastMove
}

func TestRepeatedLettersMatchExactlyFirstThenFromTheLeft(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ answer, guess, expectedStates string }{
		{"CARDS", "SACKS", "[absent correct present absent correct]"},
		{"FIELD", "GEESE", "[absent absent correct absent absent]"},
		{"RELAY", "SPEED", "[absent absent present absent absent]"},
		{"SPEED", "ERASE", "[present absent absent present present]"},
	} {
		t.Run(test.guess, func(t *testing.T) {
			t.Parallel()
			_, fan := startGame(t, test.answer)

			assert.Equal(t, test.expectedStates, fmt.Sprint(playGuesses(fan, test.guess).Game.Guesses[0].States))
		})
	}
}

func TestSolvingAShippedWordPaysTwenty(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()

	playGuesses(fan, "APPLE", arcadetest.ReadAnswer[content.Word](t, server, getGame(fan).ID).Word)

	assert.Equal(t, []int{20}, arcadetest.ListAmounts(fan))
}

func TestSixthGuessCanSolve(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")
	playGuesses(fan, wrongGuesses[:5]...)

	assert.True(t, playGuesses(fan, "CARDS").Game.Result.Solved)
}

func TestSixWrongGuessesRevealTheWordAndPayNothing(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")

	result := playGuesses(fan, wrongGuesses[:6]...).Game.Result

	expectedStatistics := apitypes.GuessStatistics{PlayedCount: 1, Distribution: make([]int, 6)}
	assert.Equal(t, &apitypes.WordResult{Word: "CARDS", Definition: definition, Statistics: expectedStatistics}, result)
	assert.Empty(t, arcadetest.ListAmounts(fan))
}

func TestNoResponseRevealsTheWordEarly(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t, "CARDS")
	playGuesses(server.CreateFan(), "CARDS")
	gameID := playGuesses(fan, wrongGuesses[:4]...).Game.ID

	for _, response := range []*servertest.Response{
		postGuess(fan, gameID, wrongGuesses[4]), postGuess(fan, gameID, "ZZZZZ"), fan.Get("/arcade/word"), fan.Get("/arcade"),
	} {
		assert.NotContains(t, response.Body.String(), "CARDS")
		assert.NotContains(t, response.Body.String(), definition)
	}
}

func TestGuessOutsideTheDictionaryCostsNothing(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")

	postGuess(fan, getGame(fan).ID, "ZZZZZ").RequireProblem(http.StatusBadRequest, "unknown_word")

	assert.Empty(t, getGame(fan).Guesses)
}

func TestStaffWordOutsideTheDictionaryIsGuessable(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "NCAAS")

	assert.True(t, playGuesses(fan, "ncaas").Game.Result.Solved)
}

func TestMalformedGuessIsRefused(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")
	gameID := getGame(fan).ID

	for _, guess := range []string{"", "CARD", "CARD ", "CARDSS", "CA DS", "C4RDS", "CÁRDS", "🔥🔥🔥🔥🔥"} {
		postGuess(fan, gameID, guess).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestRepeatedGuessInAnyCaseIsFree(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")

	assert.Len(t, playGuesses(fan, "APPLE", "LEMON", "apple").Game.Guesses, 2)
}

func TestConcurrentSolvesPayOnce(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")
	gameID := getGame(fan).ID

	responses := servertest.RunConcurrently(6, func(int) *servertest.Response { return postGuess(fan, gameID, "CARDS") })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, servertest.CountStatuses(responses))
	assert.Equal(t, []int{20}, arcadetest.ListAmounts(fan))
}

func TestConcurrentGuessesStopAtSix(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")
	gameID := getGame(fan).ID

	responses := servertest.RunConcurrently(8, func(index int) *servertest.Response { return postGuess(fan, gameID, wrongGuesses[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 6, http.StatusConflict: 2}, servertest.CountStatuses(responses))
}

func TestRevealedWordIsRefusedAfterALoss(t *testing.T) {
	t.Parallel()
	_, fan := startGame(t, "CARDS")
	gameID := playGuesses(fan, wrongGuesses[:6]...).Game.ID

	postGuess(fan, gameID, "CARDS").RequireProblem(http.StatusConflict, "already_answered")
}

func TestGuessAfterMidnightIsRefused(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t, "CARDS")
	gameID := getGame(fan).ID

	server.SetTime("2026-10-15 00:00")

	postGuess(fan, gameID, "CARDS").RequireProblem(http.StatusConflict, "game_locked")
}

func TestStatisticsCountFinishedGamesByGuesses(t *testing.T) {
	t.Parallel()
	server, fan := startGame(t, "CARDS")
	playGuesses(fan, wrongGuesses[:6]...)
	server.SetTime("2026-10-15 12:00")
	playGuesses(fan, "APPLE", "LEMON", "CARDS")
	server.SetTime("2026-10-16 12:00")

	statistics := playGuesses(fan, "CARDS").Game.Result.Statistics

	assert.Equal(t, apitypes.GuessStatistics{PlayedCount: 3, SolvedCount: 2, SolvedPercent: 67, Distribution: []int{1, 0, 1, 0, 0, 0}}, statistics)
}

func TestTileDescribesProgress(t *testing.T) {
	t.Parallel()
	server, _ := startGame(t, "CARDS")

	for expectedDetail, guesses := range map[string][]string{
		"Six tries": nil, "2 of 6 tries used": wrongGuesses[:2], "Solved in 2": {"APPLE", "CARDS"}, "Out of tries": wrongGuesses[:6],
	} {
		fan := server.CreateFan()
		playGuesses(fan, guesses...)

		assert.Equal(t, expectedDetail, arcadetest.GetTile(fan, apitypes.ArcadeGameKindWord).Detail)
	}
}
