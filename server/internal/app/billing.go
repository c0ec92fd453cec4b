package app

import (
	"time"

	"redcrest/server/internal/accountdeletion"
	"redcrest/server/internal/api"
	"redcrest/server/internal/billing"
	"redcrest/server/internal/jobs"
)

// BillingDependencies configures App Store verification and the contact address. Each is nil when not configured.
type BillingDependencies struct {
	AppStoreVerifier billing.Verifier
	ContactEmail     *string
}

func (a *App) wireBilling() {
	a.handlers.BillingHandler = api.BillingHandler{Billing: billing.NewService(a.DB, a.Clock, a.deps.AppStoreVerifier)}
	a.handlers.AccountHandler = api.AccountHandler{Deletion: accountdeletion.NewService(a.DB, a.Auth), ContactEmail: a.deps.ContactEmail}
	a.Jobs.Register(jobs.Job{Name: "revoke-apple-tokens", Interval: time.Minute, Run: a.Auth.RevokeAppleTokens})
	a.Jobs.Register(jobs.Job{Name: "delete-expired-mutes", Interval: time.Hour, Run: a.Auth.DeleteExpiredMutes})
}
