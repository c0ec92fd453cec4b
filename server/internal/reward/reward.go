// Package reward owns the reward catalog and its redemptions.
//
// A transaction locks the fan's profile first and the reward second.
// The profile lock also serializes every change to that fan's redemptions.
package reward

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sharedpage"
)

// Service implements the operations of the rewards tag.
type Service struct {
	db         *gorm.DB
	clock      *calendar.Calendar
	queuePages *sharedpage.Cache[apitypes.RedemptionQueuePage]
}

// NewService returns the reward service.
func NewService(db *gorm.DB, clock *calendar.Calendar, cacheLifetime time.Duration) *Service {
	return &Service{db: db, clock: clock, queuePages: sharedpage.NewCache[apitypes.RedemptionQueuePage](db, cacheLifetime)}
}

// Reward is a row of rewards.
type Reward struct {
	ID           uuid.UUID
	Name         string
	Description  string
	Instructions string
	ArtID        apitypes.RewardArtID
	CostCoins    int
	Stock        int
	PerFanLimit  *int
	IsRetired    bool
	CreatedAt    time.Time
	// Supply is Stock plus the units redeemed. Only staff edits change it, which lets the audit check Stock.
	Supply int
	// IsLimitReached is computed for one user by selectRewards.
	IsLimitReached bool `gorm:"->"`
}

func (r Reward) toAPI() apitypes.Reward {
	return apitypes.Reward{
		ID:             r.ID,
		Name:           r.Name,
		Description:    r.Description,
		Instructions:   r.Instructions,
		ArtID:          r.ArtID,
		CostCoins:      r.CostCoins,
		Stock:          r.Stock,
		PerFanLimit:    r.PerFanLimit,
		IsLimitReached: r.IsLimitReached,
		IsRetired:      r.IsRetired,
	}
}

// Redemption is a row of redemptions. RewardName and CostCoins are fixed at the time of the request.
type Redemption struct {
	ID uuid.UUID
	// UserID is nil once the account is deleted.
	UserID         *uuid.UUID
	RewardID       uuid.UUID
	Reward         Reward
	RewardName     string
	CostCoins      int
	State          apitypes.RedemptionState
	ClaimCode      *string
	ModeratorNote  string
	IdempotencyKey *string
	CreatedAt      time.Time
	ApprovedAt     *time.Time
	ClosedAt       *time.Time
}

func (r Redemption) toAPI() apitypes.Redemption {
	return apitypes.Redemption{
		ID:            r.ID,
		UserID:        r.UserID,
		RewardID:      r.RewardID,
		RewardName:    r.RewardName,
		ArtID:         r.Reward.ArtID,
		Instructions:  r.Reward.Instructions,
		CostCoins:     r.CostCoins,
		State:         r.State,
		ClaimCode:     r.ClaimCode,
		ModeratorNote: r.ModeratorNote,
		CreatedAt:     r.CreatedAt,
		ApprovedAt:    r.ApprovedAt,
		ClosedAt:      r.ClosedAt,
	}
}
