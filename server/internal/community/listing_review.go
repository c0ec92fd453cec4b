package community

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
)

const pendingListingPageSize = 10

// countPendingListings returns the number of listings that await review.
func countPendingListings(db *gorm.DB, now time.Time) (int, error) {
	var pendingCount int64
	if err := filterPendingListings(db.Table("threads"), now).Count(&pendingCount).Error; err != nil {
		return 0, fmt.Errorf("count pending listings: %w", err)
	}
	return int(pendingCount), nil
}

// ListPendingListings returns a page of the listings that await review, longest waiting first.
func (s *Service) ListPendingListings(ctx context.Context, moderator profile.Profile, page pagination.Request) (apitypes.PendingTicketListingPage, error) {
	page = page.WithDefaultSize(pendingListingPageSize)
	return s.pendingPages.GetPage(ctx, moderator.ID, sharedpage.Query[apitypes.PendingTicketListingPage]{
		Key: page,
		// Every pending listing decides the page, because of its total. An edit of a listing updates its thread.
		Rows:       filterPendingListings(selectThreadVersions(s.db), s.clock.Now()),
		IsPersonal: hasReactedToRows(moderator.ID),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.PendingTicketListingPage, error) {
			return s.findPendingPage(db, viewerID, page)
		},
	})
}

func (s *Service) findPendingPage(db *gorm.DB, viewerID uuid.UUID, page pagination.Request) (result apitypes.PendingTicketListingPage, err error) {
	now := s.clock.Now()
	order := pagination.Order{TimeColumn: "coalesce(threads.edited_at, threads.created_at)", IDColumn: "threads.id", Ascending: true}
	threads, nextCursor, err := pagination.FindPage(filterPendingListings(selectThreads(db), now), page, order, func(row thread) pagination.TimeKey {
		return pagination.TimeKey{Time: *cmp.Or(row.EditedAt, &row.CreatedAt), ID: row.ID}
	})
	if err != nil {
		return result, err
	}
	result.NextCursor = nextCursor
	if result.Items, err = s.buildThreadViews(db, viewerID, threads); err != nil {
		return result, err
	}
	result.TotalCount, err = countPendingListings(db, now)
	return result, err
}

// ApproveListing publishes the revision of a pending listing that the moderator saw.
func (s *Service) ApproveListing(ctx context.Context, moderatorID, threadID uuid.UUID, input apitypes.TicketApprovalInput) error {
	return s.reviewListing(ctx, moderatorID, threadID, input.Revision, nil)
}

// RejectListing refuses the revision of a pending listing that the moderator saw. The seller sees the reason.
func (s *Service) RejectListing(ctx context.Context, moderatorID, threadID uuid.UUID, input apitypes.TicketRejectionInput) error {
	return s.reviewListing(ctx, moderatorID, threadID, input.Revision, &input.Reason)
}

// reviewListing approves the listing unless there is a rejectionReason.
func (s *Service) reviewListing(ctx context.Context, moderatorID, threadID uuid.UUID, revision int, rejectionReason *string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := lockThread(tx, threadID)
		if err != nil {
			return err
		}
		listing, err := getListing(tx, threadID)
		if err != nil {
			return err
		}
		if listing.State != apitypes.TicketListingStatePending || listing.Revision != revision {
			return problem.Conflict("listing_changed", "listing %s is %s at revision %d, not pending at revision %d",
				threadID, listing.State, listing.Revision, revision)
		}
		action := moderatorlog.Action{Kind: "approveListing", TargetID: threadID.String(), TargetUserID: parent.AuthorID, Detail: parent.Title}
		listing.State, listing.RejectionReason = apitypes.TicketListingStateApproved, rejectionReason
		if rejectionReason != nil {
			listing.State = apitypes.TicketListingStateRejected
			action.Kind, action.Detail = "rejectListing", parent.Title+": "+*rejectionReason
		}
		if err := saveListing(tx, listing); err != nil {
			return err
		}
		return moderatorlog.RecordAction(tx, moderatorID, action)
	})
}

// filterPendingListings ignores blocks, so that every moderator has the same queue.
// The array makes PostgreSQL start from the few pending listings instead of from every listing of an upcoming game.
func filterPendingListings(query *gorm.DB, now time.Time) *gorm.DB {
	return query.Where("threads.id = ANY(ARRAY(SELECT thread_id FROM ticket_listings WHERE state = 'pending')) AND NOT threads.removed").
		Where(isUnexpired(now))
}
