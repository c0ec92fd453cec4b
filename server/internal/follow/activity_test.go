package follow_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

func TestKickoffStartsTheActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()
	f.startGame()

	start := f.deliverOnePush()

	assert.Equal(t, startToken, start.Token)
	assert.JSONEq(t, fmt.Sprintf(`{"aps": {
		"event": "start", "timestamp": %d, "stale-date": %d, "input-push-token": 1,
		"alert": {"title": "Mesa at Bayou", "body": "Under way on CSN."},
		"attributes-type": "GameActivityAttributes",
		"attributes": {
			"gameId": "mesa-at-bayou",
			"homeTeam": {"name": "Bayou", "abbreviation": "BAY", "color": "#1F4FB0", "isUniversity": false},
			"awayTeam": {"name": "Mesa", "abbreviation": "MES", "color": "#1F4FB0", "isUniversity": false}
		},
		"content-state": {
			"status": "live", "homeScore": 0, "awayScore": 0, "period": "Q1", "clock": "15:00",
			"down": 1, "distance": 10, "possession": "home", "broadcast": "CSN"
		}
	}}`, f.Clock.Now().Unix(), f.Clock.Now().Add(30*time.Minute).Unix()), start.Body)
}

func TestScriptedGameWithThrottlingAndAnExpiredToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var previousTimestamp int64
	requireActivityPush := func(expectedSummary, expectedPriority string) {
		t.Helper()
		received := f.deliverOnePush()
		require.Equal(t, expectedSummary, summarizePush(received))
		assert.Equal(t, expectedPriority, received.Header.Get("Apns-Priority"))
		assert.Equal(t, "liveactivity", received.Header.Get("Apns-Push-Type"))
		assert.Equal(t, "app.redcrest.push-type.liveactivity", received.Header.Get("Apns-Topic"))
		assert.Greater(t, received.Payload.APS.Timestamp, previousTimestamp)
		previousTimestamp = received.Payload.APS.Timestamp
	}
	f.followWithLiveActivities()
	f.requirePushes()

	f.startGame()
	requireActivityPush("b1 start live 0-0", "10")
	f.reportActivityToken("a1").RequireSuccess()
	f.updateGame(func(game *sports.Game) { game.Clock = "12:10" })
	requireActivityPush("a1 update live 0-0", "5")
	f.setScore(0, 7)
	requireActivityPush("a1 update live 0-7", "10")

	f.apns.FailNextPush("a1", http.StatusTooManyRequests, "TooManyRequests")
	f.setScore(3, 7)
	f.requirePushes()
	f.setScore(3, 14)
	f.requirePushes()
	f.FakeClock.Advance(time.Second)
	requireActivityPush("a1 update live 3-14", "10")

	f.apns.FailNextPush("a1", http.StatusGone, "ExpiredToken")
	f.setScore(10, 14)
	f.requirePushes()
	f.FakeClock.Advance(time.Minute)
	f.requirePushes()
	f.reportActivityToken("a2").RequireSuccess()
	requireActivityPush("a2 update live 10-14", "10")

	f.setStatus(apitypes.GameStatusFinal)
	requireActivityPush("a2 update final 10-14", "10")
	f.FakeClock.Advance(15 * time.Minute)
	requireActivityPush("a2 end final 10-14", "10")
	f.FakeClock.Advance(time.Minute)
	f.requirePushes()
}

func TestTwoScoresBeforeTheTokenGiveOneStartThenTheLatestScore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()
	f.startGame()
	f.requirePushes("b1 start live 0-0")

	f.setScore(0, 7)
	f.requirePushes()
	f.setScore(3, 7)
	f.requirePushes()
	f.reportActivityToken(activityToken).RequireSuccess()

	f.requirePushes("a1 update live 3-7")
}

func TestConcurrentRunsSendOneStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()
	f.startGame()
	service := f.newService()

	failures := servertest.RunConcurrently(4, func(int) error { return service.PushGameChanges(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	f.requirePushes("b1 start live 0-0")
}

func TestActivityStartedOnTheDeviceGetsNoStartPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startGame()
	f.fan.Put("/me/device", servertest.Body{"deviceToken": deviceToken, "pushToStartToken": startToken}).RequireSuccess()

	f.fan.Put(followPath+"?startsOnDevice=true", nil).RequireSuccess()

	f.requirePushes()
	f.reportActivityToken(activityToken).RequireSuccess()
	f.requirePushes("a1 update live 0-0")
}

func TestGoalToGoKeepsItsZeroDistance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	f.updateGame(func(game *sports.Game) { game.Distance = 0 })

	assert.Contains(t, f.deliverOnePush().Body, `"down":1,"distance":0`)
}

func TestUnfollowDismissesTheActivityAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	ended := servertest.Decode[apitypes.GameFollow](f.fan.Delete(followPath))

	assert.Equal(t, new(activityToken), ended.ActivityToken)
	end := f.deliverOnePush()
	assert.Equal(t, "a1 end live 0-0", summarizePush(end))
	assert.Equal(t, f.Clock.Now().Unix(), end.Payload.APS.DismissalDate)
}

func TestFollowingAgainStartsANewActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	f.fan.Delete(followPath).RequireSuccess()
	f.fan.Put(followPath, nil).RequireSuccess()

	f.requirePushes("a1 end live 0-0", "b1 start live 0-0")
}

func TestTokenOfAnUnfollowedGameIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()
	f.fan.Delete(followPath).RequireSuccess()

	f.reportActivityToken("a2").RequireProblem(http.StatusNotFound, "not_found")
}

func TestPostponedGameEndsItsActivityAndRestartsItOnResumption(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	f.setStatus(apitypes.GameStatusPostponed)
	f.requirePushes("a1 end postponed 0-0")
	assert.Equal(t, []apitypes.FollowState{"pending"}, f.listStates())

	f.setStatus(apitypes.GameStatusLive)
	f.requirePushes("b1 start live 0-0")
}

func TestCancellationStaysOnScreenFor15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	f.setStatus(apitypes.GameStatusCanceled)

	end := f.deliverOnePush()
	assert.Equal(t, "a1 end canceled 0-0", summarizePush(end))
	assert.Equal(t, f.Clock.Now().Add(15*time.Minute).Unix(), end.Payload.APS.DismissalDate)
}

func TestSignOutStopsActivityUpdates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startActivity()

	f.Anonymous.Post("/auth/sign-out", servertest.Body{"refreshToken": f.fan.RefreshToken}).RequireSuccess()
	f.setScore(0, 7)

	f.requirePushes()
}
