package api

import (
	"context"

	"redcrest/server/internal/arcade/trivia"
)

// TriviaHandler serves the trivia tag.
type TriviaHandler struct {
	Trivia *trivia.Service
}

func (h TriviaHandler) GetTrivia(ctx context.Context, _ GetTriviaRequestObject) (GetTriviaResponseObject, error) {
	game, err := h.Trivia.GetGame(ctx, getViewerID(ctx))
	return GetTrivia200JSONResponse(game), err
}

func (h TriviaHandler) AnswerTriviaQuestion(ctx context.Context, request AnswerTriviaQuestionRequestObject) (AnswerTriviaQuestionResponseObject, error) {
	move, err := h.Trivia.AnswerQuestion(ctx, getViewerID(ctx), request.ArcadeGameID, *request.Body)
	return AnswerTriviaQuestion200JSONResponse(move), err
}
