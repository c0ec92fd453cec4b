package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// ErrAppleCredentialInvalid means that a credential is forged, expired or for another app, not that Apple is unreachable.
var ErrAppleCredentialInvalid = errors.New("credential is not valid for Sign in with Apple")

var errAppleNotConfigured = errors.New("no Apple client is configured")

// AppleClient calls the Sign in with Apple service.
type AppleClient interface {
	// VerifyIdentityToken returns the token's subject.
	VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (string, error)
	// ExchangeCode returns the refresh token that RevokeToken needs.
	ExchangeCode(ctx context.Context, authorizationCode string) (string, error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

type appleCredential struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	RefreshToken string
}

// SignInWithApple verifies the credential and starts a session.
func (s *Service) SignInWithApple(ctx context.Context, input apitypes.AppleCredentialInput) (apitypes.Tokens, error) {
	if s.options.Apple == nil {
		return apitypes.Tokens{}, convertAppleError(errAppleNotConfigured)
	}
	subject, err := s.options.Apple.VerifyIdentityToken(ctx, input.IdentityToken, input.Nonce)
	if err != nil {
		return apitypes.Tokens{}, convertAppleError(err)
	}
	refreshToken, err := s.options.Apple.ExchangeCode(ctx, input.AuthorizationCode)
	if err != nil {
		return apitypes.Tokens{}, convertAppleError(err)
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (apitypes.Tokens, error) {
		user, err := s.findOrCreateUser(tx, "apple:"+subject)
		if err != nil {
			return apitypes.Tokens{}, err
		}
		credential := appleCredential{UserID: user.ID, RefreshToken: refreshToken}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&credential).Error; err != nil {
			return apitypes.Tokens{}, fmt.Errorf("store Apple credential of user %s: %w", user.ID, err)
		}
		return s.StartSession(tx, user.ID)
	})
}

func convertAppleError(err error) error {
	if errors.Is(err, ErrAppleCredentialInvalid) {
		return problem.Invalid("apple_credential_invalid", "%v", err)
	}
	return problem.Unavailable("service_unavailable", "Sign in with Apple", err)
}
