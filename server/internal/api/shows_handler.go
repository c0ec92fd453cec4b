package api

import (
	"context"

	"redcrest/server/internal/pagination"
	"redcrest/server/internal/show"
)

// ShowsHandler serves the shows tag.
type ShowsHandler struct {
	Shows *show.Service
}

func (h ShowsHandler) ListShows(ctx context.Context, request ListShowsRequestObject) (ListShowsResponseObject, error) {
	listing, err := h.Shows.ListShows(ctx, pagination.Request(request.Params))
	return ListShows200JSONResponse(listing), err
}

func (h ShowsHandler) ListManagedShows(ctx context.Context, request ListManagedShowsRequestObject) (ListManagedShowsResponseObject, error) {
	listing, err := h.Shows.ListManagedShows(ctx, getViewer(ctx), pagination.Request(request.Params))
	return ListManagedShows200JSONResponse(listing), err
}

func (h ShowsHandler) GetShow(ctx context.Context, request GetShowRequestObject) (GetShowResponseObject, error) {
	found, err := h.Shows.GetShow(ctx, getViewer(ctx), request.ShowID)
	return GetShow200JSONResponse(found), err
}

func (h ShowsHandler) ScheduleShow(ctx context.Context, request ScheduleShowRequestObject) (ScheduleShowResponseObject, error) {
	scheduled, err := h.Shows.ScheduleShow(ctx, getViewer(ctx), *request.Body, request.Params.IdempotencyKey)
	return ScheduleShow201JSONResponse(scheduled), err
}

func (h ShowsHandler) UpdateShow(ctx context.Context, request UpdateShowRequestObject) (UpdateShowResponseObject, error) {
	return UpdateShow204Response{}, h.Shows.UpdateShow(ctx, getViewer(ctx), request.ShowID, *request.Body)
}

func (h ShowsHandler) CancelShow(ctx context.Context, request CancelShowRequestObject) (CancelShowResponseObject, error) {
	return CancelShow204Response{}, h.Shows.CancelShow(ctx, getViewer(ctx), request.ShowID)
}

func (h ShowsHandler) StartShow(ctx context.Context, request StartShowRequestObject) (StartShowResponseObject, error) {
	return StartShow204Response{}, h.Shows.StartShow(ctx, getViewer(ctx), request.ShowID)
}

func (h ShowsHandler) EndShow(ctx context.Context, request EndShowRequestObject) (EndShowResponseObject, error) {
	return EndShow204Response{}, h.Shows.EndShow(ctx, getViewer(ctx), request.ShowID)
}

func (h ShowsHandler) SetShowReplay(ctx context.Context, request SetShowReplayRequestObject) (SetShowReplayResponseObject, error) {
	return SetShowReplay204Response{}, h.Shows.SetReplay(ctx, getViewer(ctx), request.ShowID, request.Body.ReplayURL)
}

func (h ShowsHandler) ListChatMessages(ctx context.Context, request ListChatMessagesRequestObject) (ListChatMessagesResponseObject, error) {
	page, err := h.Shows.ListMessages(ctx, getViewerID(ctx), request.ShowID, pagination.Request(request.Params))
	return ListChatMessages200JSONResponse(page), err
}

func (h ShowsHandler) RemoveChatMessage(ctx context.Context, request RemoveChatMessageRequestObject) (RemoveChatMessageResponseObject, error) {
	return RemoveChatMessage204Response{}, h.Shows.RemoveMessage(ctx, getViewer(ctx), request.MessageID)
}
