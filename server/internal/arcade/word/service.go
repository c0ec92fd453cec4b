package word

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/guessing"
	"redcrest/server/internal/sliceutil"
)

// Service runs the daily word game.
type Service struct {
	store *entry.Store[noPayload, content.Word, guessing.Guesses]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{store: entry.NewStore[noPayload, content.Word, guessing.Guesses](deps, apitypes.ArcadeGameKindWord)}
}

// GetGame returns today's game as the user may see it.
func (s *Service) GetGame(ctx context.Context, userID uuid.UUID) (apitypes.WordGame, error) {
	state, err := s.store.GetDailyState(ctx, userID, drawWord)
	if err != nil {
		return apitypes.WordGame{}, err
	}
	return s.buildView(ctx, state)
}

// GuessWord records a guess of five ASCII letters in any case.
func (s *Service) GuessWord(ctx context.Context, userID uuid.UUID, gameID, guess string) (apitypes.WordMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(_ *gorm.DB, state *gameState) (entry.Outcome, error) {
		return applyGuess(state, strings.ToUpper(guess))
	})
	if err != nil {
		return apitypes.WordMove{}, err
	}
	view, err := s.buildView(ctx, state)
	return apitypes.WordMove{Game: view, Receipt: receipt}, err
}

// BuildTile implements entry.TileFunc.
func (s *Service) BuildTile(ctx context.Context, _ uuid.UUID, today entry.Progress) (apitypes.ArcadeTile, error) {
	game, err := s.store.GetDailyGame(ctx, drawWord)
	return game.BuildTile(today, describeProgress(today)), err
}

func describeProgress(progress entry.Progress) string {
	switch {
	case guessing.IsSolved(progress):
		return fmt.Sprintf("Solved in %d", progress.Score)
	case progress.Finished:
		return "Out of tries"
	case progress.PlayCount > 0:
		return fmt.Sprintf("%d of %d tries used", progress.PlayCount, rules.MaxGuessCount)
	default:
		return "Six tries"
	}
}

// buildView reveals the word only when the entry is finished.
func (s *Service) buildView(ctx context.Context, state gameState) (apitypes.WordGame, error) {
	game := state.Game
	guesses := sliceutil.Map(state.Entry.Response, func(guess string) apitypes.WordGuess { return evaluateGuess(guess, game.Answer.Word) })
	view := apitypes.WordGame{ID: game.ID, Date: game.CountsOn, LocksAt: game.LocksAt, Guesses: guesses}
	if !state.Entry.Finished {
		return view, nil
	}
	scores, err := s.store.CountScores(s.store.DB.WithContext(ctx), state.Entry.UserID)
	view.Result = &apitypes.WordResult{
		Solved:       guessing.IsSolved(state.Entry.Progress),
		Word:         game.Answer.Word,
		Definition:   game.Answer.Definition,
		CoinsAwarded: state.Entry.CoinsAwarded,
		Statistics:   rules.BuildStatistics(scores),
	}
	return view, err
}
