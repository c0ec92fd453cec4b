package api

import (
	"context"

	"redcrest/server/internal/home"
)

// HomeHandler serves the home tag.
type HomeHandler struct {
	Home *home.Service
}

func (h HomeHandler) GetHomeFeed(ctx context.Context, _ GetHomeFeedRequestObject) (GetHomeFeedResponseObject, error) {
	feed, err := h.Home.GetFeed(ctx, getViewer(ctx))
	return GetHomeFeed200JSONResponse(feed), err
}
