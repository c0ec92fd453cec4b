package sample

import (
	"fmt"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sports"
)

const (
	firstNationalWeek = -3
	lastNationalWeek  = 7
	// minKickoffLeadTime leaves time to make picks and follow games after the season loads.
	minKickoffLeadTime = 2 * time.Hour
)

var (
	kickoffTimes   = [][2]int{{12, 0}, {12, 30}, {15, 30}, {16, 0}, {19, 0}, {19, 30}, {20, 0}}
	footballScores = []int{10, 13, 14, 17, 20, 21, 24, 27, 28, 31, 35, 42}
)

func (s *season) buildFootballGames() []sports.Game {
	tonight := s.app.Clock.TimeOn(s.today, 19, 0)
	games := append(s.buildUniversityFootballGames(),
		buildScheduledGame("football-other", sports.FootballID, "Pine State", "Bayou", s.pickKickoffThisWeek(tonight)))
	for weekOffset := firstNationalWeek; weekOffset <= lastNationalWeek; weekOffset++ {
		games = append(games, s.buildNationalGames(weekOffset)...)
	}
	return games
}

func (s *season) buildUniversityFootballGames() []sports.Game {
	buildGame := func(name, awayName, homeName string, weekOffset, hour, minute int) sports.Game {
		return buildScheduledGame("football-"+name, sports.FootballID, awayName, homeName, s.getSaturdayTime(weekOffset, hour, minute))
	}
	live := buildScheduledGame("football-live", sports.FootballID, "Lakeview", universityName, s.now.Add(-2*time.Hour).Truncate(30*time.Minute))
	live.StartedAt = new(live.StartAt)
	live.GameState = sports.GameState{
		Status: apitypes.GameStatusLive, AwayScore: 17, HomeScore: 24, Period: "Q3", Clock: "8:42", Down: 2, Distance: 6, Possession: "home",
	}
	withoutTime := buildGame("tba", "Harbor", universityName, 2, 0, 0)
	withoutTime.IsTimeTBA, withoutTime.Broadcast = true, ""
	postponed := buildGame("postponed", universityName, "Pine State", 3, 15, 30)
	postponed.Status = apitypes.GameStatusPostponed
	canceled := buildGame("canceled", "East Sound", universityName, -7, 19, 0)
	canceled.Status = apitypes.GameStatusCanceled

	return []sports.Game{
		live,
		buildGame("next", universityName, "Granite Tech", 1, 12, 0),
		withoutTime,
		postponed,
		buildGame("twin-rivers", "Twin Rivers", universityName, 4, 15, 30),
		buildGame("bayou", "Bayou", universityName, 5, 19, 30),
		setFinalScore(buildGame("last", universityName, "Mesa", -1, 15, 30), 38, 20),
		setFinalScore(buildGame("northport", "Northport", universityName, -2, 12, 0), 13, 27),
		setFinalScore(buildGame("millbrook", "Millbrook", universityName, -3, 19, 0), 10, 45),
		setFinalScore(buildGame("ironwood", universityName, "Ironwood", -4, 19, 30), 24, 27),
		setFinalScore(buildGame("larkspur", "Larkspur", universityName, -5, 15, 30), 21, 31),
		setFinalScore(buildGame("sagebrush", "Sagebrush", universityName, -6, 12, 0), 14, 34),
		canceled,
	}
}

// buildNationalGames pairs ranked schools from outside the university's conference.
func (s *season) buildNationalGames(weekOffset int) []sports.Game {
	candidates := slices.DeleteFunc(slices.Clone(schools), func(c school) bool { return c.conference == universityConference })
	order := s.random.Perm(len(candidates))
	games := make([]sports.Game, len(kickoffTimes))
	for index, kickoff := range kickoffTimes {
		awayIndex, homeIndex := order[2*index], order[2*index+1]
		startAt := s.getSaturdayTime(weekOffset, kickoff[0], kickoff[1])
		if weekOffset == 0 {
			startAt = s.pickKickoffThisWeek(startAt, startAt.AddDate(0, 0, 1))
		}
		gameID := fmt.Sprintf("football-week-%d-%d", currentPollWeek+weekOffset, index+1)
		games[index] = buildScheduledGame(gameID, sports.FootballID, candidates[awayIndex].name, candidates[homeIndex].name, startAt)
		if weekOffset < 0 {
			half := len(footballScores) / 2
			awayScore, homeScore := footballScores[s.random.IntN(half)], footballScores[half+s.random.IntN(half)]
			// The higher-ranked school wins.
			if awayIndex < homeIndex {
				awayScore, homeScore = homeScore, awayScore
			}
			games[index] = setFinalScore(games[index], awayScore, homeScore)
		}
	}
	return games
}

func (s *season) getSaturdayTime(weekOffset, hour, minute int) time.Time {
	return s.app.Clock.TimeOn(s.today.WeekStart().AddDays(7*weekOffset+5), hour, minute)
}

// pickKickoffThisWeek returns the first candidate that is far enough ahead, or else a time before the week ends.
func (s *season) pickKickoffThisWeek(candidates ...time.Time) time.Time {
	earliest := s.now.Add(minKickoffLeadTime)
	if index := slices.IndexFunc(candidates, earliest.Before); index >= 0 {
		return candidates[index]
	}
	weekEnd := s.app.Clock.StartOf(s.today.WeekStart().AddDays(7)).Add(-time.Second)
	return slices.MinFunc([]time.Time{earliest.Round(30 * time.Minute), weekEnd}, time.Time.Compare)
}
