package sample

import (
	"fmt"

	"redcrest/server/internal/sports"
)

const upcomingSportGameCount = 8

// sportPlan describes the university's season in a sport other than football.
type sportPlan struct {
	sportID                          string
	nextDayOffset, dayInterval, hour int
	// results holds the university's score and the opponent's, oldest first.
	results [][2]int
}

var sportPlans = []sportPlan{
	{"mens-basketball", 2, 4, 19, [][2]int{{84, 61}, {77, 70}, {68, 72}, {91, 66}, {73, 71}, {80, 64}, {65, 69}, {78, 74}}},
	{"womens-basketball", 3, 4, 18, [][2]int{{79, 52}, {71, 63}, {88, 59}, {66, 64}, {58, 67}, {74, 60}, {82, 70}, {69, 55}}},
	{"baseball", 4, 3, 14, [][2]int{{7, 2}, {3, 5}, {11, 4}, {6, 5}, {2, 8}, {4, 1}, {9, 3}, {0, 2}, {5, 4}}},
	{"volleyball", 1, 4, 18, [][2]int{{3, 0}, {3, 1}, {2, 3}, {3, 0}, {3, 2}, {3, 1}, {1, 3}, {3, 0}}},
	{"soccer", 2, 5, 13, [][2]int{{2, 0}, {1, 1}, {3, 1}, {0, 1}, {2, 1}, {0, 0}, {4, 2}}},
}

func (s *season) buildSportGames(plan sportPlan) []sports.Game {
	opponents := listConferenceOpponents()
	order := s.random.Perm(len(opponents))
	games := make([]sports.Game, len(plan.results)+upcomingSportGameCount)
	for index := range games {
		dayOffset := (index - len(plan.results)) * plan.dayInterval
		if dayOffset >= 0 {
			dayOffset += plan.nextDayOffset
		}
		names := [2]string{universityName, opponents[order[index%len(order)]].name}
		homeIndex, awayIndex := index%2, 1-index%2
		startAt := s.app.Clock.TimeOn(s.today.AddDays(dayOffset), plan.hour, 0)
		games[index] = buildScheduledGame(fmt.Sprintf("%s-%d", plan.sportID, index+1), plan.sportID, names[awayIndex], names[homeIndex], startAt)
		if index < len(plan.results) {
			games[index] = setFinalScore(games[index], plan.results[index][awayIndex], plan.results[index][homeIndex])
		}
	}
	return games
}

// buildSportStandings counts the university's record from its games, which are all in the conference.
func (s *season) buildSportStandings(plan sportPlan) []sports.Standing {
	own := sports.Standing{TeamID: getSchoolID(universityName)}
	for _, scores := range plan.results {
		switch {
		case scores[0] > scores[1]:
			own.Wins++
		case scores[0] < scores[1]:
			own.Losses++
		default:
			own.Ties++
		}
	}
	own.ConfWins, own.ConfLosses, own.ConfTies = own.Wins, own.Losses, own.Ties
	standings := []sports.Standing{own}
	for _, opponent := range listConferenceOpponents() {
		wins := 1 + s.random.IntN(len(plan.results)-2)
		losses := len(plan.results) - wins
		standings = append(standings, sports.Standing{
			TeamID: getSchoolID(opponent.name), Wins: wins + s.random.IntN(2), Losses: losses + s.random.IntN(2), ConfWins: wins, ConfLosses: losses,
		})
	}
	for index := range standings {
		standings[index].SportID, standings[index].Conference = plan.sportID, universityConference
	}
	return standings
}
