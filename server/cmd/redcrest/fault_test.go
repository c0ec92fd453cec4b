package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
)

const (
	teamsFile  = "name,abbreviation,color\nMesa,MESA,#1F4FB0\nBayou,BAY,#0B6B3A\n"
	feedFormat = `{"games": [{"id": "live-game", "sportId": "football", "homeTeamId": "mesa", "awayTeamId": "bayou",
		"startAt": %q, "updatedAt": %q, "status": "live", "homeScore": %d, "awayScore": 0}]}`
)

// faultFixture is two servers under load, with a PostgreSQL cluster and a game feed of their own.
type faultFixture struct {
	*load
	postgres      *servertest.PostgresCluster
	first, second *serverProcess
	feedScore     atomic.Int64
}

// newFaultFixture returns when the jobs are running and the first fans are partway through their requests.
func newFaultFixture(t *testing.T) *faultFixture {
	t.Helper()
	f := &faultFixture{postgres: servertest.StartPostgres(t)}
	startAt := time.Now().Format(time.RFC3339)
	feed := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = fmt.Fprintf(writer, feedFormat, startAt, time.Now().Format(time.RFC3339Nano), f.feedScore.Load())
	}))
	t.Cleanup(feed.Close)
	installation := newDeployment(t, f.postgres.URL).withSettings(map[string]string{"GAME_FEED_URL": feed.URL, "GAME_FEED_TIMEOUT": "1m"})
	teamsPath := filepath.Join(t.TempDir(), "teams.csv")
	require.NoError(t, os.WriteFile(teamsPath, []byte(teamsFile), 0o600))
	installation.runCommand("import", "teams", teamsPath)

	f.first, f.second = installation.startServer("first"), installation.startServer("second")
	f.load = newLoad(f.first, f.second)
	f.waitUntilFeedJobStoresScore(0)
	f.startFans()
	servertest.WaitUntil(t, "posts and redemptions are under way", func() bool { return f.acknowledgedCount.Load() > 3*fansPerBatch })
	return f
}

func (f *faultFixture) waitUntilFeedJobStoresScore(score int64) {
	f.t.Helper()
	f.feedScore.Store(score)
	servertest.WaitUntil(f.t, "a job stores the feed's score", func() bool {
		return f.queryInteger("SELECT count(*) FROM games WHERE home_score = ?", score) == 1
	})
}

func (f *faultFixture) waitForReadiness(expectedStatus int, expectedText string) {
	f.t.Helper()
	for _, server := range []*serverProcess{f.first, f.second} {
		servertest.WaitUntil(f.t, "/readyz reports "+expectedText, func() bool {
			received := server.sendRequest(buildGet("", "/readyz"))
			return received.status == expectedStatus && strings.Contains(string(received.body), expectedText)
		})
	}
}

func TestKillingAnInstanceDuringAnAwardLosesNothing(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	unblockAwards := f.blockAwards()
	f.startFans()
	f.first.waitUntilAwardIsBlocked()

	require.NoError(t, f.first.command.Process.Kill())
	require.EqualError(t, f.first.command.Wait(), "signal: killed")
	unblockAwards()

	f.waitUntilFeedJobStoresScore(7)
	f.requireEveryWriteOnce()
}

func TestRestartingPostgresDuringAnAwardLosesNothing(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	unblockAwards := f.blockAwards()
	f.startFans()
	f.first.waitUntilAwardIsBlocked()

	f.postgres.Stop()
	unblockAwards()
	f.waitForReadiness(http.StatusServiceUnavailable, "service_unavailable")
	assert.Equal(t, http.StatusOK, f.first.sendRequest(buildGet("", "/healthz")).status)
	for _, next := range f.fans[0].requests {
		assert.Equal(t, http.StatusServiceUnavailable, f.first.sendRequest(next).status, next.path)
	}
	f.postgres.Start()

	f.waitForReadiness(http.StatusOK, "ok")
	servertest.WaitUntil(t, "the test's own pool reconnects", func() bool { return f.db.Exec("SELECT 1").Error == nil })
	f.waitUntilFeedJobStoresScore(7)
	f.requireEveryWriteOnce()
}

func TestStoppingRedisFailsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)

	f.redis.Stop()
	f.startFans()
	f.waitForReadiness(http.StatusOK, "degraded")
	require.NoError(t, f.group.Wait())
	f.redis.Start()

	f.waitForReadiness(http.StatusOK, "ok")
	f.waitUntilFeedJobStoresScore(7)
	f.requireEveryWriteOnce()
	assert.Zero(t, f.retryCount.Load())
}

func TestFlushingRedisFailsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)

	f.redis.Flush()
	f.startFans()

	f.waitUntilFeedJobStoresScore(7)
	f.requireEveryWriteOnce()
	assert.Zero(t, f.retryCount.Load())
}
