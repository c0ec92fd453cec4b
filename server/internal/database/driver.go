package database

import (
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// ScanRow reads one row of a query with $n placeholders, and returns sql.ErrNoRows when there is none. It is for the
// queries of nearly every request: it skips GORM's reflection and, outside a transaction, database/sql's goroutine per query.
func ScanRow(db *gorm.DB, query string, arguments []any, destinations ...any) error {
	ctx := db.Statement.Context
	pool, isPool := db.Statement.ConnPool.(*sql.DB)
	if !isPool {
		return db.Statement.ConnPool.QueryRowContext(ctx, query, arguments...).Scan(destinations...)
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer connection.Close()
	return runOnDriver(connection, func(driverConnection *pgx.Conn) error {
		return driverConnection.QueryRow(ctx, query, arguments...).Scan(destinations...)
	})
}

func runOnDriver(connection *sql.Conn, work func(*pgx.Conn) error) error {
	return connection.Raw(func(driverConnection any) error { return work(driverConnection.(*stdlib.Conn).Conn()) })
}
