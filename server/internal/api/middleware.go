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

// logRequests logs the route pattern instead of the URL, which can hold a signature or a search term.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), rand.Text()
		c.Header("X-Request-Id", requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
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
