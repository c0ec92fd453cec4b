package showdown_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/servertest"
)

const nextMidnight = "2026-10-15 00:00"

type fixture struct {
	*servertest.Server
	t             *testing.T
	fan, opponent *servertest.Client
	matchPath     string
	questions     []content.Question
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	f := fixture{Server: server, t: t, fan: server.CreateFan(), opponent: server.CreateFan()}
	return f.loadTodaysGame()
}

func newPairedFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.joinQuickMatch(f.fan, f.opponent)
	return f
}

func (f fixture) loadTodaysGame() fixture {
	gameID := getLobby(f.fan).GameID
	f.matchPath, f.questions = "/arcade/showdown/matches/"+gameID, arcadetest.ReadAnswer[[]content.Question](f.t, f.Server, gameID)
	return f
}

func getLobby(fan *servertest.Client) apitypes.ShowdownLobby {
	return servertest.Decode[apitypes.ShowdownLobby](fan.Get("/arcade/showdown"))
}

func blockUser(blocker, blocked *servertest.Client) {
	blocker.Put("/me/blocked-users/"+blocked.UserID.String(), nil).RequireSuccess()
}

func (f fixture) getMatch(fan *servertest.Client) apitypes.ShowdownMatch {
	return servertest.Decode[apitypes.ShowdownMatch](fan.Get(f.matchPath))
}

// getOpponentHandle returns "" for a fan who is not paired.
func (f fixture) getOpponentHandle(fan *servertest.Client) string {
	if summary := f.getMatch(fan).Summary; summary.Pairing == apitypes.ShowdownPairingPaired {
		return summary.Opponent.Handle
	}
	return ""
}

func (f fixture) getBalances() [2]int {
	return [2]int{f.fan.GetProfile().Coins, f.opponent.GetProfile().Coins}
}

func (f fixture) joinQuickMatch(fans ...*servertest.Client) {
	for _, fan := range fans {
		fan.Post(f.matchPath+"/quick-match", nil).RequireSuccess()
	}
}

func (f fixture) postChallenge(challenger, challenged *servertest.Client) *servertest.Response {
	return challenger.Post(f.matchPath+"/challenges", servertest.Body{"handle": challenged.Handle})
}

func (f fixture) postReply(challenged, challenger *servertest.Client, action string) *servertest.Response {
	return challenged.Post(f.matchPath+"/challenges/"+challenger.UserID.String()+"/"+action, nil)
}

func (f fixture) postStart(fan *servertest.Client, questionIndex int) *servertest.Response {
	return fan.Post(f.matchPath+"/timers", servertest.Body{"questionIndex": questionIndex})
}

func (f fixture) postAnswer(fan *servertest.Client, questionIndex int, isCorrect bool) *servertest.Response {
	optionIndex := f.questions[questionIndex].CorrectOptionIndex
	if !isCorrect {
		optionIndex = (optionIndex + 1) % 4
	}
	return fan.Post(f.matchPath+"/answers", servertest.Body{"questionIndex": questionIndex, "optionIndex": optionIndex})
}

// round describes a fan's play: the first answerCount questions, of which the first correctCount are right.
type round struct {
	answerCount, correctCount int
	answerTime                time.Duration
}

func (f fixture) playRound(fan *servertest.Client, played round) {
	for questionIndex := range played.answerCount {
		f.postStart(fan, questionIndex).RequireSuccess()
		f.FakeClock.Advance(played.answerTime)
		f.postAnswer(fan, questionIndex, questionIndex < played.correctCount).RequireSuccess()
	}
}

func (f fixture) finishRound(fan *servertest.Client, correctCount int) {
	f.playRound(fan, round{5, correctCount, time.Second})
}

func (f fixture) listNotificationTitles(fan *servertest.Client) (titles []string) {
	query := f.DB.Table("notifications").Where("user_id = ? AND path = 'arcade/showdown'", fan.UserID)
	require.NoError(f.t, query.Pluck("title", &titles).Error)
	return titles
}
