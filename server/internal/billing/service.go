// Package billing derives each user's premium entitlement from verified App Store data.
package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

var errNotConfigured = problem.Unavailable("service_unavailable", "App Store verification", errors.New("no root certificate is configured"))

// Verifier checks the App Store's signatures and decodes its payloads.
type Verifier interface {
	VerifyTransaction(signedTransaction string) (*Transaction, error)
	VerifyNotification(signedPayload string) (Notification, error)
}

// Service records transactions and notifications.
type Service struct {
	db       *gorm.DB
	clock    *calendar.Calendar
	verifier Verifier
}

// NewService returns a Service. With a nil verifier, it refuses transactions and notifications as unavailable.
func NewService(db *gorm.DB, clock *calendar.Calendar, verifier Verifier) *Service {
	return &Service{db: db, clock: clock, verifier: verifier}
}

// SubmitTransaction records a transaction from the user's device and returns the resulting profile.
func (s *Service) SubmitTransaction(ctx context.Context, userID uuid.UUID, signedTransaction string) (apitypes.Profile, error) {
	if s.verifier == nil {
		return apitypes.Profile{}, errNotConfigured
	}
	transaction, err := s.verifier.VerifyTransaction(signedTransaction)
	if err != nil {
		return apitypes.Profile{}, problem.Invalid("transaction_invalid", "%v", err)
	}
	if !isPremiumProduct(transaction.ProductID) {
		return apitypes.Profile{}, problem.Invalid("transaction_invalid", "productId %q is not a premium subscription", transaction.ProductID)
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Profile, error) {
		stored, err := storeUpdate(tx, subscriptionUpdate{transaction: *transaction, submitterID: &userID}, s.clock.Now())
		if err != nil {
			return apitypes.Profile{}, err
		}
		if !matchesID(stored.UserID, userID) {
			return apitypes.Profile{}, problem.Conflict("subscription_in_use", "subscription %s belongs to another account", stored.ID)
		}
		user, err := profile.GetSignedIn(tx, userID)
		return user.ToAPI(s.clock), err
	})
}

// ApplyNotification records an App Store Server Notification. One that concerns no premium subscription is ignored.
func (s *Service) ApplyNotification(ctx context.Context, signedPayload string) error {
	if s.verifier == nil {
		return errNotConfigured
	}
	notification, err := s.verifier.VerifyNotification(signedPayload)
	if err != nil {
		return problem.Invalid("transaction_invalid", "%v", err)
	}
	if notification.Transaction == nil || !isPremiumProduct(notification.Transaction.ProductID) {
		return nil
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, err := storeUpdate(tx, convertNotification(notification), s.clock.Now())
		return err
	})
}

// GetStatus describes the user's current subscription.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (apitypes.SubscriptionStatus, error) {
	current, isFound, err := findCurrentSubscription(s.db.WithContext(ctx), userID)
	if !isFound {
		return apitypes.SubscriptionStatus{State: apitypes.SubscriptionStateInactive}, err
	}
	return apitypes.SubscriptionStatus{State: current.getState(s.clock.Now()), Period: &current.Period}, nil
}

func isPremiumProduct(productID string) bool {
	_, isKnown := periodsByProductID[productID]
	return isKnown
}
