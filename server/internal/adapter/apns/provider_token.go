package apns

import (
	"crypto/ecdsa"
	"fmt"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// APNs refuses a token that is over 60 minutes old, and a replacement within 20 minutes.
const providerTokenLifetime = 40 * time.Minute

// providerTokenSource signs and caches the JWT that authenticates the server.
type providerTokenSource struct {
	options    Options
	privateKey *ecdsa.PrivateKey

	mutex    sync.Mutex
	token    string
	issuedAt time.Time
}

func newProviderTokenSource(options Options) (*providerTokenSource, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(options.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse APNs private key %s: %w", options.KeyID, err)
	}
	return &providerTokenSource{options: options, privateKey: privateKey}, nil
}

func (s *providerTokenSource) getToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.options.Clock.Now()
	if s.token != "" && now.Sub(s.issuedAt) < providerTokenLifetime {
		return s.token, nil
	}
	unsigned := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{"iss": s.options.TeamID, "iat": now.Unix()})
	unsigned.Header["kid"] = s.options.KeyID
	token, err := unsigned.SignedString(s.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	s.token, s.issuedAt = token, now
	return token, nil
}

// invalidateToken discards the token unless a concurrent request has replaced it already.
func (s *providerTokenSource) invalidateToken(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.token == token {
		s.token = ""
	}
}
