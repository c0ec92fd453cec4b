// Package home assembles the Home tab from games, shows and news.
package home

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/show"
)

const (
	itemsPerSection = 5
	// A favorite sport leads only among this many of the newest items, so that old news never tops Home.
	candidateItemCount = 8
)

// Service reads the Home tab.
type Service struct {
	db         *gorm.DB
	clock      *calendar.Calendar
	news       *news.Service
	shows      *show.Service
	candidates *cache.Cache[calendar.Date, []gameCandidate]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, newsService *news.Service, shows *show.Service, cacheLifetime time.Duration) *Service {
	return &Service{
		db: db, clock: clock, news: newsService, shows: shows,
		candidates: cache.New[calendar.Date, []gameCandidate](cacheLifetime),
	}
}

// GetFeed returns the Home tab as the viewer may see it.
func (s *Service) GetFeed(ctx context.Context, viewer profile.Profile) (feed apitypes.HomeFeed, err error) {
	candidates, err := s.candidates.Get(ctx, s.clock.Today(), s.loadGameCandidates)
	if err != nil {
		return feed, err
	}
	if len(candidates) > 0 {
		featured := pickFeaturedGame(candidates, viewer.FavoriteSportIDs, s.clock.Now())
		feed.Game, feed.Forecast = &featured.game, featured.forecast
	}
	if feed.Shows, err = s.listShows(ctx); err != nil {
		return feed, err
	}
	if feed.Posts, err = s.listItems(ctx, viewer, apitypes.InsiderItemKindPost); err != nil {
		return feed, err
	}
	feed.Articles, err = s.listItems(ctx, viewer, apitypes.InsiderItemKindArticle)
	return feed, err
}

func (s *Service) listShows(ctx context.Context) ([]apitypes.Show, error) {
	shows, err := s.shows.ListFeaturedShows(ctx)
	// The list ends with the next upcoming show, which Home needs only when none is live.
	if len(shows) > 1 {
		shows = slices.DeleteFunc(shows, func(item apitypes.Show) bool { return item.State != apitypes.ShowStateLive })
	}
	return shows, err
}

func (s *Service) listItems(ctx context.Context, viewer profile.Profile, kind apitypes.InsiderItemKind) ([]apitypes.InsiderItem, error) {
	items, err := s.news.ListLatest(ctx, viewer, kind, candidateItemCount)
	getRank := func(item apitypes.InsiderItem) int {
		if slices.Contains(viewer.FavoriteSportIDs, item.SportID) {
			return 0
		}
		return 1
	}
	slices.SortStableFunc(items, func(first, second apitypes.InsiderItem) int { return getRank(first) - getRank(second) })
	return items[:min(len(items), itemsPerSection)], err
}
