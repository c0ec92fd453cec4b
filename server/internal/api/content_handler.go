package api

// ContentHandler serves the content tag.
type ContentHandler struct{}
