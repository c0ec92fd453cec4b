package news_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const (
	itemTitle = "A decision is close"
	itemBody  = "Smith commits Friday"
	audioURL  = "https://cdn.example.com/episode.m4a"
)

func buildInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{"title": itemTitle, "body": itemBody, "sportId": "football", "tag": "Recruiting", "premium": false}
	maps.Copy(input, overrides)
	return input
}

func publishItem(author *servertest.Client, overrides servertest.Body) apitypes.InsiderItem {
	return servertest.Decode[apitypes.InsiderItem](author.Post("/insider-items", buildInput(overrides)))
}

func getItemURL(item apitypes.InsiderItem) string {
	return "/insider-items/" + item.ID.String()
}

func readItem(client *servertest.Client, item apitypes.InsiderItem) apitypes.InsiderItem {
	return servertest.Decode[apitypes.InsiderItem](client.Get(getItemURL(item)))
}

func readPage(client *servertest.Client, path string) apitypes.InsiderItemPage {
	return servertest.Decode[apitypes.InsiderItemPage](client.Get(path))
}

func getIDs(items ...apitypes.InsiderItem) []uuid.UUID {
	return sliceutil.Map(items, func(item apitypes.InsiderItem) uuid.UUID { return item.ID })
}

func TestFreeFanGetsOnlyTheTeaserOfEachPremiumKind(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	insider, fan := server.CreateInsider(), server.CreateFan()

	for _, overrides := range []servertest.Body{
		{"kind": "post"},
		{"kind": "article", "coverMediaId": mediatest.UploadPhoto(insider).ID},
		{"kind": "podcast", "mediaUrl": audioURL, "durationSec": 90},
	} {
		overrides["premium"] = true
		item := publishItem(insider, overrides)

		expected := apitypes.InsiderItem{
			ID: item.ID, Kind: item.Kind, Title: itemTitle, Author: item.Author, SportID: "football", Tag: "Recruiting",
			Premium: true, Locked: true, Published: true, PublishedAt: item.PublishedAt, CoverScene: item.CoverScene,
		}
		assert.Equal(t, expected, readItem(fan, item))
		assert.Equal(t, expected, readPage(fan, "/insider-items").Items[0])
	}
}

func TestMembersAndStaffReadPremiumBodies(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	item := publishItem(server.CreateInsider(), servertest.Body{"premium": true})

	for _, reader := range []*servertest.Client{server.CreatePremiumFan(), server.CreateInsider(), server.CreateModerator()} {
		assert.Equal(t, new(itemBody), readItem(reader, item).Body)
	}
}

func TestLapsedSubscriptionLocksPremiumItems(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	member := server.CreatePremiumFan()
	item := publishItem(server.CreateInsider(), servertest.Body{"premium": true})

	server.SetTime("2028-01-01 12:00")

	assert.True(t, readItem(member, item).Locked)
}

func TestListHoldsAPlainExcerptAndDetailTheWholeBody(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	body := "## Heading\n\n> Quote\n- " + strings.Repeat("🔥", 400)
	item := publishItem(server.CreateInsider(), servertest.Body{"body": body})

	assert.Equal(t, new("Heading Quote "+strings.Repeat("🔥", 265)+"…"), readPage(fan, "/insider-items").Items[0].Body)
	assert.Equal(t, &body, readItem(fan, item).Body)
}

func TestReadingTimeRoundsUp(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()

	item := publishItem(insider, servertest.Body{"kind": "article", "body": strings.Repeat("word ", 401)})

	assert.Equal(t, new(3), item.ReadingMinutes)
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	recruiting := publishItem(insider, nil)
	portal := publishItem(insider, servertest.Body{"tag": "Portal", "sportId": "baseball"})
	article := publishItem(insider, servertest.Body{"kind": "article", "tag": "Portal"})

	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                            getIDs(article, portal, recruiting),
		"kind=post":                   getIDs(portal, recruiting),
		"sportId=baseball":            getIDs(portal),
		"tag=PORTAL&sportId=football": getIDs(article),
		"sportId=curling":             {},
	} {
		assert.Equal(t, expectedIDs, getIDs(readPage(insider, "/insider-items?"+query).Items...), query)
	}
}

func TestSecondPageContinuesAmongItemsOfOneInstant(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	oldest := publishItem(insider, nil)
	publishItem(insider, nil)

	cursor := readPage(insider, "/insider-items?limit=1").NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, getIDs(oldest), getIDs(readPage(insider, "/insider-items?cursor="+*cursor).Items...))
}

func TestTagsAreListedOnceByUse(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	assert.JSONEq(t, `{"items": []}`, insider.Get("/insider-tags").Body.String())
	for _, tag := range []string{"Injuries", "Portal", "portal", "Portal"} {
		publishItem(insider, servertest.Body{"tag": tag})
	}

	assert.JSONEq(t, `{"items": ["Portal", "Injuries"]}`, insider.Get("/insider-tags").Body.String())
}

func TestBlockedAuthorsItemsAreHidden(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, fan := server.CreateInsider(), server.CreateFan()
	item := publishItem(insider, nil)

	fan.Put("/me/blocked-users/"+insider.UserID.String(), nil).RequireSuccess()

	assert.Empty(t, readPage(fan, "/insider-items").Items)
	fan.Get(getItemURL(item)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestItemOutlastsItsAuthor(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	item := publishItem(server.CreateInsider(), nil)

	require.NoError(t, server.DB.Exec("DELETE FROM profiles").Error)

	assert.Nil(t, readItem(server.CreateFan(), item).Author)
}

func TestListPublishedSinceReturnsLaterItemsAsTheViewerSeesThem(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, fan := server.CreateInsider(), server.CreateFan()
	since := publishItem(insider, nil).PublishedAt
	server.FakeClock.Advance(time.Minute)
	laterItem := publishItem(insider, servertest.Body{"premium": true})
	viewer, err := profile.GetByID(server.DB, fan.UserID)
	require.NoError(t, err)

	items, err := server.News.ListPublishedSince(t.Context(), viewer, since, 10)

	require.NoError(t, err)
	require.Equal(t, getIDs(laterItem), getIDs(items...))
	assert.Nil(t, items[0].Body)
}
