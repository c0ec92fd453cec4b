package recruiting_test

import (
	"encoding/base64"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const premiumNotes = "Smith commits Friday"

func buildInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{
		"sportId": "football", "name": "Sam Smith", "position": "QB", "stars": 4, "status": "offered",
		"classYear": 2027, "isTransfer": true, "school": "Pine State", "hometown": "Erie, PA", "notes": premiumNotes,
	}
	maps.Copy(input, overrides)
	return input
}

// createProspect returns the new prospect's path.
func createProspect(insider *servertest.Client, overrides servertest.Body) string {
	return "/prospects/" + servertest.Decode[apitypes.Prospect](insider.Post("/prospects", buildInput(overrides))).ID.String()
}

func getPage(client *servertest.Client, query string) apitypes.ProspectPage {
	return servertest.Decode[apitypes.ProspectPage](client.Get("/prospects?" + query))
}

func getNames(page apitypes.ProspectPage) []string {
	return sliceutil.Map(page.Items, func(prospect apitypes.Prospect) string { return prospect.Name })
}

func TestNotesAreAbsentFromAFreeFansResponses(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	prospectPath := createProspect(server.CreateInsider(), nil)

	for _, path := range []string{"/prospects", prospectPath} {
		body := server.CreateFan().Get(path).Body.String()

		assert.Contains(t, body, `"notesLocked":true`)
		assert.NotContains(t, body, premiumNotes)
	}
}

func TestPremiumFanReadsNotes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	createProspect(server.CreateInsider(), nil)

	assert.Equal(t, new(premiumNotes), getPage(server.CreatePremiumFan(), "").Items[0].Notes)
}

func TestProspectWithoutNotesHasNoLock(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	createProspect(server.CreateInsider(), servertest.Body{"notes": " "})

	assert.False(t, getPage(server.CreateFan(), "").Items[0].NotesLocked)
}

func TestFanCannotEditTheBoard(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	path := createProspect(server.CreateInsider(), nil)
	fan := server.CreatePremiumFan()

	fan.Post("/prospects", buildInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
	fan.Put(path, buildInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
	fan.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestBoardFiltersBySportAndStatus(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	createProspect(insider, nil)
	createProspect(insider, servertest.Body{"sportId": "soccer", "status": "signed"})
	createProspect(insider, servertest.Body{"name": "Match", "status": "signed"})

	assert.Equal(t, []string{"Match"}, getNames(getPage(insider, "sportId=football&status=signed")))
}

func TestBoardPagesByStarsAcrossATie(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	createProspect(insider, servertest.Body{"name": "Older"})
	createProspect(insider, servertest.Body{"name": "Best", "stars": 5})
	createProspect(insider, servertest.Body{"name": "Newer"})

	firstPage := getPage(insider, "limit=2")
	require.NotNil(t, firstPage.NextCursor)

	assert.Equal(t, []string{"Best", "Newer"}, getNames(firstPage))
	assert.Equal(t, []string{"Older"}, getNames(getPage(insider, "cursor="+*firstPage.NextCursor)))
}

func TestCursorBeyondTheStarsColumnRangeStartsAtTheTop(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	createProspect(insider, nil)
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"stars":99999999999}`))

	assert.Len(t, getPage(insider, "cursor="+cursor).Items, 1)
}

func TestSummaryIgnoresTheStatusFilterAndUnratedStars(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	for status, stars := range map[string]int{"committed": 3, "signed": 0, "visited": 5, "elsewhere": 5} {
		createProspect(insider, servertest.Body{"status": status, "stars": stars})
	}

	expected := apitypes.RecruitingSummary{CommitCount: 2, OpenCount: 1, AverageCommitStars: new(3.0)}
	assert.Equal(t, expected, getPage(insider, "status=target").Summary)
}

func TestUpdateStoresZeroValues(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	path := createProspect(insider, nil)

	insider.Put(path, buildInput(servertest.Body{"stars": 0, "isTransfer": false, "notes": ""})).RequireSuccess()

	prospect := getPage(insider, "").Items[0]
	assert.Equal(t, []any{0, false, new("")}, []any{prospect.Stars, prospect.IsTransfer, prospect.Notes})
}

func TestUpdateRecordsItsTime(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	path := createProspect(insider, nil)
	server.SetTime("2026-10-20 09:00")

	updated := servertest.Decode[apitypes.Prospect](insider.Put(path, buildInput(nil)))

	assert.Equal(t, server.Clock.Now(), updated.UpdatedAt)
}

func TestRepeatedIdempotencyKeyAddsOneProspect(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key")

	assert.Equal(t, createProspect(insider, nil), createProspect(insider, nil))
	assert.Len(t, getPage(insider, "").Items, 1)
}

func TestIdempotencyKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key-1")
	insider.Post("/prospects", buildInput(nil)).RequireSuccess()

	insider.Post("/prospects", buildInput(servertest.Body{"stars": 5})).RequireProblem(http.StatusConflict, "already_created")
}

func TestDeletedProspectLeavesTheBoard(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()

	insider.Delete(createProspect(insider, nil)).RequireSuccess()

	assert.Empty(t, getPage(insider, "").Items)
}

func TestInvalidProspectIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	path := createProspect(insider, nil)

	for _, overrides := range []servertest.Body{{"sportId": "curling"}, {"stars": 6}, {"status": "maybe"}, {"name": " "}} {
		insider.Post("/prospects", buildInput(overrides)).RequireProblem(http.StatusBadRequest, "invalid_request")
		insider.Put(path, buildInput(overrides)).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestUpdatingAnUnknownProspectIsNotFound(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()

	insider.Put("/prospects/"+uuid.NewString(), buildInput(nil)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestEditAndDeletionAreLoggedOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	path := createProspect(insider, nil)

	insider.Put(path, buildInput(servertest.Body{"stars": 5})).RequireSuccess()
	insider.Delete(path).RequireSuccess()
	insider.Delete(path).RequireSuccess()

	var actions []moderatorlog.Action
	require.NoError(t, server.DB.Select("kind", "detail").Find(&actions, "moderator_id = ?", insider.UserID).Error)
	assert.ElementsMatch(t, []moderatorlog.Action{{Kind: "editProspect", Detail: "Sam Smith"}, {Kind: "deleteProspect", Detail: "Sam Smith"}}, actions)
}
