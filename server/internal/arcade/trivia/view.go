package trivia

import (
	"context"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
)

type choice struct {
	questionIndex, optionIndex int
}

func listChoices(options chosenOptions) (choices []choice) {
	for questionIndex, optionIndex := range options {
		choices = append(choices, choice{questionIndex, optionIndex})
	}
	return choices
}

// buildView reveals the solution of answered questions only.
func (s *Service) buildView(ctx context.Context, state gameState) (apitypes.TriviaGame, error) {
	game, verdict := state.Game, judgeEntry(state.Game, state.Entry)
	view := apitypes.TriviaGame{ID: game.ID, Date: game.CountsOn, LocksAt: game.LocksAt, Score: verdict.Score, CoinsAwarded: verdict.Coins}
	for _, question := range game.Payload {
		view.Questions = append(view.Questions, apitypes.TriviaQuestion{Category: question.Category, Text: question.Text, Options: question.Options})
	}
	if !state.Entry.IsStored() {
		return view, nil
	}

	counts, err := s.choices.GetCounts(ctx, game.ID)
	if err != nil {
		return view, err
	}
	for _, chosen := range listChoices(state.Entry.Response) {
		view.Questions[chosen.questionIndex].Result = buildResult(game, chosen, counts)
	}
	if !state.Entry.Finished {
		return view, nil
	}

	scores, err := s.store.CountScores(s.store.DB.WithContext(ctx), state.Entry.UserID)
	view.Statistics = buildStatistics(scores)
	return view, err
}

func buildResult(game dailyGame, chosen choice, counts entry.Counts[choice]) *apitypes.TriviaResult {
	solved, answerCount := game.Answer[chosen.questionIndex], 0
	for optionIndex := range game.Payload[chosen.questionIndex].Options {
		answerCount += counts.ByChoice[choice{chosen.questionIndex, optionIndex}]
	}
	return &apitypes.TriviaResult{
		OptionIndex:        chosen.optionIndex,
		CorrectOptionIndex: solved.CorrectOptionIndex,
		Explanation:        solved.Explanation,
		CorrectPercent:     entry.ComputePercent(counts.ByChoice[choice{chosen.questionIndex, solved.CorrectOptionIndex}], answerCount),
		Voided:             solved.Voided,
		CoinsAwarded:       solved.computeCoins(chosen.optionIndex),
	}
}

func buildStatistics(scores entry.ScoreCounts) *apitypes.TriviaStatistics {
	correctCount := 0
	for score, gameCount := range scores {
		correctCount += score * gameCount
	}
	return &apitypes.TriviaStatistics{
		PlayedCount:    scores.CountGames(),
		CorrectPercent: entry.ComputePercent(correctCount, scores.CountGames()*questionCount),
		PerfectCount:   scores[questionCount],
	}
}
