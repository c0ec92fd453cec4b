package reward_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/servertest"
)

const costCoins = 50

// fixture is a server with a moderator, a fan who has 120 coins, and a reward that costs costCoins and has 3 in stock.
type fixture struct {
	t         *testing.T
	server    *servertest.Server
	moderator *servertest.Client
	fan       *servertest.Client
	reward    apitypes.Reward
}

func newFixture(t *testing.T, rewardOverrides servertest.Body) *fixture {
	t.Helper()
	server := servertest.New(t)
	f := &fixture{t: t, server: server, moderator: server.CreateModerator(), fan: server.CreateUser(testuser.Options{Coins: 120})}
	f.reward = servertest.Decode[apitypes.Reward](f.createReward(rewardOverrides))
	return f
}

func buildRewardBody(overrides ...servertest.Body) servertest.Body {
	body := servertest.Body{"name": "Sticker pack", "description": "Six stickers.", "instructions": "Gate 4.", "costCoins": costCoins}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func getRewardPath(reward apitypes.Reward) string {
	return "/rewards/" + reward.ID.String()
}

func (f *fixture) createReward(overrides servertest.Body) *servertest.Response {
	return f.moderator.Post("/rewards", buildRewardBody(servertest.Body{"stock": 3}, overrides))
}

func (f *fixture) updateReward(overrides servertest.Body) *servertest.Response {
	return f.moderator.Put(getRewardPath(f.reward), buildRewardBody(servertest.Body{"artId": "sticker"}, overrides))
}

func (f *fixture) getReward() apitypes.Reward {
	return servertest.Decode[apitypes.RewardList](f.fan.Get("/rewards")).Items[0]
}

func (f *fixture) redeemReward(client *servertest.Client) *servertest.Response {
	return client.Post(getRewardPath(f.reward)+"/redemptions", servertest.Body{"expectedCostCoins": costCoins})
}

// createRedemption redeems the reward and returns the redemption's path.
func (f *fixture) createRedemption(client *servertest.Client) string {
	return "/redemptions/" + servertest.Decode[apitypes.Redemption](f.redeemReward(client)).ID.String()
}

func (f *fixture) approveRedemption(path string) apitypes.Redemption {
	return servertest.Decode[apitypes.Redemption](f.moderator.Post(path+"/approve", servertest.Body{"note": "Ask for Marcus."}))
}

func (f *fixture) rejectRedemption(path string) *servertest.Response {
	return f.moderator.Post(path+"/reject", servertest.Body{"reason": "Misprinted."})
}

func (f *fixture) listQueue(query string) []apitypes.RedemptionQueueItem {
	return servertest.Decode[apitypes.RedemptionQueuePage](f.moderator.Get("/moderation/redemptions?" + query)).Items
}

func (f *fixture) appendAward(amount int) {
	txn := ledger.Txn{UserID: f.fan.UserID, Amount: amount, Reason: apitypes.CoinReasonPickem, RefID: "award"}
	require.NoError(f.t, ledger.AppendTxn(f.server.DB, txn))
}

func (f *fixture) requireBalanceAndStock(expectedBalance, expectedStock int) {
	f.t.Helper()
	require.Equal(f.t, expectedBalance, f.fan.GetProfile().Coins, "balance")
	require.Equal(f.t, expectedStock, f.getReward().Stock, "stock")
}
