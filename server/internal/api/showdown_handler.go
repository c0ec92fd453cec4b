package api

// ShowdownHandler serves the showdown tag.
type ShowdownHandler struct{}
