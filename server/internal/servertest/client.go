package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/auth"
)

// Body is a JSON request body.
type Body = map[string]any

// Client sends requests as one user. It issues an access token per request, so moving the clock never signs it out.
type Client struct {
	UserID       uuid.UUID
	Handle       string
	RefreshToken string

	server    *Server
	sessionID uuid.UUID
	headers   map[string]string
}

// NewClient returns a client for the session that the tokens belong to.
func (s *Server) NewClient(tokens apitypes.Tokens) *Client {
	s.t.Helper()
	identity, err := s.Auth.VerifyAccessToken(tokens.AccessToken)
	require.NoError(s.t, err)
	return &Client{UserID: identity.UserID, RefreshToken: tokens.RefreshToken, server: s, sessionID: identity.SessionID}
}

// WithHeader returns a copy of the client that adds a header to its requests.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.headers = map[string]string{}
	maps.Copy(client.headers, c.headers)
	client.headers[name] = value
	return &client
}

// WithServer returns a copy of the client that sends its requests to another instance.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}

// IssueAccessToken returns a token that is valid at the server's current time.
func (c *Client) IssueAccessToken() string {
	token, err := c.server.Auth.IssueAccessToken(auth.Identity{UserID: c.UserID, SessionID: c.sessionID})
	require.NoError(c.server.t, err)
	return token
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// GetProfile returns the result of GET /me.
func (c *Client) GetProfile() apitypes.Profile {
	c.server.t.Helper()
	return Decode[apitypes.Profile](c.Get("/me"))
}

// Send passes a request through the router and validates the response against openapi.yaml.
// An io.Reader body is sent as it is, and any other body as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		data, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(data)
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, reader)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.UserID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.IssueAccessToken())
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	response := &Response{ResponseRecorder: httptest.NewRecorder(), t: t, request: request}
	c.server.Handler().ServeHTTP(response.ResponseRecorder, request)
	response.validateAgainstDocument()
	return response
}

// RunConcurrently calls work with each index below count at once, and returns the results in index order.
func RunConcurrently[Result any](count int, work func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = work(index) })
	}
	group.Wait()
	return results
}
