package api

import (
	"context"

	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/trivia"
)

// ContentHandler serves the content tag.
type ContentHandler struct {
	Content *content.Service
	Trivia  *trivia.Service
}

func (h ContentHandler) GetArcadeContent(ctx context.Context, _ GetArcadeContentRequestObject) (GetArcadeContentResponseObject, error) {
	overview, err := h.Content.GetOverview(ctx)
	return GetArcadeContent200JSONResponse(overview), err
}

func (h ContentHandler) ListBankItems(ctx context.Context, request ListBankItemsRequestObject) (ListBankItemsResponseObject, error) {
	page, err := h.Content.ListItems(ctx, request.Bank, request.Params)
	return ListBankItems200JSONResponse(page), err
}

func (h ContentHandler) CreateBankItem(ctx context.Context, request CreateBankItemRequestObject) (CreateBankItemResponseObject, error) {
	item, err := h.Content.CreateItem(ctx, getViewerID(ctx), request.Bank, *request.Body)
	return CreateBankItem201JSONResponse(item), err
}

func (h ContentHandler) UpdateBankItem(ctx context.Context, request UpdateBankItemRequestObject) (UpdateBankItemResponseObject, error) {
	item, err := h.Content.UpdateItem(ctx, getViewerID(ctx), request.Bank, request.ItemID, *request.Body)
	return UpdateBankItem200JSONResponse(item), err
}

func (h ContentHandler) SetBankItemRetirement(ctx context.Context, request SetBankItemRetirementRequestObject) (SetBankItemRetirementResponseObject, error) {
	return SetBankItemRetirement204Response{}, h.Content.SetRetired(ctx, getViewerID(ctx), request.Bank, request.ItemID, request.Body.IsRetired)
}

func (h ContentHandler) ListRecentTrivia(ctx context.Context, _ ListRecentTriviaRequestObject) (ListRecentTriviaResponseObject, error) {
	games, err := h.Trivia.ListRecentGames(ctx)
	return ListRecentTrivia200JSONResponse(games), err
}

func (h ContentHandler) VoidTriviaQuestion(ctx context.Context, request VoidTriviaQuestionRequestObject) (VoidTriviaQuestionResponseObject, error) {
	return VoidTriviaQuestion204Response{}, h.Trivia.VoidQuestion(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.QuestionIndex)
}
