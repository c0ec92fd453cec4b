package sample

import (
	"slices"
	"strings"

	"redcrest/server/internal/sports"
)

const (
	universityName       = "Cardinals"
	universityConference = "Heartland"
	currentPollWeek      = 7
	rankedSchoolCount    = 25
)

type school struct {
	name, abbreviation, color, conference string
	// These count football losses, out of six games and three conference games.
	losses, conferenceLosses int
}

// schools is in the order of the current AP poll. The last five are unranked.
var schools = []school{
	{"Ironwood", "IW", "#7A3E1D", "Frontier", 0, 0},
	{"Silver Lake", "SL", "#52657F", "Seaboard", 0, 0},
	{"Copper Ridge", "CR", "#B4541A", "Frontier", 0, 0},
	{"Kingsbridge", "KB", "#3B2F9E", "Seaboard", 0, 0},
	{"Prairie A&M", "PA", "#6E1A3A", "Frontier", 0, 0},
	{"Tidewater Tech", "TT", "#0B6B8A", "Seaboard", 1, 0},
	{"Pine State", "PS", "#15734A", universityConference, 1, 1},
	{"Summit Valley", "SV", "#2456A6", "Frontier", 1, 1},
	{"Cape Marlow", "CM", "#0F766E", "Seaboard", 1, 1},
	{"High Desert", "HD", "#A3620A", "Frontier", 1, 1},
	{"Fort Alder", "FA", "#4A5D23", "Seaboard", 1, 1},
	{universityName, "CARD", "#C8102E", universityConference, 1, 0},
	{"Stonefield", "SF", "#5B5F69", "Frontier", 1, 1},
	{"Bayou", "BU", "#5B2A91", universityConference, 1, 1},
	{"Westmarch", "WM", "#8C1D5B", "Seaboard", 1, 1},
	{"Glacier State", "GS", "#2A7AB8", "Frontier", 1, 1},
	{"Oak Hollow", "OH", "#2F6B2F", "Seaboard", 1, 1},
	{"Granite Tech", "GT", "#A87A12", universityConference, 2, 1},
	{"Red Canyon", "RC", "#A63A24", "Frontier", 2, 2},
	{"Port Ellery", "PE", "#1D3A70", "Seaboard", 2, 2},
	{"Sagebrush", "SB", "#5E7355", "Frontier", 2, 2},
	{"Bellhaven Tech", "BT", "#7446B8", "Seaboard", 2, 2},
	{"Twin Rivers", "TR", "#13708F", universityConference, 2, 2},
	{"Larkspur", "LS", "#4F46B5", "Frontier", 2, 2},
	{"East Sound", "ES", "#0E6655", "Seaboard", 2, 2},
	{"Lakeview", "LK", "#1F4FB0", universityConference, 2, 1},
	{"Harbor", "HB", "#0E7490", universityConference, 3, 2},
	{"Mesa", "MS", "#C2500F", universityConference, 3, 2},
	{"Northport", "NP", "#3A4663", universityConference, 4, 2},
	{"Millbrook", "MB", "#8A6410", universityConference, 5, 3},
}

func getSchoolID(name string) string {
	return strings.NewReplacer(" ", "-", "&", "").Replace(strings.ToLower(name))
}

func (c school) buildTeam() sports.Team {
	return sports.Team{ID: getSchoolID(c.name), Name: c.name, Abbreviation: c.abbreviation, Color: c.color, IsUniversity: c.name == universityName}
}

func (c school) buildFootballStanding() sports.Standing {
	return sports.Standing{
		SportID: sports.FootballID, TeamID: getSchoolID(c.name), Conference: c.conference,
		Wins: 6 - c.losses, Losses: c.losses, ConfWins: 3 - c.conferenceLosses, ConfLosses: c.conferenceLosses,
	}
}

func listConferenceOpponents() []school {
	return slices.DeleteFunc(slices.Clone(schools), func(c school) bool { return c.conference != universityConference || c.name == universityName })
}

func (s *season) buildRankings() []sports.Ranking {
	coachesOrder := s.shuffleNeighbors(schools, 2)
	return slices.Concat(
		s.buildPollWeek("ap", currentPollWeek, schools),
		s.buildPollWeek("ap", currentPollWeek-1, s.shuffleNeighbors(schools, 5)),
		s.buildPollWeek("coaches", currentPollWeek, coachesOrder),
		s.buildPollWeek("coaches", currentPollWeek-1, s.shuffleNeighbors(coachesOrder, 5)),
	)
}

// shuffleNeighbors keeps the leader, and shuffles the other schools within groups of groupSize.
func (s *season) shuffleNeighbors(order []school, groupSize int) []school {
	shuffled := slices.Clone(order)
	for group := range slices.Chunk(shuffled[1:], groupSize) {
		s.random.Shuffle(len(group), func(first, second int) { group[first], group[second] = group[second], group[first] })
	}
	return shuffled
}

func (s *season) buildPollWeek(poll string, week int, order []school) []sports.Ranking {
	pollWeek := sports.PollWeek{SportID: sports.FootballID, Poll: poll, Season: s.app.Clock.StartOf(s.today.SeasonStart()).Year(), Week: week}
	rankings := make([]sports.Ranking, rankedSchoolCount)
	for index, ranked := range order[:rankedSchoolCount] {
		record := sports.FormatRecord(week-1-ranked.losses, ranked.losses, 0)
		rankings[index] = sports.Ranking{PollWeek: pollWeek, TeamID: getSchoolID(ranked.name), Rank: index + 1, Record: record}
	}
	return rankings
}
