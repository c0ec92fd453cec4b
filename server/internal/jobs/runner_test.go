package jobs_test

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/jobs"
	"redcrest/server/internal/servertest"
)

func TestFailedJobRunsOnTheNextTick(t *testing.T) {
	t.Parallel()
	runner := jobs.NewRunner(servertest.New(t).DB, jobs.Options{
		RedisURL: servertest.GetRedisURL(), QueueName: "test-" + rand.Text(), WorkerCount: 1, Logger: slog.New(slog.DiscardHandler),
		ObserveRun: func(string, error) {},
	})
	ctx, stopRunner := context.WithTimeout(t.Context(), time.Minute)
	defer stopRunner()
	var runCount atomic.Int32
	runner.Register(jobs.Job{Name: "fails-once", Interval: 200 * time.Millisecond, Run: func(context.Context) error {
		if runCount.Add(1) == 1 {
			return errors.New("first run fails")
		}
		stopRunner()
		return nil
	}})

	assert.NoError(t, runner.Run(ctx))

	assert.GreaterOrEqual(t, runCount.Load(), int32(2))
}
