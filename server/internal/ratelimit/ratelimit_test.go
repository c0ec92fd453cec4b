package ratelimit_test

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/redisclient"
)

var rule = ratelimit.Rule{Name: "posts", Count: 1, Period: time.Hour}

// fakeRedis refuses every event, unless it is hung.
type fakeRedis struct {
	redisclient.Client
	isHung bool
}

func (r *fakeRedis) AllowEvent(ctx context.Context, _ string, _ int, _ time.Duration) (bool, error) {
	if r.isHung {
		<-ctx.Done()
	}
	return false, ctx.Err()
}

func countAllowedEvents(t *testing.T, limiter *ratelimit.Limiter, eventCount int) {
	for range eventCount {
		require.NoError(t, limiter.CountEvent(t.Context(), rule, "fan"))
	}
}

func TestHungRedisDelaysOnlyTheFirstEvents(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := ratelimit.New(&fakeRedis{isHung: true}, slog.New(slog.DiscardHandler))
		startedAt := time.Now()

		countAllowedEvents(t, limiter, 1000)

		assert.Equal(t, 500*time.Millisecond, time.Since(startedAt))
	})
}

func TestLimitsApplyAgainAfterRedisRecovers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		redis := &fakeRedis{isHung: true}
		limiter := ratelimit.New(redis, slog.New(slog.DiscardHandler))
		countAllowedEvents(t, limiter, 10)

		redis.isHung = false
		time.Sleep(2 * time.Second)

		assert.True(t, problem.HasCode(limiter.CountEvent(t.Context(), rule, "fan"), "rate_limited"))
	})
}

func TestCanceledRequestIsStillLimited(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := ratelimit.New(&fakeRedis{}, slog.New(slog.DiscardHandler))
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		assert.True(t, problem.HasCode(limiter.CountEvent(ctx, rule, "fan"), "rate_limited"))
	})
}
