package api

import (
	"context"

	"redcrest/server/internal/news"
	"redcrest/server/internal/pagination"
)

// NewsHandler serves the news tag.
type NewsHandler struct {
	News *news.Service
}

func (h NewsHandler) ListInsiderItems(ctx context.Context, request ListInsiderItemsRequestObject) (ListInsiderItemsResponseObject, error) {
	page, err := h.News.ListItems(ctx, getViewer(ctx), request.Params)
	return ListInsiderItems200JSONResponse(page), err
}

func (h NewsHandler) GetInsiderItem(ctx context.Context, request GetInsiderItemRequestObject) (GetInsiderItemResponseObject, error) {
	item, err := h.News.GetItem(ctx, getViewer(ctx), request.ItemID)
	return GetInsiderItem200JSONResponse(item), err
}

func (h NewsHandler) CreateInsiderItem(ctx context.Context, request CreateInsiderItemRequestObject) (CreateInsiderItemResponseObject, error) {
	item, err := h.News.CreateItem(ctx, getViewer(ctx), *request.Body, request.Params.IdempotencyKey)
	return CreateInsiderItem201JSONResponse(item), err
}

func (h NewsHandler) UpdateInsiderItem(ctx context.Context, request UpdateInsiderItemRequestObject) (UpdateInsiderItemResponseObject, error) {
	item, err := h.News.UpdateItem(ctx, getViewer(ctx), request.ItemID, *request.Body)
	return UpdateInsiderItem200JSONResponse(item), err
}

func (h NewsHandler) RepublishInsiderItem(ctx context.Context, request RepublishInsiderItemRequestObject) (RepublishInsiderItemResponseObject, error) {
	item, err := h.News.SetPublished(ctx, getViewer(ctx), request.ItemID, true)
	return RepublishInsiderItem200JSONResponse(item), err
}

func (h NewsHandler) UnpublishInsiderItem(ctx context.Context, request UnpublishInsiderItemRequestObject) (UnpublishInsiderItemResponseObject, error) {
	item, err := h.News.SetPublished(ctx, getViewer(ctx), request.ItemID, false)
	return UnpublishInsiderItem200JSONResponse(item), err
}

func (h NewsHandler) ListInsiderTags(ctx context.Context, _ ListInsiderTagsRequestObject) (ListInsiderTagsResponseObject, error) {
	tags, err := h.News.ListPostTags(ctx)
	return ListInsiderTags200JSONResponse{Items: tags}, err
}

func (h NewsHandler) ListInsiderDeskItems(ctx context.Context, request ListInsiderDeskItemsRequestObject) (ListInsiderDeskItemsResponseObject, error) {
	page, err := h.News.ListDeskItems(ctx, getViewer(ctx), pagination.Request(request.Params))
	return ListInsiderDeskItems200JSONResponse(page), err
}
