package api

import (
	"context"

	"redcrest/server/internal/follow"
)

// FollowsHandler serves the follows tag.
type FollowsHandler struct {
	Follows *follow.Service
}

func (h FollowsHandler) ListFollows(ctx context.Context, _ ListFollowsRequestObject) (ListFollowsResponseObject, error) {
	follows, err := h.Follows.ListFollows(ctx, getPushSession(ctx))
	return ListFollows200JSONResponse(follows), err
}

func (h FollowsHandler) FollowGame(ctx context.Context, request FollowGameRequestObject) (FollowGameResponseObject, error) {
	created, err := h.Follows.FollowGame(ctx, getPushSession(ctx), request.GameID, request.Params)
	return FollowGame200JSONResponse(created), err
}

func (h FollowsHandler) UnfollowGame(ctx context.Context, request UnfollowGameRequestObject) (UnfollowGameResponseObject, error) {
	ended, err := h.Follows.UnfollowGame(ctx, getPushSession(ctx), request.GameID)
	return UnfollowGame200JSONResponse(ended), err
}

func (h FollowsHandler) SetActivityToken(ctx context.Context, request SetActivityTokenRequestObject) (SetActivityTokenResponseObject, error) {
	return SetActivityToken204Response{}, h.Follows.SetActivityToken(ctx, getPushSession(ctx), request.GameID, request.Body.Token)
}
