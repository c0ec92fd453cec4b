// Package apple is the client of the Sign in with Apple REST API.
package apple

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"

	"redcrest/server/internal/auth"
)

// Issuer is the issuer of identity tokens and the address of the production service.
const Issuer = "https://appleid.apple.com"

const (
	requestTimeout       = 10 * time.Second
	clientSecretLifetime = 5 * time.Minute
	maxResponseBytes     = 1 << 20
)

// Options identifies the app to Apple.
type Options struct {
	BaseURL       string
	BundleID      string
	TeamID        string
	KeyID         string
	PrivateKeyPEM string
}

// Client implements auth.AppleClient.
type Client struct {
	options    Options
	privateKey *ecdsa.PrivateKey
	publicKeys keyfunc.Keyfunc
	httpClient *http.Client
}

type tokenResponse struct {
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

// NewClient returns a client that refreshes Apple's public keys until ctx is canceled.
func NewClient(ctx context.Context, options Options) (*Client, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(options.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse Sign in with Apple private key: %w", err)
	}
	publicKeys, err := keyfunc.NewDefaultOverrideCtx(ctx, []string{options.BaseURL + "/auth/keys"},
		keyfunc.Override{HTTPTimeout: requestTimeout, RateLimitWaitMax: requestTimeout})
	if err != nil {
		return nil, fmt.Errorf("create Apple key set: %w", err)
	}
	httpClient := &http.Client{Timeout: requestTimeout}
	return &Client{options: options, privateKey: privateKey, publicKeys: publicKeys, httpClient: httpClient}, nil
}

// VerifyIdentityToken checks the signature, issuer, audience, expiry and nonce, and returns the subject.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (string, error) {
	var claims struct {
		jwt.RegisteredClaims
		Nonce string `json:"nonce"`
	}
	_, err := jwt.ParseWithClaims(identityToken, &claims, c.publicKeys.KeyfuncCtx(ctx),
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Name}),
		jwt.WithIssuer(Issuer), jwt.WithAudience(c.options.BundleID), jwt.WithExpirationRequired())
	if err != nil && !c.hasPublicKeys(ctx) {
		return "", fmt.Errorf("no public key has been fetched from /auth/keys: %w", err)
	}
	if err != nil {
		return "", fmt.Errorf("%w: %w", auth.ErrAppleCredentialInvalid, err)
	}
	nonceHash := sha256.Sum256([]byte(nonce))
	if claims.Nonce != hex.EncodeToString(nonceHash[:]) || claims.Subject == "" {
		return "", fmt.Errorf("%w: nonce does not match or subject is empty", auth.ErrAppleCredentialInvalid)
	}
	return claims.Subject, nil
}

func (c *Client) hasPublicKeys(ctx context.Context) bool {
	keys, err := c.publicKeys.Storage().KeyReadAll(ctx)
	return err == nil && len(keys) > 0
}

// ExchangeCode redeems a single-use authorization code for a refresh token.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	response, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err == nil && response.RefreshToken == "" {
		return "", errors.New("POST /auth/token: response has no refresh_token")
	}
	return response.RefreshToken, err
}

// RevokeToken ends the app's authorization for the user that the refresh token belongs to.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	return err
}

func (c *Client) postForm(ctx context.Context, path string, form url.Values) (tokenResponse, error) {
	var body tokenResponse
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return body, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", c.options.BundleID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.options.BaseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return body, fmt.Errorf("build request for %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return body, fmt.Errorf("POST %s: %w", path, err)
	}
	defer response.Body.Close()

	// A successful revocation has an empty body.
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body); err != nil && !errors.Is(err, io.EOF) {
		return body, fmt.Errorf("POST %s: status %d: %w", path, response.StatusCode, err)
	}
	if body.Error == "invalid_grant" {
		return body, fmt.Errorf("%w: invalid_grant", auth.ErrAppleCredentialInvalid)
	}
	if response.StatusCode != http.StatusOK {
		return body, fmt.Errorf("POST %s: status %d, error %q", path, response.StatusCode, body.Error)
	}
	return body, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.options.TeamID,
		"sub": c.options.BundleID,
		"aud": Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.options.KeyID
	return token.SignedString(c.privateKey)
}
