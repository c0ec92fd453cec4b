package assistant_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const nextGameQuestion = "Who do we play next?"

func askQuestion(fan *servertest.Client, text string) *servertest.Response {
	return fan.Post("/assistant/messages", servertest.Body{"text": text})
}

func getAnswer(fan *servertest.Client, text string) apitypes.AssistantExchange {
	return servertest.Decode[apitypes.AssistantExchange](askQuestion(fan, text))
}

func getStatus(fan *servertest.Client) apitypes.AssistantStatus {
	return servertest.Decode[apitypes.AssistantStatus](fan.Get("/assistant"))
}

func listQuestions(fan *servertest.Client) []string {
	page := servertest.Decode[apitypes.AssistantExchangePage](fan.Get("/assistant/messages"))
	return sliceutil.Map(page.Items, func(exchange apitypes.AssistantExchange) string { return exchange.Question.Text })
}

func getLastInput(t *testing.T, model *fake.LanguageModel) (input prompt.QuestionInput) {
	t.Helper()
	require.NoError(t, assistanttest.GetLastRequest(t, model).DecodeInput(&input))
	return input
}

func listLastRecordTexts(t *testing.T, model *fake.LanguageModel) []string {
	t.Helper()
	input := getLastInput(t, model)
	return sliceutil.Map(slices.Concat(input.Records, input.Background), func(record prompt.Record) string { return record.Text })
}
