package pickem

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/sports"
)

// Path is the deep link of the pick'em screen.
const Path = "arcade/pickem"

// A postponed game is checked until it is void, because the end of its week changes no revision.
const outdatedMatchupsQuery = `
SELECT arcade_games.id FROM arcade_games JOIN games ON games.id = payload->>'gameId'
WHERE kind = 'pickem' AND (
	to_jsonb(games.revision) <> payload->'gameRevision' OR (games.status = 'postponed' AND answer->'result'->>'isVoid' = 'false'))
ORDER BY games.start_at, arcade_games.id`

// SettlePicks derives the results of the games that have changed, and pays or corrects their picks. It is idempotent.
func (s *Service) SettlePicks(ctx context.Context) error {
	db := s.store.DB.WithContext(ctx)
	var matchupIDs []string
	if err := db.Raw(outdatedMatchupsQuery).Scan(&matchupIDs).Error; err != nil {
		return fmt.Errorf("list outdated matchups: %w", err)
	}
	var failures []error
	for _, matchupID := range matchupIDs {
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error {
			return s.store.ReviseAnswer(tx, matchupID, func(stored *arcadeGame) (bool, error) { return s.reviseResult(tx, stored) })
		}))
	}
	settlement := entry.Settlement[gameReference, answer, pick]{Judge: judgePick, AfterPayment: notifyPayments}
	return errors.Join(append(failures, s.store.SettleRevisedGames(ctx, settlement))...)
}

// reviseResult brings the locked matchup up to its sports game, and reports whether its picks must be settled again.
func (s *Service) reviseResult(tx *gorm.DB, stored *arcadeGame) (bool, error) {
	game, err := sports.GetGame(tx, stored.Payload.GameID)
	if err != nil {
		return false, err
	}
	derived := matchup{stored: *stored, game: game}.deriveResult(s.store.Clock.Now())
	// Between two runs a final game can reopen, take new picks and end with the same winner.
	needsSettlement := derived != stored.Answer.Result || (derived.isDecided() && game.Revision != stored.Payload.GameRevision)

	stored.Answer.Result = derived
	if derived.isDecided() && !stored.Answer.WasDecided {
		stored.Answer.WasDecided, stored.CountsOn = true, game.StartDate
	}
	stored.Title, stored.Payload.GameRevision = game.FormatMatchup(), game.Revision
	if err := tx.Select("title", "payload").Updates(stored).Error; err != nil {
		return false, fmt.Errorf("update matchup %s: %w", stored.ID, err)
	}
	return needsSettlement, nil
}

func notifyPayments(tx *gorm.DB, _ arcadeGame, payments []ledger.Txn) error {
	return entry.NotifyPickPayments(tx, Path, payments)
}
