package prediction_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const lockTime = "2026-10-17 12:00"

// fixture has one open prediction with three options.
type fixture struct {
	*servertest.Server
	staff  *servertest.Client
	fan    *servertest.Client
	gameID string
}

func buildOptions(labels ...string) []servertest.Body {
	return sliceutil.Map(labels, func(label string) servertest.Body { return servertest.Body{"label": label} })
}

func buildInput() servertest.Body {
	return servertest.Body{
		"sportId": "football", "question": "How many wins?", "options": buildOptions("Eight", "Nine", "Ten"), "locksAt": "2026-10-17T16:00:00Z",
	}
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	staff := server.CreateInsider()
	created := servertest.Decode[apitypes.Prediction](staff.Post("/managed-predictions", buildInput()))
	return fixture{server, staff, server.CreateFan(), created.ID}
}

func (f fixture) putAnswer(fan *servertest.Client, optionIndex int) *servertest.Response {
	return fan.Put("/arcade/predictions/"+f.gameID+"/answer", servertest.Body{"optionIndex": optionIndex, "revision": 1})
}

func (f fixture) putResolution(client *servertest.Client, optionIndex int) *servertest.Response {
	return client.Put("/managed-predictions/"+f.gameID+"/resolution", servertest.Body{"optionIndex": optionIndex, "revision": 1})
}

func (f fixture) settleResult(optionIndex int) {
	f.putResolution(f.staff, optionIndex).RequireSuccess()
	f.RunJobs()
}

func listPredictions(fan *servertest.Client) apitypes.PredictionList {
	return servertest.Decode[apitypes.PredictionList](fan.Get("/arcade/predictions"))
}

func TestChangedAnswerIsStoredAndOnlyTheFirstIsAPlay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putAnswer(f.fan, 0).RequireSuccess()
	f.SetTime("2026-10-15 12:00")

	f.putAnswer(f.fan, 2).RequireSuccess()

	assert.Equal(t, 2, listPredictions(f.fan).Items[0].Answer.OptionIndex)
	assert.Equal(t, new(calendar.Date("2026-10-14")), f.fan.GetProfile().LastPlayDate)
}

func TestOnlyTheStoredAnswerIsAcceptedAfterTheLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putAnswer(f.fan, 0).RequireSuccess()

	f.SetTime(lockTime)

	f.putAnswer(f.fan, 1).RequireProblem(http.StatusConflict, "game_locked")
	f.putAnswer(f.fan, 0).RequireSuccess()
}

func TestIndexOutsideTheOptionsIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putAnswer(f.fan, 3).RequireProblem(http.StatusBadRequest, "invalid_request")
	f.putResolution(f.staff, 3).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestCrowdShowsOnlyAfterTheLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putAnswer(f.fan, 0).RequireSuccess()
	f.putAnswer(f.CreateFan(), 2).RequireSuccess()
	assert.Nil(t, listPredictions(f.fan).Items[0].Crowd)

	f.SetTime(lockTime)

	assert.Equal(t, &apitypes.PredictionCrowd{AnswerCount: 2, Percents: []int{50, 0, 50}}, listPredictions(f.fan).Items[0].Crowd)
}

func TestResolutionPaysOnlyCorrectAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherFan := f.CreateFan()
	f.putAnswer(f.fan, 0).RequireSuccess()
	f.putAnswer(otherFan, 1).RequireSuccess()

	f.settleResult(0)

	assert.Equal(t, apitypes.PickRecord{PickCount: 1, CorrectCount: 1, Coins: 50}, listPredictions(f.fan).Record)
	assert.Equal(t, apitypes.PickRecord{PickCount: 1, WrongCount: 1}, listPredictions(otherFan).Record)
}

func TestEarlyResolutionLocksThePrediction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.settleResult(0)

	f.putAnswer(f.fan, 0).RequireProblem(http.StatusConflict, "game_locked")
}

func TestEachNewResultAppendsACorrection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putAnswer(f.fan, 0).RequireSuccess()

	for _, optionIndex := range []int{0, 0, 1, 2, 0} {
		f.settleResult(optionIndex)
	}

	assert.Equal(t, []int{50, -50, 50}, arcadetest.ListAmounts(f.fan))
}

func TestCorrectionCountsOnTheDayFirstResolved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putAnswer(f.fan, 0).RequireSuccess()
	f.SetTime("2026-10-21 12:00")
	f.settleResult(1)
	f.SetTime("2026-10-28 12:00")

	f.settleResult(0)

	assert.Equal(t, 50, servertest.Decode[apitypes.LeaderboardPage](f.fan.Get("/leaderboards/last-week")).CurrentUserEntry.Coins)
}

func TestTileFollowsThePredictionsState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	describeTile := func() string {
		tile := arcadetest.GetTile(f.fan, apitypes.ArcadeGameKindPrediction)
		return string(tile.State) + ": " + tile.Detail
	}

	assert.Equal(t, "playable: 0 of 1 called", describeTile())
	f.putAnswer(f.fan, 0).RequireSuccess()
	assert.Equal(t, "done: 1 of 1 called", describeTile())
	f.SetTime(lockTime)
	assert.Equal(t, "done: Your calls are locked in", describeTile())
	f.settleResult(0)
	assert.Equal(t, "unavailable: No open questions", describeTile())
}
