package follow_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

func (f fixture) createFanOf(sportID, token string) *servertest.Client {
	fan := f.CreateUser(testuser.Options{FavoriteSportIDs: []string{sportID}})
	fan.Put("/me/device", servertest.Body{"deviceToken": token}).RequireSuccess()
	return fan
}

func TestFollowerWithoutLiveActivitiesGetsAnAlertPerEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithAlerts(gameID)
	f.requirePushes()

	f.startGame()
	f.requirePushes("d1 alert Mesa at Bayou: Under way on CSN.")
	f.updateGame(func(game *sports.Game) { game.Clock = "9:30" })
	f.requirePushes()
	f.setScore(0, 7)
	f.requirePushes("d1 alert Mesa 0, Bayou 7: Q1 9:30")
	f.setStatus(apitypes.GameStatusFinal)
	f.requirePushes("d1 alert Mesa 0, Bayou 7: Final")
}

func TestScoreAlertOpensTheGame(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithAlerts(gameID)
	f.startGame()

	assert.Equal(t, "games/mesa-at-bayou", f.deliverOnePush().Payload.Path)
}

func TestThrottledScoreAlertIsNotSentAfterANewerOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startGame()
	f.followWithAlerts(gameID)
	f.apns.FailNextPush(deviceToken, http.StatusTooManyRequests, "TooManyRequests")
	f.setScore(0, 7)
	f.requirePushes()

	f.setScore(3, 7)

	f.requirePushes("d1 alert Mesa 3, Bayou 7: Q1 15:00")
	f.FakeClock.Advance(time.Minute)
	f.requirePushes()
}

func TestAlertsReplaceAnActivityWhoseTokenNeverArrives(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()
	f.startGame()
	f.requirePushes("b1 start live 0-0")

	f.FakeClock.Advance(2 * time.Minute)
	f.setScore(0, 7)

	f.requirePushes("d1 alert Mesa 0, Bayou 7: Q1 15:00")
}

func TestAlertsReplaceAnActivityWhoseStartTokenIsInvalid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()
	f.apns.FailNextPush(startToken, http.StatusGone, "Unregistered")
	f.startGame()
	f.requirePushes()

	f.setScore(0, 7)

	f.requirePushes("d1 alert Mesa 0, Bayou 7: Q1 15:00")
}

func TestPendingFollowerIsAlertedToScheduleChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithLiveActivities()

	f.setStatus(apitypes.GameStatusPostponed)
	f.requirePushes("d1 alert Mesa at Bayou: Postponed. We'll pick it up when it's back on.")
	f.setStatus(apitypes.GameStatusScheduled)
	f.requirePushes("d1 alert Mesa at Bayou: This game is back on the schedule.")
	f.setStatus(apitypes.GameStatusCanceled)
	f.requirePushes("d1 alert Mesa at Bayou: This game has been canceled.")
}

func TestDisabledScoresTopicStopsScoreAlerts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithAlerts(gameID)
	f.fan.Put("/me/notification-settings/scores", servertest.Body{"isEnabled": false}).RequireSuccess()

	f.startGame()

	f.requirePushes()
}

func TestBasketballAlertsOncePerPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateGame(func(game *sports.Game) { game.SportID = "womens-basketball" })
	f.startGame()
	f.followWithAlerts(gameID)

	f.setScore(18, 20)
	f.requirePushes()
	f.updateGame(func(game *sports.Game) { game.Period, game.Clock = "Q2", "10:00" })
	f.requirePushes("d1 alert Mesa 18, Bayou 20: Q2 10:00")
}

func TestUniversityFinalReachesFansOfTheSportOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createFanOf("football", "f1")
	f.createFanOf("baseball", "f2")
	game := sportstest.CreateGame(t, f.Server, sportstest.GameOptions{StartAt: f.Clock.Now().Add(-3 * time.Hour)})

	sportstest.FinishGame(t, f.Server, game.ID, 31, 17)
	f.setStatus(apitypes.GameStatusFinal)

	f.requirePushes("f1 alert Lakeview 17, Cardinals 31: Final")
	for range 3 {
		f.FakeClock.Advance(8 * time.Minute)
		f.requirePushes()
	}
}

func TestFollowerWhoFavorsTheSportGetsOneFinal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	game := sportstest.CreateGame(t, f.Server, sportstest.GameOptions{})
	f.fan = f.createFanOf("football", deviceToken)
	f.followWithAlerts(game.ID)

	sportstest.FinishGame(t, f.Server, game.ID, 31, 17)

	f.requirePushes("d1 alert Lakeview 17, Cardinals 31: Final")
}

func TestImportedPastResultCausesNoAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createFanOf("football", "f1")
	game := sportstest.CreateGame(t, f.Server, sportstest.GameOptions{StartAt: f.Clock.Now().AddDate(0, 0, -7)})

	sportstest.FinishGame(t, f.Server, game.ID, 31, 17)

	f.requirePushes()
}

func TestScoreFromBeforeDowntimeCausesNoAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.followWithAlerts(gameID)
	f.startGame()

	f.FakeClock.Advance(time.Hour)

	f.requirePushes()
}
