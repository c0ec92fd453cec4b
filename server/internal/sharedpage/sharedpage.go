// Package sharedpage reuses a page of a list for all the viewers who would get the same one.
//
// Each request reads only the IDs and versions of the page's rows, and their hash is part of the cache key.
// A new, edited or removed row therefore shows at once, on every instance. Only what decorates the rows,
// such as an author's flair or other fans' reactions, can be one cache lifetime old.
package sharedpage

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/cache"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
)

// VersionColumns is the usual select list of Query.Rows. PostgreSQL changes xmin with every update of a row.
const VersionColumns = "id, xmin AS version"

const rowsHashQuery = `
	SELECT coalesce(sha256(array_send(row_ids) || array_send(versions)), ''), ?
	FROM (SELECT array_agg(id) AS row_ids, array_agg(version) AS versions FROM (?) AS listed) AS page`

// Query describes one page.
type Query[Page any] struct {
	// Key names the list with its filters, cursor and page size. Keys with the same JSON encoding are equal.
	Key any
	// Rows selects an id and a version for each row that decides the page, as a viewer without blocks sees them.
	Rows *gorm.DB
	// IsPersonal is an optional condition under which the viewer needs a page of their own. It can use the array row_ids.
	IsPersonal clause.Expression
	// Load reads the page for a viewer. The shared page is that of uuid.Nil.
	Load func(db *gorm.DB, viewerID uuid.UUID) (Page, error)
}

type pageKey struct {
	queryKey string
	rowsHash string
}

// Cache holds pages of one type.
type Cache[Page any] struct {
	db    *gorm.DB
	pages *cache.Cache[pageKey, Page]
}

// NewCache returns a cache whose pages last for at most lifetime.
func NewCache[Page any](db *gorm.DB, lifetime time.Duration) *Cache[Page] {
	return &Cache[Page]{db: db, pages: cache.New[pageKey, Page](lifetime)}
}

// GetPage returns the viewer's page, which is read-only. The caller checks access to the list.
func (c *Cache[Page]) GetPage(ctx context.Context, viewerID uuid.UUID, query Query[Page]) (page Page, err error) {
	condition := profile.HasBlocks(viewerID)
	if query.IsPersonal != nil {
		condition = gorm.Expr("? OR ?", condition, query.IsPersonal)
	}
	queryKey, err := json.Marshal(query.Key)
	if err != nil {
		return page, fmt.Errorf("encode page key: %w", err)
	}
	db, key := c.db.WithContext(ctx), pageKey{queryKey: string(queryKey)}
	var isPersonal bool
	err = db.Raw(rowsHashQuery, condition, query.Rows).Row().Scan(&key.rowsHash, &isPersonal)
	if err != nil {
		return page, fmt.Errorf("read row versions of page %s: %w", queryKey, err)
	}
	if isPersonal {
		return query.Load(db, viewerID)
	}
	return c.pages.Get(ctx, key, func(ctx context.Context, _ pageKey) (Page, error) {
		return query.Load(c.db.WithContext(ctx), uuid.Nil)
	})
}

// GetKeysetPage is GetPage for a list that Load reads with pagination.FindPage. It orders and limits Rows,
// and adds the page size to Key. Only the first page is shared.
func (c *Cache[Page]) GetKeysetPage(ctx context.Context, viewerID uuid.UUID, request pagination.Request, order pagination.Order, query Query[Page]) (Page, error) {
	if request.Cursor != nil {
		return query.Load(c.db.WithContext(ctx), viewerID)
	}
	for _, column := range []string{order.TimeColumn, order.IDColumn} {
		query.Rows = query.Rows.Order(clause.OrderByColumn{Column: clause.Column{Name: column, Raw: true}, Desc: !order.Ascending})
	}
	query.Key, query.Rows = []any{query.Key, request.Size()}, query.Rows.Limit(request.Size()+1)
	return c.GetPage(ctx, viewerID, query)
}
