package api

import (
	"context"

	"redcrest/server/internal/arcade/poll"
)

// PollHandler serves the poll tag.
type PollHandler struct {
	Poll *poll.Service
}

func (h PollHandler) GetPoll(ctx context.Context, _ GetPollRequestObject) (GetPollResponseObject, error) {
	game, err := h.Poll.GetGame(ctx, getViewerID(ctx))
	return GetPoll200JSONResponse(game), err
}

func (h PollHandler) CastPollVote(ctx context.Context, request CastPollVoteRequestObject) (CastPollVoteResponseObject, error) {
	move, err := h.Poll.CastVote(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.OptionIndex)
	return CastPollVote200JSONResponse(move), err
}
