package discovery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/database"
	"isara/backend/internal/discovery"
	"isara/backend/internal/geo"
)

func TestRemovalOnAnotherInstanceAppliesToTheNextSearch(t *testing.T) {
	removals := map[string]func(member *testserver.Client) testserver.Response{
		"move": func(member *testserver.Client) testserver.Response {
			return member.Put("/discover/location", offsetNorth(30))
		},
		"preferences": func(member *testserver.Client) testserver.Response {
			return putPreferences(member, api.DiscoverPreferences{MinAge: 70, MaxAge: 80})
		},
		"deletion": func(member *testserver.Client) testserver.Response { return member.Delete("/me") },
	}
	for name, removeMember := range removals {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			secondInstance := server.StartSecondInstance()
			viewer, member := createMemberAt(server, marienplatz), createMemberAt(server, marienplatz)
			require.Equal(t, []uuid.UUID{member.ID}, listCandidateIDs(t, secondInstance, viewer))

			removeMember(member).RequireSuccess()

			assert.Empty(t, listCandidateIDs(t, secondInstance, viewer))
		})
	}
}

func TestNewMemberEntersALoadedIndex(t *testing.T) {
	server := startServer(t)
	viewer := createMemberAt(server, marienplatz)
	require.Empty(t, listCardIDs(viewer))

	member := createMemberAt(server, offsetNorth(3))

	assert.Equal(t, []uuid.UUID{member.ID}, listCardIDs(viewer))
}

func TestIndexIsReloadedAfterUnreadChangesWereDeleted(t *testing.T) {
	server := startServer(t)
	viewer := createMemberAt(server, marienplatz)
	require.Empty(t, listCardIDs(viewer))
	member, later := createMemberAt(server, marienplatz), createMemberAt(server, offsetNorth(3))

	server.ExecSQL("DELETE FROM discovery_changes WHERE version < (SELECT version FROM discovery_version)")

	assert.Equal(t, []uuid.UUID{member.ID, later.ID}, listCardIDs(viewer))
}

func TestOnlyOldChangesAreDeleted(t *testing.T) {
	server := startServer(t)
	member := createMemberAt(server, marienplatz)
	server.ExecSQL("UPDATE discovery_changes SET created_at = now() - interval '11 minutes'")
	member.Put("/discover/location", offsetNorth(3)).RequireSuccess()
	member.Put("/discover/location", offsetNorth(5)).RequireSuccess()

	server.RunDueWork()

	assert.Equal(t, 2, server.CountRows("discovery_changes"))
}

func TestChangeAfterAllOthersHaveExpiredEntersALoadedIndex(t *testing.T) {
	server := startServer(t)
	viewer, member := createMemberAt(server, marienplatz), createMemberAt(server, marienplatz)
	require.Equal(t, []uuid.UUID{member.ID}, listCardIDs(viewer))
	server.ExecSQL("UPDATE discovery_changes SET created_at = now() - interval '11 minutes'")
	server.RunDueWork()

	member.Put("/discover/location", offsetNorth(30)).RequireSuccess()

	assert.Empty(t, listCandidateIDs(t, server, viewer))
}

func TestPositionInTheSameCellRecordsNoChange(t *testing.T) {
	server := startServer(t)
	member := createMemberAt(server, marienplatz)
	expectedCount := server.CountRows("discovery_changes")

	member.Put("/discover/location", marienplatz).RequireSuccess()

	assert.Equal(t, expectedCount, server.CountRows("discovery_changes"))
}

func TestNextPageFollowsACursorWhoseMemberHasLeft(t *testing.T) {
	server := startServer(t)
	viewer := createMemberAt(server, marienplatz)
	for range discovery.PageSize - 1 {
		createMemberAt(server, marienplatz)
	}
	lastOfPage, firstOfNextPage := createMemberAt(server, offsetNorth(3)), createMemberAt(server, offsetNorth(5))
	cursor := *getFirstPage(viewer).NextCursor

	lastOfPage.Delete("/me").RequireSuccess()

	nextPage := testserver.Decode[api.DiscoverPage](viewer.Get("/discover?cursor=" + cursor))
	require.Len(t, nextPage.Items, 1)
	assert.Equal(t, firstOfNextPage.ID, nextPage.Items[0].ID)
}

