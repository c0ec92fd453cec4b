// Package accountdeletion deletes an account across every feature.
package accountdeletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/auth"
	"redcrest/server/internal/community"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/show"
)

// postDeletionSteps delete the content that would otherwise remain without an author.
var postDeletionSteps = []func(tx *gorm.DB, authorID uuid.UUID) error{community.DeletePostsOf, news.DeleteItemsOf, show.DeleteMessagesOf}

// Service deletes accounts.
type Service struct {
	db   *gorm.DB
	auth *auth.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, authService *auth.Service) *Service {
	return &Service{db: db, auth: authService}
}

// DeleteAccount deletes the profile in one transaction. Foreign keys delete its personal data and anonymize its posts,
// and package media deletes the files that are left without an owner.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, deletePosts bool) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := profile.LockSignedIn(tx, userID)
		if err != nil {
			return err
		}
		if err := s.auth.ReleaseIdentity(tx, user); err != nil {
			return err
		}
		if err := reward.CancelOpenRedemptions(tx, userID); err != nil {
			return err
		}
		if deletePosts {
			for _, runStep := range postDeletionSteps {
				if err := runStep(tx, userID); err != nil {
					return err
				}
			}
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", userID, err)
	}
	return nil
}
