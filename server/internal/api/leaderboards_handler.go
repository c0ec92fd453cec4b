package api

import (
	"context"
	"net/http"

	"redcrest/server/internal/leaderboard"
	"redcrest/server/internal/pagination"
)

// LeaderboardsHandler serves the leaderboards tag.
type LeaderboardsHandler struct {
	Leaderboards *leaderboard.Service
}

func (h LeaderboardsHandler) GetLeaderboard(ctx context.Context, request GetLeaderboardRequestObject) (GetLeaderboardResponseObject, error) {
	page, err := h.Leaderboards.EncodePage(ctx, getViewerID(ctx), request.Period, pagination.Request(request.Params))
	return encodedLeaderboard(page), err
}

type encodedLeaderboard []byte

func (body encodedLeaderboard) VisitGetLeaderboardResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(body)
	return err
}
