package api

// GamesHandler serves the games tag.
type GamesHandler struct{}
