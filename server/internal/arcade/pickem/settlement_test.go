package pickem_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

func TestConcurrentJobsPayACorrectPickOnce(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	sportstest.FinishGame(t, f.Server, gameID, 24, 17)

	failures := servertest.RunConcurrently(2, func(int) error { return servertest.GetApp(f.Server).Pickem.SettlePicks(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
}

func TestWrongPickPaysNothing(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)

	f.settleFinal(17, 24)

	assert.Equal(t, apitypes.PickOutcomeWrong, f.getMatchup().Pick.Outcome)
	assert.Empty(t, arcadetest.ListAmounts(f.fan))
}

func TestResultThatFlipsTwiceIsCorrectedTwice(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)

	f.settleFinal(24, 17)
	f.settleFinal(17, 24)
	f.settleFinal(24, 17)

	assert.Equal(t, []int{15, -15, 15}, arcadetest.ListAmounts(f.fan))
}

func TestCorrectedScoreWithTheSameWinnerPaysNothingMore(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)

	f.settleFinal(24, 17)
	f.settleFinal(27, 17)

	assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
}

func TestFinalThatReturnsToLiveTakesTheAwardBack(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.settleFinal(24, 17)

	f.setStatus(apitypes.GameStatusLive)
	f.RunJobs()

	assert.Equal(t, &apitypes.PickemPick{TeamID: homeTeamID, Outcome: "pending"}, f.getMatchup().Pick)
	assert.Zero(t, f.fan.GetProfile().Coins)
}

func TestPickChangedWhileAFinalWasReopenedIsSettledAgain(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.settleFinal(17, 24)
	f.rescheduleGame(kickoff)
	putPick(f.fan, matchupID, awayTeamID).RequireSuccess()

	f.settleFinal(17, 24)

	assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
}

func TestVoidPickIsNeitherCorrectNorWrong(t *testing.T) {
	t.Parallel()
	for name, voidGame := range map[string]func(fixture){
		"tie":      func(f fixture) { f.settleFinal(21, 21) },
		"canceled": func(f fixture) { f.setStatus(apitypes.GameStatusCanceled) },
		"won in another week": func(f fixture) {
			f.rescheduleGame(nextWeek)
			f.settleFinal(24, 17)
		},
		"still postponed when the week ends": func(f fixture) {
			f.setStatus(apitypes.GameStatusPostponed)
			f.RunJobs()
			f.SetTime("2026-10-19 00:00")
		},
		"picked team replaced": func(f fixture) {
			teamID := sportstest.CreateTeam(f.t, f.Server, "Mesa")
			f.updateGame(func(game *sports.Game) { game.HomeTeamID = teamID })
			f.settleFinal(24, 17)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPickedFixture(t)

			voidGame(f)
			f.RunJobs()

			assert.Equal(t, apitypes.PickOutcomeVoid, f.getMatchup().Pick.Outcome)
			assert.Equal(t, apitypes.PickRecord{PickCount: 1}, f.getCurrentWeek().SeasonRecord)
		})
	}
}

func TestPickStandsWhenAGameReturnsToItsWeek(t *testing.T) {
	t.Parallel()
	for name, removeGame := range map[string]func(fixture){
		"postponed": func(f fixture) { f.setStatus(apitypes.GameStatusPostponed) },
		"moved":     func(f fixture) { f.rescheduleGame(nextWeek) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPickedFixture(t)
			removeGame(f)
			f.RunJobs()
			assert.Equal(t, []string{gameID}, f.listSlateGameIDs())

			f.rescheduleGame("2026-10-18 13:00")
			f.settleFinal(24, 17)

			assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
		})
	}
}

func TestMovedGamePickedInBothWeeksPaysOnce(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.rescheduleGame(nextWeek)
	f.SetTime("2026-10-20 12:00")
	putPick(f.fan, f.getCurrentWeek().Matchups[0].ID, homeTeamID).RequireSuccess()

	f.settleFinal(24, 17)

	assert.Equal(t, apitypes.PickemHistory{
		SeasonRecord: apitypes.PickRecord{PickCount: 2, CorrectCount: 1, Coins: 15},
		Weeks: []apitypes.PickemWeekSummary{
			{WeekStart: "2026-10-19", Record: apitypes.PickRecord{PickCount: 1, CorrectCount: 1, Coins: 15}},
			{WeekStart: "2026-10-12", Record: apitypes.PickRecord{PickCount: 1}},
		},
	}, servertest.Decode[apitypes.PickemHistory](f.fan.Get("/arcade/pickem/weeks")))
}

func TestPickFollowsItsTeamWhenHomeAndAwaySwap(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.updateGame(func(game *sports.Game) { game.HomeTeamID, game.AwayTeamID = awayTeamID, homeTeamID })

	f.settleFinal(17, 24)

	assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
}

func TestSettlementAfterDowntimeCountsInTheWeekOfTheGame(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	sportstest.FinishGame(t, f.Server, gameID, 24, 17)
	f.SetTime("2026-10-21 09:00")

	f.RunJobs()

	assert.Equal(t, 15, servertest.Decode[apitypes.LeaderboardPage](f.fan.Get("/leaderboards/last-week")).CurrentUserEntry.Coins)
}

func TestSeasonRecordStartsAgainOnAugustFirst(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.settleFinal(24, 17)

	f.SetTime("2027-08-01 00:00")

	assert.Zero(t, f.getCurrentWeek().SeasonRecord)
}

func TestAwardAndCorrectionEachNotifyOnce(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)

	f.settleFinal(24, 17)
	f.settleFinal(17, 24)
	f.RunJobs()

	var titles []string
	query := f.DB.Model(&notification.Notification{}).Where("user_id = ? AND path = 'arcade/pickem'", f.fan.UserID)
	require.NoError(t, query.Order("id").Pluck("title", &titles).Error)
	assert.Equal(t, []string{"You called it: +15 coins", "Result corrected: −15 coins"}, titles)
}
