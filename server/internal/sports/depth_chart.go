package sports

import (
	"fmt"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const maxDepth = 20

// DepthChartSlot is a row of depth_chart_slots.
type DepthChartSlot struct {
	SportID  string
	Position string
	// Depth is 1 for the starter.
	Depth    int
	PlayerID string
	Unit     string
	// SortOrder orders the positions of a sport, and is the same for every slot of one position.
	SortOrder int
}

// DepthChartImporter replaces the depth chart of each sport in the file.
var DepthChartImporter = csvimport.Importer{
	Kind: "depth-chart",
	Columns: csvimport.Columns{
		Required: []string{"sport", "position", "order", "name"},
		Optional: []string{"id", "unit"},
		Aliases:  addPlayerAliases(map[string]string{"pos": "position", "depth": "order"}),
	},
	Import: importDepthChart,
}

// loadDepthChart leaves out the players who are no longer on the roster.
func loadDepthChart(db *gorm.DB, sportID string) ([]apitypes.DepthChartPosition, error) {
	var slots []DepthChartSlot
	err := db.Joins("JOIN players ON players.id = player_id AND players.on_roster").
		Where("depth_chart_slots.sport_id = ?", sportID).Order("sort_order, depth").Find(&slots).Error
	if err != nil {
		return nil, fmt.Errorf("read depth chart of sport %s: %w", sportID, err)
	}
	positions := []apitypes.DepthChartPosition{}
	for index, slot := range slots {
		if index == 0 || slot.Position != slots[index-1].Position {
			positions = append(positions, apitypes.DepthChartPosition{
				Unit: slot.Unit, Position: slot.Position, PositionName: GetPositionName(sportID, slot.Position),
			})
		}
		current := &positions[len(positions)-1]
		current.PlayerIDs = append(current.PlayerIDs, slot.PlayerID)
	}
	return positions, nil
}

func importDepthChart(tx *gorm.DB, table *csvimport.Table) error {
	index, err := loadPlayerIndex(tx)
	if err != nil {
		return err
	}
	slots := readDepthChartSlots(table, index)
	if err := table.Err(); err != nil {
		return err
	}
	sportIDs := sliceutil.Map(slots, func(slot DepthChartSlot) string { return slot.SportID })
	if err := tx.Where("sport_id = ANY(?)", database.Array(sportIDs)).Delete(&DepthChartSlot{}).Error; err != nil {
		return fmt.Errorf("delete previous depth charts: %w", err)
	}
	if err := tx.CreateInBatches(slots, playerBatchSize).Error; err != nil {
		return fmt.Errorf("store depth charts: %w", err)
	}
	return nil
}

func readDepthChartSlots(table *csvimport.Table, index playerIndex) []DepthChartSlot {
	// A position takes its spelling, unit and sort order from its first row.
	firstSlots := map[[2]string]DepthChartSlot{}
	return sliceutil.Map(table.Rows, func(row *csvimport.Row) DepthChartSlot {
		player := index.requirePlayer(row)
		if player.ID != "" && !player.OnRoster {
			row.Reject("name", "%q is no longer on the %s roster", player.Name, player.SportID)
		}
		position := row.ReadText("position", maxPlayerLabelLength)
		positionKey := [2]string{player.SportID, csvimport.NormalizeKey(position)}
		slot, exists := firstSlots[positionKey]
		if !exists {
			slot = DepthChartSlot{SportID: player.SportID, Position: position, Unit: row.ReadText("unit", maxPlayerLabelLength), SortOrder: row.Number}
			firstSlots[positionKey] = slot
		}
		slot.PlayerID, slot.Depth = player.ID, row.ReadInteger("order", 1, maxDepth)
		row.RequireUnique("sport, position and order", positionKey, slot.Depth)
		row.RequireUnique("position and player", positionKey, slot.PlayerID)
		return slot
	})
}
