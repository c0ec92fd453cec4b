package reward

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const limitReachedCondition = `(per_fan_limit IS NOT NULL AND per_fan_limit <= (
	SELECT count(*) FROM redemptions WHERE user_id = ? AND reward_id = rewards.id AND state NOT IN ('rejected', 'canceled')))`

// CountInReach returns the number of rewards that the user can redeem now.
func CountInReach(db *gorm.DB, user profile.Profile) (count int, err error) {
	err = db.Raw("SELECT count(*) FROM rewards WHERE NOT is_retired AND stock > 0 AND cost_coins <= ? AND NOT "+limitReachedCondition,
		user.Coins, user.ID).Row().Scan(&count)
	if err != nil {
		return 0, fmt.Errorf("count rewards in reach of user %s: %w", user.ID, err)
	}
	return count, nil
}

// ListCatalog returns the rewards that are not retired, cheapest first.
func (s *Service) ListCatalog(ctx context.Context, userID uuid.UUID) (apitypes.RewardList, error) {
	return listRewards(selectRewards(s.db.WithContext(ctx), userID).Where("NOT is_retired"))
}

// ListAllRewards is ListCatalog with the retired rewards.
func (s *Service) ListAllRewards(ctx context.Context, userID uuid.UUID) (apitypes.RewardList, error) {
	return listRewards(selectRewards(s.db.WithContext(ctx), userID))
}

// CreateReward adds a reward to the catalog.
func (s *Service) CreateReward(ctx context.Context, moderatorID uuid.UUID, input apitypes.RewardInput) (apitypes.Reward, error) {
	reward := Reward{
		ID:           database.NewID(),
		Name:         input.Name,
		Description:  input.Description,
		Instructions: input.Instructions,
		ArtID:        apitypes.RewardArtIDGift,
		CostCoins:    input.CostCoins,
		Stock:        input.Stock,
		Supply:       input.Stock,
		PerFanLimit:  input.PerFanLimit,
	}
	if input.ArtID != nil {
		reward.ArtID = *input.ArtID
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Reward, error) {
		if err := tx.Create(&reward).Error; err != nil {
			return apitypes.Reward{}, fmt.Errorf("create reward %q: %w", reward.Name, err)
		}
		return reward.toAPI(), recordCatalogAction(tx, moderatorID, "createReward", reward)
	})
}

// UpdateReward replaces the reward's details. A stock update is refused when the stock differs from its ExpectedStock.
func (s *Service) UpdateReward(ctx context.Context, moderatorID, rewardID uuid.UUID, input apitypes.RewardUpdateInput) (apitypes.Reward, error) {
	return s.editReward(ctx, moderatorID, rewardID, "updateReward", func(reward *Reward) error {
		if update := input.StockUpdate; update != nil {
			if reward.Stock != update.ExpectedStock {
				return problem.Conflict("reward_stock_changed", "update reward %s: stock is %d, expected %d", rewardID, reward.Stock, update.ExpectedStock)
			}
			reward.Supply += update.Stock - reward.Stock
			reward.Stock = update.Stock
		}
		reward.Name, reward.Description, reward.Instructions = input.Name, input.Description, input.Instructions
		reward.ArtID, reward.CostCoins, reward.PerFanLimit = input.ArtID, input.CostCoins, input.PerFanLimit
		return nil
	})
}

// RetireReward takes the reward out of the catalog. Its open redemptions continue.
func (s *Service) RetireReward(ctx context.Context, moderatorID, rewardID uuid.UUID) (apitypes.Reward, error) {
	return s.editReward(ctx, moderatorID, rewardID, "retireReward", func(reward *Reward) error {
		reward.IsRetired = true
		return nil
	})
}

// RestoreReward puts a retired reward back in the catalog.
func (s *Service) RestoreReward(ctx context.Context, moderatorID, rewardID uuid.UUID) (apitypes.Reward, error) {
	return s.editReward(ctx, moderatorID, rewardID, "restoreReward", func(reward *Reward) error {
		reward.IsRetired = false
		return nil
	})
}

// editReward applies the edit under the row lock, so that saving cannot overwrite a concurrent change of stock.
func (s *Service) editReward(ctx context.Context, moderatorID, rewardID uuid.UUID, actionKind string, applyEdit func(*Reward) error) (apitypes.Reward, error) {
	edited, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Reward, error) {
		reward, err := lockReward(tx, rewardID, moderatorID)
		if err != nil {
			return reward, err
		}
		if err := applyEdit(&reward); err != nil {
			return reward, err
		}
		if err := tx.Save(&reward).Error; err != nil {
			return reward, fmt.Errorf("save reward %s: %w", rewardID, err)
		}
		if err := recordCatalogAction(tx, moderatorID, actionKind, reward); err != nil {
			return reward, err
		}
		// IsLimitReached depends on the saved PerFanLimit.
		return lockReward(tx, rewardID, moderatorID)
	})
	return edited.toAPI(), err
}

// selectRewards selects rewards with IsLimitReached for the user. Refunded redemptions do not count toward a limit.
func selectRewards(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Reward{}).Select("*, "+limitReachedCondition+" AS is_limit_reached", userID)
}

func lockReward(tx *gorm.DB, rewardID, userID uuid.UUID) (Reward, error) {
	return database.TakeRow[Reward](selectRewards(tx, userID).Clauses(database.ForUpdate).Where("id = ?", rewardID), "reward", rewardID)
}

func listRewards(query *gorm.DB) (apitypes.RewardList, error) {
	var rewards []Reward
	if err := query.Order("cost_coins, id").Find(&rewards).Error; err != nil {
		return apitypes.RewardList{}, fmt.Errorf("list rewards: %w", err)
	}
	return apitypes.RewardList{Items: sliceutil.Map(rewards, Reward.toAPI)}, nil
}

func adjustStock(tx *gorm.DB, rewardID uuid.UUID, delta int) error {
	if err := tx.Exec("UPDATE rewards SET stock = stock + ? WHERE id = ?", delta, rewardID).Error; err != nil {
		return fmt.Errorf("adjust stock of reward %s by %d: %w", rewardID, delta, err)
	}
	return nil
}

func recordCatalogAction(tx *gorm.DB, moderatorID uuid.UUID, kind string, reward Reward) error {
	return moderatorlog.RecordAction(tx, moderatorID, moderatorlog.Action{Kind: kind, TargetID: reward.ID.String(), Detail: reward.Name})
}
