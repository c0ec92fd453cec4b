package assistant

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
)

const (
	// answerTimeout covers retrieval and the model.
	answerTimeout  = prompt.MaxTimeout + 5*time.Second
	offTopicAnswer = "I can only help with the Cardinals. Ask me about a game, a player, the standings or the program's history."
)

// attemptRule bounds failed calls of the model, which the daily limit does not count.
var attemptRule = ratelimit.Rule{Name: "assistant-question", Count: 2 * premiumDailyLimit, Period: time.Hour}

// AnswerQuestion stores the question with its answer. Any failure leaves the viewer's allowance unchanged.
func (s *Service) AnswerQuestion(ctx context.Context, viewer profile.Profile, question string, idempotencyKey *string) (apitypes.AssistantExchange, error) {
	if s.Model == nil {
		return apitypes.AssistantExchange{}, newUnavailableError(errors.New("LLM_BASE_URL is not set"))
	}
	if err := s.Limiter.CountEvent(ctx, attemptRule, viewer.ID.String()); err != nil {
		return apitypes.AssistantExchange{}, err
	}
	// The work outlasts a dropped connection, so that a fan who leaves the app finds the answer on return.
	ctx = context.WithoutCancel(ctx)
	exchange, err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Exchange, error) {
		return s.reserveQuestion(tx, viewer.ID, question, idempotencyKey)
	})
	if err != nil {
		return apitypes.AssistantExchange{}, err
	}
	if exchange.AnsweredAt == nil {
		if err := s.completeExchange(ctx, viewer, &exchange); err != nil {
			return apitypes.AssistantExchange{}, errors.Join(err, s.DB.WithContext(ctx).Delete(&exchange).Error)
		}
	}
	return exchange.toAPI(), nil
}

func (s *Service) completeExchange(ctx context.Context, viewer profile.Profile, exchange *Exchange) error {
	ctx, cancel := context.WithTimeout(ctx, answerTimeout)
	defer cancel()

	grounding, err := s.loadGrounding(ctx, viewer, exchange.Question)
	if err != nil {
		return err
	}
	answer, err := prompt.RequestAnswer(ctx, s.Model, grounding.input)
	if err != nil {
		return newUnavailableError(err)
	}
	exchange.Answer, exchange.AnsweredAt = offTopicAnswer, new(s.Clock.Now())
	if !answer.IsOffTopic {
		exchange.Answer, exchange.Sources = answer.Text, grounding.listSources(answer.SourceIDs)
		exchange.RestrictedDigests = append(exchange.RestrictedDigests, grounding.restrictedDigests...)
	}
	err = s.DB.WithContext(ctx).Select("answer", "answered_at", "sources", "restricted_digests").Updates(exchange).Error
	if err != nil {
		return fmt.Errorf("store answer to question %s: %w", exchange.ID, err)
	}
	return nil
}

func newUnavailableError(cause error) error {
	return problem.Unavailable("assistant_unavailable", "the language model", cause)
}
