package verification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

func TestStartSetsStatusToPending(t *testing.T) {
	f := newFixture(t)

	f.startCheck(f.member)

	assert.Equal(t, api.IDStatusPending, getMe(f.member).IDStatus)
}

func TestVerifiedMemberCannotStartCheck(t *testing.T) {
	f := newFixture(t)
	f.verifyMember(f.member)

	f.member.Post("/verify/start", nil).RequireProblem(http.StatusConflict, "already_verified")
}

func TestStartIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.startCheck(f.member)
	}

	f.member.Post("/verify/start", nil).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestProviderFailureLeavesStatusUnchanged(t *testing.T) {
	f := newFixture(t)
	var err error
	f.Fakes.IDProvider.Client, err = idcheck.New(idcheck.Config{URL: f.URL + "/missing", WebhookSecret: "c2VjcmV0"})
	require.NoError(t, err)

	f.member.Post("/verify/start", nil).RequireProblem(http.StatusServiceUnavailable, "id_provider_unavailable")

	assert.Equal(t, api.IDStatusNone, getMe(f.member).IDStatus)
}

func TestVerificationUnlocksExpiredTrial(t *testing.T) {
	f := newFixture(t)
	member := f.CreateUser(seed.UserOptions{State: seed.StateExpiredTrial})

	f.verifyMember(member)

	assert.False(t, getMe(member).IsLocked)
}

func TestAbandonedCheckExpiresAfter48Hours(t *testing.T) {
	f := newFixture(t)
	f.startCheck(f.member)
	f.AdvanceClock(48*time.Hour - time.Second)
	require.Equal(t, api.IDStatusPending, getMe(f.member).IDStatus)

	f.AdvanceClock(time.Second)

	requireFailure(t, f.member, api.IDFailureReasonExpired)
}

func TestResultAfterExpiryStillApplies(t *testing.T) {
	f := newFixture(t)
	reference := f.startCheck(f.member)
	f.AdvanceClock(72 * time.Hour)

	f.sendCallbacks(newCallback(reference, api.IDStatusVerified, 0))

	assert.Equal(t, api.IDStatusVerified, getMe(f.member).IDStatus)
}
