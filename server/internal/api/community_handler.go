package api

// CommunityHandler serves the community tag.
type CommunityHandler struct{}
