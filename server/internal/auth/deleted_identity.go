package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/profile"
)

const revocationBatchSize = 100

type retainedMute struct {
	SubjectHash []byte
	MutedUntil  time.Time
}

// appleRevocation is a deleted account's refresh token that Apple has not yet revoked.
type appleRevocation struct {
	SubjectHash  []byte
	RefreshToken string
}

// ReleaseIdentity prepares the sign-in identity for the deletion of its profile:
// it retains a running mute, queues the Apple token for revocation and deletes the emailed codes.
func (s *Service) ReleaseIdentity(tx *gorm.DB, user profile.Profile) error {
	subjectHash := s.hashSubject(user.AuthSubject)
	if user.IsMuted(s.clock.Now()) {
		if err := tx.Create(&retainedMute{SubjectHash: subjectHash, MutedUntil: *user.MutedUntil}).Error; err != nil {
			return fmt.Errorf("retain mute of user %s: %w", user.ID, err)
		}
	}
	if email, isEmail := strings.CutPrefix(user.AuthSubject, emailSubjectPrefix); isEmail {
		return tx.Delete(&emailCode{}, "email = ?", email).Error
	}
	return tx.Exec(`
		INSERT INTO apple_revocations (refresh_token, subject_hash)
		SELECT refresh_token, ? FROM apple_credentials WHERE user_id = ?`, subjectHash, user.ID).Error
}

// RevokeAppleTokens revokes the tokens of deleted accounts. A token stays queued until Apple accepts or disowns it.
func (s *Service) RevokeAppleTokens(ctx context.Context) error {
	if s.options.Apple == nil {
		return nil
	}
	db := s.db.WithContext(ctx)
	var revocations []appleRevocation
	// A run stops at its first failure, so the random order keeps one failing token from blocking the others.
	if err := db.Order("random()").Limit(revocationBatchSize).Find(&revocations).Error; err != nil {
		return fmt.Errorf("list Apple revocations: %w", err)
	}
	for _, revocation := range revocations {
		err := s.options.Apple.RevokeToken(ctx, revocation.RefreshToken)
		if err != nil && !errors.Is(err, ErrAppleCredentialInvalid) {
			return fmt.Errorf("revoke Apple token: %w", err)
		}
		err = db.Delete(&appleRevocation{}, "subject_hash = ? AND refresh_token = ?", revocation.SubjectHash, revocation.RefreshToken).Error
		if err != nil {
			return fmt.Errorf("delete Apple revocation: %w", err)
		}
	}
	return nil
}

// DeleteExpiredMutes removes the retained mutes that have ended.
func (s *Service) DeleteExpiredMutes(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&retainedMute{}, "muted_until <= ?", s.clock.Now()).Error
}

// findOrCreateUser returns the identity's profile and applies the mute of its deleted predecessor.
// It also drops a queued revocation, which would end the authorization that the user has just given.
func (s *Service) findOrCreateUser(tx *gorm.DB, authSubject string) (profile.Profile, error) {
	user, err := profile.FindOrCreate(tx, authSubject)
	if err != nil {
		return user, err
	}
	subjectHash := s.hashSubject(authSubject)
	err = tx.Exec(`
		WITH mute AS (DELETE FROM retained_mutes WHERE subject_hash = ? RETURNING muted_until)
		UPDATE profiles SET muted_until = mute.muted_until FROM mute WHERE id = ?`, subjectHash, user.ID).Error
	if err != nil {
		return user, fmt.Errorf("apply retained mute to user %s: %w", user.ID, err)
	}
	return user, tx.Delete(&appleRevocation{}, "subject_hash = ?", subjectHash).Error
}

func (s *Service) hashSubject(authSubject string) []byte {
	return s.computeKeyedHash("deleted-identity", authSubject)
}
