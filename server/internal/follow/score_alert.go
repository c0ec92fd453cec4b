package follow

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/push"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	scoreAlertLifetime = 30 * time.Minute
	// activityTokenTimeout is how long a device has to report an activity's token before it gets alerts instead.
	activityTokenTimeout = 2 * time.Minute
	// maxAnnouncedGameAge keeps an import of past results from causing alerts.
	maxAnnouncedGameAge = 18 * time.Hour
)

type watchedGame struct {
	GameID   string
	EventKey string
}

type gameChange struct {
	game             sports.Game
	previousEventKey string
}

// getEventKey returns a value that changes with each event worth an interruption: a new status or score.
// Basketball scores too often for that, so its events while live are the periods.
func getEventKey(game sports.Game) string {
	if game.Status == apitypes.GameStatusLive && strings.HasSuffix(game.SportID, "basketball") {
		return fmt.Sprintf("%s:%s", game.Status, game.Period)
	}
	return fmt.Sprintf("%s:%d:%d", game.Status, game.AwayScore, game.HomeScore)
}

// watchGame makes the game's later events cause alerts.
func watchGame(tx *gorm.DB, game sports.Game) error {
	if err := tx.Clauses(database.IgnoreConflict).Create(&watchedGame{GameID: game.ID, EventKey: getEventKey(game)}).Error; err != nil {
		return fmt.Errorf("watch game %s: %w", game.ID, err)
	}
	return nil
}

// watchUniversityFinals adds the university's new results, which are announced even when nobody follows them.
func watchUniversityFinals(db *gorm.DB, now time.Time) error {
	finals := sports.InvolvingUniversity(db.Table("games")).Select("id, ''").
		Where("status = 'final' AND start_at > ? AND finalized_at > ?", now.Add(-maxAnnouncedGameAge), now.Add(-resultDisplayDuration))
	if err := db.Exec("INSERT INTO watched_games (game_id, event_key) ? ON CONFLICT DO NOTHING", finals).Error; err != nil {
		return fmt.Errorf("watch the university's finals: %w", err)
	}
	return nil
}

// findGameChanges returns the watched games whose latest event has not been announced.
func findGameChanges(db *gorm.DB, now time.Time) ([]gameChange, error) {
	if err := watchUniversityFinals(db, now); err != nil {
		return nil, err
	}
	var rows []watchedGame
	if err := db.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read watched games: %w", err)
	}
	gamesByID, err := findGamesByID(db, sliceutil.Map(rows, func(row watchedGame) string { return row.GameID }))
	if err != nil {
		return nil, err
	}
	var changes []gameChange
	for _, row := range rows {
		if game := gamesByID[row.GameID]; getEventKey(game) != row.EventKey {
			changes = append(changes, gameChange{game: game, previousEventKey: row.EventKey})
		}
	}
	return changes, nil
}

func findGamesByID(db *gorm.DB, gameIDs []string) (map[string]sports.Game, error) {
	games, err := sports.FindGames(db.Where("id = ANY(?::text[])", database.Array(gameIDs)))
	return sliceutil.IndexBy(games, func(game sports.Game) string { return game.ID }), err
}

// The devices of followers without a working activity, and for a university's final those of the sport's fans.
const alertRecipientsQuery = `
SELECT session_id FROM devices JOIN game_follows USING (user_id)
WHERE game_id = ? AND ended_at IS NULL AND NOT EXISTS (
	SELECT FROM live_activities AS activity
	WHERE activity.session_id = devices.session_id AND activity.game_id = game_follows.game_id AND NOT is_ending
		AND push_to_start_token <> '' AND (activity.token <> '' OR activity.created_at > ?))
UNION
SELECT session_id FROM devices JOIN profiles ON profiles.id = devices.user_id
WHERE ? AND jsonb_exists(favorite_sport_ids, ?)`

func announceChange(db *gorm.DB, change gameChange, now time.Time) error {
	game := change.game
	alert := push.Alert{
		AlertText:   describeGame(game),
		CollapseKey: "score:" + game.ID,
		Topic:       apitypes.NotificationTopicScores,
		Path:        game.GetPath(),
		ExpiresAt:   game.UpdatedAt.Add(scoreAlertLifetime),
	}
	isUniversityFinal := game.Status == apitypes.GameStatusFinal && game.InvolvesUniversity()
	return db.Transaction(func(tx *gorm.DB) error {
		// Matching the previous key lets only one of two concurrent runs announce the event.
		result := tx.Model(&watchedGame{}).Where("game_id = ? AND event_key = ?", game.ID, change.previousEventKey).
			Update("event_key", getEventKey(game))
		if result.Error != nil {
			return fmt.Errorf("record event of game %s: %w", game.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		recipients := tx.Raw(alertRecipientsQuery, game.ID, now.Add(-activityTokenTimeout), isUniversityFinal, game.SportID)
		return push.QueueAlert(tx, alert, recipients)
	})
}

func describeGame(game sports.Game) push.AlertText {
	matchup, score := game.FormatMatchup(), game.FormatScore()
	switch {
	case game.Status == apitypes.GameStatusScheduled:
		return push.AlertText{Title: matchup, Body: "This game is back on the schedule."}
	case game.Status == apitypes.GameStatusPostponed:
		return push.AlertText{Title: matchup, Body: "Postponed. We'll pick it up when it's back on."}
	case game.Status == apitypes.GameStatusCanceled:
		return push.AlertText{Title: matchup, Body: "This game has been canceled."}
	case game.Status == apitypes.GameStatusFinal:
		return push.AlertText{Title: score, Body: "Final"}
	case game.HomeScore+game.AwayScore > 0:
		return push.AlertText{Title: score, Body: cmp.Or(strings.TrimSpace(game.Period+" "+game.Clock), "Live")}
	case game.Broadcast != "":
		return push.AlertText{Title: matchup, Body: "Under way on " + game.Broadcast + "."}
	default:
		return push.AlertText{Title: matchup, Body: "Under way."}
	}
}
