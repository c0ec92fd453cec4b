// Package mediatest uploads files to a test server.
package mediatest

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"strings"
	"testing"

	"redcrest/server/dev/sample"
	"redcrest/server/internal/adapter/objectstore"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

const (
	// FormContentType is the Content-Type of the result of BuildForm.
	FormContentType = "multipart/form-data; boundary=" + boundary
	boundary        = "mediatest-boundary"
)

// WithStore gives the server a disk store in a temporary directory.
func WithStore(t testing.TB) servertest.Option {
	return WithDirectory(t.TempDir())
}

// WithDirectory gives the server a disk store in directory.
func WithDirectory(directory string) servertest.Option {
	return func(deps *app.Dependencies) { deps.MediaStore = objectstore.NewDisk(directory) }
}

// UploadPhoto uploads a small photo as the client's user.
func UploadPhoto(client *servertest.Client) apitypes.Media {
	return servertest.Decode[apitypes.Media](SendFile(client, EncodePNG(image.NewGray(image.Rect(0, 0, 40, 30)))))
}

// UploadClip uploads the sample clip as the client's user.
func UploadClip(client *servertest.Client) apitypes.Media {
	return servertest.Decode[apitypes.Media](SendFile(client, ReadClip()))
}

// SendFile posts content to /media.
func SendFile(client *servertest.Client, content []byte) *servertest.Response {
	return client.WithHeader("Content-Type", FormContentType).Post("/media", BuildForm(bytes.NewReader(content)))
}

// BuildForm streams a multipart body whose file is labeled as a JPEG, whatever its content.
func BuildForm(content io.Reader) io.Reader {
	header := "--" + boundary + "\r\n" +
		`Content-Disposition: form-data; name="file"; filename="upload.jpg"` + "\r\n" +
		"Content-Type: image/jpeg\r\n\r\n"
	return io.MultiReader(strings.NewReader(header), content, strings.NewReader("\r\n--"+boundary+"--\r\n"))
}

// EncodePNG returns the image as a PNG file. It panics for an empty image.
func EncodePNG(pixels image.Image) []byte {
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, pixels); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

// ReadClip returns a copy of the sample clip, a six-second MP4 of 640x360.
func ReadClip() []byte {
	content, err := sample.Assets.ReadFile(sample.ClipPath)
	if err != nil {
		panic(err)
	}
	return content
}
