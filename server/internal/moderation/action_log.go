package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
)

// ListActions returns a page of the action log, newest first.
func (s *Service) ListActions(ctx context.Context, page pagination.Request) (apitypes.ModeratorActionPage, error) {
	return s.actionPages.GetKeysetPage(ctx, uuid.Nil, page, pagination.NewestFirst, sharedpage.Query[apitypes.ModeratorActionPage]{
		Rows: s.DB.Model(&moderatorlog.Action{}).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.ModeratorActionPage, error) {
			return s.findActionPage(db, page)
		},
	})
}

func (s *Service) findActionPage(db *gorm.DB, page pagination.Request) (apitypes.ModeratorActionPage, error) {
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
