package reward

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// reviewOutcomes holds the moderator log's kind and the notification's text for each state that a review leads to.
var reviewOutcomes = map[apitypes.RedemptionState]struct{ actionKind, title, bodyFormat string }{
	apitypes.RedemptionStateApproved:  {"approveRedemption", "Reward approved", "Your claim code for %s is ready."},
	apitypes.RedemptionStateRejected:  {"rejectRedemption", "Reward request rejected", "Your coins for %s are back in your balance."},
	apitypes.RedemptionStateFulfilled: {"fulfillRedemption", "Reward fulfilled", "%s is all yours. Enjoy!"},
}

// ApproveRedemption issues the claim code. It is refused while the owner's balance is negative.
func (s *Service) ApproveRedemption(ctx context.Context, moderatorID, redemptionID uuid.UUID, note string) (apitypes.Redemption, error) {
	return s.reviewRedemption(ctx, moderatorID, redemptionID, func(tx *gorm.DB, redemption Redemption) (Redemption, error) {
		if err := redemption.requireState(apitypes.RedemptionStateRequested); err != nil {
			return redemption, err
		}
		owner, err := profile.GetByID(tx, *redemption.UserID)
		if err != nil {
			return redemption, err
		}
		if owner.Coins < 0 {
			return redemption, problem.Conflict("balance_negative", "approve redemption %s: balance is %d", redemptionID, owner.Coins)
		}
		redemption.State, redemption.ApprovedAt = apitypes.RedemptionStateApproved, new(s.clock.Now())
		redemption.ClaimCode, redemption.ModeratorNote = new(generateClaimCode()), note
		return redemption, saveRedemption(tx, redemption)
	})
}

// RejectRedemption returns the coins and stock of a requested or approved redemption.
func (s *Service) RejectRedemption(ctx context.Context, moderatorID, redemptionID uuid.UUID, reason string) (apitypes.Redemption, error) {
	return s.reviewRedemption(ctx, moderatorID, redemptionID, func(tx *gorm.DB, redemption Redemption) (Redemption, error) {
		if err := redemption.requireState(openStates...); err != nil {
			return redemption, err
		}
		redemption.ModeratorNote = reason
		return closeRedemption(tx, redemption, apitypes.RedemptionStateRejected)
	})
}

// FulfillRedemption records that an approved reward was handed over. A repeat is refused, so a claim code works once.
func (s *Service) FulfillRedemption(ctx context.Context, moderatorID, redemptionID uuid.UUID) (apitypes.Redemption, error) {
	return s.reviewRedemption(ctx, moderatorID, redemptionID, func(tx *gorm.DB, redemption Redemption) (Redemption, error) {
		if err := redemption.requireState(apitypes.RedemptionStateApproved); err != nil {
			return redemption, err
		}
		return closeRedemption(tx, redemption, apitypes.RedemptionStateFulfilled)
	})
}

// reviewRedemption runs applyDecision under the owner's profile lock, then logs the action and notifies the owner.
func (s *Service) reviewRedemption(
	ctx context.Context, moderatorID, redemptionID uuid.UUID, applyDecision func(*gorm.DB, Redemption) (Redemption, error),
) (apitypes.Redemption, error) {
	reviewed, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Redemption, error) {
		redemption, err := lockRedemption(tx, redemptionID)
		if err != nil {
			return redemption, err
		}
		if redemption.UserID == nil {
			return redemption, problem.Conflict("redemption_state_changed", "redemption %s belongs to a deleted account", redemptionID)
		}
		if *redemption.UserID == moderatorID {
			return redemption, problem.Forbidden("own_redemption", "moderator %s requested redemption %s", moderatorID, redemptionID)
		}
		if redemption, err = applyDecision(tx, redemption); err != nil {
			return redemption, err
		}
		return redemption, recordReview(tx, moderatorID, redemption)
	})
	return reviewed.toAPI(), err
}

// lockRedemption locks the owner's profile and then reads the redemption.
func lockRedemption(tx *gorm.DB, redemptionID uuid.UUID) (Redemption, error) {
	var ownerIDs []uuid.UUID
	if err := tx.Model(&Redemption{}).Where("id = ? AND user_id IS NOT NULL", redemptionID).Pluck("user_id", &ownerIDs).Error; err != nil {
		return Redemption{}, fmt.Errorf("read owner of redemption %s: %w", redemptionID, err)
	}
	if err := profile.LockAll(tx, ownerIDs); err != nil {
		return Redemption{}, err
	}
	return getRedemption(tx, redemptionID)
}

func recordReview(tx *gorm.DB, moderatorID uuid.UUID, redemption Redemption) error {
	outcome := reviewOutcomes[redemption.State]
	err := moderatorlog.RecordAction(tx, moderatorID, moderatorlog.Action{
		Kind: outcome.actionKind, TargetID: redemption.ID.String(), TargetUserID: redemption.UserID, Detail: redemption.RewardName,
	})
	if err != nil {
		return err
	}
	return notification.Enqueue(tx, notification.Notification{
		EventKey: fmt.Sprintf("redemption:%s:%s", redemption.ID, redemption.State),
		UserID:   redemption.UserID,
		Topic:    apitypes.NotificationTopicRewards,
		Title:    outcome.title,
		Body:     fmt.Sprintf(outcome.bodyFormat, redemption.RewardName),
		Path:     "redemptions/" + redemption.ID.String(),
	})
}
