package apns_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/apns"
	"redcrest/server/internal/adapter/apns/apnstest"
	"redcrest/server/internal/push"
)

var testMessage = push.Message{
	Token:       "abcdef012345",
	Type:        push.TypeAlert,
	Priority:    push.PriorityImmediate,
	CollapseKey: strings.Repeat("k", 200),
	ExpiresAt:   time.Unix(1_800_000_000, 0),
	Payload:     map[string]string{"path": "arcade"},
}

func sendAndReadHeader(t *testing.T, server *apnstest.Server, client *apns.Client) http.Header {
	t.Helper()
	require.NoError(t, client.SendPush(t.Context(), testMessage))
	pushes := server.TakePushes()
	require.Len(t, pushes, 1)
	return pushes[0].Header
}

func TestAlertHasTheHeadersOfAPNs(t *testing.T) {
	t.Parallel()
	server := apnstest.NewServer(t)

	header := sendAndReadHeader(t, server, server.NewClient(clockwork.NewFakeClock()))

	assert.Equal(t, "app.redcrest", header.Get("Apns-Topic"))
	assert.Equal(t, "alert", header.Get("Apns-Push-Type"))
	assert.Equal(t, "10", header.Get("Apns-Priority"))
	assert.Equal(t, "1800000000", header.Get("Apns-Expiration"))
	assert.Len(t, header.Get("Apns-Collapse-Id"), 64)
}

func TestProviderTokenIsReplacedBetween20And60Minutes(t *testing.T) {
	t.Parallel()
	server, clock := apnstest.NewServer(t), clockwork.NewFakeClock()
	client := server.NewClient(clock)
	firstToken := sendAndReadHeader(t, server, client).Get("Authorization")

	clock.Advance(20 * time.Minute)
	assert.Equal(t, firstToken, sendAndReadHeader(t, server, client).Get("Authorization"))
	clock.Advance(39 * time.Minute)
	assert.NotEqual(t, firstToken, sendAndReadHeader(t, server, client).Get("Authorization"))
}

func TestProviderTokenIsReplacedWhenReportedAsExpired(t *testing.T) {
	t.Parallel()
	server, clock := apnstest.NewServer(t), clockwork.NewFakeClock()
	client := server.NewClient(clock)
	firstToken := sendAndReadHeader(t, server, client).Get("Authorization")
	server.FailNextPush(testMessage.Token, http.StatusForbidden, "ExpiredProviderToken")

	require.Error(t, client.SendPush(t.Context(), testMessage))
	clock.Advance(time.Second)

	assert.NotEqual(t, firstToken, sendAndReadHeader(t, server, client).Get("Authorization"))
}

func TestFailuresAreClassified(t *testing.T) {
	t.Parallel()
	server := apnstest.NewServer(t)
	client := server.NewClient(clockwork.NewFakeClock())
	for _, testCase := range []struct {
		status                     int
		reason                     string
		isInvalidToken, isRejected bool
	}{
		{status: 410, reason: "Unregistered", isInvalidToken: true},
		{status: 410, reason: "ExpiredToken", isInvalidToken: true},
		{status: 400, reason: "BadDeviceToken", isInvalidToken: true},
		{status: 400, reason: "BadTopic", isRejected: true},
		{status: 413, reason: "PayloadTooLarge", isRejected: true},
		{status: 400, reason: "IdleTimeout"},
		{status: 403, reason: "InvalidProviderToken"},
		{status: 429, reason: "TooManyRequests"},
		{status: 503, reason: "ServiceUnavailable"},
	} {
		server.FailNextPush(testMessage.Token, testCase.status, testCase.reason)

		err := client.SendPush(t.Context(), testMessage)

		require.ErrorContains(t, err, testCase.reason)
		assert.Equal(t, testCase.isInvalidToken, errors.Is(err, push.ErrInvalidToken), testCase.reason)
		assert.Equal(t, testCase.isRejected, errors.Is(err, push.ErrRejected), testCase.reason)
	}
}

func TestTransportErrorOmitsTheDeviceToken(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := apnstest.NewServer(t).NewClient(clockwork.NewFakeClock()).SendPush(ctx, testMessage)

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, err.Error(), testMessage.Token)
}

func TestMalformedPrivateKeyIsRefused(t *testing.T) {
	t.Parallel()
	_, err := apns.NewClient(apns.Options{PrivateKeyPEM: "not a key"})
	require.ErrorContains(t, err, "parse APNs private key")
}
