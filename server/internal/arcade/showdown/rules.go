// Package showdown is the daily head-to-head: two fans answer the same five timed questions, each in their own time.
package showdown

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

const (
	questionCount = content.QuestionsPerGame
	timeLimit     = 20 * time.Second
	timeLimitMs   = int(timeLimit / time.Millisecond)
	// latencyAllowance accepts an answer that was tapped in time and arrived after timeLimit.
	latencyAllowance = time.Second
)

// attempt is one fan's work on one question.
type attempt struct {
	StartedAt time.Time `json:"startedAt"`
	// Answer is nil while the timer runs, and after a timeout that the app did not report.
	Answer *apitypes.ShowdownAnswer `json:"answer,omitempty"`
}

// attempts holds the started questions in order. Only the last one can be running.
type attempts []attempt

// A question's text is secret until its timer starts, so the whole question is in the game's Answer.
type (
	dailyGame = entry.Game[struct{}, []content.Question]
	gameState = entry.State[struct{}, []content.Question, attempts]
)

var timedOutAnswer = apitypes.ShowdownAnswer{TimeMs: timeLimitMs}

func drawQuestions(tx *gorm.DB, date calendar.Date) (struct{}, []content.Question, error) {
	questions, err := content.Questions.DrawUnscheduled(tx, date, questionCount)
	return struct{}{}, questions, err
}

func (a attempt) isRunning(now time.Time) bool {
	return a.Answer == nil && now.Sub(a.StartedAt) <= timeLimit+latencyAllowance
}

func (a attempt) computeElapsedMs(now time.Time) int {
	return min(max(int(now.Sub(a.StartedAt).Milliseconds()), 0), timeLimitMs)
}

// listAnswers returns one answer for each question that was answered or has timed out.
func (a attempts) listAnswers(now time.Time) []apitypes.ShowdownAnswer {
	completedCount := len(a)
	if completedCount > 0 && a[completedCount-1].isRunning(now) {
		completedCount--
	}
	return a.listFinalAnswers()[:completedCount]
}

// listFinalAnswers returns questionCount answers, with a timeout for each unanswered question.
func (a attempts) listFinalAnswers() []apitypes.ShowdownAnswer {
	answers := slices.Repeat([]apitypes.ShowdownAnswer{timedOutAnswer}, questionCount)
	for index, started := range a {
		if started.Answer != nil {
			answers[index] = *started.Answer
		}
	}
	return answers
}

func (a attempts) isComplete(now time.Time) bool {
	return len(a.listAnswers(now)) == questionCount
}

func applyStart(state *gameState, questionIndex int, now time.Time) (entry.Effect, error) {
	if questionIndex < len(state.Entry.Response) {
		return entry.Repeat, nil
	}
	if nextIndex := len(state.Entry.Response.listAnswers(now)); questionIndex != nextIndex {
		return entry.Repeat, problem.Conflict("question_out_of_order", "question %d cannot start before question %d has ended", questionIndex, nextIndex)
	}
	state.Entry.Response = append(state.Entry.Response, attempt{StartedAt: now})
	return entry.Change, nil
}

func applyAnswer(state *gameState, input apitypes.ShowdownAnswerInput, now time.Time) (entry.Effect, error) {
	if input.QuestionIndex >= len(state.Entry.Response) {
		return entry.Repeat, problem.Conflict("question_out_of_order", "question %d has not started", input.QuestionIndex)
	}
	current := &state.Entry.Response[input.QuestionIndex]
	if stored := current.Answer; stored != nil {
		if stored.OptionIndex != nil && input.OptionIndex != nil && *stored.OptionIndex != *input.OptionIndex {
			return entry.Repeat, problem.Conflict("already_answered", "question %d was answered with option %d", input.QuestionIndex, *stored.OptionIndex)
		}
		return entry.Repeat, nil
	}
	if input.QuestionIndex == questionCount-1 {
		state.Entry.Finished = true
	}
	if input.OptionIndex == nil || !current.isRunning(now) {
		current.Answer = new(timedOutAnswer)
		return entry.Change, nil
	}
	current.Answer = &apitypes.ShowdownAnswer{
		OptionIndex: input.OptionIndex,
		IsCorrect:   *input.OptionIndex == state.Game.Answer[input.QuestionIndex].CorrectOptionIndex,
		TimeMs:      current.computeElapsedMs(now),
	}
	state.Entry.Score = computeScore(state.Entry.Response.listAnswers(now)).CorrectCount
	return entry.Play, nil
}
