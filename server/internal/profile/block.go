package profile

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

type userBlock struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// BlockUser hides the blocked user's content from the blocker.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return problem.Invalid("invalid_request", "user %s cannot block their own account", blockerID)
	}
	db := s.db.WithContext(ctx)
	if _, err := GetByID(db, blockedID); err != nil {
		return err
	}
	block := userBlock{BlockerID: blockerID, BlockedID: blockedID}
	if err := db.Clauses(database.IgnoreConflict).Create(&block).Error; err != nil {
		return fmt.Errorf("block user %s: %w", blockedID, err)
	}
	return nil
}

// UnblockUser removes a block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := s.db.WithContext(ctx).Delete(&userBlock{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
	if err != nil {
		return fmt.Errorf("unblock user %s: %w", blockedID, err)
	}
	return nil
}

// ListBlockedUsers returns a page of the users that blockerID has blocked.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, page pagination.Request) (apitypes.UserSummaryPage, error) {
	type blockedUser struct {
		Profile
		BlockedAt time.Time
	}
	query := s.db.WithContext(ctx).Table("profiles").Select("profiles.*, user_blocks.created_at AS blocked_at").
		Joins("JOIN user_blocks ON blocked_id = profiles.id").Where("blocker_id = ?", blockerID)
	order := pagination.Order{TimeColumn: "user_blocks.created_at", IDColumn: "blocked_id"}
	users, nextCursor, err := pagination.FindPage(query, page, order, func(user blockedUser) pagination.TimeKey {
		return pagination.TimeKey{Time: user.BlockedAt, ID: user.ID}
	})
	items := sliceutil.Map(users, func(user blockedUser) apitypes.UserSummary { return user.ToSummary(s.clock.Now()) })
	return apitypes.UserSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// NotBlockedBy is a WHERE condition that drops the rows whose userColumn names a user that the viewer has blocked.
// uuid.Nil stands for a viewer without blocks.
func NotBlockedBy(viewerID uuid.UUID, userColumn string) clause.Expr {
	if viewerID == uuid.Nil {
		return gorm.Expr("true")
	}
	return gorm.Expr("NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = ? AND blocked_id = ?)",
		viewerID, clause.Column{Name: userColumn})
}

// NotBlocking is a WHERE condition that drops the rows whose userColumn names a user who has blocked the viewer.
func NotBlocking(viewerID uuid.UUID, userColumn string) clause.Expr {
	return gorm.Expr("NOT EXISTS (SELECT FROM user_blocks WHERE blocked_id = ? AND blocker_id = ?)",
		viewerID, clause.Column{Name: userColumn})
}

// HasBlocks is a condition that holds when the viewer has blocked anyone.
func HasBlocks(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("EXISTS (SELECT FROM user_blocks WHERE blocker_id = ?)", viewerID)
}

// HasBlocked reports whether blockerID has blocked blockedID.
func HasBlocked(db *gorm.DB, blockerID, blockedID uuid.UUID) (bool, error) {
	var blockCount int64
	err := db.Model(&userBlock{}).Where("blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Count(&blockCount).Error
	if err != nil {
		return false, fmt.Errorf("read block of %s by %s: %w", blockedID, blockerID, err)
	}
	return blockCount > 0, nil
}
