package home_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

const premiumBody = "Smith commits Friday"

func readFeed(client *servertest.Client) apitypes.HomeFeed {
	return servertest.Decode[apitypes.HomeFeed](client.Get("/home"))
}

func readFeaturedGameID(t *testing.T, client *servertest.Client) string {
	t.Helper()
	game := readFeed(client).Game
	require.NotNil(t, game)
	return game.ID
}

func publishPremiumItem(author *servertest.Client, kind, sportID string) apitypes.InsiderItem {
	return servertest.Decode[apitypes.InsiderItem](author.Post("/insider-items", servertest.Body{
		"kind": kind, "title": "A decision is close", "body": premiumBody, "sportId": sportID, "tag": "Recruiting", "premium": true,
	}))
}

func createGame(t *testing.T, server *servertest.Server, sportID, localTime string) string {
	t.Helper()
	return sportstest.CreateGame(t, server, sportstest.GameOptions{SportID: sportID, StartAt: server.ParseTime(localTime)}).ID
}

func createSoccerFan(server *servertest.Server) *servertest.Client {
	return server.CreateUser(testuser.Options{FavoriteSportIDs: []string{"soccer"}})
}

func TestEmptyDatabaseGivesEmptySections(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).CreateFan().Get("/home")

	assert.JSONEq(t, `{"shows": [], "posts": [], "articles": []}`, response.Body.String())
}

func TestGatedTextIsAbsentFromAFreeFansFeedHomeAndNotifications(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, fan := server.CreateInsider(), server.CreateFan()
	publishPremiumItem(insider, "post", "football")
	publishPremiumItem(insider, "article", "football")
	var notificationsJSON string
	require.NoError(t, server.DB.Raw("SELECT json_agg(notifications)::text FROM notifications").Scan(&notificationsJSON).Error)

	for _, text := range []string{fan.Get("/insider-items").Body.String(), fan.Get("/home").Body.String(), notificationsJSON} {
		assert.Contains(t, text, "A decision is close")
		assert.NotRegexp(t, "Smith|commits|Friday", text)
	}
}

func TestCachedItemsAreGatedPerViewer(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	member, fan := server.CreatePremiumFan(), server.CreateFan()
	publishPremiumItem(server.CreateInsider(), "post", "football")

	bodies := sliceutil.Map([]*servertest.Client{member, fan, member}, func(client *servertest.Client) *string {
		return readFeed(client).Posts[0].Body
	})

	assert.Equal(t, []*string{new(premiumBody), nil, new(premiumBody)}, bodies)
}

func TestItemsOfFavoriteSportsComeFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	for _, sportID := range []string{"soccer", "baseball", "football"} {
		publishPremiumItem(insider, "article", sportID)
	}

	sportIDs := sliceutil.Map(readFeed(createSoccerFan(server)).Articles, func(item apitypes.InsiderItem) string { return item.SportID })

	assert.Equal(t, []string{"soccer", "football", "baseball"}, sportIDs)
}

func TestUnpublishedItemIsLeftOut(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	item := publishPremiumItem(insider, "post", "football")

	insider.Delete("/insider-items/" + item.ID.String() + "/publication").RequireSuccess()

	assert.Empty(t, readFeed(insider).Posts)
}

func TestBlockedAuthorIsLeftOut(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, fan := server.CreateInsider(), server.CreateFan()
	publishPremiumItem(insider, "post", "football")

	fan.Put("/me/blocked-users/"+insider.UserID.String(), nil).RequireSuccess()

	assert.Empty(t, readFeed(fan).Posts)
}

func TestLiveGameComesBeforeAFavoriteSportsNextGame(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	createGame(t, server, "soccer", "2026-10-14 13:00")
	liveGame := sportstest.StartGame(t, server, createGame(t, server, "football", "2026-10-14 11:00"))

	assert.Equal(t, liveGame.ID, readFeaturedGameID(t, createSoccerFan(server)))
}

func TestFavoriteSportsGameLeadsOnlyWithinAWeek(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := createSoccerFan(server)
	footballGameID := createGame(t, server, "football", "2026-10-17 15:30")
	soccerGameID := createGame(t, server, "soccer", "2026-10-22 13:00")

	assert.Equal(t, footballGameID, readFeaturedGameID(t, fan))
	server.SetTime("2026-10-16 12:00")
	assert.Equal(t, soccerGameID, readFeaturedGameID(t, fan))
}

func TestGameWithoutATimeStaysFeaturedAllDay(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	game := sportstest.CreateGame(t, server, sportstest.GameOptions{StartAt: server.Clock.Now(), IsTimeTBA: true})

	server.SetTime("2026-10-14 21:00")

	assert.Equal(t, game.ID, readFeaturedGameID(t, server.CreateFan()))
}

func TestOffSeasonFeaturesTheLastResult(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.FinishGame(t, server, createGame(t, server, "football", "2026-09-26 15:30"), 21, 7)
	lastGame := sportstest.FinishGame(t, server, createGame(t, server, "football", "2026-10-03 15:30"), 10, 14)
	createGame(t, server, "football", "2026-10-10 15:30")

	assert.Equal(t, lastGame.ID, readFeaturedGameID(t, server.CreateFan()))
}

func TestOtherSchoolsGameIsNotFeatured(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.StartGame(t, server, sportstest.CreateGame(t, server, sportstest.GameOptions{Home: "Mesa", Away: "Bayou"}).ID)

	assert.Nil(t, readFeed(server.CreateFan()).Game)
}

func TestFeaturedGameComesWithItsForecast(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	forecast := sports.Forecast{
		GameID:    createGame(t, server, "football", "2026-10-17 15:30"),
		Weather:   sports.Weather{Condition: "rain", TemperatureF: 64},
		UpdatedAt: server.Clock.Now(),
	}
	require.NoError(t, sports.SaveForecasts(server.DB, forecast))

	assert.Equal(t, new(forecast.ToAPI()), readFeed(server.CreateFan()).Forecast)
}

func TestLiveShowReplacesTheNextShow(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	shows := sliceutil.Map([]string{"2026-10-14 13:00", "2026-10-14 14:00"}, func(localTime string) apitypes.Show {
		return servertest.Decode[apitypes.Show](insider.Post("/shows", servertest.Body{
			"title": localTime, "description": "", "startAt": server.ParseTime(localTime), "streamUrl": "https://cdn.example.com/live.m3u8",
		}))
	})
	readTitles := func() []string {
		return sliceutil.Map(readFeed(insider).Shows, func(show apitypes.Show) string { return show.Title })
	}

	assert.Equal(t, []string{shows[0].Title}, readTitles())
	insider.Post("/shows/"+shows[1].ID.String()+"/start", nil).RequireSuccess()
	assert.Equal(t, []string{shows[1].Title}, readTitles())
}
