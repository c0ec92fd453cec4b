package api

// RewardsHandler serves the rewards tag.
type RewardsHandler struct{}
