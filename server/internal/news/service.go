package news

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/media"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/visibility"
)

// Service reads and publishes items.
type Service struct {
	db          *gorm.DB
	clock       *calendar.Calendar
	media       *media.Service
	limiter     *ratelimit.Limiter
	latestItems *cache.Cache[latestKey, []apitypes.InsiderItem]
	// unlockedPages holds premium items in full.
	unlockedPages *sharedpage.Cache[apitypes.InsiderItemPage]
	recentTags    *cache.Cache[apitypes.InsiderItemKind, []string]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, uploads *media.Service, limiter *ratelimit.Limiter, cacheLifetime time.Duration) *Service {
	return &Service{
		db:            db,
		clock:         clock,
		media:         uploads,
		limiter:       limiter,
		latestItems:   cache.New[latestKey, []apitypes.InsiderItem](cacheLifetime),
		unlockedPages: sharedpage.NewCache[apitypes.InsiderItemPage](db, cacheLifetime),
		recentTags:    cache.New[apitypes.InsiderItemKind, []string](cacheLifetime),
	}
}

// loadUnlockedViews adds authors and covers. Its result must pass through applyVisibility before a fan gets it.
func (s *Service) loadUnlockedViews(db *gorm.DB, rows []insiderItem) ([]apitypes.InsiderItem, error) {
	var authorIDs, coverIDs []uuid.UUID
	for _, row := range rows {
		authorIDs = append(authorIDs, sliceutil.OmitNil(row.AuthorID)...)
		coverIDs = append(coverIDs, sliceutil.OmitNil(row.CoverMediaID)...)
	}
	authors, err := profile.LoadSummaries(db, authorIDs, s.clock.Now())
	if err != nil {
		return nil, err
	}
	covers, err := s.media.LoadViews(db, coverIDs)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(rows, func(row insiderItem) apitypes.InsiderItem {
		item := row.toAPI()
		item.Author = authors.Find(row.AuthorID)
		if found := covers.List(sliceutil.OmitNil(row.CoverMediaID)); len(found) > 0 {
			item.Cover = &found[0]
		}
		return item
	}), nil
}

// applyVisibility returns a copy of items in which those that the viewer may not read are teasers.
func (s *Service) applyVisibility(viewer profile.Profile, items []apitypes.InsiderItem) []apitypes.InsiderItem {
	canReadPremium := visibility.CanReadPremium(viewer, s.clock.Now())
	return sliceutil.Map(items, func(item apitypes.InsiderItem) apitypes.InsiderItem {
		if item.Premium && !canReadPremium {
			return buildTeaser(item)
		}
		return item
	})
}

// loadDetail returns the row with its whole body, or its teaser.
func (s *Service) loadDetail(db *gorm.DB, viewer profile.Profile, row insiderItem) (apitypes.InsiderItem, error) {
	items, err := s.loadUnlockedViews(db, []insiderItem{row})
	if err != nil {
		return apitypes.InsiderItem{}, err
	}
	items[0].Body = &row.Body
	return s.applyVisibility(viewer, items)[0], nil
}
