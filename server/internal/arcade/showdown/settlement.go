package showdown

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/database"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const settlementBatchSize = 100

// SettleDueMatches decides every match that both fans have finished or whose day has ended. It is idempotent.
func (s *Service) SettleDueMatches(ctx context.Context) error {
	db := s.store.DB.WithContext(ctx)
	var games []dailyGame
	if err := db.Where("id IN (SELECT game_id FROM showdown_participants WHERE result IS NULL)").Order("id").Find(&games).Error; err != nil {
		return fmt.Errorf("list games with undecided matches: %w", err)
	}
	return errors.Join(sliceutil.Map(games, func(game dailyGame) error { return s.settleGame(db, game) })...)
}

func (s *Service) settleGame(db *gorm.DB, game dailyGame) error {
	var undecided []participant
	if err := selectParticipants(db, game.ID).Where("result IS NULL").Find(&undecided).Error; err != nil {
		return fmt.Errorf("list undecided matches of game %s: %w", game.ID, err)
	}
	var failures []error
	for batch := range slices.Chunk(decideMatches(game, undecided, s.store.Clock.Now()), settlementBatchSize) {
		failures = append(failures, s.settleMatches(db, game, listMatchUserIDs(batch...), uuid.Nil))
	}
	return errors.Join(failures...)
}

// settleOwnMatch decides the fan's match if it is due, so that no screen waits for the job. It returns the current row.
func (s *Service) settleOwnMatch(db *gorm.DB, game dailyGame, own participant) (participant, error) {
	now := s.store.Clock.Now()
	mayBeDue := !now.Before(game.LocksAt) || (own.OpponentID != nil && own.Attempts.isComplete(now))
	if !own.hasJoined() || own.Result != nil || !mayBeDue {
		return own, nil
	}
	if err := s.settleMatches(db, game, listMatchUserIDs(own), own.UserID); err != nil {
		return own, err
	}
	return getParticipant(db, own.UserID, game.ID)
}

// settleMatches decides and pays the due matches among userIDs. viewerID gets the result in a response, so is not notified.
func (s *Service) settleMatches(db *gorm.DB, game dailyGame, userIDs []uuid.UUID, viewerID uuid.UUID) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := profile.LockAll(tx, userIDs); err != nil {
			return err
		}
		now := s.store.Clock.Now()
		if !now.Before(game.LocksAt) {
			// A pairing that began before midnight must commit before its fans are judged.
			if err := lockPairing(tx, game.ID); err != nil {
				return err
			}
		}
		var undecided []participant
		if err := selectParticipants(tx, game.ID).Where("result IS NULL AND user_id = ANY(?)", database.Array(userIDs)).Find(&undecided).Error; err != nil {
			return err
		}
		return s.storeResults(tx, game, decideMatches(game, undecided, now), viewerID)
	})
	if err != nil {
		return fmt.Errorf("settle matches of game %s: %w", game.ID, err)
	}
	return nil
}

// decideMatches returns the participants whose match is due, with their Result. It skips one whose opponent is not listed.
func decideMatches(game dailyGame, undecided []participant, now time.Time) (decided []participant) {
	byUserID := sliceutil.IndexBy(undecided, func(listed participant) uuid.UUID { return listed.UserID })
	for _, own := range undecided {
		var opponent participant
		if own.OpponentID != nil {
			if opponent = byUserID[*own.OpponentID]; !opponent.hasJoined() {
				continue
			}
		}
		if !now.Before(game.LocksAt) || (own.Attempts.isComplete(now) && opponent.Attempts.isComplete(now)) {
			own.Result, own.ChallengedID = new(judgeMatch(own, opponent.Attempts)), nil
			decided = append(decided, own)
		}
	}
	return decided
}

func (s *Service) storeResults(tx *gorm.DB, game dailyGame, decided []participant, viewerID uuid.UUID) error {
	if len(decided) == 0 {
		return nil
	}
	verdicts := map[uuid.UUID]entry.Verdict{}
	var notifications []notification.Notification
	for _, own := range decided {
		if err := tx.Select("result", "challenged_id").Updates(&own).Error; err != nil {
			return fmt.Errorf("store result of user %s: %w", own.UserID, err)
		}
		verdicts[own.UserID] = entry.Verdict{Score: own.Result.OwnScore.CorrectCount, Coins: own.Result.computeCoins()}
		if own.UserID != viewerID && len(own.Attempts) > 0 {
			notifications = append(notifications, buildResultNotification(own))
		}
	}
	if err := notification.Enqueue(tx, notifications...); err != nil {
		return err
	}
	// The stored game is never revised. Each match has one result, which is its first revision.
	game.ResultRevision = 1
	return s.store.SettleEntries(tx, game, slices.Collect(maps.Keys(verdicts)), entry.Settlement[struct{}, []content.Question, attempts]{
		Judge: func(_ dailyGame, settled entry.Entry[attempts]) entry.Verdict { return verdicts[settled.UserID] },
	})
}
