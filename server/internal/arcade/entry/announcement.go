package entry

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
)

// ListAnnouncements returns the settled coins that the user has not been told about, at most 100 at a time.
func ListAnnouncements(db *gorm.DB, userID uuid.UUID) ([]apitypes.CoinAnnouncement, error) {
	announcements := []apitypes.CoinAnnouncement{}
	err := db.Raw(`
		SELECT game_id, kind, unannounced_coins AS amount, (SELECT title FROM arcade_games WHERE id = game_id)
		FROM arcade_entries WHERE user_id = ? AND unannounced_coins <> 0
		ORDER BY created_at LIMIT 100`, userID).Scan(&announcements).Error
	if err != nil {
		return nil, fmt.Errorf("list announcements of user %s: %w", userID, err)
	}
	return announcements, nil
}

// DismissAnnouncements records that the user has seen the settled coins of the games.
func DismissAnnouncements(db *gorm.DB, userID uuid.UUID, gameIDs []string) error {
	err := db.Exec("UPDATE arcade_entries SET unannounced_coins = 0 WHERE user_id = ? AND game_id = ANY(?) AND unannounced_coins <> 0",
		userID, database.Array(gameIDs)).Error
	if err != nil {
		return fmt.Errorf("dismiss announcements of user %s: %w", userID, err)
	}
	return nil
}
