// Package auth signs users in by email code or with Apple, and issues their tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/ratelimit"
)

// Email is a plain-text message to one address.
type Email struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer delivers email.
type Mailer interface {
	SendEmail(ctx context.Context, email Email) error
}

// Options holds the collaborators of a Service.
type Options struct {
	// Secret signs access tokens and keys the stored hashes.
	Secret  []byte
	Limiter *ratelimit.Limiter
	Mailer  Mailer
	// Apple is nil when Sign in with Apple is not configured.
	Apple AppleClient
}

// Service authenticates users.
type Service struct {
	db          *gorm.DB
	clock       *calendar.Calendar
	options     Options
	tokenParser *jwt.Parser
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, options Options) *Service {
	tokenParser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(clock.Now))
	return &Service{db: db, clock: clock, options: options, tokenParser: tokenParser}
}

// computeKeyedHash returns an HMAC of value. The purpose keeps the hashes of different uses apart.
func (s *Service) computeKeyedHash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}
