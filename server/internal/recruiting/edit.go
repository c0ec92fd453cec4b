package recruiting

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// CreateProspect adds a prospect. A repeated idempotencyKey returns the prospect that it first added.
func (s *Service) CreateProspect(ctx context.Context, editor profile.Profile, input apitypes.ProspectInput, idempotencyKey *string) (apitypes.Prospect, error) {
	db := s.db.WithContext(ctx)
	prospect := Prospect{ID: database.NewID(), ProspectInput: input, CreatorID: &editor.ID, IdempotencyKey: idempotencyKey}
	result := db.Clauses(database.IgnoreConflict).Create(&prospect)
	if result.Error != nil {
		return apitypes.Prospect{}, translateWriteError(result.Error, prospect)
	}
	if result.RowsAffected == 0 {
		first, err := database.TakeRow[Prospect](db.Where("creator_id = ? AND idempotency_key = ?", editor.ID, idempotencyKey), "prospect", input.Name)
		return s.presentProspect(editor, first), err
	}
	return s.presentProspect(editor, prospect), nil
}

// UpdateProspect replaces every editable field.
func (s *Service) UpdateProspect(ctx context.Context, editor profile.Profile, prospectID uuid.UUID, input apitypes.ProspectInput) (apitypes.Prospect, error) {
	prospect := Prospect{ID: prospectID, ProspectInput: input}
	// Without Select("*"), GORM would skip zero values such as zero stars and empty notes.
	err := s.db.WithContext(ctx).Where("id = ?", prospectID).Select("*").Omit("id", "creator_id", "idempotency_key").Updates(&prospect).Error
	if err != nil {
		return apitypes.Prospect{}, translateWriteError(err, prospect)
	}
	return s.GetProspect(ctx, editor, prospectID)
}

// DeleteProspect removes a prospect. Deleting one that does not exist succeeds, so that a retry does.
func (s *Service) DeleteProspect(ctx context.Context, prospectID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Where("id = ?", prospectID).Delete(&Prospect{}).Error; err != nil {
		return fmt.Errorf("delete prospect %s: %w", prospectID, err)
	}
	return nil
}

func translateWriteError(err error, prospect Prospect) error {
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return problem.Invalid("invalid_request", "sportId %q is not a sport", prospect.SportID)
	}
	return fmt.Errorf("store prospect %s: %w", prospect.ID, err)
}
