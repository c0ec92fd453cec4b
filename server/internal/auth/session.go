package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// session is one signed-in device. The previous token stays valid until its successor is used,
// so a refresh whose response was lost can be repeated.
type session struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	TokenHash         []byte
	PreviousTokenHash []byte
	CreatedAt         time.Time
}

// StartSession signs the user in on a new device.
func (s *Service) StartSession(tx *gorm.DB, userID uuid.UUID) (apitypes.Tokens, error) {
	refreshToken := rand.Text()
	created := session{ID: database.NewID(), UserID: userID, TokenHash: hashToken(refreshToken)}
	if err := tx.Create(&created).Error; err != nil {
		return apitypes.Tokens{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return s.issueTokens(created, refreshToken)
}

// RefreshSession rotates the refresh token and issues a new access token.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (apitypes.Tokens, error) {
	// The successor is derived, not random, so a delayed duplicate of this request cannot replace it.
	successor := base64.RawURLEncoding.EncodeToString(s.computeKeyedHash("refresh-token", refreshToken))

	var rotated session
	result := s.db.WithContext(ctx).Model(&rotated).Clauses(clause.Returning{}).Where(matchToken(refreshToken)).
		Updates(map[string]any{"token_hash": hashToken(successor), "previous_token_hash": hashToken(refreshToken)})
	if result.Error != nil {
		return apitypes.Tokens{}, fmt.Errorf("rotate refresh token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apitypes.Tokens{}, problem.Unauthenticated("refresh token does not belong to a session")
	}
	return s.issueTokens(rotated, successor)
}

// EndSession deletes the session that the refresh token belongs to, if there is one.
func (s *Service) EndSession(ctx context.Context, refreshToken string) error {
	if err := s.db.WithContext(ctx).Where(matchToken(refreshToken)).Delete(&session{}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) issueTokens(current session, refreshToken string) (apitypes.Tokens, error) {
	accessToken, err := s.IssueAccessToken(Identity{UserID: current.UserID, SessionID: current.ID})
	return apitypes.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func matchToken(refreshToken string) clause.Expr {
	hash := hashToken(refreshToken)
	return gorm.Expr("token_hash = ? OR previous_token_hash = ?", hash, hash)
}

func hashToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
