package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const hoursPerDay = 24

// ListMutedUsers returns a page of the running mutes, soonest to end first.
func (s *Service) ListMutedUsers(ctx context.Context, page pagination.Request) (apitypes.MutedUserPage, error) {
	now := s.Clock.Now()
	order := pagination.Order{TimeColumn: "muted_until", IDColumn: "id", Ascending: true}
	users, nextCursor, err := pagination.FindPage(s.DB.WithContext(ctx).Where("muted_until > ?", now), page, order, func(user profile.Profile) pagination.TimeKey {
		return pagination.TimeKey{Time: *user.MutedUntil, ID: user.ID}
	})
	items := sliceutil.Map(users, func(user profile.Profile) apitypes.MutedUser {
		return apitypes.MutedUser{User: user.ToSummary(now), MutedUntil: *user.MutedUntil}
	})
	return apitypes.MutedUserPage{Items: items, NextCursor: nextCursor}, err
}

// GetMuteStatus returns when the user's running mute ends, if there is one.
func (s *Service) GetMuteStatus(ctx context.Context, userID uuid.UUID) (apitypes.MuteStatus, error) {
	user, err := profile.GetByID(s.DB.WithContext(ctx), userID)
	return apitypes.MuteStatus{MutedUntil: getMuteEnd(user, s.Clock.Now())}, err
}

// MuteUser stops the user from posting for durationHours from now. It replaces a running mute.
func (s *Service) MuteUser(ctx context.Context, moderatorID, userID uuid.UUID, durationHours int) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := profile.GetByID(tx.Clauses(database.ForUpdate), userID)
		if err != nil {
			return err
		}
		if user.Role == apitypes.RoleModerator {
			return problem.Forbidden("forbidden", "user %s is a moderator and cannot be muted", userID)
		}
		if err := setMutedUntil(tx, userID, new(s.Clock.Now().Add(time.Duration(durationHours)*time.Hour))); err != nil {
			return err
		}
		return moderatorlog.RecordAction(tx, moderatorID, moderatorlog.Action{
			Kind: "muteUser", TargetID: userID.String(), TargetUserID: &userID, Detail: formatHours(durationHours),
		})
	})
}

// UnmuteUser ends the user's mute. It changes nothing when none is running.
func (s *Service) UnmuteUser(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := profile.GetByID(tx.Clauses(database.ForUpdate), userID)
		if err != nil || !user.IsMuted(s.Clock.Now()) {
			return err
		}
		if err := setMutedUntil(tx, userID, nil); err != nil {
			return err
		}
		return moderatorlog.RecordAction(tx, moderatorID, moderatorlog.Action{Kind: "unmuteUser", TargetID: userID.String(), TargetUserID: &userID})
	})
}

func setMutedUntil(tx *gorm.DB, userID uuid.UUID, mutedUntil *time.Time) error {
	if err := tx.Model(&profile.Profile{ID: userID}).Update("muted_until", mutedUntil).Error; err != nil {
		return fmt.Errorf("set muted_until of user %s: %w", userID, err)
	}
	return nil
}

// getMuteEnd returns nil unless a mute is running.
func getMuteEnd(user profile.Profile, now time.Time) *time.Time {
	if !user.IsMuted(now) {
		return nil
	}
	return user.MutedUntil
}

func formatHours(hourCount int) string {
	count, unit := hourCount, "hour"
	if hourCount%hoursPerDay == 0 {
		count, unit = hourCount/hoursPerDay, "day"
	}
	if count != 1 {
		unit += "s"
	}
	return fmt.Sprintf("%d %s", count, unit)
}
