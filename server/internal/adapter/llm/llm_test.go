package llm_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/llm"
	"redcrest/server/internal/assistant/prompt"
)

func TestCompleteChatFollowsChatCompletionsProtocol(t *testing.T) {
	t.Parallel()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.Equal(t, "POST /v1/chat/completions", request.Method+" "+request.URL.Path)
		assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
		assert.JSONEq(t, `{"model": "small", "messages": [{"role": "user", "content": "Hi"}], "max_tokens": 50,
			"stream": false, "response_format": {"type": "json_object"}}`, string(body))
		_, _ = io.WriteString(writer, `{"choices": [{"message": {"role": "assistant", "content": "Hello"}}]}`)
	}))
	defer server.Close()
	client, err := llm.NewClient(llm.Settings{BaseURL: server.URL + "/v1/", Model: "small", APIKey: "test-key", MaxTokens: 50, Timeout: time.Minute})
	require.NoError(t, err)

	content, err := client.CompleteChat(t.Context(), []prompt.Message{{Role: "user", Content: "Hi"}})

	require.NoError(t, err)
	assert.Equal(t, "Hello", content)
}

func TestNewClientNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	const baseURL = "https://model.example/v1"
	for settingName, settings := range map[string]llm.Settings{
		"LLM_BASE_URL":   {BaseURL: "model.example", Model: "small", MaxTokens: 1, Timeout: time.Second},
		"LLM_MODEL":      {BaseURL: baseURL, MaxTokens: 1, Timeout: time.Second},
		"LLM_MAX_TOKENS": {BaseURL: baseURL, Model: "small", Timeout: time.Second},
		"LLM_TIMEOUT":    {BaseURL: baseURL, Model: "small", MaxTokens: 1, Timeout: time.Hour},
	} {
		_, err := llm.NewClient(settings)
		assert.ErrorContains(t, err, settingName)
	}
}
