package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/servertest"
)

const insertTerm = "INSERT INTO blocked_terms (term, created_at) VALUES (?, now())"

func listTerms(t *testing.T, db *gorm.DB) (terms []string) {
	require.NoError(t, db.Table("blocked_terms").Order("term").Pluck("term", &terms).Error)
	return terms
}

func waitUntilNoTransactionIsOpen(t *testing.T, server *servertest.Server) {
	// Another pool observes, because taking the connection from its own pool would discard it.
	observer := server.StartInstance().DB
	servertest.WaitUntil(t, "no transaction is open", func() bool {
		var openCount int64
		require.NoError(t, observer.Table("pg_stat_activity").
			Where("datname = current_database() AND state LIKE 'idle in transaction%'").Count(&openCount).Error)
		return openCount == 0
	})
}

func TestBatchedTransactionCommitsDirectAndQueuedWrites(t *testing.T) {
	t.Parallel()
	db := servertest.New(t).DB

	require.NoError(t, database.RunBatchedTransaction(t.Context(), db, &pgx.Batch{}, func(tx, writes *gorm.DB) error {
		return errors.Join(tx.Exec(insertTerm, "direct").Error, writes.Exec(insertTerm, "queued").Error)
	}))

	assert.Equal(t, []string{"direct", "queued"}, listTerms(t, db))
}

func TestFailedQueuedStatementRollsEveryWriteBack(t *testing.T) {
	t.Parallel()
	db := servertest.New(t).DB

	err := database.RunBatchedTransaction(t.Context(), db, &pgx.Batch{}, func(tx, writes *gorm.DB) error {
		return errors.Join(tx.Exec(insertTerm, "direct").Error, writes.Exec(insertTerm, "queued").Error, writes.Exec(insertTerm, "queued").Error)
	})

	require.ErrorContains(t, err, "duplicate key")
	assert.Empty(t, listTerms(t, db))
}

func TestNestedTransactionFailsAndCommitsNothing(t *testing.T) {
	t.Parallel()
	db := servertest.New(t).DB

	err := database.RunBatchedTransaction(t.Context(), db, &pgx.Batch{}, func(tx, _ *gorm.DB) error {
		return errors.Join(tx.Exec(insertTerm, "direct").Error, tx.Transaction(func(*gorm.DB) error { return nil }))
	})

	require.ErrorIs(t, err, gorm.ErrInvalidTransaction)
	assert.Empty(t, listTerms(t, db))
}

func TestCanceledBatchedTransactionIsClosed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := database.RunBatchedTransaction(ctx, server.DB, &pgx.Batch{}, func(_, _ *gorm.DB) error {
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	waitUntilNoTransactionIsOpen(t, server)
}

func TestPanicClosesBatchedTransaction(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	require.Panics(t, func() {
		_ = database.RunBatchedTransaction(t.Context(), server.DB, &pgx.Batch{}, func(_, _ *gorm.DB) error { panic("work failed") })
	})

	waitUntilNoTransactionIsOpen(t, server)
}

func TestFailedReadSkipsWorkAndClosesBatchedTransaction(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	var reads pgx.Batch
	reads.Queue("SELECT 1 WHERE false").QueryRow(func(row pgx.Row) error { return row.Scan(new(int)) })

	err := database.RunBatchedTransaction(t.Context(), server.DB, &reads, func(_, _ *gorm.DB) error { return errors.New("work ran") })

	require.ErrorIs(t, err, pgx.ErrNoRows)
	waitUntilNoTransactionIsOpen(t, server)
}
