package api

// PollHandler serves the poll tag.
type PollHandler struct{}
