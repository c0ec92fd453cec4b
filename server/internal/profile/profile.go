// Package profile owns user profiles and the blocks between them.
package profile

import (
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

// Profile is a row of profiles. Only package ledger writes Coins, and only package streak the streak fields.
type Profile struct {
	ID                uuid.UUID
	AuthSubject       string
	Handle            *string
	Role              apitypes.Role
	FlairID           *apitypes.FlairID
	FrameID           *apitypes.FrameID
	ThemeID           apitypes.ThemeID
	IconID            apitypes.IconID
	FavoriteSportIDs  []string `gorm:"column:favorite_sport_ids;serializer:json"`
	PremiumUntil      *time.Time
	Coins             int
	StreakDays        int
	LongestStreakDays int
	LastPlayDate      *calendar.Date
	MutedUntil        *time.Time
	CreatedAt         time.Time
}

// IsPremium reports whether the user has a running subscription.
func (p Profile) IsPremium(now time.Time) bool {
	return p.PremiumUntil != nil && p.PremiumUntil.After(now)
}

// IsStaff reports whether the user is an insider or a moderator.
func (p Profile) IsStaff() bool {
	return p.Role == apitypes.RoleInsider || p.Role == apitypes.RoleModerator
}

// IsMuted reports whether a mute is running.
func (p Profile) IsMuted(now time.Time) bool {
	return p.MutedUntil != nil && p.MutedUntil.After(now)
}

// RequireUnmuted returns a 403 problem while a mute is running.
func (p Profile) RequireUnmuted(now time.Time) error {
	if p.IsMuted(now) {
		return problem.Forbidden("muted", "user %s is muted until %s", p.ID, p.MutedUntil.Format(time.RFC3339))
	}
	return nil
}

// RequireHandle returns a 403 problem until the user has completed onboarding.
func (p Profile) RequireHandle() error {
	if p.Handle == nil {
		return problem.Forbidden("onboarding_required", "user %s has no handle", p.ID)
	}
	return nil
}

// CurrentStreakDays returns the stored streak when the last play was today or yesterday, and otherwise 0.
func (p Profile) CurrentStreakDays(today calendar.Date) int {
	if p.LastPlayDate == nil || *p.LastPlayDate < today.AddDays(-1) {
		return 0
	}
	return p.StreakDays
}

// ToSummary returns what other fans see of the user.
func (p Profile) ToSummary(now time.Time) apitypes.UserSummary {
	summary := apitypes.UserSummary{ID: p.ID, Role: p.Role, FlairID: p.FlairID, FrameID: p.revertLapsedAppearance(now).FrameID}
	if p.Handle != nil {
		summary.Handle = *p.Handle
	}
	return summary
}

// ToAPI returns the profile as its owner sees it.
func (p Profile) ToAPI(clock *calendar.Calendar) apitypes.Profile {
	now := clock.Now()
	p = p.revertLapsedAppearance(now)
	if !p.IsMuted(now) {
		p.MutedUntil = nil
	}
	return apitypes.Profile{
		ID:               p.ID,
		Handle:           p.Handle,
		Role:             p.Role,
		FlairID:          p.FlairID,
		FrameID:          p.FrameID,
		ThemeID:          p.ThemeID,
		IconID:           p.IconID,
		IsPremium:        p.IsPremium(now),
		PremiumUntil:     p.PremiumUntil,
		Coins:            p.Coins,
		StreakDays:       p.CurrentStreakDays(clock.DateOf(now)),
		LastPlayDate:     p.LastPlayDate,
		FavoriteSportIDs: p.FavoriteSportIDs,
		MutedUntil:       p.MutedUntil,
		CreatedAt:        p.CreatedAt,
	}
}
