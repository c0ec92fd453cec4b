package streak_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/servertest"
)

func TestPlayUpdatesTheStreak(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	cases := map[string]struct {
		streakDays      int
		lastPlayDate    calendar.Date
		playTime        string
		expectedDays    int
		expectedBalance int
	}{
		"first play ever":             {0, "", "2026-10-14 12:00", 1, 5},
		"consecutive day":             {3, "2026-10-13", "2026-10-14 23:59", 4, 5},
		"after a missed day":          {6, "2026-10-12", "2026-10-14 00:00", 1, 5},
		"second play of the day":      {7, "2026-10-14", "2026-10-14 12:00", 7, 5},
		"dated before the last play":  {4, "2026-10-15", "2026-10-14 23:59", 4, 5},
		"seventh day":                 {6, "2026-10-13", "2026-10-14 12:00", 7, 35},
		"eighth day":                  {7, "2026-10-13", "2026-10-14 12:00", 8, 5},
		"fourteenth day":              {13, "2026-10-13", "2026-10-14 12:00", 14, 35},
		"after a daylight saving day": {6, "2027-03-14", "2027-03-15 00:15", 7, 35},
	}
	for name, testCase := range cases {
		fan := server.CreateUser(testuser.Options{StreakDays: testCase.streakDays, LastPlayDate: testCase.lastPlayDate})
		server.SetTime(testCase.playTime)

		arcadetest.VoteInPoll(fan)

		assert.Equal(t, testCase.expectedDays, fan.GetProfile().StreakDays, name)
		assert.Equal(t, testCase.expectedBalance, fan.GetProfile().Coins, name)
	}
}

func TestBrokenStreakKeepsItsHistory(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	playedDates := []calendar.Date{"2026-10-14", "2026-10-15", "2026-10-17"}
	for _, date := range playedDates {
		server.SetTime(string(date) + " 12:00")
		arcadetest.VoteInPoll(fan)
	}

	statistics := servertest.Decode[apitypes.ArcadeStatistics](fan.Get("/arcade/statistics"))

	assert.Equal(t, playedDates, statistics.PlayedDates)
	assert.Equal(t, 2, statistics.Streak.LongestDays)
}

func TestBonusCycleEndsOnTheBonusDay(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateUser(testuser.Options{StreakDays: 6, LastPlayDate: "2026-10-13"})

	assert.Equal(t, apitypes.StreakDay{Date: "2026-10-14", IsToday: true}, arcadetest.GetOverview(fan).Streak.Cycle[6])
	arcadetest.VoteInPoll(fan)
	assert.Equal(t, apitypes.StreakDay{Date: "2026-10-14", IsToday: true, Played: true}, arcadetest.GetOverview(fan).Streak.Cycle[6])
}
