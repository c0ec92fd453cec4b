package main

import (
	"context"
	"errors"
	"fmt"

	"redcrest/server/internal/adapter/apple"
	"redcrest/server/internal/adapter/smtp"
	"redcrest/server/internal/app"
)

const minSecretLength = 32

type authSettings struct {
	Secret          string `env:"SERVER_SECRET,notEmpty"`
	SMTP            smtp.Settings
	AppleKeyID      string `env:"APPLE_SIGN_IN_KEY_ID"`
	ApplePrivateKey string `env:"APPLE_SIGN_IN_KEY_FILE,file"`
}

func (s *serveSettings) configureAuth(ctx context.Context, deps *app.Dependencies) (err error) {
	if len(s.Auth.Secret) < minSecretLength {
		return fmt.Errorf("SERVER_SECRET must have at least %d characters", minSecretLength)
	}
	deps.Secret = []byte(s.Auth.Secret)
	if deps.Mailer, err = smtp.NewMailer(s.Auth.SMTP); err != nil {
		return err
	}

	if s.Auth.AppleKeyID == "" && s.Auth.ApplePrivateKey == "" {
		return nil
	}
	if s.AppleTeamID == "" || s.Auth.AppleKeyID == "" || s.Auth.ApplePrivateKey == "" {
		return errors.New("APPLE_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_KEY_FILE must be set together")
	}
	deps.Apple, err = apple.NewClient(ctx, apple.Options{
		BaseURL:       apple.Issuer,
		BundleID:      s.AppleBundleID,
		TeamID:        s.AppleTeamID,
		KeyID:         s.Auth.AppleKeyID,
		PrivateKeyPEM: s.Auth.ApplePrivateKey,
	})
	return err
}
