package apple_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/adapter/apple"
	"redcrest/server/internal/auth"
)

const bundleID, rawNonce = "app.redcrest", "raw-nonce"

type fixture struct {
	client     *apple.Client
	signingKey *rsa.PrivateKey
	clientKey  *ecdsa.PrivateKey
	forms      fake.Recorder[url.Values]
}

func generateRSAKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func newFixture(t *testing.T) *fixture {
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	f := &fixture{signingKey: generateRSAKey(t), clientKey: clientKey}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /auth/keys", func(writer http.ResponseWriter, _ *http.Request) {
		modulus := base64.RawURLEncoding.EncodeToString(f.signingKey.N.Bytes())
		fmt.Fprintf(writer, `{"keys":[{"kty":"RSA","kid":"key-1","use":"sig","alg":"RS256","n":%q,"e":"AQAB"}]}`, modulus)
	})
	mux.HandleFunc("POST /auth/token", func(writer http.ResponseWriter, request *http.Request) {
		if request.FormValue("code") != "valid-code" {
			http.Error(writer, `{"error":"invalid_grant"}`, http.StatusBadRequest)
			return
		}
		fmt.Fprint(writer, `{"refresh_token":"apple-refresh-token"}`)
	})
	mux.HandleFunc("POST /auth/revoke", func(_ http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		f.forms.Add(request.PostForm)
	})
	f.client = createClient(t, mux, clientKey)
	return f
}

func createClient(t *testing.T, handler http.Handler, clientKey *ecdsa.PrivateKey) *apple.Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)

	keyBytes, err := x509.MarshalPKCS8PrivateKey(clientKey)
	require.NoError(t, err)
	client, err := apple.NewClient(t.Context(), apple.Options{
		BaseURL: server.URL, BundleID: bundleID, TeamID: "TEAM", KeyID: "KEY",
		PrivateKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
	})
	require.NoError(t, err)
	return client
}

func signIdentityToken(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"iss": apple.Issuer, "aud": bundleID, "sub": "subject-1", "exp": time.Now().Add(time.Hour).Unix(),
		"nonce": fmt.Sprintf("%x", sha256.Sum256([]byte(rawNonce))), "email_verified": "true",
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "key-1"
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestValidIdentityTokenYieldsItsSubject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	subject, err := f.client.VerifyIdentityToken(t.Context(), signIdentityToken(t, f.signingKey, nil), rawNonce)

	require.NoError(t, err)
	assert.Equal(t, "subject-1", subject)
}

func TestInvalidIdentityTokenIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tokens := map[string]string{
		"other key":      signIdentityToken(t, generateRSAKey(t), nil),
		"other issuer":   signIdentityToken(t, f.signingKey, jwt.MapClaims{"iss": "https://example.com"}),
		"other audience": signIdentityToken(t, f.signingKey, jwt.MapClaims{"aud": "com.example.other"}),
		"expired":        signIdentityToken(t, f.signingKey, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"unhashed nonce": signIdentityToken(t, f.signingKey, jwt.MapClaims{"nonce": rawNonce}),
	}
	for name, token := range tokens {
		_, err := f.client.VerifyIdentityToken(t.Context(), token, rawNonce)
		assert.ErrorIs(t, err, auth.ErrAppleCredentialInvalid, name)
	}
}

func TestKeyOutageIsNotAnInvalidCredential(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := createClient(t, http.NotFoundHandler(), f.clientKey)

	_, err := client.VerifyIdentityToken(t.Context(), signIdentityToken(t, f.signingKey, nil), rawNonce)

	require.Error(t, err)
	assert.NotErrorIs(t, err, auth.ErrAppleCredentialInvalid)
}

func TestCodeIsExchangedForARefreshToken(t *testing.T) {
	t.Parallel()
	refreshToken, err := newFixture(t).client.ExchangeCode(t.Context(), "valid-code")

	require.NoError(t, err)
	assert.Equal(t, "apple-refresh-token", refreshToken)
}

func TestUsedCodeIsAnInvalidCredential(t *testing.T) {
	t.Parallel()
	_, err := newFixture(t).client.ExchangeCode(t.Context(), "used-code")

	assert.ErrorIs(t, err, auth.ErrAppleCredentialInvalid)
}

func TestRevocationSendsTheTokenWithASignedClientSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.NoError(t, f.client.RevokeToken(t.Context(), "apple-refresh-token"))

	form := f.forms.List()[0]
	assert.Equal(t, "apple-refresh-token", form.Get("token"))
	_, err := jwt.Parse(form.Get("client_secret"), func(*jwt.Token) (any, error) { return &f.clientKey.PublicKey, nil },
		jwt.WithIssuer("TEAM"), jwt.WithSubject(bundleID), jwt.WithAudience(apple.Issuer))
	assert.NoError(t, err)
}
