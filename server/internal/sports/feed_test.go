package sports_test

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/gamefeed"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

// feedFixture is a server with one scheduled game, "game", and an HTTP feed.
type feedFixture struct {
	*servertest.Server
	insider      *servertest.Client
	body         atomic.Value
	requestCount atomic.Int64
	log          strings.Builder
}

func newFeedFixture(t *testing.T) *feedFixture {
	t.Helper()
	fixture := &feedFixture{}
	feedServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		fixture.requestCount.Add(1)
		_, _ = io.WriteString(writer, fixture.body.Load().(string))
	}))
	t.Cleanup(feedServer.Close)
	client, err := gamefeed.NewClient(gamefeed.Settings{URL: feedServer.URL, Timeout: time.Minute})
	require.NoError(t, err)
	fixture.Server = servertest.New(t, func(deps *app.Dependencies) {
		deps.GameFeed, deps.Logger = client, slog.New(slog.NewTextHandler(&fixture.log, nil))
	})
	fixture.insider = fixture.CreateInsider()
	sportstest.CreateGame(t, fixture.Server, sportstest.GameOptions{ID: "game"})
	return fixture
}

// buildEntry returns a live entry that was updated now. A field in extraFields replaces an earlier one.
func (f *feedFixture) buildEntry(gameID string, homeScore int, extraFields ...string) string {
	fields := fmt.Sprintf(`"id":%q,"updatedAt":%q,"status":"live","homeScore":%d,"awayScore":0`, gameID, f.Clock.Now().Format(time.RFC3339), homeScore)
	return "{" + strings.Join(append([]string{fields}, extraFields...), ",") + "}"
}

func buildFeedBody(entries ...string) string {
	return `{"games":[` + strings.Join(entries, ",") + `]}`
}

func (f *feedFixture) publishEntries(entries ...string) {
	f.body.Store(buildFeedBody(entries...))
	f.RunJobs()
}

func (f *feedFixture) overrideScore(homeScore int) {
	f.insider.Put("/games/game/override", servertest.Body{"status": "live", "homeScore": homeScore, "awayScore": 0}).RequireSuccess()
}

func TestFeedUpdatesAGame(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)

	fixture.publishEntries(fixture.buildEntry("game", 7, `"period":"Q2","clock":"8:42","down":2,"distance":6,"possession":"away"`))

	game := fetchGame(fixture.insider, "game")
	assert.Equal(t, "live 7 Q2 8:42 2 6 away\n", fmt.Sprintln(game.Status, game.HomeScore, *game.Period, *game.Clock, *game.Down, *game.Distance, *game.Possession))
}

func TestFeedAddsAGameWithItsWeather(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)

	fixture.publishEntries(fixture.buildEntry("added", 0, `"sportId":"football","homeTeamId":"lakeview","awayTeamId":"cardinals"`,
		`"startAt":"2026-10-14T11:00:00-04:00","weather":{"condition":"snow","temperatureF":0}`))

	preview := servertest.Decode[apitypes.GamePreview](fixture.insider.Get("/games/added/preview"))
	assert.Equal(t, apitypes.WeatherConditionSnow, preview.Forecast.Condition)
}

func TestFeedPlaceholderMidnightMeansTimeTBA(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)

	fixture.publishEntries(fixture.buildEntry("game", 0, `"status":"scheduled","startAt":"2026-10-17T04:00:00Z"`))

	game := fetchGame(fixture.insider, "game")
	assert.True(t, game.IsTimeTBA)
	assert.Equal(t, fixture.ParseTime("2026-10-17 12:00"), game.StartAt)
}

func TestBadFeedResponseFailsAndChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	expectedGame := fetchGame(fixture.insider, "game")
	truncatedBody := strings.TrimSuffix(buildFeedBody(fixture.buildEntry("game", 7)), "]}")

	for body, expectedError := range map[string]string{
		"":              "malformed",
		"<html>":        "malformed",
		truncatedBody:   "malformed",
		`{"games":{}}`:  "malformed",
		"{}":            "no games",
		buildFeedBody(): "no games",
	} {
		fixture.body.Store(body)
		assert.ErrorContains(t, fixture.FeedPoller.PollFeed(t.Context()), expectedError, body)
		assert.Equal(t, expectedGame, fetchGame(fixture.insider, "game"), body)
	}
}

func TestInvalidFeedEntryIsLoggedAndSkippedAlone(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	expectedGame := sportstest.CreateGame(t, fixture.Server, sportstest.GameOptions{ID: "first"}).ToAPI()

	for index, test := range []struct{ fields, expectedReason string }{
		{`"homeScore":"7"`, "cannot unmarshal"},
		{`"homeScore":-1`, "must be from 0"},
		{`"homeScore":null`, "required with status live"},
		{`"status":"delayed"`, "delayed"},
		{`"period":"End of 3rd Quarter"`, "at most 12 characters"},
		{`"down":5`, "down 5"},
		{`"updatedAt":"2099-01-01T00:00:00Z"`, "in the future"},
		{`"homeTeamId":"lakeview","awayTeamId":"cardinals"`, "the schedule has"},
		{`"awayTeamId":"mesa"`, "the schedule has"},
		{`"sportId":"baseball"`, "the schedule has"},
	} {
		fixture.log.Reset()

		fixture.publishEntries(fixture.buildEntry("first", 31, test.fields), fixture.buildEntry("game", index+1, `"homeTeamId":"cardinals"`))

		assert.Equal(t, expectedGame, fetchGame(fixture.insider, "first"), test.fields)
		assert.Equal(t, index+1, fetchGame(fixture.insider, "game").HomeScore, test.fields)
		assert.Contains(t, fixture.log.String(), test.expectedReason)
	}
}

