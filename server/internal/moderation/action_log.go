package moderation

import (
	"context"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/sliceutil"
)

// ListActions returns a page of the action log, newest first.
func (s *Service) ListActions(ctx context.Context, page pagination.Request) (apitypes.ModeratorActionPage, error) {
	db := s.DB.WithContext(ctx)
	actions, nextCursor, err := pagination.FindPage(db, page, pagination.NewestFirst, func(action moderatorlog.Action) pagination.TimeKey {
		return pagination.TimeKey{Time: action.CreatedAt, ID: action.ID}
	})
	if err != nil {
		return apitypes.ModeratorActionPage{}, err
	}
	var userIDs []*uuid.UUID
	for _, action := range actions {
		userIDs = append(userIDs, action.ModeratorID, action.TargetUserID)
	}
	users, err := s.loadUsers(db, userIDs)
	items := sliceutil.Map(actions, func(action moderatorlog.Action) apitypes.ModeratorAction {
		return apitypes.ModeratorAction{
			ID: action.ID, Kind: action.Kind, Moderator: users.Find(action.ModeratorID), TargetUser: users.Find(action.TargetUserID),
			Detail: action.Detail, CreatedAt: action.CreatedAt,
		}
	})
	return apitypes.ModeratorActionPage{Items: items, NextCursor: nextCursor}, err
}
