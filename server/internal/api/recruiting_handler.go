package api

import (
	"context"

	"redcrest/server/internal/recruiting"
)

// RecruitingHandler serves the recruiting tag.
type RecruitingHandler struct {
	Recruiting *recruiting.Service
}

func (h RecruitingHandler) ListProspects(ctx context.Context, request ListProspectsRequestObject) (ListProspectsResponseObject, error) {
	page, err := h.Recruiting.ListProspects(ctx, getViewer(ctx), request.Params)
	return ListProspects200JSONResponse(page), err
}

func (h RecruitingHandler) GetProspect(ctx context.Context, request GetProspectRequestObject) (GetProspectResponseObject, error) {
	prospect, err := h.Recruiting.GetProspect(ctx, getViewer(ctx), request.ProspectID)
	return GetProspect200JSONResponse(prospect), err
}

func (h RecruitingHandler) CreateProspect(ctx context.Context, request CreateProspectRequestObject) (CreateProspectResponseObject, error) {
	prospect, err := h.Recruiting.CreateProspect(ctx, getViewer(ctx), *request.Body, request.Params.IdempotencyKey)
	return CreateProspect201JSONResponse(prospect), err
}

func (h RecruitingHandler) UpdateProspect(ctx context.Context, request UpdateProspectRequestObject) (UpdateProspectResponseObject, error) {
	prospect, err := h.Recruiting.UpdateProspect(ctx, getViewer(ctx), request.ProspectID, *request.Body)
	return UpdateProspect200JSONResponse(prospect), err
}

func (h RecruitingHandler) DeleteProspect(ctx context.Context, request DeleteProspectRequestObject) (DeleteProspectResponseObject, error) {
	return DeleteProspect204Response{}, h.Recruiting.DeleteProspect(ctx, getViewerID(ctx), request.ProspectID)
}
