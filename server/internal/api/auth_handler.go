package api

import (
	"context"

	"redcrest/server/internal/auth"
)

// AuthHandler serves the auth tag.
type AuthHandler struct {
	Auth *auth.Service
}

func (h AuthHandler) RequestEmailCode(ctx context.Context, request RequestEmailCodeRequestObject) (RequestEmailCodeResponseObject, error) {
	return RequestEmailCode204Response{}, h.Auth.RequestEmailCode(ctx, request.Body.Email, getGinContext(ctx).ClientIP())
}

func (h AuthHandler) VerifyEmailCode(ctx context.Context, request VerifyEmailCodeRequestObject) (VerifyEmailCodeResponseObject, error) {
	tokens, err := h.Auth.VerifyEmailCode(ctx, request.Body.Email, request.Body.Code)
	return VerifyEmailCode200JSONResponse(tokens), err
}

func (h AuthHandler) SignInWithApple(ctx context.Context, request SignInWithAppleRequestObject) (SignInWithAppleResponseObject, error) {
	tokens, err := h.Auth.SignInWithApple(ctx, *request.Body)
	return SignInWithApple200JSONResponse(tokens), err
}

func (h AuthHandler) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	tokens, err := h.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(tokens), err
}

func (h AuthHandler) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.EndSession(ctx, request.Body.RefreshToken)
}
