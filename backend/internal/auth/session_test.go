package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

const day = 24 * time.Hour

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := signIn(server, email), signIn(server, email)

	phone.Delete("/auth/session").RequireSuccess()

	phone.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireSuccess()
}

func TestSignOutEverywhereRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := signIn(server, email), signIn(server, email)

	phone.Delete("/auth/sessions").RequireSuccess()

	tablet.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutPublishesAccountEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/auth/session", "/auth/sessions"} {
		member := server.CreateUser(seed.UserOptions{})
		events := server.Hub.Subscribe(member.ID)

		member.Delete(path).RequireSuccess()

		assert.Equal(t, api.Event{Type: api.EventTypeAccount, ResourceID: member.ID}, <-events, path)
	}
}

func TestSessionExpiresNinetyDaysAfterLastUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := signIn(server, email)

	server.FakeClock.Advance(90 * day)

	member.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestUseExtendsSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := signIn(server, email)
	server.FakeClock.Advance(89 * day)
	member.Get("/me").RequireSuccess()

	server.FakeClock.Advance(89 * day)

	member.Get("/me").RequireSuccess()
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := signIn(server, email)

	otherServer := server.StartSecondInstance(testserver.WithVariable("SECRET_KEY", "another-secret-key-0123456789-0123456789"))

	otherServer.NewClient(member.User).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionSurvivesMigrationOfDeletedAccountSessions(t *testing.T) {
	t.Parallel()
	const versionWithoutTable = 20
	server := testserver.Start(t)
	member := signIn(server, email)
	migrator, err := database.NewMigrator(server.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	require.NoError(t, migrator.Migrate(versionWithoutTable))

	require.NoError(t, migrator.Up())

	member.Get("/me").RequireSuccess()
}
