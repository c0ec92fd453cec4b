package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/servertest"
)

func (f fixture) reportAndEditReply() {
	replyID := f.createReply()
	f.reportAsNewFans(replyID, 2)
	f.author.Put("/replies/"+replyID.String(), servertest.Body{"body": "Go Cards"}).RequireSuccess()
}

func TestQueueShowsTheReportedTextAfterAnEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.reportAndEditReply()

	assert.Equal(t, "Buy now\n\nEdited after it was reported:\nGo Cards", f.listQueue()[0].Body)
}

func TestReportedTextIsDeletedWithItsAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportAndEditReply()

	f.author.Delete("/me?deletePosts=false").RequireSuccess()

	assert.Equal(t, "Go Cards", f.listQueue()[0].Body)
}

func TestContentWithoutAnAuthorCanBeReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replyID := f.createReply()
	f.author.Delete("/me?deletePosts=false").RequireSuccess()

	f.reportAsNewFans(replyID, 1)

	assert.Equal(t, "Buy now", f.listQueue()[0].Body)
}
