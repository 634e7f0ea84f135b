package profile_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

const pushToken = "push-token"

type decideFunc = func(ctx context.Context, tx *database.Tx, itemID uuid.UUID) (uuid.UUID, error)

func decideItem(t *testing.T, server *testserver.Server, decide decideFunc, itemID uuid.UUID) error {
	return server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		_, err := decide(t.Context(), tx, itemID)
		return err
	})
}

func bindReason(reject func(context.Context, *database.Tx, uuid.UUID, string) (uuid.UUID, error), reason string) decideFunc {
	return func(ctx context.Context, tx *database.Tx, itemID uuid.UUID) (uuid.UUID, error) {
		return reject(ctx, tx, itemID, reason)
	}
}

// submitName returns the ID of the revision that holds the name.
func submitName(t *testing.T, server *testserver.Server, member *testserver.Client, name string) uuid.UUID {
	saveProfile(member, api.ProfileInput{DisplayName: name})
	latest, err := server.DB.GetLatestProfileRevision(t.Context(), member.ID)
	require.NoError(t, err)
	return latest.ProfileRevision.ID
}

func createMemberWithPendingPhotos(server *testserver.Server) (*testserver.Client, []api.OwnPhoto) {
	member := server.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{PhotoStatuses: []string{"approved", "pending", "pending"}}})
	member.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": pushToken}).RequireSuccess()
	return member, getOwnProfile(member).Photos[1:]
}

func TestApprovalPublishesTheRevision(t *testing.T) {
	server := testserver.Start(t)
	member, viewer := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")
	revisionID := submitName(t, server, member, "Helena")
	getMember(viewer, member).RequireProblem(http.StatusNotFound, "not_found")

	require.NoError(t, decideItem(t, server, server.Services.Profiles.ApproveRevision, revisionID))

	require.Equal(t, "Helena", testserver.Decode[api.MemberProfile](getMember(viewer, member)).DisplayName)
}

func TestReplacedRevisionCannotBeApproved(t *testing.T) {
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	staleID := submitName(t, server, member, "Helena")
	submitName(t, server, member, "Elena")

	err := decideItem(t, server, server.Services.Profiles.ApproveRevision, staleID)

	require.True(t, apperror.HasKind(err, apperror.Conflict), "error: %v", err)
}

func TestRetriedSaveKeepsItsRevision(t *testing.T) {
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")

	firstID := submitName(t, server, member, "Helena")

	require.Equal(t, firstID, submitName(t, server, member, "Helena"))
}

func TestRejectionReasonLastsUntilTheNextEdit(t *testing.T) {
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")

	require.NoError(t, decideItem(t, server, bindReason(server.Services.Profiles.RejectRevision, "No surname"), submitName(t, server, member, "Lena Huber")))
	require.Equal(t, new("No surname"), getOwnProfile(member).RejectionReason)

	require.Nil(t, saveProfile(member, api.ProfileInput{DisplayName: "Lena"}).RejectionReason)
}

func TestDecidedPhotoCannotBeDecidedAgain(t *testing.T) {
	server := testserver.Start(t)
	_, photos := createMemberWithPendingPhotos(server)
	require.NoError(t, decideItem(t, server, bindReason(server.Services.Profiles.RejectPhoto, "No face"), photos[0].ID))

	err := decideItem(t, server, server.Services.Profiles.ApprovePhoto, photos[0].ID)

	require.True(t, apperror.HasKind(err, apperror.Conflict), "error: %v", err)
}

func TestDecisionPublishesAnAccountEvent(t *testing.T) {
	server := testserver.Start(t)
	member, photos := createMemberWithPendingPhotos(server)
	events := server.Hub.Subscribe(member.ID)

	require.NoError(t, decideItem(t, server, server.Services.Profiles.ApprovePhoto, photos[0].ID))

	require.Equal(t, api.Event{Type: api.EventTypeAccount, ResourceID: member.ID}, <-events)
}

func TestSeveralApprovalsSendOnePush(t *testing.T) {
	server := testserver.Start(t)
	_, photos := createMemberWithPendingPhotos(server)

	for _, photo := range photos {
		require.NoError(t, decideItem(t, server, server.Services.Profiles.ApprovePhoto, photo.ID))
	}
	server.RunDueWork()

	require.Len(t, server.Fakes.Outbox.ListMessagesTo(pushToken), 1)
}

func TestRejectionSendsAPushWithoutTheReason(t *testing.T) {
	server := testserver.Start(t)
	_, photos := createMemberWithPendingPhotos(server)

	require.NoError(t, decideItem(t, server, bindReason(server.Services.Profiles.RejectPhoto, "Nudity"), photos[0].ID))
	server.RunDueWork()

	pushes := server.Fakes.Outbox.ListMessagesTo(pushToken)
	require.Len(t, pushes, 1)
	require.Equal(t, "review", pushes[0].Data.Type)
	require.NotContains(t, pushes[0].Text, "Nudity")
}
