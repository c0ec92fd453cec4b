package showdown_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func TestQuestionsAreHiddenUntilStarted(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)

	assert.Empty(t, f.getMatch(f.fan).Questions)
}

func TestStartRevealsOneQuestionWithoutItsSolution(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)

	move := servertest.Decode[apitypes.ShowdownMove](f.postStart(f.fan, 0))

	first := f.questions[0]
	expected := apitypes.ShowdownQuestion{Category: first.Category, Text: first.Text, Options: first.Options, RemainingMs: new(20_000)}
	assert.Equal(t, []apitypes.ShowdownQuestion{expected}, move.Match.Questions)
}

func TestRepeatedStartKeepsTheTimerRunning(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.postStart(f.fan, 0).RequireSuccess()
	f.FakeClock.Advance(8 * time.Second)

	move := servertest.Decode[apitypes.ShowdownMove](f.postStart(f.fan, 0))

	assert.Equal(t, new(12_000), move.Match.Questions[0].RemainingMs)
}

func TestQuestionsArePlayedInOrder(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.postStart(f.fan, 0).RequireSuccess()

	f.postStart(f.fan, 1).RequireProblem(http.StatusConflict, "question_out_of_order")
	f.postAnswer(f.fan, 1, true).RequireProblem(http.StatusConflict, "question_out_of_order")
}

func TestStartRequiresAMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postStart(f.fan, 0).RequireProblem(http.StatusNotFound, "not_found")
}

func TestLateAnswerIsATimeout(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)

	f.playRound(f.fan, round{1, 1, 22 * time.Second})

	assert.Equal(t, apitypes.ShowdownAnswer{TimeMs: 20_000}, f.getMatch(f.fan).Questions[0].Result.OwnAnswer)
}

func TestAnswerAfterAReportedTimeoutDoesNotCount(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.postStart(f.fan, 0).RequireSuccess()
	f.fan.Post(f.matchPath+"/answers", servertest.Body{"questionIndex": 0}).RequireSuccess()

	move := servertest.Decode[apitypes.ShowdownMove](f.postAnswer(f.fan, 0, true))

	assert.Equal(t, apitypes.ShowdownScore{TimeMs: 20_000}, move.Match.Summary.OwnScore)
}

func TestAnswerIsFinal(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.playRound(f.fan, round{1, 0, time.Second})

	f.postAnswer(f.fan, 0, false).RequireSuccess()
	f.postAnswer(f.fan, 0, true).RequireProblem(http.StatusConflict, "already_answered")
}

func TestOnlyAnAnswerCountsTowardTheStreak(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.postStart(f.fan, 0).RequireSuccess()
	require.Zero(t, f.fan.GetProfile().StreakDays)

	f.postAnswer(f.fan, 0, false).RequireSuccess()

	assert.Equal(t, 1, f.fan.GetProfile().StreakDays)
}

func TestOpponentsPlayChangesNoResponseBeforeTheResult(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.playRound(f.fan, round{4, 4, time.Second})
	expectedMatch, expectedLobby := f.getMatch(f.fan), getLobby(f.fan)

	f.finishRound(f.opponent, 3)

	assert.Equal(t, expectedMatch, f.getMatch(f.fan))
	assert.Equal(t, expectedLobby, getLobby(f.fan))
}

func TestEntriesAreRefusedAfterMidnight(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.SetTime("2026-10-14 23:59")
	f.FakeClock.Advance(55 * time.Second)
	f.postStart(f.fan, 0).RequireSuccess()

	f.SetTime(nextMidnight)

	f.postAnswer(f.fan, 0, true).RequireProblem(http.StatusConflict, "game_locked")
	f.postStart(f.opponent, 0).RequireProblem(http.StatusConflict, "game_locked")
	f.CreateFan().Post(f.matchPath+"/quick-match", nil).RequireProblem(http.StatusConflict, "game_locked")
}

func TestQuestionsDifferFromTheDaysTrivia(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	trivia := servertest.Decode[apitypes.TriviaGame](f.fan.Get("/arcade/trivia"))

	for _, triviaQuestion := range trivia.Questions {
		for _, question := range f.questions {
			assert.NotEqual(t, triviaQuestion.Text, question.Text)
		}
	}
}
