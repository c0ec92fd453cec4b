// Package trivia is the daily trivia: five questions, each answered once and paid at once.
package trivia

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

const (
	questionCount  = content.QuestionsPerGame
	coinsPerAnswer = 10
)

type prompt struct {
	Category string   `json:"category"`
	Text     string   `json:"text"`
	Options  []string `json:"options"`
}

type solution struct {
	CorrectOptionIndex int    `json:"correctOptionIndex"`
	Explanation        string `json:"explanation"`
	Voided             bool   `json:"voided"`
	// BankItemID finds the question in its bank, even after it was reworded there.
	BankItemID uuid.UUID `json:"bankItemId"`
}

// chosenOptions maps the index of each answered question to the index of the chosen option.
type chosenOptions map[int]int

type (
	dailyGame = entry.Game[[]prompt, []solution]
	gameState = entry.State[[]prompt, []solution, chosenOptions]
)

func (s solution) computeCoins(optionIndex int) int {
	if s.Voided || optionIndex == s.CorrectOptionIndex {
		return coinsPerAnswer
	}
	return 0
}

func drawQuestions(tx *gorm.DB, date calendar.Date) (prompts []prompt, solutions []solution, err error) {
	items, err := content.Questions.DrawItems(tx, date, questionCount)
	for _, item := range items {
		question := item.Content
		prompts = append(prompts, prompt{Category: question.Category, Text: question.Text, Options: question.Options})
		solutions = append(solutions, solution{CorrectOptionIndex: question.CorrectOptionIndex, Explanation: question.Explanation, BankItemID: item.ID})
	}
	return prompts, solutions, err
}

func applyAnswer(state *gameState, answer apitypes.TriviaAnswerInput) (entry.Outcome, error) {
	if storedIndex, isAnswered := state.Entry.Response[answer.QuestionIndex]; isAnswered {
		if storedIndex != answer.OptionIndex {
			return entry.Outcome{}, problem.Conflict("already_answered", "question %d was answered with option %d", answer.QuestionIndex, storedIndex)
		}
		return entry.Outcome{Effect: entry.Repeat}, nil
	}
	if state.Entry.Response == nil {
		state.Entry.Response = chosenOptions{}
	}
	state.Entry.Response[answer.QuestionIndex] = answer.OptionIndex
	state.Entry.Score = judgeEntry(state.Game, state.Entry).Score
	state.Entry.Finished = len(state.Entry.Response) == questionCount
	return entry.Outcome{
		Effect:    entry.Play,
		Coins:     state.Game.Answer[answer.QuestionIndex].computeCoins(answer.OptionIndex),
		AwardName: fmt.Sprintf("Question %d", answer.QuestionIndex+1),
	}, nil
}

func judgeEntry(game dailyGame, judged entry.Entry[chosenOptions]) entry.Verdict {
	coins := 0
	for questionIndex, optionIndex := range judged.Response {
		coins += game.Answer[questionIndex].computeCoins(optionIndex)
	}
	return entry.Verdict{Score: coins / coinsPerAnswer, Coins: coins}
}
