// Package assistant answers fans' questions from retrieved records, within a daily limit.
package assistant

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/assistant/retrieval"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sliceutil"
)

// Service owns the conversations.
type Service struct {
	DB        *gorm.DB
	Clock     *calendar.Calendar
	Limiter   *ratelimit.Limiter
	Retriever *retrieval.Retriever
	// Model is nil when none is configured.
	Model prompt.Model
}

// Exchange is a row of assistant_exchanges. Until AnsweredAt is set, it only reserves a question.
type Exchange struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	IdempotencyKey *string
	Question       string
	AnswerID       uuid.UUID
	Answer         string
	Sources        []apitypes.AssistantSource `gorm:"serializer:json"`
	// RestrictedDigests identifies the restricted records that the answer may repeat.
	RestrictedDigests []string `gorm:"serializer:json"`
	CreatedAt         time.Time
	AnsweredAt        *time.Time
}

// TableName implements GORM's Tabler.
func (Exchange) TableName() string { return "assistant_exchanges" }

func (e Exchange) toAPI() apitypes.AssistantExchange {
	return apitypes.AssistantExchange{
		Question: apitypes.AiMessage{ID: e.ID, UserID: e.UserID, Role: apitypes.AiMessageRoleUser, Text: e.Question, CreatedAt: e.CreatedAt},
		Answer:   apitypes.AiMessage{ID: e.AnswerID, UserID: e.UserID, Role: apitypes.AiMessageRoleAssistant, Text: e.Answer, CreatedAt: *e.AnsweredAt},
		Sources:  e.Sources,
	}
}

// GetStatus returns the viewer's allowance and the suggested questions.
func (s *Service) GetStatus(ctx context.Context, viewer profile.Profile) (apitypes.AssistantStatus, error) {
	now := s.Clock.Now()
	remainingCount, err := s.countRemainingQuestions(s.DB.WithContext(ctx), viewer, now)
	if err != nil {
		return apitypes.AssistantStatus{}, err
	}
	suggestedQuestions, err := s.Retriever.ListSuggestedQuestions(ctx)
	return apitypes.AssistantStatus{
		DailyLimit:         getDailyLimit(viewer, now),
		PremiumDailyLimit:  premiumDailyLimit,
		RemainingCount:     remainingCount,
		ResetsAt:           s.Clock.StartOf(s.Clock.DateOf(now).AddDays(1)),
		SuggestedQuestions: suggestedQuestions,
	}, err
}

// ListExchanges returns a page of the user's conversation, newest first.
func (s *Service) ListExchanges(ctx context.Context, userID uuid.UUID, page pagination.Request) (apitypes.AssistantExchangePage, error) {
	exchanges, nextCursor, err := pagination.FindPage(s.selectAnswered(ctx, userID), page, pagination.NewestFirst,
		func(row Exchange) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} })
	return apitypes.AssistantExchangePage{Items: sliceutil.Map(exchanges, Exchange.toAPI), NextCursor: nextCursor}, err
}

func (s *Service) selectAnswered(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Where("user_id = ? AND answered_at IS NOT NULL", userID)
}
