package prediction_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func (f fixture) putEdit(client *servertest.Client) *servertest.Response {
	input := buildInput()
	input["options"] = buildOptions("Under nine", "Nine or more")
	return client.Put("/managed-predictions/"+f.gameID, input)
}

func listManagedPredictions(staff *servertest.Client) []apitypes.ManagedPrediction {
	return servertest.Decode[apitypes.ManagedPredictionList](staff.Get("/managed-predictions")).Items
}

func TestFansCannotManagePredictions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, response := range []*servertest.Response{
		f.fan.Get("/managed-predictions"),
		f.fan.Post("/managed-predictions", buildInput()),
		f.putEdit(f.fan),
		f.fan.Delete("/managed-predictions/" + f.gameID),
		f.putResolution(f.fan, 0),
	} {
		response.RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestRepeatedCreationWithOneKeyCreatesOnePrediction(t *testing.T) {
	t.Parallel()
	staff := servertest.New(t).CreateModerator().WithHeader("Idempotency-Key", "key-1")

	responses := servertest.RunConcurrently(3, func(int) *servertest.Response { return staff.Post("/managed-predictions", buildInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, servertest.CountStatuses(responses))
	assert.Len(t, listManagedPredictions(staff), 1)
}

func TestIdempotencyKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key-1")
	insider.Post("/managed-predictions", buildInput()).RequireSuccess()

	for _, changedFields := range []servertest.Body{{"options": buildOptions("Yes", "No")}, {"locksAt": "2026-10-18T16:00:00Z"}} {
		input := buildInput()
		maps.Copy(input, changedFields)
		insider.Post("/managed-predictions", input).RequireProblem(http.StatusConflict, "already_created")
	}
}

func TestInvalidPredictionIsRefused(t *testing.T) {
	t.Parallel()
	staff := servertest.New(t).CreateInsider()

	for _, invalidFields := range []servertest.Body{
		{"sportId": "curling"},
		{"options": buildOptions("Yes")},
		{"options": buildOptions("Yes", " yes ")},
		{"options": buildOptions("Yes", " ")},
		{"locksAt": "2026-10-14T16:00:00Z"},
		{"locksAt": "9999-12-31T23:59:59-12:00"},
	} {
		input := buildInput()
		maps.Copy(input, invalidFields)
		staff.Post("/managed-predictions", input).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestEditReplacesAnUnansweredPrediction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putEdit(f.staff).RequireSuccess()

	assert.Equal(t, []string{"Under nine", "Nine or more"}, listPredictions(f.fan).Items[0].Options)
}

func TestAnswerToAnEarlierRevisionIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putEdit(f.staff).RequireSuccess()

	f.putAnswer(f.fan, 0).RequireProblem(http.StatusConflict, "prediction_changed")
}

func TestDeletionRemovesAnUnansweredPrediction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.staff.Delete("/managed-predictions/" + f.gameID).RequireSuccess()

	assert.Empty(t, listManagedPredictions(f.staff))
}

func TestAnsweredOrResolvedPredictionIsNotEditable(t *testing.T) {
	t.Parallel()
	for name, usePrediction := range map[string]func(fixture){
		"answered": func(f fixture) { f.putAnswer(f.fan, 0).RequireSuccess() },
		"resolved": func(f fixture) { f.settleResult(2) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			usePrediction(f)

			assert.False(t, listManagedPredictions(f.staff)[0].IsEditable)
			f.putEdit(f.staff).RequireProblem(http.StatusConflict, "prediction_not_editable")
			f.staff.Delete("/managed-predictions/"+f.gameID).RequireProblem(http.StatusConflict, "prediction_not_editable")
		})
	}
}

func TestOnlyStaffWithoutAnAnswerResolveAPrediction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putAnswer(f.staff, 0).RequireSuccess()

	f.putResolution(f.staff, 0).RequireProblem(http.StatusForbidden, "own_prediction")
	f.putResolution(f.CreateModerator(), 0).RequireSuccess()
}
