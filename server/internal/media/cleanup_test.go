package media_test

import (
	"context"
	"errors"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/app"
	"redcrest/server/internal/media"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
)

const filesPerPhoto = 2

// cleanupFixture is a server with one unattached photo.
type cleanupFixture struct {
	server    *servertest.Server
	owner     *servertest.Client
	photoID   uuid.UUID
	directory string
}

func newCleanupFixture(t *testing.T) cleanupFixture {
	t.Helper()
	directory := t.TempDir()
	server := servertest.New(t, mediatest.WithDirectory(directory))
	owner := server.CreateFan()
	return cleanupFixture{server: server, owner: owner, photoID: mediatest.UploadPhoto(owner).ID, directory: directory}
}

func (f cleanupFixture) countFilesAfterJobs(t *testing.T) int {
	t.Helper()
	f.server.RunJobs()
	entries, err := os.ReadDir(f.directory)
	require.NoError(t, err)
	return len(entries)
}

// failingStore cannot delete the files of one upload.
type failingStore struct {
	media.Store
	lockedID uuid.UUID
}

func (s failingStore) Delete(ctx context.Context, key string) error {
	if strings.Contains(key, s.lockedID.String()) {
		return errors.New("object is locked")
	}
	return s.Store.Delete(ctx, key)
}

func (f cleanupFixture) startFailingInstance() *servertest.Server {
	return f.server.StartInstance(func(deps *app.Dependencies) { deps.MediaStore = failingStore{deps.MediaStore, f.photoID} })
}

func TestUnattachedUploadIsDeletedAfterADay(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)

	f.server.FakeClock.Advance(23 * time.Hour)
	assert.Equal(t, filesPerPhoto, f.countFilesAfterJobs(t))

	f.server.FakeClock.Advance(2 * time.Hour)
	assert.Zero(t, f.countFilesAfterJobs(t))
}

func TestAttachedUploadIsKept(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)
	require.NoError(t, attachUploads(f.server, f.owner, f.photoID))

	f.server.FakeClock.Advance(48 * time.Hour)

	assert.Equal(t, filesPerPhoto, f.countFilesAfterJobs(t))
}

func TestReleasedUploadIsDeleted(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)

	require.NoError(t, media.Release(f.server.DB, []uuid.UUID{f.photoID}))

	assert.Zero(t, f.countFilesAfterJobs(t))
}

func TestDeletedAccountLosesItsFiles(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)
	require.NoError(t, attachUploads(f.server, f.owner, f.photoID))

	require.NoError(t, f.server.DB.Delete(&profile.Profile{ID: f.owner.UserID}).Error)

	assert.Zero(t, f.countFilesAfterJobs(t))
}

func TestFailedDeletionResumesOnTheNextRun(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)
	require.NoError(t, f.server.DB.Delete(&profile.Profile{ID: f.owner.UserID}).Error)

	require.Error(t, f.startFailingInstance().Media.DeleteUnusedUploads(t.Context()))

	assert.Zero(t, f.countFilesAfterJobs(t))
}

func TestFailedDeletionDoesNotBlockLaterUploads(t *testing.T) {
	t.Parallel()
	f := newCleanupFixture(t)
	mediatest.UploadPhoto(f.owner)
	require.NoError(t, f.server.DB.Delete(&profile.Profile{ID: f.owner.UserID}).Error)

	require.Error(t, f.startFailingInstance().Media.DeleteUnusedUploads(t.Context()))

	entries, err := os.ReadDir(f.directory)
	require.NoError(t, err)
	assert.Len(t, entries, filesPerPhoto)
}