func TestInvalidFeedWeatherIsDroppedAndTheScoreApplies(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)

	for index, weather := range []string{`{"condition":"drizzle","temperatureF":50}`, `{"condition":"rain"}`, `{"temperatureF":50.5}`} {
		fixture.log.Reset()

		fixture.publishEntries(fixture.buildEntry("game", index+1, `"weather":`+weather))

		assert.Equal(t, index+1, fetchGame(fixture.insider, "game").HomeScore, weather)
		assert.Nil(t, servertest.Decode[apitypes.GamePreview](fixture.insider.Get("/games/game/preview")).Forecast, weather)
		assert.Contains(t, fixture.log.String(), "only the weather is skipped", weather)
	}
}

func TestOutOfDateFeedEntryIsLoggedAndIgnored(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	olderEntry := fixture.buildEntry("game", 7)
	fixture.FakeClock.Advance(time.Second)
	fixture.publishEntries(fixture.buildEntry("game", 14))

	fixture.publishEntries(olderEntry)

	assert.Equal(t, 14, fetchGame(fixture.insider, "game").HomeScore)
	assert.Contains(t, fixture.log.String(), "out of date")
}

// advancingFeed reports "game" at a later time on each fetch.
type advancingFeed struct{ server *servertest.Server }

func (f advancingFeed) FetchGames(context.Context) ([]sports.FeedGame, error) {
	f.server.FakeClock.Advance(time.Minute)
	return []sports.FeedGame{{ID: "game", UpdatedAt: f.server.Clock.Now(), Status: apitypes.GameStatusScheduled}}, nil
}

func TestConcurrentPollsSkipNoEntry(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	poller := sports.NewFeedPoller(fixture.DB, fixture.Clock, advancingFeed{fixture.Server}, slog.New(slog.NewTextHandler(&fixture.log, nil)))

	var polls sync.WaitGroup
	for range 10 {
		polls.Go(func() { assert.NoError(t, poller.PollFeed(t.Context())) })
	}
	polls.Wait()

	assert.NotContains(t, fixture.log.String(), "out of date")
}

func TestUnknownFeedGamesDoNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)

	fixture.publishEntries(
		fixture.buildEntry("a-game", 0),
		fixture.buildEntry("a-team", 0, `"sportId":"football","homeTeamId":"nowhere","awayTeamId":"cardinals","startAt":"2026-10-14T15:00:00Z"`),
		fixture.buildEntry("game", 7),
	)

	assert.Equal(t, []string{"game"}, listGameIDs(fixture.insider, "status=live"))
}

func TestUnchangedFeedEntryRefreshesTheUpdateTimeButNotTheRevision(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	fixture.publishEntries(fixture.buildEntry("game", 7))
	expectedGame := fetchGame(fixture.insider, "game")
	fixture.FakeClock.Advance(time.Minute)

	fixture.publishEntries(fixture.buildEntry("game", 7))

	expectedGame.UpdatedAt = fixture.Clock.Now()
	assert.Equal(t, expectedGame, fetchGame(fixture.insider, "game"))
}

func TestStaffEditOverridesTheFeedUntilReleased(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	fixture.overrideScore(3)
	fixture.publishEntries(fixture.buildEntry("game", 7))
	require.Equal(t, 3, fetchGame(fixture.insider, "game").HomeScore)

	fixture.insider.Delete("/games/game/override").RequireSuccess()
	fixture.RunJobs()

	assert.Equal(t, 7, fetchGame(fixture.insider, "game").HomeScore)
}

func TestStalledFeedDoesNotUndoAReleasedStaffEdit(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	fixture.publishEntries(fixture.buildEntry("game", 7))
	fixture.FakeClock.Advance(time.Hour)
	fixture.overrideScore(21)

	fixture.insider.Delete("/games/game/override").RequireSuccess()
	fixture.RunJobs()

	assert.Equal(t, 21, fetchGame(fixture.insider, "game").HomeScore)
}

func TestFrequentFeedPollWaitsUntilAGameIsDue(t *testing.T) {
	t.Parallel()
	fixture := newFeedFixture(t)
	fixture.body.Store(buildFeedBody(fixture.buildEntry("game", 0)))
	require.NoError(t, fixture.FeedPoller.PollFeedIfActive(t.Context()))
	require.Zero(t, fixture.requestCount.Load())

	fixture.FakeClock.Advance(24*time.Hour - 10*time.Minute)
	require.NoError(t, fixture.FeedPoller.PollFeedIfActive(t.Context()))

	assert.EqualValues(t, 1, fixture.requestCount.Load())
}
