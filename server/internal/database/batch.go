package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

const idleTransactionStatus = 'I'

// RunBatchedTransaction runs a transaction in two round trips, plus one for each statement that work runs on tx.
// The first trip begins it and runs reads, in order. The second commits it, after the statements that work has
// passed to writes.Exec. Work therefore sees neither the effect nor the error of those statements.
func RunBatchedTransaction(ctx context.Context, db *gorm.DB, reads *pgx.Batch, work func(tx, writes *gorm.DB) error) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer releaseConnection(ctx, connection)

	if err := sendBatch(ctx, connection, slices.Concat([]*pgx.QueuedQuery{{SQL: "BEGIN"}}, reads.QueuedQueries)); err != nil {
		return err
	}
	writes := &statementQueue{ConnPool: connection}
	if err := work(bindSession(ctx, db, openTransaction{connection}), bindSession(ctx, db, writes)); err != nil {
		return err
	}
	if err := sendBatch(ctx, connection, append(writes.statements, &pgx.QueuedQuery{SQL: "COMMIT"})); err != nil {
		return fmt.Errorf("commit %d batched statements: %w", len(writes.statements), err)
	}
	return nil
}

// openTransaction hides the connection's BeginTx, so that a nested transaction fails instead of committing the outer one.
type openTransaction struct {
	gorm.ConnPool
}

type statementQueue struct {
	gorm.ConnPool
	statements []*pgx.QueuedQuery
}

func (q *statementQueue) ExecContext(_ context.Context, statement string, arguments ...any) (sql.Result, error) {
	q.statements = append(q.statements, &pgx.QueuedQuery{SQL: statement, Arguments: arguments})
	return driver.RowsAffected(0), nil
}

func bindSession(ctx context.Context, db *gorm.DB, connection gorm.ConnPool) *gorm.DB {
	session := db.Session(&gorm.Session{Context: ctx, NewDB: true})
	session.Statement.ConnPool = connection
	return session
}

func sendBatch(ctx context.Context, connection *sql.Conn, statements []*pgx.QueuedQuery) error {
	return runOnDriver(connection, func(driverConnection *pgx.Conn) error {
		return driverConnection.SendBatch(ctx, &pgx.Batch{QueuedQueries: statements}).Close()
	})
}

// releaseConnection rolls back an unfinished transaction. If that fails, ErrBadConn makes the pool close the connection.
func releaseConnection(ctx context.Context, connection *sql.Conn) {
	defer connection.Close()
	_ = runOnDriver(connection, func(driverConnection *pgx.Conn) error {
		if driverConnection.PgConn().TxStatus() == idleTransactionStatus {
			return nil
		}
		if _, err := driverConnection.Exec(ctx, "ROLLBACK"); err != nil {
			return driver.ErrBadConn
		}
		return nil
	})
}

func runOnDriver(connection *sql.Conn, work func(*pgx.Conn) error) error {
	return connection.Raw(func(driverConnection any) error { return work(driverConnection.(*stdlib.Conn).Conn()) })
}
