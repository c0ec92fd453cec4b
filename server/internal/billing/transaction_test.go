package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/billing"
	"redcrest/server/internal/servertest"
)

func TestPurchaseGrantsPremiumUntilItExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	updated := servertest.Decode[apitypes.Profile](submitTransaction(f.fan, f.purchase))

	assert.True(t, updated.IsPremium)
	assert.Equal(t, apitypes.SubscriptionStateRenewing, f.getState())
	f.advanceToExpiry()
	assert.False(t, f.fan.GetProfile().IsPremium)
	assert.Equal(t, apitypes.SubscriptionStateInactive, f.getState())
}

func TestForgedTransactionGrantsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, forged := range []string{fake.NewAppStore().SignPayload(f.purchase), "not.a.jws", "text"} {
		f.fan.Post("/billing/transactions", servertest.Body{"signedTransaction": forged}).RequireProblem(http.StatusBadRequest, "transaction_invalid")
	}

	assert.False(t, f.fan.GetProfile().IsPremium)
}

func TestUnusableTransactionGrantsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testCases := map[string]struct {
		modify         func(*billing.Transaction)
		expectedStatus int
	}{
		"expired":         {func(purchase *billing.Transaction) { purchase.ExpiresDate = purchase.SignedDate }, http.StatusOK},
		"refunded":        {func(purchase *billing.Transaction) { purchase.RevocationDate = purchase.SignedDate }, http.StatusOK},
		"wrong bundle":    {func(purchase *billing.Transaction) { purchase.BundleID = "app.other" }, http.StatusBadRequest},
		"wrong product":   {func(purchase *billing.Transaction) { purchase.ProductID = "app.redcrest.other" }, http.StatusBadRequest},
		"Xcode":           {func(purchase *billing.Transaction) { purchase.Environment = "Xcode" }, http.StatusBadRequest},
		"another account": {func(purchase *billing.Transaction) { purchase.AppAccountToken = f.fan.UserID }, http.StatusConflict},
	}
	for name, testCase := range testCases {
		fan := f.CreateFan()
		purchase := fake.BuildStoreTransaction(billing.YearlyProductID, fan.UserID, f.Clock.Now())
		testCase.modify(&purchase)

		assert.Equal(t, testCase.expectedStatus, submitTransaction(fan, purchase).Code, name)
		assert.False(t, fan.GetProfile().IsPremium, name)
	}
}

func TestRestoringAnotherAccountsPurchaseIsRefusedWithTheReason(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	other := f.CreateFan()

	submitTransaction(other, f.purchase).RequireProblem(http.StatusConflict, "subscription_in_use")

	assert.False(t, other.GetProfile().IsPremium)
	assert.True(t, f.fan.GetProfile().IsPremium)
}

func TestPurchaseWithoutAnAccountTokenUnlocksOneAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.purchase.AppAccountToken = uuid.Nil
	fans := []*servertest.Client{f.fan, f.CreateFan(), f.CreateFan()}

	responses := servertest.RunConcurrently(len(fans), func(index int) *servertest.Response { return submitTransaction(fans[index], f.purchase) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, servertest.CountStatuses(responses))
}

func TestLaterPurchaseMovesTheSubscriptionToItsAccount(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	other := f.CreateFan()
	f.FakeClock.Advance(time.Hour)
	upgrade := f.buildRenewal()
	upgrade.AppAccountToken = other.UserID

	submitTransaction(other, upgrade).RequireSuccess()
	submitTransaction(f.fan, f.purchase).RequireProblem(http.StatusConflict, "subscription_in_use")

	assert.True(t, other.GetProfile().IsPremium)
	assert.False(t, f.fan.GetProfile().IsPremium)
}

func TestDeletedAccountsSubscriptionCanBeRestored(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.fan.Delete("/me").RequireSuccess()

	assert.True(t, servertest.Decode[apitypes.Profile](submitTransaction(f.CreateFan(), f.purchase)).IsPremium)
}

func TestExpiredSubscriptionDoesNotEndARunningOne(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	expired := fake.BuildStoreTransaction(billing.MonthlyProductID, f.fan.UserID, f.Clock.Now().AddDate(-1, 0, 0))

	assert.True(t, servertest.Decode[apitypes.Profile](submitTransaction(f.fan, expired)).IsPremium)
}

func TestLapsedAppearanceDoesNotReturnWithALaterSubscription(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.fan.Patch("/me", servertest.Body{"themeId": "vintage", "frameId": "ice", "iconId": "turf"}).RequireSuccess()
	f.SetTime("2027-03-01 12:00")

	updated := servertest.Decode[apitypes.Profile](submitTransaction(f.fan, f.buildRenewal()))

	assert.True(t, updated.IsPremium)
	assert.Equal(t, apitypes.ThemeIDBlackout, updated.ThemeID)
	assert.Equal(t, apitypes.IconIDClassic, updated.IconID)
	assert.Nil(t, updated.FrameID)
}

func TestRenewalKeepsTheAppearance(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.fan.Patch("/me", servertest.Body{"themeId": "vintage"}).RequireSuccess()
	f.SetTime("2026-11-14 03:00")

	submitTransaction(f.fan, f.buildRenewal()).RequireSuccess()
	f.advanceToExpiry()

	assert.Equal(t, apitypes.ThemeIDVintage, f.fan.GetProfile().ThemeID)
}

func TestBillingIsUnavailableWithoutARootCertificate(t *testing.T) {
	t.Parallel()

	submitTransaction(servertest.New(t).CreateFan(), billing.Transaction{}).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}
