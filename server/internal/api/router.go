// Package api is the HTTP layer: Gin middleware, and one small handler struct per OpenAPI tag.
package api

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Bodies are validated against openapi.yaml, and no struct has binding tags.
	binding.Validator = nil
}

// NewRouter returns a router with logging, metrics and panic recovery, and no routes.
func NewRouter(logger *slog.Logger, clock *calendar.Calendar, trustedProxies []string, observeRequest RequestObserver) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	// Gin would fall back to X-Real-IP, which most proxies pass on from the client.
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES %q: %w", trustedProxies, err)
	}
	router.Use(recordRequests(logger, observeRequest), recoverPanics(), setDateHeader(clock))
	router.NoRoute(func(c *gin.Context) {
		RenderError(c, problem.NotFound("%s %q is not a route", c.Request.Method, c.Request.URL.Path))
	})
	return router, nil
}

// RegisterOperations mounts every operation of openapi.yaml behind authentication and validation.
func RegisterOperations(router *gin.Engine, authenticator Authenticator, handlers *Handlers) error {
	rules, err := loadRequestRules()
	if err != nil {
		return err
	}
	guarded := router.Group("", setContentLength, func(c *gin.Context) {
		current := rules.operations[operationKey{method: c.Request.Method, path: c.FullPath()}]
		if err := authenticator.authorizeRequest(c, current); err != nil {
			RenderError(c, err)
			return
		}
		if handlers.Responses.writeCachedResponse(c) {
			return
		}
		if err := validateRequest(c, current); err != nil {
			RenderError(c, err)
		}
	})
	renderInvalidRequest := func(c *gin.Context, err error) { RenderError(c, problem.Invalid("invalid_request", "%v", err)) }
	server := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  renderInvalidRequest,
		HandlerErrorFunc:         RenderError,
		ResponseErrorHandlerFunc: RenderError,
	})
	RegisterHandlersWithOptions(guarded, server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { renderInvalidRequest(c, err) },
	})
	return nil
}

// copyContext gives handlers a copy of the Gin context. Gin reuses the original after the response,
// while database/sql may still read it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
