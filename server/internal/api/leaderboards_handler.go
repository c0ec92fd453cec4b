package api

import (
	"context"

	"redcrest/server/internal/leaderboard"
	"redcrest/server/internal/pagination"
)

// LeaderboardsHandler serves the leaderboards tag.
type LeaderboardsHandler struct {
	Leaderboards *leaderboard.Service
}

func (h LeaderboardsHandler) GetLeaderboard(ctx context.Context, request GetLeaderboardRequestObject) (GetLeaderboardResponseObject, error) {
	page, err := h.Leaderboards.GetPage(ctx, getViewerID(ctx), request.Period, pagination.Request(request.Params))
	return GetLeaderboard200JSONResponse(page), err
}
