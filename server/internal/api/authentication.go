package api

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"redcrest/server/internal/auth"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

const (
	identityKey = "identity"
	viewerKey   = "viewer"
)

// Authenticator enforces the security requirement of each operation.
type Authenticator struct {
	Profiles profile.SignedInReader
	Auth     *auth.Service
}

func (a Authenticator) authorizeRequest(c *gin.Context, current *operation) error {
	if current.isPublic {
		return nil
	}
	identity, err := a.Auth.VerifyAccessToken(strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	c.Set(identityKey, identity)
	if current.skipsProfileRead {
		return nil
	}

	viewer, err := a.Profiles.GetSignedIn(c.Request.Context(), identity.UserID)
	if err != nil {
		return err
	}
	c.Set(viewerKey, viewer)
	if len(current.allowedRoles) > 0 && !slices.Contains(current.allowedRoles, string(viewer.Role)) {
		return problem.Forbidden("forbidden", "role %s is not one of %v", viewer.Role, current.allowedRoles)
	}
	if current.beforeOnboarding {
		return nil
	}
	return viewer.RequireHandle()
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey).(auth.Identity)
}

func getViewerID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

// getViewer returns the profile that authentication read. Operations marked x-skip-profile-read have none.
func getViewer(ctx context.Context) profile.Profile {
	return ctx.Value(viewerKey).(profile.Profile)
}
