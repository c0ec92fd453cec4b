package entry

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const (
	settlementBatchSize = 1000
	// A game stays unsettled this long, to catch the moves that read the old answer and committed later.
	settlementGracePeriod = time.Minute
)

// Verdict is what an entry is worth in total under the game's current answer.
type Verdict struct {
	Score int
	Coins int
}

// Settlement describes how a kind's entries are judged.
type Settlement[Payload, Answer, Response any] struct {
	Judge func(game Game[Payload, Answer], settled Entry[Response]) Verdict
	// AfterPayment is optional. It runs in the transaction that appended the ledger rows.
	AfterPayment func(tx *gorm.DB, game Game[Payload, Answer], payments []ledger.Txn) error
}

// ReviseAnswer locks the game and lets revise change its Answer, LocksAt and CountsOn.
// When revise returns true, the game is stored and its entries become due for settlement.
func (s *Store[Payload, Answer, Response]) ReviseAnswer(tx *gorm.DB, gameID string, revise func(*Game[Payload, Answer]) (bool, error)) error {
	game, err := s.GetGame(tx.Clauses(database.ForUpdate), gameID)
	if err != nil {
		return err
	}
	if changed, err := revise(&game); err != nil || !changed {
		return err
	}
	game.ResultRevision++
	game.UnsettledSince = new(s.Clock.Now())
	if err := tx.Select("answer", "locks_at", "counts_on", "result_revision", "unsettled_since").Updates(&game).Error; err != nil {
		return fmt.Errorf("revise answer of game %s: %w", gameID, err)
	}
	return nil
}

// SettleRevisedGames settles every game of this kind whose answer was revised. It is idempotent.
func (s *Store[Payload, Answer, Response]) SettleRevisedGames(ctx context.Context, settlement Settlement[Payload, Answer, Response]) error {
	db := s.DB.WithContext(ctx)
	var games []Game[Payload, Answer]
	if err := db.Where("kind = ? AND unsettled_since IS NOT NULL", s.kind).Order("unsettled_since, id").Find(&games).Error; err != nil {
		return fmt.Errorf("list unsettled %s games: %w", s.kind, err)
	}
	var failures []error
	for _, game := range games {
		if err := s.settleGame(ctx, game, settlement); err != nil {
			failures = append(failures, fmt.Errorf("settle game %s: %w", game.ID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Store[Payload, Answer, Response]) settleGame(ctx context.Context, game Game[Payload, Answer], settlement Settlement[Payload, Answer, Response]) error {
	db := s.DB.WithContext(ctx)
	isLastPass := s.Clock.Now().Sub(*game.UnsettledSince) >= settlementGracePeriod
	var userIDs []uuid.UUID
	if err := s.selectUnsettledEntries(db, game).Order("user_id").Pluck("user_id", &userIDs).Error; err != nil {
		return err
	}
	// No two batches share a user, so they do not wait for each other's row locks.
	var batches errgroup.Group
	for batch := range slices.Chunk(userIDs, settlementBatchSize) {
		if err := s.SettlementConnections.Acquire(ctx, 1); err != nil {
			return errors.Join(err, batches.Wait())
		}
		batches.Go(func() error {
			defer s.SettlementConnections.Release(1)
			return db.Transaction(func(tx *gorm.DB) error { return s.SettleEntries(tx, game, batch, settlement) })
		})
	}
	if err := batches.Wait(); err != nil || !isLastPass {
		return err
	}
	return db.Model(&game).Where("result_revision = ?", game.ResultRevision).Update("unsettled_since", nil).Error
}

// SettleEntries pays each user what is owed minus what was paid, once per game.ResultRevision.
// It locks the users' profiles, so tx must not hold other row locks that a move takes.
func (s *Store[Payload, Answer, Response]) SettleEntries(
	tx *gorm.DB, game Game[Payload, Answer], userIDs []uuid.UUID, settlement Settlement[Payload, Answer, Response],
) error {
	if err := profile.LockAll(tx, userIDs); err != nil {
		return err
	}
	var entries []Entry[Response]
	if err := s.selectUnsettledEntries(tx, game).Where("user_id = ANY(?)", database.Array(userIDs)).Find(&entries).Error; err != nil {
		return fmt.Errorf("read unsettled entries: %w", err)
	}

	var payments []ledger.Txn
	coinsByUserID := map[uuid.UUID]int{}
	verdicts := make([]Verdict, len(entries))
	for index, settled := range entries {
		verdicts[index] = settlement.Judge(game, settled)
		if difference := verdicts[index].Coins - settled.CoinsAwarded; difference != 0 {
			payment := game.buildAward(settled.UserID, Outcome{Coins: difference})
			payment.RefID = fmt.Sprintf("%s/revision-%d", game.ID, game.ResultRevision)
			payments, coinsByUserID[settled.UserID] = append(payments, payment), difference
		}
	}
	if err := storeVerdicts(tx, game.ID, game.ResultRevision, entries, verdicts); err != nil {
		return err
	}
	if err := ledger.AppendBatch(tx, payments); err != nil {
		return err
	}
	if err := s.Leaderboards.AddEarnings(tx, game.CountsOn, coinsByUserID); err != nil || settlement.AfterPayment == nil {
		return err
	}
	return settlement.AfterPayment(tx, game, payments)
}

func (s *Store[Payload, Answer, Response]) selectUnsettledEntries(db *gorm.DB, game Game[Payload, Answer]) *gorm.DB {
	return db.Model(&Entry[Response]{}).Where("game_id = ? AND settled_revision < ?", game.ID, game.ResultRevision)
}

func storeVerdicts[Response any](tx *gorm.DB, gameID string, revision int, entries []Entry[Response], verdicts []Verdict) error {
	userIDs := sliceutil.Map(entries, func(settled Entry[Response]) uuid.UUID { return settled.UserID })
	scores := sliceutil.Map(verdicts, func(verdict Verdict) int { return verdict.Score })
	coins := sliceutil.Map(verdicts, func(verdict Verdict) int { return verdict.Coins })
	err := tx.Exec(`
		UPDATE arcade_entries SET settled_revision = ?, score = verdict.score, coins_awarded = verdict.coins,
			unannounced_coins = unannounced_coins + verdict.coins - coins_awarded
		FROM unnest(?::uuid[], ?::int[], ?::int[]) AS verdict (user_id, score, coins)
		WHERE game_id = ? AND arcade_entries.user_id = verdict.user_id`,
		revision, database.Array(userIDs), database.Array(scores), database.Array(coins), gameID).Error
	if err != nil {
		return fmt.Errorf("store %d verdicts: %w", len(verdicts), err)
	}
	return nil
}
