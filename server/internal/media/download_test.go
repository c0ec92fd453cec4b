package media_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/media/mediatest"
)

func TestClipAnswersRangeRequests(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	response := server.Anonymous.WithHeader("Range", "bytes=4-7").Get(mediatest.UploadClip(fan).URL)

	assert.Equal(t, http.StatusPartialContent, response.Code)
	assert.Equal(t, "ftyp", response.Body.String())
}

func TestAlteredURLIsRefused(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	photo, otherPhoto := mediatest.UploadPhoto(fan), mediatest.UploadPhoto(fan)

	for original, replacement := range map[string]string{
		photo.ID.String(): otherPhoto.ID.String(),
		"photo.jpg":       "thumbnail.jpg",
		"expires=":        "expires=1",
		"signature=":      "signature=A",
	} {
		server.Anonymous.Get(strings.Replace(photo.URL, original, replacement, 1)).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestURLIsStableForImageCaches(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	photo := mediatest.UploadPhoto(fan)

	server.FakeClock.Advance(5 * time.Hour)

	assert.Equal(t, photo.URL, listViews(t, server, photo.ID)[0].URL)
}

func TestURLExpiresAfterOneToTwoDays(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	photo := mediatest.UploadPhoto(fan)

	server.FakeClock.Advance(24 * time.Hour)
	server.Anonymous.Get(photo.URL).RequireSuccess()

	server.FakeClock.Advance(24 * time.Hour)
	server.Anonymous.Get(photo.URL).RequireProblem(http.StatusForbidden, "forbidden")
}
