package api

import (
	"context"

	"redcrest/server/internal/community"
	"redcrest/server/internal/pagination"
)

// TicketsHandler serves the tickets tag.
type TicketsHandler struct {
	Community *community.Service
}

func (h TicketsHandler) ListTicketListings(ctx context.Context, request ListTicketListingsRequestObject) (ListTicketListingsResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Community.ListAvailableListings(ctx, getViewer(ctx), request.Params.GameID, pageRequest)
	return ListTicketListings200JSONResponse(page), err
}

func (h TicketsHandler) CreateTicketListing(ctx context.Context, request CreateTicketListingRequestObject) (CreateTicketListingResponseObject, error) {
	thread, err := h.Community.CreateListing(ctx, getViewer(ctx), request.Params.IdempotencyKey, *request.Body)
	return CreateTicketListing201JSONResponse(thread), err
}

func (h TicketsHandler) ListOwnTicketListings(ctx context.Context, request ListOwnTicketListingsRequestObject) (ListOwnTicketListingsResponseObject, error) {
	page, err := h.Community.ListOwnListings(ctx, getViewer(ctx), pagination.Request(request.Params))
	return ListOwnTicketListings200JSONResponse(page), err
}

func (h TicketsHandler) ListTicketGames(ctx context.Context, _ ListTicketGamesRequestObject) (ListTicketGamesResponseObject, error) {
	games, err := h.Community.ListTicketGames(ctx, getViewer(ctx))
	return ListTicketGames200JSONResponse(games), err
}

func (h TicketsHandler) UpdateTicketListing(ctx context.Context, request UpdateTicketListingRequestObject) (UpdateTicketListingResponseObject, error) {
	thread, err := h.Community.UpdateListing(ctx, getViewer(ctx), request.ThreadID, *request.Body)
	return UpdateTicketListing200JSONResponse(thread), err
}

func (h TicketsHandler) MarkTicketListingSold(ctx context.Context, request MarkTicketListingSoldRequestObject) (MarkTicketListingSoldResponseObject, error) {
	return MarkTicketListingSold204Response{}, h.Community.MarkListingSold(ctx, getViewer(ctx), request.ThreadID)
}

func (h TicketsHandler) ListPendingTicketListings(ctx context.Context, request ListPendingTicketListingsRequestObject) (ListPendingTicketListingsResponseObject, error) {
	page, err := h.Community.ListPendingListings(ctx, getViewer(ctx), pagination.Request(request.Params))
	return ListPendingTicketListings200JSONResponse(page), err
}

func (h TicketsHandler) ApproveTicketListing(ctx context.Context, request ApproveTicketListingRequestObject) (ApproveTicketListingResponseObject, error) {
	return ApproveTicketListing204Response{}, h.Community.ApproveListing(ctx, getViewerID(ctx), request.ThreadID, *request.Body)
}

func (h TicketsHandler) RejectTicketListing(ctx context.Context, request RejectTicketListingRequestObject) (RejectTicketListingResponseObject, error) {
	return RejectTicketListing204Response{}, h.Community.RejectListing(ctx, getViewerID(ctx), request.ThreadID, *request.Body)
}
