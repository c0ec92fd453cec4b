package entry_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/servertest"
)

// fixture has one entry in a game whose answer is the number of coins that the entry is owed.
type fixture struct {
	*servertest.Server
	t      *testing.T
	store  *entry.Store[int, int, int]
	fan    *servertest.Client
	gameID string
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	store := entry.NewStore[int, int, int](server.Arcade.Dependencies, apitypes.ArcadeGameKindPoll)
	game, err := store.GetDailyGame(t.Context(), func(*gorm.DB, calendar.Date) (int, int, error) { return 0, 0, nil })
	require.NoError(t, err)
	fan := server.CreateFan()
	_, _, err = store.RecordMove(t.Context(), fan.UserID, game.ID, func(*gorm.DB, *entry.State[int, int, int]) (entry.Outcome, error) {
		return entry.Outcome{Effect: entry.Play}, nil
	})
	require.NoError(t, err)
	server.SetTime("2026-10-15 12:00")
	return fixture{server, t, store, fan, game.ID}
}

func (f fixture) reviseOwedCoins(coins int) {
	require.NoError(f.t, f.store.ReviseAnswer(f.DB, f.gameID, func(game *entry.Game[int, int]) (bool, error) {
		game.Answer = coins
		return true, nil
	}))
}

func (f fixture) runSettlement() error {
	return f.store.SettleRevisedGames(f.t.Context(), entry.Settlement[int, int, int]{
		Judge: func(game entry.Game[int, int], _ entry.Entry[int]) entry.Verdict {
			return entry.Verdict{Coins: game.Answer}
		},
	})
}

func (f fixture) settleOwedCoins(coins int) {
	f.reviseOwedCoins(coins)
	require.NoError(f.t, f.runSettlement())
}

func TestConcurrentSettlementsPayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reviseOwedCoins(15)

	failures := servertest.RunConcurrently(4, func(int) error { return f.runSettlement() })

	require.NoError(t, errors.Join(failures...))
	assert.Equal(t, []int{15}, arcadetest.ListAmounts(f.fan))
}

func TestEachRevisionAppendsOwedMinusPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, owedCoins := range []int{15, 0, 15, 15} {
		f.settleOwedCoins(owedCoins)
	}

	assert.Equal(t, []int{15, -15, 15}, arcadetest.ListAmounts(f.fan))
	assert.Equal(t, 15, f.fan.GetProfile().Coins)
}

func TestLateSettlementCountsInTheWeekOfItsGame(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2026-10-20 09:00")

	f.settleOwedCoins(15)

	assert.Equal(t, 15, servertest.Decode[apitypes.LeaderboardPage](f.fan.Get("/leaderboards/last-week")).CurrentUserEntry.Coins)
	assert.Empty(t, servertest.Decode[apitypes.LeaderboardPage](f.fan.Get("/leaderboards/weekly")).Items)
}

func TestSettlementIsNotAPlay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.settleOwedCoins(15)

	assert.Equal(t, new(calendar.Date("2026-10-14")), f.fan.GetProfile().LastPlayDate)
}

func TestSettledCoinsAreAnnouncedUntilDismissed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.settleOwedCoins(15)
	assert.Equal(t, []apitypes.CoinAnnouncement{{GameID: f.gameID, Kind: "poll", Amount: 15}}, arcadetest.GetOverview(f.fan).Announcements)

	f.fan.Post("/arcade/announcements/dismissals", servertest.Body{"gameIds": []string{f.gameID}}).RequireSuccess()

	assert.Empty(t, arcadetest.GetOverview(f.fan).Announcements)
}

func TestSettlementPaysEveryBatch(t *testing.T) {
	t.Parallel()
	const addedFanCount = 2500
	f := newFixture(t)
	f.store.SettlementConnections = semaphore.NewWeighted(2)
	require.NoError(t, f.DB.Exec(`
		WITH fans AS (
			INSERT INTO profiles (id, auth_subject, created_at)
			SELECT gen_random_uuid(), number, '2026-10-01' FROM generate_series(1, ?) AS number RETURNING id
		)
		INSERT INTO arcade_entries
		SELECT copied.* FROM arcade_entries, fans, jsonb_populate_record(arcade_entries, jsonb_build_object('user_id', fans.id)) AS copied`,
		addedFanCount).Error)

	f.settleOwedCoins(15)

	var paidCount int64
	require.NoError(t, f.DB.Table("profiles").Where("coins = 15").Count(&paidCount).Error)
	assert.EqualValues(t, addedFanCount+1, paidCount)
}
