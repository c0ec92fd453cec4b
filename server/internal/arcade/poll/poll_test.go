package poll_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

func getPoll(fan *servertest.Client) apitypes.PollGame {
	return servertest.Decode[apitypes.PollGame](fan.Get("/arcade/poll"))
}

func postVote(fan *servertest.Client, gameID string, optionIndex int) *servertest.Response {
	return fan.Post("/arcade/poll/"+gameID+"/votes", servertest.Body{"optionIndex": optionIndex})
}

func TestResultsAreHiddenBeforeVoting(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	arcadetest.VoteInPoll(server.CreateFan())

	assert.Nil(t, getPoll(server.CreateFan()).Result)
}

func TestFirstVoteShowsInItsOwnResultDespiteTheCache(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour }).CreateFan()
	arcadetest.GetOverview(fan)

	result := arcadetest.VoteInPoll(fan).Game.Result

	assert.Equal(t, 1, result.VoteCount)
	assert.Equal(t, 100, result.Percents[0])
}

func TestConcurrentIdenticalVotesPayOnce(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	gameID := getPoll(fan).ID

	responses := servertest.RunConcurrently(8, func(int) *servertest.Response { return postVote(fan, gameID, 1) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, servertest.CountStatuses(responses))
	assert.Equal(t, []int{5}, arcadetest.ListAmounts(fan))
}

func TestVoteIsFinal(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	gameID := arcadetest.VoteInPoll(fan).Game.ID

	postVote(fan, gameID, 1).RequireProblem(http.StatusConflict, "already_answered")
}

func TestVoteAfterMidnightIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	gameID := getPoll(fan).ID

	server.SetTime("2026-10-15 00:00")

	postVote(fan, gameID, 0).RequireProblem(http.StatusConflict, "game_locked")
}

func TestRepeatedVoteAfterMidnightReturnsTheStoredResult(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()
	original := arcadetest.VoteInPoll(fan)
	server.SetTime("2026-10-15 00:00")

	repeated := servertest.Decode[apitypes.PollMove](postVote(fan, original.Game.ID, 0))

	assert.Equal(t, original.Game, repeated.Game)
	assert.Equal(t, apitypes.PlayReceipt{Balance: 5, StreakDays: 1}, repeated.Receipt)
}

func TestVoteOutsideTheOptionsIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, server.DB.Exec("UPDATE bank_items SET retired = jsonb_array_length(content->'options') = 4 WHERE bank = 'polls'").Error)
	fan := server.CreateFan()

	postVote(fan, getPoll(fan).ID, 3).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestVoteWithACaseVariantKeyIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	response := fan.Post("/arcade/poll/"+getPoll(fan).ID+"/votes", strings.NewReader(`{"optionIndex":1,"OPTIONINDEX":99}`))

	response.RequireProblem(http.StatusBadRequest, "invalid_request")
}
