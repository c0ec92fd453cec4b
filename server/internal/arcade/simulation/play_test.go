package simulation_test

import (
	"strconv"
	"strings"
	"time"

	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

const questionCount, optionCount = 5, 4

type solution struct{ CorrectOptionIndex int }

// dailyGames holds the answers of a day's games.
type dailyGames struct {
	date             string
	trivia, showdown []solution
	word, playerID   string
}

func (s *simulation) loadDailyGames() dailyGames {
	s.staff.Get("/arcade").RequireSuccess()
	date := s.getTime(s.dayIndex, 0, 0).Format(time.DateOnly)
	return dailyGames{
		date:     date,
		trivia:   arcadetest.ReadAnswer[[]solution](s.t, s.server, "trivia-"+date),
		showdown: arcadetest.ReadAnswer[[]solution](s.t, s.server, "showdown-"+date),
		word:     arcadetest.ReadAnswer[struct{ Word string }](s.t, s.server, "word-"+date).Word,
		playerID: arcadetest.ReadAnswer[struct{ Player struct{ ID string } }](s.t, s.server, "nameplayer-"+date).Player.ID,
	}
}

func (g dailyGames) buildPath(kind, collection string) string {
	return "/arcade/" + kind + "/" + kind + "-" + g.date + "/" + collection
}

// recordMove requires that the server accepted the move.
func (s *simulation) recordMove(response *servertest.Response, sent move) {
	response.RequireSuccess()
	sent.dayIndex, sent.sentAt = s.dayIndex, s.server.Clock.Now()
	s.record.moves = append(s.record.moves, sent)
}

// playSession has each fan play one game, so that a streak often depends on a single move.
func (s *simulation) playSession(fans []*servertest.Client, games dailyGames) {
	for _, fan := range fans {
		s.server.FakeClock.Advance(time.Duration(s.random.IntN(3)) * time.Second)
		switch gameIndex := s.random.IntN(8); {
		case gameIndex == 0:
			s.answerTrivia(fan, games)
		case gameIndex == 1:
			wrongWords := []string{"about", "other", "which", "their", "would", "these"}
			s.sendGuesses(fan, "word", games.buildPath("word", "guesses"), "guess", games.word, wrongWords)
		case gameIndex == 2:
			s.sendGuesses(fan, "nameplayer", games.buildPath("nameplayer", "guesses"), "playerId", games.playerID, s.playerIDs[:3])
		case gameIndex == 3:
			s.pickWinners(fan)
		case gameIndex == 4 && s.dayIndex < predictionLockDayIndex:
			s.answerPrediction(fan)
		default:
			response := fan.Post(games.buildPath("poll", "votes"), servertest.Body{"optionIndex": s.random.IntN(2)})
			s.recordMove(response, move{fan: fan, kind: "poll", paysAtOnce: true})
		}
	}
}

func (s *simulation) chooseOption(question solution) int {
	if s.random.IntN(2) == 0 {
		return question.CorrectOptionIndex
	}
	return (question.CorrectOptionIndex + s.random.IntN(optionCount)) % optionCount
}

func (s *simulation) answerTrivia(fan *servertest.Client, games dailyGames) {
	for index, question := range games.trivia[:1+s.random.IntN(questionCount)] {
		optionIndex := s.chooseOption(question)
		response := fan.Post(games.buildPath("trivia", "answers"), servertest.Body{"questionIndex": index, "optionIndex": optionIndex})
		s.recordMove(response, move{fan: fan, kind: "trivia", paysAtOnce: optionIndex == question.CorrectOptionIndex})
	}
}

// sendGuesses sends the planned guesses, any of which may be replaced by the answer, until one is right.
func (s *simulation) sendGuesses(fan *servertest.Client, kind, path, fieldName, answer string, plannedGuesses []string) {
	for _, guess := range plannedGuesses {
		if s.random.IntN(3) == 0 {
			guess = answer
		}
		isSolved := strings.EqualFold(guess, answer)
		s.recordMove(fan.Post(path, servertest.Body{fieldName: guess}), move{fan: fan, kind: kind, paysAtOnce: isSolved})
		if isSolved {
			return
		}
	}
}

func (s *simulation) pickWinners(fan *servertest.Client) {
	for _, game := range s.games {
		if s.isOpenForPicks(game) && s.random.IntN(4) > 0 {
			matchupID, teamID := s.getMatchupID(game), []string{homeTeamID, awayTeamID}[s.random.IntN(2)]
			response := fan.Put("/arcade/pickem/"+matchupID+"/pick", servertest.Body{"teamId": teamID})
			s.recordMove(response, move{fan: fan, kind: "pickem", contest: matchupID, choice: teamID})
		}
	}
}

func (s *simulation) answerPrediction(fan *servertest.Client) {
	predictionID, optionIndex := s.predictionIDs[s.random.IntN(len(s.predictionIDs))], s.random.IntN(2)
	response := fan.Put("/arcade/predictions/"+predictionID+"/answer", servertest.Body{"optionIndex": optionIndex, "revision": 1})
	s.recordMove(response, move{fan: fan, kind: "prediction", contest: predictionID, choice: strconv.Itoa(optionIndex)})
}

// playShowdowns pairs two fans, by challenge on odd days. Every third day another fan gets no opponent.
func (s *simulation) playShowdowns(games dailyGames) {
	path, order := "/arcade/showdown/matches/showdown-"+games.date, s.random.Perm(fanCount)
	first, second, third := s.fans[order[0]], s.fans[order[1]], s.fans[order[2]]
	if s.dayIndex%2 == 1 {
		first.Post(path+"/challenges", servertest.Body{"handle": second.Handle}).RequireSuccess()
		second.Post(path+"/challenges/"+first.UserID.String()+"/accept", nil).RequireSuccess()
	} else {
		first.Post(path+"/quick-match", nil).RequireSuccess()
		second.Post(path+"/quick-match", nil).RequireSuccess()
	}
	s.playMatch(path, games.showdown, first, second)
	if s.dayIndex%3 == 0 {
		third.Post(path+"/quick-match", nil).RequireSuccess()
		s.playMatch(path, games.showdown, third)
	}
}

func (s *simulation) playMatch(path string, questions []solution, fans ...*servertest.Client) {
	played := match{dayIndex: s.dayIndex, closesAt: s.getTime(s.dayIndex+1, 0, 0)}
	answerCounts := []int{0, 2, questionCount, questionCount, questionCount, questionCount}
	for sideIndex, fan := range fans {
		side := matchSide{fan: fan, answerCount: answerCounts[s.random.IntN(len(answerCounts))]}
		for index, question := range questions[:side.answerCount] {
			optionIndex, answerTime := s.chooseOption(question), time.Duration(2+s.random.IntN(2))*time.Second
			fan.Post(path+"/timers", servertest.Body{"questionIndex": index}).RequireSuccess()
			s.server.FakeClock.Advance(answerTime)
			response := fan.Post(path+"/answers", servertest.Body{"questionIndex": index, "optionIndex": optionIndex})
			s.recordMove(response, move{fan: fan, kind: "showdown"})
			side.answerTime += answerTime
			if optionIndex == question.CorrectOptionIndex {
				side.correctCount++
			}
		}
		played.sides[sideIndex] = side
	}
	played.lastAnswerAt = s.server.Clock.Now()
	s.record.matches = append(s.record.matches, played)
}