// findEquidistantCells returns the centres of two cells of origin's row whose distances from it are exactly equal.
func findEquidistantCells(origin geo.Cell) (west, east api.Coordinates) {
	for offset := geo.Cell(1); ; offset++ {
		west, east = (origin - offset).GetCenter(), (origin + offset).GetCenter()
		if geo.ComputeDistanceKm(origin.GetCenter(), west) == geo.ComputeDistanceKm(origin.GetCenter(), east) {
			return west, east
		}
	}
}

func TestNextPageRepeatsNoEquidistantCellAfterTheCursorCellBecameVacant(t *testing.T) {
	server := startServer(t)
	viewer := createMemberAt(server, marienplatz)
	west, east := findEquidistantCells(geo.SnapToGrid(marienplatz))
	for range discovery.PageSize - 1 {
		createMemberAt(server, west)
	}
	lastOfPage := createMemberAt(server, east)
	cursor := *getFirstPage(viewer).NextCursor

	lastOfPage.Delete("/me").RequireSuccess()

	assert.Empty(t, testserver.Decode[api.DiscoverPage](viewer.Get("/discover?cursor="+cursor)).Items)
}

func TestChangeAfterASearchReadTheVersionAppliesToTheNextSearch(t *testing.T) {
	server := startServer(t)
	service, viewer := server.Services.Discovery, createMemberAt(server, marienplatz)
	require.Empty(t, listCardIDs(viewer))
	earlier := createMemberAt(server, offsetNorth(3))
	search, err := service.LoadSearch(t.Context(), viewer.ID)
	require.NoError(t, err)

	later := createMemberAt(server, offsetNorth(5))
	_, err = service.ListCandidates(t.Context(), search, nil)
	require.NoError(t, err)

	assert.Equal(t, []uuid.UUID{earlier.ID, later.ID}, listCardIDs(viewer))
}

func TestIndexMissesNoChangeThatCommitsDuringSynchronization(t *testing.T) {
	server := startServer(t)
	service, random := server.Services.Discovery, newRandom(5)
	members := generateMembers(random, marienplatz, 120, 9)
	insertMembers(t, server, members)
	client := createMemberAt(server, marienplatz)
	viewer := randomMember{
		position: marienplatz, dateOfBirth: testserver.StartTime.AddDate(-30, -2, 0),
		preferences: api.DiscoverPreferences{MinAge: 18, MaxAge: 80},
	}
	server.ExecSQL("UPDATE users SET date_of_birth = $2 WHERE id = $1", client.ID, viewer.dateOfBirth)

	var group errgroup.Group
	for index := range members {
		member := &members[index]
		member.position = offsetInRandomDirection(random, marienplatz, 12*random.Float64())
		group.Go(func() error { return service.SetLocation(t.Context(), member.id, member.position) })
		group.Go(func() error { return service.SyncIndex(t.Context()) })
	}
	require.NoError(t, group.Wait())

	assert.Equal(t, scanNaively(viewer, 10, members), listCardIDs(client))
}

func TestMembersOfTheFirstReleaseAreFoundAfterMigration(t *testing.T) {
	const firstReleaseVersion = 20
	server := startServer(t)
	viewer, member := createMemberAt(server, marienplatz), createMemberAt(server, offsetNorth(3))
	migrator, err := database.NewMigrator(server.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	require.NoError(t, migrator.Migrate(firstReleaseVersion))

	require.NoError(t, migrator.Up())

	assert.Equal(t, []uuid.UUID{member.ID}, listCandidateIDs(t, server.StartSecondInstance(), viewer))
}
