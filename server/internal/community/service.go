// Package community owns boards, threads, replies, reactions and ticket listings.
package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/media"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/textfilter"
)

var (
	threadRateLimit   = ratelimit.Rule{Name: "threads", Count: 20, Period: time.Hour}
	replyRateLimit    = ratelimit.Rule{Name: "replies", Count: 30, Period: 2 * time.Minute}
	editRateLimit     = ratelimit.Rule{Name: "post-edits", Count: 30, Period: 10 * time.Minute}
	reactionRateLimit = ratelimit.Rule{Name: "reactions", Count: 120, Period: time.Minute}
)

// Service reads and writes posts on behalf of a viewer.
type Service struct {
	db      *gorm.DB
	clock   *calendar.Calendar
	media   *media.Service
	limiter *ratelimit.Limiter

	threadPages   *sharedpage.Cache[apitypes.ThreadPage]
	replyPages    *sharedpage.Cache[apitypes.ReplyPage]
	pendingPages  *sharedpage.Cache[apitypes.PendingTicketListingPage]
	listingCounts *sharedpage.Cache[listingCounts]
	ticketGames   *cache.Cache[struct{}, []apitypes.Game]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, mediaService *media.Service, limiter *ratelimit.Limiter, cacheLifetime time.Duration) *Service {
	return &Service{
		db: db, clock: clock, media: mediaService, limiter: limiter,
		threadPages:   sharedpage.NewCache[apitypes.ThreadPage](db, cacheLifetime),
		replyPages:    sharedpage.NewCache[apitypes.ReplyPage](db, cacheLifetime),
		pendingPages:  sharedpage.NewCache[apitypes.PendingTicketListingPage](db, cacheLifetime),
		listingCounts: sharedpage.NewCache[listingCounts](db, cacheLifetime),
		ticketGames:   cache.New[struct{}, []apitypes.Game](cacheLifetime),
	}
}

// checkPost refuses a muted author, blocked terms and a post over the rate limit.
func (s *Service) checkPost(ctx context.Context, tx *gorm.DB, author profile.Profile, limit ratelimit.Rule, texts ...string) error {
	if err := author.RequireUnmuted(s.clock.Now()); err != nil {
		return err
	}
	if err := textfilter.CheckText(tx, texts...); err != nil {
		return err
	}
	return s.limiter.CountEvent(ctx, limit, author.ID.String())
}

// findByIdempotencyKey returns the author's post with the key, or nil. Its lock serializes concurrent retries.
func findByIdempotencyKey[Row thread | reply](tx *gorm.DB, authorID uuid.UUID, key *string) (*Row, error) {
	if _, err := profile.LockSignedIn(tx, authorID); err != nil || key == nil {
		return nil, err
	}
	return findRow[Row](tx.Where("author_id = ? AND idempotency_key = ?", authorID, *key))
}

func newKeyReuseError(postID uuid.UUID) error {
	return problem.Conflict("already_posted", "Idempotency-Key belongs to post %s, whose content differs", postID)
}

// findRow returns the post that the query selects, or nil.
func findRow[Row thread | reply](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read post: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

func requireAuthor(user profile.Profile, postID uuid.UUID, authorID *uuid.UUID) error {
	if authorID == nil || *authorID != user.ID {
		return problem.Forbidden("forbidden", "user %s is not the author of post %s", user.ID, postID)
	}
	return nil
}
