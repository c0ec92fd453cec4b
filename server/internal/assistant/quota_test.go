package assistant_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/llm"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/servertest"
)

func askQuestions(fan *servertest.Client, count int) {
	for range count {
		askQuestion(fan, nextGameQuestion).RequireSuccess()
	}
}

func TestEleventhQuestionIsRefusedWithoutModelCall(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan := server.CreateFan()
	askQuestions(fan, 10)

	askQuestion(fan, nextGameQuestion).RequireProblem(http.StatusTooManyRequests, "question_limit_reached")

	assert.Len(t, model.Requests.List(), 10)
}

func TestThirtyConcurrentQuestionsMakeTenModelCalls(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan := server.CreateFan()
	clients := []*servertest.Client{fan, fan.WithServer(server.StartInstance())}

	responses := servertest.RunConcurrently(30, func(index int) *servertest.Response { return askQuestion(clients[index%2], nextGameQuestion) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 20}, servertest.CountStatuses(responses))
	assert.Len(t, model.Requests.List(), 10)
}

func TestPremiumFanHasOneHundredQuestions(t *testing.T) {
	t.Parallel()
	server, _ := assistanttest.NewServer(t)
	fan := server.CreatePremiumFan()

	askQuestions(fan, 11)

	assert.Equal(t, 89, getStatus(fan).RemainingCount)
}

func TestLimitResetsAtLocalMidnight(t *testing.T) {
	t.Parallel()
	server, _ := assistanttest.NewServer(t)
	fan := server.CreateFan()
	askQuestions(fan, 1)

	server.SetTime("2026-10-14 23:59")
	assert.Equal(t, 9, getStatus(fan).RemainingCount)
	server.SetTime("2026-10-15 00:00")
	assert.Equal(t, 10, getStatus(fan).RemainingCount)
}

func TestRepeatedIdempotencyKeyReturnsFirstAnswer(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan := server.CreateFan().WithHeader("Idempotency-Key", "first")

	assert.Equal(t, getAnswer(fan, nextGameQuestion), getAnswer(fan, nextGameQuestion))
	assert.Len(t, model.Requests.List(), 1)
}

func TestAbandonedReservationExpires(t *testing.T) {
	t.Parallel()
	server, _ := assistanttest.NewServer(t)
	fan := server.CreateFan().WithHeader("Idempotency-Key", "first")
	askQuestions(fan, 1)
	require.NoError(t, server.DB.Exec("UPDATE assistant_exchanges SET answer = '', answered_at = NULL").Error)
	askQuestion(fan, nextGameQuestion).RequireProblem(http.StatusConflict, "question_pending")

	server.FakeClock.Advance(3 * time.Minute)

	assert.Equal(t, 10, getStatus(fan).RemainingCount)
	askQuestion(fan, nextGameQuestion).RequireSuccess()
}

func TestModelFailureCostsNoQuestion(t *testing.T) {
	t.Parallel()
	buildHandler := func(status int, body string) http.HandlerFunc {
		return func(writer http.ResponseWriter, _ *http.Request) {
			writer.WriteHeader(status)
			_, _ = io.WriteString(writer, body)
		}
	}
	handlers := map[string]http.HandlerFunc{
		"timeout": func(_ http.ResponseWriter, request *http.Request) {
			_, _ = io.Copy(io.Discard, request.Body)
			<-request.Context().Done()
		},
		"status 429":        buildHandler(http.StatusTooManyRequests, `{"error":{"message":"slow down","code":429}}`),
		"status 500":        buildHandler(http.StatusInternalServerError, `{"error":{"message":"failed","code":null}}`),
		"empty body":        buildHandler(http.StatusOK, ""),
		"malformed body":    buildHandler(http.StatusOK, "<html>"),
		"no choices":        buildHandler(http.StatusOK, `{"choices":[]}`),
		"null content":      buildHandler(http.StatusOK, `{"choices":[{"finish_reason":"length","message":{"content":null}}]}`),
		"truncated content": buildHandler(http.StatusOK, `{"choices":[{"message":{"content":"{\"text\":\"We pl"}}]}`),
		"blank answer":      buildHandler(http.StatusOK, `{"choices":[{"message":{"content":"{\"text\":\" \"}"}}]}`),
	}
	server := servertest.New(t)
	for name, handler := range handlers {
		modelServer := httptest.NewServer(handler)
		t.Cleanup(modelServer.Close)
		client, err := llm.NewClient(llm.Settings{BaseURL: modelServer.URL, Model: "test", MaxTokens: 100, Timeout: time.Second})
		require.NoError(t, err)
		fan := server.StartInstance(assistanttest.WithModel(client)).CreateFan()

		assert.Equal(t, http.StatusServiceUnavailable, askQuestion(fan, nextGameQuestion).Code, name)
		assert.Equal(t, 10, getStatus(fan).RemainingCount, name)
		assert.Empty(t, listQuestions(fan), name)
	}
}

func TestAssistantIsUnavailableWithoutModel(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	askQuestion(fan, nextGameQuestion).RequireProblem(http.StatusServiceUnavailable, "assistant_unavailable")
}
