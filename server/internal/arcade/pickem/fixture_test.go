package pickem_test

import (
	"testing"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

const (
	gameID     = "main"
	matchupID  = "pickem-2026-10-12-main"
	homeTeamID = "cardinals"
	awayTeamID = "lakeview"
	kickoff    = "2026-10-17 15:30"
	nextWeek   = "2026-10-24 15:30"
)

// fixture has Lakeview at Cardinals on Saturday of the current week, and a fan who has seen the slate.
type fixture struct {
	*servertest.Server
	t   *testing.T
	fan *servertest.Client
}

func newFixture(t *testing.T, options ...servertest.Option) fixture {
	server := servertest.New(t, options...)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: gameID, StartAt: server.ParseTime(kickoff)})
	f := fixture{server, t, server.CreateFan()}
	f.getCurrentWeek()
	return f
}

// newPickedFixture returns a fixture whose fan has picked the home team.
func newPickedFixture(t *testing.T) fixture {
	f := newFixture(t)
	putPick(f.fan, matchupID, homeTeamID).RequireSuccess()
	return f
}

func putPick(fan *servertest.Client, id, teamID string) *servertest.Response {
	return fan.Put("/arcade/pickem/"+id+"/pick", servertest.Body{"teamId": teamID})
}

func (f fixture) getCurrentWeek() apitypes.PickemWeek {
	return servertest.Decode[apitypes.PickemWeek](f.fan.Get("/arcade/pickem"))
}

func (f fixture) listSlateGameIDs() []string {
	return sliceutil.Map(f.getCurrentWeek().Matchups, func(matchup apitypes.PickemMatchup) string { return matchup.Game.ID })
}

func (f fixture) getMatchup() apitypes.PickemMatchup {
	return servertest.Decode[apitypes.PickemWeek](f.fan.Get("/arcade/pickem/weeks/2026-10-12")).Matchups[0]
}

func (f fixture) updateGame(change func(*sports.Game)) {
	sportstest.UpdateGame(f.t, f.Server, gameID, change)
}

func (f fixture) setStatus(status apitypes.GameStatus) {
	f.updateGame(func(game *sports.Game) { game.Status = status })
}

func (f fixture) rescheduleGame(localTime string) {
	f.updateGame(func(game *sports.Game) {
		game.Status, game.StartAt = apitypes.GameStatusScheduled, f.ParseTime(localTime)
	})
}

func (f fixture) settleFinal(homeScore, awayScore int) {
	sportstest.FinishGame(f.t, f.Server, gameID, homeScore, awayScore)
	f.RunJobs()
}
