// Package llm calls an OpenAI-compatible chat completions endpoint.
package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"redcrest/server/internal/assistant/prompt"
)

const maxResponseBytes = 1 << 20

// Settings names the endpoint and the model.
type Settings struct {
	// BaseURL is the part before /chat/completions, which usually ends in /v1.
	BaseURL   string        `env:"LLM_BASE_URL"`
	Model     string        `env:"LLM_MODEL"`
	APIKey    string        `env:"LLM_API_KEY"`
	MaxTokens int           `env:"LLM_MAX_TOKENS" envDefault:"800"`
	Timeout   time.Duration `env:"LLM_TIMEOUT" envDefault:"30s"`
}

// Client implements prompt.Model.
type Client struct {
	settings    Settings
	endpointURL string
	httpClient  *http.Client
}

// NewClient validates the settings. It makes no request.
func NewClient(settings Settings) (*Client, error) {
	baseURL, err := url.Parse(settings.BaseURL)
	switch {
	case err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https"):
		return nil, errors.New("LLM_BASE_URL must be an http or https URL")
	case settings.Model == "":
		return nil, errors.New("LLM_MODEL must be set together with LLM_BASE_URL")
	case settings.MaxTokens <= 0:
		return nil, fmt.Errorf("LLM_MAX_TOKENS %d must be positive", settings.MaxTokens)
	case settings.Timeout <= 0 || settings.Timeout > prompt.MaxTimeout:
		return nil, fmt.Errorf("LLM_TIMEOUT %s must be positive and at most %s", settings.Timeout, prompt.MaxTimeout)
	}
	return &Client{
		settings:    settings,
		endpointURL: baseURL.JoinPath("chat", "completions").String(),
		httpClient:  &http.Client{Timeout: settings.Timeout},
	}, nil
}

// CompleteChat returns the content of the first choice.
func (c *Client) CompleteChat(ctx context.Context, messages []prompt.Message) (string, error) {
	request, err := c.buildRequest(ctx, messages)
	if err != nil {
		return "", fmt.Errorf("build chat completion request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("request chat completion: %w", err)
	}
	defer response.Body.Close()
	// An error body can quote the prompt or the API key, so it stays out of the log.
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("chat completion returned status %d", response.StatusCode)
	}

	var completion struct {
		Choices []struct {
			Message prompt.Message `json:"message"`
		} `json:"choices"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion); err != nil {
		return "", fmt.Errorf("decode chat completion: %w", err)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("chat completion has no choices")
	}
	return completion.Choices[0].Message.Content, nil
}

func (c *Client) buildRequest(ctx context.Context, messages []prompt.Message) (*http.Request, error) {
	body, err := json.Marshal(map[string]any{
		"model":           c.settings.Model,
		"messages":        messages,
		"max_tokens":      c.settings.MaxTokens,
		"stream":          false,
		"response_format": map[string]string{"type": "json_object"},
	})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpointURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}
	return request, nil
}
