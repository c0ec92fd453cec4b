package audit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/audit"
	"redcrest/server/internal/servertest"
)

// createHistory returns a fan with a vote, a streak bonus, one open redemption and one canceled redemption.
func createHistory(server *servertest.Server) *servertest.Client {
	fan := server.CreateUser(testuser.Options{StreakDays: 6, LastPlayDate: server.Clock.Today().AddDays(-1)})
	arcadetest.VoteInPoll(fan)
	reward := createReward(server.CreateModerator(), 10, 3)
	redeemReward(fan, reward).RequireSuccess()
	canceled := servertest.Decode[apitypes.Redemption](redeemReward(fan, reward))
	fan.Post("/redemptions/"+canceled.ID.String()+"/cancel", nil).RequireSuccess()
	return fan
}

func createReward(moderator *servertest.Client, costCoins, stock int) apitypes.Reward {
	return servertest.Decode[apitypes.Reward](moderator.Post("/rewards", servertest.Body{
		"name": "Sticker pack", "description": "Six stickers.", "instructions": "Gate 4.", "costCoins": costCoins, "stock": stock,
	}))
}

func redeemReward(fan *servertest.Client, reward apitypes.Reward) *servertest.Response {
	return fan.Post("/rewards/"+reward.ID.String()+"/redemptions", servertest.Body{"expectedCostCoins": reward.CostCoins})
}

func requireNoMismatch(t require.TestingT, server *servertest.Server) {
	mismatches, err := audit.FindMismatches(server.DB)
	require.NoError(t, err)
	require.Empty(t, mismatches)
}

func TestPlaysAcrossWeekAndSeasonBoundariesPass(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	for _, localTime := range []string{"2026-12-31 23:59", "2027-07-31 23:59", "2027-08-01 00:00", "2027-08-02 00:00"} {
		server.SetTime(localTime)
		createHistory(server)
	}

	requireNoMismatch(t, server)
}

func TestDeletedAccountPasses(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	createHistory(server).Delete("/me").RequireSuccess()

	requireNoMismatch(t, server)
}

func TestRestockedRewardPasses(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	reward := servertest.Decode[apitypes.RewardList](createHistory(server).Get("/rewards")).Items[0]

	server.CreateModerator().Put("/rewards/"+reward.ID.String(), servertest.Body{
		"name": reward.Name, "description": reward.Description, "instructions": reward.Instructions, "artId": reward.ArtID,
		"costCoins": reward.CostCoins, "stockUpdate": servertest.Body{"expectedStock": 2, "stock": 9},
	}).RequireSuccess()

	requireNoMismatch(t, server)
}

func TestCorruptionIsNamed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	user := "user " + createHistory(server).UserID.String()

	for statement, expectedText := range map[string]string{
		"UPDATE profiles SET coins = 26 WHERE coins = 25":                       "balance of " + user + " is 26, but the ledger sums to 25",
		"UPDATE leaderboard_totals SET coins = 5 WHERE window_id LIKE 'week:%'": user + " in week:2026-10-12 is 5, but the ledger sums to 35",
		"DELETE FROM leaderboard_totals WHERE window_id LIKE 'season:%'":        user + " in season:2026-08-01 is 0, but the ledger sums to 35",
		"UPDATE arcade_entries SET coins_awarded = 10":                          user + " in game poll-2026-10-14 records 10 coins",
		"UPDATE rewards SET stock = 3":                                          "is 3, but 1 of its 3 units are redeemed",
		"DELETE FROM arcade_entries":                                            "records 0 coins, but the ledger sums to 5",
		"UPDATE redemptions SET state = 'rejected' WHERE state = 'requested'":   "needs a refund transaction of 10, but the ledger has 0",
		"DELETE FROM redemptions WHERE state = 'requested'":                     "needs a redemption transaction of 0, but the ledger has -10",
	} {
		t.Run(statement, func(t *testing.T) {
			tx := server.DB.Begin()
			defer tx.Rollback()
			require.NoError(t, tx.Exec(statement).Error)

			mismatches, err := audit.FindMismatches(tx)

			require.NoError(t, err)
			require.NotEmpty(t, mismatches)
			assert.Contains(t, mismatches[0], expectedText)
		})
	}
}
