package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func TestQueueShowsTheContentWithItsReports(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, f fixture, kind apitypes.ReportTargetKind, targetID uuid.UUID) {
		reporters := f.reportAsNewFans(targetID, 2)

		queue := f.listQueue()

		require.Len(t, queue, 1)
		assert.Equal(t, kind, queue[0].Kind)
		assert.Equal(t, "Buy now", queue[0].Body)
		assert.Equal(t, f.author.Handle, queue[0].Author.Handle)
		assert.Equal(t, kind == apitypes.ReportTargetKindFanPhoto, len(queue[0].Media) == 1)
		assert.Equal(t, reporters[1].Handle, queue[0].Reports[1].Reporter.Handle)
		assert.Equal(t, 1, f.getQueueCount())
	})
}

func TestQueueListsFiveReportsAndCountsAll(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.reportAsNewFans(f.createReply(), 6)

	assert.Len(t, f.listQueue()[0].Reports, 5)
	assert.Equal(t, 6, f.listQueue()[0].ReportCount)
}

func TestQueueIsPagedLongestWaitingFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	laterID, earlierID := f.createThread(), f.createThread()
	f.reportAsNewFans(earlierID, 1)
	f.SetTime("2026-10-14 13:00")
	f.reportAsNewFans(laterID, 1)

	first := servertest.Decode[apitypes.ReportedContentPage](f.moderator.Get("/moderation/reports?limit=1"))
	second := servertest.Decode[apitypes.ReportedContentPage](f.moderator.Get("/moderation/reports?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []uuid.UUID{earlierID, laterID}, []uuid.UUID{first.Items[0].TargetID, second.Items[0].TargetID})
}

func TestContentDeletedByItsAuthorLeavesTheQueue(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, f fixture, kind apitypes.ReportTargetKind, targetID uuid.UUID) {
		f.reportAsNewFans(targetID, 1)

		f.author.Delete(targetKinds[kind].path + targetID.String()).RequireSuccess()

		assert.Empty(t, f.listQueue())
		assert.Zero(t, f.getQueueCount())
	})
}

func TestRemovalTakesContentFromFansAndTheQueue(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, f fixture, kind apitypes.ReportTargetKind, targetID uuid.UUID) {
		f.reportAsNewFans(targetID, 1)

		f.removeContent(targetID).RequireSuccess()

		sendReport(f.CreateFan(), targetID).RequireProblem(http.StatusNotFound, "not_found")
		assert.Zero(t, f.getQueueCount())
		assert.Regexp(t, "(?i)^remove"+string(kind)+": [^\n]+$", strings.Join(f.listLogLines(), "\n"))
	})
}

func TestRemovingAThreadTakesItsRepliesFromTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	f.reportAsNewFans(f.createReplyIn(threadID), 1)

	f.removeContent(threadID).RequireSuccess()

	assert.Zero(t, f.getQueueCount())
}

func TestApprovalRestoresAHiddenThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	f.reportAsNewFans(threadID, 3)

	f.approveContent(threadID).RequireSuccess()

	assert.Len(t, f.listBoardAsFan(), 1)
	assert.Empty(t, f.listQueue())
	assert.Equal(t, []string{"dismissReports: Cheap jerseys"}, f.listLogLines())
}

func TestDismissedReportCannotBeRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	reporter := f.reportAsNewFans(threadID, 1)[0]
	f.approveContent(threadID).RequireSuccess()

	sendReport(reporter, threadID).RequireProblem(http.StatusConflict, "already_reported")
}

func TestDismissedReportsDoNotCountTowardHiding(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	f.reportAsNewFans(threadID, 3)
	f.approveContent(threadID).RequireSuccess()

	f.reportAsNewFans(threadID, 2)

	assert.Len(t, f.listBoardAsFan(), 1)
}

func TestApprovalDoesNotUndoARemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	threadID := f.createThread()
	f.reportAsNewFans(threadID, 3)
	f.removeContent(threadID).RequireSuccess()

	f.approveContent(threadID).RequireProblem(http.StatusNotFound, "not_found")

	assert.Empty(t, f.listBoardAsFan())
}

func TestApprovalNeedsAnOpenReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.approveContent(f.createThread()).RequireProblem(http.StatusConflict, "reports_closed")
}

func TestModerationIsForModeratorsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := uuid.NewString()
	pathsByMethod := map[string][]string{
		http.MethodGet:    {"counts", "reports", "mutes", "mutes/" + id, "blocked-terms", "actions"},
		http.MethodPost:   {"targets/" + id + "/approval", "targets/" + id + "/removal", "blocked-terms"},
		http.MethodPut:    {"mutes/" + id},
		http.MethodDelete: {"mutes/" + id, "blocked-terms/scalper"},
	}

	for method, paths := range pathsByMethod {
		for _, path := range paths {
			f.author.Send(method, "/moderation/"+path, nil).RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}
