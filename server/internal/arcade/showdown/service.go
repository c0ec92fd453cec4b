package showdown

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// Service runs the daily showdown.
type Service struct {
	store *entry.Store[struct{}, []content.Question, attempts]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{store: entry.NewStore[struct{}, []content.Question, attempts](deps, apitypes.ArcadeGameKindShowdown)}
}

// GetMatch returns the user's match in a day's game, as they may see it.
func (s *Service) GetMatch(ctx context.Context, userID uuid.UUID, gameID string) (apitypes.ShowdownMatch, error) {
	db := s.store.DB.WithContext(ctx)
	game, err := s.store.GetGame(db, gameID)
	if err != nil {
		return apitypes.ShowdownMatch{}, err
	}
	return s.loadMatch(db, userID, game)
}

// StartQuestion starts a question's timer and reveals its text.
func (s *Service) StartQuestion(ctx context.Context, userID uuid.UUID, gameID string, questionIndex int) (apitypes.ShowdownMove, error) {
	return s.recordMove(ctx, userID, gameID, func(state *gameState) (entry.Effect, error) {
		return applyStart(state, questionIndex, s.store.Clock.Now())
	})
}

// AnswerQuestion records one final answer or a timeout. The answer that completes a match also settles it.
func (s *Service) AnswerQuestion(ctx context.Context, userID uuid.UUID, gameID string, input apitypes.ShowdownAnswerInput) (apitypes.ShowdownMove, error) {
	return s.recordMove(ctx, userID, gameID, func(state *gameState) (entry.Effect, error) {
		return applyAnswer(state, input, s.store.Clock.Now())
	})
}

func (s *Service) recordMove(
	ctx context.Context, userID uuid.UUID, gameID string, applyMove func(*gameState) (entry.Effect, error),
) (apitypes.ShowdownMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(tx *gorm.DB, state *gameState) (entry.Outcome, error) {
		own, err := getParticipant(tx, userID, gameID)
		if err != nil {
			return entry.Outcome{}, err
		}
		effect, err := applyMove(state)
		// An instance whose clock runs ahead may have decided the match already.
		if effect == entry.Play && own.Result != nil {
			return entry.Outcome{}, problem.Conflict("game_locked", "the match of user %s in game %s is decided", userID, gameID)
		}
		return entry.Outcome{Effect: effect}, err
	})
	if err != nil {
		return apitypes.ShowdownMove{}, err
	}
	db := s.store.DB.WithContext(ctx)
	move := apitypes.ShowdownMove{Receipt: receipt}
	if move.Match, err = s.loadMatch(db, userID, state.Game); err != nil || move.Match.Summary.CoinsAwarded == 0 {
		return move, err
	}
	// The win was paid after the receipt's transaction.
	winner, err := profile.GetSignedIn(db, userID)
	move.Receipt.Balance = winner.Coins
	return move, err
}

func (s *Service) loadMatch(db *gorm.DB, userID uuid.UUID, game dailyGame) (apitypes.ShowdownMatch, error) {
	own, err := getParticipant(db, userID, game.ID)
	if err != nil {
		return apitypes.ShowdownMatch{}, err
	}
	if own, err = s.settleOwnMatch(db, game, own); err != nil {
		return apitypes.ShowdownMatch{}, err
	}
	now := s.store.Clock.Now()
	users, err := profile.LoadSummaries(db, listShownUserIDs(own), now)
	return buildMatch(game, own, users, now), err
}
