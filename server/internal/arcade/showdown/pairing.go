package showdown

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// forKeyShare keeps the selected profile from being deleted until the transaction ends.
var forKeyShare = clause.Locking{Strength: "KEY SHARE"}

// pairingChange changes who plays whom. own is the zero value for a fan who has not joined the game.
type pairingChange func(tx *gorm.DB, user profile.Profile, game dailyGame, own participant) error

// JoinQuickMatch pairs the fan with whoever has waited longest, or else queues them. It withdraws their pending challenge.
func (s *Service) JoinQuickMatch(ctx context.Context, userID uuid.UUID, gameID string) (apitypes.ShowdownMatch, error) {
	return s.enterMatch(ctx, userID, gameID, func(tx *gorm.DB, _ profile.Profile, game dailyGame, _ participant) error {
		return saveParticipant(tx, game, userID, nil)
	})
}

// SendChallenge uses the fan's daily match on a challenge. Challenging one's own challenger accepts their challenge.
func (s *Service) SendChallenge(ctx context.Context, userID uuid.UUID, gameID, handle string) (apitypes.ShowdownMatch, error) {
	return s.enterMatch(ctx, userID, gameID, func(tx *gorm.DB, user profile.Profile, game dailyGame, own participant) error {
		challenged, err := profile.GetByHandle(tx.Clauses(forKeyShare), handle)
		if err != nil || own.isChallenging(challenged.ID) || own.isPairedWith(challenged.ID) {
			return err
		}
		if err := pairWithChallenger(tx, game, userID, challenged.ID); !problem.HasCode(err, "challenge_expired") {
			return err
		}
		if own.hasJoined() {
			return buildAlreadyJoinedProblem(own)
		}
		if err := requireAvailable(tx, userID, challenged.ID, gameID); err != nil {
			return err
		}
		if err := saveParticipant(tx, game, userID, &challenged.ID); err != nil {
			return err
		}
		return notification.Enqueue(tx, buildChallengeNotification(gameID, user, challenged.ID))
	})
}

// AcceptChallenge pairs the fan with the challenger. Their other challengers move to quick match.
func (s *Service) AcceptChallenge(ctx context.Context, userID uuid.UUID, gameID string, challengerID uuid.UUID) (apitypes.ShowdownMatch, error) {
	return s.enterMatch(ctx, userID, gameID, func(tx *gorm.DB, _ profile.Profile, game dailyGame, own participant) error {
		if own.isPairedWith(challengerID) {
			return nil
		}
		if !own.isAvailable() {
			return buildAlreadyJoinedProblem(own)
		}
		if _, err := profile.GetByID(tx.Clauses(forKeyShare), challengerID); err != nil {
			return err
		}
		return pairWithChallenger(tx, game, userID, challengerID)
	})
}

// DeclineChallenge moves the challenger to quick match. It does nothing when there is no such challenge.
func (s *Service) DeclineChallenge(ctx context.Context, userID uuid.UUID, gameID string, challengerID uuid.UUID) error {
	return s.changePairing(ctx, userID, gameID, func(tx *gorm.DB, _ profile.Profile, _ dailyGame, _ participant) error {
		return tx.Model(&participant{}).Where("user_id = ? AND game_id = ? AND challenged_id = ?", challengerID, gameID, userID).
			Update("challenged_id", nil).Error
	})
}

func (s *Service) enterMatch(ctx context.Context, userID uuid.UUID, gameID string, applyChange pairingChange) (apitypes.ShowdownMatch, error) {
	if err := s.changePairing(ctx, userID, gameID, applyChange); err != nil {
		return apitypes.ShowdownMatch{}, err
	}
	return s.GetMatch(ctx, userID, gameID)
}

func (s *Service) changePairing(ctx context.Context, userID uuid.UUID, gameID string, applyChange pairingChange) error {
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := profile.LockSignedIn(tx, userID)
		if err != nil {
			return err
		}
		game, err := s.store.GetGame(tx, gameID)
		if err != nil {
			return err
		}
		if err := lockPairing(tx, gameID); err != nil {
			return err
		}
		if !s.store.Clock.Now().Before(game.LocksAt) {
			return problem.Conflict("game_locked", "game %s has closed", gameID)
		}
		own, err := findParticipant(tx, userID, gameID)
		if err != nil {
			return err
		}
		if err := applyChange(tx, user, game, own); err != nil {
			return err
		}
		return drainQueue(tx, gameID)
	})
}

func pairWithChallenger(tx *gorm.DB, game dailyGame, userID, challengerID uuid.UUID) error {
	_, challengerIDs, err := findWithChallengers(tx, userID, game.ID)
	if err != nil {
		return err
	}
	if !slices.Contains(challengerIDs, challengerID) {
		return problem.Conflict("challenge_expired", "user %s has no open challenge from user %s", userID, challengerID)
	}
	if err := saveParticipant(tx, game, userID, nil); err != nil {
		return err
	}
	return pairFans(tx, game.ID, userID, challengerID)
}

// saveParticipant joins the fan to the game. For a fan who has joined, it changes only challenged_id.
func saveParticipant(tx *gorm.DB, game dailyGame, userID uuid.UUID, challengedID *uuid.UUID) error {
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "game_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"challenged_id"}),
	}
	joined := participant{UserID: userID, GameID: game.ID, PlayedOn: game.CountsOn, ChallengedID: challengedID}
	if err := tx.Clauses(upsert).Create(&joined).Error; err != nil {
		return fmt.Errorf("join user %s to game %s: %w", userID, game.ID, err)
	}
	return nil
}

func buildAlreadyJoinedProblem(own participant) error {
	return problem.Conflict("already_in_showdown", "user %s already has a match in game %s", own.UserID, own.GameID)
}
