package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"net/http"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Package imaging registers the other decoders.

	"redcrest/server/internal/problem"
)

const (
	maxPhotoPixels = 50_000_000
	// Resampling allocates in proportion to the longest side, which maxPhotoPixels alone does not bound.
	maxPhotoSide       = 30_000
	maxConcurrentCount = 4

	storedPhotoSide = 4096
	thumbnailSide   = 960
	jpegQuality     = 85
)

// processPhoto applies the EXIF orientation and re-encodes the pixels, which drops all metadata.
func (s *Service) processPhoto(ctx context.Context, file io.ReaderAt, sizeBytes int64) (processedUpload, error) {
	pixelCount, err := checkDimensions(io.NewSectionReader(file, 0, sizeBytes))
	if err != nil {
		return processedUpload{}, err
	}
	weight := max(pixelCount, maxPhotoPixels/maxConcurrentCount)
	if err := s.decodedPixels.Acquire(ctx, weight); err != nil {
		return processedUpload{}, err
	}
	defer s.decodedPixels.Release(weight)

	upright, err := imaging.Decode(io.NewSectionReader(file, 0, sizeBytes), imaging.AutoOrientation(true))
	if err != nil {
		return processedUpload{}, newUnsupportedError("decode photo: %v", err)
	}
	photo := imaging.Fit(upright, storedPhotoSide, storedPhotoSide, imaging.CatmullRom)
	photoJPEG, err := encodeJPEG(photo)
	thumbnailJPEG := photoJPEG
	if err == nil && max(photo.Rect.Dx(), photo.Rect.Dy()) > thumbnailSide {
		thumbnailJPEG, err = encodeJPEG(imaging.Fit(photo, thumbnailSide, thumbnailSide, imaging.CatmullRom))
	}
	if err != nil {
		return processedUpload{}, fmt.Errorf("encode photo of %v: %w", photo.Rect.Size(), err)
	}
	filesByName := map[string]*io.SectionReader{photoFileName: newByteSection(photoJPEG), thumbnailFileName: newByteSection(thumbnailJPEG)}
	return processedUpload{width: photo.Rect.Dx(), height: photo.Rect.Dy(), filesByName: filesByName}, nil
}

// checkDimensions reads only the image header, and returns the pixel count.
func checkDimensions(content io.Reader) (int64, error) {
	config, _, err := image.DecodeConfig(content)
	if err != nil {
		return 0, newUnsupportedError("decode photo header: %v", err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return 0, newUnsupportedError("photo of %dx%d has no pixels", config.Width, config.Height)
	}
	if pixelCount > maxPhotoPixels || max(config.Width, config.Height) > maxPhotoSide {
		return 0, problem.New(http.StatusRequestEntityTooLarge, "photo_too_large",
			"photo of %dx%d exceeds %d pixels or %d on one side", config.Width, config.Height, maxPhotoPixels, maxPhotoSide)
	}
	return pixelCount, nil
}

// encodeJPEG composites the image over white, since JPEG has no transparency.
func encodeJPEG(pixels image.Image) ([]byte, error) {
	opaque := image.NewRGBA(pixels.Bounds())
	draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Rect, pixels, image.Point{}, draw.Over)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}

func newByteSection(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}
