package fanphoto_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/textfilter"
)

func sendPhoto(client *servertest.Client, mediaID uuid.UUID, caption string) *servertest.Response {
	return client.Post("/fan-photos", servertest.Body{"mediaId": mediaID, "caption": caption})
}

func addPhoto(client *servertest.Client, caption string) apitypes.FanPhoto {
	return servertest.Decode[apitypes.FanPhoto](sendPhoto(client, mediatest.UploadPhoto(client).ID, caption))
}

func listPhotos(client *servertest.Client) []apitypes.FanPhoto {
	return servertest.Decode[apitypes.FanPhotoPage](client.Get("/fan-photos")).Items
}

func TestOtherFansSeeAnAddedPhoto(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	author := server.CreateFan()

	addPhoto(author, " Section 114 ")

	photos := listPhotos(server.CreateFan())
	require.Len(t, photos, 1)
	assert.Equal(t, "Section 114", photos[0].Caption)
	assert.Equal(t, author.Handle, photos[0].Author.Handle)
	server.Anonymous.Get(photos[0].Media.URL).RequireSuccess()
}

func TestGalleryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	first, second, third := addPhoto(fan, ""), addPhoto(fan, ""), addPhoto(fan, "")

	firstPage := servertest.Decode[apitypes.FanPhotoPage](fan.Get("/fan-photos?limit=2"))
	lastPage := servertest.Decode[apitypes.FanPhotoPage](fan.Get("/fan-photos?limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []apitypes.FanPhoto{third, second}, firstPage.Items)
	assert.Equal(t, apitypes.FanPhotoPage{Items: []apitypes.FanPhoto{first}}, lastPage)
}

func TestBlockedUsersPhotosAreHiddenFromTheBlocker(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	author, blocker := server.CreateFan(), server.CreateFan()
	addPhoto(author, "")

	blocker.Put("/me/blocked-users/"+author.UserID.String(), nil).RequireSuccess()

	assert.Empty(t, listPhotos(blocker))
	assert.Len(t, listPhotos(author), 1)
}

func TestRepeatedIdempotencyKeyAddsOnePhoto(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan().WithHeader("Idempotency-Key", "key")
	mediaID := mediatest.UploadPhoto(fan).ID

	responses := servertest.RunConcurrently(3, func(int) *servertest.Response { return sendPhoto(fan, mediaID, "") })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, servertest.CountStatuses(responses))
	assert.Len(t, listPhotos(fan), 1)
}

func TestInvalidInputAddsNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	fan := server.CreateFan()
	photoID := mediatest.UploadPhoto(fan).ID
	require.NoError(t, server.DB.Create(&textfilter.BlockedTerm{Term: "scalper"}).Error)

	sendPhoto(fan, uuid.New(), "").RequireProblem(http.StatusBadRequest, "media_unavailable")
	sendPhoto(fan, mediatest.UploadClip(fan).ID, "").RequireProblem(http.StatusBadRequest, "invalid_request")
	sendPhoto(fan, photoID, strings.Repeat("🔥", 141)).RequireProblem(http.StatusBadRequest, "invalid_request")
	sendPhoto(fan, photoID, "Ask the scalper").RequireProblem(http.StatusBadRequest, "blocked_term")

	assert.Empty(t, listPhotos(fan))
}

func TestMutedFanCannotAddAnEarlierUpload(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	fan := server.CreateFan()
	mediaID := mediatest.UploadPhoto(fan).ID
	require.NoError(t, server.DB.Model(&profile.Profile{ID: fan.UserID}).Update("muted_until", server.Clock.Now().Add(time.Hour)).Error)

	sendPhoto(fan, mediaID, "").RequireProblem(http.StatusForbidden, "muted")
}

func TestAuthorDeletesAPhotoAndItsFile(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, mediatest.WithStore(t)).CreateFan()
	photo := addPhoto(fan, "")

	fan.Delete("/fan-photos/" + photo.ID.String()).RequireSuccess()

	assert.Empty(t, listPhotos(fan))
	fan.Get(photo.Media.URL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOnlyTheAuthorCanDelete(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	photo := addPhoto(server.CreateFan(), "")

	server.CreateFan().Delete("/fan-photos/"+photo.ID.String()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestModerationNoLongerFindsARemovedPhoto(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	fan := server.CreateFan()
	kept, removed := addPhoto(fan, "Kept"), addPhoto(fan, "Removed")

	require.NoError(t, fanphoto.RemovePhoto(server.DB, removed.ID))

	found, err := server.FanPhotos.FindPhotos(server.DB, []uuid.UUID{kept.ID, removed.ID})
	require.NoError(t, err)
	assert.Equal(t, []apitypes.FanPhoto{kept}, found)
}

func TestDeletedAccountLeavesNoPhotos(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, mediatest.WithStore(t))
	photo := addPhoto(server.CreateFan(), "")

	require.NoError(t, server.DB.Delete(&profile.Profile{ID: photo.Author.ID}).Error)

	assert.Empty(t, listPhotos(server.CreateFan()))
	server.Anonymous.Get(photo.Media.URL).RequireProblem(http.StatusNotFound, "not_found")
}
