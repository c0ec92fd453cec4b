package api

// WordHandler serves the word tag.
type WordHandler struct{}
