package api

// MediaHandler serves the media tag.
type MediaHandler struct{}
