package sports

import (
	"fmt"
	"maps"

	"gorm.io/gorm"

	"redcrest/server/internal/csvimport"
)

const playerBatchSize = 1000

// playerKey identifies a player within a sport, by external ID or by normalized name.
type playerKey struct {
	sportID string
	value   string
}

// playerIndex matches the rows of a file to the stored players.
type playerIndex struct {
	sports       SportResolver
	byExternalID map[playerKey]Player
	byName       map[playerKey][]Player
}

func loadPlayerIndex(tx *gorm.DB) (playerIndex, error) {
	resolver, err := LoadSportResolver(tx)
	if err != nil {
		return playerIndex{}, err
	}
	var players []Player
	if err := tx.Find(&players).Error; err != nil {
		return playerIndex{}, fmt.Errorf("list players: %w", err)
	}
	index := playerIndex{sports: resolver, byExternalID: map[playerKey]Player{}, byName: map[playerKey][]Player{}}
	for _, player := range players {
		if player.ExternalID != "" {
			index.byExternalID[playerKey{player.SportID, player.ExternalID}] = player
		}
		nameKey := playerKey{player.SportID, NormalizeName(player.Name)}
		index.byName[nameKey] = append(index.byName[nameKey], player)
	}
	return index, nil
}

// matchPlayer returns the stored player with the row's sport and id, or else its sport and name.
// Without a match, the result has only its SportID.
func (i playerIndex) matchPlayer(row *csvimport.Row) Player {
	sportID, externalID := i.sports.ReadSportID(row, "sport"), row.Get("id")
	if player, exists := i.byExternalID[playerKey{sportID, externalID}]; exists {
		return player
	}
	match := Player{SportID: sportID}
	for _, candidate := range i.byName[playerKey{sportID, NormalizeName(row.Get("name"))}] {
		// The same name under a different ID is a different player.
		if externalID != "" && candidate.ExternalID != "" {
			continue
		}
		if match.ID != "" {
			row.Reject("name", "several %s players are named %.80q: add an id column", sportID, row.Get("name"))
		}
		match = candidate
	}
	return match
}

// requirePlayer is matchPlayer for a file that cannot add players.
func (i playerIndex) requirePlayer(row *csvimport.Row) Player {
	player := i.matchPlayer(row)
	if player.ID == "" && player.SportID != "" {
		row.Reject("name", "no %s player matches %.80q: check the spelling, or import the roster first", player.SportID, row.Get("name"))
	}
	return player
}

// addPlayerAliases adds the header names that every file about players accepts.
func addPlayerAliases(aliases map[string]string) map[string]string {
	combined := map[string]string{"player": "name", "full_name": "name", "player_id": "id"}
	maps.Copy(combined, aliases)
	return combined
}
