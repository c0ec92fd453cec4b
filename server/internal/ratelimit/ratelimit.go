// Package ratelimit applies approximate rate limits in Redis. Exact limits are counted in PostgreSQL.
package ratelimit

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/redisclient"
)

const (
	redisTimeout = 100 * time.Millisecond
	// After maxFailureCount consecutive failures, Redis is skipped for retryDelay, so that a hung server delays few requests.
	maxFailureCount = 5
	retryDelay      = 2 * time.Second
)

// Rule allows a burst of Count events per key, and refills at Count per Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts events across every server instance.
type Limiter struct {
	redis        redisclient.Client
	logger       *slog.Logger
	failureCount atomic.Int64
	retryAt      atomic.Pointer[time.Time]
}

// New returns a Limiter.
func New(redis redisclient.Client, logger *slog.Logger) *Limiter {
	return &Limiter{redis: redis, logger: logger}
}

// CountEvent returns a 429 problem when key is over the rule's limit. It allows the event while Redis is down.
func (l *Limiter) CountEvent(ctx context.Context, rule Rule, key string) error {
	if retryAt := l.retryAt.Load(); retryAt != nil && time.Now().Before(*retryAt) {
		return nil
	}
	// A client's disconnect must not count as a failure of Redis.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()

	isAllowed, err := l.redis.AllowEvent(ctx, rule.Name+":"+key, rule.Count, rule.Period)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not applied", "rule", rule.Name, "error", err)
		if l.failureCount.Add(1) >= maxFailureCount {
			l.retryAt.Store(new(time.Now().Add(retryDelay)))
		}
		return nil
	}
	l.failureCount.Store(0)
	if !isAllowed {
		return problem.TooManyRequests("rate_limited", "%s is limited to %d per %s", rule.Name, rule.Count, rule.Period)
	}
	return nil
}
