package profile

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
)

var freeIconIDs = []apitypes.IconID{apitypes.IconIDClassic, apitypes.IconIDHomeWhite, apitypes.IconIDGarnet}

// SetPremiumUntil stores the end of the user's entitlement. The caller holds the lock on the profile.
// A lapsed appearance is cleared with it, so that a later subscription does not bring it back.
func SetPremiumUntil(tx *gorm.DB, user Profile, premiumUntil *time.Time, now time.Time) error {
	user = user.revertLapsedAppearance(now)
	user.PremiumUntil = premiumUntil
	user = user.revertLapsedAppearance(now)
	if err := tx.Select("premium_until", "theme_id", "frame_id", "icon_id").Updates(&user).Error; err != nil {
		return fmt.Errorf("set premium_until of user %s: %w", user.ID, err)
	}
	return nil
}

// applyAppearance copies the theme, frame and icon that are present in input, and returns their columns.
// A premium choice without a subscription is a 403 problem.
func (p *Profile) applyAppearance(input apitypes.ProfileInput, now time.Time) (columns []string, err error) {
	*p = p.revertLapsedAppearance(now)
	if input.ThemeID != nil {
		p.ThemeID, columns = *input.ThemeID, append(columns, "theme_id")
	}
	if input.IconID != nil {
		p.IconID, columns = *input.IconID, append(columns, "icon_id")
	}
	if input.FrameID.IsSpecified() {
		p.FrameID, columns = nil, append(columns, "frame_id")
		if !input.FrameID.IsNull() {
			p.FrameID = new(input.FrameID.MustGet())
		}
	}
	allowed := p.revertLapsedAppearance(now)
	if allowed.ThemeID != p.ThemeID || allowed.IconID != p.IconID || allowed.FrameID != p.FrameID {
		return nil, problem.Forbidden("premium_required", "user %s has no subscription for a premium theme, frame or icon", p.ID)
	}
	return columns, nil
}

// revertLapsedAppearance returns a copy without the premium theme, frame and icon when there is no subscription.
func (p Profile) revertLapsedAppearance(now time.Time) Profile {
	if p.IsPremium(now) {
		return p
	}
	p.ThemeID, p.FrameID = apitypes.ThemeIDBlackout, nil
	if !slices.Contains(freeIconIDs, p.IconID) {
		p.IconID = apitypes.IconIDClassic
	}
	return p
}
