package leaderboard_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

const earningDate = "2026-10-14"

func enableCache(deps *app.Dependencies) { deps.CacheLifetime = time.Hour }

func addCoins(t *testing.T, server *servertest.Server, fan *servertest.Client, coins int) {
	server.FakeClock.Advance(time.Second)
	require.NoError(t, server.Arcade.Leaderboards.AddEarnings(server.DB, earningDate, map[uuid.UUID]int{fan.UserID: coins}))
}

func createRankedFans(t *testing.T, server *servertest.Server, totals ...int) (fans []*servertest.Client) {
	for _, coins := range totals {
		fan := server.CreateFan()
		addCoins(t, server, fan, coins)
		fans = append(fans, fan)
	}
	return fans
}

func getPage(fan *servertest.Client, periodAndQuery string) apitypes.LeaderboardPage {
	return servertest.Decode[apitypes.LeaderboardPage](fan.Get("/leaderboards/" + periodAndQuery))
}

func getBestFinish(fan *servertest.Client) *apitypes.WeeklyFinish {
	return servertest.Decode[apitypes.ArcadeStatistics](fan.Get("/arcade/statistics")).BestWeeklyFinish
}

func TestTiesAcrossPagesAreOrderedByEarliestReach(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fans := createRankedFans(t, server, slices.Repeat([]int{20}, 60)...)
	slices.Reverse(fans)
	for _, fan := range fans {
		addCoins(t, server, fan, 30)
	}

	page := getPage(fans[0], "weekly?limit=25")
	entries := page.Items
	for page.NextCursor != nil {
		page = getPage(fans[0], "weekly?limit=25&cursor="+*page.NextCursor)
		entries = append(entries, page.Items...)
	}

	require.Len(t, entries, len(fans))
	for index, listed := range entries {
		assert.Equal(t, fans[index].UserID, listed.User.ID)
		assert.Equal(t, index+1, listed.Rank)
	}
}

func TestOwnEntryShowsTheCoinsNeededToPassTheNextFan(t *testing.T) {
	t.Parallel()
	fans := createRankedFans(t, servertest.New(t), 50, 40, 25)

	assert.Equal(t, apitypes.OwnLeaderboardEntry{Rank: new(3), Coins: 25, CoinsToPass: new(16)}, getPage(fans[2], "weekly").CurrentUserEntry)
}

func TestFanWithoutEarningsIsUnranked(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	createRankedFans(t, server, 50)

	assert.Nil(t, getPage(server.CreateFan(), "season").CurrentUserEntry.Rank)
}

func TestOwnAwardShowsAtOnceDespiteTheCache(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, enableCache)
	fans := createRankedFans(t, server, 50, 40, 25)
	getPage(fans[2], "weekly")

	addCoins(t, server, fans[2], 30)

	assert.Equal(t, apitypes.OwnLeaderboardEntry{Rank: new(1), Coins: 55}, getPage(fans[2], "weekly").CurrentUserEntry)
}

func TestOwnStaleRowIsNotCountedAfterACorrection(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, enableCache)
	fans := createRankedFans(t, server, 50, 40, 10)
	getPage(fans[1], "weekly")

	addCoins(t, server, fans[1], -15)

	assert.Equal(t, apitypes.OwnLeaderboardEntry{Rank: new(2), Coins: 25, CoinsToPass: new(26)}, getPage(fans[1], "weekly").CurrentUserEntry)
}

func TestWeekResetsOnMondayAndStaysViewable(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := createRankedFans(t, server, 50)[0]

	server.SetTime("2026-10-19 00:00")

	assert.Empty(t, getPage(fan, "weekly").Items)
	assert.Len(t, getPage(fan, "last-week").Items, 1)
}

func TestSeasonResetsOnAugustFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := createRankedFans(t, server, 50)[0]

	server.SetTime("2027-07-31 23:59")
	assert.Len(t, getPage(fan, "season").Items, 1)
	server.SetTime("2027-08-01 00:00")
	assert.Empty(t, getPage(fan, "season").Items)
}

func TestRunningWeekIsNoFinish(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := createRankedFans(t, server, 50)[0]

	server.RunJobs()

	assert.Nil(t, getBestFinish(fan))
}

func TestCorrectionUpdatesTheBestWeeklyFinish(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fans := createRankedFans(t, server, 50, 40)
	server.SetTime("2026-11-04 12:00")
	server.RunJobs()
	require.Equal(t, &apitypes.WeeklyFinish{WeekStart: "2026-10-12", Rank: 2, Coins: 40}, getBestFinish(fans[1]))

	addCoins(t, server, fans[0], -15)
	server.RunJobs()

	assert.Equal(t, 1, getBestFinish(fans[1]).Rank)
}
