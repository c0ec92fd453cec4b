// Package database opens PostgreSQL and holds the query helpers that domains share.
package database

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

const (
	connectTimeout = 5 * time.Second
	// Interrupting a query closes its connection, so the query of an abandoned request gets this long to finish.
	cancellationDelay = 100 * time.Millisecond
)

// ForUpdate locks the selected rows until the transaction ends, without blocking foreign key checks.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// IgnoreConflict makes an insert skip the rows that violate a unique constraint.
var IgnoreConflict = clause.OnConflict{DoNothing: true}

// Open connects to PostgreSQL. GORM fills CreatedAt and UpdatedAt fields from getNow.
func Open(url string, poolSize int, getNow func() time.Time) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	config.BuildContextWatcherHandler = func(connection *pgconn.PgConn) ctxwatch.Handler {
		return &pgconn.DeadlineContextWatcherHandler{Conn: connection.Conn(), DeadlineDelay: cancellationDelay}
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		NowFunc:                getNow,
		Logger:                 logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// buildLiteralLimit writes the limit as a number. With a parameter there, PostgreSQL plans a list query again for each call.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	if limit, ok := limitClause.Expression.(clause.Limit); ok && limit.Offset == 0 && limit.Limit != nil && *limit.Limit >= 0 {
		limitClause.Expression = gorm.Expr("LIMIT " + strconv.Itoa(*limit.Limit))
	}
	limitClause.Build(builder)
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// NewID returns a time-ordered UUID, which breaks ties between rows created at the same instant.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// Array passes values as one array parameter. GORM would expand a slice into a parameter per element.
func Array[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1} //nolint:gosec // Batches are far below 2^31.
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// MapArray passes one field of each row as an array parameter.
func MapArray[Row, Value any](rows []Row, getValue func(Row) Value) pgtype.Array[Value] {
	return Array(sliceutil.Map(rows, getValue))
}

// TakeRow returns the row that the query selects, or a 404 problem that names the resource and its ID.
func TakeRow[Row any](query *gorm.DB, resourceName string, id any) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.NotFound("%s %v does not exist", resourceName, id)
	}
	if err != nil {
		return row, fmt.Errorf("read %s %v: %w", resourceName, id, err)
	}
	return row, nil
}

// LockKey serializes the transactions that lock the same key, for work that has no row to lock.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

// RunTransaction runs work in a transaction and returns its result. An error rolls the transaction back.
func RunTransaction[Result any](ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = work(tx)
		return err
	})
	return result, err
}
