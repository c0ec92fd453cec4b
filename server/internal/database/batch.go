package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const idleTransactionStatus = 'I'

// RunBatchedTransaction runs work in a transaction. Each Exec on batch is queued, and the queue is sent in one
// round trip with the commit. Work therefore sees neither the effect nor the error of a queued statement.
func RunBatchedTransaction(ctx context.Context, db *gorm.DB, work func(tx, batch *gorm.DB) error) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer releaseConnection(ctx, connection)

	if _, err := connection.ExecContext(ctx, "BEGIN"); err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	queue := &statementQueue{ConnPool: connection}
	if err := work(bindSession(ctx, db, openTransaction{connection}), bindSession(ctx, db, queue)); err != nil {
		return err
	}
	queue.statements.Queue("COMMIT")
	err = runOnDriver(connection, func(driverConnection *pgx.Conn) error {
		return driverConnection.SendBatch(ctx, &queue.statements).Close()
	})
	if err != nil {
		return fmt.Errorf("execute batch of %d statements: %w", queue.statements.Len(), err)
	}
	return nil
}

// openTransaction hides the connection's BeginTx, so that a nested transaction fails instead of committing the outer one.
type openTransaction struct {
	gorm.ConnPool
}

type statementQueue struct {
	gorm.ConnPool
	statements pgx.Batch
}

func (q *statementQueue) ExecContext(_ context.Context, statement string, arguments ...any) (sql.Result, error) {
	q.statements.Queue(statement, arguments...)
	return driver.RowsAffected(0), nil
}

func bindSession(ctx context.Context, db *gorm.DB, connection gorm.ConnPool) *gorm.DB {
	session := db.Session(&gorm.Session{Context: ctx, NewDB: true})
	session.Statement.ConnPool = connection
	return session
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
