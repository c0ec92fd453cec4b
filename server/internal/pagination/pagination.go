// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/problem"
)

const defaultPageSize = 50

// Request holds the cursor and limit query parameters.
type Request struct {
	Cursor *string
	Limit  *int
}

// Size returns the number of rows on the page.
func (r Request) Size() int {
	if r.Limit == nil {
		return defaultPageSize
	}
	return *r.Limit
}

// WithDefaultSize returns the request of a list whose page has size rows when limit is omitted.
func (r Request) WithDefaultSize(size int) Request {
	if r.Limit == nil {
		r.Limit = &size
	}
	return r
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for the first page.
func DecodeCursor[Key any](request Request) (*Key, error) {
	if request.Cursor == nil {
		return nil, nil
	}
	var key Key
	data, err := base64.RawURLEncoding.DecodeString(*request.Cursor)
	if err != nil || json.Unmarshal(data, &key) != nil {
		return nil, problem.Invalid("invalid_request", "cursor %q is not a cursor of this list", *request.Cursor)
	}
	return &key, nil
}

// TrimPage takes up to Size()+1 rows. It returns the page, and the next cursor when a row was left over.
func TrimPage[Row, Key any](rows []Row, request Request, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= request.Size() {
		return rows, nil, nil
	}
	rows = rows[:request.Size()]
	data, err := json.Marshal(getKey(rows[len(rows)-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(data)), nil
}

// TimeKey is the sort key of a list ordered by a timestamp and then an ID.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// Order names the columns of a TimeKey and their direction.
type Order struct {
	TimeColumn string
	IDColumn   string
	Ascending  bool
}

// NewestFirst orders rows by descending created_at.
var NewestFirst = Order{TimeColumn: "created_at", IDColumn: "id"}

// FindPage returns one page of the query's rows and the cursor of the next page.
func FindPage[Row any](query *gorm.DB, request Request, order Order, getKey func(Row) TimeKey) ([]Row, *string, error) {
	lastKey, err := DecodeCursor[TimeKey](request)
	if err != nil {
		return nil, nil, err
	}
	operator, direction := "<", "DESC"
	if order.Ascending {
		operator, direction = ">", "ASC"
	}
	if lastKey != nil {
		condition := fmt.Sprintf("(%s, %s) %s (?, ?)", order.TimeColumn, order.IDColumn, operator)
		query = query.Where(condition, lastKey.Time, lastKey.ID)
	}
	var rows []Row
	ordering := fmt.Sprintf("%s %s, %s %s", order.TimeColumn, direction, order.IDColumn, direction)
	if err := query.Order(ordering).Limit(request.Size() + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("read page: %w", err)
	}
	return TrimPage(rows, request, getKey)
}
