package retrieval

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	// Games are searched this far before and after now.
	universityGameRange = 300 * 24 * time.Hour
	otherGameRange      = 7 * 24 * time.Hour
	// currentGameRange covers the next game after a week without one.
	currentGameRange     = 14 * 24 * time.Hour
	maxOtherGameCount    = 40
	maxScheduleLineCount = 12
)

// gameRole marks the one game of a sport that fans refer to without naming the opponent.
type gameRole struct {
	label, keywords string
	isPinned        bool
}

var (
	liveRole     = gameRole{"Live", "live score winning current opponent", true}
	nextRole     = gameRole{"Next", "next upcoming week weekend opponent", true}
	nextHomeRole = gameRole{"Next home", "next upcoming", false}
	lastHomeRole = gameRole{"Last scheduled home", "final finale season year senior day night", false}
	latestRole   = gameRole{"Latest", "last latest recent previous week weekend score", false}
)

func (b *sportRecordBuilder) addGames() error {
	universityGames, err := b.findGames(universityGameRange, true)
	if err != nil {
		return err
	}
	otherGames, err := b.findGames(otherGameRange, false)
	if err != nil {
		return err
	}
	forecastsByGameID, err := sports.FindForecasts(b.db, universityGames...)
	if err != nil {
		return err
	}

	roles := b.assignRoles(universityGames)
	for _, game := range slices.Concat(universityGames, otherGames[:min(len(otherGames), maxOtherGameCount)]) {
		b.addGame(game, roles[game.ID])
		if forecast, exists := forecastsByGameID[game.ID]; exists && (b.isUpcoming(game) || game.Status == apitypes.GameStatusLive) {
			b.addForecast(game, roles[game.ID], forecast)
		}
	}
	if len(universityGames) > 0 {
		b.nearestGame = &universityGames[0]
	}
	b.addGameList("upcoming schedule", "remaining rest left season year games home away road finale", universityGames, b.isUpcoming)
	b.addGameList("recent results", "season year opener first game record streak win won beat lose lost loss", universityGames,
		func(game sports.Game) bool { return game.Status == apitypes.GameStatusFinal })
	return nil
}

// findGames returns the university's games, or else those between other teams, closest to now first.
func (b *sportRecordBuilder) findGames(timeRange time.Duration, involvesUniversity bool) ([]sports.Game, error) {
	now := b.clock.Now()
	query := b.db.Where("sport_id = ? AND start_at BETWEEN ? AND ?", b.sport.ID, now.Add(-timeRange), now.Add(timeRange))
	if involvesUniversity {
		query = query.Scopes(sports.InvolvingUniversity)
	}
	games, err := sports.FindGames(query.Order("start_at, id"))
	games = slices.DeleteFunc(games, func(game sports.Game) bool { return game.InvolvesUniversity() != involvesUniversity })
	slices.SortStableFunc(games, func(left, right sports.Game) int {
		return cmp.Compare(left.StartAt.Sub(now).Abs(), right.StartAt.Sub(now).Abs())
	})
	return games, err
}

// assignRoles returns roles by game ID. games must be ordered closest to now first.
func (b *sportRecordBuilder) assignRoles(games []sports.Game) map[string]gameRole {
	roles := map[string]gameRole{}
	assignRole := func(role gameRole, isEligible func(sports.Game) bool) {
		if index := slices.IndexFunc(games, isEligible); index >= 0 {
			roles[games[index].ID] = role
		}
	}
	isUpcomingAtHome := func(game sports.Game) bool { return b.isUpcoming(game) && game.Home.IsUniversity }
	for _, game := range slices.Backward(games) {
		if isUpcomingAtHome(game) {
			roles[game.ID] = lastHomeRole
			break
		}
	}
	assignRole(nextHomeRole, isUpcomingAtHome)
	assignRole(nextRole, b.isUpcoming)
	assignRole(liveRole, func(game sports.Game) bool { return game.Status == apitypes.GameStatusLive })
	assignRole(latestRole, func(game sports.Game) bool { return game.Status == apitypes.GameStatusFinal })
	return roles
}

