package api

import (
	"context"

	"redcrest/server/internal/accountdeletion"
)

// AccountHandler serves the account tag.
type AccountHandler struct {
	Deletion     *accountdeletion.Service
	ContactEmail *string
}

func (h AccountHandler) DeleteOwnAccount(ctx context.Context, request DeleteOwnAccountRequestObject) (DeleteOwnAccountResponseObject, error) {
	deletePosts := request.Params.DeletePosts != nil && *request.Params.DeletePosts
	return DeleteOwnAccount204Response{}, h.Deletion.DeleteAccount(ctx, getViewerID(ctx), deletePosts)
}

func (h AccountHandler) GetContactDetails(context.Context, GetContactDetailsRequestObject) (GetContactDetailsResponseObject, error) {
	return GetContactDetails200JSONResponse{Email: h.ContactEmail}, nil
}
