package sports

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

const (
	maxVenueNameLength = 80
	maxLatitude        = 90
	maxLongitude       = 180
)

// ListImporters returns the importers of teams, schedules, weather, standings and rankings.
func (s *GameService) ListImporters() []csvimport.Importer {
	return []csvimport.Importer{
		{Kind: "teams", Columns: teamColumns, Import: importTeams},
		{Kind: "schedule", Columns: scheduleColumns, Import: s.importSchedule},
		{Kind: "weather", Columns: weatherColumns, Import: importWeather},
		{Kind: "standings", Columns: standingColumns, Import: importStandings},
		{Kind: "rankings", Columns: rankingColumns, Import: s.importRankings},
	}
}

var scheduleColumns = csvimport.Columns{
	Required: []string{"id", "sport", "date", "away_team", "home_team"},
	Optional: []string{"time", "venue", "latitude", "longitude", "broadcast", "status", "away_score", "home_score"},
	Aliases:  map[string]string{"game_id": "id", "away": "away_team", "home": "home_team", "tv": "broadcast"},
}

type scheduleRow struct {
	*csvimport.Row
	gameID   string
	schedule GameSchedule
	// state has no status when the cell is blank.
	state GameState
}

func (s *GameService) importSchedule(tx *gorm.DB, table *csvimport.Table) error {
	sports, teams, err := loadSportAndTeamResolvers(tx)
	if err != nil {
		return err
	}
	rows := sliceutil.Map(table.Rows, func(row *csvimport.Row) scheduleRow {
		if !gameIDPattern.MatchString(row.Get("id")) {
			row.Reject("id", "%.40q is not 1 to 120 letters, digits, hyphens or underscores", row.Get("id"))
		}
		row.RequireUnique("id", row.Get("id"))
		return scheduleRow{Row: row, gameID: row.Get("id"), schedule: s.readGameSchedule(row, sports, teams), state: readGameState(row)}
	})
	if err := table.Err(); err != nil {
		return err
	}
	rowsByGameID := sliceutil.IndexBy(rows, func(row scheduleRow) string { return row.gameID })
	err = SaveGames(tx, s.clock, slices.Collect(maps.Keys(rowsByGameID)), func(game *Game) error {
		row := rowsByGameID[game.ID]
		row.applySchedule(game, table)
		if row.shouldReplaceState(*game) {
			game.GameState = row.state
			// An old file may predate a postponement, so "scheduled" does not outdate the feed.
			if game.Status != apitypes.GameStatusScheduled {
				game.ReportedAt = new(s.clock.Now())
			}
		} else if row.differsFromState(game.GameState) {
			table.AddNote("Row %d: game %s keeps its status and score, because it has started or staff keep its score.", row.Number, game.ID)
		}
		return nil
	})
	if err != nil {
		return err
	}
	return table.Err()
}

func (s *GameService) readGameSchedule(row *csvimport.Row, sports SportResolver, teams teamResolver) GameSchedule {
	var hour, minute int
	if !slices.Contains([]string{"tba", "tbd", "timetba"}, csvimport.NormalizeKey(row.Get("time"))) {
		hour, minute = row.ReadTimeOfDay("time")
	}
	startAt := s.clock.TimeOn(row.ReadDate("date"), hour, minute)
	schedule := GameSchedule{
		SportID:    sports.ReadSportID(row, "sport"),
		HomeTeamID: teams.readTeamID(row, "home_team"),
		AwayTeamID: teams.readTeamID(row, "away_team"),
		StartAt:    startAt,
		IsTimeTBA:  isPlaceholderStart(startAt, s.clock),
		VenueName:  row.ReadText("venue", maxVenueNameLength),
		VenueLat:   row.ReadDecimal("latitude", -maxLatitude, maxLatitude),
		VenueLon:   row.ReadDecimal("longitude", -maxLongitude, maxLongitude),
		Broadcast:  row.ReadText("broadcast", maxBroadcastLength),
	}
	if schedule.HomeTeamID == schedule.AwayTeamID {
		row.Reject("away_team", "a team cannot play itself")
	}
	if row.Has("latitude") != row.Has("longitude") {
		row.Reject("longitude", "latitude and longitude must be given together")
	}
	return schedule
}

func readGameState(row *csvimport.Row) GameState {
	state := GameState{
		Status: csvimport.ReadEnum(row, "status",
			apitypes.GameStatusScheduled, apitypes.GameStatusFinal, apitypes.GameStatusPostponed, apitypes.GameStatusCanceled),
		HomeScore: row.ReadInteger("home_score", 0, maxScore),
		AwayScore: row.ReadInteger("away_score", 0, maxScore),
	}
	isFinal := state.Status == apitypes.GameStatusFinal
	if isFinal && (!row.Has("home_score") || !row.Has("away_score")) {
		row.Reject("status", "a final game needs away_score and home_score")
	}
	if !isFinal && state.HomeScore+state.AwayScore > 0 {
		row.Reject("status", "a game with a score needs the status final")
	}
	return state
}

// applySchedule keeps the stored value of a column that the file does not have.
func (r scheduleRow) applySchedule(game *Game, table *csvimport.Table) {
	stored, schedule := game.GameSchedule, r.schedule
	hasSameTeams := schedule.SportID == stored.SportID && schedule.HomeTeamID == stored.HomeTeamID && schedule.AwayTeamID == stored.AwayTeamID
	if game.StartedAt != nil && !hasSameTeams {
		r.Reject("id", "%q belongs to %s at %s on %s, which has started: use a new id", game.ID, stored.AwayTeamID, stored.HomeTeamID, game.StartDate)
	}
	if !table.HasColumn("time") && r.ReadDate("date") == game.StartDate {
		schedule.StartAt, schedule.IsTimeTBA = stored.StartAt, stored.IsTimeTBA
	}
	if r.shouldKeepStart(*game) {
		if r.ReadDate("date") != game.StartDate || (!schedule.IsTimeTBA && !schedule.StartAt.Equal(stored.StartAt)) {
			table.AddNote("Row %d: game %s keeps its date and time, because it is %s.", r.Number, game.ID, game.Status)
		}
		schedule.StartAt, schedule.IsTimeTBA = stored.StartAt, stored.IsTimeTBA
	}
	if !table.HasColumn("venue") {
		schedule.VenueName = stored.VenueName
	}
	if !table.HasColumn("latitude") {
		schedule.VenueLat, schedule.VenueLon = stored.VenueLat, stored.VenueLon
	}
	if !table.HasColumn("broadcast") {
		schedule.Broadcast = stored.Broadcast
	}
	game.GameSchedule = schedule
}

// shouldKeepStart protects paid picks from an old file, whose date could move a played game to another week.
func (r scheduleRow) shouldKeepStart(game Game) bool {
	return hasScore(game.Status) && r.state.Status != apitypes.GameStatusFinal
}

func (r scheduleRow) differsFromState(stored GameState) bool {
	return r.state.Status != "" && r.state != GameState{Status: stored.Status, HomeScore: stored.HomeScore, AwayScore: stored.AwayScore}
}

// shouldReplaceState protects scores from an old file: only a final score replaces the state of a game that has started.
func (r scheduleRow) shouldReplaceState(game Game) bool {
	return r.differsFromState(game.GameState) && !game.IsOverridden && (game.StartedAt == nil || r.state.Status == apitypes.GameStatusFinal)
}
