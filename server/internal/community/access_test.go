package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

func listActiveTitles(t *testing.T, server *servertest.Server, viewer *servertest.Client, since time.Time) []string {
	t.Helper()
	user, err := profile.GetByID(server.DB, viewer.UserID)
	require.NoError(t, err)
	threads, err := server.Community.ListActiveThreads(t.Context(), user, since, 10)
	require.NoError(t, err)
	return sliceutil.Map(threads, func(thread community.ActiveThread) string { return thread.Title })
}

// assertThreadIsAbsent checks every read and write that could reveal the thread to the viewer.
func assertThreadIsAbsent(t *testing.T, server *servertest.Server, viewer *servertest.Client, thread apitypes.Thread, expectedStatus int) {
	t.Helper()
	assert.NotContains(t, viewer.Get("/boards").Body.String(), thread.Title)
	assert.NotContains(t, viewer.Get("/boards/"+thread.BoardID+"/threads").Body.String(), thread.Title)
	assert.Empty(t, listActiveTitles(t, server, viewer, thread.CreatedAt))
	responses := []*servertest.Response{
		viewer.Get(buildThreadPath(thread)),
		viewer.Get(buildThreadPath(thread) + "/replies"),
		viewer.Post(buildThreadPath(thread)+"/replies", servertest.Body{"body": "Hello"}),
	}
	assert.Equal(t, map[int]int{expectedStatus: len(responses)}, servertest.CountStatuses(responses))
	viewer.Put("/posts/"+thread.ID.String()+"/reactions/fire", nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAPremiumThreadIsAbsentForAFreeFan(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	thread := createThread(server.CreatePremiumFan(), premiumBoardID, "Smith commits Friday")

	assertThreadIsAbsent(t, server, server.CreateFan(), thread, http.StatusForbidden)
}

func TestAFreeFanCannotPostInAPremiumRoom(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	response := fan.Post("/boards/"+premiumBoardID+"/threads", servertest.Body{"title": "Any news?", "body": ""})

	response.RequireProblem(http.StatusForbidden, "premium_required")
}

func TestStaffReadPremiumRooms(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	createThread(server.CreatePremiumFan(), premiumBoardID, "Smith commits Friday")

	assert.Equal(t, []string{"Smith commits Friday"}, listTitles(server.CreateInsider(), premiumBoardID))
}

func TestAHiddenThreadIsAbsentForFans(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	thread := createThread(server.CreateFan(), freeBoardID, "Reported")

	moderatePost(t, server, thread.ID, community.HidePost)

	assertThreadIsAbsent(t, server, server.CreateFan(), thread, http.StatusNotFound)
	assert.True(t, getThread(server.CreateModerator(), thread).Hidden)
}

func TestARemovedThreadIsAbsentEvenForModerators(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	thread := createThread(server.CreateFan(), freeBoardID, "Reported")

	moderatePost(t, server, thread.ID, community.RemovePost)

	assertThreadIsAbsent(t, server, server.CreateModerator(), thread, http.StatusNotFound)
}

func TestABlockedUsersThreadIsAbsentForTheBlockerAlone(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, blocker := server.CreateFan(), server.CreateFan()
	thread := createThread(author, freeBoardID, "Hot take")

	blockUser(blocker, author)

	assertThreadIsAbsent(t, server, blocker, thread, http.StatusNotFound)
	assert.Equal(t, []string{"Hot take"}, listTitles(server.CreateFan(), freeBoardID))
}

func TestUnhidingStoresHiddenAsFalse(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	thread := createThread(fan, freeBoardID, "Reported")
	moderatePost(t, server, thread.ID, community.HidePost)

	moderatePost(t, server, thread.ID, community.UnhidePost)

	assert.Equal(t, []string{"Reported"}, listTitles(fan, freeBoardID))
}

func TestAWithdrawnReplyIsAbsentFromPagesAndQuotes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	viewer := server.CreateFan()
	actions := map[string]func(*servertest.Client, apitypes.Reply){
		"blocked": func(author *servertest.Client, _ apitypes.Reply) { blockUser(viewer, author) },
		"removed": func(_ *servertest.Client, reply apitypes.Reply) {
			moderatePost(t, server, reply.ID, community.RemovePost)
		},
		"deleted": func(author *servertest.Client, reply apitypes.Reply) {
			author.Delete("/replies/" + reply.ID.String()).RequireSuccess()
		},
	}
	for name, withdrawReply := range actions {
		author, thread := server.CreateFan(), createThread(viewer, freeBoardID, "Parking")
		quoted := createReply(author, thread, "Insult")
		quoteReply(viewer, quoted)

		withdrawReply(author, quoted)

		replies := listReplies(viewer, thread, "").Items
		require.Len(t, replies, 1, name)
		assert.Equal(t, &apitypes.ReplyQuote{ReplyID: quoted.ID}, replies[0].Quote, name)
		assert.Equal(t, http.StatusNotFound, viewer.Put("/posts/"+quoted.ID.String()+"/reactions/fire", nil).Code, name)
	}
}

func TestAReplyCannotQuoteAnotherThread(t *testing.T) {
	t.Parallel()
	member := servertest.New(t).CreatePremiumFan()
	premiumReply := createReply(member, createThread(member, premiumBoardID, "Visits"), "Smith commits Friday")
	freeThread := createThread(member, freeBoardID, "Parking")

	response := member.Post(buildThreadPath(freeThread)+"/replies", servertest.Body{"body": "Look", "quotedReplyId": premiumReply.ID})

	response.RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestActiveThreadsAreOrderedByRepliesInThePeriod(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	formerlyBusy, busy := createThread(fan, freeBoardID, "Formerly busy"), createThread(fan, freeBoardID, "Busy today")
	createThread(fan, freeBoardID, "Inactive")
	for range 3 {
		createReply(fan, formerlyBusy, "Old")
	}
	server.FakeClock.Advance(time.Hour)
	createReply(fan, busy, "New")
	createReply(fan, busy, "New")
	createReply(fan, formerlyBusy, "New")

	assert.Equal(t, []string{"Busy today", "Formerly busy"}, listActiveTitles(t, server, fan, server.Clock.Now()))
}

func TestGetPostDescribesAReply(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	reply := createReply(fan, createThread(server.CreateFan(), freeBoardID, "Parking"), "Lot C")

	post, err := community.GetPost(server.DB, reply.ID)

	require.NoError(t, err)
	assert.Equal(t, community.Post{
		ID: reply.ID, Kind: community.PostKindReply, AuthorID: &fan.UserID, ThreadID: reply.ThreadID, ThreadTitle: "Parking",
		BoardName: "The Tailgate", Body: "Lot C", MediaIDs: []uuid.UUID{}, CreatedAt: reply.CreatedAt,
	}, post)
}

func TestADeletedAccountsPostsRemainWithoutAnAuthor(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, viewer := server.CreateFan(), server.CreateFan()
	thread := createThread(author, freeBoardID, "Parking")
	createReply(author, thread, "Lot C")

	deleteProfile(t, server, author)

	assert.Nil(t, getThread(viewer, thread).Author)
	assert.Nil(t, listReplies(viewer, thread, "").Items[0].Author)
}

func TestDeletePostsOfDeletesThreadsAndReplies(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, other := server.CreateFan(), server.CreateFan()
	createThread(author, freeBoardID, "Deleted")
	keptThread := createThread(other, freeBoardID, "Kept thread")
	createReply(author, keptThread, "Deleted")
	moderatePost(t, server, createReply(author, keptThread, "Removed").ID, community.RemovePost)
	createReply(other, keptThread, "Kept")

	require.NoError(t, community.DeletePostsOf(server.DB, author.UserID))

	assert.Equal(t, []string{"Kept thread"}, listTitles(other, freeBoardID))
	assert.Equal(t, []string{"Kept"}, getBodies(listReplies(other, keptThread, "").Items))
	assert.Equal(t, 1, getThread(other, keptThread).ReplyCount)
}
