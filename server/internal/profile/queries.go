package profile

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
)

// FindOrCreate returns the profile of a sign-in identity, creating one without a handle on first use.
func FindOrCreate(tx *gorm.DB, authSubject string) (Profile, error) {
	created := Profile{ID: database.NewID(), AuthSubject: authSubject}
	err := tx.Select("id", "auth_subject", "created_at").Clauses(database.IgnoreConflict).Create(&created).Error
	if err != nil {
		return Profile{}, fmt.Errorf("create profile: %w", err)
	}
	return database.TakeRow[Profile](tx.Where("auth_subject = ?", authSubject), "profile", "of the sign-in identity")
}

// LockAll locks the profiles in ID order, so that transactions over several users cannot deadlock.
func LockAll(tx *gorm.DB, userIDs []uuid.UUID) error {
	err := tx.Exec("SELECT FROM profiles WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", database.Array(userIDs)).Error
	if err != nil {
		return fmt.Errorf("lock %d profiles: %w", len(userIDs), err)
	}
	return nil
}

// GetByID returns another user's profile, or a 404 problem.
func GetByID(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	return database.TakeRow[Profile](db.Where("id = ? AND handle IS NOT NULL", userID), "user", userID)
}

// GetByHandle returns the profile with the handle in any letter case, or a 404 problem.
func GetByHandle(db *gorm.DB, handle string) (Profile, error) {
	return database.TakeRow[Profile](db.Where("lower(handle) = lower(?)", handle), "user", handle)
}

// Summaries holds user summaries by ID.
type Summaries map[uuid.UUID]apitypes.UserSummary

// Find returns the summary for a nullable user column, or nil for a deleted user.
func (s Summaries) Find(userID *uuid.UUID) *apitypes.UserSummary {
	if userID == nil {
		return nil
	}
	summary, ok := s[*userID]
	if !ok {
		return nil
	}
	return &summary
}

// LoadSummaries reads the summaries of the users in one query.
func LoadSummaries(db *gorm.DB, userIDs []uuid.UUID, now time.Time) (Summaries, error) {
	if len(userIDs) == 0 {
		return Summaries{}, nil
	}
	var users []Profile
	err := db.Select("id", "handle", "role", "flair_id", "frame_id", "premium_until").
		Where("id = ANY(?)", database.Array(userIDs)).Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("read %d user summaries: %w", len(userIDs), err)
	}
	summaries := make(Summaries, len(users))
	for _, user := range users {
		summaries[user.ID] = user.ToSummary(now)
	}
	return summaries, nil
}
