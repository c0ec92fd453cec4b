package gamefeed_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/gamefeed"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

// FuzzPollFeed requires that no response reaches PostgreSQL as an invalid statement or leaves its game unreadable.
func FuzzPollFeed(f *testing.F) {
	var responseBody atomic.Pointer[[]byte]
	feed := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(*responseBody.Load()) }))
	f.Cleanup(feed.Close)
	client, err := gamefeed.NewClient(gamefeed.Settings{URL: feed.URL, Timeout: servertest.WaitTimeout})
	require.NoError(f, err)
	server := servertest.New(f, func(deps *app.Dependencies) { deps.Logger = slog.New(slog.DiscardHandler) })
	sportstest.CreateGame(f, server, sportstest.GameOptions{ID: "game", Home: "Mesa", Away: "Bayou"})
	for _, fields := range []string{
		`"status":"live","homeScore":24,"awayScore":17,"period":"Q3","clock":"8:42","down":2,"distance":6,"possession":"home"`,
		`"status":"final","homeScore":99999999999,"awayScore":-1`,
		`"status":"live","homeScore":0,"awayScore":0,"clock":"\u0000"`,
		`"status":"scheduled","broadcast":"\u0000"`,
		`"status":"scheduled","startAt":"9999-12-31T23:59:59-23:00"`,
		`"status":"scheduled","startAt":"0000-01-01T00:00:00Z"`,
		`"status":"scheduled","weather":{"condition":"rain","temperatureF":64,"windMph":8}`,
		`"status":"scheduled","id":"new","sportId":"football","homeTeamId":"mesa","awayTeamId":"bayou","startAt":"2026-10-17T19:30:00Z"`,
		`"status":"scheduled","id":"nul","sportId":"\u0000","homeTeamId":"mesa","awayTeamId":"\u0000","startAt":"2026-10-17T19:30:00Z"`,
		`"status":"scheduled","id":"\u0000"`,
	} {
		f.Add([]byte(`{"games":[{"id":"game","updatedAt":"2026-10-14T16:01:00Z",` + fields + `}]}`))
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		responseBody.Store(&body)
		// The rollback gives every input the same stored game.
		tx := server.DB.Begin()
		defer tx.Rollback()

		err := sports.NewFeedPoller(tx, server.Clock, client, slog.New(slog.DiscardHandler)).PollFeed(t.Context())

		require.NotErrorAs(t, err, new(*pgconn.PgError))
		game, err := sports.GetGame(tx, "game")
		require.NoError(t, err)
		_, err = json.Marshal(game.ToAPI())
		require.NoError(t, err)
	})
}
