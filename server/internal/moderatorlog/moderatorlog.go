// Package moderatorlog records every action of a moderator.
package moderatorlog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
)

// Action is a row of moderator_actions. A user column is nil once that account is deleted.
type Action struct {
	ID          uuid.UUID
	ModeratorID *uuid.UUID
	// Kind is a verb and a noun, such as "approveRedemption".
	Kind         string
	TargetID     string
	TargetUserID *uuid.UUID
	// Detail is shown in the action log: a reward name, a reason or a duration.
	Detail    string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Action) TableName() string { return "moderator_actions" }

// RecordAction stores the action in the transaction that performs it.
func RecordAction(tx *gorm.DB, moderatorID uuid.UUID, action Action) error {
	action.ID, action.ModeratorID = database.NewID(), &moderatorID
	if err := tx.Create(&action).Error; err != nil {
		return fmt.Errorf("record moderator action %s: %w", action.Kind, err)
	}
	return nil
}
