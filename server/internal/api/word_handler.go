package api

import (
	"context"

	"redcrest/server/internal/arcade/word"
)

// WordHandler serves the word tag.
type WordHandler struct {
	Word *word.Service
}

func (h WordHandler) GetWordGame(ctx context.Context, _ GetWordGameRequestObject) (GetWordGameResponseObject, error) {
	game, err := h.Word.GetGame(ctx, getViewerID(ctx))
	return GetWordGame200JSONResponse(game), err
}

func (h WordHandler) GuessWord(ctx context.Context, request GuessWordRequestObject) (GuessWordResponseObject, error) {
	move, err := h.Word.GuessWord(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.Guess)
	return GuessWord200JSONResponse(move), err
}
