package retrieval

import (
	"strings"

	"redcrest/server/internal/sports"
)

// synonyms replaces fans' words with those of the records. Words that say nothing about the topic are removed.
var synonyms = map[string]string{
	"hoops": "basketball", "bball": "basketball", "mbb": "mens basketball", "wbb": "womens basketball", "vball": "volleyball",
	"match": "game", "matches": "games", "matchup": "game", "kickoff": "game time", "tipoff": "game time", "again": "next",
	"goalie": "goalkeeper", "keeper": "goalkeeper", "wideout": "wide receiver",
	"td": "touchdowns", "tds": "touchdowns", "catches": "receptions", "picks": "interceptions", "homers": "home runs",
	"rusher": "rushing", "passer": "passing", "tackler": "tackles", "scorer": "scoring points goals",
	"era": "earned run average", "rbi": "runs batted", "rbis": "runs batted", "ppg": "points per game",
	"us": "", "tell": "", "know": "", "please": "", "many": "", "much": "",
	"whats": "", "whos": "", "whens": "", "wheres": "", "hows": "",
}

func normalizeQuestion(question string) string {
	words := strings.Fields(sports.NormalizeName(question))
	for index, word := range words {
		if replacement, exists := synonyms[word]; exists {
			words[index] = replacement
		}
	}
	return joinWords(words...)
}
