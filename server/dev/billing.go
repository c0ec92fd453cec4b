package main

import (
	"errors"
	"sync/atomic"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/app"
	"redcrest/server/internal/billing"
	"redcrest/server/internal/calendar"
)

// previewAppStore is the App Store as the preview's one Apple Account sees it.
type previewAppStore struct {
	signer         *fake.AppStore
	clock          calendar.Clock
	latestPurchase atomic.Pointer[billing.Transaction]
}

func (s *devServer) configureBilling(deps *app.Dependencies) error {
	store := &previewAppStore{signer: fake.NewAppStore(), clock: s.clock}
	deps.BillingDependencies = app.BillingDependencies{AppStoreVerifier: store.signer.NewVerifier(), ContactEmail: new("support@redcrest.example")}
	s.routes.POST("/dev/app-store/purchases", respondWithJSON(store.createPurchase))
	s.routes.GET("/dev/app-store/entitlement", respondWithJSON(store.getEntitlement))
	s.routes.DELETE("/dev/app-store/entitlement", respondWithJSON(store.expireEntitlement))
	return nil
}

func (p *previewAppStore) createPurchase(c *gin.Context) (any, error) {
	var body struct {
		ProductID string    `json:"productId"`
		UserID    uuid.UUID `json:"userId"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		return nil, err
	}
	p.latestPurchase.Store(new(fake.BuildStoreTransaction(body.ProductID, body.UserID, p.clock.Now())))
	return p.getEntitlement(c)
}

func (p *previewAppStore) getEntitlement(*gin.Context) (any, error) {
	transaction := p.latestPurchase.Load()
	if transaction == nil {
		return nil, nil
	}
	return gin.H{"id": transaction.OriginalTransactionID, "signedTransaction": p.signer.SignPayload(transaction)}, nil
}

// expireEntitlement ends the latest purchase, and returns the notification that Apple would post to the API.
func (p *previewAppStore) expireEntitlement(*gin.Context) (any, error) {
	transaction := p.latestPurchase.Swap(nil)
	if transaction == nil {
		return nil, errors.New("there is no purchase to expire")
	}
	notification := billing.Notification{Type: "EXPIRED", SignedDate: billing.NewTimestamp(p.clock.Now()), Transaction: transaction}
	return gin.H{"signedPayload": p.signer.SignNotification(notification)}, nil
}
