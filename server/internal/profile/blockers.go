package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListBlockerIDs returns the users who have blocked blockedID.
func ListBlockerIDs(db *gorm.DB, blockedID uuid.UUID) ([]uuid.UUID, error) {
	var blockerIDs []uuid.UUID
	if err := db.Model(&userBlock{}).Where("blocked_id = ?", blockedID).Pluck("blocker_id", &blockerIDs).Error; err != nil {
		return nil, fmt.Errorf("list blockers of user %s: %w", blockedID, err)
	}
	return blockerIDs, nil
}

// ListBlockedIDs returns the users whom blockerID has blocked.
func ListBlockedIDs(db *gorm.DB, blockerID uuid.UUID) ([]uuid.UUID, error) {
	var blockedIDs []uuid.UUID
	if err := db.Raw("SELECT blocked_id FROM user_blocks WHERE blocker_id = ?", blockerID).Scan(&blockedIDs).Error; err != nil {
		return nil, fmt.Errorf("list users blocked by %s: %w", blockerID, err)
	}
	return blockedIDs, nil
}
