package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

type reply struct {
	ID uuid.UUID
	// Sequence orders the replies of a thread. PostgreSQL assigns it.
	Sequence       int64 `gorm:"autoIncrement"`
	ThreadID       uuid.UUID
	AuthorID       *uuid.UUID
	QuotedReplyID  *uuid.UUID
	Body           string
	Removed        bool
	IdempotencyKey *string
	CreatedAt      time.Time
	EditedAt       *time.Time
}

// CreateReply adds a reply to a thread that the author can read.
func (s *Service) CreateReply(ctx context.Context, author profile.Profile, threadID uuid.UUID, idempotencyKey *string, input apitypes.ReplyInput) (apitypes.Reply, error) {
	return s.createReply(ctx, author, idempotencyKey, input, func(*gorm.DB) (uuid.UUID, error) { return threadID, nil })
}

func (s *Service) createReply(ctx context.Context, author profile.Profile, idempotencyKey *string, input apitypes.ReplyInput,
	resolveThreadID func(tx *gorm.DB) (uuid.UUID, error),
) (apitypes.Reply, error) {
	stored, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (none reply, _ error) {
		earlier, err := findByIdempotencyKey[reply](tx, author.ID, idempotencyKey)
		if err != nil {
			return none, err
		}
		threadID, err := resolveThreadID(tx)
		if err != nil {
			return none, err
		}
		now := s.clock.Now()
		parent, err := getReadableThread(tx, author, threadID, now)
		if err != nil {
			return none, err
		}
		if earlier != nil {
			if earlier.ThreadID != threadID || earlier.Body != input.Body {
				return none, newKeyReuseError(earlier.ID)
			}
			return *earlier, nil
		}
		if err := s.checkPost(ctx, tx, author, replyRateLimit, input.Body); err != nil {
			return none, err
		}
		quotedAuthorID, err := findQuotedAuthorID(tx, threadID, input.QuotedReplyID)
		if err != nil {
			return none, err
		}
		created := reply{
			ID: database.NewID(), ThreadID: threadID, AuthorID: &author.ID, QuotedReplyID: input.QuotedReplyID,
			Body: input.Body, IdempotencyKey: idempotencyKey, CreatedAt: now,
		}
		if err := insertReply(tx, &created); err != nil {
			return none, err
		}
		return created, enqueueReplyNotifications(tx, author, parent, created, quotedAuthorID)
	})
	if err != nil {
		return apitypes.Reply{}, err
	}
	return s.buildReplyView(ctx, author, stored)
}

// findQuotedAuthorID accepts a quote that was deleted or removed while the author typed, so that the reply is not lost.
func findQuotedAuthorID(tx *gorm.DB, threadID uuid.UUID, quotedReplyID *uuid.UUID) (*uuid.UUID, error) {
	if quotedReplyID == nil {
		return nil, nil
	}
	quoted, err := findRow[reply](tx.Where("id = ?", *quotedReplyID))
	switch {
	case quoted == nil:
		return nil, err
	case quoted.ThreadID != threadID:
		return nil, problem.Invalid("invalid_request", "quotedReplyId %s is not a reply of thread %s", quoted.ID, threadID)
	case quoted.Removed:
		return nil, nil
	}
	return quoted.AuthorID, nil
}

// insertReply updates the thread first, which locks it before the reply takes its sequence number.
func insertReply(tx *gorm.DB, created *reply) error {
	update := tx.Exec("UPDATE threads SET reply_count = reply_count + 1, last_activity_at = greatest(last_activity_at, ?) WHERE id = ?",
		created.CreatedAt, created.ThreadID)
	if update.Error != nil {
		return fmt.Errorf("update activity of thread %s: %w", created.ThreadID, update.Error)
	}
	if update.RowsAffected == 0 {
		return problem.NotFound("thread %s does not exist", created.ThreadID)
	}
	if err := tx.Create(created).Error; err != nil {
		return fmt.Errorf("create reply in thread %s: %w", created.ThreadID, err)
	}
	return nil
}

// UpdateReply replaces the text of the author's reply.
func (s *Service) UpdateReply(ctx context.Context, author profile.Profile, replyID uuid.UUID, input apitypes.ReplyEditInput) (apitypes.Reply, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	edited, err := database.TakeRow[reply](db.Where("id = ? AND NOT removed", replyID), "reply", replyID)
	if err != nil {
		return apitypes.Reply{}, err
	}
	if err := requireAuthor(author, replyID, edited.AuthorID); err != nil {
		return apitypes.Reply{}, err
	}
	if _, err := getReadableThread(db, author, edited.ThreadID, now); err != nil {
		return apitypes.Reply{}, err
	}
	if err := s.checkPost(ctx, db, author, editRateLimit, input.Body); err != nil {
		return apitypes.Reply{}, err
	}
	edited.Body, edited.EditedAt = input.Body, &now
	if err := db.Select("body", "edited_at").Updates(&edited).Error; err != nil {
		return apitypes.Reply{}, fmt.Errorf("update reply %s: %w", replyID, err)
	}
	if err := touchThread(db, replyID); err != nil {
		return apitypes.Reply{}, err
	}
	return s.buildReplyView(ctx, author, edited)
}

// DeleteReply deletes the author's reply, even when the author can no longer read its thread.
func (s *Service) DeleteReply(ctx context.Context, author profile.Profile, replyID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deleted, err := database.TakeRow[reply](tx.Where("id = ?", replyID), "reply", replyID)
		if err != nil {
			return err
		}
		if err := requireAuthor(author, replyID, deleted.AuthorID); err != nil {
			return err
		}
		if err := markReplyRemoved(tx, deleted); err != nil {
			return err
		}
		if err := tx.Delete(&deleted).Error; err != nil {
			return fmt.Errorf("delete reply %s: %w", replyID, err)
		}
		return nil
	})
}

// markReplyRemoved sets the flag, and lowers the thread's reply count when the flag changed.
func markReplyRemoved(tx *gorm.DB, target reply) error {
	parent, err := lockThread(tx, target.ThreadID)
	if err != nil {
		return err
	}
	update := tx.Model(&target).Where("NOT removed").Update("removed", true)
	if update.Error != nil {
		return fmt.Errorf("mark reply %s as removed: %w", target.ID, update.Error)
	}
	if err := tx.Model(&parent).Update("reply_count", parent.ReplyCount-int(update.RowsAffected)).Error; err != nil {
		return fmt.Errorf("update reply count of thread %s: %w", parent.ID, err)
	}
	return nil
}
