package history

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sports"
)

const (
	maxTitleLength = 120
	maxTextLength  = 1200
	batchSize      = 1000
)

// BuildImporter returns the importer that adds notes, and replaces or removes those that it matches by sport and title.
func (s *Service) BuildImporter() csvimport.Importer {
	return csvimport.Importer{
		Kind:    "history",
		Columns: csvimport.Columns{Required: []string{"title", "text"}, Optional: []string{"sport", "as_of", "remove"}},
		Import:  s.importNotes,
	}
}

func (s *Service) importNotes(tx *gorm.DB, table *csvimport.Table) error {
	resolver, err := sports.LoadSportResolver(tx)
	if err != nil {
		return err
	}
	var notes []Note
	var removedIDs []uuid.UUID
	for _, row := range table.Rows {
		if note := s.readNote(row, resolver); row.ReadBoolean("remove") {
			removedIDs = append(removedIDs, note.ID)
		} else {
			notes = append(notes, note)
		}
	}
	if err := table.Err(); err != nil {
		return err
	}
	if err := tx.Where("id = ANY(?)", database.Array(removedIDs)).Delete(&Note{}).Error; err != nil {
		return fmt.Errorf("delete history notes: %w", err)
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(notes, batchSize).Error; err != nil {
		return fmt.Errorf("store history notes: %w", err)
	}
	return nil
}

func (s *Service) readNote(row *csvimport.Row, resolver sports.SportResolver) Note {
	note := Note{
		Title: row.ReadText("title", maxTitleLength),
		Text:  row.ReadText("text", maxTextLength),
		AsOf:  cmp.Or(row.ReadDate("as_of"), s.clock.Today()),
	}
	sportID, titleKey := resolver.ReadSportID(row, "sport"), sports.NormalizeName(note.Title)
	row.RequireUnique("sport and title", sportID, titleKey)
	if sportID != "" {
		note.SportID = &sportID
	}
	// The ID is derived from the key, so that links in stored answers outlast another import.
	note.ID = uuid.NewSHA1(uuid.Nil, []byte(sportID+"/"+titleKey))
	note.SearchText = sports.NormalizeName(note.Title + " " + note.Text)
	return note
}
