package sample

import "redcrest/server/internal/sports"

const (
	maxChartedDepth       = 3
	maxPlayingDepth       = 6
	currentSeasonProgress = 0.46
	// Months from August to the start of a season.
	winterMonthOffset = 3
	springMonthOffset = 6
)

type statValues = map[string]float64

// starterStats is a typical full season of a starter.
type starterStats struct {
	// gameCount is set for a position that does not play every game.
	gameCount              int
	totals, perGame, rates statValues
}

// positionGroup deals its jersey numbers to chartPositions in turn, starters first.
type positionGroup struct {
	unit, position, chartPositions, numbers string
	// weightPounds is zero for a team that lists no weights.
	heightInches, weightPounds int
	stats                      starterStats
}

type teamPlan struct {
	sportID          string
	firstNames       []string
	gameCount        int
	startMonthOffset int
	// depthFalloff is the exponent by which production drops with depth.
	depthFalloff float64
	groups       []positionGroup
}

var featuredPlayer = sports.Player{
	ID: "marcus-oyelaran", SportID: "football", Name: "Marcus Oyelaran", Number: "11", Position: "WR", ClassYear: "Junior",
	HeightInches: new(74), WeightPounds: new(198), Hometown: "Marietta, GA", OnRoster: true,
	Bio: "A team captain and second-team all-conference pick last fall, with a catch in 24 straight games. " +
		"Won a state title in the 200 meters, and studies mechanical engineering.",
}

// featuredPlayerStats starts with the current season.
var featuredPlayerStats = []statValues{
	{"games_played": 6, "receptions": 41, "receiving_yards": 612, "receiving_touchdowns": 7},
	{"games_played": 13, "receptions": 55, "receiving_yards": 741, "receiving_touchdowns": 5},
	{"games_played": 11, "receptions": 22, "receiving_yards": 288, "receiving_touchdowns": 2},
}

var (
	quarterbackStats = starterStats{
		totals: statValues{"passing_yards": 3700, "passing_touchdowns": 32, "interceptions_thrown": 8, "carries": 80, "rushing_yards": 310, "rushing_touchdowns": 4},
		rates:  statValues{"completion_percentage": 65},
	}
	runningBackStats = starterStats{
		totals: statValues{"carries": 215, "rushing_yards": 1160, "rushing_touchdowns": 12, "receptions": 22, "receiving_yards": 175, "receiving_touchdowns": 1},
	}
	receiverStats      = starterStats{totals: statValues{"receptions": 46, "receiving_yards": 590, "receiving_touchdowns": 5}}
	linemanStats       = starterStats{totals: statValues{"games_started": 14, "snaps": 840}}
	passRusherStats    = starterStats{totals: statValues{"tackles": 42, "sacks": 6, "tackles_for_loss": 10}}
	linebackerStats    = starterStats{totals: statValues{"tackles": 88, "sacks": 3, "tackles_for_loss": 8}}
	defensiveBackStats = starterStats{totals: statValues{"tackles": 54, "interceptions": 3, "pass_breakups": 9}}
	kickerStats        = starterStats{totals: statValues{"field_goals": 19, "field_goal_attempts": 23}, rates: statValues{"longest_field_goal": 49}}
	punterStats        = starterStats{totals: statValues{"punts": 52}, rates: statValues{"yards_per_punt": 43.5, "longest_punt": 61}}

	guardStats = starterStats{
		perGame: statValues{"points_per_game": 13.4, "rebounds_per_game": 3.6, "assists_per_game": 3.8},
		rates:   statValues{"field_goal_percentage": 44},
	}
	frontcourtStats = starterStats{
		perGame: statValues{"points_per_game": 10.8, "rebounds_per_game": 7.1, "assists_per_game": 1.4},
		rates:   statValues{"field_goal_percentage": 52},
	}

	batterStats  = starterStats{totals: statValues{"home_runs": 9, "runs_batted_in": 42, "stolen_bases": 8}, rates: statValues{"batting_average": 0.298}}
	pitcherStats = starterStats{gameCount: 16, totals: statValues{"strikeouts": 84, "wins": 7, "innings_pitched": 76}, rates: statValues{"earned_run_average": 3.84}}

	hitterStats = starterStats{totals: statValues{"kills": 330, "blocks": 44, "digs": 190, "aces": 22}, rates: statValues{"hitting_percentage": 0.262}}
	middleStats = starterStats{totals: statValues{"kills": 205, "blocks": 118}, rates: statValues{"hitting_percentage": 0.345}}
	setterStats = starterStats{totals: statValues{"set_assists": 1080, "digs": 250, "aces": 28}}
	liberoStats = starterStats{totals: statValues{"set_assists": 110, "digs": 460, "aces": 24}}

	goalkeeperStats = starterStats{totals: statValues{"saves": 68, "shutouts": 8}, rates: statValues{"goals_against_average": 0.96}}
	defenderStats   = starterStats{totals: statValues{"goals": 1, "assists": 3, "shots": 10, "games_started": 20, "minutes": 1560}}
	midfielderStats = starterStats{totals: statValues{"goals": 4, "assists": 6, "shots": 30}}
	strikerStats    = starterStats{totals: statValues{"goals": 9, "assists": 4, "shots": 52}}
)

