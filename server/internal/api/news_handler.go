package api

// NewsHandler serves the news tag.
type NewsHandler struct{}
