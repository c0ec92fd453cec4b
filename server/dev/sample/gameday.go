package sample

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	sampleGameDuration = 3 * time.Hour
	forecastRange      = 14 * 24 * time.Hour
)

var (
	sampleNetworks = []string{"CSN", "CSN2", "CSN+", "NSN"}
	venueKinds     = map[string]string{
		sports.FootballID: "Stadium", "baseball": "Ballpark", "soccer": "Field",
		"mens-basketball": "Arena", "womens-basketball": "Arena", "volleyball": "Fieldhouse",
	}
	sampleWeather = []sports.Weather{
		{Condition: "partlyCloudy", TemperatureF: 64, PrecipitationPercent: new(10), WindMph: new(8), HumidityPercent: new(48)},
		{Condition: "rain", TemperatureF: 55, PrecipitationPercent: new(70), WindMph: new(14), HumidityPercent: new(86)},
		{Condition: "cloudy", TemperatureF: 58, PrecipitationPercent: new(25), WindMph: new(11), HumidityPercent: new(62)},
		{Condition: "windy", TemperatureF: 61, PrecipitationPercent: new(0), WindMph: new(22), HumidityPercent: new(35)},
	}
)

func (s *season) loadGameDay(context.Context) error {
	games, standings := s.buildFootballGames(), sliceutil.Map(schools, school.buildFootballStanding)
	for _, plan := range sportPlans {
		games, standings = append(games, s.buildSportGames(plan)...), append(standings, s.buildSportStandings(plan)...)
	}
	return s.db.Transaction(func(tx *gorm.DB) error {
		err := errors.Join(
			sports.SaveTeams(tx, sliceutil.Map(schools, school.buildTeam)...),
			sports.ReplaceStandings(tx, standings),
			sports.ReplaceRankings(tx, s.buildRankings()),
			s.saveGames(tx, games),
		)
		if err != nil {
			return err
		}
		return sports.SaveForecasts(tx, s.buildForecasts(games)...)
	})
}

// saveGames stores each result at the time that its game ended.
func (s *season) saveGames(tx *gorm.DB, games []sports.Game) error {
	for _, game := range games {
		if game.Status == apitypes.GameStatusFinal {
			s.setTime(game.StartAt.Add(sampleGameDuration))
		}
		err := sports.SaveGame(tx, s.app.Clock, game.ID, func(stored *sports.Game) error {
			*stored = game
			return nil
		})
		s.setTime(s.now)
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *season) buildForecasts(games []sports.Game) (forecasts []sports.Forecast) {
	for index, game := range games {
		if game.Status != apitypes.GameStatusFinal && game.StartAt.Sub(s.now).Abs() < forecastRange {
			forecasts = append(forecasts, sports.Forecast{GameID: game.ID, Weather: sampleWeather[index%len(sampleWeather)]})
		}
	}
	return forecasts
}

func buildScheduledGame(gameID, sportID, awayName, homeName string, startAt time.Time) sports.Game {
	homeIndex := slices.IndexFunc(schools, func(c school) bool { return c.name == homeName })
	return sports.Game{
		ID:        gameID,
		GameState: sports.GameState{Status: apitypes.GameStatusScheduled},
		GameSchedule: sports.GameSchedule{
			SportID: sportID, AwayTeamID: getSchoolID(awayName), HomeTeamID: getSchoolID(homeName), StartAt: startAt,
			VenueName: homeName + " " + venueKinds[sportID], VenueLat: 34 + float64(homeIndex)/4, VenueLon: -80 - float64(homeIndex),
			Broadcast: sampleNetworks[(homeIndex+1)%len(sampleNetworks)],
		},
	}
}

func setFinalScore(game sports.Game, awayScore, homeScore int) sports.Game {
	game.GameState = sports.GameState{Status: apitypes.GameStatusFinal, AwayScore: awayScore, HomeScore: homeScore}
	game.StartedAt = new(game.StartAt)
	return game
}
