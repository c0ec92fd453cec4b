// Package apnstest is a local HTTP/2 server that stands in for APNs.
package apnstest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/apns"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/push"
)

const (
	teamID          = "TEAM123456"
	keyID           = "KEY1234567"
	maxPayloadBytes = 4096
)

// Push is a request that the server accepted.
type Push struct {
	Token   string
	Header  http.Header
	Body    string
	Payload Payload
}

// Payload holds the decoded keys that tests compare.
type Payload struct {
	Path string `json:"path"`
	APS  struct {
		Alert         push.AlertText `json:"alert"`
		Event         string         `json:"event"`
		Timestamp     int64          `json:"timestamp"`
		DismissalDate int64          `json:"dismissal-date"`
		ContentState  map[string]any `json:"content-state"`
	} `json:"aps"`
}

type failure struct {
	status int
	reason string
}

// Server fails the test on a request that is not HTTP/2, is not signed with its key or is over 4 KB.
type Server struct {
	t          testing.TB
	httpServer *httptest.Server
	privateKey *ecdsa.PrivateKey

	mutex                 sync.Mutex
	pushes                []Push
	failuresByToken       map[string][]failure
	verifiedAuthorization string
}

// NewServer starts a server that stops with the test.
func NewServer(t testing.TB) *Server {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	s := &Server{t: t, privateKey: privateKey, failuresByToken: map[string][]failure{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /3/device/{token}", s.receivePush)
	s.httpServer = httptest.NewUnstartedServer(mux)
	s.httpServer.EnableHTTP2 = true
	s.httpServer.StartTLS()
	t.Cleanup(s.httpServer.Close)
	return s
}

// NewClient returns the real client, pointed at this server, for the bundle ID app.redcrest.
func (s *Server) NewClient(clock calendar.Clock) *apns.Client {
	s.t.Helper()
	keyBytes, err := x509.MarshalPKCS8PrivateKey(s.privateKey)
	require.NoError(s.t, err)
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(s.httpServer.Certificate())
	client, err := apns.NewClient(apns.Options{
		BaseURL:       s.httpServer.URL,
		BundleID:      "app.redcrest",
		TeamID:        teamID,
		KeyID:         keyID,
		PrivateKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
		Clock:         clock,
		RootCAs:       rootCAs,
	})
	require.NoError(s.t, err)
	return client
}

// FailNextPush queues an error response for one request to the token.
func (s *Server) FailNextPush(token string, status int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failuresByToken[token] = append(s.failuresByToken[token], failure{status: status, reason: reason})
}

// TakePushes returns the pushes that were accepted since the previous call.
func (s *Server) TakePushes() []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	pushes := s.pushes
	s.pushes = nil
	return pushes
}

func (s *Server) receivePush(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	received := Push{Token: request.PathValue("token"), Header: request.Header, Body: string(body)}
	assert.NoError(s.t, err)
	assert.NoError(s.t, json.Unmarshal(body, &received.Payload))
	assert.Equal(s.t, "HTTP/2.0", request.Proto)
	assert.LessOrEqual(s.t, len(body), maxPayloadBytes)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.verifyAuthorization(request.Header.Get("Authorization"))
	if failures := s.failuresByToken[received.Token]; len(failures) > 0 {
		s.failuresByToken[received.Token] = failures[1:]
		http.Error(writer, fmt.Sprintf(`{"reason":%q}`, failures[0].reason), failures[0].status)
		return
	}
	s.pushes = append(s.pushes, received)
}

// verifyAuthorization checks each provider token once, so that signature checks do not dominate a benchmark.
func (s *Server) verifyAuthorization(authorization string) {
	if authorization != "" && authorization == s.verifiedAuthorization {
		return
	}
	getKey := func(*jwt.Token) (any, error) { return &s.privateKey.PublicKey, nil }
	token, err := jwt.Parse(strings.TrimPrefix(authorization, "bearer "), getKey,
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(teamID))
	if assert.NoError(s.t, err) && assert.Equal(s.t, keyID, token.Header["kid"]) && assert.Contains(s.t, token.Claims, "iat") {
		s.verifiedAuthorization = authorization
	}
}
