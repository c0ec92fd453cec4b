package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// RunBatchedTransaction runs work in a transaction. Each Exec on batch is queued, and the queue is sent in
// one round trip after work returns. Work therefore sees neither the effect nor the error of a queued statement.
func RunBatchedTransaction(ctx context.Context, db *gorm.DB, work func(tx, batch *gorm.DB) error) error {
	return db.WithContext(ctx).Connection(func(reserved *gorm.DB) error {
		connection := reserved.Statement.ConnPool.(*sql.Conn)
		return reserved.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error {
			queue := &statementQueue{ConnPool: tx.Statement.ConnPool}
			batch := tx.WithContext(ctx)
			batch.Statement.ConnPool = queue
			if err := work(tx, batch); err != nil {
				return err
			}
			return queue.sendStatements(ctx, connection)
		})
	})
}

type statementQueue struct {
	gorm.ConnPool
	statements pgx.Batch
}

func (q *statementQueue) ExecContext(_ context.Context, statement string, arguments ...any) (sql.Result, error) {
	q.statements.Queue(statement, arguments...)
	return driver.RowsAffected(0), nil
}

func (q *statementQueue) sendStatements(ctx context.Context, connection *sql.Conn) error {
	if q.statements.Len() == 0 {
		return nil
	}
	err := connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, &q.statements).Close()
	})
	if err != nil {
		return fmt.Errorf("execute batch of %d statements: %w", q.statements.Len(), err)
	}
	return nil
}
