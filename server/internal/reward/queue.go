package reward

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
)

const recentEarningsWindow = 7 * 24 * time.Hour

// queueVersionColumns includes the requester's profile, whose row every coin transaction updates.
const queueVersionColumns = "id, ARRAY[xmin, (SELECT xmin FROM profiles WHERE id = user_id)] AS version"

var oldestFirst = pagination.Order{TimeColumn: "created_at", IDColumn: "id", Ascending: true}

// CountPending returns the number of redemptions that await approval.
func CountPending(db *gorm.DB) (int, error) {
	var count int64
	if err := db.Model(&Redemption{}).Where("state = ?", apitypes.RedemptionStateRequested).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count pending redemptions: %w", err)
	}
	return int(count), nil
}

// ListQueue returns a page of the matching redemptions with their requesters, oldest first.
func (s *Service) ListQueue(ctx context.Context, params apitypes.ListRedemptionQueueParams) (apitypes.RedemptionQueuePage, error) {
	if params.ClaimCode != nil && normalizeClaimCode(*params.ClaimCode) == "" {
		return apitypes.RedemptionQueuePage{Items: []apitypes.RedemptionQueueItem{}}, nil
	}
	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	return s.queuePages.GetKeysetPage(ctx, uuid.Nil, page, oldestFirst, sharedpage.Query[apitypes.RedemptionQueuePage]{
		Key:  params,
		Rows: selectQueue(s.db, params).Select(queueVersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.RedemptionQueuePage, error) {
			return s.findQueuePage(db, params, page)
		},
	})
}

func selectQueue(db *gorm.DB, params apitypes.ListRedemptionQueueParams) *gorm.DB {
	query := db.Model(&Redemption{})
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if params.ClaimCode != nil {
		query = query.Where("claim_code LIKE ?", normalizeClaimCode(*params.ClaimCode)+"%")
	}
	return query
}

func (s *Service) findQueuePage(db *gorm.DB, params apitypes.ListRedemptionQueueParams, page pagination.Request) (apitypes.RedemptionQueuePage, error) {
	redemptions, nextCursor, err := findRedemptionPage(selectQueue(db, params), page, oldestFirst)
	if err != nil {
		return apitypes.RedemptionQueuePage{}, err
	}
	requesters, err := s.loadRequesters(db, redemptions)
	if err != nil {
		return apitypes.RedemptionQueuePage{}, err
	}
	items := sliceutil.Map(redemptions, func(redemption Redemption) apitypes.RedemptionQueueItem {
		item := apitypes.RedemptionQueueItem{Redemption: redemption.toAPI()}
		if redemption.UserID != nil {
			item.Requester = requesters[*redemption.UserID]
		}
		return item
	})
	return apitypes.RedemptionQueuePage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) loadRequesters(db *gorm.DB, redemptions []Redemption) (map[uuid.UUID]*apitypes.RedemptionRequester, error) {
	var userIDs []uuid.UUID
	for _, redemption := range redemptions {
		if redemption.UserID != nil {
			userIDs = append(userIDs, *redemption.UserID)
		}
	}
	now := s.clock.Now()
	var rows []struct {
		profile.Profile
		RecentEarnedCoins int
	}
	err := db.Table("profiles").Select(`*, (
		SELECT coalesce(sum(amount), 0) FROM coin_txns
		WHERE user_id = profiles.id AND coin_txns.created_at > ? AND reason NOT IN ('redemption', 'refund')
	) AS recent_earned_coins`, now.Add(-recentEarningsWindow)).Where("id = ANY(?)", database.Array(userIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read %d requesters: %w", len(userIDs), err)
	}
	requesters := make(map[uuid.UUID]*apitypes.RedemptionRequester, len(rows))
	for _, row := range rows {
		requesters[row.ID] = &apitypes.RedemptionRequester{
			User: row.ToSummary(now), AccountCreatedAt: row.CreatedAt, Coins: row.Coins, RecentEarnedCoins: row.RecentEarnedCoins,
		}
	}
	return requesters, nil
}
