package photo_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/photo"
)

func reorderPhotos(client *testserver.Client, photoIDs ...uuid.UUID) {
	client.Put("/me/profile/photo-order", testserver.JSON{"photoIds": photoIDs}).RequireSuccess()
}

func TestReorderPutsUnlistedPhotosLast(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 4)
	ids := listPhotoIDs(member)

	reorderPhotos(member, ids[3], uuid.New(), ids[1])

	require.Equal(t, []uuid.UUID{ids[3], ids[1], ids[0], ids[2]}, listPhotoIDs(member))
}

func TestAnotherMembersPhotosCannotBeReordered(t *testing.T) {
	server := testserver.Start(t)
	owner := createMemberWithPhotos(server, 2)
	ids := listPhotoIDs(owner)

	reorderPhotos(createMemberWithPhotos(server, 1), ids[1], ids[0])

	require.Equal(t, ids, listPhotoIDs(owner))
}

func TestAnotherMembersPhotoCannotBeDeleted(t *testing.T) {
	server := testserver.Start(t)
	photoID := listPhotoIDs(createMemberWithPhotos(server, 1))[0]

	createMemberWithPhotos(server, 1).Delete("/photos/"+photoID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeletionRemovesEveryFile(t *testing.T) {
	server := testserver.Start(t)
	member := createMemberWithPhotos(server, 1)

	member.Delete("/photos/" + listPhotoIDs(member)[0].String()).RequireSuccess()

	require.Empty(t, listPhotos(member))
	require.Empty(t, listStoredFiles(t, server))
}

func TestDeletionSparesTheFilesOfAReport(t *testing.T) {
	server := testserver.Start(t)
	member := createMemberWithPhotos(server, 1)
	filesBefore := listStoredFiles(t, server)
	createMemberWithPhotos(server, 0).Post("/reports", testserver.JSON{"memberId": member.ID}).RequireSuccess()

	member.Delete("/photos/" + listPhotoIDs(member)[0].String()).RequireSuccess()
	server.AdvanceClock(48 * time.Hour)

	require.Equal(t, filesBefore, listStoredFiles(t, server))
}

func TestOrphanedFilesAreDeletedAfterTheGracePeriod(t *testing.T) {
	server := testserver.Start(t)
	createMemberWithPhotos(server, 1)
	referencedFiles := listStoredFiles(t, server)
	_, err := server.Services.Photos.StoreRenditions(photo.Renditions{photo.VariantFull: createJPEG(t)})
	require.NoError(t, err)

	server.AdvanceClock(59 * time.Minute)
	require.Len(t, listStoredFiles(t, server), len(referencedFiles)+1)

	server.AdvanceClock(2 * time.Minute)
	require.Equal(t, referencedFiles, listStoredFiles(t, server))
}

func TestURLIsStableWithinItsWindow(t *testing.T) {
	server := testserver.Start(t)
	member := createMemberWithPhotos(server, 1)
	url := listPhotos(member)[0].URL

	server.FakeClock.Advance(photo.URLWindow - time.Second)

	require.Equal(t, url, listPhotos(member)[0].URL)
}

func TestURLExpiresAfterTwoWindows(t *testing.T) {
	server := testserver.Start(t)
	url := listPhotos(createMemberWithPhotos(server, 1))[0].URL

	server.FakeClock.Advance(2*photo.URLWindow - time.Second)
	server.Anonymous.Get(url).RequireSuccess()

	server.FakeClock.Advance(time.Second)
	server.Anonymous.Get(url).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlurredURLGivesNoAccessToTheSharpFile(t *testing.T) {
	server := testserver.Start(t)
	storageKey, err := server.Services.Photos.StoreRenditions(photo.Renditions{photo.VariantFull: createJPEG(t), photo.VariantBlurred: createJPEG(t)})
	require.NoError(t, err)
	blurredURL := server.Services.Photos.SignVariantURL(storageKey, photo.VariantBlurred)

	server.Anonymous.Get(blurredURL).RequireSuccess()
	server.Anonymous.Get(strings.Replace(blurredURL, ".blurred.", ".full.", 1)).RequireProblem(http.StatusNotFound, "not_found")
}
