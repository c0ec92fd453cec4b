package sports

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
)

const (
	gamesPlayedID          = "games_played"
	appearancesCategory    = "Appearances"
	customStatCategory     = "Statistics"
	maxCustomDecimalCount  = 3
	battingAverageDecimals = 3
)

// customStatPattern matches the header of a statistic outside the catalog, such as "Ground Balls (GB)".
var customStatPattern = regexp.MustCompile(`^(\pL[^()\n]{0,29}) \(([^()\s]{1,5})\)$`)

// statDefinition describes one column of the statistics file.
type statDefinition struct {
	category     string
	id           string
	label        string
	abbreviation string
	decimalCount int
	// summaryUnit is set for the statistics that a one-line summary includes.
	summaryUnit string
}

// statCatalog is in display order. The first three statistics of a category are its highlights.
var statCatalog = []statDefinition{
	{"Passing", "passing_yards", "Yards", "YDS", 0, "yds"},
	{"Passing", "passing_touchdowns", "Touchdowns", "TD", 0, "TD"},
	{"Passing", "completion_percentage", "Completion %", "CMP%", 1, ""},
	{"Passing", "interceptions_thrown", "Interceptions", "INT", 0, ""},

	{"Rushing", "carries", "Carries", "CAR", 0, ""},
	{"Rushing", "rushing_yards", "Yards", "YDS", 0, "yds"},
	{"Rushing", "rushing_touchdowns", "Touchdowns", "TD", 0, "TD"},

	{"Receiving", "receptions", "Catches", "REC", 0, ""},
	{"Receiving", "receiving_yards", "Yards", "YDS", 0, "yds"},
	{"Receiving", "receiving_touchdowns", "Touchdowns", "TD", 0, "TD"},

	{"Kicking", "field_goals", "Field goals", "FG", 0, "FG"},
	{"Kicking", "field_goal_attempts", "Attempts", "FGA", 0, ""},
	{"Kicking", "longest_field_goal", "Longest", "LNG", 0, ""},

	{"Punting", "punts", "Punts", "NO", 0, ""},
	{"Punting", "yards_per_punt", "Average", "AVG", 1, "yds a punt"},
	{"Punting", "longest_punt", "Longest", "LNG", 0, ""},

	{"Defense", "tackles", "Tackles", "TKL", 0, "tkl"},
	{"Defense", "sacks", "Sacks", "SACK", 1, "sacks"},
	{"Defense", "interceptions", "Interceptions", "INT", 0, "INT"},
	{"Defense", "tackles_for_loss", "For loss", "TFL", 1, ""},
	{"Defense", "pass_breakups", "Breakups", "PBU", 0, ""},

	{"Per game", "points_per_game", "Points", "PTS", 1, "ppg"},
	{"Per game", "rebounds_per_game", "Rebounds", "REB", 1, "rpg"},
	{"Per game", "assists_per_game", "Assists", "AST", 1, ""},
	{"Per game", "field_goal_percentage", "Field goal %", "FG%", 1, ""},

	{"Batting", "batting_average", "Average", "AVG", battingAverageDecimals, "AVG"},
	{"Batting", "home_runs", "Home runs", "HR", 0, "HR"},
	{"Batting", "runs_batted_in", "RBI", "RBI", 0, ""},
	{"Batting", "stolen_bases", "Steals", "SB", 0, ""},

	{"Pitching", "earned_run_average", "ERA", "ERA", 2, "ERA"},
	{"Pitching", "strikeouts", "Strikeouts", "K", 0, "K"},
	{"Pitching", "wins", "Wins", "W", 0, ""},
	{"Pitching", "innings_pitched", "Innings", "IP", 1, ""},

	{"Attack", "kills", "Kills", "K", 0, "kills"},
	{"Attack", "hitting_percentage", "Hitting %", "PCT", battingAverageDecimals, "hitting"},
	{"Attack", "blocks", "Blocks", "BLK", 0, ""},

	{"Ball control", "set_assists", "Assists", "AST", 0, "ast"},
	{"Ball control", "digs", "Digs", "DIG", 0, "digs"},
	{"Ball control", "aces", "Aces", "ACE", 0, ""},

	{"Goalkeeping", "saves", "Saves", "SV", 0, "saves"},
	{"Goalkeeping", "shutouts", "Shutouts", "SHO", 0, ""},
	{"Goalkeeping", "goals_against_average", "Goals against", "GAA", 2, "GAA"},

	{"Scoring", "goals", "Goals", "G", 0, "G"},
	{"Scoring", "assists", "Assists", "A", 0, "A"},
	{"Scoring", "shots", "Shots", "SH", 0, ""},

	{appearancesCategory, gamesPlayedID, "Games", "GP", 0, "GP"},
	{appearancesCategory, "games_started", "Starts", "GS", 0, "GS"},
	{appearancesCategory, "snaps", "Snaps", "SNAP", 0, ""},
	{appearancesCategory, "minutes", "Minutes", "MIN", 0, ""},
}

// primaryStatCategories names the first category, by position name, where the catalog's order would be wrong.
var primaryStatCategories = map[string]string{
	"Running Back": "Rushing", "Wide Receiver": "Receiving", "Tight End": "Receiving", "Kicker": "Kicking", "Punter": "Punting",
	"Pitcher": "Pitching", "Right-Handed Pitcher": "Pitching", "Left-Handed Pitcher": "Pitching",
	"Setter": "Ball control", "Libero": "Ball control", "Defensive Specialist": "Ball control",
}

// listStatDefinitions returns the definitions of the IDs in display order, with custom statistics before appearances.
func listStatDefinitions(statIDs []string) []statDefinition {
	var catalogued, custom, appearances []statDefinition
	for _, definition := range statCatalog {
		switch {
		case !slices.Contains(statIDs, definition.id):
		case definition.category == appearancesCategory:
			appearances = append(appearances, definition)
		default:
			catalogued = append(catalogued, definition)
		}
	}
	for _, statID := range slices.Compact(slices.Sorted(slices.Values(statIDs))) {
		if match := customStatPattern.FindStringSubmatch(statID); match != nil {
			custom = append(custom, statDefinition{category: customStatCategory, id: statID, label: match[1], abbreviation: match[2], summaryUnit: match[2]})
		}
	}
	return slices.Concat(catalogued, custom, appearances)
}

func (d statDefinition) getMaxDecimalCount() int {
	if d.category == customStatCategory {
		return maxCustomDecimalCount
	}
	return d.decimalCount
}

func (d statDefinition) isPercentage() bool {
	return strings.HasSuffix(d.abbreviation, "%")
}

// formatValue returns text such as "1,234", "18.0" or ".312".
func (d statDefinition) formatValue(value float64) string {
	decimal := number.Decimal(value, number.MinFractionDigits(d.decimalCount), number.MaxFractionDigits(d.getMaxDecimalCount()))
	text := message.NewPrinter(language.AmericanEnglish).Sprint(decimal)
	if d.decimalCount == battingAverageDecimals && value > -1 && value < 1 {
		return strings.Replace(text, "0.", ".", 1)
	}
	return text
}
