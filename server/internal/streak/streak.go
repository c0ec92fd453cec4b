// Package streak keeps each user's run of consecutive days with an arcade play.
package streak

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/profile"
)

const (
	bonusCoins     = 30
	bonusCycleDays = 7
)

// Change is the effect of one play on a streak.
type Change struct {
	Days     int
	Extended bool
	// BonusCoins is what the caller owes the user.
	BonusCoins int
}

// UpdateStreak counts a play on the given day. The caller holds the lock on the user's profile.
func UpdateStreak(tx *gorm.DB, user profile.Profile, today calendar.Date) (Change, error) {
	if hasPlayedOn(user, today) {
		return Change{Days: user.StreakDays}, nil
	}
	change := Change{Days: user.CurrentStreakDays(today) + 1, Extended: true}
	if change.Days%bonusCycleDays == 0 {
		change.BonusCoins = bonusCoins
	}
	err := tx.Exec(`
		WITH inserted AS (INSERT INTO play_days (user_id, played_on) VALUES (?, ?))
		UPDATE profiles SET streak_days = ?, longest_streak_days = ?, last_play_date = ? WHERE id = ?`,
		user.ID, today, change.Days, max(change.Days, user.LongestStreakDays), today, user.ID).Error
	if err != nil {
		return change, fmt.Errorf("update streak of user %s: %w", user.ID, err)
	}
	return change, nil
}

// DescribeStreak returns the user's streak and progress toward the next bonus.
func DescribeStreak(user profile.Profile, today calendar.Date) apitypes.Streak {
	days, playedToday := user.CurrentStreakDays(today), hasPlayedOn(user, today)
	daysBeforeToday := days
	if playedToday {
		daysBeforeToday--
	}
	cycle := make([]apitypes.StreakDay, bonusCycleDays)
	for index := range cycle {
		date := today.AddDays(index - daysBeforeToday%bonusCycleDays)
		cycle[index] = apitypes.StreakDay{Date: date, IsToday: date == today, Played: date < today || (date == today && playedToday)}
	}
	return apitypes.Streak{
		Days:             days,
		LongestDays:      user.LongestStreakDays,
		PlayedToday:      playedToday,
		BonusCoins:       bonusCoins,
		BonusEarnedToday: playedToday && days%bonusCycleDays == 0,
		NextBonusDay:     (days/bonusCycleDays + 1) * bonusCycleDays,
		Cycle:            cycle,
	}
}

// ListPlayedDates returns every day on which the user played, oldest first.
func ListPlayedDates(db *gorm.DB, userID uuid.UUID) ([]calendar.Date, error) {
	dates := []calendar.Date{}
	if err := db.Table("play_days").Where("user_id = ?", userID).Order("played_on").Pluck("played_on", &dates).Error; err != nil {
		return nil, fmt.Errorf("list played dates of user %s: %w", userID, err)
	}
	return dates, nil
}

// hasPlayedOn is also true for an earlier day, which an instance with a slow clock can report around midnight.
func hasPlayedOn(user profile.Profile, day calendar.Date) bool {
	return user.LastPlayDate != nil && *user.LastPlayDate >= day
}
