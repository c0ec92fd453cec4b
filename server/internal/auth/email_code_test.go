package auth_test

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/servertest"
)

const email = "fan@example.com"

var codePattern = regexp.MustCompile(`\d{6}`)

type failingMailer struct{}

func (failingMailer) SendEmail(context.Context, auth.Email) error {
	return errors.New("connection refused")
}

func postCodeRequest(server *servertest.Server, address string) *servertest.Response {
	return server.Anonymous.Post("/auth/email/request", servertest.Body{"email": address})
}

func requestCode(server *servertest.Server, address string) string {
	postCodeRequest(server, address).RequireSuccess()
	emails := server.Mailer.Emails.List()
	return codePattern.FindString(emails[len(emails)-1].Body)
}

func verifyCode(server *servertest.Server, address, code string) *servertest.Response {
	return server.Anonymous.Post("/auth/email/verify", servertest.Body{"email": address, "code": code})
}

func signInByEmail(server *servertest.Server, address string) *servertest.Client {
	return server.NewClient(servertest.Decode[apitypes.Tokens](verifyCode(server, address, requestCode(server, address))))
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestFirstSignInCreatesAnEmptyProfile(t *testing.T) {
	t.Parallel()
	created := signInByEmail(servertest.New(t), email).GetProfile()

	assert.Nil(t, created.Handle)
	assert.Zero(t, created.Coins)
	assert.Zero(t, created.StreakDays)
}

func TestEmailIgnoresCaseAndSurroundingSpace(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	assert.Equal(t, signInByEmail(server, email).UserID, signInByEmail(server, "  Fan@Example.COM ").UserID)
}

func TestAddressWithDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	postCodeRequest(servertest.New(t), "Fan<fan@example.com>").RequireProblem(http.StatusBadRequest, "email_invalid")
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := requestCode(server, email)

	responses := servertest.RunConcurrently(4, func(int) *servertest.Response { return verifyCode(server, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, servertest.CountStatuses(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := requestCode(server, email)

	server.FakeClock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestCodeExpiresAfterFiveWrongTries(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := requestCode(server, email)

	for range 5 {
		verifyCode(server, email, buildWrongCode(code)).RequireProblem(http.StatusBadRequest, "code_incorrect")
	}

	verifyCode(server, email, code).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestAddressGetsFiveCodesPerHour(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	responses := servertest.RunConcurrently(8, func(int) *servertest.Response { return postCodeRequest(server, email) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, servertest.CountStatuses(responses))
}

func TestFailedSendKeepsTheEarlierCode(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := requestCode(server, email)
	failing := server.StartInstance(func(deps *app.Dependencies) { deps.Mailer = failingMailer{} })

	postCodeRequest(failing, email).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")

	verifyCode(server, email, code).RequireSuccess()
}
