package billing

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
)

// The App Store products that grant premium.
const (
	MonthlyProductID = "app.redcrest.premium.monthly"
	YearlyProductID  = "app.redcrest.premium.yearly"
)

var periodsByProductID = map[string]apitypes.SubscriptionPeriod{
	MonthlyProductID: apitypes.SubscriptionPeriodMonthly,
	YearlyProductID:  apitypes.SubscriptionPeriodYearly,
}

// subscription holds the latest transaction and renewal information that Apple has signed.
// Older payloads change nothing, so they may arrive in any order and any number of times.
type subscription struct {
	// ID is the environment and the originalTransactionId.
	ID     string
	UserID *uuid.UUID

	Period              apitypes.SubscriptionPeriod
	PurchasedAt         time.Time
	ExpiresAt           time.Time
	IsRevoked           bool
	TransactionSignedAt time.Time

	AutoRenews        bool
	GracePeriodEndsAt *time.Time
	RenewalSignedAt   time.Time
}

// isSupersededBy reports whether the transaction is a later purchase, or a later version of the stored one.
func (s *subscription) isSupersededBy(transaction Transaction) bool {
	return cmp.Or(
		transaction.PurchaseDate.ToTime().Compare(s.PurchasedAt),
		transaction.SignedDate.ToTime().Compare(s.TransactionSignedAt),
	) > 0
}

func (s *subscription) applyTransaction(transaction Transaction) {
	s.Period = periodsByProductID[transaction.ProductID]
	s.PurchasedAt = transaction.PurchaseDate.ToTime()
	s.ExpiresAt = transaction.ExpiresDate.ToTime()
	s.IsRevoked = transaction.RevocationDate != 0
	s.TransactionSignedAt = transaction.SignedDate.ToTime()
	// A payment shows that auto-renewal was on at that time. A renewal can be signed before its purchase date.
	s.applyRenewalInfo(RenewalInfo{AutoRenewStatus: 1, SignedDate: min(transaction.PurchaseDate, transaction.SignedDate)})
}

func (s *subscription) applyRenewalInfo(info RenewalInfo) {
	if !info.SignedDate.ToTime().After(s.RenewalSignedAt) {
		return
	}
	s.AutoRenews, s.RenewalSignedAt, s.GracePeriodEndsAt = info.AutoRenewStatus == 1, info.SignedDate.ToTime(), nil
	if info.GracePeriodExpiresDate != 0 {
		s.GracePeriodEndsAt = new(info.GracePeriodExpiresDate.ToTime())
	}
}

func (s *subscription) getAccessEnd() time.Time {
	if s.GracePeriodEndsAt != nil && s.GracePeriodEndsAt.After(s.ExpiresAt) {
		return *s.GracePeriodEndsAt
	}
	return s.ExpiresAt
}

func (s *subscription) getState(now time.Time) apitypes.SubscriptionState {
	switch {
	case !s.getAccessEnd().After(now):
		return apitypes.SubscriptionStateInactive
	case s.getAccessEnd().After(s.ExpiresAt):
		return apitypes.SubscriptionStateGracePeriod
	case s.AutoRenews:
		return apitypes.SubscriptionStateRenewing
	default:
		return apitypes.SubscriptionStateExpiring
	}
}
