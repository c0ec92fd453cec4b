package sample

import (
	"context"
	"errors"
	"slices"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
)

const maxWordGuessCount = 6

var (
	commonWordGuesses = []string{"SCORE", "COURT", "FIELD", "TRAIN", "COACH", "PITCH", "MEDAL", "SLIDE", "GUARD", "RIVAL"}
	// Each game draws its number of wrong guesses from these. The largest is a loss.
	wordWrongGuessCounts   = []int{1, 1, 2, 2, 2, 2, 3, 3, 3, 3, 3, 4, 4, 4, 5, 6}
	playerWrongGuessCounts = []int{0, 0, 1, 1, 1, 2, 2, 3}
)

// playPuzzles plays both games for the test logins with history, and one for other fans, which keeps loading short.
func (s *season) playPuzzles(ctx context.Context, player arcadePlayer) error {
	switch {
	case s.hasFullHistory(player):
		return errors.Join(s.playWord(ctx, player), s.playNamePlayer(ctx, player))
	case player.random.IntN(4) == 0:
		return s.playWord(ctx, player)
	default:
		return s.playNamePlayer(ctx, player)
	}
}

func (s *season) playWord(ctx context.Context, player arcadePlayer) error {
	game, err := s.app.Word.GetGame(ctx, player.userID)
	if err != nil {
		return err
	}
	var answer string
	if err := s.db.Raw("SELECT answer->>'word' FROM arcade_games WHERE id = ?", game.ID).Scan(&answer).Error; err != nil {
		return err
	}
	for _, guess := range player.chooseGuesses(commonWordGuesses, answer, wordWrongGuessCounts, maxWordGuessCount) {
		if _, err := s.app.Word.GuessWord(ctx, player.userID, game.ID, guess); err != nil {
			return err
		}
	}
	return nil
}

func (s *season) playNamePlayer(ctx context.Context, player arcadePlayer) error {
	game, err := s.app.NamePlayer.GetGame(ctx, player.userID)
	if err != nil {
		return err
	}
	var answerID string
	if err := s.db.Raw("SELECT answer->'player'->>'id' FROM arcade_games WHERE id = ?", game.ID).Scan(&answerID).Error; err != nil {
		return err
	}
	candidateIDs := sliceutil.Map(game.Candidates, func(candidate apitypes.NamePlayerCandidate) string { return candidate.ID })
	for _, guessedID := range player.chooseGuesses(candidateIDs, answerID, playerWrongGuessCounts, game.MaxGuessCount) {
		if _, err := s.app.NamePlayer.GuessPlayer(ctx, player.userID, game.ID, guessedID); err != nil {
			return err
		}
	}
	return nil
}

// chooseGuesses returns some wrong options, followed by the answer when a guess remains for it.
func (p arcadePlayer) chooseGuesses(options []string, answer string, wrongGuessCounts []int, maxGuessCount int) []string {
	guesses := slices.DeleteFunc(slices.Clone(options), func(option string) bool { return option == answer })
	p.random.Shuffle(len(guesses), func(first, second int) { guesses[first], guesses[second] = guesses[second], guesses[first] })
	guesses = guesses[:wrongGuessCounts[p.random.IntN(len(wrongGuessCounts))]]
	if len(guesses) < maxGuessCount {
		guesses = append(guesses, answer)
	}
	return guesses
}
