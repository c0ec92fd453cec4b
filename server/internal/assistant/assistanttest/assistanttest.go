// Package assistanttest holds the fixtures that the tests of the assistant and of catch-up share.
package assistanttest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/servertest"
)

// FixedReply is a model that always replies with the same text.
type FixedReply string

// CompleteChat implements prompt.Model.
func (r FixedReply) CompleteChat(context.Context, []prompt.Message) (string, error) {
	return string(r), nil
}

// WithModel hands a language model to a test server.
func WithModel(model prompt.Model) servertest.Option {
	return func(deps *app.Dependencies) { deps.LanguageModel = model }
}

// NewServer returns a server and its fake language model.
func NewServer(t testing.TB, options ...servertest.Option) (*servertest.Server, *fake.LanguageModel) {
	t.Helper()
	model := &fake.LanguageModel{}
	return servertest.New(t, append(options, WithModel(model))...), model
}

// GetLastRequest returns the model's latest request.
func GetLastRequest(t testing.TB, model *fake.LanguageModel) fake.ModelRequest {
	t.Helper()
	requests := model.Requests.List()
	require.NotEmpty(t, requests)
	return requests[len(requests)-1]
}

// PublishPost publishes an insider post about football.
func PublishPost(insider *servertest.Client, title, body string, isPremium bool) apitypes.InsiderItem {
	input := servertest.Body{"title": title, "body": body, "sportId": "football", "tag": "Recruiting", "premium": isPremium}
	return servertest.Decode[apitypes.InsiderItem](insider.Post("/insider-items", input))
}
