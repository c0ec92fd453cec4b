package api

import (
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
)

// DecodeChatMessage trims and validates a Socket.IO payload as request bodies are, against ChatMessageInput.
func DecodeChatMessage(payload any) (apitypes.ChatMessageInput, error) {
	rules, err := loadRequestRules()
	if err != nil {
		return apitypes.ChatMessageInput{}, err
	}
	fields, _ := payload.(map[string]any)
	if _, err := trimStrings(fields); err != nil {
		return apitypes.ChatMessageInput{}, problem.Invalid("invalid_request", "%v", err)
	}
	if err := rules.chatMessageSchema.VisitJSON(fields); err != nil {
		return apitypes.ChatMessageInput{}, problem.Invalid("invalid_request", "payload does not match ChatMessageInput")
	}
	return apitypes.ChatMessageInput{Text: fields["text"].(string), IdempotencyKey: fields["idempotencyKey"].(string)}, nil
}
