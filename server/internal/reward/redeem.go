package reward

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// Request is a fan's request for one unit of a reward.
type Request struct {
	UserID   uuid.UUID
	RewardID uuid.UUID
	// ExpectedCostCoins is the price that the fan confirmed.
	ExpectedCostCoins int
	IdempotencyKey    *string
}

// RedeemReward debits the coins, takes one from stock and records the price, in one transaction.
func (s *Service) RedeemReward(ctx context.Context, request Request) (apitypes.Redemption, error) {
	redemption, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Redemption, error) {
		user, err := profile.LockSignedIn(tx, request.UserID)
		if err != nil {
			return Redemption{}, err
		}
		if key := request.IdempotencyKey; key != nil {
			query := tx.Preload("Reward").Where("user_id = ? AND reward_id = ? AND idempotency_key = ?", user.ID, request.RewardID, *key)
			if stored, err := database.TakeRow[Redemption](query, "redemption with key", *key); !problem.HasCode(err, "not_found") {
				return stored, err
			}
		}
		reward, err := lockReward(tx, request.RewardID, user.ID)
		if err != nil {
			return Redemption{}, err
		}
		if err := reward.checkRedeemable(user.Coins, request.ExpectedCostCoins); err != nil {
			return Redemption{}, err
		}
		return createRedemption(tx, reward, request)
	})
	return redemption.toAPI(), err
}

func (r Reward) checkRedeemable(balance, expectedCostCoins int) error {
	switch {
	case r.IsRetired:
		return problem.Conflict("reward_retired", "redeem reward %s: reward is retired", r.ID)
	case r.CostCoins != expectedCostCoins:
		return problem.Conflict("reward_price_changed", "redeem reward %s: cost is %d, expected %d", r.ID, r.CostCoins, expectedCostCoins)
	case r.Stock == 0:
		return problem.Conflict("out_of_stock", "redeem reward %s: stock is 0", r.ID)
	case r.IsLimitReached:
		return problem.Conflict("redemption_limit_reached", "redeem reward %s: limit of %d per fan is reached", r.ID, *r.PerFanLimit)
	case balance < r.CostCoins:
		return problem.Conflict("insufficient_coins", "redeem reward %s: balance %d is below cost %d", r.ID, balance, r.CostCoins)
	default:
		return nil
	}
}

func createRedemption(tx *gorm.DB, reward Reward, request Request) (Redemption, error) {
	redemption := Redemption{
		ID:             database.NewID(),
		UserID:         &request.UserID,
		RewardID:       reward.ID,
		Reward:         reward,
		RewardName:     reward.Name,
		CostCoins:      reward.CostCoins,
		State:          apitypes.RedemptionStateRequested,
		IdempotencyKey: request.IdempotencyKey,
	}
	if err := tx.Omit("Reward").Create(&redemption).Error; err != nil {
		return redemption, fmt.Errorf("create redemption of reward %s: %w", reward.ID, err)
	}
	if err := adjustStock(tx, reward.ID, -1); err != nil {
		return redemption, err
	}
	return redemption, appendCoinTxn(tx, redemption, apitypes.CoinReasonRedemption, -reward.CostCoins)
}

// refundRedemption returns the recorded price to the owner and the unit to stock.
func refundRedemption(tx *gorm.DB, redemption Redemption) error {
	if err := adjustStock(tx, redemption.RewardID, 1); err != nil {
		return err
	}
	return appendCoinTxn(tx, redemption, apitypes.CoinReasonRefund, redemption.CostCoins)
}

func appendCoinTxn(tx *gorm.DB, redemption Redemption, reason apitypes.CoinReason, amount int) error {
	return ledger.AppendTxn(tx, ledger.Txn{
		UserID: *redemption.UserID, Amount: amount, Reason: reason, RefID: redemption.ID.String(), Description: redemption.RewardName,
	})
}
