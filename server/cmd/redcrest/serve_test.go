package main

import (
	"net/http"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

// numericLogFields matches the values that could equal a six-digit code by chance.
var numericLogFields = regexp.MustCompile(`"(time|duration)":[^,]+`)

func (s *serverProcess) sendAndGetLogRecord(next request) logRecord {
	s.t.Helper()
	requestID := s.sendRequest(next).requestID
	require.NotEmpty(s.t, requestID)
	return s.waitForLogRecord(func(record logRecord) bool { return record.RequestID == requestID })
}

func (s *serverProcess) waitForMetric(expectedText string) {
	s.t.Helper()
	servertest.WaitUntil(s.t, "the metrics have "+expectedText, func() bool {
		received, err := buildGet("", "/metrics").sendTo(s.t.Context(), s.metricsURL)
		require.NoError(s.t, err)
		return strings.Contains(string(received.body), expectedText)
	})
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	server := newEmptyDeployment(t).startServer("server")
	token := server.createAccount("card_fan1").AccessToken
	vote, unblockAwards := buildVote(token, server.getPollID(token)), server.blockAwards()
	var received response
	var voter errgroup.Group
	voter.Go(func() (err error) {
		received, err = vote.sendTo(t.Context(), server.url)
		return err
	})
	server.waitUntilAwardIsBlocked()

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	server.waitForLogRecord(func(record logRecord) bool { return record.Message == "shutting down" })
	unblockAwards()

	require.NoError(t, voter.Wait())
	assert.Equal(t, http.StatusOK, received.status)
	assert.NoError(t, server.command.Wait())
}

func TestRequestIsLoggedUnderItsIDWithTheRoutePattern(t *testing.T) {
	t.Parallel()
	server := newEmptyDeployment(t).startServer("server")

	record := server.sendAndGetLogRecord(buildGet("", "/handles/card_fan1"))

	assert.Equal(t, "/handles/:handle", record.Route)
	assert.Equal(t, http.StatusUnauthorized, record.Status)
}

func TestLogHasNoTokenCodeOrEmailAddress(t *testing.T) {
	t.Parallel()
	server := newEmptyDeployment(t).withSettings(map[string]string{"LOG_LEVEL": "debug"}).startServer("server")

	fan := server.createAccount("card_fan1")
	refreshed := fetchResult[apitypes.Tokens](server, buildPost("", "/auth/refresh", servertest.Body{"refreshToken": fan.RefreshToken}))
	server.sendAndGetLogRecord(buildPost("", "/auth/email/verify", servertest.Body{"email": fan.email, "code": fan.emailCode + "x"}))
	server.sendAndGetLogRecord(buildGet(fan.AccessToken, "/unknown?token="+fan.AccessToken))

	logText := numericLogFields.ReplaceAllString(server.readLog(), "")
	for _, secret := range []string{fan.AccessToken, fan.RefreshToken, refreshed.RefreshToken, fan.emailCode, fan.email, serverSecret} {
		assert.NotContains(t, logText, secret)
	}
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	installation := newEmptyDeployment(t)
	forwarded := buildGet("", "/healthz").withHeader("X-Forwarded-For", "198.51.100.1, 203.0.113.7")

	for trustedProxies, expectedIP := range map[string]string{"": "127.0.0.1", "10.0.0.0/8,127.0.0.1": "203.0.113.7"} {
		server := installation.withSettings(map[string]string{"TRUSTED_PROXIES": trustedProxies}).startServer("server")

		assert.Equal(t, expectedIP, server.sendAndGetLogRecord(forwarded).ClientIP)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	server := newEmptyDeployment(t).startServer("server")

	assert.Equal(t, http.StatusNotFound, server.sendRequest(buildGet("", "/metrics")).status)
	server.sendRequest(buildGet("", "/handles/card_fan1"))

	server.waitForMetric(`redcrest_http_requests_total{method="any",route="unmatched",status="404"} 1`)
	server.waitForMetric(`redcrest_http_request_duration_seconds_count{method="GET",route="/handles/:handle"} 1`)
	server.waitForMetric(`redcrest_job_runs_total{name="rank-ended-weeks",result="success"}`)
	server.waitForMetric(`go_sql_max_open_connections{db_name="redcrest"} 8`)
}
