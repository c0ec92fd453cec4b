package leaderboard

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

// Service reads and updates the leaderboards.
type Service struct {
	db         *gorm.DB
	clock      *calendar.Calendar
	firstPages *cache.Cache[firstPageKey, []byte]
	snapshots  *cache.Cache[string, snapshot]
}

type firstPageKey struct {
	windowID string
	pageSize int
}

// pageCursor carries the rank of its row, so that the next page continues the numbering without counting.
type pageCursor struct {
	Rank      int
	Coins     int
	ReachedAt time.Time
	UserID    uuid.UUID
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, cacheLifetime time.Duration) *Service {
	return &Service{
		db:         db,
		clock:      clock,
		firstPages: cache.New[firstPageKey, []byte](cacheLifetime),
		snapshots:  cache.NewRefreshing[string, snapshot](cacheLifetime),
	}
}

// EncodePage returns the JSON of an apitypes.LeaderboardPage. Only the user's own entry is encoded for each first page.
func (s *Service) EncodePage(ctx context.Context, userID uuid.UUID, period apitypes.LeaderboardPeriod, request pagination.Request) (_ []byte, err error) {
	current := getPeriodWindow(period, s.clock.Today())
	var shared []byte
	if request.Cursor == nil {
		shared, err = s.firstPages.Get(ctx, firstPageKey{current.id, request.Size()}, func(ctx context.Context, _ firstPageKey) ([]byte, error) {
			return s.encodeSharedFields(ctx, current, request)
		})
	} else {
		shared, err = s.encodeSharedFields(ctx, current, request)
	}
	if err != nil {
		return nil, err
	}
	ownEntry, err := s.GetOwnEntry(ctx, userID, period)
	if err != nil {
		return nil, err
	}
	own, err := json.Marshal(ownEntry)
	return slices.Concat(bytes.TrimSuffix(shared, []byte("}")), []byte(`,"currentUserEntry":`), own, []byte("}")), err
}

// encodeSharedFields returns a page as a JSON object without currentUserEntry.
func (s *Service) encodeSharedFields(ctx context.Context, current window, request pagination.Request) ([]byte, error) {
	page, err := s.loadPage(ctx, current, request)
	if err != nil {
		return nil, err
	}
	return json.Marshal(struct {
		apitypes.LeaderboardPage
		CurrentUserEntry struct{} `json:"currentUserEntry,omitzero"`
	}{LeaderboardPage: page})
}

func (s *Service) loadPage(ctx context.Context, current window, request pagination.Request) (apitypes.LeaderboardPage, error) {
	page := apitypes.LeaderboardPage{FirstDay: current.firstDay, LastDay: current.lastDay, EndsAt: s.clock.StartOf(current.lastDay.AddDays(1))}
	cursor, err := pagination.DecodeCursor[pageCursor](request)
	if err != nil {
		return page, err
	}
	db := s.db.WithContext(ctx)
	query, firstRank := selectRankedTotals(db, current.id), 1
	if cursor != nil {
		query = query.Where("("+rankOrder+") > (?::bigint, ?, ?)", -cursor.Coins, cursor.ReachedAt, cursor.UserID)
		firstRank = cursor.Rank + 1
	}
	var totals []total
	if err := query.Order(rankOrder).Limit(request.Size() + 1).Find(&totals).Error; err != nil {
		return page, fmt.Errorf("read leaderboard %s: %w", current.id, err)
	}
	totals, page.NextCursor, err = pagination.TrimPage(totals, request, func(last total) pageCursor {
		return pageCursor{Rank: firstRank + request.Size() - 1, Coins: last.Coins, ReachedAt: last.ReachedAt, UserID: last.UserID}
	})
	if err != nil {
		return page, err
	}

	users, err := profile.LoadSummaries(db, sliceutil.Map(totals, func(row total) uuid.UUID { return row.UserID }), s.clock.Now())
	page.Items = make([]apitypes.LeaderboardEntry, len(totals))
	for index, row := range totals {
		page.Items[index] = apitypes.LeaderboardEntry{Rank: firstRank + index, Coins: row.Coins, User: users[row.UserID]}
	}
	return page, err
}
