package discovery_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"isara/backend/dev/testserver"
)

const (
	lockTimeout      = testserver.WaitTimeout
	lockPollInterval = 10 * time.Millisecond
)

// holdLock runs statement in a transaction that stays open until releaseLock or the end of the test.
func holdLock(t *testing.T, server *testserver.Server, statement string, args ...any) (releaseLock func()) {
	conn, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	releaseLock = sync.OnceFunc(func() { _ = conn.Close(context.Background()) })
	t.Cleanup(releaseLock)
	tx, err := conn.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), statement, args...)
	require.NoError(t, err)
	return releaseLock
}

func waitUntilQueryIsBlocked(t *testing.T, server *testserver.Server) {
	require.Eventually(t, func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, lockTimeout, lockPollInterval)
}

// A transaction that held discovery_version while it waited for a member's row would deadlock with her move.
func TestBanOfTwoMembersLocksTheVersionAfterBothRows(t *testing.T) {
	server := startServer(t)
	first, second := createMemberAt(server, marienplatz), createMemberAt(server, marienplatz)
	mover := createMemberAt(server, marienplatz)
	releaseLock := holdLock(t, server, "SELECT FROM discovery_profiles WHERE user_id = $1 FOR UPDATE", second.ID)
	var ban errgroup.Group
	ban.Go(func() error {
		const statements = "UPDATE users SET is_banned = true WHERE id = $1; UPDATE users SET is_banned = true WHERE id = $2"
		_, err := server.DB.Exec(t.Context(), statements, pgx.QueryExecModeSimpleProtocol, first.ID, second.ID)
		return err
	})
	waitUntilQueryIsBlocked(t, server)
	ctx, cancel := context.WithTimeout(t.Context(), lockTimeout)
	defer cancel()

	require.NoError(t, server.Services.Discovery.SetLocation(ctx, mover.ID, offsetNorth(3)))

	releaseLock()
	assert.NoError(t, ban.Wait())
}

func TestAlarmIsAcceptedWhileAMoveWaitsForTheVersion(t *testing.T) {
	server := startServer(t)
	member := createMemberAt(server, marienplatz)
	member.AddTrustedFriend("Mia", "+4915112345678")
	releaseLock := holdLock(t, server, "SELECT pg_advisory_xact_lock(hashtextextended('discovery_version', 0))")
	var move errgroup.Group
	move.Go(func() error { return server.Services.Discovery.SetLocation(t.Context(), member.ID, offsetNorth(3)) })
	waitUntilQueryIsBlocked(t, server)
	releaseTimer := time.AfterFunc(lockTimeout, releaseLock)

	member.Post("/alarms", testserver.JSON{"id": uuid.New(), "triggeredAt": testserver.StartTime, "location": marienplatz}).RequireSuccess()

	assert.True(t, releaseTimer.Stop(), "POST /alarms returned only after lockTimeout released discovery_version")
	releaseLock()
	assert.NoError(t, move.Wait())
}
