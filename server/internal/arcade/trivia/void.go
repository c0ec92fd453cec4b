package trivia

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
)

// voidableDayCount includes today.
const voidableDayCount = 7

// ListRecentGames returns the games whose questions can be voided, newest first, with their answers.
func (s *Service) ListRecentGames(ctx context.Context) (apitypes.RecentTriviaList, error) {
	isVoidable := gorm.Expr("kind = ? AND counts_on >= ?", apitypes.ArcadeGameKindTrivia, s.getFirstVoidableDate())
	return s.recentGames.GetPage(ctx, uuid.Nil, sharedpage.Query[apitypes.RecentTriviaList]{
		Rows: s.store.DB.Model(&dailyGame{}).Where(isVoidable).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.RecentTriviaList, error) {
			var games []dailyGame
			if err := db.Where(isVoidable).Order("counts_on DESC").Find(&games).Error; err != nil {
				return apitypes.RecentTriviaList{}, fmt.Errorf("list recent trivia games: %w", err)
			}
			return apitypes.RecentTriviaList{Items: sliceutil.Map(games, buildStaffView)}, nil
		},
	})
}

// VoidQuestion makes every answer to the question count as right, and retires it from its bank.
// SettleVoidedQuestions pays the difference. Repeating it changes nothing.
func (s *Service) VoidQuestion(ctx context.Context, staffID uuid.UUID, gameID string, questionIndex int) error {
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.store.ReviseAnswer(tx, gameID, func(game *dailyGame) (bool, error) {
			if firstDate := s.getFirstVoidableDate(); game.CountsOn < firstDate {
				return false, problem.Conflict("void_window_closed", "game %s is from before %s", gameID, firstDate)
			}
			voided := &game.Answer[questionIndex]
			if voided.Voided {
				return false, nil
			}
			voided.Voided = true
			if err := content.Questions.SetRetired(tx, voided.BankItemID, true); err != nil {
				return false, err
			}
			return true, moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{
				Kind: "voidTriviaQuestion", TargetID: gameID, Detail: game.Payload[questionIndex].Text,
			})
		})
	})
}

// SettleVoidedQuestions pays the fans who answered a question wrongly before it was voided. It is idempotent.
func (s *Service) SettleVoidedQuestions(ctx context.Context) error {
	return s.store.SettleRevisedGames(ctx, entry.Settlement[[]prompt, []solution, chosenOptions]{Judge: judgeEntry})
}

func (s *Service) getFirstVoidableDate() calendar.Date {
	return s.store.Clock.Today().AddDays(1 - voidableDayCount)
}

func buildStaffView(game dailyGame) apitypes.RecentTrivia {
	view := apitypes.RecentTrivia{ID: game.ID, Date: game.CountsOn}
	for index, question := range game.Payload {
		view.Questions = append(view.Questions, apitypes.RecentTriviaQuestion{
			Category: question.Category, Text: question.Text, Options: question.Options,
			CorrectOptionIndex: game.Answer[index].CorrectOptionIndex, Voided: game.Answer[index].Voided,
		})
	}
	return view
}
