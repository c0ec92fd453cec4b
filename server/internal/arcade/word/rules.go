// Package word is the daily word game: six guesses at a five-letter sports word.
package word

import (
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/guessing"
	"redcrest/server/internal/arcade/word/dictionary"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

var rules = guessing.Rules{MaxGuessCount: 6, CoinsPerSolve: 20}

type (
	noPayload struct{}
	gameState = entry.State[noPayload, content.Word, guessing.Guesses]
)

func drawWord(tx *gorm.DB, date calendar.Date) (noPayload, content.Word, error) {
	words, err := content.Words.Draw(tx, date, 1)
	if err != nil {
		return noPayload{}, content.Word{}, err
	}
	return noPayload{}, words[0], nil
}

func applyGuess(state *gameState, guess string) (entry.Outcome, error) {
	// Staff can schedule an answer that the dictionary lacks, such as a name.
	answer := state.Game.Answer.Word
	if guess != answer && !dictionary.HasWord(guess) {
		return entry.Outcome{}, problem.Invalid("unknown_word", "guess %q is not in the dictionary", guess)
	}
	return rules.ApplyGuess(&state.Entry, guess, answer)
}

// evaluateGuess lets exact matches consume the answer's letters first, then the others from left to right.
func evaluateGuess(guess, answer string) apitypes.WordGuess {
	unmatchedCounts := map[byte]int{}
	for index := range len(answer) {
		if guess[index] != answer[index] {
			unmatchedCounts[answer[index]]++
		}
	}
	states := make([]apitypes.WordLetterState, len(guess))
	for index, letter := range []byte(guess) {
		switch {
		case letter == answer[index]:
			states[index] = apitypes.WordLetterStateCorrect
		case unmatchedCounts[letter] > 0:
			states[index] = apitypes.WordLetterStatePresent
			unmatchedCounts[letter]--
		default:
			states[index] = apitypes.WordLetterStateAbsent
		}
	}
	return apitypes.WordGuess{Word: guess, States: states}
}
