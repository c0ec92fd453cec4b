package api

import (
	"context"

	"redcrest/server/internal/community"
	"redcrest/server/internal/pagination"
)

// CommunityHandler serves the community tag.
type CommunityHandler struct {
	Community *community.Service
}

func (h CommunityHandler) ListBoards(ctx context.Context, _ ListBoardsRequestObject) (ListBoardsResponseObject, error) {
	boards, err := h.Community.ListBoards(ctx, getViewer(ctx))
	return ListBoards200JSONResponse(boards), err
}

func (h CommunityHandler) ListThreads(ctx context.Context, request ListThreadsRequestObject) (ListThreadsResponseObject, error) {
	page, err := h.Community.ListThreads(ctx, getViewer(ctx), request.BoardID, pagination.Request(request.Params))
	return ListThreads200JSONResponse(page), err
}

func (h CommunityHandler) CreateThread(ctx context.Context, request CreateThreadRequestObject) (CreateThreadResponseObject, error) {
	thread, err := h.Community.CreateThread(ctx, getViewer(ctx), request.BoardID, request.Params.IdempotencyKey, *request.Body)
	return CreateThread201JSONResponse(thread), err
}

func (h CommunityHandler) GetThread(ctx context.Context, request GetThreadRequestObject) (GetThreadResponseObject, error) {
	thread, err := h.Community.GetThread(ctx, getViewer(ctx), request.ThreadID)
	return GetThread200JSONResponse(thread), err
}

func (h CommunityHandler) UpdateThread(ctx context.Context, request UpdateThreadRequestObject) (UpdateThreadResponseObject, error) {
	thread, err := h.Community.UpdateThread(ctx, getViewer(ctx), request.ThreadID, *request.Body)
	return UpdateThread200JSONResponse(thread), err
}

func (h CommunityHandler) DeleteThread(ctx context.Context, request DeleteThreadRequestObject) (DeleteThreadResponseObject, error) {
	return DeleteThread204Response{}, h.Community.DeleteThread(ctx, getViewer(ctx), request.ThreadID)
}

func (h CommunityHandler) ListReplies(ctx context.Context, request ListRepliesRequestObject) (ListRepliesResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Community.ListReplies(ctx, getViewer(ctx), request.ThreadID, pageRequest, request.Params.Backward)
	return ListReplies200JSONResponse(page), err
}

func (h CommunityHandler) CreateReply(ctx context.Context, request CreateReplyRequestObject) (CreateReplyResponseObject, error) {
	reply, err := h.Community.CreateReply(ctx, getViewer(ctx), request.ThreadID, request.Params.IdempotencyKey, *request.Body)
	return CreateReply201JSONResponse(reply), err
}

func (h CommunityHandler) GetGameThread(ctx context.Context, request GetGameThreadRequestObject) (GetGameThreadResponseObject, error) {
	thread, err := h.Community.GetGameThread(ctx, getViewer(ctx), request.GameID)
	return GetGameThread200JSONResponse(thread), err
}

func (h CommunityHandler) CreateGameReply(ctx context.Context, request CreateGameReplyRequestObject) (CreateGameReplyResponseObject, error) {
	reply, err := h.Community.CreateGameReply(ctx, getViewer(ctx), request.GameID, request.Params.IdempotencyKey, *request.Body)
	return CreateGameReply201JSONResponse(reply), err
}

func (h CommunityHandler) UpdateReply(ctx context.Context, request UpdateReplyRequestObject) (UpdateReplyResponseObject, error) {
	reply, err := h.Community.UpdateReply(ctx, getViewer(ctx), request.ReplyID, *request.Body)
	return UpdateReply200JSONResponse(reply), err
}

func (h CommunityHandler) DeleteReply(ctx context.Context, request DeleteReplyRequestObject) (DeleteReplyResponseObject, error) {
	return DeleteReply204Response{}, h.Community.DeleteReply(ctx, getViewer(ctx), request.ReplyID)
}

func (h CommunityHandler) AddReaction(ctx context.Context, request AddReactionRequestObject) (AddReactionResponseObject, error) {
	return AddReaction204Response{}, h.Community.AddReaction(ctx, getViewer(ctx), request.PostID, request.Emoji)
}

func (h CommunityHandler) DeleteReaction(ctx context.Context, request DeleteReactionRequestObject) (DeleteReactionResponseObject, error) {
	return DeleteReaction204Response{}, h.Community.DeleteReaction(ctx, getViewerID(ctx), request.PostID, request.Emoji)
}
