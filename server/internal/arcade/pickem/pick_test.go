package pickem_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

func TestFirstPickIsAPlayThatPaysNothingYet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	move := servertest.Decode[apitypes.PickemMove](putPick(f.fan, matchupID, homeTeamID))

	assert.Equal(t, apitypes.PlayReceipt{StreakExtended: true, StreakDays: 1}, move.Receipt)
}

func TestChangedPickIsStoredAndIsNotAPlay(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.SetTime("2026-10-15 12:00")

	putPick(f.fan, matchupID, awayTeamID).RequireSuccess()

	assert.Equal(t, awayTeamID, f.getMatchup().Pick.TeamID)
	assert.Equal(t, new(calendar.Date("2026-10-14")), f.fan.GetProfile().LastPlayDate)
}

func TestPickLocksAtTheScheduledStart(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)

	f.SetTime(kickoff)

	putPick(f.fan, matchupID, awayTeamID).RequireProblem(http.StatusConflict, "game_locked")
}

func TestPickLocksAtAnEarlyStartDespiteTheCache(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })

	sportstest.StartGame(t, f.Server, gameID)

	putPick(f.fan, matchupID, homeTeamID).RequireProblem(http.StatusConflict, "game_locked")
}

func TestSuspendedGameStaysLockedWhenRescheduled(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.setStatus(apitypes.GameStatusLive)
	f.setStatus(apitypes.GameStatusPostponed)

	for _, localTime := range []string{"2026-10-18 13:00", "2026-10-18 16:00"} {
		f.rescheduleGame(localTime)
		putPick(f.fan, matchupID, awayTeamID).RequireProblem(http.StatusConflict, "game_locked")
	}
}

func TestUndoingAMistakenStartReopensPicks(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.setStatus(apitypes.GameStatusLive)

	f.setStatus(apitypes.GameStatusScheduled)

	putPick(f.fan, matchupID, awayTeamID).RequireSuccess()
}

func TestRepeatedPickAfterTheLockReturnsTheStoredResult(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.settleFinal(24, 17)

	move := servertest.Decode[apitypes.PickemMove](putPick(f.fan, matchupID, homeTeamID))

	assert.Equal(t, apitypes.PickemPick{TeamID: homeTeamID, Outcome: "correct", CoinsAwarded: 15}, move.Pick)
	assert.Equal(t, apitypes.PlayReceipt{Balance: 15, StreakDays: 1}, move.Receipt)
}

func TestGameWithAPlaceholderMidnightIsOpenUntilNoon(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateGame(func(game *sports.Game) { game.StartAt, game.IsTimeTBA = f.ParseTime("2026-10-17 00:00"), true })

	f.SetTime("2026-10-17 11:59")
	putPick(f.fan, matchupID, homeTeamID).RequireSuccess()

	f.SetTime("2026-10-17 12:00")
	putPick(f.fan, matchupID, awayTeamID).RequireProblem(http.StatusConflict, "game_locked")
}

func TestPickIsRefusedForAGameThatIsOffTheWeeksSchedule(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, changeSchedule := range []func(){
		func() { f.setStatus(apitypes.GameStatusPostponed) },
		func() { f.setStatus(apitypes.GameStatusCanceled) },
		func() { f.rescheduleGame(nextWeek) },
	} {
		changeSchedule()
		putPick(f.fan, matchupID, homeTeamID).RequireProblem(http.StatusConflict, "game_locked")
	}
}

func TestPickOfAnotherTeamIsRefused(t *testing.T) {
	t.Parallel()

	putPick(newFixture(t).fan, matchupID, "mesa").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestPickOutsideTheSlateIsNotFound(t *testing.T) {
	t.Parallel()

	putPick(newFixture(t).fan, "pickem-2026-10-19-main", homeTeamID).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCrowdShowsOnlyAfterTheLock(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	putPick(f.CreateFan(), matchupID, homeTeamID).RequireSuccess()
	putPick(f.CreateFan(), matchupID, awayTeamID).RequireSuccess()
	assert.Nil(t, f.getMatchup().Crowd)

	f.SetTime(kickoff)

	assert.Equal(t, &apitypes.PickemCrowd{PickCount: 3, HomePercent: 67, AwayPercent: 33}, f.getMatchup().Crowd)
}

func TestCrowdStaysHiddenWhileAPostponedGameCanReopen(t *testing.T) {
	t.Parallel()
	f := newPickedFixture(t)
	f.setStatus(apitypes.GameStatusPostponed)

	f.SetTime(kickoff)

	assert.Nil(t, f.getMatchup().Crowd)
}
