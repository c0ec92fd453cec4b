package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func getMutePath(user *servertest.Client) string {
	return "/moderation/mutes/" + user.UserID.String()
}

func (f fixture) muteUser(user *servertest.Client, durationHours int) *servertest.Response {
	return f.moderator.Put(getMutePath(user), servertest.Body{"durationHours": durationHours})
}

func (f fixture) listMutes() []apitypes.MutedUser {
	return servertest.Decode[apitypes.MutedUserPage](f.moderator.Get("/moderation/mutes")).Items
}

func (f fixture) postThread(title string) *servertest.Response {
	return f.author.Post(boardPath, servertest.Body{"title": title, "body": ""})
}

func TestMutedUserCannotPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.muteUser(f.author, 24).RequireSuccess()

	f.postThread("Still here").RequireProblem(http.StatusForbidden, "muted")
}

func TestEndOfAMuteIsShownToTheUserAndToModerators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportAsNewFans(f.createThread(), 1)

	f.muteUser(f.author, 24).RequireSuccess()

	expectedEnd := f.ParseTime("2026-10-15 12:00")
	assert.Equal(t, &expectedEnd, f.author.GetProfile().MutedUntil)
	assert.Equal(t, &expectedEnd, f.listQueue()[0].AuthorMutedUntil)
	assert.Equal(t, &expectedEnd, servertest.Decode[apitypes.MuteStatus](f.moderator.Get(getMutePath(f.author))).MutedUntil)
	require.Len(t, f.listMutes(), 1)
	assert.Equal(t, expectedEnd, f.listMutes()[0].MutedUntil)
}

func TestExpiredMuteIsNotListed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.muteUser(f.author, 1).RequireSuccess()

	f.SetTime("2026-10-14 13:00")

	assert.Empty(t, f.listMutes())
}

func TestUnmutedUserCanPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.muteUser(f.author, 24).RequireSuccess()

	f.moderator.Delete(getMutePath(f.author)).RequireSuccess()

	f.postThread("Back again").RequireSuccess()
}

func TestModeratorCannotBeMuted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.muteUser(f.CreateModerator(), 1).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestEachChangeOfAMuteIsLogged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.muteUser(f.author, 1).RequireSuccess()
	f.muteUser(f.author, 168).RequireSuccess()
	f.moderator.Delete(getMutePath(f.author)).RequireSuccess()
	f.moderator.Delete(getMutePath(f.author)).RequireSuccess()

	assert.Equal(t, []string{"unmuteUser: ", "muteUser: 7 days", "muteUser: 1 hour"}, f.listLogLines())
}
