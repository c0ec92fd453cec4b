// Package visibility holds the one rule that decides who reads premium content.
package visibility

import (
	"time"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// CanReadPremium reports whether the viewer gets premium content in full. Everyone else gets a teaser.
func CanReadPremium(viewer profile.Profile, now time.Time) bool {
	return viewer.IsPremium(now) || viewer.IsStaff()
}

// RequirePremium returns a 403 problem unless the viewer can read premium content.
func RequirePremium(viewer profile.Profile, now time.Time) error {
	if !CanReadPremium(viewer, now) {
		return problem.Forbidden("premium_required", "user %s has no premium subscription", viewer.ID)
	}
	return nil
}
