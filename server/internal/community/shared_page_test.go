package community_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/community"
	"redcrest/server/internal/servertest"
)

// cachedFixture has a thread with one reply. The first pages of its board and its replies are cached for the whole test.
type cachedFixture struct {
	*servertest.Server
	author, reader *servertest.Client
	thread         apitypes.Thread
	reply          apitypes.Reply
}

func newCachedFixture(t *testing.T) cachedFixture {
	server := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	f := cachedFixture{Server: server, author: server.CreateFan(), reader: server.CreateFan()}
	f.thread = createThread(f.author, freeBoardID, "First")
	f.reply = createReply(f.author, f.thread, "Original")
	listTitles(f.reader, freeBoardID)
	f.listReplies()
	return f
}

func (f cachedFixture) listReplies() []apitypes.Reply {
	return listReplies(f.reader, f.thread, "").Items
}

func TestUnchangedPageIsSharedBetweenViewers(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	updateProfile(t, f.Server, f.author, "flair_id", apitypes.FlairIDAlum)

	assert.Nil(t, listReplies(f.CreateFan(), f.thread, "").Items[0].Author.FlairID)
}

func TestCachedBoardShowsAThreadFromAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	createThread(f.author.WithServer(f.StartInstance()), freeBoardID, "Second")

	assert.Equal(t, []string{"Second", "First"}, listTitles(f.reader, freeBoardID))
}

func TestCachedBoardShowsAnEditedThread(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	f.author.Put(buildThreadPath(f.thread), servertest.Body{"title": "Edited", "body": "Text"}).RequireSuccess()

	assert.Equal(t, []string{"Edited"}, listTitles(f.reader, freeBoardID))
}

func TestCachedBoardDropsAHiddenThread(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	moderatePost(t, f.Server, f.thread.ID, community.HidePost)

	assert.Empty(t, listTitles(f.reader, freeBoardID))
}

func TestCachedBoardDropsABlockedAuthorForTheBlockerOnly(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	blockUser(f.reader, f.author)

	assert.Empty(t, listTitles(f.reader, freeBoardID))
	assert.Len(t, listTitles(f.CreateFan(), freeBoardID), 1)
}

func TestCachedRepliesShowAnEdit(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	f.author.Put("/replies/"+f.reply.ID.String(), servertest.Body{"body": "Edited"}).RequireSuccess()

	assert.Equal(t, []string{"Edited"}, getBodies(f.listReplies()))
}

func TestCachedRepliesDropARemovedQuoteFromAnotherPage(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	query := "cursor=" + quoteReply(f.author, f.reply).Cursor
	listReplies(f.reader, f.thread, query)

	moderatePost(t, f.Server, f.reply.ID, community.RemovePost)

	assert.Nil(t, listReplies(f.reader, f.thread, query).Items[0].Quote.Excerpt)
}

func TestCachedRepliesShowTheViewersNewReaction(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)

	f.reader.Put("/posts/"+f.reply.ID.String()+"/reactions/fire", nil).RequireSuccess()

	assert.Equal(t, []apitypes.ReactionCount{{Emoji: "fire", Count: 1, Reacted: true}}, f.listReplies()[0].Reactions)
}

func TestCachedRepliesDropTheViewersDeletedReaction(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	reactionPath := "/posts/" + createReply(f.author, f.thread, "Second").ID.String() + "/reactions/fire"
	f.reader.Put(reactionPath, nil).RequireSuccess()
	listReplies(f.author, f.thread, "")

	f.reader.Delete(reactionPath).RequireSuccess()

	assert.Empty(t, f.listReplies()[1].Reactions)
}
