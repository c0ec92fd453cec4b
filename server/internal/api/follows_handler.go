package api

// FollowsHandler serves the follows tag.
type FollowsHandler struct{}
