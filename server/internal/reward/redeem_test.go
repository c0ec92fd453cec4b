package reward_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/servertest"
)

func TestRedeemDebitsCoinsAndTakesStock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	redemption := servertest.Decode[apitypes.Redemption](f.redeemReward(f.fan))

	assert.Equal(t, apitypes.RedemptionStateRequested, redemption.State)
	f.requireBalanceAndStock(70, 2)
}

func TestRedeemIsRefusedBelowTheCost(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.fan = f.server.CreateUser(testuser.Options{Coins: 40})

	f.redeemReward(f.fan).RequireProblem(http.StatusConflict, "insufficient_coins")

	f.requireBalanceAndStock(40, 3)
}

func TestConcurrentRedemptionsCannotDoubleSpend(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.fan = f.server.CreateUser(testuser.Options{Coins: costCoins})

	responses := servertest.RunConcurrently(2, func(int) *servertest.Response { return f.redeemReward(f.fan) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	f.requireBalanceAndStock(0, 2)
}

func TestLastUnitGoesToOneFanAndLeavesZeroStock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"stock": 1})
	fans := []*servertest.Client{f.fan, f.server.CreateUser(testuser.Options{Coins: costCoins})}

	responses := servertest.RunConcurrently(2, func(index int) *servertest.Response { return f.redeemReward(fans[index]) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	assert.Zero(t, f.getReward().Stock)
}

func TestRepeatedIdempotencyKeyReturnsTheFirstRedemption(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"stock": 1})
	client := f.fan.WithHeader("Idempotency-Key", "key-1")
	firstPath := f.createRedemption(client)

	assert.Equal(t, firstPath, f.createRedemption(client))
	f.requireBalanceAndStock(70, 0)
}

func TestRedeemIsRefusedAfterAPriceChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.updateReward(servertest.Body{"costCoins": 60}).RequireSuccess()

	f.redeemReward(f.fan).RequireProblem(http.StatusConflict, "reward_price_changed")
}

func TestPerFanLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"perFanLimit": 1})

	servertest.RunConcurrently(2, func(int) *servertest.Response { return f.redeemReward(f.fan) })

	f.redeemReward(f.fan).RequireProblem(http.StatusConflict, "redemption_limit_reached")
	f.requireBalanceAndStock(70, 2)
}

func TestCanceledRedemptionDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"perFanLimit": 1})
	f.fan.Post(f.createRedemption(f.fan)+"/cancel", nil).RequireSuccess()

	f.redeemReward(f.fan).RequireSuccess()
}

func TestCancelRefundsTheRecordedPrice(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.updateReward(servertest.Body{"costCoins": 900}).RequireSuccess()

	f.fan.Post(path+"/cancel", nil).RequireSuccess()

	f.requireBalanceAndStock(120, 3)
}

func TestCancelIsRefusedAfterApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.approveRedemption(path)

	f.fan.Post(path+"/cancel", nil).RequireProblem(http.StatusConflict, "redemption_state_changed")
}

func TestRedemptionIsHiddenFromOtherFans(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path, otherFan := f.createRedemption(f.fan), f.server.CreateFan()

	otherFan.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	otherFan.Post(path+"/cancel", nil).RequireProblem(http.StatusNotFound, "not_found")
	assert.Empty(t, servertest.Decode[apitypes.RedemptionPage](otherFan.Get("/me/redemptions")).Items)
}

func TestOwnRedemptionsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	olderPath, newerPath := f.createRedemption(f.fan), f.createRedemption(f.fan)

	firstPage := servertest.Decode[apitypes.RedemptionPage](f.fan.Get("/me/redemptions?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := servertest.Decode[apitypes.RedemptionPage](f.fan.Get("/me/redemptions?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Contains(t, newerPath, firstPage.Items[0].ID.String())
	assert.Contains(t, olderPath, lastPage.Items[0].ID.String())
}

func (f *fixture) deleteFan() {
	require.NoError(f.t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		if err := reward.CancelOpenRedemptions(tx, f.fan.UserID); err != nil {
			return err
		}
		return tx.Delete(&profile.Profile{ID: f.fan.UserID}).Error
	}))
}

func TestAccountDeletionRestocksOpenRedemptions(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.createRedemption(f.fan)
	f.approveRedemption(f.createRedemption(f.fan))

	f.deleteFan()

	assert.Len(t, f.listQueue("state=canceled"), 2)
	assert.Equal(t, 3, servertest.Decode[apitypes.RewardList](f.moderator.Get("/rewards")).Items[0].Stock)
}

func TestAccountDeletionKeepsAFulfilledRedemptionWithoutItsOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.approveRedemption(path)
	f.moderator.Post(path+"/fulfill", nil).RequireSuccess()

	f.deleteFan()

	items := f.listQueue("state=fulfilled")
	require.Len(t, items, 1)
	assert.Nil(t, items[0].Requester)
	assert.Nil(t, items[0].Redemption.UserID)
	assert.Empty(t, items[0].Redemption.ModeratorNote)
}
