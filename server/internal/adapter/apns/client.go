// Package apns sends pushes to the Apple Push Notification service over HTTP/2.
package apns

import (
	"bytes"
	"context"
	"crypto/sha256"
	"crypto/tls"
	"crypto/x509"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/push"
)

// The APNs environments. Builds that run from Xcode get sandbox tokens.
const (
	ProductionURL = "https://api.push.apple.com"
	SandboxURL    = "https://api.sandbox.push.apple.com"
)

const (
	requestTimeout     = 10 * time.Second
	pingInterval       = 30 * time.Second
	maxConnectionCount = 8
	maxResponseBytes   = 4096
)

// Options configures a Client.
type Options struct {
	BaseURL       string
	BundleID      string
	TeamID        string
	KeyID         string
	PrivateKeyPEM string
	Clock         calendar.Clock
	// RootCAs is nil to trust the system's certificate authorities.
	RootCAs *x509.CertPool
}

// Client implements push.Sender. It is safe for concurrent use.
type Client struct {
	options    Options
	httpClient *http.Client
	tokens     *providerTokenSource
}

// NewClient returns a client that connects on its first push and keeps its connections open.
func NewClient(options Options) (*Client, error) {
	tokens, err := newProviderTokenSource(options)
	if err != nil {
		return nil, err
	}
	transport := &http.Transport{
		ForceAttemptHTTP2:   true,
		HTTP2:               &http.HTTP2Config{SendPingTimeout: pingInterval},
		MaxConnsPerHost:     maxConnectionCount,
		MaxIdleConnsPerHost: maxConnectionCount,
		TLSHandshakeTimeout: requestTimeout,
		TLSClientConfig:     &tls.Config{RootCAs: options.RootCAs, MinVersion: tls.VersionTLS12},
	}
	return &Client{options: options, httpClient: &http.Client{Transport: transport, Timeout: requestTimeout}, tokens: tokens}, nil
}

// SendPush implements push.Sender.
func (c *Client) SendPush(ctx context.Context, message push.Message) error {
	providerToken, err := c.tokens.getToken()
	if err != nil {
		return err
	}
	request, err := c.buildRequest(ctx, message, providerToken)
	if err != nil {
		return fmt.Errorf("%w: build APNs request: %w", push.ErrRejected, err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		// Unwrapping the url.Error keeps the device token out of the log.
		return fmt.Errorf("send APNs request: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusOK {
		return nil
	}
	reason := readReason(response.Body)
	if reason == "ExpiredProviderToken" {
		c.tokens.invalidateToken(providerToken)
	}
	return classifyFailure(response.StatusCode, reason)
}

func (c *Client) buildRequest(ctx context.Context, message push.Message, providerToken string) (*http.Request, error) {
	payload, err := json.Marshal(message.Payload)
	if err != nil {
		return nil, err
	}
	deviceURL := c.options.BaseURL + "/3/device/" + url.PathEscape(message.Token)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, deviceURL, bytes.NewReader(payload))
	if err != nil {
		return nil, err
	}
	topic := c.options.BundleID
	if message.Type == push.TypeLiveActivity {
		topic += ".push-type.liveactivity"
	}
	request.Header.Set("Authorization", "bearer "+providerToken)
	request.Header.Set("Apns-Topic", topic)
	request.Header.Set("Apns-Push-Type", string(message.Type))
	request.Header.Set("Apns-Priority", strconv.Itoa(message.Priority))
	request.Header.Set("Apns-Expiration", strconv.FormatInt(message.ExpiresAt.Unix(), 10))
	if message.CollapseKey != "" {
		// The digest fits the header's limit of 64 bytes.
		request.Header.Set("Apns-Collapse-Id", fmt.Sprintf("%x", sha256.Sum256([]byte(message.CollapseKey))))
	}
	return request, nil
}

func readReason(body io.Reader) string {
	var failure struct {
		Reason string `json:"reason"`
	}
	if err := json.NewDecoder(io.LimitReader(body, maxResponseBytes)).Decode(&failure); err != nil {
		return "without a reason"
	}
	return failure.Reason
}

func classifyFailure(status int, reason string) error {
	failure := fmt.Errorf("APNs returned %d %s", status, reason)
	switch {
	case status == http.StatusGone || reason == "BadDeviceToken":
		return fmt.Errorf("%w: %w", push.ErrInvalidToken, failure)
	case status == http.StatusRequestEntityTooLarge || (status == http.StatusBadRequest && reason != "IdleTimeout"):
		return fmt.Errorf("%w: %w", push.ErrRejected, failure)
	default:
		return failure
	}
}
