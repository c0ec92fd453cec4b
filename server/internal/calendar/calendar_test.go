package calendar_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/calendar"
)

func createCalendar(t *testing.T, now time.Time) *calendar.Calendar {
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	return calendar.New(clockwork.NewFakeClockAt(now), location)
}

func TestTodayIsInTheHomeTimeZone(t *testing.T) {
	clock := createCalendar(t, time.Date(2027, time.January, 10, 3, 0, 0, 0, time.UTC))

	assert.Equal(t, calendar.Date("2027-01-09"), clock.Today())
}

func TestDaylightSavingDayHas23Hours(t *testing.T) {
	clock := createCalendar(t, time.Now())

	assert.Equal(t, 23*time.Hour, clock.StartOf("2027-03-15").Sub(clock.StartOf("2027-03-14")))
}

func TestWeekStartsOnMonday(t *testing.T) {
	assert.Equal(t, calendar.Date("2026-10-12"), calendar.Date("2026-10-18").WeekStart())
	assert.Equal(t, calendar.Date("2026-10-19"), calendar.Date("2026-10-19").WeekStart())
}

func TestSeasonStartsOnAugustFirst(t *testing.T) {
	assert.Equal(t, calendar.Date("2026-08-01"), calendar.Date("2027-07-31").SeasonStart())
	assert.Equal(t, calendar.Date("2027-08-01"), calendar.Date("2027-08-01").SeasonStart())
}

func TestParseDateRefusesADayThatDoesNotExist(t *testing.T) {
	_, err := calendar.ParseDate("2027-02-30")

	assert.Error(t, err)
}
