package news

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/media"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

var publishRule = ratelimit.Rule{Name: "insider-item", Count: 60, Period: time.Hour}

var coverScenes = []apitypes.CoverScene{
	apitypes.CoverSceneVenue, apitypes.CoverSceneBall, apitypes.CoverScenePlaybook, apitypes.CoverSceneJersey,
}

var notificationTitles = map[apitypes.InsiderItemKind]string{
	apitypes.InsiderItemKindPost:    "New insider post",
	apitypes.InsiderItemKindArticle: "New article",
	apitypes.InsiderItemKindPodcast: "New podcast episode",
	apitypes.InsiderItemKindVideo:   "New video",
}

// CreateItem publishes an item and notifies fans of its title.
// A repeated idempotencyKey returns the first item, or a 409 problem if input differs.
func (s *Service) CreateItem(ctx context.Context, author profile.Profile, input apitypes.InsiderItemInput, idempotencyKey *string) (apitypes.InsiderItem, error) {
	if err := s.limiter.CountEvent(ctx, publishRule, author.ID.String()); err != nil {
		return apitypes.InsiderItem{}, err
	}
	itemID := database.NewID()
	row := insiderItem{
		ID:       itemID,
		AuthorID: &author.ID,
		Kind:     apitypes.InsiderItemKindPost,
		// The last byte of the ID is random, which varies the default scene.
		CoverScene:     coverScenes[int(itemID[len(itemID)-1])%len(coverScenes)],
		IdempotencyKey: idempotencyKey,
		Published:      true,
		PublishedAt:    s.clock.Now(),
	}
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if err := s.applyCheckedInput(tx, author, &row, input); err != nil {
			return err
		}
		result := tx.Clauses(database.IgnoreConflict).Create(&row)
		if result.Error != nil {
			return convertWriteError(result.Error, row)
		}
		if result.RowsAffected == 0 {
			query := tx.Where("author_id = ? AND idempotency_key = ?", author.ID, idempotencyKey)
			row, err = database.TakeRow[insiderItem](query, "insider item", "of the idempotency key")
			if err == nil && !row.matchesInput(input) {
				return problem.AlreadyCreated("insider item", row.ID)
			}
			return err
		}
		if err := s.attachCover(tx, author.ID, row.CoverMediaID); err != nil {
			return err
		}
		return notification.Enqueue(tx, notification.Notification{
			EventKey: "insider-item:" + row.ID.String(),
			AuthorID: row.AuthorID,
			Topic:    apitypes.NotificationTopicInsider,
			Title:    notificationTitles[row.Kind],
			Body:     row.Title,
			Path:     GetItemPath(row.ID),
		})
	})
	if err != nil {
		return apitypes.InsiderItem{}, err
	}
	return s.loadDetail(db, author, row)
}

// UpdateItem replaces the content of the author's own item.
func (s *Service) UpdateItem(ctx context.Context, author profile.Profile, itemID uuid.UUID, input apitypes.InsiderItemInput) (apitypes.InsiderItem, error) {
	return s.changeItem(ctx, author, itemID, func(tx *gorm.DB, row *insiderItem) error {
		if !row.isAuthor(author) {
			return problem.Forbidden("forbidden", "user %s is not the author of insider item %s", author.ID, itemID)
		}
		if err := media.Release(tx, sliceutil.OmitNil(row.CoverMediaID)); err != nil {
			return err
		}
		if err := s.applyCheckedInput(tx, author, row, input); err != nil {
			return err
		}
		row.EditedAt = new(s.clock.Now())
		return s.attachCover(tx, author.ID, row.CoverMediaID)
	})
}

// SetPublished hides an item from fans, or shows it again without a second notification.
func (s *Service) SetPublished(ctx context.Context, user profile.Profile, itemID uuid.UUID, isPublished bool) (apitypes.InsiderItem, error) {
	return s.changeItem(ctx, user, itemID, func(tx *gorm.DB, row *insiderItem) error {
		if !row.isManagedBy(user) {
			return problem.Forbidden("forbidden", "user %s does not manage insider item %s", user.ID, itemID)
		}
		if row.Published == isPublished {
			return nil
		}
		isModerator := user.Role == apitypes.RoleModerator
		if row.UnpublishedByModerator && !isModerator {
			return problem.Forbidden("unpublished_by_moderator", "only a moderator can republish insider item %s", itemID)
		}
		actionKind := "unpublishInsiderItem"
		if isPublished {
			if err := user.RequireUnmuted(s.clock.Now()); err != nil {
				return err
			}
			actionKind = "republishInsiderItem"
		}
		row.Published, row.UnpublishedByModerator = isPublished, isModerator && !isPublished
		if !isModerator {
			return nil
		}
		return moderatorlog.RecordAction(tx, user.ID, moderatorlog.Action{
			Kind: actionKind, TargetID: itemID.String(), TargetUserID: row.AuthorID, Detail: row.Title,
		})
	})
}

// DeleteItemsOf deletes every item by the author. Call it before deleting the profile, which takes the cover photos along.
func DeleteItemsOf(tx *gorm.DB, authorID uuid.UUID) error {
	if err := tx.Delete(&insiderItem{}, "author_id = ?", authorID).Error; err != nil {
		return fmt.Errorf("delete insider items of user %s: %w", authorID, err)
	}
	return nil
}

// changeItem locks the item, applies change and stores the result in one transaction.
func (s *Service) changeItem(ctx context.Context, user profile.Profile, itemID uuid.UUID, change func(*gorm.DB, *insiderItem) error) (apitypes.InsiderItem, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.InsiderItem, error) {
		row, err := database.TakeRow[insiderItem](tx.Clauses(database.ForUpdate).Where("id = ?", itemID), "insider item", itemID)
		if err != nil {
			return apitypes.InsiderItem{}, err
		}
		if err := change(tx, &row); err != nil {
			return apitypes.InsiderItem{}, err
		}
		if err := tx.Save(&row).Error; err != nil {
			return apitypes.InsiderItem{}, convertWriteError(err, row)
		}
		return s.loadDetail(tx, user, row)
	})
}

func (s *Service) applyCheckedInput(tx *gorm.DB, author profile.Profile, row *insiderItem, input apitypes.InsiderItemInput) error {
	if err := author.RequireUnmuted(s.clock.Now()); err != nil {
		return err
	}
	if err := textfilter.CheckText(tx, input.Title, input.Tag, input.Body); err != nil {
		return err
	}
	return row.applyInput(input)
}

func (s *Service) attachCover(tx *gorm.DB, authorID uuid.UUID, coverMediaID *uuid.UUID) error {
	if coverMediaID == nil {
		return nil
	}
	mediaIDs := []uuid.UUID{*coverMediaID}
	if err := media.Attach(tx, authorID, mediaIDs); err != nil {
		return err
	}
	views, err := s.media.LoadViews(tx, mediaIDs)
	if err == nil && views[*coverMediaID].Kind != apitypes.MediaKindPhoto {
		return problem.Invalid("invalid_request", "coverMediaId %s is not a photo", coverMediaID)
	}
	return err
}

func convertWriteError(err error, row insiderItem) error {
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return problem.Invalid("invalid_request", "sportId %q is not a sport", row.SportID)
	}
	return fmt.Errorf("write insider item %s: %w", row.ID, err)
}
