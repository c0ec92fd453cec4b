package retrieval

import (
	"slices"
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

// phrasesByExpansion adds the key's words to a question that holds one of the phrases. The phrase itself stays,
// because a history note or an article may use it. Naming the sport finds records that share no other word.
var phrasesByExpansion = map[string][]string{
	"football":   {"qb", "quarterback", "o line", "oline", "d line", "dline", "bowl", "heisman", "gridiron", "blind side", "end zone"},
	"basketball": {"final four", "sweet 16", "sweet sixteen", "elite eight", "march madness", "tip off", "tipoff", "dunk", "buzzer beater", "threes", "paint"},
	"baseball":   {"no hitter", "no no", "inning", "innings", "bullpen", "closer", "mound", "first pitch", "omaha", "world series", "walk off", "ballpark", "plate", "dugout"},
	"volleyball": {"spike", "spikes", "serve", "sweep"},
	"soccer":     {"futbol", "footy", "hat trick", "back of the net", "pk", "pks", "in net", "in goal"},
	"womens":     {"lady", "ladies", "girls"},

	"home runs":         {"hr", "hrs", "homer", "dinger", "dingers", "bombs", "long ball", "slugger"},
	"batting average":   {"best hitter", "best bat", "avg"},
	"strikeouts":        {"ks", "ace", "whiffs"},
	"stolen bases":      {"steals", "steal", "swiped"},
	"rebounds":          {"boards", "glass", "rpg"},
	"assists":           {"dimes", "apg"},
	"points":            {"pts", "buckets", "averaging", "averages", "scores"},
	"sacks":             {"pass rush", "pass rusher"},
	"interceptions":     {"int", "ints", "picked off", "turnovers"},
	"yards":             {"yds"},
	"passing":           {"throw", "throws", "thrown"},
	"rushing":           {"run game", "running game", "ground game", "on the ground"},
	"field goals":       {"fg", "fgs"},
	"shutouts":          {"clean sheet", "clean sheets"},
	"running back":      {"tailback", "halfback", "backfield"},
	"offensive lineman": {"o line", "oline", "offensive line"},
	"defensive lineman": {"d line", "dline", "defensive line"},
	"cornerback safety": {"secondary", "dbs", "corner", "corners"},
	"quarterback":       {"under center", "signal caller", "qb1", "qb2", "qbs"},
	"goalkeeper":        {"in net", "in goal"},
	"backup":            {"second string", "2nd string", "behind", "goes down", "qb2"},

	"leaders":    {"most", "mvp"},
	"injuries":   {"hurt", "injured", "healthy", "banged up", "questionable"},
	"recruit":    {"signee", "signees", "commits", "flip", "decommit", "incoming"},
	"standings":  {"table", "division", "conf", "games back"},
	"ranking":    {"top 25", "top 10", "top ten", "playoff"},
	"schedule":   {"bye", "slate", "rest of", "still to play", "left to play"},
	"channel":    {"stream", "streaming", "televised", "network", "broadcast"},
	"weather":    {"poncho", "chilly", "freezing", "storm", "degrees", "sunscreen", "layers", "bundle up", "gusty", "breezy"},
	"stadium":    {"seats", "capacity", "attendance", "venue"},
	"rivalry":    {"rival", "rivals", "trophy"},
	"series":     {"head to head", "h2h"},
	"undefeated": {"unbeaten", "perfect season"},

	"national championship title": {"natty", "nattys", "won it all", "champs", "banner", "banners"},
	"history": {
		"has anyone", "has anybody", "all time", "greatest", "goat", "legend", "legends", "program", "school record",
		"last time", "what year", "back in", "used to", "retired", "tradition", "traditions", "origin", "story behind", "why",
	},
}

// normalizeQuestion returns the words to search for, in no meaningful order.
func normalizeQuestion(question string) string {
	normalized := sports.NormalizeName(question)
	words := strings.Fields(normalized)
	for index, word := range words {
		if replacement, exists := synonyms[word]; exists {
			words[index] = replacement
		}
	}
	containsPhrase := func(phrase string) bool { return strings.Contains(" "+normalized+" ", " "+phrase+" ") }
	for expansion, phrases := range phrasesByExpansion {
		if slices.ContainsFunc(phrases, containsPhrase) {
			words = append(words, expansion)
		}
	}
	return joinWords(words...)
}
