package media_test

import (
	"bytes"
	"image"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
)

const (
	jpegSignature  = "\xFF\xD8\xFF\xE0"
	readAheadBytes = 16 << 10
)

func TestRotatedPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	photo := uploadFile(fan, buildRotatedJPEG(t))

	stored := decodeJPEG(t, downloadFile(server, photo.URL))
	assert.Equal(t, image.Pt(300, 400), image.Pt(photo.Width, photo.Height))
	assert.Equal(t, image.Pt(300, 400), stored.Bounds().Size())
	assert.True(t, isWhite(stored, 290, 10), "the left half must become the top half")
	assert.False(t, isWhite(stored, 10, 390), "the right half must become the bottom half")
}

func TestPhotoLosesItsGPSMetadata(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	photo := uploadFile(fan, buildRotatedJPEG(t))

	assert.NotContains(t, string(downloadFile(server, photo.URL)), "Exif")
	assert.NotContains(t, string(downloadFile(server, *photo.ThumbnailURL)), "Exif")
}

func TestLargePhotoAndItsThumbnailAreScaledDown(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	photo := uploadFile(fan, mediatest.EncodePNG(image.NewGray(image.Rect(0, 0, 8192, 128))))

	assert.Equal(t, image.Pt(4096, 64), decodeJPEG(t, downloadFile(server, photo.URL)).Bounds().Size())
	assert.Equal(t, image.Pt(960, 15), decodeJPEG(t, downloadFile(server, *photo.ThumbnailURL)).Bounds().Size())
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	photo := uploadFile(fan, mediatest.EncodePNG(image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.True(t, isWhite(decodeJPEG(t, downloadFile(server, photo.URL)), 4, 4))
}

func TestKindComesFromTheContentInsteadOfTheLabel(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)

	clip := mediatest.UploadClip(fan)

	assert.Equal(t, apitypes.MediaKindClip, clip.Kind)
	assert.Equal(t, "video/mp4", server.Anonymous.Get(clip.URL).Header().Get("Content-Type"))
}

func TestClipReportsItsDisplayedSizeAndDuration(t *testing.T) {
	t.Parallel()
	_, fan := startServer(t)

	clip := uploadFile(fan, buildPortraitMOV(t, 60_020))

	assert.Equal(t, image.Pt(1080, 1920), image.Pt(clip.Width, clip.Height))
	assert.Equal(t, new(60), clip.DurationSec)
}

func TestClipLocationIsErasedInPlace(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	location := buildBox("\xA9xyz", []byte("+40.1234-083.1234/"))
	erased := buildBox("free", make([]byte, len(location)))

	clip := uploadFile(fan, buildPortraitMOV(t, 5000, buildBox("udta", location), buildBox("meta", location)))

	assert.Equal(t, buildPortraitMOV(t, 5000, erased, erased), downloadFile(server, clip.URL))
}

func TestInvalidContentIsRefused(t *testing.T) {
	t.Parallel()
	_, fan := startServer(t)
	for name, testCase := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   apitypes.ProblemCode
	}{
		"empty file":      {nil, http.StatusUnsupportedMediaType, "media_unsupported"},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), http.StatusUnsupportedMediaType, "media_unsupported"},
		"truncated photo": {buildRotatedJPEG(t)[:700], http.StatusUnsupportedMediaType, "media_unsupported"},
		"51 megapixels":   {buildPNGHeader(8500, 6000), http.StatusRequestEntityTooLarge, "photo_too_large"},
		"overlong side":   {buildPNGHeader(40_000, 1), http.StatusRequestEntityTooLarge, "photo_too_large"},
		"truncated clip":  {mediatest.ReadClip()[:500], http.StatusUnsupportedMediaType, "media_unsupported"},
		"61-second clip":  {buildPortraitMOV(t, 61_000), http.StatusBadRequest, "clip_too_long"},
		"no duration":     {buildPortraitMOV(t, 0), http.StatusUnsupportedMediaType, "media_unsupported"},
		"fragmented clip": {buildPortraitMOV(t, 1000, buildBox("mvex")), http.StatusUnsupportedMediaType, "media_unsupported"},
		"too many boxes":  {buildPortraitMOV(t, 1000, bytes.Repeat(buildBox("free"), 2000)), http.StatusUnsupportedMediaType, "media_unsupported"},
	} {
		t.Log(name)
		mediatest.SendFile(fan, testCase.content).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestUnboundedUploadIsReadOnlyUpToItsLimit(t *testing.T) {
	t.Parallel()
	_, fan := startServer(t)
	for _, testCase := range []struct {
		header         string
		limitBytes     int
		expectedStatus int
		expectedCode   apitypes.ProblemCode
	}{
		{"%PDF-1.7", 0, http.StatusUnsupportedMediaType, "media_unsupported"},
		{jpegSignature, 15 << 20, http.StatusRequestEntityTooLarge, "photo_too_large"},
		{string(buildPortraitMOV(t, 1000)), 100 << 20, http.StatusRequestEntityTooLarge, "clip_too_large"},
	} {
		padding := &zeroReader{}
		form := mediatest.BuildForm(io.MultiReader(strings.NewReader(testCase.header), padding))

		response := fan.WithHeader("Content-Type", mediatest.FormContentType).Post("/media", form)

		response.RequireProblem(testCase.expectedStatus, testCase.expectedCode)
		assert.Less(t, padding.readByteCount, testCase.limitBytes+readAheadBytes)
	}
}

func TestOversizedContentLengthIsRefusedBeforeReading(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	padding, response := &zeroReader{}, httptest.NewRecorder()
	request := httptest.NewRequest(http.MethodPost, "/media", mediatest.BuildForm(io.MultiReader(strings.NewReader(jpegSignature), padding)))
	request.ContentLength = 16 << 20
	request.Header.Set("Content-Type", mediatest.FormContentType)
	request.Header.Set("Authorization", "Bearer "+fan.IssueAccessToken())

	server.Handler().ServeHTTP(response, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.Less(t, padding.readByteCount, readAheadBytes)
}

func TestMalformedFormIsRefused(t *testing.T) {
	t.Parallel()
	_, fan := startServer(t)
	formClient := fan.WithHeader("Content-Type", mediatest.FormContentType)
	interruptedForm := io.LimitReader(mediatest.BuildForm(io.MultiReader(strings.NewReader(jpegSignature), &zeroReader{})), 50_000)

	fan.Post("/media", servertest.Body{"file": "text"}).RequireProblem(http.StatusBadRequest, "invalid_request")
	formClient.Post("/media", strings.NewReader("")).RequireProblem(http.StatusBadRequest, "invalid_request")
	formClient.Post("/media", interruptedForm).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestMutedFanCannotUpload(t *testing.T) {
	t.Parallel()
	server, fan := startServer(t)
	require.NoError(t, server.DB.Model(&profile.Profile{ID: fan.UserID}).Update("muted_until", server.Clock.Now().Add(time.Hour)).Error)

	mediatest.SendFile(fan, buildRotatedJPEG(t)).RequireProblem(http.StatusForbidden, "muted")
}

func TestUploadIsUnavailableWithoutAStore(t *testing.T) {
	t.Parallel()
	mediatest.SendFile(servertest.New(t).CreateFan(), buildRotatedJPEG(t)).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}
