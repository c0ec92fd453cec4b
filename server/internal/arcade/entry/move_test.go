package entry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

func TestMoveSeesAChangeToACachedGame(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	fan := server.CreateFan()
	gameID := servertest.Decode[apitypes.PollGame](fan.Get("/arcade/poll")).ID
	path, vote := "/arcade/poll/"+gameID+"/votes", servertest.Body{"optionIndex": 0}
	fan.Post(path, vote).RequireSuccess()

	require.NoError(t, server.DB.Exec("UPDATE arcade_games SET locks_at = opens_at WHERE id = ?", gameID).Error)

	server.CreateFan().Post(path, vote).RequireProblem(http.StatusConflict, "game_locked")
}
