package main

import (
	"errors"

	"redcrest/server/internal/adapter/apns"
	"redcrest/server/internal/app"
)

type pushSettings struct {
	KeyID       string `env:"APNS_KEY_ID"`
	PrivateKey  string `env:"APNS_KEY_FILE,file"`
	UsesSandbox bool   `env:"APNS_SANDBOX"`
}

func (s *serveSettings) configurePush(deps *app.Dependencies) (err error) {
	if s.Push.KeyID == "" && s.Push.PrivateKey == "" {
		return nil
	}
	if s.AppleTeamID == "" || s.Push.KeyID == "" || s.Push.PrivateKey == "" {
		return errors.New("APPLE_TEAM_ID, APNS_KEY_ID and APNS_KEY_FILE must be set together")
	}
	baseURL := apns.ProductionURL
	if s.Push.UsesSandbox {
		baseURL = apns.SandboxURL
	}
	deps.PushSender, err = apns.NewClient(apns.Options{
		BaseURL:       baseURL,
		BundleID:      s.AppleBundleID,
		TeamID:        s.AppleTeamID,
		KeyID:         s.Push.KeyID,
		PrivateKeyPEM: s.Push.PrivateKey,
		Clock:         deps.Clock,
	})
	return err
}
