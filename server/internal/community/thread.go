package community

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/media"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

var latestActivityFirst = pagination.Order{TimeColumn: "threads.last_activity_at", IDColumn: "threads.id"}

type thread struct {
	ID       uuid.UUID
	BoardID  string
	AuthorID *uuid.UUID
	GameID   *string
	Title    string
	Body     string
	MediaIDs []uuid.UUID `gorm:"column:media_ids;serializer:json"`
	// ReplyCount leaves out removed replies.
	ReplyCount     int
	Hidden         bool
	Removed        bool
	IdempotencyKey *string
	CreatedAt      time.Time
	EditedAt       *time.Time
	LastActivityAt time.Time

	// selectThreads fills the board's fields.
	BoardName    string             `gorm:"->"`
	BoardKind    apitypes.BoardKind `gorm:"->"`
	BoardPremium bool               `gorm:"->"`
}

func newThread(boardID, title string, now time.Time) thread {
	return thread{ID: database.NewID(), BoardID: boardID, Title: title, MediaIDs: []uuid.UUID{}, CreatedAt: now, LastActivityAt: now}
}

// GetThreadPath returns the thread's deep link.
func GetThreadPath(threadID uuid.UUID) string {
	return "threads/" + threadID.String()
}

// ListThreads returns a page of the board's threads by latest activity.
func (s *Service) ListThreads(ctx context.Context, viewer profile.Profile, boardID string, page pagination.Request) (apitypes.ThreadPage, error) {
	if boardID == ticketBoardID {
		return s.ListAvailableListings(ctx, viewer, nil, page)
	}
	if _, err := getReadableBoard(s.db.WithContext(ctx), viewer, boardID, s.clock.Now()); err != nil {
		return apitypes.ThreadPage{}, err
	}
	return s.getSharedThreadPage(ctx, viewer.ID, boardID, page, func(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
		// The subquery hides the value from PostgreSQL's planner, which would otherwise plan again for each call.
		return filterListed(query, viewerID).Where("threads.board_id = (SELECT ?)", boardID)
	})
}

// GetThread returns the thread's opening post.
func (s *Service) GetThread(ctx context.Context, viewer profile.Profile, threadID uuid.UUID) (apitypes.Thread, error) {
	return s.getThreadView(s.db.WithContext(ctx), viewer, threadID)
}

// CreateThread starts a thread on a discussion board.
func (s *Service) CreateThread(ctx context.Context, author profile.Profile, boardID string, idempotencyKey *string, input apitypes.ThreadInput) (apitypes.Thread, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (none apitypes.Thread, _ error) {
		created := newThread(boardID, input.Title, s.clock.Now())
		created.AuthorID, created.Body, created.IdempotencyKey = &author.ID, input.Body, idempotencyKey
		if input.MediaIDs != nil {
			created.MediaIDs = *input.MediaIDs
		}
		target, err := getReadableBoard(tx, author, boardID, created.CreatedAt)
		if err != nil {
			return none, err
		}
		if target.Kind != apitypes.BoardKindDiscussion {
			return none, problem.Invalid("invalid_request", "board %s of kind %s takes no discussion threads", boardID, target.Kind)
		}
		earlier, err := findByIdempotencyKey[thread](tx, author.ID, idempotencyKey)
		if err != nil {
			return none, err
		}
		if earlier != nil {
			if earlier.Title != created.Title || earlier.Body != created.Body || !slices.Equal(earlier.MediaIDs, created.MediaIDs) {
				return none, newKeyReuseError(earlier.ID)
			}
			return s.getThreadView(tx, author, earlier.ID)
		}
		if err := s.checkPost(ctx, tx, author, threadRateLimit, input.Title, input.Body); err != nil {
			return none, err
		}
		if err := media.Attach(tx, author.ID, created.MediaIDs); err != nil {
			return none, err
		}
		if err := tx.Create(&created).Error; err != nil {
			return none, fmt.Errorf("create thread on board %s: %w", boardID, err)
		}
		return s.getThreadView(tx, author, created.ID)
	})
}

// UpdateThread replaces the text of the author's discussion thread, and its attachments when input names them.
func (s *Service) UpdateThread(ctx context.Context, author profile.Profile, threadID uuid.UUID, input apitypes.ThreadInput) (apitypes.Thread, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (none apitypes.Thread, _ error) {
		now := s.clock.Now()
		if err := s.checkPost(ctx, tx, author, editRateLimit, input.Title, input.Body); err != nil {
			return none, err
		}
		edited, err := lockOwnThread(tx, author, threadID, apitypes.BoardKindDiscussion, now)
		if err != nil {
			return none, err
		}
		if input.MediaIDs != nil {
			if err := media.Release(tx, edited.MediaIDs); err != nil {
				return none, err
			}
			edited.MediaIDs = *input.MediaIDs
			if err := media.Attach(tx, author.ID, edited.MediaIDs); err != nil {
				return none, err
			}
		}
		edited.Title, edited.Body, edited.EditedAt = input.Title, input.Body, &now
		if err := tx.Select("title", "body", "media_ids", "edited_at").Updates(&edited).Error; err != nil {
			return none, fmt.Errorf("update thread %s: %w", threadID, err)
		}
		return s.getThreadView(tx, author, threadID)
	})
}

// DeleteThread deletes the author's thread with its replies, even when the author can no longer read it.
func (s *Service) DeleteThread(ctx context.Context, author profile.Profile, threadID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deleted, err := lockThread(tx, threadID)
		if err != nil {
			return err
		}
		if err := requireAuthor(author, threadID, deleted.AuthorID); err != nil {
			return err
		}
		if err := tx.Delete(&deleted).Error; err != nil {
			return fmt.Errorf("delete thread %s: %w", threadID, err)
		}
		return media.Release(tx, deleted.MediaIDs)
	})
}

// touchThread changes the row version of a post's thread, so that the shared pages that show the post are read again.
func touchThread(db *gorm.DB, postID uuid.UUID) error {
	err := db.Exec("UPDATE threads SET reply_count = reply_count WHERE id = coalesce((SELECT thread_id FROM replies WHERE id = ?), ?)", postID, postID).Error
	if err != nil {
		return fmt.Errorf("update row version of the thread of post %s: %w", postID, err)
	}
	return nil
}

// lockThread takes the lock that precedes every change to the thread's replies.
func lockThread(tx *gorm.DB, threadID uuid.UUID) (thread, error) {
	return database.TakeRow[thread](tx.Clauses(database.ForUpdate).Where("id = ?", threadID), "thread", threadID)
}
