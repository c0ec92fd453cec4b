package trivia_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

type fixture struct {
	*servertest.Server
	fan       *servertest.Client
	gameID    string
	solutions []apitypes.TriviaResult
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	fan := server.CreateFan()
	gameID := getTrivia(fan).ID
	return fixture{server, fan, gameID, arcadetest.ReadAnswer[[]apitypes.TriviaResult](t, server, gameID)}
}

func getTrivia(fan *servertest.Client) apitypes.TriviaGame {
	return servertest.Decode[apitypes.TriviaGame](fan.Get("/arcade/trivia"))
}

func (f fixture) postAnswer(fan *servertest.Client, questionIndex int, isCorrect bool) *servertest.Response {
	optionIndex := f.solutions[questionIndex].CorrectOptionIndex
	if !isCorrect {
		optionIndex = (optionIndex + 1) % 4
	}
	return fan.Post("/arcade/trivia/"+f.gameID+"/answers", servertest.Body{"questionIndex": questionIndex, "optionIndex": optionIndex})
}

func (f fixture) answerInOrder(fan *servertest.Client, correctness ...bool) {
	for questionIndex, isCorrect := range correctness {
		f.postAnswer(fan, questionIndex, isCorrect).RequireSuccess()
	}
}

func TestUnansweredQuestionsRevealNoSolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.NotContains(t, f.fan.Get("/arcade/trivia").Body.String(), "correctOptionIndex")
	body := f.postAnswer(f.fan, 0, true).Body.String()

	for _, unanswered := range f.solutions[1:] {
		assert.NotContains(t, body, unanswered.Explanation)
	}
}

func TestEachCorrectAnswerPaysAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerInOrder(f.fan, true, false, true)

	assert.Equal(t, 20, f.fan.GetProfile().Coins)
}

func TestWrongAnswerCountsTowardTheStreak(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	move := servertest.Decode[apitypes.TriviaMove](f.postAnswer(f.fan, 0, false))

	assert.Equal(t, apitypes.PlayReceipt{StreakDays: 1, StreakExtended: true}, move.Receipt)
}

func TestRepeatedAnswerPaysNothingMore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerInOrder(f.fan, true)
	f.answerInOrder(f.fan, true)

	assert.Equal(t, []int{10}, arcadetest.ListAmounts(f.fan))
}

func TestAnswerIsFinal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerInOrder(f.fan, false)

	f.postAnswer(f.fan, 0, true).RequireProblem(http.StatusConflict, "already_answered")
}

func TestCorrectShareCountsOnlyFansWhoAnsweredTheQuestion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerInOrder(f.CreateFan(), true)
	f.answerInOrder(f.CreateFan(), true, false)

	f.answerInOrder(f.fan, true, true)

	assert.Equal(t, 50, getTrivia(f.fan).Questions[1].Result.CorrectPercent)
}

func TestFinishedGameHasStatistics(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerInOrder(f.fan, true, false, true, true, true)

	assert.Equal(t, &apitypes.TriviaStatistics{PlayedCount: 1, CorrectPercent: 80}, getTrivia(f.fan).Statistics)
}

func TestTileShowsTheFinishedScore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerInOrder(f.fan, true, false, true, true, true)

	expectedTile := apitypes.ArcadeTile{ID: f.gameID, Kind: "trivia", State: "done", Detail: "4 of 5 correct", CoinsEarned: 40}
	assert.Equal(t, expectedTile, arcadetest.GetTile(f.fan, "trivia"))
}

func TestConcurrentFirstRequestsGetTheSameQuestions(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	games := servertest.RunConcurrently(4, func(int) apitypes.TriviaGame { return getTrivia(fan) })

	for _, game := range games[1:] {
		assert.Equal(t, games[0], game)
	}
}

func TestNextDayHasOtherQuestions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierQuestions := getTrivia(f.fan).Questions

	f.SetTime("2026-10-15 00:00")

	for _, question := range getTrivia(f.fan).Questions {
		assert.NotContains(t, earlierQuestions, question)
	}
}
