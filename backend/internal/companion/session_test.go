package companion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
)

const companionEntries = "timeline_entries WHERE type = 'companion'"

func TestRepeatedStartCreatesOneSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	body := testserver.JSON{"id": uuid.New(), "topic": "redFlags"}

	firstPath, secondPath := startSession(member, body), startSession(member, body)

	require.Equal(t, firstPath, secondPath)
	require.Equal(t, 1, server.CountRows("companion_sessions WHERE topic = 'redFlags'"))
}

func TestSessionOfAnotherMemberIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	body := testserver.JSON{"id": uuid.New()}
	path := startSession(server.CreateVerifiedUser("Lena"), body)
	other := server.CreateVerifiedUser("Jonas")

	other.Post("/companion/session", body).RequireProblem(http.StatusNotFound, "not_found")
	other.Post(path+"/reply", newReplyRequest("Hi")).RequireProblem(http.StatusNotFound, "not_found")
	other.Post(path+"/end", nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCompanionStaysOpenAfterTheTrial(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(seed.UserOptions{State: seed.StateExpiredTrial})

	member.Post(startSession(member, testserver.JSON{})+"/reply", newReplyRequest("Hi")).RequireSuccess()
}

func TestEndingTwiceKeepsOneTimelineEntryAndTheFirstEndTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{})

	member.Post(path+"/end", nil).RequireSuccess()
	server.FakeClock.Advance(time.Minute)
	member.Post(path+"/end", nil).RequireSuccess()

	require.Equal(t, 1, server.CountRows(companionEntries+" AND user_id = $1", member.ID))
	require.Equal(t, 1, server.CountRows("companion_sessions WHERE ended_at = $1", testserver.StartTime))
}

func TestEndedSessionRefusesReplies(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{})

	member.Post(path+"/end", nil).RequireSuccess()

	member.Post(path+"/reply", newReplyRequest("Hi")).RequireProblem(http.StatusConflict, "companion_session_ended")
}

func TestAbandonedSessionEndsThirtyMinutesAfterItsLastReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{})
	server.FakeClock.Advance(5 * time.Minute)
	member.Post(path+"/reply", newReplyRequest("Hi")).RequireSuccess()

	server.AdvanceClock(30*time.Minute - time.Second)
	require.Zero(t, server.CountRows(companionEntries))
	server.AdvanceClock(time.Second)

	require.Equal(t, 1, server.CountRows(companionEntries))
	require.Equal(t, 1, server.CountRows("companion_sessions WHERE ended_at = $1", testserver.StartTime.Add(5*time.Minute)))
}

func TestSessionsAreLimitedPerHour(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateVerifiedUser("Lena")

	for range 60 {
		startSession(member, testserver.JSON{})
	}

	member.Post("/companion/session", testserver.JSON{}).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
