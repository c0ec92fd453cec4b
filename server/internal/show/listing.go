package show

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
)

const (
	// lateStartAllowance is how long after its start time a show that has not gone live is still upcoming.
	lateStartAllowance = 2 * time.Hour
	maxUnendedCount    = 200
)

// ListShows returns the live and upcoming shows, and a page of replays. The result is read-only.
func (s *Service) ListShows(ctx context.Context, page pagination.Request) (apitypes.ShowListing, error) {
	loadListing := func(ctx context.Context, _ struct{}) (apitypes.ShowListing, error) {
		isListed := gorm.Expr("(state = 'live' OR replay_url IS NOT NULL OR (state = 'scheduled' AND start_at > ?))",
			s.clock.Now().Add(-lateStartAllowance))
		return s.readListing(ctx, isListed, page, false)
	}
	if page != (pagination.Request{}) {
		return loadListing(ctx, struct{}{})
	}
	return s.listingCache.Get(ctx, struct{}{}, loadListing)
}

// ListFeaturedShows returns every live show, followed by the next upcoming one.
func (s *Service) ListFeaturedShows(ctx context.Context) ([]apitypes.Show, error) {
	listing, err := s.ListShows(ctx, pagination.Request{})
	featured := append([]apitypes.Show{}, listing.LiveShows...)
	if len(listing.UpcomingShows) > 0 {
		featured = append(featured, listing.UpcomingShows[0])
	}
	return featured, err
}

// ListManagedShows returns the shows that the viewer may change.
func (s *Service) ListManagedShows(ctx context.Context, viewer profile.Profile, page pagination.Request) (apitypes.ShowListing, error) {
	return s.readListing(ctx, gorm.Expr("(host_id = ? OR ?)", viewer.ID, viewer.Role == apitypes.RoleModerator), page, true)
}

func (s *Service) readListing(ctx context.Context, condition clause.Expr, page pagination.Request, isForManager bool) (apitypes.ShowListing, error) {
	db := s.db.WithContext(ctx)
	var unendedRows []Show
	err := db.Where(condition).Where("state IN ('live', 'scheduled')").Order("state, start_at, id").Limit(maxUnendedCount).Find(&unendedRows).Error
	if err != nil {
		return apitypes.ShowListing{}, fmt.Errorf("list live and scheduled shows: %w", err)
	}
	endedRows, nextCursor, err := pagination.FindPage(db.Where(condition).Where("state = 'ended'"), page,
		pagination.Order{TimeColumn: "start_at", IDColumn: "id"},
		func(row Show) pagination.TimeKey { return pagination.TimeKey{Time: row.StartAt, ID: row.ID} })
	if err != nil {
		return apitypes.ShowListing{}, err
	}
	rows := slices.Concat(unendedRows, endedRows)
	hosts, err := s.loadHosts(db, rows)
	selectShows := func(state apitypes.ShowState) []apitypes.Show {
		shows := []apitypes.Show{}
		for _, row := range rows {
			if row.State == state {
				shows = append(shows, row.toAPI(hosts, isForManager))
			}
		}
		return shows
	}
	return apitypes.ShowListing{
		LiveShows:     selectShows(apitypes.ShowStateLive),
		UpcomingShows: selectShows(apitypes.ShowStateScheduled),
		Items:         selectShows(apitypes.ShowStateEnded),
		NextCursor:    nextCursor,
	}, err
}
