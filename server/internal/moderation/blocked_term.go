package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/textfilter"
)

// ListBlockedTerms returns every blocked term, newest first.
func (s *Service) ListBlockedTerms(ctx context.Context) (apitypes.BlockedTermList, error) {
	terms := []string{}
	if err := s.DB.WithContext(ctx).Model(&textfilter.BlockedTerm{}).Order("created_at DESC, term").Pluck("term", &terms).Error; err != nil {
		return apitypes.BlockedTermList{}, fmt.Errorf("list blocked terms: %w", err)
	}
	return apitypes.BlockedTermList{Items: terms}, nil
}

// AddBlockedTerm refuses the term in new handles, posts and chat. Repeating it changes nothing.
func (s *Service) AddBlockedTerm(ctx context.Context, moderatorID uuid.UUID, text string) error {
	return s.changeBlockedTerm(ctx, moderatorID, text, "addBlockedTerm", func(tx *gorm.DB, row *textfilter.BlockedTerm) *gorm.DB {
		return tx.Clauses(database.IgnoreConflict).Create(row)
	})
}

// RemoveBlockedTerm allows the term again. Repeating it changes nothing.
func (s *Service) RemoveBlockedTerm(ctx context.Context, moderatorID uuid.UUID, text string) error {
	return s.changeBlockedTerm(ctx, moderatorID, text, "removeBlockedTerm", func(tx *gorm.DB, row *textfilter.BlockedTerm) *gorm.DB {
		return tx.Delete(row)
	})
}

func (s *Service) changeBlockedTerm(
	ctx context.Context, moderatorID uuid.UUID, text, actionKind string, writeRow func(*gorm.DB, *textfilter.BlockedTerm) *gorm.DB,
) error {
	term := textfilter.NormalizeText(text)
	if term == "" {
		return problem.Invalid("invalid_request", "term %q has no letter or digit", text)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := writeRow(tx, &textfilter.BlockedTerm{Term: term})
		if result.Error != nil {
			return fmt.Errorf("write blocked term %q: %w", term, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return moderatorlog.RecordAction(tx, moderatorID, moderatorlog.Action{Kind: actionKind, TargetID: term, Detail: term})
	})
}
