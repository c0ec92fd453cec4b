package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	// maxTicketGameCount exceeds a year of games in every sport.
	maxTicketGameCount = 500
	// Each listing holds its game, which makes it twice the size of a discussion thread.
	listingPageSize = 20
)

// ListAvailableListings returns a page of the approved, unexpired listings, of one game when gameID is set.
func (s *Service) ListAvailableListings(ctx context.Context, viewer profile.Profile, gameID *string, page pagination.Request) (apitypes.ThreadPage, error) {
	page = page.WithDefaultSize(listingPageSize)
	return s.getSharedThreadPage(ctx, viewer.ID, []any{ticketBoardID, gameID}, page, func(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
		query = filterAvailableListings(query, viewerID, s.clock.Now())
		if gameID != nil {
			query = query.Where("threads.game_id = ?", *gameID)
		}
		return query
	})
}

// ListOwnListings returns a page of the seller's listings in every state.
func (s *Service) ListOwnListings(ctx context.Context, seller profile.Profile, page pagination.Request) (apitypes.ThreadPage, error) {
	db := s.db.WithContext(ctx)
	query := selectThreads(db).Where(publicThreadCondition).Where("threads.board_id = ? AND threads.author_id = ?", ticketBoardID, seller.ID)
	return s.findThreadPage(db, seller.ID, query, page)
}

// ListTicketGames returns the games that take listings, each with the number of listings available to the viewer.
func (s *Service) ListTicketGames(ctx context.Context, viewer profile.Profile) (apitypes.TicketGameList, error) {
	games, err := s.ticketGames.Get(ctx, struct{}{}, s.loadTicketGames)
	if err != nil {
		return apitypes.TicketGameList{}, err
	}
	counts, err := s.countAvailableListings(ctx, viewer.ID)
	return apitypes.TicketGameList{Items: sliceutil.Map(games, func(game apitypes.Game) apitypes.TicketGame {
		return apitypes.TicketGame{Game: game, ListingCount: counts.byGameID[game.ID]}
	})}, err
}

type listingCounts struct {
	total    int
	byGameID map[string]int
}

// countAvailableListings shares its result until a listing is approved, edited, sold or deleted.
func (s *Service) countAvailableListings(ctx context.Context, viewerID uuid.UUID) (listingCounts, error) {
	return s.listingCounts.GetPage(ctx, viewerID, sharedpage.Query[listingCounts]{
		Rows: s.db.Raw("SELECT thread_id AS id, xmin AS version FROM ticket_listings WHERE state = 'approved'"),
		Load: s.loadListingCounts,
	})
}

func (s *Service) loadListingCounts(db *gorm.DB, viewerID uuid.UUID) (listingCounts, error) {
	var rows []struct {
		GameID string
		Count  int
	}
	if err := filterAvailableListings(db.Table("threads"), viewerID, s.clock.Now()).Select("game_id, count(*)").Group("game_id").Find(&rows).Error; err != nil {
		return listingCounts{}, fmt.Errorf("count listings by game: %w", err)
	}
	counts := listingCounts{byGameID: map[string]int{}}
	for _, row := range rows {
		counts.total += row.Count
		counts.byGameID[row.GameID] = row.Count
	}
	return counts, nil
}

func (s *Service) loadTicketGames(ctx context.Context, _ struct{}) ([]apitypes.Game, error) {
	games, err := sports.FindGames(selectTicketGames(s.db.WithContext(ctx), s.clock.Now()).Order("start_at, id").Limit(maxTicketGameCount))
	return sliceutil.Map(games, sports.Game.ToAPI), err
}

func selectTicketGames(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Scopes(sports.InvolvingUniversity).Where(isUpcomingGame(now))
}

// loadListingViews returns listings by thread ID. A pending or approved listing is expired once it cannot be bought.
func loadListingViews(db *gorm.DB, threadIDs []uuid.UUID, now time.Time) (map[uuid.UUID]*apitypes.TicketListing, error) {
	views := make(map[uuid.UUID]*apitypes.TicketListing, len(threadIDs))
	if len(threadIDs) == 0 {
		return views, nil
	}
	var rows []struct {
		apitypes.TicketListing
		ThreadID uuid.UUID
	}
	isOpen := hasUnexpiredListing(now, apitypes.TicketListingStatePending, apitypes.TicketListingStateApproved)
	err := db.Table("ticket_listings").Joins("JOIN threads ON threads.id = thread_id").
		Select(`thread_id, section, quantity, face_value_note, rejection_reason, revision,
			CASE WHEN state IN ('rejected', 'sold') OR ? THEN state ELSE 'expired' END AS state`, isOpen).
		Where("thread_id = ANY(?)", database.Array(threadIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read %d listings: %w", len(threadIDs), err)
	}
	for _, row := range rows {
		views[row.ThreadID] = &row.TicketListing
	}
	return views, nil
}
