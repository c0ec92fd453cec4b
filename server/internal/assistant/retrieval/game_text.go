package retrieval

import (
	"fmt"
	"regexp"
	"strings"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sports"
)

var capitalLetterPattern = regexp.MustCompile(`[A-Z]`)

func describeTeam(team sports.Team) string {
	standing := team.Record
	if team.Rank > 0 {
		standing = joinNonEmpty(", ", fmt.Sprintf("No. %d", team.Rank), team.Record)
	}
	if standing == "" {
		return team.Name
	}
	return fmt.Sprintf("%s (%s)", team.Name, standing)
}

// describeOpponents names the teams other than the university's.
func describeOpponents(game sports.Game) string {
	switch {
	case game.Home.IsUniversity:
		return game.Away.Name
	case game.Away.IsUniversity:
		return game.Home.Name
	default:
		return game.Away.Name + " and " + game.Home.Name
	}
}

func (b *sportRecordBuilder) buildGameLabel(game sports.Game) string {
	switch {
	case game.Home.IsUniversity:
		return b.sport.Name + " vs " + game.Away.Name
	case game.Away.IsUniversity:
		return b.sport.Name + " at " + game.Home.Name
	default:
		return game.FormatMatchup()
	}
}

func describeState(game sports.Game) string {
	switch game.Status {
	case apitypes.GameStatusScheduled:
		return ""
	case apitypes.GameStatusLive:
		return "Score: " + joinNonEmpty(", ", game.FormatScore(), joinWords(game.Period, game.Clock)) + "."
	case apitypes.GameStatusFinal:
		return "Final score: " + game.FormatScore() + "."
	default:
		return fmt.Sprintf("The game is %s.", game.Status)
	}
}

func describeWeather(weather sports.Weather) string {
	condition := strings.ToLower(capitalLetterPattern.ReplaceAllString(string(weather.Condition), " $0"))
	formatOptional := func(format string, value *int) string {
		if value == nil {
			return ""
		}
		return fmt.Sprintf(format, *value)
	}
	return joinNonEmpty(", ", condition, fmt.Sprintf("%d°F", weather.TemperatureF),
		formatOptional("%d%% chance of precipitation", weather.PrecipitationPercent),
		formatOptional("wind %d mph", weather.WindMph),
		formatOptional("humidity %d%%", weather.HumidityPercent))
}

func (b *sportRecordBuilder) describeStart(game sports.Game) string {
	start := game.StartAt.In(b.clock.Location())
	day := start.Format("Monday, January 2, 2006")
	if game.IsTimeTBA {
		return day + ", time to be announced"
	}
	return day + " at " + start.Format("3:04 PM MST")
}

func (b *sportRecordBuilder) listDayKeywords(game sports.Game) string {
	if !b.isCurrent(game) {
		return ""
	}
	today := b.clock.Today()
	relativeNames := map[calendar.Date]string{today.AddDays(-1): "yesterday last night", today: "today tonight", today.AddDays(1): "tomorrow"}
	return joinWords(relativeNames[game.StartDate], game.StartAt.In(b.clock.Location()).Weekday().String())
}

// listOutcomeKeywords describes a game from the university's side.
func listOutcomeKeywords(game sports.Game) string {
	site, margin := "home", game.HomeScore-game.AwayScore
	if game.Away.IsUniversity {
		site, margin = "away road", -margin
	}
	switch {
	case game.Status != apitypes.GameStatusFinal:
		return joinWords(site, string(game.Status), "time channel tv watch")
	case margin > 0:
		return site + " final result win won beat"
	case margin < 0:
		return site + " final result lose lost loss"
	default:
		return site + " final result tie draw"
	}
}