func (b *sportRecordBuilder) isUpcoming(game sports.Game) bool {
	return game.Status == apitypes.GameStatusScheduled && game.StartDate >= b.clock.Today()
}

func (b *sportRecordBuilder) isCurrent(game sports.Game) bool {
	return game.StartAt.Sub(b.clock.Now()).Abs() <= currentGameRange
}

func (b *sportRecordBuilder) addGame(game sports.Game, role gameRole) {
	title := b.sport.Name
	if role.label != "" {
		title = role.label + " " + strings.ToLower(b.sport.Name)
	}
	facts := []string{describeTeam(game.Away) + " at " + describeTeam(game.Home), b.describeStart(game), game.VenueName}
	if game.Broadcast != "" {
		facts = append(facts, "on "+game.Broadcast)
	}
	text := joinWords(fmt.Sprintf("%s game: %s.", title, joinNonEmpty(", ", facts...)), describeState(game))
	record := Record{
		Text:     text,
		Source:   b.buildSource(apitypes.AssistantSourceKindSchedule, b.buildGameLabel(game), game.GetPath(), game.UpdatedAt),
		keywords: describeOpponents(game),
		details:  text,
		isPinned: role.isPinned && b.isCurrent(game),
	}
	if game.InvolvesUniversity() {
		record.subject = joinWords(describeOpponents(game), role.label)
		record.keywords = joinWords("game play", role.keywords, b.listDayKeywords(game), listOutcomeKeywords(game))
	}
	b.addRecord(record)
}

func (b *sportRecordBuilder) addForecast(game sports.Game, role gameRole, forecast sports.Forecast) {
	text := fmt.Sprintf("Forecast for the %s game against %s on %s: %s.",
		strings.ToLower(b.sport.Name), describeOpponents(game), b.describeStart(game), describeWeather(forecast.Weather))
	b.addRecord(Record{
		Text:     text,
		Source:   b.buildSource(apitypes.AssistantSourceKindWeather, "Forecast", game.GetPath()+"?segment=Weather", forecast.UpdatedAt),
		subject:  "weather forecast rain snow wind windy sunny cold hot warm temperature umbrella jacket coat",
		keywords: joinWords("game", describeOpponents(game), role.label, b.listDayKeywords(game)),
		details:  text,
	})
}

// addGameList lists the closest games that isListed accepts, in the order of play.
func (b *sportRecordBuilder) addGameList(title, keywords string, games []sports.Game, isListed func(sports.Game) bool) {
	games = slices.DeleteFunc(slices.Clone(games), func(game sports.Game) bool { return !isListed(game) })
	if len(games) == 0 {
		return
	}
	heading := b.sport.Name + " " + title
	if len(games) > maxScheduleLineCount {
		heading += fmt.Sprintf(" (%d of %d games)", maxScheduleLineCount, len(games))
		games = games[:maxScheduleLineCount]
	}
	updatedAt := slices.MaxFunc(games, func(left, right sports.Game) int { return left.UpdatedAt.Compare(right.UpdatedAt) }).UpdatedAt
	slices.SortFunc(games, func(left, right sports.Game) int { return left.StartAt.Compare(right.StartAt) })
	lines := sliceutil.Map(games, func(game sports.Game) string {
		day := game.StartAt.In(b.clock.Location()).Format("Jan 2")
		if game.Status == apitypes.GameStatusFinal {
			return day + ", " + game.FormatScore()
		}
		return day + ", " + game.FormatMatchup()
	})
	b.addRecord(Record{
		Text:      fmt.Sprintf("%s: %s.", heading, strings.Join(lines, "; ")),
		Source:    b.buildSource(apitypes.AssistantSourceKindSchedule, b.sport.Name+" schedule", "sports/"+b.sport.ID+"/games", updatedAt),
		subject:   title,
		keywords:  keywords,
		isSummary: true,
	})
}
