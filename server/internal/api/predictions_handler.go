package api

import (
	"context"

	"redcrest/server/internal/arcade/prediction"
)

// PredictionsHandler serves the predictions tag.
type PredictionsHandler struct {
	Predictions *prediction.Service
}

func (h PredictionsHandler) ListPredictions(ctx context.Context, _ ListPredictionsRequestObject) (ListPredictionsResponseObject, error) {
	list, err := h.Predictions.ListPredictions(ctx, getViewerID(ctx))
	return ListPredictions200JSONResponse(list), err
}

func (h PredictionsHandler) AnswerPrediction(ctx context.Context, request AnswerPredictionRequestObject) (AnswerPredictionResponseObject, error) {
	move, err := h.Predictions.SaveAnswer(ctx, getViewerID(ctx), request.ArcadeGameID, *request.Body)
	return AnswerPrediction200JSONResponse(move), err
}

func (h PredictionsHandler) ListManagedPredictions(ctx context.Context, _ ListManagedPredictionsRequestObject) (ListManagedPredictionsResponseObject, error) {
	list, err := h.Predictions.ListManagedPredictions(ctx)
	return ListManagedPredictions200JSONResponse(list), err
}

func (h PredictionsHandler) CreatePrediction(ctx context.Context, request CreatePredictionRequestObject) (CreatePredictionResponseObject, error) {
	created, err := h.Predictions.CreatePrediction(ctx, getViewerID(ctx), request.Params.IdempotencyKey, *request.Body)
	return CreatePrediction201JSONResponse(created), err
}

func (h PredictionsHandler) UpdatePrediction(ctx context.Context, request UpdatePredictionRequestObject) (UpdatePredictionResponseObject, error) {
	return UpdatePrediction204Response{}, h.Predictions.UpdatePrediction(ctx, getViewerID(ctx), request.ArcadeGameID, *request.Body)
}

func (h PredictionsHandler) DeletePrediction(ctx context.Context, request DeletePredictionRequestObject) (DeletePredictionResponseObject, error) {
	return DeletePrediction204Response{}, h.Predictions.DeletePrediction(ctx, getViewerID(ctx), request.ArcadeGameID)
}

func (h PredictionsHandler) ResolvePrediction(ctx context.Context, request ResolvePredictionRequestObject) (ResolvePredictionResponseObject, error) {
	return ResolvePrediction204Response{}, h.Predictions.ResolvePrediction(ctx, getViewerID(ctx), request.ArcadeGameID, *request.Body)
}
