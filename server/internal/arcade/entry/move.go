package entry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/streak"
)

// Effect says how a move counts.
type Effect int

const (
	// Repeat is a move that is already stored. It succeeds even after the lock, and changes nothing.
	Repeat Effect = iota
	// Change stores the entry without counting toward the streak, as a changed pick does.
	Change
	// Play stores the entry, counts toward the streak and pays the outcome's coins.
	Play
)

// Outcome is a game's verdict on a move.
type Outcome struct {
	Effect Effect
	Coins  int
	// AwardName tells apart the awards of a game that pays more than once, such as "Question 3".
	AwardName string
}

// State is a game together with one user's entry.
type State[Payload, Answer, Response any] struct {
	Game  Game[Payload, Answer]
	Entry Entry[Response]
}

// MoveFunc applies a game's rules: it updates the entry's Response, Score and Finished, or returns a problem.
// The game is shared between requests and read-only.
type MoveFunc[Payload, Answer, Response any] func(tx *gorm.DB, state *State[Payload, Answer, Response]) (Outcome, error)

// RecordMove stores a move, its award, the streak and the leaderboards in one transaction.
// It locks the profile first, so one user's moves, redemptions and settlements never interleave.
func (s *Store[Payload, Answer, Response]) RecordMove(
	ctx context.Context, userID uuid.UUID, gameID string, applyMove MoveFunc[Payload, Answer, Response],
) (state State[Payload, Answer, Response], receipt apitypes.PlayReceipt, err error) {
	var user profile.Profile
	var reads pgx.Batch
	version := gameVersion{gameID: gameID}
	state.Entry = Entry[Response]{UserID: userID, GameID: gameID, Kind: s.kind}
	profile.QueueLockSignedIn(&reads, userID, &user)
	queueEntryRead(&reads, &state.Entry, &version)

	err = database.RunBatchedTransaction(ctx, s.DB, &reads, func(tx, writes *gorm.DB) (err error) {
		if err := user.RequireHandle(); err != nil {
			return err
		}
		if state.Game, err = s.getGameVersion(tx, version); err != nil {
			return err
		}
		now := s.Clock.Now()
		today := s.Clock.DateOf(now)
		receipt = apitypes.PlayReceipt{Balance: user.Coins, StreakDays: user.CurrentStreakDays(today)}

		outcome, err := applyMove(tx, &state)
		if err != nil || outcome.Effect == Repeat {
			return err
		}
		if err := state.Game.requireOpen(now); err != nil {
			return err
		}
		if outcome.Effect == Play {
			state.Entry.PlayCount++
			state.Entry.CoinsAwarded += outcome.Coins
			if receipt, err = s.creditPlay(writes, user, state.Game.buildAward(userID, outcome), today); err != nil {
				return err
			}
		}
		return saveEntry(writes, &state.Entry)
	})
	return state, receipt, err
}

// getGameVersion reads the game only when its version is new.
func (s *Store[Payload, Answer, Response]) getGameVersion(tx *gorm.DB, version gameVersion) (Game[Payload, Answer], error) {
	if game, isCached := s.gamesByVersion.Find(version); isCached {
		return game, nil
	}
	game, err := s.GetGame(tx, version.gameID)
	if err == nil && version.rowVersion != 0 {
		s.gamesByVersion.Set(version, game)
	}
	return game, err
}

func (g Game[Payload, Answer]) requireOpen(now time.Time) error {
	if now.Before(g.OpensAt) || !now.Before(g.LocksAt) {
		return problem.Conflict("game_locked", "game %s accepts moves from %s until %s",
			g.ID, g.OpensAt.Format(time.RFC3339), g.LocksAt.Format(time.RFC3339))
	}
	return nil
}

func (g Game[Payload, Answer]) buildAward(userID uuid.UUID, outcome Outcome) ledger.Txn {
	award := ledger.Txn{
		UserID: userID, Amount: outcome.Coins, Reason: apitypes.CoinReason(g.Kind), RefID: g.ID, Description: g.Title, EarnedOn: &g.CountsOn,
	}
	if outcome.AwardName != "" {
		award.RefID, award.Description = g.ID+"/"+outcome.AwardName, outcome.AwardName
	}
	return award
}

// creditPlay updates the streak, and pays the award and any streak bonus.
func (d Dependencies) creditPlay(tx *gorm.DB, user profile.Profile, award ledger.Txn, today calendar.Date) (apitypes.PlayReceipt, error) {
	change, err := streak.UpdateStreak(tx, user, today)
	if err != nil {
		return apitypes.PlayReceipt{}, err
	}
	if err := d.payAward(tx, award); err != nil {
		return apitypes.PlayReceipt{}, err
	}
	err = d.payAward(tx, ledger.Txn{
		UserID: user.ID, Amount: change.BonusCoins, Reason: apitypes.CoinReasonStreak,
		RefID: string(today), Description: fmt.Sprintf("Day %d", change.Days), EarnedOn: &today,
	})
	return apitypes.PlayReceipt{
		CoinsAwarded:     award.Amount,
		StreakBonusCoins: change.BonusCoins,
		StreakExtended:   change.Extended,
		StreakDays:       change.Days,
		Balance:          user.Coins + award.Amount + change.BonusCoins,
	}, err
}

func (d Dependencies) payAward(tx *gorm.DB, award ledger.Txn) error {
	if award.Amount == 0 {
		return nil
	}
	if err := ledger.AppendTxn(tx, award); err != nil {
		return err
	}
	return d.Leaderboards.AddEarnings(tx, *award.EarnedOn, map[uuid.UUID]int{award.UserID: award.Amount})
}
