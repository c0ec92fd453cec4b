package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/servertest"
)

func attachUploads(server *servertest.Server, owner *servertest.Client, mediaIDs ...uuid.UUID) error {
	return server.DB.Transaction(func(tx *gorm.DB) error { return media.Attach(tx, owner.UserID, mediaIDs) })
}

func listViews(t *testing.T, server *servertest.Server, mediaIDs ...uuid.UUID) []apitypes.Media {
	t.Helper()
	views, err := server.Media.LoadViews(server.DB, mediaIDs)
	require.NoError(t, err)
	return views.List(mediaIDs)
}

func TestAttachRequiresTheOwnersUnattachedUploads(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	unattachedID, attachedID := mediatest.UploadPhoto(fan).ID, mediatest.UploadPhoto(fan).ID
	require.NoError(t, attachUploads(server, fan, attachedID))

	for name, mediaIDs := range map[string][]uuid.UUID{
		"unknown":       {uuid.New()},
		"attached":      {attachedID},
		"repeated":      {unattachedID, unattachedID},
		"another owner": {mediatest.UploadPhoto(server.CreateFan()).ID},
	} {
		assert.True(t, problem.HasCode(attachUploads(server, fan, mediaIDs...), "media_unavailable"), name)
	}
}

func TestPostHoldsUpToFourPhotosOrOneClip(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	clipID := mediatest.UploadClip(fan).ID
	var photoIDs []uuid.UUID
	for range 5 {
		photoIDs = append(photoIDs, mediatest.UploadPhoto(fan).ID)
	}

	assert.True(t, problem.HasCode(attachUploads(server, fan, photoIDs...), "invalid_request"))
	assert.True(t, problem.HasCode(attachUploads(server, fan, photoIDs[0], clipID), "invalid_request"))
	assert.NoError(t, attachUploads(server, fan, photoIDs[:4]...))
	assert.NoError(t, attachUploads(server, fan, clipID))
}

func TestViewsKeepTheRequestedOrder(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	first, second := mediatest.UploadPhoto(fan), mediatest.UploadPhoto(fan)

	assert.Equal(t, []apitypes.Media{second, first}, listViews(t, server, second.ID, uuid.New(), first.ID))
}

func TestReleasedUploadIsHiddenImmediately(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	photo := mediatest.UploadPhoto(fan)

	require.NoError(t, media.Release(server.DB, []uuid.UUID{photo.ID}))

	assert.Empty(t, listViews(t, server, photo.ID))
	server.Anonymous.Get(photo.URL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestEditReattachesAReleasedUpload(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	photo := mediatest.UploadPhoto(fan)
	require.NoError(t, media.Release(server.DB, []uuid.UUID{photo.ID}))

	require.NoError(t, attachUploads(server, fan, photo.ID))

	server.Anonymous.Get(photo.URL).RequireSuccess()
}
