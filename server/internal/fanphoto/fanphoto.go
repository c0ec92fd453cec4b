// Package fanphoto owns the gallery of photos that fans share.
package fanphoto

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/media"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

var addRule = ratelimit.Rule{Name: "fan-photo", Count: 20, Period: time.Hour}

type fanPhoto struct {
	ID             uuid.UUID
	AuthorID       uuid.UUID
	MediaID        uuid.UUID
	Caption        string
	IdempotencyKey *string
	CreatedAt      time.Time
}

// Service lists, adds and deletes fan photos.
type Service struct {
	db      *gorm.DB
	clock   *calendar.Calendar
	media   *media.Service
	limiter *ratelimit.Limiter
	pages   *sharedpage.Cache[apitypes.FanPhotoPage]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, mediaService *media.Service, limiter *ratelimit.Limiter, cacheLifetime time.Duration) *Service {
	pages := sharedpage.NewCache[apitypes.FanPhotoPage](db, cacheLifetime)
	return &Service{db: db, clock: clock, media: mediaService, limiter: limiter, pages: pages}
}

// ListPhotos returns a page of the gallery, without the photos of users that the viewer has blocked.
func (s *Service) ListPhotos(ctx context.Context, viewerID uuid.UUID, page pagination.Request) (apitypes.FanPhotoPage, error) {
	return s.pages.GetKeysetPage(ctx, viewerID, page, pagination.NewestFirst, sharedpage.Query[apitypes.FanPhotoPage]{
		Rows: s.db.Model(&fanPhoto{}).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.FanPhotoPage, error) {
			return s.findPage(db, viewerID, page)
		},
	})
}

func (s *Service) findPage(db *gorm.DB, viewerID uuid.UUID, page pagination.Request) (apitypes.FanPhotoPage, error) {
	query := db.Where(profile.NotBlockedBy(viewerID, "author_id"))
	photos, nextCursor, err := pagination.FindPage(query, page, pagination.NewestFirst, func(photo fanPhoto) pagination.TimeKey {
		return pagination.TimeKey{Time: photo.CreatedAt, ID: photo.ID}
	})
	if err != nil {
		return apitypes.FanPhotoPage{}, err
	}
	items, err := s.buildViews(db, photos)
	return apitypes.FanPhotoPage{Items: items, NextCursor: nextCursor}, err
}

// FindPhotos returns those of photoIDs that exist, regardless of blocks, for moderation.
func (s *Service) FindPhotos(db *gorm.DB, photoIDs []uuid.UUID) ([]apitypes.FanPhoto, error) {
	var photos []fanPhoto
	if err := db.Where("id = ANY(?)", database.Array(photoIDs)).Find(&photos).Error; err != nil {
		return nil, fmt.Errorf("read %d fan photos: %w", len(photoIDs), err)
	}
	return s.buildViews(db, photos)
}

// AddPhoto publishes one of the author's uploads. A repeated idempotencyKey returns the first result.
func (s *Service) AddPhoto(ctx context.Context, authorID uuid.UUID, input apitypes.FanPhotoInput, idempotencyKey *string) (apitypes.FanPhoto, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.FanPhoto, error) {
		// The lock serializes requests that repeat an idempotency key.
		author, err := profile.LockSignedIn(tx, authorID)
		if err != nil {
			return apitypes.FanPhoto{}, err
		}
		var photo fanPhoto
		if err := tx.Where("author_id = ? AND idempotency_key = ?", authorID, idempotencyKey).Find(&photo).Error; err != nil {
			return apitypes.FanPhoto{}, fmt.Errorf("read fan photo by idempotency key: %w", err)
		}
		if photo.ID == uuid.Nil {
			photo = fanPhoto{ID: database.NewID(), AuthorID: authorID, MediaID: input.MediaID, Caption: input.Caption, IdempotencyKey: idempotencyKey}
			if err := s.createPhoto(ctx, tx, author, &photo); err != nil {
				return apitypes.FanPhoto{}, err
			}
		}
		uploads, err := s.media.LoadViews(tx, []uuid.UUID{photo.MediaID})
		if err != nil {
			return apitypes.FanPhoto{}, err
		}
		if uploads[photo.MediaID].Kind != apitypes.MediaKindPhoto {
			return apitypes.FanPhoto{}, problem.Invalid("invalid_request", "mediaId %s is not a photo", photo.MediaID)
		}
		return photo.toAPI(author.ToSummary(s.clock.Now()), uploads[photo.MediaID]), nil
	})
}

// DeleteOwnPhoto deletes a photo that authorID added.
func (s *Service) DeleteOwnPhoto(ctx context.Context, authorID, photoID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		photo, err := database.TakeRow[fanPhoto](tx.Where("id = ?", photoID), "fan photo", photoID)
		if err != nil {
			return err
		}
		if photo.AuthorID != authorID {
			return problem.Forbidden("forbidden", "fan photo %s belongs to another user", photoID)
		}
		return RemovePhoto(tx, photoID)
	})
}

// RemovePhoto deletes any user's photo, if it exists, and releases its upload. The caller authorizes the removal.
func RemovePhoto(tx *gorm.DB, photoID uuid.UUID) error {
	var mediaIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM fan_photos WHERE id = ? RETURNING media_id", photoID).Scan(&mediaIDs).Error; err != nil {
		return fmt.Errorf("delete fan photo %s: %w", photoID, err)
	}
	return media.Release(tx, mediaIDs)
}

func (s *Service) createPhoto(ctx context.Context, tx *gorm.DB, author profile.Profile, photo *fanPhoto) error {
	if err := author.RequireUnmuted(s.clock.Now()); err != nil {
		return err
	}
	if err := textfilter.CheckText(tx, photo.Caption); err != nil {
		return err
	}
	if err := s.limiter.CountEvent(ctx, addRule, author.ID.String()); err != nil {
		return err
	}
	if err := media.Attach(tx, author.ID, []uuid.UUID{photo.MediaID}); err != nil {
		return err
	}
	if err := tx.Create(photo).Error; err != nil {
		return fmt.Errorf("create fan photo: %w", err)
	}
	return nil
}

// buildViews omits a photo that was deleted after photos were read.
func (s *Service) buildViews(db *gorm.DB, photos []fanPhoto) ([]apitypes.FanPhoto, error) {
	authors, err := profile.LoadSummaries(db, sliceutil.Map(photos, func(photo fanPhoto) uuid.UUID { return photo.AuthorID }), s.clock.Now())
	if err != nil {
		return nil, err
	}
	uploads, err := s.media.LoadViews(db, sliceutil.Map(photos, func(photo fanPhoto) uuid.UUID { return photo.MediaID }))
	if err != nil {
		return nil, err
	}
	views := make([]apitypes.FanPhoto, 0, len(photos))
	for _, photo := range photos {
		if upload, ok := uploads[photo.MediaID]; ok {
			views = append(views, photo.toAPI(authors[photo.AuthorID], upload))
		}
	}
	return views, nil
}

func (p fanPhoto) toAPI(author apitypes.UserSummary, upload apitypes.Media) apitypes.FanPhoto {
	return apitypes.FanPhoto{ID: p.ID, Author: author, Media: upload, Caption: p.Caption, CreatedAt: p.CreatedAt}
}
