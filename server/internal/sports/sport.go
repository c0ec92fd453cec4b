// Package sports owns sports, teams, games and players.
package sports

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

// ListSports returns every sport in display order.
func ListSports(db *gorm.DB) ([]apitypes.Sport, error) {
	sports := []apitypes.Sport{}
	if err := db.Table("sports").Select("id", "name", "season").Order("sort_order").Find(&sports).Error; err != nil {
		return nil, fmt.Errorf("list sports: %w", err)
	}
	return sports, nil
}

func takeSport(db *gorm.DB, sportID string) (apitypes.Sport, error) {
	return database.TakeRow[apitypes.Sport](db.Table("sports").Where("id = ?", sportID), "sport", sportID)
}

// SportResolver finds a sport by its ID or name, ignoring case, spaces and punctuation.
type SportResolver struct {
	sportIDs      []string
	sportIDsByKey map[string]string
}

// LoadSportResolver returns a resolver for the sports that exist now.
func LoadSportResolver(db *gorm.DB) (SportResolver, error) {
	sports, err := ListSports(db)
	if err != nil {
		return SportResolver{}, err
	}
	resolver := SportResolver{
		sportIDs:      sliceutil.Map(sports, func(sport apitypes.Sport) string { return sport.ID }),
		sportIDsByKey: map[string]string{},
	}
	for _, sport := range sports {
		resolver.sportIDsByKey[csvimport.NormalizeKey(sport.Name)] = sport.ID
		resolver.sportIDsByKey[csvimport.NormalizeKey(sport.ID)] = sport.ID
	}
	return resolver, nil
}

// FindSportID returns the ID of the sport that has the ID or name.
func (r SportResolver) FindSportID(idOrName string) (string, bool) {
	sportID, exists := r.sportIDsByKey[csvimport.NormalizeKey(idOrName)]
	return sportID, exists
}

// ReadSportID returns the ID of the sport in a cell, or "" for a blank cell. It rejects an unknown sport.
func (r SportResolver) ReadSportID(row *csvimport.Row, column string) string {
	sportID, exists := r.FindSportID(row.Get(column))
	if !exists && row.Has(column) {
		row.Reject(column, "%.40q is not one of %s", row.Get(column), strings.Join(r.sportIDs, ", "))
	}
	return sportID
}
