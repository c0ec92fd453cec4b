package main

import (
	"fmt"
	"net/mail"

	"redcrest/server/internal/adapter/appstore"
	"redcrest/server/internal/app"
)

type billingSettings struct {
	RootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file"`
	AcceptsSandbox  bool   `env:"APP_STORE_ACCEPT_SANDBOX" envDefault:"true"`
	ContactEmail    string `env:"CONTACT_EMAIL"`
}

func (s *serveSettings) configureBilling(deps *app.Dependencies) error {
	if s.Billing.ContactEmail != "" {
		address, err := mail.ParseAddress(s.Billing.ContactEmail)
		if err != nil {
			return fmt.Errorf("CONTACT_EMAIL %q: %w", s.Billing.ContactEmail, err)
		}
		deps.ContactEmail = &address.Address
	}
	if s.Billing.RootCertificate != "" {
		verifier, err := appstore.NewVerifier(appstore.Options{
			RootCertificate: []byte(s.Billing.RootCertificate), BundleID: s.AppleBundleID, AcceptsSandbox: s.Billing.AcceptsSandbox,
		})
		if err != nil {
			return fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
		}
		deps.AppStoreVerifier = verifier
	}
	return nil
}
