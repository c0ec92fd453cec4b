// Package follow owns followed games, and turns their changes into Live Activity pushes and score alerts.
package follow

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/push"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const maxFollowCount = 5

type gameFollow struct {
	UserID  uuid.UUID `gorm:"primaryKey"`
	GameID  string    `gorm:"primaryKey"`
	EndedAt *time.Time
	// ActivityToken belongs to the session that the follow was read for.
	ActivityToken *string `gorm:"->"`
}

// toAPI derives the state from the game, so the follow of a postponed game is pending again.
func (f gameFollow) toAPI(game sports.Game) apitypes.GameFollow {
	state := apitypes.FollowStatePending
	switch {
	case f.EndedAt != nil || game.Status == apitypes.GameStatusCanceled:
		state = apitypes.FollowStateEnded
	case game.Status == apitypes.GameStatusLive || game.Status == apitypes.GameStatusFinal:
		state = apitypes.FollowStateActive
	}
	return apitypes.GameFollow{UserID: f.UserID, GameID: game.ID, State: state, ActivityToken: f.ActivityToken, Game: game.ToAPI()}
}

// Service stores follows and keeps their devices up to date.
type Service struct {
	db     *gorm.DB
	clock  *calendar.Calendar
	sender push.Sender
	logger *slog.Logger
}

// NewService returns a service. With a nil sender it refuses new follows.
func NewService(db *gorm.DB, clock *calendar.Calendar, sender push.Sender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, sender: sender, logger: logger}
}

// ListFollows returns the user's follows by start time.
func (s *Service) ListFollows(ctx context.Context, session push.Session) (apitypes.GameFollowList, error) {
	db := s.db.WithContext(ctx)
	var follows []gameFollow
	if err := selectFollows(db, session).Find(&follows).Error; err != nil {
		return apitypes.GameFollowList{}, fmt.Errorf("read follows of user %s: %w", session.UserID, err)
	}
	getGameID := func(row gameFollow) string { return row.GameID }
	games, err := sports.FindGames(db.Where("id IN ?", sliceutil.Map(follows, getGameID)).Order("start_at, id"))
	if err != nil {
		return apitypes.GameFollowList{}, err
	}
	followsByGameID := sliceutil.IndexBy(follows, getGameID)
	items := sliceutil.Map(games, func(game sports.Game) apitypes.GameFollow { return followsByGameID[game.ID].toAPI(game) })
	return apitypes.GameFollowList{Items: items, Limit: maxFollowCount}, nil
}

// FollowGame follows a scheduled or live game. Repeating it changes nothing.
func (s *Service) FollowGame(
	ctx context.Context, session push.Session, gameID string, params apitypes.FollowGameParams,
) (apitypes.GameFollow, error) {
	if err := push.RequireSender(s.sender); err != nil {
		return apitypes.GameFollow{}, err
	}
	db := s.db.WithContext(ctx)
	game, err := sports.GetGame(db, gameID)
	if err != nil {
		return apitypes.GameFollow{}, err
	}
	isLive := game.Status == apitypes.GameStatusLive
	if !isLive && game.Status != apitypes.GameStatusScheduled {
		return apitypes.GameFollow{}, problem.Conflict("game_not_followable", "game %s is %s", gameID, game.Status)
	}
	row := gameFollow{UserID: session.UserID, GameID: gameID}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := insertWithinLimit(tx, row); err != nil {
			return err
		}
		if isLive && params.StartsOnDevice != nil && *params.StartsOnDevice {
			if err := insertStartedActivity(tx, session, gameID, s.clock.Now()); err != nil {
				return err
			}
		}
		return watchGame(tx, game)
	})
	return row.toAPI(game), err
}

// UnfollowGame deletes the follow and ends its activity on each of the user's devices.
func (s *Service) UnfollowGame(ctx context.Context, session push.Session, gameID string) (apitypes.GameFollow, error) {
	db := s.db.WithContext(ctx)
	game, err := sports.GetGame(db, gameID)
	if err != nil {
		return apitypes.GameFollow{}, err
	}
	var stored gameFollow
	if err := selectFollows(db, session).Where("game_id = ?", gameID).Find(&stored).Error; err != nil {
		return apitypes.GameFollow{}, fmt.Errorf("read follow of game %s: %w", gameID, err)
	}
	row := gameFollow{UserID: session.UserID, GameID: gameID, EndedAt: new(s.clock.Now()), ActivityToken: stored.ActivityToken}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete follow of game %s: %w", gameID, err)
		}
		return endUserActivities(tx, session.UserID, gameID)
	})
	return row.toAPI(game), err
}

const followColumns = `game_follows.*, (
	SELECT nullif(token, '') FROM live_activities WHERE session_id = ? AND game_id = game_follows.game_id AND NOT is_ending
) AS activity_token`

func selectFollows(db *gorm.DB, session push.Session) *gorm.DB {
	return db.Select(followColumns, session.ID).Where("user_id = ?", session.UserID)
}

func insertWithinLimit(tx *gorm.DB, row gameFollow) error {
	// Concurrent follows of one user serialize, so that each counts the others.
	if err := database.LockKey(tx, "follows:"+row.UserID.String()); err != nil {
		return err
	}
	var otherCount int64
	err := tx.Model(&gameFollow{}).Where("user_id = ? AND game_id <> ? AND ended_at IS NULL", row.UserID, row.GameID).
		Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count follows of user %s: %w", row.UserID, err)
	}
	if otherCount >= maxFollowCount {
		return problem.Conflict("follow_limit_reached", "user %s already follows %d games", row.UserID, otherCount)
	}
	reopenFollow := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "game_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"ended_at"}),
	}
	if err := tx.Clauses(reopenFollow).Create(&row).Error; err != nil {
		return fmt.Errorf("save follow of game %s: %w", row.GameID, err)
	}
	return nil
}
