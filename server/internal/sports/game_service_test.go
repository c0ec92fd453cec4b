package sports_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports/sportstest"
)

func getGameIDs(games []apitypes.Game) []string {
	return sliceutil.Map(games, func(game apitypes.Game) string { return game.ID })
}

func listGameIDs(client *servertest.Client, query string) []string {
	return getGameIDs(servertest.Decode[apitypes.GamePage](client.Get("/games?" + query)).Items)
}

func fetchGame(client *servertest.Client, gameID string) apitypes.Game {
	return servertest.Decode[apitypes.Game](client.Get("/games/" + gameID))
}

func fetchGameDay(client *servertest.Client, sportID string) apitypes.GameDay {
	return servertest.Decode[apitypes.GameDay](client.Get("/game-day?sportId=" + sportID))
}

func TestGameListFilters(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for gameID, startTime := range map[string]string{
		"old": "2026-10-03 12:00", "ended": "2026-10-14 09:00", "live": "2026-10-14 11:00", "due": "2026-10-14 13:10", "later": "2026-10-17 12:00",
	} {
		sportstest.CreateGame(t, server, sportstest.GameOptions{ID: gameID, StartAt: server.ParseTime(startTime)})
	}
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "soccer", SportID: "soccer"})
	sportstest.FinishGame(t, server, "old", 7, 0)
	server.SetTime("2026-10-14 13:00")
	sportstest.FinishGame(t, server, "ended", 7, 0)
	sportstest.StartGame(t, server, "live")
	fan := server.CreateFan()

	for query, expectedIDs := range map[string][]string{
		"sportId=soccer":                    {"soccer"},
		"sportId=football&status=scheduled": {"due", "later"},
		"status=final":                      {"ended", "old"},
		"current=true":                      {"ended", "live", "due"},
		"current=true&sportId=soccer":       {},
		"sportId=curling":                   {},
	} {
		assert.Equal(t, expectedIDs, listGameIDs(fan, query), query)
	}
}

func TestGameListPagesGamesThatStartTogether(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, gameID := range []string{"b", "c", "a"} {
		sportstest.CreateGame(t, server, sportstest.GameOptions{ID: gameID})
	}
	fan := server.CreateFan()

	firstPage := servertest.Decode[apitypes.GamePage](fan.Get("/games?limit=2"))

	require.Equal(t, []string{"a", "b"}, getGameIDs(firstPage.Items))
	assert.Equal(t, []string{"c"}, listGameIDs(fan, "limit=2&cursor="+*firstPage.NextCursor))
}

func TestGameListRefusesAForgedCursor(t *testing.T) {
	t.Parallel()
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"id":"\u0000"}`))

	servertest.New(t).CreateFan().Get("/games?cursor="+cursor).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestUnknownGameIsNotFound(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()

	for _, response := range []*servertest.Response{
		insider.Get("/games/missing"),
		insider.Get("/games/missing/preview"),
		insider.Put("/games/missing/override", servertest.Body{"status": "live", "homeScore": 0, "awayScore": 0}),
		insider.Delete("/games/missing/override"),
	} {
		response.RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestGameReadsAreNotModifiedUntilTheGameChanges(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	game := sportstest.CreateGame(t, server, sportstest.GameOptions{})
	fan := server.CreateFan()

	for index, path := range []string{"/games", "/games/" + game.ID, "/game-day?sportId=football"} {
		revalidatingFan := fan.WithHeader("If-None-Match", fan.Get(path).Header().Get("ETag"))
		assert.Equal(t, http.StatusNotModified, revalidatingFan.Get(path).Code, path)
		sportstest.FinishGame(t, server, game.ID, index, 0)
		assert.Equal(t, http.StatusOK, revalidatingFan.Get(path).Code, path)
	}
}

func TestCachedGameListIsSharedByFansButNotByFilters(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	require.Empty(t, listGameIDs(server.CreateFan(), "sportId=football"))

	game := sportstest.CreateGame(t, server, sportstest.GameOptions{})

	assert.Empty(t, listGameIDs(server.CreateFan(), "sportId=football"))
	assert.Equal(t, []string{game.ID}, listGameIDs(server.CreateFan(), "status=scheduled"))
}

func TestCachedGameListStillRequiresSignIn(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	server.CreateFan().Get("/games").RequireSuccess()

	server.Anonymous.Get("/games").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestCachedGameListIsNotModifiedForItsETag(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour }).CreateFan()
	etag := fan.Get("/games").Header().Get("ETag")

	assert.Equal(t, http.StatusNotModified, fan.WithHeader("If-None-Match", etag).Get("/games").Code)
}

func TestGameDayHasTheUniversitysSeasonAndAWeekOfOtherGames(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, options := range []sportstest.GameOptions{
		{ID: "last-season", StartAt: server.ParseTime("2025-11-01 12:00")},
		{ID: "opener", StartAt: server.ParseTime("2026-08-08 12:00")},
		{ID: "finale", StartAt: server.ParseTime("2026-11-28 12:00")},
		{ID: "other-soon", Home: "Mesa"},
		{ID: "other-later", Home: "Mesa", StartAt: server.ParseTime("2026-11-28 12:00")},
		{ID: "other-sport", SportID: "soccer"},
	} {
		sportstest.CreateGame(t, server, options)
	}

	assert.Equal(t, []string{"opener", "other-soon", "finale"}, getGameIDs(fetchGameDay(server.CreateFan(), "football").Games))
}

func TestGameDayPollHasEachTeamsPreviousRank(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.RankTeams(t, server, 5, "Bayou", "Mesa", "Cardinals")
	sportstest.RankTeams(t, server, 6, "Mesa", "Cardinals")
	sportstest.RankTeams(t, server, 7, "Cardinals", "Mesa", "Bayou")

	poll := fetchGameDay(server.CreateFan(), "football").Polls[0]

	previousRanks := sliceutil.Map(poll.Rankings, func(ranking apitypes.TeamRanking) *int { return ranking.PreviousRank })
	assert.Equal(t, []*int{new(2), new(1), nil}, previousRanks)
}

func TestStaffSaveZeroValues(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})
	insider := server.CreateInsider()
	insider.Put("/games/game/override", servertest.Body{"status": "live", "homeScore": 6, "awayScore": 0, "clock": "8:42", "down": 2}).RequireSuccess()

	insider.Put("/games/game/override", servertest.Body{"status": "live", "homeScore": 0, "awayScore": 0}).RequireSuccess()

	game := fetchGame(insider, "game")
	assert.Zero(t, game.HomeScore)
	assert.Nil(t, game.Clock)
	assert.Nil(t, game.Down)
}

func TestFansCannotKeepScore(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})
	fan := server.CreatePremiumFan()

	fan.Put("/games/game/override", servertest.Body{"status": "final", "homeScore": 99, "awayScore": 0}).RequireProblem(http.StatusForbidden, "forbidden")
	fan.Delete("/games/game/override").RequireProblem(http.StatusForbidden, "forbidden")
}
