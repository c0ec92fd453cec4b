// Package gamefeed reads the JSON game feed over HTTP.
package gamefeed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const maxResponseBytes = 1 << 20

// Settings locates the feed.
type Settings struct {
	URL string `env:"GAME_FEED_URL"`
	// Token is sent as a bearer token when it is set.
	Token   string        `env:"GAME_FEED_TOKEN"`
	Timeout time.Duration `env:"GAME_FEED_TIMEOUT" envDefault:"3s"`
}

// Client implements sports.GameFeed.
type Client struct {
	settings Settings
	http     *http.Client
}

// NewClient validates the settings and returns a client.
func NewClient(settings Settings) (*Client, error) {
	parsed, err := url.Parse(settings.URL)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" {
		return nil, errors.New("GAME_FEED_URL must be a URL that starts with https:// or http://")
	}
	if settings.Timeout <= 0 {
		return nil, fmt.Errorf("GAME_FEED_TIMEOUT %s must be positive", settings.Timeout)
	}
	return &Client{settings: settings, http: &http.Client{Timeout: settings.Timeout}}, nil
}

// FetchGames returns the feed's entries. A response without any is an error.
func (c *Client) FetchGames(ctx context.Context) ([]sports.FeedGame, error) {
	body, err := c.fetchBody(ctx)
	if err != nil {
		return nil, err
	}
	var document struct {
		Games []json.RawMessage `json:"games"`
	}
	if err := json.Unmarshal(body, &document); err != nil {
		return nil, fmt.Errorf("response is malformed: %w", err)
	}
	if len(document.Games) == 0 {
		return nil, errors.New("response has no games")
	}
	return sliceutil.Map(document.Games, decodeEntry), nil
}

func decodeEntry(encoded json.RawMessage) (entry sports.FeedGame) {
	entry.DecodeError = json.Unmarshal(encoded, &entry)
	return entry
}

func (c *Client) fetchBody(ctx context.Context) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.settings.URL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Accept", "application/json")
	if c.settings.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.Token)
	}
	response, err := c.http.Do(request)
	if err != nil {
		// The outer error repeats the URL, whose query can hold a key.
		return nil, fmt.Errorf("request failed: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("response has status %d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	if len(body) > maxResponseBytes {
		return nil, fmt.Errorf("response exceeds %d bytes", maxResponseBytes)
	}
	return body, nil
}
