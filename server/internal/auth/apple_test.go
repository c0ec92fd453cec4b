package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

func postAppleCredential(server *servertest.Server) *servertest.Response {
	return server.Anonymous.Post("/auth/apple", servertest.Body{"identityToken": "subject-1", "authorizationCode": "code", "nonce": "nonce"})
}

func TestAppleSubjectIdentifiesTheAccount(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	first := server.NewClient(servertest.Decode[apitypes.Tokens](postAppleCredential(server)))
	second := server.NewClient(servertest.Decode[apitypes.Tokens](postAppleCredential(server)))

	assert.Equal(t, first.UserID, second.UserID)
}

func TestAppleSignInIsUnavailableWhenNotConfigured(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, func(deps *app.Dependencies) { deps.Apple = nil })

	postAppleCredential(server).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}
