// Package store keeps accounts and shop records in PostgreSQL. Each exported method owns its
// transaction. Transactions lock a shop before a user, and a user before any other row.
package store

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"bendline/server/internal/store/db"
)

//go:generate go tool -modfile=../../tools/generate.mod sqlc generate

// Store is a pool of connections to one database. It is safe for concurrent use.
type Store struct {
	pool    *pgxpool.Pool
	queries *db.Queries
}

// Open connects to the database at databaseURL and applies the migrations that it lacks.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("configure database connection: %w", err)
	}
	if err := applyMigrations(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &Store{pool: pool, queries: db.New(pool)}, nil
}

// Close waits for the queries in progress and closes all connections.
func (s *Store) Close() {
	s.pool.Close()
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// IsUnavailable reports whether err means that the database is unreachable, restarting or
// overloaded, or that the query was interrupted, so that the same call may succeed later.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsOperatorIntervention(serverError.Code) || pgerrcode.IsInsufficientResources(serverError.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled) ||
		pgconn.SafeToRetry(err)
}

var (
	readWrite = pgx.TxOptions{IsoLevel: pgx.ReadCommitted}
	// Every query of such a transaction sees the same snapshot.
	readSnapshot = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
)

func runTransaction[Result any](
	ctx context.Context, s *Store, options pgx.TxOptions, execute func(*db.Queries) (Result, error),
) (Result, error) {
	var result Result
	err := pgx.BeginTxFunc(ctx, s.pool, options, func(transaction pgx.Tx) (err error) {
		result, err = execute(db.New(transaction))
		return err
	})
	return result, err
}

// runWriteTransaction is runTransaction for a write without a result.
func (s *Store) runWriteTransaction(ctx context.Context, execute func(*db.Queries) error) error {
	return pgx.BeginTxFunc(ctx, s.pool, readWrite, func(transaction pgx.Tx) error {
		return execute(db.New(transaction))
	})
}

// runShopTransaction serializes execute with the shop's other writes, and announces the change.
func runShopTransaction[Result any](
	ctx context.Context, s *Store, shopID uuid.UUID, execute func(*db.Queries) (Result, error),
) (Result, error) {
	return runTransaction(ctx, s, readWrite, func(queries *db.Queries) (result Result, err error) {
		if err := queries.LockShop(ctx, shopID); err != nil {
			return result, err
		}
		if result, err = execute(queries); err != nil {
			return result, err
		}
		return result, queries.NotifyShopChanged(ctx, shopID)
	})
}

func isNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}
