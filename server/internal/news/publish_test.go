package news_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/news"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/textfilter"
)

func listNotifications(t *testing.T, server *servertest.Server) []notification.Notification {
	t.Helper()
	var notifications []notification.Notification
	require.NoError(t, server.DB.Select("user_id", "topic", "title", "body", "path").Find(&notifications).Error)
	return notifications
}

func TestOnlyInsidersPublish(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	for _, client := range []*servertest.Client{server.CreatePremiumFan(), server.CreateModerator()} {
		client.Post("/insider-items", buildInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestPublishingBroadcastsTheTitleAlone(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	item := publishItem(server.CreateInsider(), servertest.Body{"premium": true})

	expected := notification.Notification{Topic: "insider", Title: "New insider post", Body: itemTitle, Path: "news/" + item.ID.String()}
	assert.Equal(t, []notification.Notification{expected}, listNotifications(t, server))
}

func TestEditingAndRepublishingSendNoSecondNotification(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	itemURL := getItemURL(publishItem(insider, nil))

	insider.Put(itemURL, buildInput(servertest.Body{"title": "A new title"})).RequireSuccess()
	insider.Delete(itemURL + "/publication").RequireSuccess()
	insider.Put(itemURL+"/publication", nil).RequireSuccess()

	assert.Len(t, listNotifications(t, server), 1)
}

func TestConcurrentRequestsWithOneIdempotencyKeyPublishOnce(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t, mediatest.WithStore(t)).CreateInsider()
	overrides := servertest.Body{"coverMediaId": mediatest.UploadPhoto(insider).ID}

	itemIDs := servertest.RunConcurrently(2, func(int) uuid.UUID {
		return publishItem(insider.WithHeader("Idempotency-Key", "key-1"), overrides).ID
	})

	assert.Equal(t, itemIDs[0], itemIDs[1])
	assert.Len(t, readPage(insider, "/insider-items").Items, 1)
}

func TestIdempotencyKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t).CreateInsider().WithHeader("Idempotency-Key", "key-1")
	insider.Post("/insider-items", buildInput(nil)).RequireSuccess()

	insider.Post("/insider-items", buildInput(servertest.Body{"premium": true})).RequireProblem(http.StatusConflict, "already_created")
}

func TestInvalidInputIsRefused(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t, mediatest.WithStore(t)).CreateInsider()
	itemURL := getItemURL(publishItem(insider, nil))

	for _, overrides := range []servertest.Body{
		{"title": strings.Repeat("🔥", 121)},
		{"body": " \n "},
		{"sportId": "curling"},
		{"kind": "podcast"},
		{"kind": "video", "mediaUrl": "http://cdn.example.com/clip.mp4"},
		{"kind": "article", "mediaUrl": audioURL},
		{"coverMediaId": mediatest.UploadClip(insider).ID},
	} {
		insider.Post("/insider-items", buildInput(overrides)).RequireProblem(http.StatusBadRequest, "invalid_request")
		insider.Put(itemURL, buildInput(overrides)).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestMutedInsiderCannotPublish(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	require.NoError(t, server.DB.Exec("UPDATE profiles SET muted_until = ?", server.Clock.Now().Add(time.Hour)).Error)

	insider.Post("/insider-items", buildInput(nil)).RequireProblem(http.StatusForbidden, "muted")
}

func TestBlockedTermIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, server.DB.Create(&textfilter.BlockedTerm{Term: "smith"}).Error)

	server.CreateInsider().Post("/insider-items", buildInput(nil)).RequireProblem(http.StatusBadRequest, "blocked_term")
}

func TestEditCanClearThePremiumFlag(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	item := publishItem(insider, servertest.Body{"premium": true})

	insider.Put(getItemURL(item), buildInput(servertest.Body{"body": "Now public"})).RequireSuccess()

	assert.Equal(t, new("Now public"), readPage(server.CreateFan(), "/insider-items").Items[0].Body)
}

func TestEditKeepsAnUnchangedCover(t *testing.T) {
	t.Parallel()
	insider := servertest.New(t, mediatest.WithStore(t)).CreateInsider()
	photo := mediatest.UploadPhoto(insider)
	item := publishItem(insider, servertest.Body{"coverMediaId": photo.ID})

	insider.Put(getItemURL(item), buildInput(servertest.Body{"coverMediaId": photo.ID})).RequireSuccess()

	assert.Equal(t, &photo, readItem(insider, item).Cover)
}

func TestInsiderCannotChangeAnotherInsidersItem(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	itemURL := getItemURL(publishItem(server.CreateInsider(), nil))
	otherInsider := server.CreateInsider()

	otherInsider.Put(itemURL, buildInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
	otherInsider.Delete(itemURL+"/publication").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUnpublishedItemIsHiddenFromFans(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, member := server.CreateInsider(), server.CreatePremiumFan()
	itemURL := getItemURL(publishItem(insider, nil))

	insider.Delete(itemURL + "/publication").RequireSuccess()

	assert.Empty(t, readPage(member, "/insider-items").Items)
	member.Get(itemURL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestRepublishedItemIsVisibleAgain(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	item := publishItem(insider, nil)
	insider.Delete(getItemURL(item) + "/publication").RequireSuccess()

	insider.Put(getItemURL(item)+"/publication", nil).RequireSuccess()

	assert.Equal(t, item, readItem(server.CreateFan(), item))
}

func TestDeskListsOwnItemsIncludingUnpublishedOnes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	publishItem(server.CreateInsider(), nil)
	ownItem := publishItem(insider, nil)
	insider.Delete(getItemURL(ownItem) + "/publication").RequireSuccess()

	assert.Equal(t, getIDs(ownItem), getIDs(readPage(insider, "/insider-desk").Items...))
}

func TestModeratorsUnpublishingIsRecorded(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	item := publishItem(server.CreateInsider(), nil)

	server.CreateModerator().Delete(getItemURL(item) + "/publication").RequireSuccess()

	var action moderatorlog.Action
	require.NoError(t, server.DB.Where("target_id = ?", item.ID.String()).Take(&action).Error)
	assert.Equal(t, "unpublishInsiderItem", action.Kind)
}

func TestAuthorCannotRepublishWhatAModeratorUnpublished(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	path := getItemURL(publishItem(insider, nil)) + "/publication"

	server.CreateModerator().Delete(path).RequireSuccess()

	insider.Delete(path).RequireSuccess()
	insider.Put(path, nil).RequireProblem(http.StatusForbidden, "unpublished_by_moderator")
}

func TestAuthorManagesAnItemAgainAfterAModeratorRepublishesIt(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider, moderator := server.CreateInsider(), server.CreateModerator()
	path := getItemURL(publishItem(insider, nil)) + "/publication"
	moderator.Delete(path).RequireSuccess()

	moderator.Put(path, nil).RequireSuccess()

	insider.Delete(path).RequireSuccess()
	insider.Put(path, nil).RequireSuccess()
}

func TestDeleteItemsOfKeepsOtherAuthorsItems(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	publishItem(insider, nil)
	otherItem := publishItem(server.CreateInsider(), nil)

	require.NoError(t, news.DeleteItemsOf(server.DB, insider.UserID))

	assert.Equal(t, getIDs(otherItem), getIDs(readPage(insider, "/insider-items").Items...))
}
