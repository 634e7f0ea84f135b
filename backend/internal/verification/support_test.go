package verification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

const personID = "person-4711"

type fixture struct {
	*testserver.Server
	t      *testing.T
	member *testserver.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	f := fixture{Server: testserver.Start(t), t: t}
	f.member = f.createTrialMember()
	return f
}

func (f fixture) createTrialMember() *testserver.Client {
	return f.CreateUser(seed.UserOptions{State: seed.StateTrial})
}

// startCheck returns the reference of a new check.
func (f fixture) startCheck(member *testserver.Client) uuid.UUID {
	member.Post("/verify/start", nil).RequireSuccess()
	sessions := f.Fakes.IDProvider.ListSessions()
	return sessions[len(sessions)-1].Reference
}

func (f fixture) sendCallbacks(callbacks ...idcheck.Callback) {
	for _, callback := range callbacks {
		require.NoError(f.t, f.Fakes.IDProvider.SendCallback(f.t.Context(), callback))
	}
}

// verifyMember passes a check as personID and returns its reference.
func (f fixture) verifyMember(member *testserver.Client) uuid.UUID {
	reference := f.startCheck(member)
	f.sendCallbacks(newCallback(reference, api.IDStatusVerified, 0))
	return reference
}

// newCallback returns a result for an adult personID that occurred minuteOffset minutes after the test's start.
func newCallback(reference uuid.UUID, status api.IDStatus, minuteOffset int) idcheck.Callback {
	return idcheck.Callback{
		Reference:   reference,
		Status:      status,
		OccurredAt:  testserver.StartTime.Add(time.Duration(minuteOffset)*time.Minute + 123456789*time.Nanosecond),
		DateOfBirth: "1984-07-01",
		PersonID:    personID,
	}
}

func getMe(member *testserver.Client) api.Me {
	return testserver.Decode[api.Me](member.Get("/me"))
}

func requireFailure(t *testing.T, member *testserver.Client, expectedReason api.IDFailureReason) {
	t.Helper()
	me := getMe(member)
	require.Equal(t, api.IDStatusFailed, me.IDStatus)
	require.Equal(t, &expectedReason, me.IDFailureReason)
}
