package show_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const (
	streamURL = "https://video.example.com/live.m3u8"
	replayURL = "https://video.example.com/replay.mp4"
)

// fixture is a server with one show.
type fixture struct {
	*servertest.Server
	host *servertest.Client
	show apitypes.Show
	path string
}

func buildShowInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{"title": "Friday Walkthrough", "description": "", "startAt": "2026-10-16T19:00:00Z", "streamUrl": streamURL}
	maps.Copy(input, overrides)
	return input
}

func scheduleShow(server *servertest.Server, overrides servertest.Body) fixture {
	host := server.CreateInsider()
	show := servertest.Decode[apitypes.Show](host.Post("/shows", buildShowInput(overrides)))
	return fixture{Server: server, host: host, show: show, path: "/shows/" + show.ID.String()}
}

func (f fixture) startShow() fixture {
	f.host.Post(f.path+"/start", nil).RequireSuccess()
	return f
}

func (f fixture) endShow() fixture {
	f.host.Post(f.path+"/end", nil).RequireSuccess()
	return f
}

func createLiveShow(t *testing.T, options ...servertest.Option) fixture {
	return scheduleShow(servertest.New(t, options...), nil).startShow()
}

func (f fixture) getShowAsFan() apitypes.Show {
	return servertest.Decode[apitypes.Show](f.CreateFan().Get(f.path))
}

func (f fixture) listShowsAsFan() apitypes.ShowListing {
	return servertest.Decode[apitypes.ShowListing](f.CreateFan().Get("/shows"))
}

func (f fixture) listActionKinds(t *testing.T) (kinds []string) {
	require.NoError(t, f.DB.Model(&moderatorlog.Action{}).Pluck("kind", &kinds).Error)
	return kinds
}

func getTitles(shows []apitypes.Show) []string {
	return sliceutil.Map(shows, func(show apitypes.Show) string { return show.Title })
}

func TestListingGroupsShowsByState(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	scheduleShow(f.Server, servertest.Body{"title": "Later show", "startAt": "2026-10-20T19:00:00Z"})
	scheduleShow(f.Server, servertest.Body{"title": "Sooner show"})
	scheduleShow(f.Server, servertest.Body{"title": "Without replay"}).startShow().endShow()
	ended := scheduleShow(f.Server, servertest.Body{"title": "With replay"}).startShow().endShow()
	ended.host.Put(ended.path+"/replay", servertest.Body{"replayUrl": replayURL}).RequireSuccess()

	listing := f.listShowsAsFan()

	assert.Equal(t, []string{"Friday Walkthrough"}, getTitles(listing.LiveShows))
	assert.Equal(t, []string{"Sooner show", "Later show"}, getTitles(listing.UpcomingShows))
	assert.Equal(t, []string{"With replay"}, getTitles(listing.Items))
}

func TestFeaturedShowsAreLiveOnesAndTheNext(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	scheduleShow(f.Server, servertest.Body{"title": "Later show", "startAt": "2026-10-20T19:00:00Z"})
	scheduleShow(f.Server, servertest.Body{"title": "Sooner show"})

	featured, err := f.Shows.ListFeaturedShows(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []string{"Friday Walkthrough", "Sooner show"}, getTitles(featured))
}

func TestOverdueShowIsListedOnlyForItsManagers(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)
	listManaged := func(user *servertest.Client) []apitypes.Show {
		return servertest.Decode[apitypes.ShowListing](user.Get("/managed-shows")).UpcomingShows
	}

	f.SetTime("2026-10-16 17:01")

	assert.Empty(t, f.listShowsAsFan().UpcomingShows)
	assert.Empty(t, listManaged(f.CreateInsider()))
	assert.Len(t, listManaged(f.host), 1)
	assert.Len(t, listManaged(f.CreateModerator()), 1)
}

func TestFansGetTheStreamOnlyWhileLive(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)

	assert.Nil(t, f.getShowAsFan().StreamURL)
	assert.Equal(t, new(streamURL), f.startShow().getShowAsFan().StreamURL)
	assert.Nil(t, f.endShow().getShowAsFan().StreamURL)
}

func TestSchedulingRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider()
	overridesByCode := map[apitypes.ProblemCode][]servertest.Body{
		"invalid_request":   {{"title": " abc "}, {"streamUrl": "http://video.example.com/a"}, {"streamUrl": "//example.com"}, {"startAt": "Friday"}},
		"show_time_invalid": {{"startAt": "2026-10-13T19:00:00Z"}, {"startAt": "0001-01-01T00:00:00Z"}, {"startAt": "2028-01-01T00:00:00Z"}},
	}

	for expectedCode, cases := range overridesByCode {
		for _, overrides := range cases {
			insider.Post("/shows", buildShowInput(overrides)).RequireProblem(http.StatusBadRequest, expectedCode)
		}
	}
}

func TestSchedulingHonorsIdempotencyKey(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key-1")

	first := servertest.Decode[apitypes.Show](insider.Post("/shows", buildShowInput(nil)))
	second := servertest.Decode[apitypes.Show](insider.Post("/shows", buildShowInput(nil)))

	assert.Equal(t, first, second)
}

func TestIdempotencyKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key-1")
	insider.Post("/shows", buildShowInput(nil)).RequireSuccess()

	insider.Post("/shows", buildShowInput(servertest.Body{"startAt": "2026-10-16T20:00:00Z"})).RequireProblem(http.StatusConflict, "already_created")
}

func TestFansAndOtherInsidersCannotChangeShow(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)

	for _, user := range []*servertest.Client{f.CreateFan(), f.CreateInsider()} {
		for _, response := range []*servertest.Response{
			user.Put(f.path, buildShowInput(nil)), user.Delete(f.path), user.Post(f.path+"/start", nil),
			user.Post(f.path+"/end", nil), user.Put(f.path+"/replay", servertest.Body{}),
		} {
			response.RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}

func TestModeratorEndingAnotherHostsShowIsRecorded(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)

	f.CreateModerator().Post(f.path+"/end", nil).RequireSuccess()

	assert.Equal(t, []string{"endShow"}, f.listActionKinds(t))
}

func TestStateChangesOutOfOrderAreRefused(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)

	f.host.Post(f.path+"/end", nil).RequireProblem(http.StatusConflict, "show_not_started")
	f.startShow()
	f.host.Delete(f.path).RequireProblem(http.StatusConflict, "show_started")
	f.host.Put(f.path+"/replay", servertest.Body{"replayUrl": replayURL}).RequireProblem(http.StatusConflict, "show_not_ended")
	f.endShow()
	f.host.Post(f.path+"/start", nil).RequireProblem(http.StatusConflict, "show_ended")
}

func TestGoingLiveNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)

	responses := servertest.RunConcurrently(3, func(int) *servertest.Response { return f.host.Post(f.path+"/start", nil) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 3}, servertest.CountStatuses(responses))
	var notifications []notification.Notification
	require.NoError(t, f.DB.Find(&notifications).Error)
	require.Len(t, notifications, 1)
	assert.Nil(t, notifications[0].UserID)
	assert.Equal(t, f.path, "/"+notifications[0].Path)
}

func TestEditingLiveShowKeepsItsActualStart(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	f.FakeClock.Advance(time.Hour)

	f.host.Put(f.path, buildShowInput(servertest.Body{"title": "Renamed show"})).RequireSuccess()

	edited := f.getShowAsFan()
	assert.Equal(t, "Renamed show", edited.Title)
	assert.Equal(t, f.ParseTime(servertest.StartTime), edited.StartAt)
}

func TestCanceledShowIsNotFound(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)

	f.host.Delete(f.path).RequireSuccess()

	f.host.Get(f.path).RequireProblem(http.StatusNotFound, "not_found")
	f.host.Get(f.path+"/messages").RequireProblem(http.StatusNotFound, "not_found")
}

func TestReplayCanBeTakenDown(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t).endShow()
	f.host.Put(f.path+"/replay", servertest.Body{"replayUrl": replayURL}).RequireSuccess()

	f.host.Put(f.path+"/replay", servertest.Body{}).RequireSuccess()

	assert.Nil(t, f.getShowAsFan().ReplayURL)
}
