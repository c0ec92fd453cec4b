// Package history owns the notes on the program's history.
package history

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sports"
)

// Note is a row of history_notes.
type Note struct {
	ID      uuid.UUID
	SportID *string
	Title   string
	Text    string
	AsOf    calendar.Date
	// SearchText is the title and the text, normalized as questions are.
	SearchText string
}

// TableName implements GORM's Tabler.
func (Note) TableName() string { return "history_notes" }

// Service reads and imports notes.
type Service struct {
	db    *gorm.DB
	clock *calendar.Calendar
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar) *Service {
	return &Service{db: db, clock: clock}
}

// GetNote returns one note, or a 404 problem.
func (s *Service) GetNote(ctx context.Context, noteID uuid.UUID) (apitypes.HistoryNote, error) {
	note, err := database.TakeRow[Note](s.db.WithContext(ctx).Where("id = ?", noteID), "history note", noteID)
	return apitypes.HistoryNote{ID: note.ID, SportID: note.SportID, Title: note.Title, Text: note.Text, AsOf: note.AsOf}, err
}

// Each word is worth one point, split among the notes that hold it. The similarity of the title covers typos.
const closestNotesQuery = `
WITH hits AS (
	SELECT id, 1.0 / count(*) OVER (PARTITION BY term) AS score
	FROM unnest(tsvector_to_array(to_tsvector('english', ?))) AS term
	JOIN history_notes ON search_vector @@ plainto_tsquery('simple', term)
)
SELECT id, sport_id, title, text, as_of
FROM history_notes LEFT JOIN (SELECT id, sum(score) AS score FROM hits GROUP BY id) AS totals USING (id)
ORDER BY coalesce(score, 0) + similarity(title, ?) DESC, id LIMIT ?`

// FindClosestNotes returns up to limit notes, starting with the most relevant to text.
func FindClosestNotes(db *gorm.DB, text string, limit int) ([]Note, error) {
	text = sports.NormalizeName(text)
	var notes []Note
	// Raw would read the @@ operator as a named parameter.
	if err := db.Raw("?", gorm.Expr(closestNotesQuery, text, text, limit)).Scan(&notes).Error; err != nil {
		return nil, fmt.Errorf("search history notes: %w", err)
	}
	return notes, nil
}
