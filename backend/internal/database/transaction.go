package database

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// Tx is an open transaction. Code that holds one must not query the DB, which can exhaust the pool.
type Tx struct {
	*Queries
	commitCallbacks []func()
}

// AfterCommit registers a non-blocking callback that runs only if the transaction commits.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// RunInTransaction commits when run returns nil and rolls back otherwise.
func (db *DB) RunInTransaction(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{}
	err := pgx.BeginFunc(ctx, db.selectPool(ctx), func(pgxTx pgx.Tx) error {
		tx.Queries = New(pgxTx)
		return run(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}
