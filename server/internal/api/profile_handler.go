package api

import (
	"context"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
)

// ProfileHandler serves the profile tag.
type ProfileHandler struct {
	Profiles *profile.Service
	Clock    *calendar.Calendar
}

func (h ProfileHandler) GetOwnProfile(ctx context.Context, _ GetOwnProfileRequestObject) (GetOwnProfileResponseObject, error) {
	return GetOwnProfile200JSONResponse(getViewer(ctx).ToAPI(h.Clock)), nil
}

func (h ProfileHandler) UpdateOwnProfile(ctx context.Context, request UpdateOwnProfileRequestObject) (UpdateOwnProfileResponseObject, error) {
	updated, err := h.Profiles.UpdateProfile(ctx, getViewer(ctx), *request.Body)
	return UpdateOwnProfile200JSONResponse(updated), err
}

func (h ProfileHandler) GetHandleAvailability(ctx context.Context, request GetHandleAvailabilityRequestObject) (GetHandleAvailabilityResponseObject, error) {
	available, err := h.Profiles.IsHandleAvailable(ctx, getViewerID(ctx), request.Handle)
	return GetHandleAvailability200JSONResponse{Available: available}, err
}

func (h ProfileHandler) GetPublicProfile(ctx context.Context, request GetPublicProfileRequestObject) (GetPublicProfileResponseObject, error) {
	publicProfile, err := h.Profiles.GetPublicProfile(ctx, getViewerID(ctx), request.UserID)
	return GetPublicProfile200JSONResponse(publicProfile), err
}

func (h ProfileHandler) ListBlockedUsers(ctx context.Context, request ListBlockedUsersRequestObject) (ListBlockedUsersResponseObject, error) {
	page, err := h.Profiles.ListBlockedUsers(ctx, getViewerID(ctx), pagination.Request(request.Params))
	return ListBlockedUsers200JSONResponse(page), err
}

func (h ProfileHandler) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Profiles.BlockUser(ctx, getViewerID(ctx), request.UserID)
}

func (h ProfileHandler) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Profiles.UnblockUser(ctx, getViewerID(ctx), request.UserID)
}
