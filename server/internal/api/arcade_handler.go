package api

// ArcadeHandler serves the arcade tag.
type ArcadeHandler struct{}
