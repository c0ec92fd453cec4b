package billing

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/database"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

// subscriptionUpdate is verified data about one subscription.
type subscriptionUpdate struct {
	transaction Transaction
	renewalInfo *RenewalInfo
	// submitterID is the user who sent the transaction, or nil for a notification.
	submitterID *uuid.UUID
}

// convertNotification returns the update for a notification that has a transaction.
// A type that removes access takes effect whatever the dates in its payload.
func convertNotification(notification Notification) subscriptionUpdate {
	update := subscriptionUpdate{transaction: *notification.Transaction, renewalInfo: notification.RenewalInfo}
	allowsGracePeriod := true
	switch notification.Type {
	case "REFUND", "REVOKE":
		update.transaction.RevocationDate = cmp.Or(update.transaction.RevocationDate, notification.SignedDate)
	case "EXPIRED", "GRACE_PERIOD_EXPIRED":
		update.transaction.ExpiresDate = min(update.transaction.ExpiresDate, notification.SignedDate)
		allowsGracePeriod = false
	case "DID_FAIL_TO_RENEW":
		allowsGracePeriod = notification.Subtype == "GRACE_PERIOD"
	}
	if update.renewalInfo != nil && !allowsGracePeriod {
		update.renewalInfo.GracePeriodExpiresDate = 0
	}
	return update
}

// storeUpdate merges the update into its subscription and updates the entitlement of its previous and new owner.
// The owner is the first account that still exists among the latest purchaser, the previous owner and the submitter.
func storeUpdate(tx *gorm.DB, update subscriptionUpdate, now time.Time) (subscription, error) {
	stored := subscription{ID: update.transaction.Environment + ":" + update.transaction.OriginalTransactionID}
	if err := database.LockKey(tx, "subscription:"+stored.ID); err != nil {
		return stored, err
	}
	if err := tx.Limit(1).Find(&stored).Error; err != nil {
		return stored, fmt.Errorf("read subscription %s: %w", stored.ID, err)
	}

	var purchaserID *uuid.UUID
	if stored.isSupersededBy(update.transaction) {
		stored.applyTransaction(update.transaction)
		purchaserID = &update.transaction.AppAccountToken
	}
	if update.renewalInfo != nil {
		stored.applyRenewalInfo(*update.renewalInfo)
	}

	previousOwnerID := stored.UserID
	candidates, err := lockExistingUsers(tx, purchaserID, previousOwnerID, update.submitterID)
	if err != nil {
		return stored, err
	}
	stored.UserID = nil
	if len(candidates) > 0 {
		stored.UserID = &candidates[0].ID
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return stored, fmt.Errorf("store subscription %s: %w", stored.ID, err)
	}
	for _, user := range candidates {
		if matchesID(stored.UserID, user.ID) || matchesID(previousOwnerID, user.ID) {
			if err := updateEntitlement(tx, user, now); err != nil {
				return stored, err
			}
		}
	}
	return stored, nil
}

// lockExistingUsers locks the profiles in ID order, and returns those that exist in the order of userIDs.
func lockExistingUsers(tx *gorm.DB, userIDs ...*uuid.UUID) ([]profile.Profile, error) {
	presentIDs := sliceutil.OmitNil(userIDs...)
	if len(presentIDs) == 0 {
		return nil, nil
	}
	var users []profile.Profile
	if err := tx.Clauses(database.ForUpdate).Where("id = ANY(?)", database.Array(presentIDs)).Order("id").Find(&users).Error; err != nil {
		return nil, fmt.Errorf("lock profiles %s: %w", presentIDs, err)
	}
	slices.SortFunc(users, func(first, second profile.Profile) int {
		return slices.Index(presentIDs, first.ID) - slices.Index(presentIDs, second.ID)
	})
	return users, nil
}

func updateEntitlement(tx *gorm.DB, user profile.Profile, now time.Time) error {
	current, isFound, err := findCurrentSubscription(tx, user.ID)
	if err != nil {
		return err
	}
	if !isFound {
		return profile.SetPremiumUntil(tx, user, nil, now)
	}
	return profile.SetPremiumUntil(tx, user, new(current.getAccessEnd()), now)
}

// findCurrentSubscription returns the user's unrevoked subscription that ends last.
// A user has several only after subscribing with several Apple Accounts.
func findCurrentSubscription(db *gorm.DB, userID uuid.UUID) (current subscription, isFound bool, err error) {
	result := db.Where("user_id = ? AND NOT is_revoked", userID).
		Order("greatest(expires_at, grace_period_ends_at) DESC").Limit(1).Find(&current)
	if result.Error != nil {
		return current, false, fmt.Errorf("read subscription of user %s: %w", userID, result.Error)
	}
	return current, result.RowsAffected > 0, nil
}

func matchesID(optionalID *uuid.UUID, id uuid.UUID) bool {
	return optionalID != nil && *optionalID == id
}
