// Package ratelimit applies approximate rate limits in Redis. Exact limits are counted in PostgreSQL.
package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"redcrest/server/internal/problem"
)

const redisTimeout = 100 * time.Millisecond

// Rule allows a burst of Count events per key, and refills at Count per Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts events across every server instance.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	logger    *slog.Logger
}

// New returns a limiter whose keys start with namespace.
func New(client *redis.Client, namespace string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, logger: logger}
}

// CountEvent returns a 429 problem when key is over the rule's limit. It allows the event while Redis is down.
func (l *Limiter) CountEvent(ctx context.Context, rule Rule, key string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	limit := redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}
	result, err := l.limiter.Allow(ctx, l.namespace+":"+rule.Name+":"+key, limit)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not applied", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return problem.TooManyRequests("rate_limited", "%s is limited to %d per %s", rule.Name, rule.Count, rule.Period)
	}
	return nil
}
