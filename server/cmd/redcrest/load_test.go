package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/servertest"
)

const (
	fansPerBatch = 8
	// Each fan votes and answers the five trivia questions correctly.
	playsPerFan, earnedCoinsPerFan = 6, 55
)

// load is a bounded number of fans who each read, play, post and redeem once, alternating between the servers.
type load struct {
	*deployment
	serverURLs           []string
	pollID, triviaID     string
	correctOptionIndexes []int
	reward               apitypes.Reward

	fans              []*loadFan
	group             errgroup.Group
	acknowledgedCount atomic.Int64
	retryCount        atomic.Int64
}

type loadFan struct {
	userID   uuid.UUID
	requests []request
	// createdIDs holds the acknowledged IDs of the fan's thread and redemption.
	createdIDs []uuid.UUID
}

func newLoad(first, second *serverProcess) *load {
	first.t.Helper()
	token := first.createModerator()
	l := &load{deployment: first.deployment, serverURLs: []string{first.url, second.url}, reward: first.createReward(token)}
	l.pollID, l.triviaID = first.getPollID(token), fetchResult[apitypes.TriviaGame](first, buildGet(token, "/arcade/trivia")).ID
	query := l.db.Raw("SELECT jsonb_path_query(answer, '$[*].correctOptionIndex')::int FROM arcade_games WHERE id = ?", l.triviaID)
	require.NoError(l.t, query.Scan(&l.correctOptionIndexes).Error)
	return l
}

// startFans starts fansPerBatch new fans without waiting for them.
func (l *load) startFans() {
	l.t.Helper()
	sessions := auth.NewService(l.db, calendar.New(clockwork.NewRealClock(), time.UTC), auth.Options{Secret: []byte(serverSecret)})
	firstIndex := len(l.fans)
	for range fansPerBatch {
		user, err := testuser.Create(l.db, testuser.Options{Handle: fmt.Sprint("fan_", len(l.fans))})
		require.NoError(l.t, err)
		tokens, err := sessions.StartSession(l.db, user.ID)
		require.NoError(l.t, err)
		l.fans = append(l.fans, &loadFan{userID: user.ID, requests: l.buildRequests(tokens.AccessToken)})
	}
	for index, fan := range l.fans[firstIndex:] {
		l.group.Go(func() (err error) {
			fan.createdIDs, err = l.sendRequests(fan.requests, index)
			return err
		})
	}
}

func (l *load) buildRequests(token string) []request {
	requests := []request{
		buildGet(token, "/arcade"),
		buildVote(token, l.pollID),
		buildPost(token, "/boards/tailgate/threads", servertest.Body{"title": "Who is going?", "body": ""}).withHeader("Idempotency-Key", "thread"),
		buildRedemption(token, l.reward).withHeader("Idempotency-Key", "redemption"),
	}
	for questionIndex, optionIndex := range l.correctOptionIndexes {
		body := servertest.Body{"questionIndex": questionIndex, "optionIndex": optionIndex}
		requests = append(requests, buildPost(token, "/arcade/trivia/"+l.triviaID+"/answers", body))
	}
	return append(requests, buildGet(token, "/leaderboards/weekly"), buildGet(token, "/home"))
}

func (l *load) sendRequests(requests []request, firstServerIndex int) (createdIDs []uuid.UUID, err error) {
	for index, next := range requests {
		received, err := l.sendWithRetries(next, firstServerIndex+index)
		if err != nil {
			return nil, err
		}
		if received.status >= http.StatusMultipleChoices {
			return nil, fmt.Errorf("%s %s answered %d: %s", next.method, next.path, received.status, received.body)
		}
		l.acknowledgedCount.Add(1)
		if _, createsRow := next.headers["Idempotency-Key"]; createsRow {
			var created struct{ ID uuid.UUID }
			if err := json.Unmarshal(received.body, &created); err != nil {
				return nil, err
			}
			createdIDs = append(createdIDs, created.ID)
		}
	}
	return createdIDs, nil
}

// sendWithRetries repeats the request on the other server after a network error or a 503.
func (l *load) sendWithRetries(next request, serverIndex int) (response, error) {
	ctx, cancel := context.WithTimeout(l.t.Context(), servertest.WaitTimeout)
	defer cancel()
	for ; ctx.Err() == nil; serverIndex++ {
		received, err := next.sendTo(ctx, l.serverURLs[serverIndex%len(l.serverURLs)])
		if err == nil && received.status != http.StatusServiceUnavailable {
			return received, nil
		}
		l.retryCount.Add(1)
		time.Sleep(servertest.PollInterval)
	}
	return response{}, fmt.Errorf("retry %s %s: %w", next.method, next.path, ctx.Err())
}

// requireEveryWriteOnce waits for the fans and checks their writes. It then repeats every request, as a phone does
// after a lost response, and checks again.
func (l *load) requireEveryWriteOnce() {
	l.t.Helper()
	require.NoError(l.t, l.group.Wait())
	l.assertStoredWrites()
	for index, fan := range l.fans {
		l.group.Go(func() error {
			_, err := l.sendRequests(fan.requests, index+1)
			return err
		})
	}
	require.NoError(l.t, l.group.Wait())
	l.assertStoredWrites()
	l.runCommand("audit")
}

func (l *load) assertStoredWrites() {
	l.t.Helper()
	for _, fan := range l.fans {
		var storedIDs []uuid.UUID
		query := l.db.Raw("SELECT id FROM threads WHERE author_id = ? UNION ALL SELECT id FROM redemptions WHERE user_id = ?", fan.userID, fan.userID)
		require.NoError(l.t, query.Scan(&storedIDs).Error)
		assert.ElementsMatch(l.t, fan.createdIDs, storedIDs, "thread and redemption")
		assert.Equal(l.t, playsPerFan, l.queryInteger("SELECT sum(play_count) FROM arcade_entries WHERE user_id = ?", fan.userID), "plays")
		assert.Equal(l.t, earnedCoinsPerFan-rewardCostCoins, l.queryInteger("SELECT coins FROM profiles WHERE id = ?", fan.userID), "balance")
	}
	assert.Equal(l.t, rewardStock-len(l.fans), l.queryInteger("SELECT stock FROM rewards"), "stock")
}
