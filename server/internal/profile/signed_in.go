package profile

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/dataloader"
	"redcrest/server/internal/problem"
)

const (
	selectProfiles = `
		SELECT id, auth_subject, handle, role, flair_id, frame_id, theme_id, icon_id, favorite_sport_ids,
			premium_until, coins, streak_days, longest_streak_days, last_play_date, muted_until, created_at
		FROM profiles`
	lockQuery = selectProfiles + " WHERE id = $1 FOR NO KEY UPDATE"
	// The subquery hides the array's length from PostgreSQL's planner, which would otherwise plan again for each call.
	loadQuery = selectProfiles + " WHERE id = ANY((SELECT ?::uuid[])::uuid[])"
)

// GetSignedIn returns the profile of an authenticated user. A missing profile is a 401: the account was deleted.
func GetSignedIn(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	return scanSignedIn(db.Raw(selectProfiles+" WHERE id = ?", userID).Row(), userID)
}

// LockSignedIn is GetSignedIn with a row lock. A transaction that changes coins takes this lock before any other.
func LockSignedIn(tx *gorm.DB, userID uuid.UUID) (Profile, error) {
	return scanSignedIn(tx.Statement.ConnPool.QueryRowContext(tx.Statement.Context, lockQuery, userID), userID)
}

// QueueLockSignedIn is LockSignedIn as part of a batch. It sets user when the batch has run.
func QueueLockSignedIn(batch *pgx.Batch, userID uuid.UUID, user *Profile) {
	batch.Queue(lockQuery, userID).QueryRow(func(row pgx.Row) (err error) {
		*user, err = scanSignedIn(row, userID)
		return err
	})
}

// SignedInReader is GetSignedIn for authentication, which runs for nearly every request. Concurrent calls share one query.
type SignedInReader struct {
	loader *dataloader.Loader[uuid.UUID, Profile]
}

// NewSignedInReader returns a SignedInReader.
func NewSignedInReader(db *gorm.DB) SignedInReader {
	return SignedInReader{dataloader.New(func(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Profile, error) {
		return loadProfiles(db.WithContext(ctx), userIDs)
	})}
}

// GetSignedIn returns the user's current profile, or a 401 problem. Its slices and pointers are read-only.
func (r SignedInReader) GetSignedIn(ctx context.Context, userID uuid.UUID) (Profile, error) {
	user, found, err := r.loader.Find(ctx, userID)
	if err == nil && !found {
		err = sql.ErrNoRows
	}
	return user, describeReadError(err, userID)
}

func loadProfiles(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID]Profile, error) {
	rows, err := db.Raw(loadQuery, database.Array(userIDs)).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	usersByID := make(map[uuid.UUID]Profile, len(userIDs))
	for rows.Next() {
		user, err := scanProfile(rows)
		if err != nil {
			return nil, err
		}
		usersByID[user.ID] = user
	}
	return usersByID, rows.Err()
}

func scanSignedIn(row pgx.Row, userID uuid.UUID) (Profile, error) {
	user, err := scanProfile(row)
	return user, describeReadError(err, userID)
}

// scanProfile reads a row of selectProfiles without GORM's reflection.
func scanProfile(row pgx.Row) (user Profile, err error) {
	var favoriteSportIDs []byte
	err = row.Scan(
		&user.ID, &user.AuthSubject, &user.Handle, &user.Role, &user.FlairID, &user.FrameID, &user.ThemeID, &user.IconID, &favoriteSportIDs,
		&user.PremiumUntil, &user.Coins, &user.StreakDays, &user.LongestStreakDays, &user.LastPlayDate, &user.MutedUntil, &user.CreatedAt)
	if err == nil {
		err = json.Unmarshal(favoriteSportIDs, &user.FavoriteSportIDs)
	}
	return user, err
}

func describeReadError(err error, userID uuid.UUID) error {
	if errors.Is(err, sql.ErrNoRows) {
		return problem.Unauthenticated("user %s does not exist", userID)
	}
	if err != nil {
		return fmt.Errorf("read profile %s: %w", userID, err)
	}
	return nil
}
