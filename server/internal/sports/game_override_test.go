package sports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

func overrideGame(staff *servertest.Client, gameID, status string, homeScore int) {
	staff.Put("/games/"+gameID+"/override", servertest.Body{"status": status, "homeScore": homeScore, "awayScore": 10}).RequireSuccess()
}

func TestScorekeepingIsLoggedExceptForUpdatesDuringPlay(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})

	overrideGame(insider, "game", "live", 0)
	overrideGame(insider, "game", "live", 7)
	overrideGame(insider, "game", "final", 7)
	overrideGame(insider, "game", "final", 14)
	insider.Delete("/games/game/override").RequireSuccess()

	var actions []moderatorlog.Action
	require.NoError(t, server.DB.Select("kind", "detail").Find(&actions, "moderator_id = ?", insider.UserID).Error)
	assert.ElementsMatch(t, []moderatorlog.Action{
		{Kind: "overrideGame", Detail: "Lakeview 10, Cardinals 0 (live)"},
		{Kind: "overrideGame", Detail: "Lakeview 10, Cardinals 7 (final)"},
		{Kind: "overrideGame", Detail: "Lakeview 10, Cardinals 14 (final)"},
		{Kind: "releaseGame", Detail: "Lakeview 10, Cardinals 14 (final)"},
	}, actions)
}

func TestPostponedGameMovesToTheTimeAtWhichStaffScoreIt(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()

	for _, status := range []string{"live", "final"} {
		gameID := sportstest.CreateGame(t, server, sportstest.GameOptions{StartAt: server.ParseTime("2026-10-03 00:00"), IsTimeTBA: true}).ID
		overrideGame(insider, gameID, "postponed", 0)

		overrideGame(insider, gameID, status, 7)

		game := fetchGame(insider, gameID)
		assert.Equal(t, server.Clock.Now(), game.StartAt, status)
		assert.False(t, game.IsTimeTBA, status)
	}
}

func TestGameThatStaffStartDaysLateMovesToNow(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	insider := server.CreateInsider()
	gameID := sportstest.CreateGame(t, server, sportstest.GameOptions{StartAt: server.ParseTime("2026-10-03 15:30")}).ID

	overrideGame(insider, gameID, "live", 7)

	assert.Equal(t, server.Clock.Now(), fetchGame(insider, gameID).StartAt)
}
