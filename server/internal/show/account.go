package show

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteMessagesOf erases the user's chat messages. The rows remain, so that each show's sequence has no gap.
func DeleteMessagesOf(tx *gorm.DB, authorID uuid.UUID) error {
	err := tx.Model(&Message{}).Where("author_id = ?", authorID).Updates(map[string]any{"text": "", "removed": true}).Error
	if err != nil {
		return fmt.Errorf("erase chat messages of user %s: %w", authorID, err)
	}
	return nil
}
