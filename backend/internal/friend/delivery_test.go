package friend_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

var errGatewayDown = errors.New("gateway is down")

func setSendError(server *testserver.Server, sendErr error) {
	server.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		if message.To == annaPhone {
			return sendErr
		}
		return nil
	})
}

// startWithSendError returns Lena after one attempt at Anna's introduction, which ended with sendErr.
func startWithSendError(t *testing.T, sendErr error) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t)
	lena := server.CreateVerifiedUser("Lena")
	lena.Put("/me/push-token", JSON{"platform": "ios", "token": "lena-phone"}).RequireSuccess()
	setSendError(server, sendErr)
	lena.AddTrustedFriend("Anna", annaPhone)
	server.RunDueWork()
	return server, lena
}

func resendIntroduction(owner *testserver.Client) {
	owner.Post("/trusted-friends/"+listFriends(owner)[0].ID.String()+"/introduction", nil).RequireSuccess()
}

func TestRefusedIntroductionMarksTheFriend(t *testing.T) {
	t.Parallel()
	_, lena := startWithSendError(t, notification.ErrPermanent)

	assert.True(t, listFriends(lena)[0].HasIntroductionFailed)
}

func TestOwnerIsToldOnceOfFailedIntroduction(t *testing.T) {
	t.Parallel()
	server, _ := startWithSendError(t, notification.ErrPermanent)

	server.RunDueWork()

	pushes := server.Fakes.Outbox.ListMessagesTo("lena-phone")
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Text, "check their number")
}

func TestAcceptedIntroductionSendsNoPush(t *testing.T) {
	t.Parallel()
	server, _ := startWithSendError(t, nil)

	assert.Empty(t, server.Fakes.Outbox.ListMessagesTo("lena-phone"))
}

func TestIntroductionFailsOnlyWhenItsRetriesEnd(t *testing.T) {
	t.Parallel()
	server, lena := startWithSendError(t, errGatewayDown)
	require.False(t, listFriends(lena)[0].HasIntroductionFailed)

	server.AdvanceClock(day)
	server.RunDueWork()

	assert.True(t, listFriends(lena)[0].HasIntroductionFailed)
}

func TestFailureStaysWhileResendIsPending(t *testing.T) {
	t.Parallel()
	server, lena := startWithSendError(t, notification.ErrPermanent)
	setSendError(server, errGatewayDown)

	resendIntroduction(lena)
	server.RunDueWork()

	assert.True(t, listFriends(lena)[0].HasIntroductionFailed)
}

func TestAcceptedResendClearsTheFailure(t *testing.T) {
	t.Parallel()
	server, lena := startWithSendError(t, notification.ErrPermanent)
	setSendError(server, nil)

	resendIntroduction(lena)
	server.RunDueWork()
	server.RunDueWork()

	assert.False(t, listFriends(lena)[0].HasIntroductionFailed)
}

func TestIntroductionSweepSkipsAnOwnerWhoIsBeingDeleted(t *testing.T) {
	t.Parallel()
	server, lena := startWithSendError(t, errGatewayDown)
	server.ExecSQL("UPDATE notifications SET status = 'failed'")
	ctx, cancel := context.WithTimeout(t.Context(), testserver.WaitTimeout)
	defer cancel()

	err := server.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockAccountForDeletion(ctx, lena.ID); err != nil {
			return err
		}
		return server.Services.Friends.RecordIntroductionResults(ctx)
	})

	require.NoError(t, err)
	assert.False(t, listFriends(lena)[0].HasIntroductionFailed)
}
