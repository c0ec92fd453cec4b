// Package simulation_test plays a month of all seven games, and compares the server with an independent calculation.
package simulation_test

import (
	"bytes"
	"fmt"
	"math/rand/v2"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/audit"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const (
	seed     = 20270314
	fanCount = 50
	dayCount = 30
)

type simulation struct {
	t      *testing.T
	server *servertest.Server
	random *rand.Rand
	staff  *servertest.Client
	fans   []*servertest.Client
	record record

	// dayIndex counts from Monday, March 1, 2027. Daylight saving starts on day 13.
	dayIndex      int
	playerIDs     []string
	games         []*scheduledGame
	predictionIDs []string
}

func TestMonthOfPlayMatchesAnIndependentCalculation(t *testing.T) {
	t.Parallel()
	s := newSimulation(t)

	for s.dayIndex < dayCount {
		s.playDay()
		s.dayIndex++
		s.setTime(0, 0)
		s.server.RunJobs()
		s.requireLeaderboardsMatch()
		if s.dayIndex%7 == 0 || s.dayIndex == dayCount {
			s.requireBalancesAndStreaksMatch()
		}
	}

	mismatches, err := audit.FindMismatches(s.server.DB)
	require.NoError(t, err)
	assert.Empty(t, mismatches)
	assert.ElementsMatch(t, []string{"trivia", "word", "poll", "nameplayer", "pickem", "showdown", "prediction", "streak"},
		s.listLedgerReasons("amount > 0"), "the seed must produce every kind of award")
	assert.ElementsMatch(t, []string{"pickem", "prediction"}, s.listLedgerReasons("amount < 0"), "the seed must produce corrections")
}

func newSimulation(t *testing.T) *simulation {
	s := &simulation{t: t, server: servertest.New(t), random: rand.New(rand.NewPCG(seed, 0))}
	s.setTime(0, 0)
	s.staff = s.server.CreateInsider()
	for index := range fanCount {
		s.fans = append(s.fans, s.server.CreateUser(testuser.Options{Handle: fmt.Sprint("fan_", index)}))
	}
	roster, err := os.ReadFile("../../../samples/roster.csv")
	require.NoError(t, err)
	_, err = s.server.Importers.Import(t.Context(), "roster", bytes.NewReader(roster))
	require.NoError(t, err)
	require.NoError(t, s.server.DB.Table("players").Order("name").Pluck("id", &s.playerIDs).Error)
	s.createSchedule()
	s.createPredictions()
	return s
}

func (s *simulation) getTime(dayIndex, hour, minute int) time.Time {
	return time.Date(2027, time.March, 1+dayIndex, hour, minute, 0, 0, s.server.Clock.Location())
}

func (s *simulation) setTime(hour, minute int) {
	s.server.FakeClock.Advance(s.server.FakeClock.Until(s.getTime(s.dayIndex, hour, minute)))
}

// playDay has fans play just after midnight, at noon and just before midnight.
func (s *simulation) playDay() {
	games := s.loadDailyGames()
	var fansBySession [3][]*servertest.Client
	for index, fan := range s.fans {
		// The first fan plays every day, and the last one on about a quarter of the days.
		if s.random.Float64() >= 0.75*float64(index)/fanCount {
			sessionIndex := s.random.IntN(len(fansBySession))
			fansBySession[sessionIndex] = append(fansBySession[sessionIndex], fan)
		}
	}
	s.playSession(fansBySession[0], games)
	s.setTime(9, 0)
	s.applyScriptedChanges()
	s.setTime(12, 0)
	s.playSession(fansBySession[1], games)
	s.playShowdowns(games)
	s.setTime(22, 0)
	s.finishTodaysGames()
	s.setTime(23, 55)
	s.playSession(fansBySession[2], games)
}

func (s *simulation) requireLeaderboardsMatch() {
	weekStart := s.dayIndex / 7 * 7
	for period, dayRange := range map[string][2]int{
		"weekly": {weekStart, weekStart + 6}, "last-week": {weekStart - 7, weekStart - 1}, "season": {0, dayCount},
	} {
		page := servertest.Decode[apitypes.LeaderboardPage](s.staff.Get("/leaderboards/" + period))
		rows := sliceutil.Map(page.Items, func(item apitypes.LeaderboardEntry) leaderboardRow {
			return leaderboardRow{Rank: item.Rank, UserID: item.User.ID.String(), Coins: item.Coins}
		})
		require.Equal(s.t, s.record.computeLeaderboard(dayRange[0], dayRange[1]), rows, "%s leaderboard on day %d", period, s.dayIndex)
	}
}

func (s *simulation) requireBalancesAndStreaksMatch() {
	balances := map[*servertest.Client]int{}
	for _, earned := range s.record.computeAwards() {
		balances[earned.fan] += earned.coins
	}
	streaks, _ := s.record.computeStreaks()
	for _, fan := range s.fans {
		shown := fan.GetProfile()
		require.Equal(s.t, balances[fan], shown.Coins, "balance of %s on day %d", fan.Handle, s.dayIndex)
		require.Equal(s.t, streaks[fan].getLengthOn(s.dayIndex), shown.StreakDays, "streak of %s on day %d", fan.Handle, s.dayIndex)
	}
}

func (s *simulation) listLedgerReasons(condition string) (reasons []string) {
	require.NoError(s.t, s.server.DB.Table("coin_txns").Where(condition).Distinct().Pluck("reason", &reasons).Error)
	return reasons
}
