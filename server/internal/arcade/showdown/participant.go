package showdown

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/profile"
)

// participant is a row of showdown_participants: one fan's side of one day's match.
type participant struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	GameID       string    `gorm:"primaryKey"`
	PlayedOn     calendar.Date
	OpponentID   *uuid.UUID
	ChallengedID *uuid.UUID
	// Result is nil until the match is decided.
	Result    *matchResult `gorm:"serializer:json"`
	CreatedAt time.Time

	// selectParticipants reads these from the fan's arcade entry.
	Attempts         attempts `gorm:"->;serializer:json"`
	UnannouncedCoins int      `gorm:"->"`
}

func (participant) TableName() string { return "showdown_participants" }

// isAvailable reports whether the fan can still be paired. It is true for the zero value.
func (p participant) isAvailable() bool {
	return p.OpponentID == nil && p.Result == nil
}

func (p participant) isPairedWith(userID uuid.UUID) bool {
	return p.OpponentID != nil && *p.OpponentID == userID
}

func (p participant) isChallenging(userID uuid.UUID) bool {
	return p.ChallengedID != nil && *p.ChallengedID == userID
}

// hasJoined is false for the zero value, which findParticipant returns for a fan without a row.
func (p participant) hasJoined() bool {
	return p.UserID != uuid.Nil
}

// listMatchUserIDs returns the IDs of the participants and of their opponents.
func listMatchUserIDs(participants ...participant) (userIDs []uuid.UUID) {
	for _, listed := range participants {
		userIDs = append(userIDs, listed.UserID)
		if listed.OpponentID != nil {
			userIDs = append(userIDs, *listed.OpponentID)
		}
	}
	return userIDs
}

func selectParticipants(db *gorm.DB, gameID string) *gorm.DB {
	return db.Select("showdown_participants.*, response AS attempts, unannounced_coins").
		Joins("LEFT JOIN arcade_entries USING (user_id, game_id)").Where("game_id = ?", gameID)
}

// getParticipant returns a 404 problem for a fan who has not joined the game.
func getParticipant(db *gorm.DB, userID uuid.UUID, gameID string) (participant, error) {
	return database.TakeRow[participant](selectParticipants(db, gameID).Where("user_id = ?", userID), "match in game", gameID)
}

// findParticipant returns the zero value for a fan who has not joined the game.
func findParticipant(db *gorm.DB, userID uuid.UUID, gameID string) (found participant, err error) {
	if err := selectParticipants(db, gameID).Where("user_id = ?", userID).Find(&found).Error; err != nil {
		return found, fmt.Errorf("read match of user %s in game %s: %w", userID, gameID, err)
	}
	return found, nil
}

// findWithChallengers is findParticipant together with the challenges that the fan can accept, oldest first, in one query.
func findWithChallengers(db *gorm.DB, userID uuid.UUID, gameID string) (own participant, challengerIDs []uuid.UUID, err error) {
	var rows []participant
	err = selectParticipants(db, gameID).Where("(user_id = ? OR (challenged_id = ? AND ?))", userID, userID, excludeBlocks(userID, "user_id")).
		Order("showdown_participants.created_at, user_id").Find(&rows).Error
	if err != nil {
		return own, nil, fmt.Errorf("read challenges to user %s in game %s: %w", userID, gameID, err)
	}
	for _, row := range rows {
		if row.UserID == userID {
			own = row
		} else {
			challengerIDs = append(challengerIDs, row.UserID)
		}
	}
	return own, challengerIDs, nil
}

// excludeBlocks is a condition that fails when there is a block in either direction between the user and userColumn.
func excludeBlocks(userID uuid.UUID, userColumn string) clause.Expr {
	return gorm.Expr("(? AND ?)", profile.NotBlockedBy(userID, userColumn), profile.NotBlocking(userID, userColumn))
}
