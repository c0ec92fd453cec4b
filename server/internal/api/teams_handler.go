package api

// TeamsHandler serves the teams tag.
type TeamsHandler struct{}
