package follow_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/apns/apnstest"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

const (
	gameID        = "mesa-at-bayou"
	followPath    = "/games/" + gameID + "/follow"
	deviceToken   = "d1"
	startToken    = "b1"
	activityToken = "a1"
)

// fixture has a fan, and a scheduled football game that does not involve the university.
type fixture struct {
	*servertest.Server
	t    testing.TB
	apns *apnstest.Server
	fan  *servertest.Client
}

func newFixture(t testing.TB) fixture {
	t.Helper()
	apns := apnstest.NewServer(t)
	server := servertest.New(t, func(deps *app.Dependencies) { deps.PushSender = apns.NewClient(deps.Clock) })
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: gameID, Home: "Bayou", Away: "Mesa"})
	return fixture{Server: server, t: t, apns: apns, fan: server.CreateFan()}
}

func (f fixture) followWithLiveActivities() {
	f.fan.Put("/me/device", servertest.Body{"deviceToken": deviceToken, "pushToStartToken": startToken}).RequireSuccess()
	f.fan.Put(followPath, nil).RequireSuccess()
}

func (f fixture) followWithAlerts(followedID string) {
	f.fan.Put("/me/device", servertest.Body{"deviceToken": deviceToken}).RequireSuccess()
	f.fan.Put("/games/"+followedID+"/follow", nil).RequireSuccess()
}

func (f fixture) startGame() {
	sportstest.StartGame(f.t, f.Server, gameID)
}

// startActivity follows the game, starts it and reports the activity's token.
func (f fixture) startActivity() {
	f.followWithLiveActivities()
	f.startGame()
	f.deliverOnePush()
	f.reportActivityToken(activityToken).RequireSuccess()
}

func (f fixture) reportActivityToken(token string) *servertest.Response {
	return f.fan.Put(followPath+"/activity-token", servertest.Body{"token": token})
}

func (f fixture) updateGame(change func(*sports.Game)) {
	sportstest.UpdateGame(f.t, f.Server, gameID, change)
}

func (f fixture) setScore(awayScore, homeScore int) {
	f.updateGame(func(game *sports.Game) { game.AwayScore, game.HomeScore = awayScore, homeScore })
}

func (f fixture) setStatus(status apitypes.GameStatus) {
	f.updateGame(func(game *sports.Game) { game.Status = status })
}

func (f fixture) listStates() []apitypes.FollowState {
	follows := servertest.Decode[apitypes.GameFollowList](f.fan.Get("/me/follows")).Items
	return sliceutil.Map(follows, func(item apitypes.GameFollow) apitypes.FollowState { return item.State })
}

func (f fixture) deliverOnePush() apnstest.Push {
	f.t.Helper()
	f.RunJobs()
	pushes := f.apns.TakePushes()
	require.Len(f.t, pushes, 1)
	return pushes[0]
}

// requirePushes runs the jobs and compares the summaries of the pushes that APNs accepted.
func (f fixture) requirePushes(expected ...string) {
	f.t.Helper()
	f.RunJobs()
	require.ElementsMatch(f.t, expected, sliceutil.Map(f.apns.TakePushes(), summarizePush))
}

func summarizePush(received apnstest.Push) string {
	aps := received.Payload.APS
	if aps.Event == "" {
		return fmt.Sprintf("%s alert %s: %s", received.Token, aps.Alert.Title, aps.Alert.Body)
	}
	state := aps.ContentState
	return fmt.Sprintf("%s %s %v %v-%v", received.Token, aps.Event, state["status"], state["awayScore"], state["homeScore"])
}
