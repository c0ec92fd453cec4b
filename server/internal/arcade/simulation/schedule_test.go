package simulation_test

import (
	"fmt"
	"strconv"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

const (
	homeTeamID, awayTeamID = "cardinals", "lakeview"
	gameStartHour          = 19
	tieDayIndex            = 20
	predictionLockDayIndex = 18
)

type scheduledGame struct {
	id          string
	dayIndex    int
	isCalledOff bool
	// homeMargin is the home team's final lead.
	homeMargin int
}

func (s *simulation) createSchedule() {
	for index, dayIndex := range []int{2, 4, 6, 9, 12, 13, 16, 18, 20, 23, 26, 27, 29} {
		game := &scheduledGame{id: fmt.Sprint("game-", index), dayIndex: dayIndex}
		sportstest.CreateGame(s.t, s.server, sportstest.GameOptions{ID: game.id, StartAt: s.getTime(dayIndex, gameStartHour, 0)})
		s.games = append(s.games, game)
	}
}

func (s *simulation) createPredictions() {
	for _, question := range []string{"Will the Cardinals win ten games?", "Will the Cardinals win the conference?"} {
		created := servertest.Decode[apitypes.Prediction](s.staff.Post("/managed-predictions", servertest.Body{
			"sportId": "football", "question": question, "options": []servertest.Body{{"label": "Yes"}, {"label": "No"}},
			"locksAt": s.getTime(predictionLockDayIndex, 0, 0),
		}))
		s.predictionIDs = append(s.predictionIDs, created.ID)
	}
}

func (s *simulation) applyScriptedChanges() {
	movedWithinWeek, movedToNextWeek, correctedTwice, canceled, correctedOnce := s.games[1], s.games[4], s.games[5], s.games[7], s.games[9]
	switch s.dayIndex {
	case 3:
		s.callOffGame(movedWithinWeek, apitypes.GameStatusPostponed)
	case 4:
		s.rescheduleGame(movedWithinWeek, 5)
	case 11:
		s.callOffGame(movedToNextWeek, apitypes.GameStatusPostponed)
	case 12:
		s.rescheduleGame(movedToNextWeek, 17)
	case 14, 16:
		s.publishFinal(correctedTwice, -correctedTwice.homeMargin)
	case 17:
		s.callOffGame(canceled, apitypes.GameStatusCanceled)
	case 19:
		s.resolvePrediction(s.predictionIDs[0], 0)
	case 22:
		s.resolvePrediction(s.predictionIDs[0], 1)
	case 24:
		s.publishFinal(correctedOnce, -correctedOnce.homeMargin)
	case 28:
		s.resolvePrediction(s.predictionIDs[1], 1)
	}
}

// getMatchupID includes the week, so the picks on a game that left its week never get a result.
func (s *simulation) getMatchupID(game *scheduledGame) string {
	return "pickem-" + s.getTime(game.dayIndex/7*7, 0, 0).Format(time.DateOnly) + "-" + game.id
}

func (s *simulation) isOpenForPicks(game *scheduledGame) bool {
	return !game.isCalledOff && game.dayIndex/7 == s.dayIndex/7 && s.server.Clock.Now().Before(s.getTime(game.dayIndex, gameStartHour, 0))
}

func (s *simulation) callOffGame(game *scheduledGame, status apitypes.GameStatus) {
	game.isCalledOff = true
	sportstest.UpdateGame(s.t, s.server, game.id, func(stored *sports.Game) { stored.Status = status })
}

func (s *simulation) rescheduleGame(game *scheduledGame, dayIndex int) {
	game.isCalledOff, game.dayIndex = false, dayIndex
	sportstest.UpdateGame(s.t, s.server, game.id, func(stored *sports.Game) {
		stored.Status, stored.StartAt = apitypes.GameStatusScheduled, s.getTime(dayIndex, gameStartHour, 0)
	})
}

func (s *simulation) finishTodaysGames() {
	for _, game := range s.games {
		if game.isCalledOff || game.dayIndex != s.dayIndex {
			continue
		}
		homeMargin := []int{-7, 7}[s.random.IntN(2)]
		if s.dayIndex == tieDayIndex {
			homeMargin = 0
		}
		s.publishFinal(game, homeMargin)
	}
}

func (s *simulation) publishFinal(game *scheduledGame, homeMargin int) {
	game.homeMargin = homeMargin
	sportstest.FinishGame(s.t, s.server, game.id, 21+homeMargin, 21)
	s.settleResult("pickem", s.getMatchupID(game), map[int]string{7: homeTeamID, -7: awayTeamID}[homeMargin])
}

func (s *simulation) resolvePrediction(predictionID string, optionIndex int) {
	s.staff.Put("/managed-predictions/"+predictionID+"/resolution", servertest.Body{"optionIndex": optionIndex, "revision": 1}).RequireSuccess()
	s.settleResult("prediction", predictionID, strconv.Itoa(optionIndex))
}

func (s *simulation) settleResult(kind, contest, winningChoice string) {
	s.record.results = append(s.record.results, result{
		kind: kind, contest: contest, winningChoice: winningChoice, dayIndex: s.dayIndex, publishedAt: s.server.Clock.Now(),
	})
	s.server.RunJobs()
}
