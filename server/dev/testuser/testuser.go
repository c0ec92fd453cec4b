// Package testuser creates users in any state, for test logins, the sample season and tests.
package testuser

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/profile"
)

// Options describes the user. Without a handle, the user has not completed onboarding.
type Options struct {
	Handle           string           `json:"handle"`
	Role             apitypes.Role    `json:"role"`
	FlairID          apitypes.FlairID `json:"flairId"`
	FrameID          apitypes.FrameID `json:"frameId"`
	ThemeID          apitypes.ThemeID `json:"themeId"`
	FavoriteSportIDs []string         `json:"favoriteSportIds"`
	IsPremium        bool             `json:"isPremium"`
	Coins            int              `json:"coins"`
	StreakDays       int              `json:"streakDays"`
	LastPlayDate     calendar.Date    `json:"lastPlayDate"`
}

// Create stores the user, whose email address is HANDLE@example.com. Coins are a ledger row that no leaderboard counts.
func Create(db *gorm.DB, options Options) (user profile.Profile, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		email := cmp.Or(options.Handle, uuid.NewString()) + "@example.com"
		if user, err = profile.FindOrCreate(tx, auth.BuildEmailSubject(email)); err != nil {
			return err
		}
		user.Handle, user.LastPlayDate = omitZero(options.Handle), omitZero(options.LastPlayDate)
		user.FlairID, user.FrameID = omitZero(options.FlairID), omitZero(options.FrameID)
		user.Role, user.ThemeID = cmp.Or(options.Role, user.Role), cmp.Or(options.ThemeID, user.ThemeID)
		user.FavoriteSportIDs = append([]string{}, options.FavoriteSportIDs...)
		user.StreakDays, user.LongestStreakDays = options.StreakDays, options.StreakDays
		if options.IsPremium {
			user.PremiumUntil = new(tx.NowFunc().AddDate(1, 0, 0))
		}
		if err := tx.Save(&user).Error; err != nil || options.Coins == 0 {
			return err
		}
		user.Coins += options.Coins
		return ledger.AppendTxn(tx, ledger.Txn{
			UserID: user.ID, Amount: options.Coins, Reason: apitypes.CoinReasonTrivia, RefID: "opening", Description: "Opening balance",
		})
	})
	if err != nil {
		return user, fmt.Errorf("create test user %q: %w", options.Handle, err)
	}
	return user, nil
}

func omitZero[Text ~string](text Text) *Text {
	if text == "" {
		return nil
	}
	return &text
}
