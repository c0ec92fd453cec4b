package api

// PickemHandler serves the pickem tag.
type PickemHandler struct{}
