package showdown

import (
	"cmp"
	"slices"

	"redcrest/server/internal/apitypes"
)

const (
	coinsPerWin = 25
	// soloWinCorrectCount is the score that wins when no opponent has answered.
	soloWinCorrectCount = 4
)

// matchResult is a decided match from one side. It copies the opponent's answers, so it outlasts their account.
type matchResult struct {
	Outcome   apitypes.ShowdownOutcome `json:"outcome"`
	OwnScore  apitypes.ShowdownScore   `json:"ownScore"`
	WasPaired bool                     `json:"wasPaired"`
	// OpponentAnswers is nil when no opponent answered.
	OpponentAnswers []apitypes.ShowdownAnswer `json:"opponentAnswers,omitempty"`
}

func (r matchResult) computeCoins() int {
	if r.Outcome == apitypes.ShowdownOutcomeWon {
		return coinsPerWin
	}
	return 0
}

func computeScore(answers []apitypes.ShowdownAnswer) (score apitypes.ShowdownScore) {
	for _, answer := range answers {
		score.TimeMs += answer.TimeMs
		if answer.IsCorrect {
			score.CorrectCount++
		}
	}
	return score
}

func hasChosenOption(answers []apitypes.ShowdownAnswer) bool {
	return slices.ContainsFunc(answers, func(answer apitypes.ShowdownAnswer) bool { return answer.OptionIndex != nil })
}

func judgeMatch(own participant, opponentAttempts attempts) matchResult {
	ownAnswers, opponentAnswers := own.Attempts.listFinalAnswers(), opponentAttempts.listFinalAnswers()
	result := matchResult{Outcome: apitypes.ShowdownOutcomeLost, OwnScore: computeScore(ownAnswers), WasPaired: own.OpponentID != nil}
	if hasChosenOption(opponentAnswers) {
		result.OpponentAnswers = opponentAnswers
		if hasChosenOption(ownAnswers) {
			result.Outcome = compareScores(result.OwnScore, computeScore(opponentAnswers))
		}
	} else if result.OwnScore.CorrectCount >= soloWinCorrectCount {
		result.Outcome = apitypes.ShowdownOutcomeWon
	}
	return result
}

func compareScores(own, opponent apitypes.ShowdownScore) apitypes.ShowdownOutcome {
	advantage := cmp.Or(own.CorrectCount-opponent.CorrectCount, opponent.TimeMs-own.TimeMs)
	switch {
	case advantage == 0 || own.CorrectCount+opponent.CorrectCount == 0:
		return apitypes.ShowdownOutcomeTied
	case advantage > 0:
		return apitypes.ShowdownOutcomeWon
	default:
		return apitypes.ShowdownOutcomeLost
	}
}
