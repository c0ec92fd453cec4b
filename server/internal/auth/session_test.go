package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func postRefresh(server *servertest.Server, refreshToken string) *servertest.Response {
	return server.Anonymous.Post("/auth/refresh", servertest.Body{"refreshToken": refreshToken})
}

func rotateToken(server *servertest.Server, refreshToken string) string {
	return servertest.Decode[apitypes.Tokens](postRefresh(server, refreshToken)).RefreshToken
}

func TestLostRefreshResponseCanBeRetriedMuchLater(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	original := server.CreateFan().RefreshToken
	lostSuccessor := rotateToken(server, original)

	server.FakeClock.Advance(90 * 24 * time.Hour)

	assert.Equal(t, lostSuccessor, rotateToken(server, original))
}

func TestRefreshTokenIsInvalidOnceItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	original := server.CreateFan().RefreshToken

	rotateToken(server, rotateToken(server, original))

	postRefresh(server, original).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	refreshToken := server.CreateFan().RefreshToken

	server.Anonymous.Post("/auth/sign-out", servertest.Body{"refreshToken": refreshToken}).RequireSuccess()

	postRefresh(server, refreshToken).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	client := server.Anonymous.WithHeader("Authorization", "Bearer "+server.CreateFan().IssueAccessToken())
	client.Get("/me").RequireSuccess()

	server.FakeClock.Advance(16 * time.Minute)

	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}
