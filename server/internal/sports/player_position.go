package sports

import (
	"cmp"
	"strings"

	"redcrest/server/internal/sliceutil"
)

var basketballPositionNames = map[string]string{
	"G": "Guard", "PG": "Point Guard", "SG": "Shooting Guard",
	"F": "Forward", "SF": "Small Forward", "PF": "Power Forward", "C": "Center",
}

var positionNamesBySportID = map[string]map[string]string{
	"football": {
		"QB": "Quarterback", "RB": "Running Back", "FB": "Fullback", "WR": "Wide Receiver", "TE": "Tight End",
		"X": "Split End", "Z": "Flanker", "SLOT": "Slot Receiver",
		"OL": "Offensive Lineman", "OT": "Offensive Tackle", "OG": "Offensive Guard", "C": "Center",
		"LT": "Left Tackle", "LG": "Left Guard", "RG": "Right Guard", "RT": "Right Tackle",
		"DL": "Defensive Lineman", "DE": "Defensive End", "DT": "Defensive Tackle", "NT": "Nose Tackle", "EDGE": "Edge Rusher",
		"LB": "Linebacker", "MLB": "Middle Linebacker", "WLB": "Weakside Linebacker", "SLB": "Strongside Linebacker",
		"ILB": "Inside Linebacker", "OLB": "Outside Linebacker",
		"DB": "Defensive Back", "CB": "Cornerback", "LCB": "Left Cornerback", "RCB": "Right Cornerback", "NB": "Nickelback",
		"S": "Safety", "FS": "Free Safety", "SS": "Strong Safety",
		"K": "Kicker", "PK": "Kicker", "P": "Punter", "LS": "Long Snapper", "KR": "Kick Returner", "PR": "Punt Returner",
	},
	"mens-basketball":   basketballPositionNames,
	"womens-basketball": basketballPositionNames,
	"baseball": {
		"P": "Pitcher", "RHP": "Right-Handed Pitcher", "LHP": "Left-Handed Pitcher", "SP": "Starting Pitcher", "RP": "Relief Pitcher",
		"C": "Catcher", "1B": "First Baseman", "2B": "Second Baseman", "3B": "Third Baseman", "SS": "Shortstop", "INF": "Infielder",
		"OF": "Outfielder", "LF": "Left Fielder", "CF": "Center Fielder", "RF": "Right Fielder",
		"DH": "Designated Hitter", "UTL": "Utility Player",
	},
	"volleyball": {
		"S": "Setter", "OH": "Outside Hitter", "MB": "Middle Blocker", "OPP": "Opposite Hitter", "RS": "Right Side Hitter",
		"L": "Libero", "DS": "Defensive Specialist",
	},
	"soccer": {
		"GK": "Goalkeeper", "D": "Defender", "M": "Midfielder", "MF": "Midfielder", "F": "Forward",
		"LB": "Left Back", "CB": "Center Back", "LCB": "Left Center Back", "RCB": "Right Center Back", "RB": "Right Back",
		"DM": "Defensive Midfielder", "CM": "Central Midfielder", "AM": "Attacking Midfielder",
		"LW": "Left Winger", "ST": "Striker", "RW": "Right Winger",
	},
}

// GetPositionName expands an abbreviation such as "WR" or "G/F". Other text is returned as it is.
func GetPositionName(sportID, position string) string {
	names := sliceutil.Map(strings.Split(position, "/"), func(abbreviation string) string {
		return cmp.Or(positionNamesBySportID[sportID][strings.ToUpper(strings.TrimSpace(abbreviation))], abbreviation)
	})
	return strings.Join(names, "/")
}
