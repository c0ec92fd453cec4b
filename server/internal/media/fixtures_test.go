package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/abema/go-mp4"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
)

const fixedPointOne = 1 << 16

func startServer(t *testing.T) (*servertest.Server, *servertest.Client) {
	t.Helper()
	server := servertest.New(t, mediatest.WithStore(t))
	return server, server.CreateFan()
}

func uploadFile(client *servertest.Client, content []byte) apitypes.Media {
	return servertest.Decode[apitypes.Media](mediatest.SendFile(client, content))
}

func downloadFile(server *servertest.Server, url string) []byte {
	response := server.Anonymous.Get(url)
	response.RequireSuccess()
	return response.Body.Bytes()
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func isWhite(pixels image.Image, x, y int) bool {
	red, _, _, _ := pixels.At(x, y).RGBA()
	return red > 0xF000
}

// buildRotatedJPEG returns a 400x300 photo with a white left half, EXIF orientation 6 and a GPS directory.
func buildRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, 400, 300))
	draw.Draw(pixels, image.Rect(0, 0, 200, 300), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))

	const exif = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x02" + // The first directory has two entries.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation is 6.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // The GPS directory is at offset 38.
		"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00" // GPSLatitudeRef is "N".
	return slices.Concat([]byte{0xFF, 0xD8, 0xFF, 0xE1, 0, byte(len(exif) + 2)}, []byte(exif), encoded.Bytes()[2:])
}

// buildPNGHeader returns a PNG that declares the dimensions but holds one pixel.
func buildPNGHeader(width, height uint32) []byte {
	content := mediatest.EncodePNG(image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func buildBox(boxType string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload)+8)), []byte(boxType), payload)
}

// buildPortraitMOV returns the headers of a 1920x1080 recording that is displayed rotated by 90 degrees.
func buildPortraitMOV(t *testing.T, durationMs uint32, extraBoxes ...[]byte) []byte {
	t.Helper()
	marshalBox := func(box mp4.IImmutableBox) []byte {
		var payload bytes.Buffer
		_, err := mp4.Marshal(&payload, box, mp4.Context{})
		require.NoError(t, err)
		return buildBox(box.GetType().String(), payload.Bytes())
	}
	movieHeader := marshalBox(&mp4.Mvhd{Timescale: 1000, DurationV0: durationMs})
	trackHeader := marshalBox(&mp4.Tkhd{
		Width: 1920 * fixedPointOne, Height: 1080 * fixedPointOne, Matrix: [9]int32{0, fixedPointOne, 0, -fixedPointOne},
	})
	return slices.Concat(
		buildBox("ftyp", []byte("qt  \x00\x00\x00\x00qt  ")),
		buildBox("moov", movieHeader, buildBox("trak", trackHeader), slices.Concat(extraBoxes...)),
	)
}

// zeroReader yields zeros without end and counts them.
type zeroReader struct {
	readByteCount int
}

func (r *zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	r.readByteCount += len(buffer)
	return len(buffer), nil
}
