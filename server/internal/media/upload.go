package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
)

const (
	maxPhotoBytes      = 15 << 20
	maxClipBytes       = 100 << 20
	typeDetectionBytes = 3072
)

var uploadRule = ratelimit.Rule{Name: "media-upload", Count: 60, Period: time.Hour}

// format describes how an accepted content type is limited and stored.
type format struct {
	kind         apitypes.MediaKind
	fileName     string
	maxBytes     int64
	tooLargeCode apitypes.ProblemCode
}

var (
	photoFormat = format{apitypes.MediaKindPhoto, photoFileName, maxPhotoBytes, "photo_too_large"}
	mp4Format   = format{apitypes.MediaKindClip, mp4FileName, maxClipBytes, "clip_too_large"}
	movFormat   = format{apitypes.MediaKindClip, movFileName, maxClipBytes, "clip_too_large"}

	formatsByContentType = map[string]format{
		"image/gif":       photoFormat,
		"image/jpeg":      photoFormat,
		"image/png":       photoFormat,
		"image/webp":      photoFormat,
		"video/mp4":       mp4Format,
		"video/x-m4v":     mp4Format,
		"video/quicktime": movFormat,
	}
)

// processedUpload is validated content that is ready to store.
type processedUpload struct {
	width, height int
	durationSec   *int
	filesByName   map[string]*io.SectionReader
}

// Upload validates and stores a photo or clip. minSizeBytes is a known lower bound of the size of content, or 0.
// It lets an oversized upload be refused before it is read.
func (s *Service) Upload(ctx context.Context, owner profile.Profile, content io.Reader, minSizeBytes int64) (apitypes.Media, error) {
	if err := s.authorizeUpload(ctx, owner); err != nil {
		return apitypes.Media{}, err
	}
	buffered := bufio.NewReaderSize(content, typeDetectionBytes)
	detected, err := detectFormat(buffered)
	if err != nil {
		return apitypes.Media{}, err
	}
	if err := detected.checkSize(minSizeBytes); err != nil {
		return apitypes.Media{}, err
	}
	file, err := createUnlinkedFile()
	if err != nil {
		return apitypes.Media{}, err
	}
	defer file.Close()

	processed, err := s.processUpload(ctx, detected, buffered, file)
	if err != nil {
		return apitypes.Media{}, err
	}
	return s.storeUpload(ctx, owner.ID, detected, processed)
}

func (s *Service) authorizeUpload(ctx context.Context, owner profile.Profile) error {
	if s.options.Store == nil {
		return wrapStoreError(errStoreNotConfigured)
	}
	if err := owner.RequireUnmuted(s.clock.Now()); err != nil {
		return err
	}
	return s.options.Limiter.CountEvent(ctx, uploadRule, owner.ID.String())
}

// processUpload buffers content in file instead of memory.
func (s *Service) processUpload(ctx context.Context, detected format, content io.Reader, file *os.File) (processedUpload, error) {
	sizeBytes, err := io.Copy(file, io.LimitReader(content, detected.maxBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return processedUpload{}, fmt.Errorf("buffer upload: %w", err)
	}
	if err != nil {
		return processedUpload{}, wrapReadError(err)
	}
	if err := detected.checkSize(sizeBytes); err != nil {
		return processedUpload{}, err
	}
	if detected.kind == apitypes.MediaKindClip {
		return processClip(file, sizeBytes, detected.fileName)
	}
	return s.processPhoto(ctx, file, sizeBytes)
}

func (s *Service) storeUpload(ctx context.Context, ownerID uuid.UUID, detected format, processed processedUpload) (apitypes.Media, error) {
	stored := record{
		ID:          database.NewID(),
		OwnerID:     &ownerID,
		State:       stateUploaded,
		Kind:        detected.kind,
		FileName:    detected.fileName,
		Width:       processed.width,
		Height:      processed.height,
		DurationSec: processed.durationSec,
	}
	// The row precedes the files, so that the cleanup job finds whatever a failure or crash leaves in the store.
	err := s.db.WithContext(ctx).Create(&stored).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apitypes.Media{}, problem.Unauthenticated("user %s was deleted during the upload", ownerID)
	}
	if err != nil {
		return apitypes.Media{}, fmt.Errorf("create media %s: %w", stored.ID, err)
	}
	for fileName, content := range processed.filesByName {
		if err := s.options.Store.Put(ctx, buildStoreKey(stored.ID, fileName), content, content.Size()); err != nil {
			return apitypes.Media{}, wrapStoreError(err)
		}
	}
	return s.buildView(stored), nil
}

func (f format) checkSize(sizeBytes int64) error {
	if sizeBytes > f.maxBytes {
		return problem.New(http.StatusRequestEntityTooLarge, f.tooLargeCode, "%s exceeds %d bytes", f.kind, f.maxBytes)
	}
	return nil
}

func detectFormat(content *bufio.Reader) (format, error) {
	header, err := content.Peek(typeDetectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return format{}, wrapReadError(err)
	}
	contentType := mimetype.Detect(header).String()
	detected, ok := formatsByContentType[contentType]
	if !ok {
		return format{}, newUnsupportedError("content of type %s is neither a supported photo nor a clip", contentType)
	}
	return detected, nil
}

// createUnlinkedFile returns a temporary file without a name, so that not even a crash leaves it on disk.
func createUnlinkedFile() (*os.File, error) {
	file, err := os.CreateTemp("", "redcrest-upload-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func wrapReadError(cause error) error {
	return problem.Invalid("invalid_request", "read uploaded file: %v", cause)
}

func newUnsupportedError(detailFormat string, args ...any) error {
	return problem.New(http.StatusUnsupportedMediaType, "media_unsupported", detailFormat, args...)
}
