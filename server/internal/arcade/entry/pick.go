package entry

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/sliceutil"
)

// A pick is a response that can change until its game locks and is judged later. It scores zero while pending or void.
const (
	ScoreCorrectPick = 1
	ScoreWrongPick   = -1
)

// PickRecordColumns aggregates rows of arcade_entries into an apitypes.PickRecord.
const PickRecordColumns = `count(*) AS pick_count, count(*) FILTER (WHERE score > 0) AS correct_count,
	count(*) FILTER (WHERE score < 0) AS wrong_count, coalesce(sum(coins_awarded), 0) AS coins`

const lockedTallyLifetimeFactor = 20

// These row locks on a game exclude each other, so that no first pick slips in while the game is edited or deleted.
var (
	ForPick = clause.Locking{Strength: "KEY SHARE"}
	ForEdit = clause.Locking{Strength: "UPDATE"}
)

// ApplyPick sets the entry's response. Only the first pick is a play.
func ApplyPick[Response comparable](changed *Entry[Response], pick Response) Outcome {
	previous := changed.Response
	changed.Response = pick
	switch {
	case !changed.IsStored():
		return Outcome{Effect: Play}
	case previous != pick:
		return Outcome{Effect: Change}
	default:
		return Outcome{Effect: Repeat}
	}
}

// NewLockedTally returns a tally of picks. It caches for long, so read it only for games that have locked.
func NewLockedTally[Response comparable](deps Dependencies) *Tally[Response, Response] {
	deps.CacheLifetime *= lockedTallyLifetimeFactor
	return NewTally(deps, func(pick Response) []Response { return []Response{pick} })
}

// SelectGames reads the games of this kind that the query selects.
func (s *Store[Payload, Answer, Response]) SelectGames(query *gorm.DB) ([]Game[Payload, Answer], error) {
	var games []Game[Payload, Answer]
	if err := query.Where("kind = ?", s.kind).Find(&games).Error; err != nil {
		return nil, fmt.Errorf("read %s games: %w", s.kind, err)
	}
	return games, nil
}

// FindPicks reads the user's entries in the games with one query, and returns them by game ID.
func (s *Store[Payload, Answer, Response]) FindPicks(db *gorm.DB, userID uuid.UUID, gameIDs []string) (map[string]Entry[Response], error) {
	var entries []Entry[Response]
	if len(gameIDs) > 0 {
		// With an array parameter instead of IN, PostgreSQL would plan this query again for each call.
		if err := db.Where("user_id = ? AND game_id IN ?", userID, gameIDs).Find(&entries).Error; err != nil {
			return nil, fmt.Errorf("read %s entries of user %s: %w", s.kind, userID, err)
		}
	}
	return sliceutil.IndexBy(entries, func(found Entry[Response]) string { return found.GameID }), nil
}

// HasPicks returns, by game ID, whether any user has an entry in the game.
func HasPicks(db *gorm.DB, gameIDs ...string) (map[string]bool, error) {
	hasPicks := map[string]bool{}
	var pickedIDs []string
	err := db.Table("arcade_games").Where("id IN ? AND EXISTS (SELECT FROM arcade_entries WHERE game_id = arcade_games.id)", gameIDs).
		Pluck("id", &pickedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find games with entries: %w", err)
	}
	for _, gameID := range pickedIDs {
		hasPicks[gameID] = true
	}
	return hasPicks, nil
}

// NotifyPickPayments tells each user of the award or correction. path is the deep link of the game's screen.
func NotifyPickPayments(tx *gorm.DB, path string, payments []ledger.Txn) error {
	return notification.Enqueue(tx, sliceutil.Map(payments, func(payment ledger.Txn) notification.Notification {
		title := fmt.Sprintf("You called it: +%d coins", payment.Amount)
		if payment.Amount < 0 {
			title = fmt.Sprintf("Result corrected: −%d coins", -payment.Amount)
		}
		return notification.Notification{
			EventKey: payment.RefID, UserID: &payment.UserID, Topic: apitypes.NotificationTopicArcade, Title: title, Body: payment.Description, Path: path,
		}
	})...)
}

// SumPicks returns the record of the rows of arcade_entries that the query selects.
func SumPicks(query *gorm.DB) (record apitypes.PickRecord, err error) {
	if err := query.Select(PickRecordColumns).Scan(&record).Error; err != nil {
		return record, fmt.Errorf("sum picks: %w", err)
	}
	return record, nil
}
