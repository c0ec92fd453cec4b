package api

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"redcrest/server/internal/calendar"
)

// RequestObserver receives every completed request. route is empty when no route matched.
type RequestObserver func(method, route string, status int, duration time.Duration)

// recordRequests reports the route pattern instead of the URL, which can hold a signature or a search term.
func recordRequests(logger *slog.Logger, observeRequest RequestObserver) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), rand.Text()
		c.Header("X-Request-Id", requestID)
		c.Next()

		duration := time.Since(startedAt)
		observeRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", duration),
			slog.String("clientIp", c.ClientIP()),
		}
		if failure := c.Errors.Last(); failure != nil {
			level, attributes = slog.LevelError, append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		RenderError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// setDateHeader reports the injected clock, from which the app derives its countdowns.
func setDateHeader(clock *calendar.Calendar) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Date", clock.Now().Format(http.TimeFormat))
	}
}
