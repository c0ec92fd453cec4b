package recruiting

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// CreateProspect adds a prospect. A repeated idempotencyKey returns the first prospect, or a 409 problem if input differs.
func (s *Service) CreateProspect(ctx context.Context, editor profile.Profile, input apitypes.ProspectInput, idempotencyKey *string) (apitypes.Prospect, error) {
	db := s.db.WithContext(ctx)
	prospect := Prospect{ID: database.NewID(), ProspectInput: input, CreatorID: &editor.ID, IdempotencyKey: idempotencyKey, StatusChangedAt: s.clock.Now()}
	result := db.Clauses(database.IgnoreConflict).Create(&prospect)
	if result.Error != nil {
		return apitypes.Prospect{}, translateWriteError(result.Error, prospect)
	}
	if result.RowsAffected == 0 {
		first, err := database.TakeRow[Prospect](db.Where("creator_id = ? AND idempotency_key = ?", editor.ID, idempotencyKey), "prospect", input.Name)
		if err == nil && first.ProspectInput != input {
			err = problem.AlreadyCreated("prospect", first.ID)
		}
		return s.presentProspect(editor, first), err
	}
	return s.presentProspect(editor, prospect), nil
}

// UpdateProspect replaces every editable field.
func (s *Service) UpdateProspect(ctx context.Context, editor profile.Profile, prospectID uuid.UUID, input apitypes.ProspectInput) (apitypes.Prospect, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Prospect, error) {
		prospect, err := database.TakeRow[Prospect](tx.Clauses(database.ForUpdate).Where("id = ?", prospectID), "prospect", prospectID)
		if err != nil {
			return apitypes.Prospect{}, err
		}
		if input.Status != prospect.Status {
			prospect.StatusChangedAt = s.clock.Now()
		}
		prospect.ProspectInput = input
		if err := tx.Save(&prospect).Error; err != nil {
			return apitypes.Prospect{}, translateWriteError(err, prospect)
		}
		return s.presentProspect(editor, prospect), recordAction(tx, editor.ID, "editProspect", prospect)
	})
}

// DeleteProspect removes a prospect. Deleting one that does not exist succeeds, so that a retry does.
func (s *Service) DeleteProspect(ctx context.Context, editorID, prospectID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var deleted []Prospect
		if err := tx.Clauses(clause.Returning{}).Where("id = ?", prospectID).Delete(&deleted).Error; err != nil {
			return fmt.Errorf("delete prospect %s: %w", prospectID, err)
		}
		if len(deleted) == 0 {
			return nil
		}
		return recordAction(tx, editorID, "deleteProspect", deleted[0])
	})
}

func recordAction(tx *gorm.DB, editorID uuid.UUID, kind string, prospect Prospect) error {
	return moderatorlog.RecordAction(tx, editorID, moderatorlog.Action{Kind: kind, TargetID: prospect.ID.String(), Detail: prospect.Name})
}

func translateWriteError(err error, prospect Prospect) error {
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return problem.Invalid("invalid_request", "sportId %q is not a sport", prospect.SportID)
	}
	return fmt.Errorf("store prospect %s: %w", prospect.ID, err)
}
