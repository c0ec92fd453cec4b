package billing_test

import (
	"testing"
	"time"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/billing"
	"redcrest/server/internal/servertest"
)

var store = fake.NewAppStore()

// fixture is a server, a free fan, and a monthly purchase of that fan which the server has not seen.
type fixture struct {
	*servertest.Server
	fan      *servertest.Client
	purchase billing.Transaction
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t, func(deps *app.Dependencies) { deps.AppStoreVerifier = store.NewVerifier() })
	fan := server.CreateFan()
	return fixture{Server: server, fan: fan, purchase: fake.BuildStoreTransaction(billing.MonthlyProductID, fan.UserID, server.Clock.Now())}
}

func newSubscribedFixture(t *testing.T) fixture {
	f := newFixture(t)
	submitTransaction(f.fan, f.purchase).RequireSuccess()
	return f
}

func submitTransaction(client *servertest.Client, transaction billing.Transaction) *servertest.Response {
	return client.Post("/billing/transactions", servertest.Body{"signedTransaction": store.SignPayload(transaction)})
}

func (f fixture) advanceToExpiry() {
	f.FakeClock.Advance(f.FakeClock.Until(f.purchase.ExpiresDate.ToTime()))
}

// buildRenewal returns a transaction of the same subscription that starts now.
func (f fixture) buildRenewal() billing.Transaction {
	renewal := fake.BuildStoreTransaction(billing.MonthlyProductID, f.fan.UserID, f.Clock.Now())
	renewal.OriginalTransactionID = f.purchase.OriginalTransactionID
	return renewal
}

// signNotification advances the clock by a second, so that each notification is later than the previous one.
func (f fixture) signNotification(notification billing.Notification) string {
	f.FakeClock.Advance(time.Second)
	notification.SignedDate = billing.NewTimestamp(f.Clock.Now())
	return store.SignNotification(notification)
}

func (f fixture) postNotification(signedPayload string) *servertest.Response {
	return f.Anonymous.Post("/billing/app-store-notifications", servertest.Body{"signedPayload": signedPayload})
}

func (f fixture) sendNotification(notification billing.Notification) {
	f.postNotification(f.signNotification(notification)).RequireSuccess()
}

func (f fixture) getState() apitypes.SubscriptionState {
	return servertest.Decode[apitypes.SubscriptionStatus](f.fan.Get("/me/subscription")).State
}
