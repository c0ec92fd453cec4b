package trivia

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/sharedpage"
)

// Service runs the daily trivia.
type Service struct {
	store       *entry.Store[[]prompt, []solution, chosenOptions]
	choices     *entry.Tally[chosenOptions, choice]
	recentGames *sharedpage.Cache[apitypes.RecentTriviaList]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{
		store:       entry.NewStore[[]prompt, []solution, chosenOptions](deps, apitypes.ArcadeGameKindTrivia),
		choices:     entry.NewTally(deps, listChoices),
		recentGames: sharedpage.NewCache[apitypes.RecentTriviaList](deps.DB, deps.CacheLifetime),
	}
}

// GetGame returns today's trivia as the user may see it.
func (s *Service) GetGame(ctx context.Context, userID uuid.UUID) (apitypes.TriviaGame, error) {
	state, err := s.store.GetDailyState(ctx, userID, drawQuestions)
	if err != nil {
		return apitypes.TriviaGame{}, err
	}
	return s.buildView(ctx, state)
}

// AnswerQuestion records one final answer.
func (s *Service) AnswerQuestion(ctx context.Context, userID uuid.UUID, gameID string, answer apitypes.TriviaAnswerInput) (apitypes.TriviaMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(_ *gorm.DB, state *gameState) (entry.Outcome, error) {
		return applyAnswer(state, answer)
	})
	if err != nil {
		return apitypes.TriviaMove{}, err
	}
	view, err := s.buildView(ctx, state)
	return apitypes.TriviaMove{Game: view, Receipt: receipt}, err
}

// BuildTile implements entry.TileFunc.
func (s *Service) BuildTile(ctx context.Context, _ uuid.UUID, today entry.Progress) (apitypes.ArcadeTile, error) {
	game, err := s.store.GetDailyGame(ctx, drawQuestions)
	detail := fmt.Sprintf("%d questions", questionCount)
	if today.Finished {
		detail = fmt.Sprintf("%d of %d correct", today.Score, questionCount)
	} else if today.PlayCount > 0 {
		detail = fmt.Sprintf("%d of %d answered", today.PlayCount, questionCount)
	}
	return game.BuildTile(today, detail), err
}
