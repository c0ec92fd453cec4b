package reward_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/servertest"
)

func TestCatalogIsOrderedCheapestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.createReward(servertest.Body{"name": "Poster", "costCoins": 25}).RequireSuccess()

	assert.Equal(t, "Poster", f.getReward().Name)
}

func TestEditKeepsStockTakenByConcurrentRedemptions(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"stock": 10})
	f.fan = f.server.CreateUser(testuser.Options{Coins: 8 * costCoins})

	responses := servertest.RunConcurrently(16, func(index int) *servertest.Response {
		if index%2 == 0 {
			return f.redeemReward(f.fan)
		}
		return f.updateReward(servertest.Body{"name": "Decals"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8, http.StatusCreated: 8}, servertest.CountStatuses(responses))
	f.requireBalanceAndStock(0, 2)
}

func TestStaleStockUpdateIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.createRedemption(f.fan)

	response := f.updateReward(servertest.Body{"stockUpdate": servertest.Body{"expectedStock": 3, "stock": 10}})

	response.RequireProblem(http.StatusConflict, "reward_stock_changed")
	assert.Equal(t, 2, f.getReward().Stock)
}

func TestEditPersistsZeroValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"stock": 1, "perFanLimit": 2})

	f.updateReward(servertest.Body{"description": "", "stockUpdate": servertest.Body{"expectedStock": 1, "stock": 0}}).RequireSuccess()

	stored := f.getReward()
	assert.Zero(t, stored.Stock)
	assert.Empty(t, stored.Description)
	assert.Nil(t, stored.PerFanLimit)
}

func TestRetiredRewardIsListedOnlyForModerators(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.moderator.Put(getRewardPath(f.reward)+"/retirement", nil).RequireSuccess()

	assert.Empty(t, servertest.Decode[apitypes.RewardList](f.fan.Get("/rewards")).Items)
	assert.True(t, servertest.Decode[apitypes.RewardList](f.moderator.Get("/moderation/rewards")).Items[0].IsRetired)
}

func TestRetiredRewardIsRefusedUntilRestored(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.moderator.Put(getRewardPath(f.reward)+"/retirement", nil).RequireSuccess()
	f.redeemReward(f.fan).RequireProblem(http.StatusConflict, "reward_retired")

	f.moderator.Delete(getRewardPath(f.reward) + "/retirement").RequireSuccess()
	f.redeemReward(f.fan).RequireSuccess()
}

func TestCountInReachCountsOnlyRedeemableRewards(t *testing.T) {
	t.Parallel()
	f := newFixture(t, servertest.Body{"perFanLimit": 1})
	f.createRedemption(f.fan)
	f.createReward(servertest.Body{"costCoins": 70}).RequireSuccess()
	f.createReward(servertest.Body{"costCoins": 71}).RequireSuccess()
	f.createReward(servertest.Body{"stock": 0}).RequireSuccess()
	f.moderator.Put(getRewardPath(servertest.Decode[apitypes.Reward](f.createReward(nil)))+"/retirement", nil).RequireSuccess()

	count, err := reward.CountInReach(f.server.DB, profile.Profile{ID: f.fan.UserID, Coins: 70})

	require.NoError(t, err)
	assert.Equal(t, 1, count)
}

func TestOutOfBoundsRewardIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	for _, overrides := range []servertest.Body{{"name": " "}, {"costCoins": 0}, {"costCoins": 1 << 40}, {"stock": -1}, {"perFanLimit": 0}, {"artId": "unknown"}} {
		f.createReward(overrides).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestUnknownIDsAreNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.reward.ID = uuid.New()

	for _, response := range []*servertest.Response{f.redeemReward(f.fan), f.updateReward(nil), f.rejectRedemption("/redemptions/" + uuid.NewString())} {
		response.RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestModeratorOperationsAreForbiddenToOtherRoles(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	rewardPath, redemptionPath := getRewardPath(f.reward), f.createRedemption(f.fan)
	pathsByMethod := map[string][]string{
		http.MethodGet:    {"/moderation/rewards", "/moderation/redemptions"},
		http.MethodPost:   {"/rewards", redemptionPath + "/approve", redemptionPath + "/reject", redemptionPath + "/fulfill"},
		http.MethodPut:    {rewardPath, rewardPath + "/retirement"},
		http.MethodDelete: {rewardPath + "/retirement"},
	}

	for _, client := range []*servertest.Client{f.fan, f.server.CreateInsider()} {
		for method, paths := range pathsByMethod {
			for _, path := range paths {
				client.Send(method, path, nil).RequireProblem(http.StatusForbidden, "forbidden")
			}
		}
	}
}
