package follow_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

func (f fixture) createFollowPaths(gameCount int) []string {
	paths := make([]string, gameCount)
	for index := range paths {
		paths[index] = "/games/" + sportstest.CreateGame(f.t, f.Server, sportstest.GameOptions{}).ID + "/follow"
	}
	return paths
}

func (f fixture) followFiveGames() {
	for _, path := range append(f.createFollowPaths(4), followPath) {
		f.fan.Put(path, nil).RequireSuccess()
	}
}

func TestFollowIsPendingThenActiveThenEnded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, apitypes.FollowStatePending, servertest.Decode[apitypes.GameFollow](f.fan.Put(followPath, nil)).State)
	f.startGame()
	assert.Equal(t, []apitypes.FollowState{"active"}, f.listStates())

	f.setStatus(apitypes.GameStatusFinal)
	f.FakeClock.Advance(15*time.Minute - time.Second)
	f.RunJobs()
	assert.Equal(t, []apitypes.FollowState{"active"}, f.listStates())

	f.FakeClock.Advance(time.Second)
	f.RunJobs()
	assert.Equal(t, []apitypes.FollowState{"ended"}, f.listStates())
}

func TestFollowOfAGameWithoutAResultEndsTwoDaysAfterItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.fan.Put(followPath, nil).RequireSuccess()

	f.SetTime("2026-10-17 11:59")
	f.RunJobs()
	assert.Equal(t, []apitypes.FollowState{"pending"}, f.listStates())

	f.SetTime("2026-10-17 12:00")
	f.RunJobs()
	assert.Equal(t, []apitypes.FollowState{"ended"}, f.listStates())
}

func TestConcurrentFollowsCannotExceedFive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paths := f.createFollowPaths(12)

	responses := servertest.RunConcurrently(len(paths), func(index int) *servertest.Response { return f.fan.Put(paths[index], nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 5, http.StatusConflict: 7}, servertest.CountStatuses(responses))
	assert.Len(t, f.listStates(), 5)
}

func TestRepeatedFollowSucceedsAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followFiveGames()

	f.fan.Put(followPath, nil).RequireSuccess()

	assert.Len(t, f.listStates(), 5)
}

func TestEndedFollowDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followFiveGames()
	sixthPath := f.createFollowPaths(1)[0]
	f.fan.Put(sixthPath, nil).RequireProblem(http.StatusConflict, "follow_limit_reached")

	f.setStatus(apitypes.GameStatusCanceled)
	f.RunJobs()

	f.fan.Put(sixthPath, nil).RequireSuccess()
}

func TestOnlyScheduledAndLiveGamesCanBeFollowed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []apitypes.GameStatus{"final", "postponed", "canceled"} {
		f.setStatus(status)
		f.fan.Put(followPath, nil).RequireProblem(http.StatusConflict, "game_not_followable")
	}
	f.fan.Put("/games/unknown/follow", nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUnfollowLeavesOtherFollows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followFiveGames()

	f.CreateFan().Delete(followPath).RequireSuccess()
	assert.Len(t, f.listStates(), 5)
	f.fan.Delete(followPath).RequireSuccess()
	assert.Len(t, f.listStates(), 4)
}

func TestEndedFollowIsPrunedAfterADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.fan.Put(followPath, nil).RequireSuccess()
	f.setStatus(apitypes.GameStatusCanceled)
	f.RunJobs()

	f.FakeClock.Advance(25 * time.Hour)
	f.RunJobs()

	assert.Empty(t, f.listStates())
}

func TestFollowIsUnavailableWithoutAPNs(t *testing.T) {
	t.Parallel()
	servertest.New(t).CreateFan().Put(followPath, nil).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}
