// Package sports owns sports, teams, games and players.
package sports

import (
	"fmt"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
)

// ListSports returns every sport in display order.
func ListSports(db *gorm.DB) ([]apitypes.Sport, error) {
	sports := []apitypes.Sport{}
	if err := db.Table("sports").Select("id", "name", "season").Order("sort_order").Find(&sports).Error; err != nil {
		return nil, fmt.Errorf("list sports: %w", err)
	}
	return sports, nil
}
