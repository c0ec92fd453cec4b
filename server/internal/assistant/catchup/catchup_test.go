package catchup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports/sportstest"
)

func requestCatchUp(fan *servertest.Client) apitypes.CatchUp {
	return servertest.Decode[apitypes.CatchUp](fan.Post("/catch-up", nil))
}

func listTexts(recap apitypes.CatchUp) []string {
	return sliceutil.Map(recap.Bullets, func(bullet apitypes.CatchUpBullet) string { return bullet.Text })
}

func createResults(t *testing.T, server *servertest.Server) {
	t.Helper()
	startAt := server.ParseTime("2026-10-14 09:00")
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "football", Home: "Mesa", Away: sportstest.UniversityName, StartAt: startAt})
	sportstest.FinishGame(t, server, "football", 27, 24)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "volleyball", SportID: "volleyball", Away: "Harbor", StartAt: startAt})
	sportstest.FinishGame(t, server, "volleyball", 3, 0)
}

func TestWindowStartsAtEndOfPreviousVisit(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for name, testCase := range map[string]struct {
		reportTimes   []string
		expectedSince string
	}{
		"first visit, no report":   {nil, "10-07 12:00"},
		"first visit, reported":    {[]string{"10-14 11:59"}, "10-07 12:00"},
		"launch not reported":      {[]string{"10-13 20:00", "10-13 20:14"}, "10-13 20:14"},
		"launch reported":          {[]string{"10-13 20:00", "10-13 20:14", "10-14 12:00"}, "10-13 20:14"},
		"gaps of 29 minutes":       {[]string{"10-13 20:14", "10-14 11:02", "10-14 11:31"}, "10-13 20:14"},
		"gap of 30 minutes":        {[]string{"10-13 20:14", "10-14 11:30"}, "10-14 11:30"},
		"absent for several weeks": {[]string{"09-01 10:00"}, "10-07 12:00"},
	} {
		fan := server.CreateFan()
		for _, reportTime := range testCase.reportTimes {
			server.SetTime("2026-" + reportTime)
			fan.Post("/me/activity", nil).RequireSuccess()
		}
		server.SetTime("2026-10-14 12:00")

		for range 2 {
			assert.Equal(t, server.ParseTime("2026-"+testCase.expectedSince), requestCatchUp(fan).Since, name)
		}
	}
}

func TestNothingNewCallsNoModel(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	createResults(t, server)
	assistanttest.PublishPost(server.CreateInsider(), "Already seen", "Body", false)
	fan := server.CreateFan()
	fan.Post("/me/activity", nil).RequireSuccess()
	server.FakeClock.Advance(time.Hour)

	assert.Empty(t, requestCatchUp(fan).Bullets)
	assert.Empty(t, model.Requests.List())
}

func TestFavoriteSportsComeFirst(t *testing.T) {
	t.Parallel()
	server, _ := assistanttest.NewServer(t)
	createResults(t, server)

	recap := requestCatchUp(server.CreateUser(testuser.Options{FavoriteSportIDs: []string{"volleyball"}}))

	assert.Equal(t, []string{"Volleyball beat Harbor 3–0", "Football lost to Mesa 27–24"}, listTexts(recap))
}

func TestPromptDoesNotRevealFavoriteSports(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	createResults(t, server)

	requestCatchUp(server.CreateUser(testuser.Options{FavoriteSportIDs: []string{"volleyball"}}))
	requestCatchUp(server.CreateUser(testuser.Options{FavoriteSportIDs: []string{"football"}}))

	requests := model.Requests.List()
	assert.Equal(t, requests[0], requests[1])
}

func TestBulletWithUnknownSourceIsDropped(t *testing.T) {
	t.Parallel()
	reply := assistanttest.FixedReply(`{"bullets": [{"sourceId": "s9", "text": "Invented."}, {"sourceId": "s2", "text": "A sweep."}]}`)
	server := servertest.New(t, assistanttest.WithModel(reply))
	createResults(t, server)

	recap := requestCatchUp(server.CreateFan())

	expected := apitypes.CatchUpBullet{Kind: "game", Text: "A sweep.", SourceLabel: "Final score", Path: "games/volleyball", SportID: new("volleyball")}
	assert.Equal(t, []apitypes.CatchUpBullet{expected}, recap.Bullets)
	assert.True(t, recap.IsSummarized)
}

func TestHeadlinesReplaceUnusableSummary(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	assistanttest.PublishPost(server.CreateInsider(), "Left tackle cleared", "Body", false)
	for name, model := range map[string]prompt.Model{
		"no model":             nil,
		"malformed reply":      assistanttest.FixedReply("Sure!"),
		"only unknown sources": assistanttest.FixedReply(`{"bullets": [{"sourceId": "s9", "text": "Invented."}]}`),
	} {
		recap := requestCatchUp(server.StartInstance(assistanttest.WithModel(model)).CreateFan())

		assert.Equal(t, []string{"Left tackle cleared"}, listTexts(recap), name)
		assert.False(t, recap.IsSummarized, name)
	}
}

func TestSummariesAreRateLimited(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	createResults(t, server)
	fan := server.CreateFan()

	const requestCount = 20
	for range requestCount {
		assert.Len(t, requestCatchUp(fan).Bullets, 2)
	}

	// The limiter allows an event when Redis is slow, so the count is not exact.
	assert.Less(t, len(model.Requests.List()), requestCount)
}

func TestCatchUpCostsNoQuestion(t *testing.T) {
	t.Parallel()
	server, _ := assistanttest.NewServer(t)
	createResults(t, server)
	fan := server.CreateFan()

	requestCatchUp(fan)

	assert.Equal(t, 10, servertest.Decode[apitypes.AssistantStatus](fan.Get("/assistant")).RemainingCount)
}

func TestCommitmentIsAnnouncedOnlyWhenItsStatusChanges(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	input := apitypes.ProspectInput{SportID: "football", Name: "Sam Smith", Position: "QB", Status: "committed", ClassYear: 2027}
	path := "/prospects/" + servertest.Decode[apitypes.Prospect](server.CreateInsider().Post("/prospects", input)).ID.String()
	server.SetTime("2026-11-14 12:00")
	insider := server.CreateInsider()

	input.Notes = "Enrolls early"
	insider.Put(path, input).RequireSuccess()
	assert.Empty(t, requestCatchUp(server.CreateFan()).Bullets)

	input.Status = "signed"
	insider.Put(path, input).RequireSuccess()
	assert.Equal(t, []string{"Sam Smith (QB) has signed with the Cardinals"}, listTexts(requestCatchUp(server.CreateFan())))
}

func TestShowOfABlockedHostIsOmitted(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	host, blocker := server.CreateInsider(), server.CreateFan()
	input := servertest.Body{"title": "Walkthrough", "description": "", "startAt": "2026-10-16T19:00:00Z", "streamUrl": "https://video.example.com/live.m3u8"}
	host.Post("/shows/"+servertest.Decode[apitypes.Show](host.Post("/shows", input)).ID.String()+"/start", nil).RequireSuccess()

	blocker.Put("/me/blocked-users/"+host.UserID.String(), nil).RequireSuccess()

	assert.Empty(t, requestCatchUp(blocker).Bullets)
	assert.Equal(t, []string{"Walkthrough"}, listTexts(requestCatchUp(server.CreateFan())))
}
