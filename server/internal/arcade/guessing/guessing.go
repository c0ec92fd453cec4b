// Package guessing holds the rules common to the games in which a fan has a few guesses at one answer.
package guessing

import (
	"slices"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/problem"
)

// Guesses is the response of an entry, oldest first.
type Guesses []string

// Rules are the limits of one game. An entry's score is the number of guesses that solved it, or 0.
type Rules struct {
	MaxGuessCount int
	CoinsPerSolve int
}

// IsSolved reports whether the user has guessed the answer.
func IsSolved(progress entry.Progress) bool { return progress.Score > 0 }

// ApplyGuess adds a valid guess to the entry. A repeated guess changes nothing.
func (r Rules) ApplyGuess(played *entry.Entry[Guesses], guess, answer string) (entry.Outcome, error) {
	if slices.Contains(played.Response, guess) {
		return entry.Outcome{Effect: entry.Repeat}, nil
	}
	if played.Finished {
		return entry.Outcome{}, problem.Conflict("already_answered", "game %s was finished with guess %d", played.GameID, len(played.Response))
	}
	played.Response = append(played.Response, guess)
	if guess != answer {
		played.Finished = len(played.Response) == r.MaxGuessCount
		return entry.Outcome{Effect: entry.Play}, nil
	}
	played.Finished, played.Score = true, len(played.Response)
	return entry.Outcome{Effect: entry.Play, Coins: r.CoinsPerSolve}, nil
}

// BuildStatistics summarizes the scores of a user's finished games.
func (r Rules) BuildStatistics(scores entry.ScoreCounts) apitypes.GuessStatistics {
	statistics := apitypes.GuessStatistics{PlayedCount: scores.CountGames()}
	for guessCount := 1; guessCount <= r.MaxGuessCount; guessCount++ {
		statistics.Distribution = append(statistics.Distribution, scores[guessCount])
		statistics.SolvedCount += scores[guessCount]
	}
	statistics.SolvedPercent = entry.ComputePercent(statistics.SolvedCount, statistics.PlayedCount)
	return statistics
}
