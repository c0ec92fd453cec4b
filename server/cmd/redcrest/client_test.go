package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

const rewardCostCoins, rewardStock = 5, 100

var (
	httpClient       = &http.Client{Timeout: servertest.WaitTimeout}
	emailCodePattern = regexp.MustCompile(`Subject: (\d{6})`)
)

type request struct {
	method  string
	path    string
	token   string
	body    servertest.Body
	headers map[string]string
}

type response struct {
	status    int
	requestID string
	body      []byte
}

func buildGet(token, path string) request {
	return request{method: http.MethodGet, path: path, token: token}
}

func buildPost(token, path string, body servertest.Body) request {
	return request{method: http.MethodPost, path: path, token: token, body: body}
}

func (r request) withHeader(name, value string) request {
	r.headers = map[string]string{name: value}
	return r
}

func (r request) sendTo(ctx context.Context, baseURL string) (response, error) {
	var body bytes.Buffer
	if r.body != nil {
		if err := json.NewEncoder(&body).Encode(r.body); err != nil {
			return response{}, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, r.method, baseURL+r.path, &body)
	if err != nil {
		return response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+r.token)
	for name, value := range r.headers {
		httpRequest.Header.Set(name, value)
	}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	data, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, requestID: httpResponse.Header.Get("X-Request-Id"), body: data}, err
}

func (s *serverProcess) sendRequest(next request) response {
	s.t.Helper()
	received, err := next.sendTo(s.t.Context(), s.url)
	require.NoError(s.t, err)
	return received
}

// fetchResult requires a 2xx status and returns the JSON body, if there is one.
func fetchResult[Result any](server *serverProcess, next request) (result Result) {
	server.t.Helper()
	received := server.sendRequest(next)
	require.Less(server.t, received.status, http.StatusMultipleChoices, "%s %s: %s", next.method, next.path, received.body)
	if len(received.body) > 0 {
		require.NoError(server.t, json.Unmarshal(received.body, &result))
	}
	return result
}

type account struct {
	apitypes.Tokens
	email     string
	emailCode string
}

// createAccount signs in with the code that the SMTP server received, and chooses the handle.
func (s *serverProcess) createAccount(handle string) account {
	s.t.Helper()
	email := handle + "@example.com"
	fetchResult[any](s, buildPost("", "/auth/email/request", servertest.Body{"email": email}))
	messages := s.smtp.Messages.List()
	require.NotEmpty(s.t, messages)
	match := emailCodePattern.FindStringSubmatch(messages[len(messages)-1].Data)
	require.NotNil(s.t, match, "the email has no code")
	tokens := fetchResult[apitypes.Tokens](s, buildPost("", "/auth/email/verify", servertest.Body{"email": email, "code": match[1]}))
	fetchResult[any](s, request{method: http.MethodPatch, path: "/me", token: tokens.AccessToken, body: servertest.Body{"handle": handle}})
	return account{Tokens: tokens, email: email, emailCode: match[1]}
}

func (s *serverProcess) createModerator() (token string) {
	s.t.Helper()
	token = s.createAccount("first_mod").AccessToken
	s.runCommand("grant-role", "first_mod", "moderator")
	return token
}

func (s *serverProcess) createReward(moderatorToken string) apitypes.Reward {
	s.t.Helper()
	return fetchResult[apitypes.Reward](s, buildPost(moderatorToken, "/rewards", servertest.Body{
		"name": "Sticker", "description": "One sticker.", "instructions": "Gate 4.", "costCoins": rewardCostCoins, "stock": rewardStock,
	}))
}

func (s *serverProcess) getPollID(token string) string {
	s.t.Helper()
	return fetchResult[apitypes.PollGame](s, buildGet(token, "/arcade/poll")).ID
}

func buildVote(token, pollID string) request {
	return buildPost(token, "/arcade/poll/"+pollID+"/votes", servertest.Body{"optionIndex": 0})
}

func buildRedemption(token string, reward apitypes.Reward) request {
	return buildPost(token, "/rewards/"+reward.ID.String()+"/redemptions", servertest.Body{"expectedCostCoins": reward.CostCoins})
}
