package nameplayer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

// candidate is a player as the search shows them. The sport is the first clue, so it reveals no locked one.
type candidate struct {
	ID        string `json:"id"`
	Name      string `json:"name"`
	SportName string `json:"sportName"`
}

type solution struct {
	Player       candidate `json:"player"`
	JerseyNumber string    `json:"jerseyNumber"`
	Clues        []clue    `json:"clues"`
}

// drawPlayer copies the candidates as well as the clues into the game, so that no roster edit
// changes a clue or makes the answer impossible to guess.
func drawPlayer(tx *gorm.DB, date calendar.Date) ([]candidate, solution, error) {
	roster, err := loadRosterInDrawOrder(tx, date)
	if err != nil {
		return nil, solution{}, err
	}
	for _, player := range roster {
		if clues := player.selectClues(roster); clues != nil {
			return listCandidates(roster), solution{Player: player.buildCandidate(), JerseyNumber: player.Number, Clues: clues}, nil
		}
	}
	return nil, solution{}, problem.Conflict("game_unavailable", "none of %d rostered players is identified by %d clues", len(roster), clueCount)
}

// loadRosterInDrawOrder sorts by least recent use, then players with statistics first, then by a hash of ID and date.
func loadRosterInDrawOrder(tx *gorm.DB, date calendar.Date) ([]rosterPlayer, error) {
	var players []sports.Player
	err := tx.Raw(`
		SELECT players.* FROM players
		LEFT JOIN (
			SELECT answer->'player'->>'id' AS player_id, max(counts_on) AS last_used_on FROM arcade_games WHERE kind = ? GROUP BY 1
		) AS uses ON uses.player_id = players.id
		WHERE on_roster
		ORDER BY last_used_on NULLS FIRST, players.id IN (SELECT player_id FROM player_seasons) DESC, md5(players.id || ?::text)`,
		apitypes.ArcadeGameKindNameplayer, string(date)).Scan(&players).Error
	if err != nil {
		return nil, fmt.Errorf("list rostered players: %w", err)
	}
	summaries, err := sports.LoadStatSummaries(tx, players)
	if err != nil {
		return nil, err
	}
	allSports, err := sports.ListSports(tx)
	if err != nil {
		return nil, err
	}
	sportsByID := sliceutil.IndexBy(allSports, func(sport apitypes.Sport) string { return sport.ID })
	return sliceutil.Map(players, func(player sports.Player) rosterPlayer {
		return rosterPlayer{Player: player, sportName: sportsByID[player.SportID].Name, statistics: summaries[player.ID]}
	}), nil
}

// listCandidates sorts by name and ID, because the draw order starts with the answer.
func listCandidates(roster []rosterPlayer) []candidate {
	candidates := sliceutil.Map(roster, rosterPlayer.buildCandidate)
	slices.SortFunc(candidates, func(first, second candidate) int {
		return cmp.Or(strings.Compare(first.Name, second.Name), strings.Compare(first.ID, second.ID))
	})
	return candidates
}

func (p rosterPlayer) buildCandidate() candidate {
	return candidate{ID: p.ID, Name: p.Name, SportName: p.sportName}
}
