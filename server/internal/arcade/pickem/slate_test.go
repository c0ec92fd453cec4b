package pickem_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

// createRankedGames creates the games ranked-01, ranked-02 and so on, whose home teams have those ranks.
func (f fixture) createRankedGames(count int) (gameIDs []string) {
	var teamNames []string
	for rank := 1; rank <= count; rank++ {
		options := sportstest.GameOptions{ID: fmt.Sprintf("ranked-%02d", rank), Home: fmt.Sprintf("Team %d", rank)}
		gameIDs, teamNames = append(gameIDs, sportstest.CreateGame(f.t, f.Server, options).ID), append(teamNames, options.Home)
	}
	sportstest.RankTeams(f.t, f.Server, 7, teamNames...)
	return gameIDs
}

func TestSlateIsEmptyWithoutASchedule(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	assert.Empty(t, servertest.Decode[apitypes.PickemWeek](fan.Get("/arcade/pickem")).Matchups)
	assert.Equal(t, apitypes.ArcadeTileStateUnavailable, arcadetest.GetTile(fan, apitypes.ArcadeGameKindPickem).State)
}

func TestSlateFillsToTenWithTheHighestRankedTeams(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	rankedGameIDs := f.createRankedGames(12)

	assert.Equal(t, append(rankedGameIDs[:9], gameID), f.listSlateGameIDs())
}

func TestSlateOmitsUnrankedStartedAndLaterGames(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	sportstest.CreateGame(t, f.Server, sportstest.GameOptions{Home: "Mesa", Away: "Bayou"})
	sportstest.CreateGame(t, f.Server, sportstest.GameOptions{StartAt: f.ParseTime("2026-10-13 19:00")})
	sportstest.CreateGame(t, f.Server, sportstest.GameOptions{StartAt: f.ParseTime("2026-10-19 00:00")})

	assert.Equal(t, []string{gameID}, f.listSlateGameIDs())
}

func TestNewUniversityGameReplacesTheLowestRankedGameWithoutPicks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rankedGameIDs := f.createRankedGames(9)
	f.getCurrentWeek()
	putPick(f.CreateFan(), "pickem-2026-10-12-ranked-09", awayTeamID).RequireSuccess()

	sportstest.CreateGame(t, f.Server, sportstest.GameOptions{ID: "added"})

	assert.ElementsMatch(t, append(rankedGameIDs[:7], "ranked-09", "added", gameID), f.listSlateGameIDs())
}

func TestCanceledGameWithoutPicksLeavesTheSlate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setStatus(apitypes.GameStatusCanceled)

	assert.Empty(t, f.listSlateGameIDs())
}

func TestConcurrentRequestsBuildOneSlate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createRankedGames(12)

	responses := servertest.RunConcurrently(8, func(int) *servertest.Response { return f.fan.Get("/arcade/pickem") })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, servertest.CountStatuses(responses))
	assert.Len(t, f.listSlateGameIDs(), 10)
}

func TestWeekMustBeAMondayThatHasBegun(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	for _, weekStart := range []string{"2026-10-19", "2026-10-13", "0000-01-03", "soon"} {
		fan.Get("/arcade/pickem/weeks/"+weekStart).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestTileIsPlayableUntilEveryOpenGameIsPicked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, apitypes.ArcadeTileStatePlayable, arcadetest.GetTile(f.fan, apitypes.ArcadeGameKindPickem).State)

	putPick(f.fan, matchupID, homeTeamID).RequireSuccess()

	expectedTile := apitypes.ArcadeTile{ID: "pickem", Kind: "pickem", State: "done", Detail: "1 of 1 picked"}
	assert.Equal(t, expectedTile, arcadetest.GetTile(f.fan, apitypes.ArcadeGameKindPickem))
}
