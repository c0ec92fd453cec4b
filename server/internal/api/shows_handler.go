package api

// ShowsHandler serves the shows tag.
type ShowsHandler struct{}
