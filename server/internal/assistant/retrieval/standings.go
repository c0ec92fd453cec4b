package retrieval

import (
	"fmt"
	"strings"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const gameDayPath = "game-day"

var pollNames = map[string]string{"ap": "AP Top 25", "coaches": "Coaches Poll"}

func (b *sportRecordBuilder) addStandings() error {
	standings, err := sports.FindStandings(b.db.Where("sport_id = ?", b.sport.ID))
	if err != nil {
		return err
	}
	// The app shows standings on the game page.
	path := gameDayPath
	if b.nearestGame != nil {
		path = b.nearestGame.GetPath() + "?segment=Standings"
	}
	for _, rows := range groupBy(standings, func(row sports.Standing) string { return row.Conference }) {
		record := Record{
			Source:  b.buildSource(apitypes.AssistantSourceKindStandings, "Standings", path, rows[0].UpdatedAt),
			subject: rows[0].Conference,
			details: "standings conference record",
		}
		var lines []string
		for index, row := range rows {
			lines = append(lines, fmt.Sprintf("%d. %s %s (%s overall)", index+1, row.Team.Name,
				sports.FormatRecord(row.ConfWins, row.ConfLosses, row.ConfTies), sports.FormatRecord(row.Wins, row.Losses, row.Ties)))
			record.keywords = joinWords(record.keywords, row.Team.Name)
			if row.Team.IsUniversity {
				record.subject += " standings conference league record first place"
				record.isPinned = b.nearestGame != nil && b.isCurrent(*b.nearestGame)
			}
		}
		record.Text = fmt.Sprintf("%s standings, by conference record: %s.", joinWords(rows[0].Conference, b.sport.Name), strings.Join(lines, "; "))
		b.addRecord(record)
	}
	return nil
}

type rankedTeam struct {
	Poll      string
	Week      int
	Rank      int
	Name      string
	UpdatedAt time.Time
}

func (b *sportRecordBuilder) addRankings() error {
	var teams []rankedTeam
	err := b.db.Raw(`
		SELECT poll, week, rank, teams.name, ranking.updated_at
		FROM current_rankings AS ranking JOIN teams ON teams.id = ranking.team_id
		WHERE sport_id = ? ORDER BY poll, rank, teams.name`, b.sport.ID).Scan(&teams).Error
	if err != nil {
		return fmt.Errorf("read rankings: %w", err)
	}
	for _, rows := range groupBy(teams, func(row rankedTeam) string { return row.Poll }) {
		pollName := pollNames[rows[0].Poll]
		lines := sliceutil.Map(rows, func(row rankedTeam) string { return fmt.Sprintf("%d. %s", row.Rank, row.Name) })
		b.addRecord(Record{
			Text:     fmt.Sprintf("%s %s, week %d: %s.", b.sport.Name, pollName, rows[0].Week, strings.Join(lines, "; ")),
			Source:   b.buildSource(apitypes.AssistantSourceKindRankings, pollName, gameDayPath, rows[0].UpdatedAt),
			subject:  pollName + " ranking poll",
			keywords: "national country",
			details:  joinWords(sliceutil.Map(rows, func(row rankedTeam) string { return row.Name })...),
		})
	}
	return nil
}
