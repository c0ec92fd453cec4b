package community_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/textfilter"
)

const freeThreadsPath = "/boards/" + freeBoardID + "/threads"

func TestAFreeFanHasFiveOpenAndFiveLockedBoards(t *testing.T) {
	t.Parallel()
	namesByLock := map[bool][]string{}

	for _, board := range servertest.Decode[apitypes.BoardList](servertest.New(t).CreateFan().Get("/boards")).Items {
		namesByLock[board.Locked] = append(namesByLock[board.Locked], board.Name)
	}

	assert.Equal(t, map[bool][]string{
		false: {"The Tailgate", "Game Threads", "Trash Talk", "Film Review", "Ticket Exchange"},
		true:  {"Football", "Men's Basketball", "Women's Basketball", "Baseball", "Recruiting & Portal"},
	}, namesByLock)
}

func TestAReplyMovesItsThreadToTheTop(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	older := createThread(fan, freeBoardID, "Older")
	createThread(fan, freeBoardID, "Newer")
	server.FakeClock.Advance(time.Minute)

	createReply(fan, older, "Bump")

	assert.Equal(t, []string{"Older", "Newer"}, listTitles(fan, freeBoardID))
	assert.Equal(t, "Older", getBoard(fan, freeBoardID).LatestThread.Title)
}

func TestThreadLengthsCountCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	testCases := []struct {
		name, title, body string
		expectedStatus    int
	}{
		{"title of 120 emoji", strings.Repeat("🔥", 120), "", http.StatusCreated},
		{"title of 121 emoji", strings.Repeat("🔥", 121), "", http.StatusBadRequest},
		{"title of 4 letters and spaces", "  Four  ", "", http.StatusBadRequest},
		{"body of 5000 emoji", "Title", strings.Repeat("🔥", 5000), http.StatusCreated},
		{"body of 5001 emoji", "Title", strings.Repeat("🔥", 5001), http.StatusBadRequest},
	}
	for _, testCase := range testCases {
		response := fan.Post(freeThreadsPath, servertest.Body{"title": testCase.title, "body": testCase.body})

		assert.Equal(t, testCase.expectedStatus, response.Code, testCase.name)
	}
}

func TestOnlyDiscussionBoardsTakeNewThreads(t *testing.T) {
	t.Parallel()
	fan, body := servertest.New(t).CreateFan(), servertest.Body{"title": "Two seats", "body": ""}

	fan.Post("/boards/ticket-exchange/threads", body).RequireProblem(http.StatusBadRequest, "invalid_request")
	fan.Post("/boards/game-threads/threads", body).RequireProblem(http.StatusBadRequest, "invalid_request")
	fan.Post("/boards/unknown/threads", body).RequireProblem(http.StatusNotFound, "not_found")
}

