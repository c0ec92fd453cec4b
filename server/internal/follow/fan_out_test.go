package follow_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/apns/apnstest"
	"redcrest/server/internal/follow"
	"redcrest/server/internal/push"
	"redcrest/server/internal/sliceutil"
)

const createFollowersQuery = `
WITH fans AS (
	INSERT INTO profiles (id, auth_subject, created_at)
	SELECT gen_random_uuid(), 'follower:' || number, @now FROM generate_series(1, @count) AS number RETURNING id
), fan_sessions AS (
	INSERT INTO sessions (id, user_id, token_hash, created_at) SELECT id, id, uuid_send(id), @now FROM fans
), fan_devices AS (
	INSERT INTO devices (session_id, user_id, token, push_to_start_token)
	SELECT id, id, md5('device' || id), md5('start' || id) FROM fans
), fan_follows AS (
	INSERT INTO game_follows (user_id, game_id) SELECT id, @gameID FROM fans
)
INSERT INTO live_activities (session_id, game_id, token, is_started, created_at)
SELECT id, @gameID, md5('activity' || id), true, @now FROM fans`

// newService returns a service on the fixture's database, whose job can run without the other jobs.
func (f fixture) newService() *follow.Service {
	return follow.NewService(f.DB, f.Clock, f.apns.NewClient(f.Clock), slog.New(slog.NewTextHandler(f.t.Output(), nil)))
}

// prepareFanOut starts the game with an up-to-date activity for each follower.
func (f fixture) prepareFanOut(followerCount int) *follow.Service {
	f.startGame()
	f.fan.Put(followPath, nil).RequireSuccess()
	arguments := map[string]any{"count": followerCount, "gameID": gameID, "now": f.Clock.Now()}
	require.NoError(f.t, f.DB.Exec(createFollowersQuery, arguments).Error)
	require.NoError(f.t, f.DB.Exec("ANALYZE profiles, games, devices, game_follows, live_activities").Error)
	service := f.newService()
	require.NoError(f.t, service.PushGameChanges(f.t.Context()))
	f.apns.TakePushes()
	return service
}

func TestScoreReachesEveryFollowerOnceAcrossBatches(t *testing.T) {
	t.Parallel()
	const followerCount = push.BatchSize + 1
	f := newFixture(t)
	service := f.prepareFanOut(followerCount)
	f.setScore(0, 7)

	require.NoError(t, service.PushGameChanges(t.Context()))

	pushes := f.apns.TakePushes()
	require.Len(t, pushes, followerCount)
	require.Len(t, sliceutil.IndexBy(pushes, func(received apnstest.Push) string { return received.Token }), followerCount)
}

// BenchmarkScoreFanOut times one score from its write until a local HTTP/2 server has accepted it for every follower.
func BenchmarkScoreFanOut(b *testing.B) {
	const followerCount = 10_000
	f := newFixture(b)
	service := f.prepareFanOut(followerCount)
	scoreCount := 0
	for b.Loop() {
		scoreCount++
		f.setScore(0, scoreCount%100)
		require.NoError(b, service.PushGameChanges(b.Context()))
		require.Len(b, f.apns.TakePushes(), followerCount)
	}
	b.ReportMetric(float64(scoreCount*followerCount)/b.Elapsed().Seconds(), "pushes/s")
}
