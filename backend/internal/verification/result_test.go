package verification_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

func TestDocumentOverridesDeclaredDateOfBirth(t *testing.T) {
	f := newFixture(t)

	f.verifyMember(f.member)

	assert.Equal(t, new(42), getMe(f.member).Age)
}

func TestFailedCheckCanBeRetried(t *testing.T) {
	f := newFixture(t)
	f.sendCallbacks(newCallback(f.startCheck(f.member), api.IDStatusFailed, 0))
	requireFailure(t, f.member, api.IDFailureReasonRejected)

	f.verifyMember(f.member)

	me := getMe(f.member)
	assert.Equal(t, api.IDStatusVerified, me.IDStatus)
	assert.Nil(t, me.IDFailureReason)
}

func TestUnsignedCallbackIsRefused(t *testing.T) {
	f := newFixture(t)
	callback := newCallback(f.startCheck(f.member), api.IDStatusVerified, 0)

	f.member.Post("/verify/callback", callback).RequireProblem(http.StatusUnauthorized, "unauthenticated")

	assert.Equal(t, api.IDStatusPending, getMe(f.member).IDStatus)
}

func TestReplayedApprovalDoesNotUndoReversal(t *testing.T) {
	f := newFixture(t)
	reference := f.startCheck(f.member)
	body, err := json.Marshal(newCallback(reference, api.IDStatusVerified, 0))
	require.NoError(t, err)
	header, err := fake.SignIDCallback(body, time.Now())
	require.NoError(t, err)
	f.Anonymous.Send(http.MethodPost, "/verify/callback", header, body).RequireSuccess()
	f.sendCallbacks(newCallback(reference, api.IDStatusFailed, 1))

	f.Anonymous.Send(http.MethodPost, "/verify/callback", header, body).RequireSuccess()

	requireFailure(t, f.member, api.IDFailureReasonReversed)
}

func TestOversizedCallbackIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.Anonymous.Send(http.MethodPost, "/verify/callback", nil, make([]byte, 64<<10+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestDuplicateCallbackNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	callback := newCallback(f.startCheck(f.member), api.IDStatusVerified, 0)

	f.sendCallbacks(callback, callback)

	assert.Equal(t, 1, f.CountRows("notifications WHERE user_id = $1", f.member.ID))
}

func TestCallbackOfUnknownCheckChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.startCheck(f.member)

	f.sendCallbacks(newCallback(uuid.New(), api.IDStatusVerified, 0))

	assert.Equal(t, api.IDStatusPending, getMe(f.member).IDStatus)
}

func TestLatestDecisionWinsInEveryOrderOfArrival(t *testing.T) {
	f := newFixture(t)
	histories := [][3]api.IDStatus{
		{api.IDStatusPending, api.IDStatusVerified, api.IDStatusFailed},
		{api.IDStatusPending, api.IDStatusFailed, api.IDStatusVerified},
	}
	arrivalOrders := [][3]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}}
	for _, history := range histories {
		for _, arrivalOrder := range arrivalOrders {
			member := f.createTrialMember()
			reference := f.startCheck(member)
			for _, index := range arrivalOrder {
				callback := newCallback(reference, history[index], index)
				callback.PersonID = member.Email
				f.sendCallbacks(callback)
			}

			assert.Equal(t, history[2], getMe(member).IDStatus, "history %v, arrival order %v", history, arrivalOrder)
		}
	}
}

func TestFailureWinsOverApprovalWithSameTime(t *testing.T) {
	f := newFixture(t)
	reference := f.startCheck(f.member)
	approval := newCallback(reference, api.IDStatusVerified, 0)

	f.sendCallbacks(approval, newCallback(reference, api.IDStatusFailed, 0), approval)

	assert.Equal(t, api.IDStatusFailed, getMe(f.member).IDStatus)
}

func TestFailureOfAbandonedCheckKeepsLaterApproval(t *testing.T) {
	f := newFixture(t)
	abandonedReference := f.startCheck(f.member)
	f.verifyMember(f.member)

	f.sendCallbacks(newCallback(abandonedReference, api.IDStatusFailed, 60))

	assert.Equal(t, api.IDStatusVerified, getMe(f.member).IDStatus)
}

func TestFailureOfAbandonedCheckKeepsLaterCheckPending(t *testing.T) {
	f := newFixture(t)
	abandonedReference := f.startCheck(f.member)
	f.FakeClock.Advance(time.Minute)
	f.startCheck(f.member)

	f.sendCallbacks(newCallback(abandonedReference, api.IDStatusFailed, 2))

	assert.Equal(t, api.IDStatusPending, getMe(f.member).IDStatus)
}

func TestReversalEndsConnections(t *testing.T) {
	f := newFixture(t)
	reference := f.verifyMember(f.member)
	f.CreateConnection(f.member, f.CreateVerifiedUser("Jonas"))

	f.sendCallbacks(newCallback(reference, api.IDStatusFailed, 1))

	assert.Zero(t, f.CountRows("connections WHERE state = 'active'"))
}

func TestUnder18DocumentClosesAccountForGood(t *testing.T) {
	f := newFixture(t)
	for _, status := range []api.IDStatus{api.IDStatusVerified, api.IDStatusFailed} {
		member := f.createTrialMember()
		reference := f.startCheck(member)
		callback := newCallback(reference, status, 0)
		callback.DateOfBirth = "2009-01-16"

		f.sendCallbacks(callback, newCallback(reference, api.IDStatusVerified, 1))

		me := getMe(member)
		assert.Equal(t, api.AccountStateUnderage, me.AccountState)
		assert.Equal(t, api.IDStatusFailed, me.IDStatus)
	}
}

func TestResultWithoutPersonIdentifierVerifiesEachAccount(t *testing.T) {
	f := newFixture(t)
	secondMember := f.createTrialMember()

	for _, reference := range []uuid.UUID{f.startCheck(f.member), f.startCheck(secondMember)} {
		f.sendCallbacks(idcheck.Callback{Reference: reference, Status: api.IDStatusVerified, OccurredAt: time.Now(), DateOfBirth: "1984-07-01"})
	}

	assert.Equal(t, 2, f.CountRows("users WHERE id_status = 'verified'"))
}
