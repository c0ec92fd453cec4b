package api

// LeaderboardsHandler serves the leaderboards tag.
type LeaderboardsHandler struct{}
