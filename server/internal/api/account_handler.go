package api

// AccountHandler serves the account tag.
type AccountHandler struct{}
