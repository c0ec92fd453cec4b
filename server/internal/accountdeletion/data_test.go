package accountdeletion_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/show"
)

func createThread(author *servertest.Client) (path string) {
	response := author.Post("/boards/tailgate/threads", servertest.Body{"title": "Parking on Saturday", "body": "Lot C"})
	return "/threads/" + servertest.Decode[apitypes.Thread](response).ID.String()
}

func TestDeletionRemovesTheLedger(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	server.CreateUser(testuser.Options{Coins: 40}).Delete("/me").RequireSuccess()

	assert.Zero(t, countRows(t, server, "coin_txns"))
}

func TestDeletionRemovesUploads(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	fan := server.CreateFan()
	photoURL, err := url.Parse(mediatest.UploadPhoto(fan).URL)
	require.NoError(t, err)
	server.Anonymous.Get(photoURL.RequestURI()).RequireSuccess()

	fan.Delete("/me").RequireSuccess()

	server.Anonymous.Get(photoURL.RequestURI()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPostsRemainWithoutTheirAuthor(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreateFan()
	threadPath := createThread(author)

	author.Delete("/me").RequireSuccess()

	assert.Nil(t, servertest.Decode[apitypes.Thread](server.CreateFan().Get(threadPath)).Author)
}

func TestDeletePostsRemovesThreads(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreateFan()
	threadPath := createThread(author)

	author.Delete("/me?deletePosts=true").RequireSuccess()

	server.CreateFan().Get(threadPath).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeletePostsRemovesInsiderItems(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreateInsider()
	author.Post("/insider-items", servertest.Body{
		"title": "Weekend visitors", "body": "Three prospects visit.", "sportId": "football", "tag": "Recruiting", "premium": true,
	}).RequireSuccess()

	author.Delete("/me?deletePosts=true").RequireSuccess()

	assert.Zero(t, countRows(t, server, "insider_items"))
}

func TestDeletePostsErasesChatMessages(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	author := server.CreateFan()
	scheduled := servertest.Decode[apitypes.Show](server.CreateInsider().Post("/shows", servertest.Body{
		"title": "Pregame show", "description": "", "startAt": server.Clock.Now().Add(time.Hour), "streamUrl": "https://example.com/live.m3u8",
	}))
	message := show.Message{ID: uuid.New(), ShowID: scheduled.ID, Sequence: 1, AuthorID: &author.UserID, Text: "Go Cards"}
	require.NoError(t, server.DB.Create(&message).Error)

	author.Delete("/me?deletePosts=true").RequireSuccess()

	var erased show.Message
	require.NoError(t, server.DB.Take(&erased).Error)
	assert.True(t, erased.Removed)
	assert.Empty(t, erased.Text)
}

func TestDeletionCancelsOpenRedemptionsAndKeepsFulfilledOnes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	moderator, fan := server.CreateModerator(), server.CreateUser(testuser.Options{Coins: 100})
	sticker := servertest.Decode[apitypes.Reward](moderator.Post("/rewards", servertest.Body{
		"name": "Sticker", "description": "A vinyl sticker", "instructions": "Pick up at Gate 2", "costCoins": 50, "stock": 2,
	}))
	requestRedemption := func() string {
		response := fan.Post(fmt.Sprintf("/rewards/%s/redemptions", sticker.ID), servertest.Body{"expectedCostCoins": 50})
		return "/redemptions/" + servertest.Decode[apitypes.Redemption](response).ID.String()
	}
	fulfilledPath := requestRedemption()
	moderator.Post(fulfilledPath+"/approve", servertest.Body{}).RequireSuccess()
	moderator.Post(fulfilledPath+"/fulfill", nil).RequireSuccess()
	requestRedemption()

	fan.Delete("/me").RequireSuccess()

	var states []string
	require.NoError(t, server.DB.Model(&reward.Redemption{}).Where("user_id IS NULL").Pluck("state", &states).Error)
	assert.ElementsMatch(t, []string{"fulfilled", "canceled"}, states)
}
