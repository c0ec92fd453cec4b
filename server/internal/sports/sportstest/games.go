// Package sportstest creates and updates games for tests, through the real write path.
package sportstest

import (
	"cmp"
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

// UniversityName is the name of the team that is created as the university.
const UniversityName = "Cardinals"

// GameOptions describes a game. The zero value is Lakeview at Cardinals in football, 24 hours from now.
type GameOptions struct {
	ID      string
	SportID string
	// Home and Away are team names. Missing teams are created.
	Home      string
	Away      string
	StartAt   time.Time
	IsTimeTBA bool
}

// CreateTeam creates the team unless it exists, and returns its ID: "Pine State" has the ID pine-state.
func CreateTeam(t testing.TB, server *servertest.Server, name string) string {
	t.Helper()
	team := sports.Team{
		ID:           strings.ReplaceAll(strings.ToLower(name), " ", "-"),
		Name:         name,
		Abbreviation: strings.ToUpper(name[:min(len(name), 3)]),
		Color:        "#1F4FB0",
		IsUniversity: name == UniversityName,
	}
	require.NoError(t, server.DB.Clauses(database.IgnoreConflict).Create(&team).Error)
	return team.ID
}

// CreateGame creates a scheduled game.
func CreateGame(t testing.TB, server *servertest.Server, options GameOptions) sports.Game {
	t.Helper()
	schedule := sports.GameSchedule{
		SportID:    cmp.Or(options.SportID, sports.FootballID),
		HomeTeamID: CreateTeam(t, server, cmp.Or(options.Home, UniversityName)),
		AwayTeamID: CreateTeam(t, server, cmp.Or(options.Away, "Lakeview")),
		StartAt:    cmp.Or(options.StartAt, server.Clock.Now().Add(24*time.Hour)),
		IsTimeTBA:  options.IsTimeTBA,
		Broadcast:  "CSN",
	}
	gameID := cmp.Or(options.ID, "game-"+strings.ToLower(rand.Text()))
	return UpdateGame(t, server, gameID, func(game *sports.Game) { game.GameSchedule = schedule })
}

// UpdateGame applies change and returns the stored game.
func UpdateGame(t testing.TB, server *servertest.Server, gameID string, change func(*sports.Game)) sports.Game {
	t.Helper()
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return sports.SaveGame(tx, server.Clock, gameID, func(game *sports.Game) error {
			change(game)
			return nil
		})
	}))
	game, err := sports.GetGame(server.DB, gameID)
	require.NoError(t, err)
	return game
}

// StartGame makes the game live: Q1 15:00, and in football 1st & 10 for the home team.
func StartGame(t testing.TB, server *servertest.Server, gameID string) sports.Game {
	t.Helper()
	return UpdateGame(t, server, gameID, func(game *sports.Game) {
		game.GameState = sports.GameState{
			Status: apitypes.GameStatusLive, Period: "Q1", Clock: "15:00", Down: 1, Distance: 10, Possession: apitypes.GameSideHome,
		}
	})
}

// FinishGame makes the game final, or corrects its final score.
func FinishGame(t testing.TB, server *servertest.Server, gameID string, homeScore, awayScore int) sports.Game {
	t.Helper()
	return UpdateGame(t, server, gameID, func(game *sports.Game) {
		game.GameState = sports.GameState{Status: apitypes.GameStatusFinal, HomeScore: homeScore, AwayScore: awayScore}
	})
}

// RankTeams stores a week of the football AP poll with the named teams in order.
func RankTeams(t testing.TB, server *servertest.Server, week int, teamNames ...string) {
	t.Helper()
	pollWeek := sports.PollWeek{SportID: sports.FootballID, Poll: "ap", Season: 2026, Week: week}
	rankings := make([]sports.Ranking, len(teamNames))
	for index, name := range teamNames {
		rankings[index] = sports.Ranking{PollWeek: pollWeek, TeamID: CreateTeam(t, server, name), Rank: index + 1, Record: "5–1"}
	}
	require.NoError(t, sports.ReplaceRankings(server.DB, rankings))
}
