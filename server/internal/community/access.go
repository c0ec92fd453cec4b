package community

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/visibility"
)

const publicThreadCondition = "NOT threads.removed AND NOT threads.hidden"

// timeTBAAllowance extends the noon start_at of a game without a time to the end of its day.
const timeTBAAllowance = 12 * time.Hour

var forThreadUpdate = clause.Locking{Strength: database.ForUpdate.Strength, Table: clause.Table{Name: "threads"}}

// selectThreads selects threads with their board's columns.
func selectThreads(db *gorm.DB) *gorm.DB {
	return db.Table("threads").Joins("JOIN boards ON boards.id = threads.board_id").
		Select("threads.*, boards.name AS board_name, boards.kind AS board_kind, boards.premium AS board_premium")
}

// selectThreadVersions selects threads as sharedpage.Query.Rows.
func selectThreadVersions(db *gorm.DB) *gorm.DB {
	return db.Table("threads").Select(sharedpage.VersionColumns)
}

// filterListed keeps the discussions and game threads that lists show the viewer. The caller checks premium access.
func filterListed(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return query.Where(publicThreadCondition).Where("threads.board_id <> ?", ticketBoardID).
		Where(profile.NotBlockedBy(viewerID, "threads.author_id"))
}

// filterAvailableListings keeps the threads that the ticket exchange shows the viewer.
func filterAvailableListings(query *gorm.DB, viewerID uuid.UUID, now time.Time) *gorm.DB {
	return query.Where(publicThreadCondition).Where("threads.board_id = ?", ticketBoardID).
		Where(profile.NotBlockedBy(viewerID, "threads.author_id")).
		Where(hasUnexpiredListing(now, apitypes.TicketListingStateApproved))
}

// isUpcomingGame is a WHERE condition on games. A listing expires when its game stops meeting it.
func isUpcomingGame(now time.Time) clause.Expr {
	return gorm.Expr("(games.status IN ('scheduled', 'postponed') AND (games.start_at > ? OR (games.is_time_tba AND games.start_at > ?)))",
		now, now.Add(-timeTBAAllowance))
}

// isUnexpired is a WHERE condition on the threads of listings. A listing also expires with its seller's account.
func isUnexpired(now time.Time) clause.Expr {
	return gorm.Expr("(threads.author_id IS NOT NULL AND EXISTS (SELECT FROM games WHERE games.id = threads.game_id AND ?))", isUpcomingGame(now))
}

// hasUnexpiredListing is a WHERE condition on threads.
func hasUnexpiredListing(now time.Time, states ...apitypes.TicketListingState) clause.Expr {
	return gorm.Expr("(? AND EXISTS (SELECT FROM ticket_listings WHERE ticket_listings.thread_id = threads.id AND ticket_listings.state IN ?))",
		isUnexpired(now), states)
}

// getReadableThread returns the thread behind a direct link. Beyond what lists show,
// anyone opens a sold listing, a seller opens their own, and a moderator opens any listing or hidden thread.
func getReadableThread(db *gorm.DB, viewer profile.Profile, threadID uuid.UUID, now time.Time) (thread, error) {
	query := selectThreads(db).Where("threads.id = ? AND NOT threads.removed", threadID).
		Where(profile.NotBlockedBy(viewer.ID, "threads.author_id"))
	if viewer.Role != apitypes.RoleModerator {
		isPublished := hasUnexpiredListing(now, apitypes.TicketListingStateApproved, apitypes.TicketListingStateSold)
		query = query.Where("NOT threads.hidden AND (threads.board_id <> ? OR threads.author_id = ? OR ?)", ticketBoardID, viewer.ID, isPublished)
	}
	found, err := database.TakeRow[thread](query, "thread", threadID)
	if err == nil && found.BoardPremium {
		err = visibility.RequirePremium(viewer, now)
	}
	return found, err
}

func canReadThread(db *gorm.DB, viewer profile.Profile, threadID uuid.UUID, now time.Time) (bool, error) {
	_, err := getReadableThread(db, viewer, threadID, now)
	if problem.HasCode(err, "not_found") || problem.HasCode(err, "premium_required") {
		return false, nil
	}
	return err == nil, err
}

// lockOwnThread locks a thread of the given kind that the author can still read.
func lockOwnThread(tx *gorm.DB, author profile.Profile, threadID uuid.UUID, kind apitypes.BoardKind, now time.Time) (thread, error) {
	found, err := getReadableThread(tx.Clauses(forThreadUpdate), author, threadID, now)
	if err != nil {
		return found, err
	}
	if found.BoardKind != kind {
		return found, problem.Invalid("invalid_request", "thread %s is on a board of kind %s, not %s", threadID, found.BoardKind, kind)
	}
	return found, requireAuthor(author, threadID, found.AuthorID)
}

// selectVisibleReplies drops removed replies and those of blocked users. The caller checks access to the thread.
func selectVisibleReplies(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Model(&reply{}).Where("NOT replies.removed").Where(profile.NotBlockedBy(viewerID, "replies.author_id"))
}
