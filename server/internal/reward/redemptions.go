package reward

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

var openStates = []apitypes.RedemptionState{apitypes.RedemptionStateRequested, apitypes.RedemptionStateApproved}

// ListOwnRedemptions returns a page of the user's redemptions, newest first.
func (s *Service) ListOwnRedemptions(ctx context.Context, userID uuid.UUID, page pagination.Request) (apitypes.RedemptionPage, error) {
	redemptions, nextCursor, err := findRedemptionPage(s.db.WithContext(ctx).Where("user_id = ?", userID), page, pagination.NewestFirst)
	return apitypes.RedemptionPage{Items: sliceutil.Map(redemptions, Redemption.toAPI), NextCursor: nextCursor}, err
}

// GetOwnRedemption returns one of the user's redemptions. Another user's is a 404 problem.
func (s *Service) GetOwnRedemption(ctx context.Context, userID, redemptionID uuid.UUID) (apitypes.Redemption, error) {
	redemption, err := getRedemption(s.db.WithContext(ctx).Where("user_id = ?", userID), redemptionID)
	return redemption.toAPI(), err
}

// CancelRedemption withdraws the user's request before its approval, and returns its coins and stock.
func (s *Service) CancelRedemption(ctx context.Context, userID, redemptionID uuid.UUID) (apitypes.Redemption, error) {
	canceled, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Redemption, error) {
		if _, err := profile.LockSignedIn(tx, userID); err != nil {
			return Redemption{}, err
		}
		redemption, err := getRedemption(tx.Where("user_id = ?", userID), redemptionID)
		if err != nil {
			return redemption, err
		}
		if err := redemption.requireState(apitypes.RedemptionStateRequested); err != nil {
			return redemption, err
		}
		return closeRedemption(tx, redemption, apitypes.RedemptionStateCanceled)
	})
	return canceled.toAPI(), err
}

// CancelOpenRedemptions cancels the user's requested and approved redemptions and erases the moderators' notes to them.
// Account deletion calls it before it deletes the profile, whose foreign key then leaves every redemption without an owner.
func CancelOpenRedemptions(tx *gorm.DB, userID uuid.UUID) error {
	if err := profile.LockAll(tx, []uuid.UUID{userID}); err != nil {
		return err
	}
	if err := tx.Model(&Redemption{}).Where("user_id = ?", userID).Update("moderator_note", "").Error; err != nil {
		return fmt.Errorf("erase redemption notes of user %s: %w", userID, err)
	}
	// Restocking in reward ID order keeps concurrent deletions from deadlocking.
	var redemptions []Redemption
	if err := tx.Where("user_id = ? AND state IN ?", userID, openStates).Order("reward_id").Find(&redemptions).Error; err != nil {
		return fmt.Errorf("read open redemptions of user %s: %w", userID, err)
	}
	for _, redemption := range redemptions {
		if _, err := closeRedemption(tx, redemption, apitypes.RedemptionStateCanceled); err != nil {
			return err
		}
	}
	return nil
}

func (r Redemption) requireState(allowedStates ...apitypes.RedemptionState) error {
	if !slices.Contains(allowedStates, r.State) {
		return problem.Conflict("redemption_state_changed", "redemption %s is %s, expected one of %v", r.ID, r.State, allowedStates)
	}
	return nil
}

// closeRedemption stores a final state, and refunds unless that state is fulfilled.
func closeRedemption(tx *gorm.DB, redemption Redemption, finalState apitypes.RedemptionState) (Redemption, error) {
	redemption.State, redemption.ClosedAt = finalState, new(tx.NowFunc())
	if finalState != apitypes.RedemptionStateFulfilled {
		if err := refundRedemption(tx, redemption); err != nil {
			return redemption, err
		}
	}
	return redemption, saveRedemption(tx, redemption)
}

func saveRedemption(tx *gorm.DB, redemption Redemption) error {
	if err := tx.Omit("Reward").Save(&redemption).Error; err != nil {
		return fmt.Errorf("save redemption %s as %s: %w", redemption.ID, redemption.State, err)
	}
	return nil
}

func getRedemption(query *gorm.DB, redemptionID uuid.UUID) (Redemption, error) {
	return database.TakeRow[Redemption](query.Preload("Reward").Where("id = ?", redemptionID), "redemption", redemptionID)
}

func findRedemptionPage(query *gorm.DB, page pagination.Request, order pagination.Order) ([]Redemption, *string, error) {
	return pagination.FindPage(query.Preload("Reward"), page, order, func(redemption Redemption) pagination.TimeKey {
		return pagination.TimeKey{Time: redemption.CreatedAt, ID: redemption.ID}
	})
}
