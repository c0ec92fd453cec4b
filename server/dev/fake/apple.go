package fake

import "context"

// Apple accepts every credential, and uses the identity token itself as the subject.
type Apple struct {
	RevokedTokens Recorder[string]
}

// VerifyIdentityToken implements auth.AppleClient.
func (*Apple) VerifyIdentityToken(_ context.Context, identityToken, _ string) (string, error) {
	return identityToken, nil
}

// ExchangeCode implements auth.AppleClient.
func (*Apple) ExchangeCode(_ context.Context, authorizationCode string) (string, error) {
	return "refresh-" + authorizationCode, nil
}

// RevokeToken implements auth.AppleClient.
func (a *Apple) RevokeToken(_ context.Context, refreshToken string) error {
	a.RevokedTokens.Add(refreshToken)
	return nil
}
