package database_test

import (
	"context"
	"os"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"isara/backend/dev/devdatabase"
	"isara/backend/dev/devserver"
	"isara/backend/internal/database"
)

// createRevertedDatabase runs every down migration on a migrated database.
func createRevertedDatabase(t *testing.T) (databaseURL string, migrator *migrate.Migrate) {
	databaseURL, err := devdatabase.CreateTemporary(t.Context(), devserver.BuildEnvironment(os.Environ())["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	migrator, err = database.NewMigrator(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	require.NoError(t, migrator.Down())
	return databaseURL, migrator
}

func TestMigrationsApplyAgainAfterRevert(t *testing.T) {
	t.Parallel()
	_, migrator := createRevertedDatabase(t)

	assert.NoError(t, migrator.Up())
}

func TestInstancesMayMigrateConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL, _ := createRevertedDatabase(t)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return database.Migrate(databaseURL) })
	}

	assert.NoError(t, instances.Wait())
}
