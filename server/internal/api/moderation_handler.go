package api

// ModerationHandler serves the moderation tag.
type ModerationHandler struct{}
