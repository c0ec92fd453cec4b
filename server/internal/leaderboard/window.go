package leaderboard

import (
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
)

const (
	weekIDPrefix   = "week:"
	daysPerWeek    = 7
	maxDaysPerYear = 366
)

// window is a week or a season.
type window struct {
	id       string
	firstDay calendar.Date
	lastDay  calendar.Date
}

func getWeekWindow(day calendar.Date) window {
	firstDay := day.WeekStart()
	return window{id: weekIDPrefix + string(firstDay), firstDay: firstDay, lastDay: firstDay.AddDays(daysPerWeek - 1)}
}

func getSeasonWindow(day calendar.Date) window {
	firstDay := day.SeasonStart()
	nextSeasonStart := firstDay.AddDays(maxDaysPerYear).SeasonStart()
	return window{id: "season:" + string(firstDay), firstDay: firstDay, lastDay: nextSeasonStart.AddDays(-1)}
}

func getPeriodWindow(period apitypes.LeaderboardPeriod, today calendar.Date) window {
	switch period {
	case apitypes.LeaderboardPeriodSeason:
		return getSeasonWindow(today)
	case apitypes.LeaderboardPeriodLastWeek:
		return getWeekWindow(today.AddDays(-daysPerWeek))
	default:
		return getWeekWindow(today)
	}
}
