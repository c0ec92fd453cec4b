package community_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

func createNumberedReplies(author *servertest.Client, replyCount int) apitypes.Thread {
	thread := createThread(author, freeBoardID, "Roll call")
	for index := range replyCount {
		createReply(author, thread, strconv.Itoa(index+1))
	}
	return thread
}

func TestRepliesPageForwardFromTheFirst(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	thread := createNumberedReplies(fan, 4)

	firstPage := listReplies(fan, thread, "limit=2")
	lastPage := listReplies(fan, thread, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"1", "2", "3", "4"}, getBodies(append(firstPage.Items, lastPage.Items...)))
	assert.Nil(t, firstPage.PreviousCursor)
	assert.Nil(t, lastPage.NextCursor)
}

func TestRepliesPageBackwardFromTheLatest(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	thread := createNumberedReplies(fan, 3)

	lastPage := listReplies(fan, thread, "limit=2&backward=true")
	firstPage := listReplies(fan, thread, "limit=2&backward=true&cursor="+*lastPage.PreviousCursor)

	assert.Equal(t, []string{"1", "2", "3"}, getBodies(append(firstPage.Items, lastPage.Items...)))
	assert.Nil(t, firstPage.PreviousCursor)
	assert.Equal(t, lastPage.Items, listReplies(fan, thread, "cursor="+*firstPage.NextCursor).Items)
}

func TestAMalformedReplyCursorIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	path := buildThreadPath(createThread(fan, freeBoardID, "Parking")) + "/replies?cursor="

	for _, cursor := range []string{"abc", "99999999999999999999"} {
		fan.Get(path+cursor).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestConcurrentRetriesCreateOneReply(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	thread := createThread(fan, freeBoardID, "Parking")

	responses := servertest.RunConcurrently(4, func(int) *servertest.Response {
		return fan.WithHeader("Idempotency-Key", "draft-1").Post(buildThreadPath(thread)+"/replies", servertest.Body{"body": "Lot C"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Equal(t, 1, getThread(fan, thread).ReplyCount)
}

func TestAQuoteFollowsAnEdit(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	thread := createThread(fan, freeBoardID, "Parking")
	quoted := createReply(fan, thread, "Lot C")
	quoteReply(fan, quoted)

	fan.Put("/replies/"+quoted.ID.String(), servertest.Body{"body": "Lot D"}).RequireSuccess()

	expectedQuote := &apitypes.ReplyQuote{ReplyID: quoted.ID, Author: quoted.Author, Excerpt: new("Lot D")}
	assert.Equal(t, expectedQuote, listReplies(fan, thread, "").Items[1].Quote)
}

func TestTheReplyCountChangesOncePerRemoval(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	thread := createNumberedReplies(fan, 1)
	reply := createReply(fan, thread, "Reported")

	moderatePost(t, server, reply.ID, community.RemovePost)
	moderatePost(t, server, reply.ID, community.RemovePost)
	assert.Equal(t, 1, getThread(fan, thread).ReplyCount)
}

func TestAReactionCountsOncePerFan(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan, other := server.CreateFan(), server.CreateFan()
	thread := createThread(fan, freeBoardID, "Parking")
	path := "/posts/" + thread.ID.String() + "/reactions/fire"

	for _, client := range []*servertest.Client{fan, fan, other} {
		client.Put(path, nil).RequireSuccess()
	}

	assert.Equal(t, []apitypes.ReactionCount{{Emoji: "fire", Count: 2, Reacted: true}}, getThread(fan, thread).Reactions)
}

func TestDeletingAReactionKeepsThoseOfOthers(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	thread := createThread(fan, freeBoardID, "Parking")
	path := "/posts/" + createReply(fan, thread, "Lot C").ID.String() + "/reactions/clap"
	fan.Put(path, nil).RequireSuccess()
	server.CreateFan().Put(path, nil).RequireSuccess()

	fan.Delete(path).RequireSuccess()

	assert.Equal(t, []apitypes.ReactionCount{{Emoji: "clap", Count: 1}}, listReplies(fan, thread, "").Items[0].Reactions)
}

func listNotifications(t *testing.T, server *servertest.Server, recipient *servertest.Client) []notification.Notification {
	t.Helper()
	var notifications []notification.Notification
	require.NoError(t, server.DB.Select("topic", "title", "body", "path").Find(&notifications, "user_id = ?", recipient.UserID).Error)
	return notifications
}

func TestAReplyNotifiesTheThreadAuthorAndTheQuotedAuthor(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	threadAuthor, quotedAuthor, replier := server.CreateFan(), server.CreateFan(), server.CreateFan()

	reply := quoteReply(replier, createReply(quotedAuthor, createThread(threadAuthor, freeBoardID, "Parking"), "Lot C"))

	expected := notification.Notification{
		Topic: "replies", Title: replier.Handle + " replied to you", Body: "Agreed",
		Path: "threads/" + reply.ThreadID.String() + "?cursor=" + reply.Cursor,
	}
	assert.Contains(t, listNotifications(t, server, threadAuthor), expected)
	assert.Equal(t, []notification.Notification{expected}, listNotifications(t, server, quotedAuthor))
}

func TestAReplySkipsARecipientWhoIsBeingDeleted(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreateFan()
	thread := createThread(author, freeBoardID, "Parking")
	deletion := server.DB.Begin()
	defer deletion.Rollback()
	// DELETE holds this lock while its foreign key action waits for the thread.
	require.NoError(t, deletion.Exec("SELECT FROM profiles WHERE id = ? FOR UPDATE", author.UserID).Error)

	createReply(server.CreateFan(), thread, "Lot C")

	assert.Empty(t, listNotifications(t, server, author))
}

func TestAReplyNotificationIsDeletedWithItsAuthor(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, replier := server.CreateFan(), server.CreateFan()
	createReply(replier, createThread(author, freeBoardID, "Parking"), "Lot C")

	replier.Delete("/me?deletePosts=false").RequireSuccess()

	assert.Empty(t, listNotifications(t, server, author))
}

func TestAPremiumReplyNotificationHoldsNoPostText(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreatePremiumFan()

	createReply(server.CreateInsider(), createThread(author, premiumBoardID, "Smith visit"), "Smith commits Friday")

	notifications := listNotifications(t, server, author)
	require.Len(t, notifications, 1)
	assert.NotContains(t, notifications[0].Title+notifications[0].Body, "Smith")
}

func TestNobodyIsNotifiedOfTheirOwnReplyOrOneTheyCannotRead(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, blocked := server.CreatePremiumFan(), server.CreatePremiumFan()
	thread := createThread(author, premiumBoardID, "Visits")
	blockUser(author, blocked)

	createReply(author, thread, "By the author")
	createReply(blocked, thread, "By a blocked user")
	updateProfile(t, server, author, "premium_until", nil)
	createReply(server.CreatePremiumFan(), thread, "After the subscription lapsed")

	assert.Empty(t, listNotifications(t, server, author))
}

func TestTheJobCreatesOneThreadPerImminentUniversityGame(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{})
	sportstest.CreateGame(t, server, sportstest.GameOptions{Home: "Mesa", Away: "Bayou"})
	sportstest.CreateGame(t, server, sportstest.GameOptions{Away: "Harbor", StartAt: server.Clock.Now().Add(49 * time.Hour)})

	server.RunJobs()
	server.RunJobs()

	assert.Equal(t, []string{"Lakeview at Cardinals"}, listTitles(server.CreateFan(), "game-threads"))
}

func TestConcurrentFirstRepliesCreateOneGameThread(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	game := sportstest.CreateGame(t, server, sportstest.GameOptions{Home: "Mesa", Away: "Bayou"})
	fans := []*servertest.Client{server.CreateFan(), server.CreateFan(), server.CreateFan()}

	servertest.RunConcurrently(len(fans), func(index int) *servertest.Response {
		return fans[index].Post("/games/"+game.ID+"/thread/replies", servertest.Body{"body": "Upset alert"})
	})

	threads := listThreads(fans[0], "/boards/game-threads/threads")
	require.Len(t, threads, 1)
	assert.Equal(t, len(fans), threads[0].ReplyCount)
}

func TestTheGamePageShowsTheNewestReplyFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan, path := server.CreateFan(), "/games/"+sportstest.CreateGame(t, server, sportstest.GameOptions{}).ID+"/thread"
	require.Empty(t, servertest.Decode[apitypes.GameThread](fan.Get(path)).LatestReplies)

	fan.Post(path+"/replies", servertest.Body{"body": "Kickoff"}).RequireSuccess()
	fan.Post(path+"/replies", servertest.Body{"body": "Touchdown"}).RequireSuccess()

	assert.Equal(t, []string{"Touchdown", "Kickoff"}, getBodies(servertest.Decode[apitypes.GameThread](fan.Get(path)).LatestReplies))
}

func TestAnUnknownGameHasNoThread(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	fan.Get("/games/unknown/thread").RequireProblem(http.StatusNotFound, "not_found")
	fan.Post("/games/unknown/thread/replies", servertest.Body{"body": "Hello"}).RequireProblem(http.StatusNotFound, "not_found")
}
