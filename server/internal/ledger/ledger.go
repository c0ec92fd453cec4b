// Package ledger is the only writer of coins. A balance always equals the sum of the user's transactions.
package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/sliceutil"
)

// Txn is a row of coin_txns, unique by UserID, Reason and RefID.
type Txn struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Amount      int
	Reason      apitypes.CoinReason
	RefID       string
	Description string
	// EarnedOn is the day that the amount counts toward on leaderboards. It is nil for spending and refunds.
	EarnedOn  *calendar.Date
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Txn) TableName() string { return "coin_txns" }

// AppendTxn stores one transaction and adds it to the balance. The caller holds the lock on the user's profile.
// A repeated reference is an error, which rolls the caller's transaction back.
func AppendTxn(tx *gorm.DB, txn Txn) error {
	err := tx.Exec(`
		WITH inserted AS (
			INSERT INTO coin_txns (id, user_id, amount, reason, ref_id, description, earned_on, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?, ?)
		)
		UPDATE profiles SET coins = coins + ? WHERE id = ?`,
		database.NewID(), txn.UserID, txn.Amount, txn.Reason, txn.RefID, txn.Description, txn.EarnedOn, tx.NowFunc(),
		txn.Amount, txn.UserID).Error
	if err != nil {
		return fmt.Errorf("append %s transaction %s for user %s: %w", txn.Reason, txn.RefID, txn.UserID, err)
	}
	return nil
}

// AppendBatch is AppendTxn for up to several thousand transactions.
func AppendBatch(tx *gorm.DB, txns []Txn) error {
	if len(txns) == 0 {
		return nil
	}
	err := tx.Exec(`
		WITH inserted AS (
			INSERT INTO coin_txns (id, user_id, amount, reason, ref_id, description, earned_on, created_at)
			SELECT *, ? FROM unnest(?::uuid[], ?::uuid[], ?::int[], ?::text[], ?::text[], ?::text[], ?::date[])
			RETURNING user_id, amount
		)
		UPDATE profiles SET coins = coins + change.amount
		FROM (SELECT user_id, sum(amount) AS amount FROM inserted GROUP BY user_id) AS change
		WHERE id = change.user_id`,
		tx.NowFunc(),
		database.MapArray(txns, func(Txn) uuid.UUID { return database.NewID() }),
		database.MapArray(txns, func(txn Txn) uuid.UUID { return txn.UserID }),
		database.MapArray(txns, func(txn Txn) int { return txn.Amount }),
		database.MapArray(txns, func(txn Txn) string { return string(txn.Reason) }),
		database.MapArray(txns, func(txn Txn) string { return txn.RefID }),
		database.MapArray(txns, func(txn Txn) string { return txn.Description }),
		database.MapArray(txns, func(txn Txn) *calendar.Date { return txn.EarnedOn }),
	).Error
	if err != nil {
		return fmt.Errorf("append %d transactions: %w", len(txns), err)
	}
	return nil
}

// ListTxns returns a page of the user's transactions, newest first.
func ListTxns(db *gorm.DB, userID uuid.UUID, page pagination.Request) (apitypes.CoinTxnPage, error) {
	getKey := func(txn Txn) pagination.TimeKey { return pagination.TimeKey{Time: txn.CreatedAt, ID: txn.ID} }
	txns, nextCursor, err := pagination.FindPage(db.Where("user_id = ?", userID), page, pagination.NewestFirst, getKey)
	return apitypes.CoinTxnPage{Items: sliceutil.Map(txns, Txn.ToAPI), NextCursor: nextCursor}, err
}

// ToAPI returns the transaction as its owner sees it.
func (t Txn) ToAPI() apitypes.CoinTxn {
	return apitypes.CoinTxn{
		ID: t.ID, Amount: t.Amount, Reason: t.Reason, RefID: t.RefID, Description: t.Description, CreatedAt: t.CreatedAt,
	}
}
