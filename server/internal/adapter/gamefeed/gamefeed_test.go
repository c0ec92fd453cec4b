package gamefeed_test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/gamefeed"
	"redcrest/server/internal/sports"
)

func fetchFromHandler(t *testing.T, timeout time.Duration, handler http.HandlerFunc) ([]sports.FeedGame, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := gamefeed.NewClient(gamefeed.Settings{URL: server.URL + "?key=secret", Token: "token", Timeout: timeout})
	require.NoError(t, err)
	return client.FetchGames(t.Context())
}

func TestFetchSendsTheToken(t *testing.T) {
	t.Parallel()

	games, err := fetchFromHandler(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		fmt.Fprintf(writer, `{"games":[{"id":%q}]}`, request.Header.Get("Authorization"))
	})

	require.NoError(t, err)
	assert.Equal(t, "Bearer token", games[0].ID)
}

func TestSlowFeedTimesOutWithoutRevealingItsURL(t *testing.T) {
	t.Parallel()

	_, err := fetchFromHandler(t, 10*time.Millisecond, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "secret")
}

func TestFetchRefusesAnErrorStatus(t *testing.T) {
	t.Parallel()

	_, err := fetchFromHandler(t, time.Minute, http.NotFound)

	assert.ErrorContains(t, err, "status 404")
}

func TestFetchRefusesAnOversizedResponse(t *testing.T) {
	t.Parallel()

	_, err := fetchFromHandler(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, strings.Repeat(" ", 2<<20))
	})

	assert.ErrorContains(t, err, "exceeds")
}

func TestNewClientNamesAnInvalidURLSetting(t *testing.T) {
	t.Parallel()

	_, err := gamefeed.NewClient(gamefeed.Settings{URL: "games.json", Timeout: time.Second})

	assert.ErrorContains(t, err, "GAME_FEED_URL")
}
