package api

import (
	"context"

	"redcrest/server/internal/arcade/overview"
)

// ArcadeHandler serves the arcade tag.
type ArcadeHandler struct {
	Arcade *overview.Service
}

func (h ArcadeHandler) GetArcadeOverview(ctx context.Context, _ GetArcadeOverviewRequestObject) (GetArcadeOverviewResponseObject, error) {
	tab, err := h.Arcade.GetOverview(ctx, getViewer(ctx))
	return GetArcadeOverview200JSONResponse(tab), err
}

func (h ArcadeHandler) GetArcadeStatistics(ctx context.Context, _ GetArcadeStatisticsRequestObject) (GetArcadeStatisticsResponseObject, error) {
	statistics, err := h.Arcade.GetStatistics(ctx, getViewer(ctx))
	return GetArcadeStatistics200JSONResponse(statistics), err
}

func (h ArcadeHandler) DismissCoinAnnouncements(ctx context.Context, request DismissCoinAnnouncementsRequestObject) (DismissCoinAnnouncementsResponseObject, error) {
	return DismissCoinAnnouncements204Response{}, h.Arcade.DismissAnnouncements(ctx, getViewerID(ctx), request.Body.GameIDs)
}
