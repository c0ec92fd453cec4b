package api

import (
	"context"

	"redcrest/server/internal/arcade/nameplayer"
)

// NamePlayerHandler serves the nameplayer tag.
type NamePlayerHandler struct {
	NamePlayer *nameplayer.Service
}

func (h NamePlayerHandler) GetNamePlayerGame(ctx context.Context, _ GetNamePlayerGameRequestObject) (GetNamePlayerGameResponseObject, error) {
	game, err := h.NamePlayer.GetGame(ctx, getViewerID(ctx))
	return GetNamePlayerGame200JSONResponse(game), err
}

func (h NamePlayerHandler) GuessPlayer(ctx context.Context, request GuessPlayerRequestObject) (GuessPlayerResponseObject, error) {
	move, err := h.NamePlayer.GuessPlayer(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.PlayerID)
	return GuessPlayer200JSONResponse(move), err
}
