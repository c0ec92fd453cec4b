package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/profile"
	"redcrest/server/internal/textutil"
	"redcrest/server/internal/visibility"
)

// ActiveThread is a thread that was started or replied to in a period.
type ActiveThread struct {
	ID        uuid.UUID
	BoardName string
	Title     string
	Excerpt   string
	// NewReplyCount counts the period's replies that the viewer can read.
	NewReplyCount  int
	LastActivityAt time.Time
}

// ListActiveThreads returns the discussions and game threads that the viewer can read, by their replies since a time.
func (s *Service) ListActiveThreads(ctx context.Context, viewer profile.Profile, since time.Time, limit int) ([]ActiveThread, error) {
	db := s.db.WithContext(ctx)
	newReplyCount := selectVisibleReplies(db, viewer.ID).Select("count(*)").Where("thread_id = threads.id AND replies.created_at >= ?", since)
	query := filterListed(selectThreads(db), viewer.ID).
		Select("threads.id, boards.name AS board_name, title, body AS excerpt, last_activity_at, (?) AS new_reply_count", newReplyCount).
		Where("last_activity_at >= ? AND (board_id <> ? OR reply_count > 0)", since, gameBoardID)
	if !visibility.CanReadPremium(viewer, s.clock.Now()) {
		query = query.Where("NOT boards.premium")
	}
	var threads []ActiveThread
	if err := query.Order("new_reply_count DESC, last_activity_at DESC, threads.id DESC").Limit(limit).Find(&threads).Error; err != nil {
		return nil, fmt.Errorf("read threads active since %s: %w", since.Format(time.RFC3339), err)
	}
	for index := range threads {
		threads[index].Excerpt = textutil.BuildExcerpt(threads[index].Excerpt, maxExcerptLength)
	}
	return threads, nil
}
