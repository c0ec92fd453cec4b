package prediction

import (
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/problem"
)

const (
	coinsPerCorrectAnswer = 50
	idPrefix              = "prediction-"
)

type (
	question struct {
		SportID string   `json:"sportId"`
		Text    string   `json:"text"`
		Options []string `json:"options"`
		// Revision starts at 1 and rises with each edit.
		Revision int `json:"revision"`
	}
	resolution struct {
		// CorrectOptionIndex is nil until staff resolve the prediction.
		CorrectOptionIndex *int `json:"correctOptionIndex"`
	}
	choice struct {
		OptionIndex int `json:"optionIndex"`
	}
	arcadeGame = entry.Game[question, resolution]
	gameState  = entry.State[question, resolution, choice]
)

func (r resolution) isResolved() bool { return r.CorrectOptionIndex != nil }

func (r resolution) isCorrect(optionIndex int) bool {
	return r.isResolved() && *r.CorrectOptionIndex == optionIndex
}

// validateOption refuses an index that refers to another revision's options, or to no option.
func (q question) validateOption(input apitypes.PredictionOptionInput) error {
	if input.Revision != q.Revision {
		return problem.Conflict("prediction_changed", "revision %d is not the current revision %d", input.Revision, q.Revision)
	}
	if input.OptionIndex >= len(q.Options) {
		return problem.Invalid("invalid_request", "optionIndex %d is outside the prediction's %d options", input.OptionIndex, len(q.Options))
	}
	return nil
}

func getGameID(game arcadeGame) string { return game.ID }

func getState(game arcadeGame, now time.Time) apitypes.PredictionState {
	switch {
	case game.Answer.isResolved():
		return apitypes.PredictionStateResolved
	case now.Before(game.LocksAt):
		return apitypes.PredictionStateOpen
	default:
		return apitypes.PredictionStateLocked
	}
}

func isEditable(game arcadeGame, hasAnswers bool) bool {
	return !hasAnswers && !game.Answer.isResolved()
}

func judgeAnswer(game arcadeGame, answered entry.Entry[choice]) entry.Verdict {
	if game.Answer.isCorrect(answered.Response.OptionIndex) {
		return entry.Verdict{Score: entry.ScoreCorrectPick, Coins: coinsPerCorrectAnswer}
	}
	return entry.Verdict{Score: entry.ScoreWrongPick}
}

func buildView(game arcadeGame, now time.Time) apitypes.Prediction {
	return apitypes.Prediction{
		ID:                 game.ID,
		Revision:           game.Payload.Revision,
		SportID:            game.Payload.SportID,
		Question:           game.Payload.Text,
		Options:            game.Payload.Options,
		State:              getState(game, now),
		LocksAt:            game.LocksAt,
		CorrectOptionIndex: game.Answer.CorrectOptionIndex,
	}
}

func buildAnswer(answered entry.Entry[choice]) apitypes.PredictionAnswer {
	return apitypes.PredictionAnswer{OptionIndex: answered.Response.OptionIndex, CoinsAwarded: answered.CoinsAwarded}
}
