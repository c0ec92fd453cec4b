package api

import (
	"context"

	"redcrest/server/internal/moderation"
	"redcrest/server/internal/pagination"
)

// ModerationHandler serves the moderation tag.
type ModerationHandler struct {
	Moderation *moderation.Service
}

func (h ModerationHandler) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	report, err := h.Moderation.CreateReport(ctx, getViewer(ctx), *request.Body)
	return CreateReport201JSONResponse(report), err
}

func (h ModerationHandler) GetModerationCounts(ctx context.Context, _ GetModerationCountsRequestObject) (GetModerationCountsResponseObject, error) {
	counts, err := h.Moderation.GetCounts(ctx)
	return GetModerationCounts200JSONResponse(counts), err
}

func (h ModerationHandler) ListReportedContent(ctx context.Context, request ListReportedContentRequestObject) (ListReportedContentResponseObject, error) {
	page, err := h.Moderation.ListReportedContent(ctx, pagination.Request(request.Params))
	return ListReportedContent200JSONResponse(page), err
}

func (h ModerationHandler) ApproveReportedContent(ctx context.Context, request ApproveReportedContentRequestObject) (ApproveReportedContentResponseObject, error) {
	return ApproveReportedContent204Response{}, h.Moderation.ApproveContent(ctx, getViewerID(ctx), request.TargetID)
}

func (h ModerationHandler) RemoveContent(ctx context.Context, request RemoveContentRequestObject) (RemoveContentResponseObject, error) {
	return RemoveContent204Response{}, h.Moderation.RemoveContent(ctx, getViewer(ctx), request.TargetID)
}

func (h ModerationHandler) ListMutedUsers(ctx context.Context, request ListMutedUsersRequestObject) (ListMutedUsersResponseObject, error) {
	page, err := h.Moderation.ListMutedUsers(ctx, pagination.Request(request.Params))
	return ListMutedUsers200JSONResponse(page), err
}

func (h ModerationHandler) GetMuteStatus(ctx context.Context, request GetMuteStatusRequestObject) (GetMuteStatusResponseObject, error) {
	status, err := h.Moderation.GetMuteStatus(ctx, request.UserID)
	return GetMuteStatus200JSONResponse(status), err
}

func (h ModerationHandler) MuteUser(ctx context.Context, request MuteUserRequestObject) (MuteUserResponseObject, error) {
	return MuteUser204Response{}, h.Moderation.MuteUser(ctx, getViewerID(ctx), request.UserID, request.Body.DurationHours)
}

func (h ModerationHandler) UnmuteUser(ctx context.Context, request UnmuteUserRequestObject) (UnmuteUserResponseObject, error) {
	return UnmuteUser204Response{}, h.Moderation.UnmuteUser(ctx, getViewerID(ctx), request.UserID)
}

func (h ModerationHandler) ListBlockedTerms(ctx context.Context, _ ListBlockedTermsRequestObject) (ListBlockedTermsResponseObject, error) {
	terms, err := h.Moderation.ListBlockedTerms(ctx)
	return ListBlockedTerms200JSONResponse(terms), err
}

func (h ModerationHandler) AddBlockedTerm(ctx context.Context, request AddBlockedTermRequestObject) (AddBlockedTermResponseObject, error) {
	return AddBlockedTerm204Response{}, h.Moderation.AddBlockedTerm(ctx, getViewerID(ctx), request.Body.Term)
}

func (h ModerationHandler) RemoveBlockedTerm(ctx context.Context, request RemoveBlockedTermRequestObject) (RemoveBlockedTermResponseObject, error) {
	return RemoveBlockedTerm204Response{}, h.Moderation.RemoveBlockedTerm(ctx, getViewerID(ctx), request.Term)
}

func (h ModerationHandler) ListModeratorActions(ctx context.Context, request ListModeratorActionsRequestObject) (ListModeratorActionsResponseObject, error) {
	page, err := h.Moderation.ListActions(ctx, pagination.Request(request.Params))
	return ListModeratorActions200JSONResponse(page), err
}
