package showdown_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

func TestSecondFinishPaysTheWinnerAtOnce(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		fan, opponent    round
		expectedBalances [2]int
		expectedDetail   string
	}{
		"most correct beats faster": {round{5, 4, 9 * time.Second}, round{5, 3, time.Second}, [2]int{25, 0}, "Won 4–3"},
		"least time breaks a tie":   {round{5, 3, 2 * time.Second}, round{5, 3, time.Second}, [2]int{0, 25}, "Lost 3–3"},
		"exact tie":                 {round{5, 5, time.Second}, round{5, 5, time.Second}, [2]int{}, "Tied 5–5"},
		"zero correct":              {round{5, 0, time.Second}, round{5, 0, 2 * time.Second}, [2]int{}, "Tied 0–0"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPairedFixture(t)

			f.playRound(f.fan, testCase.fan)
			f.playRound(f.opponent, testCase.opponent)

			assert.Equal(t, testCase.expectedBalances, f.getBalances())
			assert.Equal(t, testCase.expectedDetail, arcadetest.GetTile(f.fan, "showdown").Detail)
		})
	}
}

func TestMidnightDecidesUnfinishedMatches(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		fan, opponent    round
		expectedBalances [2]int
	}{
		"unanswered questions are wrong": {round{5, 2, time.Second}, round{1, 1, time.Second}, [2]int{25, 0}},
		"an unfinished round can win":    {round{5, 2, time.Second}, round{3, 3, time.Second}, [2]int{0, 25}},
		"four beat an absent opponent":   {round{5, 4, time.Second}, round{}, [2]int{25, 0}},
		"three do not":                   {round{5, 3, time.Second}, round{}, [2]int{}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPairedFixture(t)
			f.playRound(f.fan, testCase.fan)
			f.playRound(f.opponent, testCase.opponent)
			f.RunJobs()
			require.Zero(t, f.getBalances())

			f.SetTime(nextMidnight)
			f.RunJobs()

			assert.Equal(t, testCase.expectedBalances, f.getBalances())
		})
	}
}

func TestAbsentFanDoesNotTieAnOpponentWithNoCorrectAnswer(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.finishRound(f.opponent, 0)

	f.SetTime(nextMidnight)
	f.RunJobs()

	assert.Equal(t, apitypes.ShowdownRecord{LostCount: 1}, getLobby(f.fan).Record)
}

func TestConcurrentJobsAfterDowntimePayAnUnpairedWinnerOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.fan, f.opponent).RequireSuccess()
	f.finishRound(f.fan, 4)
	f.SetTime("2026-10-18 09:00")

	failures := servertest.RunConcurrently(2, func(int) error { return servertest.GetApp(f.Server).Showdown.SettleDueMatches(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.Equal(t, []int{25}, arcadetest.ListAmounts(f.fan))
}

func TestJobSettlesATimedOutLastQuestion(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.finishRound(f.fan, 5)
	f.playRound(f.opponent, round{4, 4, time.Second})
	f.postStart(f.opponent, 4).RequireSuccess()

	f.FakeClock.Advance(time.Minute)
	f.RunJobs()

	assert.Equal(t, [2]int{25, 0}, f.getBalances())
}

func TestPairingTwoFinishedFansSettlesAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.joinQuickMatch(f.fan)
	f.postChallenge(f.opponent, f.fan).RequireSuccess()
	f.finishRound(f.fan, 2)
	f.finishRound(f.opponent, 3)

	f.postReply(f.fan, f.opponent, "accept").RequireSuccess()

	assert.Equal(t, [2]int{0, 25}, f.getBalances())
}

func TestWinningAnswerReturnsThePayment(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.finishRound(f.opponent, 3)
	f.playRound(f.fan, round{4, 4, time.Second})
	f.postStart(f.fan, 4).RequireSuccess()

	move := servertest.Decode[apitypes.ShowdownMove](f.postAnswer(f.fan, 4, true))

	assert.Equal(t, 25, move.Receipt.Balance)
	assert.True(t, move.Match.HasUnannouncedCoins)
}

func TestResultNotifiesOnlyTheFanWhoWasWaiting(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)

	f.finishRound(f.fan, 4)
	f.finishRound(f.opponent, 3)

	assert.Equal(t, []string{"You won your Showdown: +25 coins"}, f.listNotificationTitles(f.fan))
	assert.Empty(t, f.listNotificationTitles(f.opponent))
}

func TestResultOutlastsTheOpponentsAccount(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	f.finishRound(f.fan, 4)
	f.finishRound(f.opponent, 3)
	expected := f.getMatch(f.fan)
	require.NotNil(t, expected.Questions[4].Result.OpponentAnswer)
	expected.Summary.Opponent = nil

	f.opponent.Delete("/me?deletePosts=false").RequireSuccess()
	f.joinQuickMatch(f.fan, f.CreateFan())

	assert.Equal(t, expected, f.getMatch(f.fan))
}

func newHistoryFixture(t *testing.T) fixture {
	f := newFixture(t)
	for _, correctCount := range []int{5, 1, 4} {
		f = f.loadTodaysGame()
		f.joinQuickMatch(f.fan)
		f.finishRound(f.fan, correctCount)
		f.FakeClock.Advance(24 * time.Hour)
	}
	f.RunJobs()
	return f
}

func TestRecordCountsOutcomes(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)

	assert.Equal(t, apitypes.ShowdownRecord{WonCount: 2, LostCount: 1}, getLobby(f.fan).Record)
}

func TestHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)

	firstPage := servertest.Decode[apitypes.ShowdownSummaryPage](f.fan.Get("/arcade/showdown/matches?limit=2"))
	lastPage := servertest.Decode[apitypes.ShowdownSummaryPage](f.fan.Get("/arcade/showdown/matches?cursor=" + *firstPage.NextCursor))

	assert.EqualValues(t, "2026-10-16", firstPage.Items[0].Date)
	require.Len(t, lastPage.Items, 1)
	assert.EqualValues(t, "2026-10-14", lastPage.Items[0].Date)
}