var teamPlans = []teamPlan{
	{sportID: "football", firstNames: mensFirstNames, gameCount: 13, depthFalloff: 1.8, groups: []positionGroup{
		{"Offense", "QB", "QB", "7 12 15 16 18", 75, 214, quarterbackStats},
		{"Offense", "RB", "RB", "22 5 26 28 32 34 36", 71, 208, runningBackStats},
		{"Offense", "WR", "X Z SLOT", "11 0 3 8 13 17 19 80 81 82 83 86 89", 73, 192, receiverStats},
		{"Offense", "TE", "TE", "87 84 85 88 44 46", 77, 248, receiverStats},
		{"Offense", "OL", "LT LG C RG RT", "72 65 55 68 77 70 61 52 64 74 71 60 56 66 79 73 75 78", 77, 308, linemanStats},
		{"Defense", "DL", "DE DT NT EDGE", "9 95 99 4 90 92 98 41 91 93 97 47 94 96 58 59", 76, 278, passRusherStats},
		{"Defense", "LB", "WLB MLB", "10 33 6 40 42 43 45 48 50 51 53 54", 74, 230, linebackerStats},
		{"Defense", "CB", "LCB RCB NB", "1 2 21 7 14 20 23 25 29 35 37", 72, 186, defensiveBackStats},
		{"Defense", "S", "FS SS", "24 3 12 27 30 31 38 39 17", 73, 200, defensiveBackStats},
		{"Special teams", "K", "K", "39 49 96", 71, 184, kickerStats},
		{"Special teams", "P", "P", "37 94", 74, 202, punterStats},
		{"Special teams", "LS", "LS", "57 62", 73, 228, starterStats{totals: statValues{"snaps": 130}}},
	}},
	{sportID: "mens-basketball", firstNames: mensFirstNames, gameCount: 33, startMonthOffset: winterMonthOffset, depthFalloff: 1.5, groups: []positionGroup{
		{"Backcourt", "G", "PG SG", "0 3 1 5 10 12 14", 75, 188, guardStats},
		{"Frontcourt", "F", "SF PF", "23 21 4 15 24 32", 80, 222, frontcourtStats},
		{"Frontcourt", "C", "C", "00 44", 83, 248, frontcourtStats},
	}},
	{sportID: "womens-basketball", firstNames: womensFirstNames, gameCount: 32, startMonthOffset: winterMonthOffset, depthFalloff: 1.5, groups: []positionGroup{
		{"Backcourt", "G", "PG SG", "2 11 0 4 10 13 20", 69, 0, guardStats},
		{"Frontcourt", "F", "SF PF", "22 24 5 15 31 33", 73, 0, frontcourtStats},
		{"Frontcourt", "C", "C", "34 50", 76, 0, frontcourtStats},
	}},
	{sportID: "baseball", firstNames: mensFirstNames, gameCount: 56, startMonthOffset: springMonthOffset, depthFalloff: 1.2, groups: []positionGroup{
		{"Lineup", "C", "C", "8 20 35", 72, 205, batterStats},
		{"Lineup", "INF", "1B 2B 3B SS", "25 4 13 2 30 6 15 1 10", 73, 194, batterStats},
		{"Lineup", "OF", "LF CF RF DH", "9 3 24 44 5 7 14", 73, 196, batterStats},
		{"Pitching", "RHP", "SP", "18 21 27 31 33 36 38 40 45", 75, 208, pitcherStats},
		{"Pitching", "LHP", "RP", "17 22 28 29 34 47", 74, 198, pitcherStats},
	}},
	{sportID: "volleyball", firstNames: womensFirstNames, gameCount: 30, depthFalloff: 1.8, groups: []positionGroup{
		{"Front row", "OH", "OH", "9 14 6 17 21", 73, 0, hitterStats},
		{"Front row", "MB", "MB", "12 15 18 22", 75, 0, middleStats},
		{"Front row", "OPP", "OPP", "10 19", 74, 0, hitterStats},
		{"Back row", "S", "S", "4 8 13", 70, 0, setterStats},
		{"Back row", "L", "L DS", "1 2 3 5", 66, 0, liberoStats},
	}},
	{sportID: "soccer", firstNames: womensFirstNames, gameCount: 20, depthFalloff: 1.6, groups: []positionGroup{
		{"Defense", "GK", "GK", "1 0 00", 70, 0, goalkeeperStats},
		{"Defense", "D", "LB LCB RCB RB", "3 4 5 2 12 15 20 22 26", 67, 0, defenderStats},
		{"Midfield", "M", "DM CM AM", "6 8 10 14 16 18 21 23 25", 66, 0, midfielderStats},
		{"Attack", "F", "LW ST RW", "11 9 7 13 17 19 24", 66, 0, strikerStats},
	}},
}