func TestConcurrentRetriesCreateOneThread(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	body := servertest.Body{"title": "Parking", "body": "", "mediaIds": []uuid.UUID{mediatest.UploadPhoto(fan).ID}}

	responses := servertest.RunConcurrently(4, func(int) *servertest.Response {
		return fan.WithHeader("Idempotency-Key", "draft-1").Post(freeThreadsPath, body)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Equal(t, []string{"Parking"}, listTitles(fan, freeBoardID))
}

func TestChangedTextUnderAUsedKeyIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan().WithHeader("Idempotency-Key", "draft-1")
	thread := createThread(fan, freeBoardID, "Parking")
	createReply(fan, thread, "Lot C")

	fan.Post(freeThreadsPath, servertest.Body{"title": "Parking", "body": "Changed"}).RequireProblem(http.StatusConflict, "already_posted")
	fan.Post(buildThreadPath(thread)+"/replies", servertest.Body{"body": "Lot D"}).RequireProblem(http.StatusConflict, "already_posted")
}

// sendEveryTextWrite creates a thread and a reply, runs prepare, and then sends text through each way of posting it.
func sendEveryTextWrite(fan *servertest.Client, text string, prepare func()) []*servertest.Response {
	thread := createThread(fan, freeBoardID, "Parking")
	reply := createReply(fan, thread, "Lot C")
	prepare()
	return []*servertest.Response{
		fan.Post(freeThreadsPath, servertest.Body{"title": text, "body": ""}),
		fan.Put(buildThreadPath(thread), servertest.Body{"title": "Parking", "body": text}),
		fan.Post(buildThreadPath(thread)+"/replies", servertest.Body{"body": text}),
		fan.Put("/replies/"+reply.ID.String(), servertest.Body{"body": text}),
		fan.Post("/ticket-listings", servertest.Body{"gameId": "game", "section": "114", "quantity": 2, "faceValueNote": text}),
	}
}

func TestAMutedFanCannotPostOrEdit(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()

	responses := sendEveryTextWrite(fan, "Go Cards", func() {
		updateProfile(t, server, fan, "muted_until", server.Clock.Now().Add(time.Hour))
	})

	for _, response := range responses {
		response.RequireProblem(http.StatusForbidden, "muted")
	}
}

func TestBlockedTermsAreRefusedInPostsAndEdits(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	responses := sendEveryTextWrite(server.CreateFan(), "Ask my Scalper", func() {
		require.NoError(t, server.DB.Create(&textfilter.BlockedTerm{Term: "scalper"}).Error)
	})

	for _, response := range responses {
		response.RequireProblem(http.StatusBadRequest, "blocked_term")
	}
}

func TestOnlyTheAuthorEditsOrDeletesAPost(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author, other := server.CreateFan(), server.CreateFan()
	thread := createThread(author, freeBoardID, "Parking")
	replyPath := "/replies/" + createReply(author, thread, "Lot C").ID.String()

	other.Put(buildThreadPath(thread), servertest.Body{"title": "Changed", "body": ""}).RequireProblem(http.StatusForbidden, "forbidden")
	other.Delete(buildThreadPath(thread)).RequireProblem(http.StatusForbidden, "forbidden")
	other.Put(replyPath, servertest.Body{"body": "Changed"}).RequireProblem(http.StatusForbidden, "forbidden")
	other.Delete(replyPath).RequireProblem(http.StatusForbidden, "forbidden")
}

func createThreadWithPhoto(author *servertest.Client) apitypes.Thread {
	body := servertest.Body{"title": "The view", "body": "From 114", "mediaIds": []uuid.UUID{mediatest.UploadPhoto(author).ID}}
	return servertest.Decode[apitypes.Thread](author.Post(freeThreadsPath, body))
}

func TestAnEditCanEmptyTheBodyAndKeepsTheAttachments(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	thread := createThreadWithPhoto(fan)

	fan.Put(buildThreadPath(thread), servertest.Body{"title": "The view", "body": ""}).RequireSuccess()

	edited := getThread(fan, thread)
	assert.Empty(t, edited.Body)
	assert.NotNil(t, edited.EditedAt)
	assert.Len(t, edited.Media, 1)
}

func TestAnEditCanAddAPhoto(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	thread := createThreadWithPhoto(fan)
	mediaIDs := []uuid.UUID{thread.Media[0].ID, mediatest.UploadPhoto(fan).ID}

	fan.Put(buildThreadPath(thread), servertest.Body{"title": "The view", "body": "", "mediaIds": mediaIDs}).RequireSuccess()

	assert.Len(t, getThread(fan, thread).Media, 2)
}

func TestARefusedEditKeepsTheAttachments(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	thread := createThreadWithPhoto(fan)
	photoAndClipIDs := []uuid.UUID{thread.Media[0].ID, mediatest.UploadClip(fan).ID}

	fan.Put(buildThreadPath(thread), servertest.Body{"title": "The view", "body": "", "mediaIds": photoAndClipIDs}).
		RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, thread.Media, getThread(fan, thread).Media)
}

func TestAttachmentsStopBeingServedWithTheirPost(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	fan := server.CreateFan()
	actions := map[string]func(apitypes.Thread){
		"deleted": func(thread apitypes.Thread) { fan.Delete(buildThreadPath(thread)).RequireSuccess() },
		"removed": func(thread apitypes.Thread) { moderatePost(t, server, thread.ID, community.RemovePost) },
		"edited out": func(thread apitypes.Thread) {
			fan.Put(buildThreadPath(thread), servertest.Body{"title": "The view", "body": "", "mediaIds": []string{}}).RequireSuccess()
		},
		"deleted with every post": func(apitypes.Thread) { require.NoError(t, community.DeletePostsOf(server.DB, fan.UserID)) },
	}
	for name, runAction := range actions {
		thread := createThreadWithPhoto(fan)
		fan.Get(thread.Media[0].URL).RequireSuccess()

		runAction(thread)

		assert.Equal(t, http.StatusNotFound, fan.Get(thread.Media[0].URL).Code, name)
	}
}
