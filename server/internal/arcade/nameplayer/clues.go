package nameplayer

import (
	"slices"
	"strconv"
	"strings"

	"redcrest/server/internal/sports"
)

const (
	clueCount        = 5
	initialClueCount = 3
)

type clue struct {
	Label string `json:"label"`
	Value string `json:"value"`
}

// rosterPlayer is a player with the data that the draw needs.
type rosterPlayer struct {
	sports.Player
	sportName string
	// statistics is the zero value for a player without any.
	statistics sports.StatSummary
}

// listFacts returns every clue that is true of the player except the number, best first.
func (p rosterPlayer) listFacts() []clue {
	facts := []clue{
		{"Sport", p.sportName},
		{"Position", sports.GetPositionName(p.SportID, p.Position)},
		{"Class", p.ClassYear},
		{p.statistics.Season + " season", p.statistics.Text},
		{"Hometown", p.Hometown},
	}
	// The spelling of the name completes the clues of a roster that has few columns.
	if letters := []rune(strings.ToUpper(strings.ReplaceAll(sports.NormalizeName(p.Name), " ", ""))); len(letters) > 0 {
		facts = append(facts,
			clue{"Name starts with", string(letters[0])},
			clue{"Letters in full name", strconv.Itoa(len(letters))},
			clue{"Name ends with", string(letters[len(letters)-1])},
		)
	}
	return slices.DeleteFunc(facts, func(fact clue) bool { return fact.Value == "" })
}

// selectClues returns clueCount clues, with the number last. It returns nil when too little is known
// about the player, or when another player of the roster fits every clue or looks the same in the search.
func (p rosterPlayer) selectClues(roster []rosterPlayer) []clue {
	var numberClues []clue
	if p.Number != "" {
		numberClues = []clue{{"Number", p.Number}}
	}
	facts, factCount := p.listFacts(), clueCount-len(numberClues)
	if len(facts) < factCount {
		return nil
	}
	facts = facts[:factCount]
	for _, other := range roster {
		if other.ID == p.ID || other.SportID != p.SportID {
			continue
		}
		fitsNumber := p.Number == "" || other.Number == p.Number
		if other.Name == p.Name || (fitsNumber && other.fitsFacts(facts)) {
			return nil
		}
	}
	return slices.Concat(facts, numberClues)
}

func (p rosterPlayer) fitsFacts(facts []clue) bool {
	ownFacts := p.listFacts()
	return !slices.ContainsFunc(facts, func(fact clue) bool { return !slices.Contains(ownFacts, fact) })
}
