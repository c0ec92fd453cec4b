package assistant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/community"
	"redcrest/server/internal/servertest"
)

const gatedText = "Smith commits Friday"

// collectPrompts returns everything that a question and a catch-up of the fan send to the model.
func collectPrompts(model *fake.LanguageModel, fan *servertest.Client) (text string) {
	earlierCount := len(model.Requests.List())
	askQuestion(fan, "Any news on Smith?").RequireSuccess()
	fan.Post("/catch-up", nil).RequireSuccess()
	for _, request := range model.Requests.List()[earlierCount:] {
		for _, message := range request.Messages {
			text += message.Content
		}
	}
	return text
}

func createGatedThread(author *servertest.Client, boardID string) apitypes.Thread {
	return servertest.Decode[apitypes.Thread](author.Post("/boards/"+boardID+"/threads", servertest.Body{"title": gatedText, "body": gatedText}))
}

func TestPremiumTextReachesOnlyPremiumPrompts(t *testing.T) {
	t.Parallel()
	publishers := map[string]func(insider *servertest.Client){
		"insider post": func(insider *servertest.Client) { assistanttest.PublishPost(insider, "Smith update", gatedText, true) },
		"thread":       func(insider *servertest.Client) { createGatedThread(insider, "recruiting") },
		"prospect notes": func(insider *servertest.Client) {
			insider.Post("/prospects", apitypes.ProspectInput{
				SportID: "football", Name: "Jo Smith", Position: "QB", Stars: 4, Status: "committed", ClassYear: 2027, Notes: gatedText,
			}).RequireSuccess()
		},
	}
	for name, publishText := range publishers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, model := assistanttest.NewServer(t)
			publishText(server.CreateInsider())

			assert.Contains(t, collectPrompts(model, server.CreatePremiumFan()), gatedText)
			assert.NotContains(t, collectPrompts(model, server.CreateFan()), gatedText)
		})
	}
}

// The fan's first answer quotes the post, so these cases cover the resent conversation too.
func TestWithdrawnPostLeavesPrompts(t *testing.T) {
	t.Parallel()
	type fixture struct {
		server       *servertest.Server
		fan, insider *servertest.Client
		item         apitypes.InsiderItem
	}
	withdrawals := map[string]func(fixture){
		"subscription expired": func(f fixture) { f.server.DB.Exec("UPDATE profiles SET premium_until = NULL") },
		"author blocked":       func(f fixture) { f.fan.Put("/me/blocked-users/"+f.insider.UserID.String(), nil).RequireSuccess() },
		"unpublished": func(f fixture) {
			f.insider.Delete("/insider-items/" + f.item.ID.String() + "/publication").RequireSuccess()
		},
	}
	for name, withdrawPost := range withdrawals {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, model := assistanttest.NewServer(t)
			fan, insider := server.CreatePremiumFan(), server.CreateInsider()
			item := assistanttest.PublishPost(insider, "Smith update", gatedText, true)
			require.Contains(t, collectPrompts(model, fan), gatedText)

			withdrawPost(fixture{server, fan, insider, item})

			assert.NotContains(t, collectPrompts(model, fan), gatedText)
		})
	}
}

func TestHiddenThreadLeavesPrompts(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan := server.CreateFan()
	post, err := community.GetPost(server.DB, createGatedThread(server.CreateFan(), "tailgate").ID)
	require.NoError(t, err)
	require.Contains(t, collectPrompts(model, fan), gatedText)

	require.NoError(t, community.HidePost(server.DB, post))

	assert.NotContains(t, collectPrompts(model, fan), gatedText)
}

func TestBlockedAuthorsThreadLeavesPrompts(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan, author := server.CreateFan(), server.CreateFan()
	createGatedThread(author, "tailgate")
	require.Contains(t, collectPrompts(model, fan), gatedText)

	fan.Put("/me/blocked-users/"+author.UserID.String(), nil).RequireSuccess()

	assert.NotContains(t, collectPrompts(model, fan), gatedText)
}

func TestPromptsDoNotIdentifyFan(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t)
	fan := server.CreateFan()
	createGatedThread(fan, "tailgate")

	prompts := collectPrompts(model, fan)

	assert.NotContains(t, prompts, fan.Handle)
	assert.NotContains(t, prompts, fan.UserID.String())
}
