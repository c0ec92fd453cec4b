package news

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
)

const (
	tagSampleSize = 200
	maxTagCount   = 12
)

var newestFirst = pagination.Order{TimeColumn: "published_at", IDColumn: "id"}

type latestKey struct {
	kind  apitypes.InsiderItemKind
	limit int
}

// GetItem returns one item as the viewer may see it.
func (s *Service) GetItem(ctx context.Context, viewer profile.Profile, itemID uuid.UUID) (apitypes.InsiderItem, error) {
	db := s.db.WithContext(ctx)
	query := db.Where("id = ?", itemID).Where(profile.NotBlockedBy(viewer.ID, "author_id"))
	row, err := database.TakeRow[insiderItem](query, "insider item", itemID)
	if err != nil {
		return apitypes.InsiderItem{}, err
	}
	if !row.Published && !row.isManagedBy(viewer) {
		return apitypes.InsiderItem{}, problem.NotFound("insider item %s does not exist", itemID)
	}
	return s.loadDetail(db, viewer, row)
}

// ListItems returns a page of published items.
func (s *Service) ListItems(ctx context.Context, viewer profile.Profile, params apitypes.ListInsiderItemsParams) (apitypes.InsiderItemPage, error) {
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	page, err := s.unlockedPages.GetKeysetPage(ctx, viewer.ID, request, newestFirst, sharedpage.Query[apitypes.InsiderItemPage]{
		Key:  params,
		Rows: selectMatching(s.db, uuid.Nil, params).Model(&insiderItem{}).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.InsiderItemPage, error) {
			return s.findUnlockedPage(db, selectMatching(db, viewerID, params), request)
		},
	})
	page.Items = s.applyVisibility(viewer, page.Items)
	return page, err
}

func selectMatching(db *gorm.DB, viewerID uuid.UUID, params apitypes.ListInsiderItemsParams) *gorm.DB {
	query := selectVisible(db, viewerID)
	// A subquery hides its value from PostgreSQL's planner, which would otherwise plan again for each call.
	if params.Kind != nil {
		query = query.Where("kind = (SELECT ?)", *params.Kind)
	}
	if params.SportID != nil {
		query = query.Where("sport_id = (SELECT ?)", *params.SportID)
	}
	if params.Tag != nil {
		query = query.Where("lower(tag) = lower(?)", *params.Tag)
	}
	return query
}

// ListPublishedSince returns up to limit items published after since, newest first, as the viewer may see them.
func (s *Service) ListPublishedSince(ctx context.Context, viewer profile.Profile, since time.Time, limit int) ([]apitypes.InsiderItem, error) {
	db := s.db.WithContext(ctx)
	page, err := s.findUnlockedPage(db, selectVisible(db, viewer.ID).Where("published_at > ?", since), pagination.Request{Limit: &limit})
	return s.applyVisibility(viewer, page.Items), err
}

// ListDeskItems returns a page of the items that the viewer manages, published or not.
func (s *Service) ListDeskItems(ctx context.Context, viewer profile.Profile, request pagination.Request) (apitypes.InsiderItemPage, error) {
	isManaged := gorm.Expr("author_id = ?", viewer.ID)
	if viewer.Role == apitypes.RoleModerator {
		isManaged = gorm.Expr("true")
	}
	page, err := s.unlockedPages.GetKeysetPage(ctx, uuid.Nil, request, newestFirst, sharedpage.Query[apitypes.InsiderItemPage]{
		Key:  []any{"desk", viewer.ID, viewer.Role},
		Rows: s.db.Model(&insiderItem{}).Where(isManaged).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.InsiderItemPage, error) {
			return s.findUnlockedPage(db, db.Where(isManaged), request)
		},
	})
	page.Items = s.applyVisibility(viewer, page.Items)
	return page, err
}

// ListLatest returns up to limit of the newest items of a kind. Only the viewer's blocks are read per request.
func (s *Service) ListLatest(ctx context.Context, viewer profile.Profile, kind apitypes.InsiderItemKind, limit int) ([]apitypes.InsiderItem, error) {
	items, err := s.latestItems.Get(ctx, latestKey{kind, limit}, s.loadLatest)
	if err != nil {
		return nil, err
	}
	blockedIDs, err := profile.ListBlockedIDs(s.db.WithContext(ctx), viewer.ID)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(s.applyVisibility(viewer, items), func(item apitypes.InsiderItem) bool {
		return item.Author != nil && slices.Contains(blockedIDs, item.Author.ID)
	}), nil
}

// ListPostTags returns the tags of recent posts, most used first. The result is shared and read-only.
func (s *Service) ListPostTags(ctx context.Context) ([]string, error) {
	return s.recentTags.Get(ctx, apitypes.InsiderItemKindPost, func(ctx context.Context, kind apitypes.InsiderItemKind) ([]string, error) {
		tags := []string{}
		err := s.db.WithContext(ctx).Raw(`
			SELECT mode() WITHIN GROUP (ORDER BY tag)
			FROM (SELECT tag FROM insider_items WHERE published AND kind = ? ORDER BY published_at DESC LIMIT ?) AS recent
			GROUP BY lower(tag) ORDER BY count(*) DESC, lower(tag) LIMIT ?`, kind, tagSampleSize, maxTagCount).Scan(&tags).Error
		if err != nil {
			return nil, fmt.Errorf("read %s tags: %w", kind, err)
		}
		return tags, nil
	})
}

func selectVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Where("published = true").Where(profile.NotBlockedBy(viewerID, "author_id"))
}

func (s *Service) loadLatest(ctx context.Context, key latestKey) ([]apitypes.InsiderItem, error) {
	db := s.db.WithContext(ctx)
	page, err := s.findUnlockedPage(db, db.Where("published AND kind = ?", key.kind), pagination.Request{Limit: &key.limit})
	return page.Items, err
}

func (s *Service) findUnlockedPage(db, query *gorm.DB, request pagination.Request) (apitypes.InsiderItemPage, error) {
	rows, nextCursor, err := pagination.FindPage(query.Omit("body"), request, newestFirst, func(row insiderItem) pagination.TimeKey {
		return pagination.TimeKey{Time: row.PublishedAt, ID: row.ID}
	})
	if err != nil {
		return apitypes.InsiderItemPage{}, err
	}
	items, err := s.loadUnlockedViews(db, rows)
	return apitypes.InsiderItemPage{Items: items, NextCursor: nextCursor}, err
}
