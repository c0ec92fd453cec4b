package sports_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

const scheduleHeader = "id,sport,date,time,away_team,home_team,status,away_score,home_score\n"

func importGameDayFile(t *testing.T, server *servertest.Server, kind, text string) {
	t.Helper()
	_, err := server.Importers.Import(t.Context(), kind, strings.NewReader(text))
	require.NoError(t, err)
}

func importGameDaySamples(t *testing.T, server *servertest.Server) {
	t.Helper()
	for _, kind := range []string{"teams", "schedule", "weather", "standings", "rankings"} {
		data, err := os.ReadFile("../../samples/" + kind + ".csv")
		require.NoError(t, err)
		importGameDayFile(t, server, kind, string(data))
	}
}

func TestGameDaySamplesMakeAWorkingSeason(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	importGameDaySamples(t, server)

	fan := server.CreateFan()
	game := fetchGame(fan, "fb-2026-07")
	preview := servertest.Decode[apitypes.GamePreview](fan.Get("/games/fb-2026-07/preview"))
	assert.Equal(t, apitypes.Team{
		ID: "cardinals", Name: "Cardinals", Abbreviation: "CARD", Color: "#C8102E", IsUniversity: true, Rank: new(12), Record: new("5–1"),
	}, game.Home)
	assert.Equal(t, game.Home, preview.Standings[0].Team)
	assert.Equal(t, apitypes.WeatherConditionPartlyCloudy, preview.Forecast.Condition)
	assert.Len(t, fetchGameDay(fan, "football").Polls[1].Rankings, 25)
}

func TestGameDayImportsAreRepeatable(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	importGameDaySamples(t, server)
	expectedGameDay := fetchGameDay(fan, "football")

	importGameDaySamples(t, server)

	assert.Equal(t, expectedGameDay, fetchGameDay(fan, "football"))
}

func TestReimportedScheduleKeepsScores(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})
	expectedGame := sportstest.FinishGame(t, server, "game", 24, 17).ToAPI()

	for _, stateCells := range []string{",,", "scheduled,0,0", "postponed,,"} {
		importGameDayFile(t, server, "schedule", scheduleHeader+"game,football,2026-10-15,12:00,Lakeview,Cardinals,"+stateCells)
		assert.Equal(t, expectedGame, fetchGame(server.CreateFan(), "game"), stateCells)
	}
}

func TestReimportedScheduleKeepsTheDateOfAPlayedGame(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})
	expectedGame := sportstest.FinishGame(t, server, "game", 24, 17).ToAPI()

	result, err := server.Importers.Import(t.Context(), "schedule", strings.NewReader(scheduleHeader+"game,football,2026-10-11,TBA,Lakeview,Cardinals"))

	require.NoError(t, err)
	assert.Equal(t, expectedGame, fetchGame(server.CreateFan(), "game"))
	assert.Equal(t, []string{"Row 2: game game keeps its date and time, because it is final."}, result.Notes)
}

func TestScheduleImportCorrectsAFinalScore(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{ID: "game"})
	sportstest.FinishGame(t, server, "game", 24, 6)

	importGameDayFile(t, server, "schedule", scheduleHeader+"game,football,2026-10-15,12:00,Lakeview,Cardinals,Final,0,24")

	assert.Zero(t, fetchGame(server.CreateFan(), "game").AwayScore)
}

func TestScheduleSavedByASpreadsheetImports(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	sportstest.CreateGame(t, server, sportstest.GameOptions{})
	fan := server.CreateFan()

	for timeCell, expectedTime := range map[string]string{"3:30 PM": "15:30", "TBA": "12:00", "": "12:00", "12:00 AM": "12:00"} {
		importGameDayFile(t, server, "schedule",
			"\ufeffFall schedule;;\r\n\r\nID;Sport;Date;Time;Away Team;Home Team\r\nopener;Football;9/5/2026;"+timeCell+";LAKEVIEW;cardinals\r\n;;;;;\r\n")
		game := fetchGame(fan, "opener")
		assert.Equal(t, server.ParseTime("2026-09-05 "+expectedTime), game.StartAt, timeCell)
		assert.Equal(t, expectedTime == "12:00", game.IsTimeTBA, timeCell)
	}
}

func TestTeamImportKeepsColumnsThatTheFileLacks(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	importGameDayFile(t, server, "teams", "name,abbreviation,color,crest_url,is_university\nCardinals,C,#C8102E,https://example.com/c.png,yes")

	importGameDayFile(t, server, "teams", "name,abbreviation,color\nCardinals,C,aa0000")

	team := sportstest.CreateGame(t, server, sportstest.GameOptions{}).Home
	assert.Equal(t, []any{"#AA0000", "https://example.com/c.png", true}, []any{team.Color, team.CrestURL, team.IsUniversity})
}

func TestGameDayImportFaultsNameTheCellAndStoreNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	importGameDaySamples(t, server)
	fan := server.CreateFan()
	expectedGameDay := fetchGameDay(fan, "football")
	validSchedule := scheduleHeader + "added,football,2026-12-05,,Mesa,Cardinals\n"

	for _, test := range []struct{ kind, text, expectedError string }{
		{"teams", "name,abbreviation,color\nMesa,MS,orange", `row 2, column "color"`},
		{"teams", "name,abbreviation,color,is_university\nMesa,MS,#000000,yes", "only one team"},
		{"teams", "id,name,abbreviation,color\nother,Mesa,MS,#000000", "already belongs"},
		{"schedule", validSchedule + "x,football,2026-12-05,,Messa,Cardinals", `row 3, column "away_team"`},
		{"schedule", validSchedule + "x,football,2026-12-05,,Mesa,Mesa", "cannot play itself"},
		{"schedule", validSchedule + "x,football,31/12/2026,,Mesa,Bayou", `row 3, column "date"`},
		{"schedule", validSchedule + "x,football,2026-12-05,,Mesa,Bayou,final", "needs away_score and home_score"},
		{"schedule", validSchedule + "x,football,2026-12-05,,Mesa,Bayou,,7,3", "needs the status final"},
		{"schedule", validSchedule + "fb-2026-01,football,2027-09-04,,Mesa,Bayou", "use a new id"},
		{"weather", "game_id,condition,temperature_f\nmissing,rain,50", `row 2, column "game_id"`},
		{"standings", "sport,team,wins,losses,conf_wins\nfootball,Mesa,1,0,2", "exceeds the overall record"},
		{"rankings", "poll,week,rank,team\nAP,8,26,Mesa", `row 2, column "rank"`},
		{"rankings", "poll,week,rank,team,record\nAP,8,1,Mesa,1-May", "format the column as text"},
	} {
		_, err := server.Importers.Import(t.Context(), test.kind, strings.NewReader(test.text))
		assert.ErrorContains(t, err, test.expectedError, test.text)
	}
	assert.Equal(t, expectedGameDay, fetchGameDay(fan, "football"))
}
