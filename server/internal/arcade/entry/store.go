// Package entry is the one path by which every arcade game records a play and pays for it.
//
// A kind of game supplies three JSON types: its Payload, which every fan may see, its Answer, which stays
// on the server, and the Response that holds one fan's progress.
package entry

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/leaderboard"
)

// Dependencies is what every kind of game is built from.
type Dependencies struct {
	DB            *gorm.DB
	Clock         *calendar.Calendar
	Leaderboards  *leaderboard.Service
	CacheLifetime time.Duration
	// SettlementConnections bounds the database connections that the settlements of all kinds hold together.
	SettlementConnections *semaphore.Weighted
}

// Game is a row of arcade_games: a day's puzzle, one pick'em matchup or one prediction.
type Game[Payload, Answer any] struct {
	ID   string
	Kind apitypes.ArcadeGameKind
	// Title describes the game in the coin history. It must not reveal the answer.
	Title string
	// CountsOn is the day whose leaderboards get the game's awards and corrections.
	CountsOn calendar.Date
	OpensAt  time.Time
	LocksAt  time.Time
	Payload  Payload `gorm:"serializer:json"`
	Answer   Answer  `gorm:"serializer:json"`
	// ResultRevision rises with each ReviseAnswer.
	ResultRevision int
	// UnsettledSince is set while entries may still have to be settled against ResultRevision.
	UnsettledSince *time.Time
}

// TableName implements GORM's Tabler.
func (Game[Payload, Answer]) TableName() string { return "arcade_games" }

// Progress is the part of an entry that is the same for every kind.
type Progress struct {
	PlayCount    int
	Score        int
	Finished     bool
	CoinsAwarded int
}

// Entry is a row of arcade_entries: one user's state in one game.
type Entry[Response any] struct {
	ID       uuid.UUID
	UserID   uuid.UUID `gorm:"primaryKey"`
	GameID   string    `gorm:"primaryKey"`
	Kind     apitypes.ArcadeGameKind
	Response Response `gorm:"serializer:json"`
	Progress
	UnannouncedCoins int
	SettledRevision  int
	CreatedAt        time.Time
}

// TableName implements GORM's Tabler.
func (Entry[Response]) TableName() string { return "arcade_entries" }

// IsStored is false for the empty entry of a user who has not made a move.
func (e Entry[Response]) IsStored() bool { return e.ID != uuid.Nil }

// Store holds the games and entries of one kind.
type Store[Payload, Answer, Response any] struct {
	Dependencies
	kind           apitypes.ArcadeGameKind
	dailyGames     *cache.Cache[calendar.Date, Game[Payload, Answer]]
	gamesByVersion *cache.Cache[gameVersion, Game[Payload, Answer]]
}

type gameVersion struct {
	gameID string
	// rowVersion is xmin, which PostgreSQL changes with every update of the row. It is zero for a missing row.
	rowVersion uint32
}

// NewStore returns the store of a kind.
func NewStore[Payload, Answer, Response any](deps Dependencies, kind apitypes.ArcadeGameKind) *Store[Payload, Answer, Response] {
	return &Store[Payload, Answer, Response]{
		Dependencies:   deps,
		kind:           kind,
		dailyGames:     cache.New[calendar.Date, Game[Payload, Answer]](deps.CacheLifetime),
		gamesByVersion: cache.New[gameVersion, Game[Payload, Answer]](deps.CacheLifetime),
	}
}

// GetGame reads a game of this kind, or returns a 404 problem.
func (s *Store[Payload, Answer, Response]) GetGame(db *gorm.DB, gameID string) (Game[Payload, Answer], error) {
	return database.TakeRow[Game[Payload, Answer]](db.Where("id = ? AND kind = ?", gameID, s.kind), string(s.kind)+" game", gameID)
}

// FindEntry reads the user's entry, which is empty before their first move.
func (s *Store[Payload, Answer, Response]) FindEntry(db *gorm.DB, userID uuid.UUID, gameID string) (Entry[Response], error) {
	var found Entry[Response]
	if err := db.Where("user_id = ? AND game_id = ?", userID, gameID).Find(&found).Error; err != nil {
		return found, fmt.Errorf("read entry of user %s in game %s: %w", userID, gameID, err)
	}
	found.UserID, found.GameID, found.Kind = userID, gameID, s.kind
	return found, nil
}
