package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/billing"
)

func (f fixture) buildFailedRenewal(subtype string) billing.Notification {
	renewalInfo := billing.RenewalInfo{AutoRenewStatus: 1, GracePeriodExpiresDate: billing.NewTimestamp(f.Clock.Now().AddDate(0, 0, 16))}
	return billing.Notification{Type: "DID_FAIL_TO_RENEW", Subtype: subtype, Transaction: &f.purchase, RenewalInfo: &renewalInfo}
}

func TestNotificationGrantsPremiumBeforeTheAppReportsThePurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendNotification(billing.Notification{Type: "SUBSCRIBED", Transaction: &f.purchase})

	assert.True(t, f.fan.GetProfile().IsPremium)
}

func TestForgedNotificationIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	forged := fake.NewAppStore().SignNotification(billing.Notification{Type: "SUBSCRIBED", SignedDate: f.purchase.SignedDate, Transaction: &f.purchase})

	f.postNotification(forged).RequireProblem(http.StatusBadRequest, "transaction_invalid")

	assert.False(t, f.fan.GetProfile().IsPremium)
}

func TestNotificationWithoutATransactionIsAcknowledged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, http.StatusNoContent, f.postNotification(f.signNotification(billing.Notification{Type: "TEST"})).Code)
}

func TestRenewalExtendsPremium(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.advanceToExpiry()
	renewal := f.buildRenewal()

	f.sendNotification(billing.Notification{Type: "DID_RENEW", Transaction: &renewal})

	assert.Equal(t, new(renewal.ExpiresDate.ToTime()), f.fan.GetProfile().PremiumUntil)
}

func TestTurningOffRenewalKeepsPremium(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)

	f.sendNotification(billing.Notification{Type: "DID_CHANGE_RENEWAL_STATUS", Transaction: &f.purchase, RenewalInfo: &billing.RenewalInfo{}})

	assert.True(t, f.fan.GetProfile().IsPremium)
	assert.Equal(t, apitypes.SubscriptionStateExpiring, f.getState())
}

func TestGracePeriodExtendsPremium(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.advanceToExpiry()
	failure := f.buildFailedRenewal("GRACE_PERIOD")

	f.sendNotification(failure)

	assert.Equal(t, new(failure.RenewalInfo.GracePeriodExpiresDate.ToTime()), f.fan.GetProfile().PremiumUntil)
	assert.Equal(t, apitypes.SubscriptionStateGracePeriod, f.getState())
}

func TestFailedRenewalWithoutAGracePeriodExtendsNothing(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.advanceToExpiry()

	f.sendNotification(f.buildFailedRenewal(""))

	assert.False(t, f.fan.GetProfile().IsPremium)
}

func TestRemovedPremiumSurvivesAReplayOfThePurchase(t *testing.T) {
	t.Parallel()
	for _, notificationType := range []string{"EXPIRED", "GRACE_PERIOD_EXPIRED", "REFUND", "REVOKE"} {
		t.Run(notificationType, func(t *testing.T) {
			t.Parallel()
			f := newSubscribedFixture(t)
			subscribed := f.signNotification(billing.Notification{Type: "SUBSCRIBED", Transaction: &f.purchase})

			f.sendNotification(billing.Notification{Type: notificationType, Transaction: &f.purchase})
			f.postNotification(subscribed).RequireSuccess()
			submitTransaction(f.fan, f.purchase).RequireSuccess()

			assert.False(t, f.fan.GetProfile().IsPremium)
		})
	}
}

func TestReversedRefundRestoresPremium(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.sendNotification(billing.Notification{Type: "REFUND", Transaction: &f.purchase})

	f.sendNotification(billing.Notification{Type: "REFUND_REVERSED", Transaction: &f.purchase})

	assert.True(t, f.fan.GetProfile().IsPremium)
}

func TestRefundOfAnEarlierPeriodKeepsTheCurrentOne(t *testing.T) {
	t.Parallel()
	f := newSubscribedFixture(t)
	f.advanceToExpiry()
	f.sendNotification(billing.Notification{Type: "DID_RENEW", Transaction: new(f.buildRenewal())})

	f.sendNotification(billing.Notification{Type: "REFUND", Transaction: &f.purchase})

	assert.True(t, f.fan.GetProfile().IsPremium)
}

func TestEveryDeliveryOrderLeavesTheSameEntitlement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, deliveryOrder := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}, {0, 1, 2, 2, 1, 0}} {
		f.fan = f.CreateFan()
		f.purchase = fake.BuildStoreTransaction(billing.MonthlyProductID, f.fan.UserID, f.Clock.Now())
		f.advanceToExpiry()
		failed := f.signNotification(f.buildFailedRenewal("GRACE_PERIOD"))
		lapsed := f.signNotification(billing.Notification{Type: "GRACE_PERIOD_EXPIRED", Transaction: &f.purchase, RenewalInfo: &billing.RenewalInfo{}})
		renewal := f.buildRenewal()
		renewed := f.signNotification(billing.Notification{Type: "DID_RENEW", Transaction: &renewal, RenewalInfo: &billing.RenewalInfo{AutoRenewStatus: 1}})

		for _, index := range deliveryOrder {
			f.postNotification([]string{failed, lapsed, renewed}[index]).RequireSuccess()
		}

		assert.Equal(t, new(renewal.ExpiresDate.ToTime()), f.fan.GetProfile().PremiumUntil, "order %v", deliveryOrder)
		assert.Equal(t, apitypes.SubscriptionStateRenewing, f.getState(), "order %v", deliveryOrder)
	}
}
