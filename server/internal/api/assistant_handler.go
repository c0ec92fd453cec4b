package api

// AssistantHandler serves the assistant tag.
type AssistantHandler struct{}
