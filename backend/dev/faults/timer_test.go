//go:build faults

package faults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/api"
)

// timerDuration leaves time to inject a fault before the deadline.
const timerDuration = 5 * time.Second

type armedTimer struct {
	memberID    uuid.UUID
	friendPhone string
	deadline    time.Time
}

func TestTimerFiresOnceWhenItsDeadlinePassesWithoutAServer(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	timer := armTimer(t, d)

	d.killServers()
	waitUntil(t, "the deadline passed", func() bool { return time.Now().After(timer.deadline) })
	require.Zero(t, d.countRows(t, "alarms"))
	d.startServers(t)

	requireFiredOnce(t, d, timer)
}

func TestTimerFiresOnceWhenServersAreKilledWhileFiringIt(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	connection, err := pgx.Connect(t.Context(), d.postgres.url)
	require.NoError(t, err)
	timer := armTimer(t, d)
	// The lock blocks the firing transaction after it has updated the timer and before it inserts the alarm.
	_, err = connection.Exec(t.Context(), "BEGIN; LOCK TABLE alarms IN SHARE MODE")
	require.NoError(t, err)
	waitUntil(t, "a server blocked on inserting the alarm", func() bool {
		return d.countRows(t, "pg_stat_activity WHERE wait_event_type = 'Lock' AND query LIKE '%INSERT INTO alarms%'") > 0
	})

	d.killServers()
	require.NoError(t, connection.Close(t.Context()))
	d.startServers(t)

	requireFiredOnce(t, d, timer)
}

func TestFiredTimerDoesNotFireAgainAfterServersAreKilled(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	timer := armTimer(t, d)
	waitUntilAlerted(t, d, timer)

	d.killServers()
	d.startServers(t)

	requireFiredOnce(t, d, timer)
}

func armTimer(t *testing.T, d *deployment) armedTimer {
	member := d.createMember(t, 0)
	chatID := d.createChat(t, member, d.createMember(t, 0))
	timer := armedTimer{memberID: member.ID, friendPhone: d.createFriend(t, member), deadline: time.Now().Add(timerDuration)}
	meetup := api.NewMeetup{
		ID:           uuid.New(),
		ConnectionID: chatID,
		Plan:         api.MeetupPlan{StartsAt: timer.deadline.Add(-time.Second), PlaceText: new("Marienplatz")},
		Precautions:  &api.MeetupPrecautions{TimerDeadline: &timer.deadline},
	}
	require.NoError(t, member.sendRequest(t.Context(), http.MethodPost, "/meetups", meetup, &api.Meetup{}))
	return timer
}

func waitUntilAlerted(t *testing.T, d *deployment, timer armedTimer) {
	waitUntil(t, "the timer's SMS was accepted", func() bool {
		return d.countRows(t, "notifications WHERE user_id = $1 AND queue = 'alarm' AND status = 'accepted'", timer.memberID) > 0
	})
}

func requireFiredOnce(t *testing.T, d *deployment, timer armedTimer) {
	waitUntilAlerted(t, d, timer)
	// Once a later timer has fired, several sweeps have had the chance to fire this one again.
	waitUntilAlerted(t, d, armTimer(t, d))
	require.Equal(t, 1, d.countRows(t, "alarms WHERE user_id = $1", timer.memberID))
	require.Len(t, d.gateway.listTexts(timer.friendPhone), 1)
}
