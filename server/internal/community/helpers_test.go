package community_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const (
	freeBoardID    = "tailgate"
	premiumBoardID = "recruiting"
)

func buildThreadPath(thread apitypes.Thread) string {
	return "/threads/" + thread.ID.String()
}

func createThread(author *servertest.Client, boardID, title string) apitypes.Thread {
	body := servertest.Body{"title": title, "body": "Body of " + title}
	return servertest.Decode[apitypes.Thread](author.Post("/boards/"+boardID+"/threads", body))
}

func getThread(viewer *servertest.Client, thread apitypes.Thread) apitypes.Thread {
	return servertest.Decode[apitypes.Thread](viewer.Get(buildThreadPath(thread)))
}

func listThreads(viewer *servertest.Client, path string) []apitypes.Thread {
	return servertest.Decode[apitypes.ThreadPage](viewer.Get(path)).Items
}

func listTitles(viewer *servertest.Client, boardID string) []string {
	return sliceutil.Map(listThreads(viewer, "/boards/"+boardID+"/threads"), func(thread apitypes.Thread) string { return thread.Title })
}

func getBoard(viewer *servertest.Client, boardID string) apitypes.Board {
	boards := servertest.Decode[apitypes.BoardList](viewer.Get("/boards")).Items
	return sliceutil.IndexBy(boards, func(board apitypes.Board) string { return board.ID })[boardID]
}

func createReply(author *servertest.Client, thread apitypes.Thread, text string) apitypes.Reply {
	return servertest.Decode[apitypes.Reply](author.Post(buildThreadPath(thread)+"/replies", servertest.Body{"body": text}))
}

func quoteReply(author *servertest.Client, quoted apitypes.Reply) apitypes.Reply {
	body := servertest.Body{"body": "Agreed", "quotedReplyId": quoted.ID}
	return servertest.Decode[apitypes.Reply](author.Post(fmt.Sprintf("/threads/%s/replies", quoted.ThreadID), body))
}

func listReplies(viewer *servertest.Client, thread apitypes.Thread, query string) apitypes.ReplyPage {
	return servertest.Decode[apitypes.ReplyPage](viewer.Get(buildThreadPath(thread) + "/replies?" + query))
}

func getBodies(replies []apitypes.Reply) []string {
	return sliceutil.Map(replies, func(reply apitypes.Reply) string { return reply.Body })
}

func blockUser(blocker, blocked *servertest.Client) {
	blocker.Put("/me/blocked-users/"+blocked.UserID.String(), nil).RequireSuccess()
}

func moderatePost(t *testing.T, server *servertest.Server, postID uuid.UUID, action func(*gorm.DB, community.Post) error) {
	t.Helper()
	post, err := community.GetPost(server.DB, postID)
	require.NoError(t, err)
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return action(tx, post) }))
}

func updateProfile(t *testing.T, server *servertest.Server, user *servertest.Client, column string, value any) {
	t.Helper()
	require.NoError(t, server.DB.Table("profiles").Where("id = ?", user.UserID).Update(column, value).Error)
}

func deleteProfile(t *testing.T, server *servertest.Server, user *servertest.Client) {
	t.Helper()
	require.NoError(t, server.DB.Exec("DELETE FROM profiles WHERE id = ?", user.UserID).Error)
}
