// Package recruiting owns the recruiting board.
package recruiting

import (
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
)

// Prospect is a row of prospects. Notes is premium content.
type Prospect struct {
	ID                     uuid.UUID
	apitypes.ProspectInput `gorm:"embedded"`
	CreatorID              *uuid.UUID
	IdempotencyKey         *string
	StatusChangedAt        time.Time
	UpdatedAt              time.Time
}

func (p Prospect) toAPI(canReadNotes bool) apitypes.Prospect {
	result := apitypes.Prospect{
		ID:          p.ID,
		SportID:     p.SportID,
		Name:        p.Name,
		Position:    p.Position,
		Stars:       p.Stars,
		Status:      p.Status,
		ClassYear:   p.ClassYear,
		IsTransfer:  p.IsTransfer,
		School:      p.School,
		Hometown:    p.Hometown,
		NotesLocked: !canReadNotes && p.Notes != "",
		UpdatedAt:   p.UpdatedAt,
	}
	if canReadNotes {
		result.Notes = &p.Notes
	}
	return result
}
