package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStoredFriendSurvivesIntroductionMigration(t *testing.T) {
	t.Parallel()
	const versionBefore = 20
	databaseURL, migrator := createRevertedDatabase(t)
	require.NoError(t, migrator.Migrate(versionBefore))
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users (id, email, locale, created_at, trial_ends_at)
		VALUES (gen_random_uuid(), 'lena@example.org', 'de', now(), now());
		INSERT INTO trusted_friends (id, owner_id, name, phone, created_at)
		SELECT gen_random_uuid(), id, 'Anna', '+4915123456781', now() FROM users`)
	require.NoError(t, err)

	require.NoError(t, migrator.Up())

	var phone string
	var hasIntroductionFailed bool
	row := connection.QueryRow(t.Context(), "SELECT phone, has_introduction_failed FROM trusted_friends")
	require.NoError(t, row.Scan(&phone, &hasIntroductionFailed))
	assert.Equal(t, "+4915123456781", phone)
	assert.False(t, hasIntroductionFailed)
}
