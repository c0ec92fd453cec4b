// Package media owns uploaded photos and clips: their validation, storage, signed URLs and deletion.
package media

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/ratelimit"
)

const (
	stateUploaded = "uploaded"
	stateAttached = "attached"
	stateReleased = "released"

	photoFileName     = "photo.jpg"
	thumbnailFileName = "thumbnail.jpg"
	mp4FileName       = "clip.mp4"
	movFileName       = "clip.mov"
)

var errStoreNotConfigured = errors.New("no media store is configured")

// Store holds files by key.
type Store interface {
	Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error
	// Open returns an error that matches fs.ErrNotExist for a missing key.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete succeeds for a missing key.
	Delete(ctx context.Context, key string) error
}

// Options configures a Service.
type Options struct {
	// Store is nil when media storage is not configured.
	Store Store
	// BaseURL is the server's public address, without a trailing slash.
	BaseURL string
	Secret  []byte
	Limiter *ratelimit.Limiter
}

// Service stores and serves uploads.
type Service struct {
	db      *gorm.DB
	clock   *calendar.Calendar
	options Options
	// decodedPixels bounds the memory of the photos that are processed concurrently.
	decodedPixels *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, options Options) *Service {
	return &Service{db: db, clock: clock, options: options, decodedPixels: semaphore.NewWeighted(maxPhotoPixels)}
}

type record struct {
	ID uuid.UUID
	// OwnerID is nil while the upload is pending deletion.
	OwnerID     *uuid.UUID
	State       string
	Kind        apitypes.MediaKind
	FileName    string
	Width       int
	Height      int
	DurationSec *int
	CreatedAt   time.Time
}

func (record) TableName() string { return "media" }

func (r record) listFileNames() []string {
	if r.Kind == apitypes.MediaKindPhoto {
		return []string{r.FileName, thumbnailFileName}
	}
	return []string{r.FileName}
}

func selectVisible(db *gorm.DB) *gorm.DB {
	return db.Where("owner_id IS NOT NULL AND state <> ?", stateReleased)
}

func buildStoreKey(mediaID uuid.UUID, fileName string) string {
	return mediaID.String() + "-" + fileName
}

func wrapStoreError(cause error) error {
	return problem.Unavailable("service_unavailable", "media storage", cause)
}
