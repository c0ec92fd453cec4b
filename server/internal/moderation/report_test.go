package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

func TestAcceptance11ThreeReportsHideAThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.reportAsNewFans(f.createThread(), 3)

	assert.Empty(t, f.listBoardAsFan())
	assert.True(t, f.listQueue()[0].IsHidden)
}

func TestRepeatedReportCountsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	reporters := f.reportAsNewFans(threadID, 2)

	sendReport(reporters[0], threadID).RequireSuccess()

	assert.Len(t, f.listBoardAsFan(), 1)
	assert.Equal(t, 2, f.listQueue()[0].ReportCount)
}

func TestConcurrentReportsHideAThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	reporters := []*servertest.Client{f.CreateFan(), f.CreateFan(), f.CreateFan()}

	responses := servertest.RunConcurrently(9, func(index int) *servertest.Response { return sendReport(reporters[index%3], threadID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 9}, servertest.CountStatuses(responses))
	assert.Empty(t, f.listBoardAsFan())
}

func TestReportsOnAReplyDoNotHideItsThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.reportAsNewFans(f.createReply(), 3)

	assert.Len(t, f.listBoardAsFan(), 1)
}

func TestReportOfADeletedAccountDoesNotCountTowardHiding(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	f.reportAsNewFans(threadID, 1)[0].Delete("/me?deletePosts=false").RequireSuccess()

	f.reportAsNewFans(threadID, 2)

	assert.Len(t, f.listBoardAsFan(), 1)
}

func TestHiddenThreadStaysQueuedAfterItsReportersAreDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, reporter := range f.reportAsNewFans(f.createThread(), 3) {
		reporter.Delete("/me?deletePosts=true").RequireSuccess()
	}

	assert.Len(t, f.listQueue(), 1)
}

func TestOwnContentCannotBeReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, definition := range targetKinds {
		sendReport(f.author, definition.create(f)).RequireProblem(http.StatusBadRequest, "not_reportable")
	}
}

func TestContentOfABlockedUserCannotBeReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fan := f.CreateFan()
	require.NoError(t, f.DB.Exec("INSERT INTO user_blocks VALUES (?, ?, ?)", fan.UserID, f.author.UserID, f.Clock.Now()).Error)

	for _, definition := range targetKinds {
		sendReport(fan, definition.create(f)).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestFreeFanCannotReportAPremiumThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	thread := servertest.Decode[apitypes.Thread](f.author.Post("/boards/football/threads", servertest.Body{"title": "Practice notes", "body": ""}))

	sendReport(f.CreateFan(), thread.ID).RequireProblem(http.StatusNotFound, "not_found")
}

func TestGameThreadCannotBeReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	game := sportstest.CreateGame(t, f.Server, sportstest.GameOptions{Home: "Mesa", Away: "Bayou", StartAt: f.Clock.Now()})
	reply := servertest.Decode[apitypes.Reply](f.author.Post("/games/"+game.ID+"/thread/replies", servertest.Body{"body": "Kickoff"}))

	sendReport(f.CreateFan(), reply.ThreadID).RequireProblem(http.StatusBadRequest, "not_reportable")
}

func TestUnknownTargetIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, response := range []*servertest.Response{sendReport(f.author, uuid.New()), f.approveContent(uuid.New()), f.removeContent(uuid.Nil)} {
		response.RequireProblem(http.StatusNotFound, "not_found")
	}
}
