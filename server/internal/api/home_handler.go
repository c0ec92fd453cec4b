package api

// HomeHandler serves the home tag.
type HomeHandler struct{}
