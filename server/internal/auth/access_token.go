package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"redcrest/server/internal/problem"
)

const accessTokenLifetime = 15 * time.Minute

// Identity is all that an access token asserts. Role, premium and mute are read from the database.
type Identity struct {
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
}

type accessClaims struct {
	jwt.RegisteredClaims
	Identity
}

// IssueAccessToken returns a short-lived JWT for the identity.
func (s *Service) IssueAccessToken(identity Identity) (string, error) {
	expiresAt := jwt.NewNumericDate(s.clock.Now().Add(accessTokenLifetime))
	claims := accessClaims{RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: expiresAt}, Identity: identity}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

// VerifyAccessToken returns the token's identity, or a 401 problem.
func (s *Service) VerifyAccessToken(token string) (Identity, error) {
	var claims accessClaims
	getKey := func(*jwt.Token) (any, error) { return s.options.Secret, nil }
	if _, err := s.tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return Identity{}, problem.Unauthenticated("access token is missing, invalid or expired")
	}
	return claims.Identity, nil
}
