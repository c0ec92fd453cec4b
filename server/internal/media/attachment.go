package media

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

const maxPhotosPerPost = 4

// Attach claims up to four photos or one clip for a post. Each must be an upload of ownerID that no other post uses.
// The caller rolls tx back on an error.
func Attach(tx *gorm.DB, ownerID uuid.UUID, mediaIDs []uuid.UUID) error {
	if len(mediaIDs) == 0 {
		return nil
	}
	var kinds []apitypes.MediaKind
	err := tx.Raw("UPDATE media SET state = ? WHERE id = ANY(?) AND owner_id = ? AND state <> ? RETURNING kind",
		stateAttached, database.Array(mediaIDs), ownerID, stateAttached).Scan(&kinds).Error
	if err != nil {
		return fmt.Errorf("attach media %v: %w", mediaIDs, err)
	}
	if len(kinds) != len(mediaIDs) {
		return problem.Invalid("media_unavailable", "mediaIds %v must be distinct, unattached uploads of user %s", mediaIDs, ownerID)
	}
	if len(kinds) > maxPhotosPerPost || (len(kinds) > 1 && slices.Contains(kinds, apitypes.MediaKindClip)) {
		return problem.Invalid("invalid_request", "mediaIds must name up to %d photos or one clip, not %v", maxPhotosPerPost, kinds)
	}
	return nil
}

// Release stops serving the uploads and leaves their files to the cleanup job.
// To edit a post, release its uploads and attach the new list in one transaction.
func Release(tx *gorm.DB, mediaIDs []uuid.UUID) error {
	if len(mediaIDs) == 0 {
		return nil
	}
	if err := tx.Model(&record{}).Where("id = ANY(?)", database.Array(mediaIDs)).Update("state", stateReleased).Error; err != nil {
		return fmt.Errorf("release %d uploads: %w", len(mediaIDs), err)
	}
	return nil
}

// Views holds API views of uploads by ID.
type Views map[uuid.UUID]apitypes.Media

// List returns the views in the order of mediaIDs, without deleted uploads. The result is never nil.
func (v Views) List(mediaIDs []uuid.UUID) []apitypes.Media {
	views := make([]apitypes.Media, 0, len(mediaIDs))
	for _, mediaID := range mediaIDs {
		if view, ok := v[mediaID]; ok {
			views = append(views, view)
		}
	}
	return views
}

// LoadViews reads the uploads in one query. A view's URLs grant access, so mediaIDs must come from posts that the viewer may read.
func (s *Service) LoadViews(db *gorm.DB, mediaIDs []uuid.UUID) (Views, error) {
	views := make(Views, len(mediaIDs))
	if len(mediaIDs) == 0 {
		return views, nil
	}
	var records []record
	if err := selectVisible(db).Where("id = ANY(?)", database.Array(mediaIDs)).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("read %d uploads: %w", len(mediaIDs), err)
	}
	for _, stored := range records {
		views[stored.ID] = s.buildView(stored)
	}
	return views, nil
}

func (s *Service) buildView(stored record) apitypes.Media {
	view := apitypes.Media{
		ID:          stored.ID,
		OwnerID:     *stored.OwnerID,
		Kind:        stored.Kind,
		URL:         s.buildSignedURL(stored.ID, stored.FileName),
		Width:       stored.Width,
		Height:      stored.Height,
		DurationSec: stored.DurationSec,
	}
	if stored.Kind == apitypes.MediaKindPhoto {
		view.ThumbnailURL = new(s.buildSignedURL(stored.ID, thumbnailFileName))
	}
	return view
}
