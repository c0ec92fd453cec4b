package objectstore_test

import (
	"io"
	"io/fs"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/objectstore"
	"redcrest/server/internal/media"
)

const key = "clip.mp4"

func buildS3Settings(endpoint string) objectstore.S3Settings {
	return objectstore.S3Settings{Endpoint: endpoint, Region: "us-east-1", Bucket: "media", AccessKeyID: "id", SecretAccessKey: "secret"}
}

func createS3Store(t *testing.T) media.Store {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store, err := objectstore.NewS3(buildS3Settings(server.URL))
	require.NoError(t, err)
	return store
}

func runForEachStore(t *testing.T, runTest func(t *testing.T, store media.Store)) {
	t.Run("disk", func(t *testing.T) { runTest(t, objectstore.NewDisk(filepath.Join(t.TempDir(), "media"))) })
	t.Run("S3", func(t *testing.T) { runTest(t, createS3Store(t)) })
}

func putAndOpen(t *testing.T, store media.Store, text string) io.ReadSeeker {
	t.Helper()
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text), int64(len(text))))
	content, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	t.Cleanup(func() { _ = content.Close() })
	return content
}

func assertMissing(t *testing.T, store media.Store) {
	t.Helper()
	_, err := store.Open(t.Context(), key)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestOpenReturnsTheStoredContent(t *testing.T) {
	t.Parallel()
	runForEachStore(t, func(t *testing.T, store media.Store) {
		expected := strings.Repeat("0123456789", 30_000)

		actual, err := io.ReadAll(putAndOpen(t, store, expected))

		require.NoError(t, err)
		assert.Equal(t, expected, string(actual))
	})
}

func TestContentServesByteRanges(t *testing.T) {
	t.Parallel()
	runForEachStore(t, func(t *testing.T, store media.Store) {
		request, response := httptest.NewRequest(http.MethodGet, "/", nil), httptest.NewRecorder()
		request.Header.Set("Range", "bytes=3-5")

		http.ServeContent(response, request, key, time.Time{}, putAndOpen(t, store, "0123456789"))

		assert.Equal(t, "345", response.Body.String())
	})
}

func TestDeleteRemovesTheKey(t *testing.T) {
	t.Parallel()
	runForEachStore(t, func(t *testing.T, store media.Store) {
		putAndOpen(t, store, "content")

		require.NoError(t, store.Delete(t.Context(), key))

		assertMissing(t, store)
	})
}

func TestDeleteAcceptsAMissingKey(t *testing.T) {
	t.Parallel()
	runForEachStore(t, func(t *testing.T, store media.Store) {
		assert.NoError(t, store.Delete(t.Context(), key))
	})
}

func TestTruncatedContentIsNotStored(t *testing.T) {
	t.Parallel()
	runForEachStore(t, func(t *testing.T, store media.Store) {
		require.Error(t, store.Put(t.Context(), key, strings.NewReader("short"), 100))

		assertMissing(t, store)
	})
}

func TestS3EndpointRequiresAScheme(t *testing.T) {
	t.Parallel()
	_, err := objectstore.NewS3(buildS3Settings("storage.invalid"))
	assert.ErrorContains(t, err, "S3_ENDPOINT")
}
