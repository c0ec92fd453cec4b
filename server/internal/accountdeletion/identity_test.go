package accountdeletion_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
)

// failingApple answers every revocation with err.
type failingApple struct {
	auth.AppleClient
	err error
}

func (a failingApple) RevokeToken(context.Context, string) error { return a.err }

func revokeWithFailure(t *testing.T, server *servertest.Server, failure error) error {
	instance := server.StartInstance(func(deps *app.Dependencies) { deps.Apple = failingApple{err: failure} })
	return instance.Jobs.RunAllOnce(t.Context())
}

func signInWithApple(server *servertest.Server) *servertest.Client {
	response := server.Anonymous.Post("/auth/apple", servertest.Body{"identityToken": "subject-1", "authorizationCode": "code", "nonce": "nonce"})
	return server.NewClient(servertest.Decode[apitypes.Tokens](response))
}

func deleteMutedAccount(t *testing.T, server *servertest.Server, mutedUntil string) {
	fan := signInWithApple(server)
	require.NoError(t, server.DB.Model(&profile.Profile{ID: fan.UserID}).Update("muted_until", server.ParseTime(mutedUntil)).Error)
	fan.Delete("/me").RequireSuccess()
}

func TestDeletedAccountsTokensStopWorkingAtOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()

	fan.Delete("/me").RequireSuccess()

	fan.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	server.Anonymous.Post("/auth/refresh", servertest.Body{"refreshToken": fan.RefreshToken}).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestAppleTokenIsRevokedOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	signInWithApple(server).Delete("/me").RequireSuccess()

	server.RunJobs()
	server.RunJobs()

	assert.Equal(t, []string{"refresh-code"}, server.Apple.RevokedTokens.List())
}

func TestRevocationIsRetriedAfterAnAppleOutage(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	signInWithApple(server).Delete("/me").RequireSuccess()

	require.Error(t, revokeWithFailure(t, server, errors.New("status 503")))
	server.RunJobs()

	assert.Equal(t, []string{"refresh-code"}, server.Apple.RevokedTokens.List())
}

func TestInvalidAppleTokenIsNotRetried(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	signInWithApple(server).Delete("/me").RequireSuccess()

	require.NoError(t, revokeWithFailure(t, server, auth.ErrAppleCredentialInvalid))
	server.RunJobs()

	assert.Empty(t, server.Apple.RevokedTokens.List())
}

func TestNewSignInCancelsAQueuedRevocation(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	signInWithApple(server).Delete("/me").RequireSuccess()

	signInWithApple(server)
	server.RunJobs()

	assert.Empty(t, server.Apple.RevokedTokens.List())
}

func TestRunningMuteOutlastsDeletion(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	deleteMutedAccount(t, server, "2026-10-21 12:00")
	server.RunJobs()

	signInWithApple(server).Delete("/me").RequireSuccess()

	assert.Equal(t, new(server.ParseTime("2026-10-21 12:00")), signInWithApple(server).GetProfile().MutedUntil)
}

func TestRetainedMuteIsDeletedWhenItEnds(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	deleteMutedAccount(t, server, "2026-10-21 12:00")

	server.SetTime("2026-10-21 12:00")
	server.RunJobs()

	assert.Zero(t, countRows(t, server, "retained_mutes"))
}
