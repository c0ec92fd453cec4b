package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const boardPath = "/boards/tailgate/threads"

type fixture struct {
	*servertest.Server
	t                 *testing.T
	author, moderator *servertest.Client
}

// targetKinds holds, by kind, how f.author creates a target and the path of its collection.
var targetKinds = map[apitypes.ReportTargetKind]struct {
	create func(fixture) uuid.UUID
	path   string
}{
	apitypes.ReportTargetKindThread:      {fixture.createThread, "/threads/"},
	apitypes.ReportTargetKindReply:       {fixture.createReply, "/replies/"},
	apitypes.ReportTargetKindChatMessage: {fixture.createChatMessage, "/chat-messages/"},
	apitypes.ReportTargetKindFanPhoto:    {fixture.createFanPhoto, "/fan-photos/"},
}

// newFixture makes the author an insider, who can host a show and so remove its messages.
func newFixture(t *testing.T) fixture {
	server := servertest.New(t, mediatest.WithStore(t))
	return fixture{Server: server, t: t, author: server.CreateInsider(), moderator: server.CreateModerator()}
}

// runForEachKind runs a subtest with one target of each kind.
func runForEachKind(t *testing.T, runTest func(t *testing.T, f fixture, kind apitypes.ReportTargetKind, targetID uuid.UUID)) {
	for kind, definition := range targetKinds {
		t.Run(string(kind), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			runTest(t, f, kind, definition.create(f))
		})
	}
}

func (f fixture) createThread() uuid.UUID {
	return servertest.Decode[apitypes.Thread](f.author.Post(boardPath, servertest.Body{"title": "Cheap jerseys", "body": "Buy now"})).ID
}

func (f fixture) createReply() uuid.UUID {
	return f.createReplyIn(f.createThread())
}

func (f fixture) createReplyIn(threadID uuid.UUID) uuid.UUID {
	return servertest.Decode[apitypes.Reply](f.author.Post("/threads/"+threadID.String()+"/replies", servertest.Body{"body": "Buy now"})).ID
}

func (f fixture) createChatMessage() uuid.UUID {
	input := servertest.Body{"title": "Walkthrough", "description": "", "startAt": "2026-10-16T19:00:00Z", "streamUrl": "https://video.example.com/live.m3u8"}
	showID := servertest.Decode[apitypes.Show](f.author.Post("/shows", input)).ID
	f.author.Post("/shows/"+showID.String()+"/start", nil).RequireSuccess()
	message, err := f.Shows.SendMessage(f.t.Context(), f.author.UserID, showID, apitypes.ChatMessageInput{Text: "Buy now", IdempotencyKey: "key"})
	require.NoError(f.t, err)
	return message.ID
}

func (f fixture) createFanPhoto() uuid.UUID {
	input := servertest.Body{"mediaId": mediatest.UploadPhoto(f.author).ID, "caption": "Buy now"}
	return servertest.Decode[apitypes.FanPhoto](f.author.Post("/fan-photos", input)).ID
}

func sendReport(reporter *servertest.Client, targetID uuid.UUID) *servertest.Response {
	return reporter.Post("/reports", servertest.Body{"targetId": targetID, "reason": "Spam"})
}

// reportAsNewFans returns the reporters.
func (f fixture) reportAsNewFans(targetID uuid.UUID, fanCount int) []*servertest.Client {
	reporters := make([]*servertest.Client, fanCount)
	for index := range reporters {
		reporters[index] = f.CreateFan()
		sendReport(reporters[index], targetID).RequireSuccess()
	}
	return reporters
}

func (f fixture) approveContent(targetID uuid.UUID) *servertest.Response {
	return f.moderator.Post("/moderation/targets/"+targetID.String()+"/approval", nil)
}

func (f fixture) removeContent(targetID uuid.UUID) *servertest.Response {
	return f.moderator.Post("/moderation/targets/"+targetID.String()+"/removal", nil)
}

func (f fixture) listQueue() []apitypes.ReportedContent {
	return servertest.Decode[apitypes.ReportedContentPage](f.moderator.Get("/moderation/reports")).Items
}

func (f fixture) getQueueCount() int {
	return servertest.Decode[apitypes.ModerationCounts](f.moderator.Get("/moderation/counts")).ReportedContentCount
}

func (f fixture) listBoardAsFan() []apitypes.Thread {
	return servertest.Decode[apitypes.ThreadPage](f.CreateFan().Get(boardPath)).Items
}

// listLogLines returns "kind: detail" for each action, newest first.
func (f fixture) listLogLines() []string {
	page := servertest.Decode[apitypes.ModeratorActionPage](f.moderator.Get("/moderation/actions"))
	return sliceutil.Map(page.Items, func(action apitypes.ModeratorAction) string { return action.Kind + ": " + action.Detail })
}
