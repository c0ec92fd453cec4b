package sports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

func TestGameRevisionRisesOnlyWithAChange(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	created := sportstest.CreateGame(t, server, sportstest.GameOptions{})

	started := sportstest.StartGame(t, server, created.ID)
	repeated := sportstest.StartGame(t, server, created.ID)

	assert.Equal(t, []int{1, 2, 2}, []int{created.Revision, started.Revision, repeated.Revision})
}

func TestScoreCorrectionKeepsTheStartAndFinalTimes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	game := sportstest.CreateGame(t, server, sportstest.GameOptions{})
	kickoffTime := server.Clock.Now()
	sportstest.StartGame(t, server, game.ID)
	server.FakeClock.Advance(3 * time.Hour)
	sportstest.FinishGame(t, server, game.ID, 24, 17)
	server.FakeClock.Advance(time.Hour)

	corrected := sportstest.FinishGame(t, server, game.ID, 24, 20)

	assert.Equal(t, &kickoffTime, corrected.StartedAt)
	assert.Equal(t, new(kickoffTime.Add(3*time.Hour)), corrected.FinalizedAt)
}

func TestGameWithTimeTBAStartsAtNoonOnItsDate(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	game := sportstest.CreateGame(t, server, sportstest.GameOptions{StartAt: server.ParseTime("2026-10-17 00:00"), IsTimeTBA: true})

	assert.EqualValues(t, "2026-10-17", game.StartDate)
	assert.Equal(t, server.ParseTime("2026-10-17 12:00"), game.StartAt)
}

func TestGameTeamsHaveTheLatestRankAndRecord(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.RankTeams(t, server, 6, "Lakeview", "Mesa", "Cardinals")
	sportstest.RankTeams(t, server, 7, "Mesa", "Cardinals")
	require.NoError(t, sports.ReplaceStandings(server.DB, []sports.Standing{{SportID: "football", TeamID: "lakeview", Wins: 4, Losses: 2}}))

	game := sportstest.CreateGame(t, server, sportstest.GameOptions{})

	assert.Equal(t, []any{2, "5–1"}, []any{game.Home.Rank, game.Home.Record})
	assert.Equal(t, []any{0, "4–2"}, []any{game.Away.Rank, game.Away.Record})
}
