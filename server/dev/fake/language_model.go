package fake

import (
	"context"
	"encoding/json"
	"errors"
	"strings"
	"sync/atomic"
	"time"

	"redcrest/server/internal/assistant/prompt"
)

const quotedRecordCount = 2

// ModelRequest is one call of the language model.
type ModelRequest struct {
	Messages []prompt.Message `json:"messages"`
}

// DecodeInput reads the request's data into input.
func (r ModelRequest) DecodeInput(input any) error {
	return json.Unmarshal([]byte(r.Messages[len(r.Messages)-1].Content), input)
}

// LanguageModel replies by quoting the context that it was sent, which shows what retrieval found.
type LanguageModel struct {
	Latency   time.Duration
	IsFailing atomic.Bool
	Requests  Recorder[ModelRequest]
}

// CompleteChat implements prompt.Model.
func (m *LanguageModel) CompleteChat(_ context.Context, messages []prompt.Message) (string, error) {
	request := ModelRequest{Messages: messages}
	m.Requests.Add(request)
	time.Sleep(m.Latency)
	if m.IsFailing.Load() {
		return "", errors.New("the fake language model is set to fail")
	}
	var input struct {
		prompt.QuestionInput
		prompt.RecapInput
	}
	if err := request.DecodeInput(&input); err != nil {
		return "", err
	}
	var reply any = quoteHeadlines(input.Items)
	if input.Question != "" {
		reply = quoteRecords(input.Records)
	}
	content, err := json.Marshal(reply)
	return string(content), err
}

// quoteRecords treats a question that matched no record as off topic.
func quoteRecords(records []prompt.Record) prompt.Answer {
	answer := prompt.Answer{IsOffTopic: len(records) == 0}
	var paragraphs []string
	for _, record := range records[:min(len(records), quotedRecordCount)] {
		paragraphs = append(paragraphs, record.Text)
		answer.SourceIDs = append(answer.SourceIDs, record.ID)
	}
	answer.Text = strings.Join(paragraphs, "\n\n")
	return answer
}

func quoteHeadlines(items []prompt.RecapItem) (recap prompt.Recap) {
	for _, item := range items {
		recap.Bullets = append(recap.Bullets, prompt.RecapBullet{SourceID: item.ID, Text: item.Headline})
	}
	return recap
}
