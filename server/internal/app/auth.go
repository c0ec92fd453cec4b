package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/profile"
)

// AuthDependencies configures sign-in.
type AuthDependencies struct {
	// Secret keys every signature and hash that the server makes.
	Secret []byte
	Mailer auth.Mailer
	// Apple is nil when Sign in with Apple is not configured.
	Apple auth.AppleClient
}

type authServices struct {
	Auth     *auth.Service
	Profiles *profile.Service
}

func (a *App) wireAuth() {
	a.Profiles = profile.NewService(a.DB, a.Clock)
	a.Auth = auth.NewService(a.DB, a.Clock, auth.Options{
		Secret: a.deps.Secret, Limiter: a.limiter, Mailer: a.deps.Mailer, Apple: a.deps.Apple,
	})
	a.handlers.HealthHandler = api.HealthHandler{DB: a.DB, Redis: a.redis}
	a.handlers.AuthHandler = api.AuthHandler{Auth: a.Auth}
	a.handlers.ProfileHandler = api.ProfileHandler{Profiles: a.Profiles, Clock: a.Clock}
	a.Jobs.Register(jobs.Job{Name: "delete-old-email-codes", Interval: time.Hour, Run: a.Auth.DeleteOldCodes})
}
