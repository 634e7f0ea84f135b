// Package database owns the connection pools, transactions, migrations and sqlc queries.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Options configures Open.
type Options struct {
	URL           string
	PoolSize      int32
	AlarmPoolSize int32
	// Tracer observes every query. It may be nil.
	Tracer pgx.QueryTracer
}

// DB runs each query on the general pool, or on the alarm pool for a context from WithAlarmPool.
type DB struct {
	*Queries
	generalPool *pgxpool.Pool
	alarmPool   *pgxpool.Pool
}

type alarmPoolKey struct{}

// WithAlarmPool routes the queries of ctx to connections that other load cannot occupy.
func WithAlarmPool(ctx context.Context) context.Context {
	return context.WithValue(ctx, alarmPoolKey{}, true)
}

// Open connects both pools and checks that PostgreSQL answers.
func Open(ctx context.Context, options Options) (*DB, error) {
	generalPool, err := newPool(ctx, options, options.PoolSize)
	if err != nil {
		return nil, err
	}
	alarmPool, err := newPool(ctx, options, options.AlarmPoolSize)
	if err != nil {
		generalPool.Close()
		return nil, err
	}
	db := &DB{generalPool: generalPool, alarmPool: alarmPool}
	db.Queries = New(db)
	if err := db.Ping(ctx); err != nil {
		db.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

func newPool(ctx context.Context, options Options, size int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = size
	poolConfig.ConnConfig.Tracer = options.Tracer
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

func (db *DB) selectPool(ctx context.Context) *pgxpool.Pool {
	if ctx.Value(alarmPoolKey{}) != nil {
		return db.alarmPool
	}
	return db.generalPool
}

// Exec implements DBTX.
func (db *DB) Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	return db.selectPool(ctx).Exec(ctx, sql, args...)
}

// Query implements DBTX.
func (db *DB) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	return db.selectPool(ctx).Query(ctx, sql, args...)
}

// QueryRow implements DBTX.
func (db *DB) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return db.selectPool(ctx).QueryRow(ctx, sql, args...)
}

// Ping checks that PostgreSQL answers.
func (db *DB) Ping(ctx context.Context) error {
	return db.selectPool(ctx).Ping(ctx)
}

// Close closes both pools.
func (db *DB) Close() {
	db.generalPool.Close()
	db.alarmPool.Close()
}

// IsNoRows reports whether a single-row query matched nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}
