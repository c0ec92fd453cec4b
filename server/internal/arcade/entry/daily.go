package entry

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// DrawFunc chooses the content of a day's game. It returns a game_unavailable problem when there is none.
type DrawFunc[Payload, Answer any] func(tx *gorm.DB, date calendar.Date) (Payload, Answer, error)

// BuildDailyGameID returns the ID of a kind's game for a day.
func BuildDailyGameID(kind apitypes.ArcadeGameKind, date calendar.Date) string {
	return string(kind) + "-" + string(date)
}

// GetDailyGame returns today's game, which the first request of the day creates. The result is read-only.
func (s *Store[Payload, Answer, Response]) GetDailyGame(ctx context.Context, draw DrawFunc[Payload, Answer]) (Game[Payload, Answer], error) {
	return s.dailyGames.Get(ctx, s.Clock.Today(), func(ctx context.Context, date calendar.Date) (Game[Payload, Answer], error) {
		game, err := s.GetGame(s.DB.WithContext(ctx), BuildDailyGameID(s.kind, date))
		if !problem.HasCode(err, "not_found") {
			return game, err
		}
		return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Game[Payload, Answer], error) {
			return s.createDailyGame(tx, date, draw)
		})
	})
}

// GetDailyState returns today's game and the user's entry in it.
func (s *Store[Payload, Answer, Response]) GetDailyState(ctx context.Context, userID uuid.UUID, draw DrawFunc[Payload, Answer]) (state State[Payload, Answer, Response], err error) {
	if state.Game, err = s.GetDailyGame(ctx, draw); err != nil {
		return state, err
	}
	state.Entry, err = s.FindEntry(s.DB.WithContext(ctx), userID, state.Game.ID)
	return state, err
}

func (s *Store[Payload, Answer, Response]) createDailyGame(tx *gorm.DB, date calendar.Date, draw DrawFunc[Payload, Answer]) (Game[Payload, Answer], error) {
	// One lock covers every kind, because kinds that share a bank must not draw the same item.
	if err := database.LockKey(tx, "draw-daily-game"); err != nil {
		return Game[Payload, Answer]{}, err
	}
	gameID := BuildDailyGameID(s.kind, date)
	game, err := s.GetGame(tx, gameID)
	if !problem.HasCode(err, "not_found") {
		return game, err
	}
	game = Game[Payload, Answer]{
		ID: gameID, Kind: s.kind, CountsOn: date, OpensAt: s.Clock.StartOf(date), LocksAt: s.Clock.StartOf(date.AddDays(1)),
	}
	if game.Payload, game.Answer, err = draw(tx, date); err != nil {
		return game, err
	}
	if err := tx.Create(&game).Error; err != nil {
		return game, fmt.Errorf("create game %s: %w", gameID, err)
	}
	return game, nil
}
