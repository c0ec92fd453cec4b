// Package prompt holds everything that is sent to the language model, and validates its replies.
//
// The system message is constant. Records and fans' text travel only as JSON values in the user message.
package prompt

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"
)

// MaxTimeout is the longest that a call of the model may take. The app waits slightly longer.
const MaxTimeout = time.Minute

const ellipsis = "…"

// Message is one chat message.
type Message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// Model is a chat language model.
type Model interface {
	// CompleteChat returns the text of the model's reply.
	CompleteChat(ctx context.Context, messages []Message) (string, error)
}

// TruncateText shortens text to at most maxBytes, without splitting a code point.
func TruncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	return strings.ToValidUTF8(text[:maxBytes-len(ellipsis)], "") + ellipsis
}

func requestJSON(ctx context.Context, model Model, instructions string, input, reply any) error {
	data, err := json.Marshal(input)
	if err != nil {
		return fmt.Errorf("encode model input: %w", err)
	}
	content, err := model.CompleteChat(ctx, []Message{{Role: "system", Content: instructions}, {Role: "user", Content: string(data)}})
	if err != nil {
		return err
	}
	// Servers that ignore response_format can put reasoning or a code fence around the object.
	if _, afterReasoning, hasReasoning := strings.Cut(content, "</think>"); hasReasoning {
		content = afterReasoning
	}
	startIndex := strings.IndexByte(content, '{')
	if startIndex < 0 {
		return errors.New("model reply holds no JSON object")
	}
	if err := json.NewDecoder(strings.NewReader(content[startIndex:])).Decode(reply); err != nil {
		return fmt.Errorf("decode model reply: %w", err)
	}
	return nil
}

// sanitizeReplyText also removes NUL, which PostgreSQL rejects.
func sanitizeReplyText(text string, maxBytes int) string {
	return TruncateText(strings.TrimSpace(strings.ReplaceAll(text, "\x00", "")), maxBytes)
}
