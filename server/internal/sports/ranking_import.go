package sports

import (
	"cmp"
	"regexp"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

const (
	pollSize      = 25
	maxPollWeek   = 52
	minPollSeason = 1900
)

var rankingColumns = csvimport.Columns{
	Required: []string{"poll", "week", "rank", "team"},
	Optional: []string{"record", "sport", "season"},
	Aliases:  map[string]string{"school": "team"},
}

var teamRecordPattern = regexp.MustCompile(`^\d{1,2}(–\d{1,2}){1,2}$`)

func (s *GameService) importRankings(tx *gorm.DB, table *csvimport.Table) error {
	sports, teams, err := loadSportAndTeamResolvers(tx)
	if err != nil {
		return err
	}
	currentSeason := s.clock.StartOf(s.clock.Today().SeasonStart()).Year()
	rankings := sliceutil.Map(table.Rows, func(row *csvimport.Row) Ranking {
		ranking := Ranking{
			PollWeek: PollWeek{
				SportID: cmp.Or(sports.ReadSportID(row, "sport"), FootballID),
				Poll:    string(csvimport.ReadEnum(row, "poll", apitypes.RankingPollIDAp, apitypes.RankingPollIDCoaches)),
				Season:  cmp.Or(row.ReadInteger("season", minPollSeason, currentSeason+1), currentSeason),
				Week:    row.ReadInteger("week", 0, maxPollWeek),
			},
			TeamID: teams.readTeamID(row, "team"),
			Rank:   row.ReadInteger("rank", 1, pollSize),
			Record: strings.ReplaceAll(row.Get("record"), "-", "–"),
		}
		if row.Has("record") && !teamRecordPattern.MatchString(ranking.Record) {
			row.Reject("record", "%.40q is not a record such as 5-1; if a spreadsheet made it a date, format the column as text", row.Get("record"))
		}
		row.RequireUnique("poll, week and team", ranking.PollWeek, ranking.TeamID)
		return ranking
	})
	if err := table.Err(); err != nil {
		return err
	}
	return ReplaceRankings(tx, rankings)
}
