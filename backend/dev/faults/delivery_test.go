//go:build faults

package faults_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
)

// fault lasts from inject until every check of its workload has passed.
type fault struct {
	name   string
	inject func(t *testing.T)
	// restore is nil if inject leaves nothing stopped.
	restore func(t *testing.T)
	// interruptsClients and causesTimeouts name the effects that prove that the fault met the workload.
	interruptsClients bool
	causesTimeouts    bool
}

func listFaults(d *deployment) []fault {
	killFirstServer := func(*testing.T) { d.servers[0].Kill() }
	startFirstServer := func(t *testing.T) { d.startServer(t, 0) }
	setGatewayMode := func(mode gatewayMode) func(*testing.T) {
		return func(*testing.T) { d.gateway.setMode(mode) }
	}
	killRedis := func(*testing.T) { d.redis.kill() }
	return []fault{
		{name: "one server killed", inject: killFirstServer, restore: startFirstServer, interruptsClients: true},
		{
			name:   "both servers killed",
			inject: joinSteps(func(*testing.T) { d.killServers() }, d.startServers), interruptsClients: true,
		},
		{name: "Redis flushed", inject: d.redis.flush},
		{name: "Redis killed", inject: killRedis, restore: d.redis.start},
		{name: "Redis suspended", inject: d.redis.suspend, restore: d.redis.resume},
		{name: "PostgreSQL connections dropped", inject: d.postgres.dropConnections, interruptsClients: true},
		{
			name:   "PostgreSQL crashed",
			inject: joinSteps(func(*testing.T) { d.postgres.crash() }, d.postgres.start), interruptsClients: true,
		},
		{
			name:   "gateway timeout before sending",
			inject: setGatewayMode(modeTimeoutBeforeSending), restore: setGatewayMode(modeHealthy), causesTimeouts: true,
		},
		{
			name:   "gateway timeout after sending",
			inject: setGatewayMode(modeTimeoutAfterSending), restore: setGatewayMode(modeHealthy), causesTimeouts: true,
		},
		{
			name:              "combined faults",
			inject:            joinSteps(setGatewayMode(modeTimeoutBeforeSending), killRedis, killFirstServer, d.postgres.dropConnections),
			restore:           joinSteps(setGatewayMode(modeHealthy), d.redis.start, startFirstServer),
			interruptsClients: true, causesTimeouts: true,
		},
	}
}

func joinSteps(steps ...func(*testing.T)) func(*testing.T) {
	return func(t *testing.T) {
		for _, runStep := range steps {
			runStep(t)
		}
	}
}

func TestAcknowledgedAlarmsAndMessagesSurviveEachFault(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	var totalDuplicateCount int
	for _, fault := range listFaults(d) {
		// A failed subtest leaves the deployment in an unknown state.
		if !t.Run(fault.name, func(t *testing.T) { totalDuplicateCount += runFault(t, d, fault) }) {
			return
		}
	}
	t.Logf("total: %d alarms, %d messages, %d friends, %d duplicate SMS",
		d.countRows(t, "alarms"), d.countRows(t, "messages"), d.countRows(t, "alarm_recipients"), totalDuplicateCount)
}

func runFault(t *testing.T, d *deployment, fault fault) (duplicateCount int) {
	w := createWorkload(t, d)
	initialTimeoutCount := d.gateway.getTimeoutCount()

	w.runWithFault(t, func() { fault.inject(t) })

	for _, chat := range w.chats {
		requireChatIntact(t, chat)
	}
	for _, record := range w.alarms {
		duplicateCount += requireFriendsReached(t, d, record)
	}
	retryCount, timeoutCount := w.countRetries(), d.gateway.getTimeoutCount()-initialTimeoutCount
	require.Equalf(t, fault.interruptsClients, retryCount > 0, "retryCount %d contradicts interruptsClients", retryCount)
	require.Equalf(t, fault.causesTimeouts, timeoutCount > 0, "timeoutCount %d contradicts causesTimeouts", timeoutCount)
	t.Logf("%d client retries, %d gateway timeouts, %d duplicate SMS", retryCount, timeoutCount, duplicateCount)
	if fault.restore != nil {
		fault.restore(t)
	}
	return duplicateCount
}

// requireChatIntact compares the stored history with what each participant sent and displayed.
func requireChatIntact(t *testing.T, chat *chatRecord) {
	history, err := chat.participants[0].appendNewMessages(t.Context(), chat.id, nil)
	require.NoError(t, err)
	for _, member := range chat.participants {
		ownMessages := slices.DeleteFunc(slices.Clone(history), func(message api.ChatMessage) bool { return message.SenderID != member.ID })
		require.Equal(t, member.acknowledgedMessages, ownMessages, "stored messages differ from the acknowledged ones")
		require.Equal(t, history, member.displayedMessages, "displayed messages differ from the stored ones")
	}
}

// requireFriendsReached waits until the alarm's status claims every friend, and then checks that claim at the gateway.
func requireFriendsReached(t *testing.T, d *deployment, record *alarmRecord) (duplicateCount int) {
	var status api.Alarm
	waitUntil(t, "every alert of the alarm was accepted", func() bool {
		require.NoError(t, record.sender.sendRequest(t.Context(), http.MethodGet, "/alarms/"+record.id.String(), nil, &status))
		return !slices.ContainsFunc(status.Recipients, func(recipient api.AlarmRecipient) bool {
			return recipient.Status != api.AlarmDeliveryStatusAccepted
		})
	})
	require.Len(t, status.Recipients, len(record.phones))
	for _, phone := range record.phones {
		texts := d.gateway.listTexts(phone)
		require.NotEmptyf(t, texts, "the status is accepted, but no SMS reached %s", phone)
		require.Contains(t, texts[0], d.environment["PUBLIC_URL"]+alarm.PagePath)
		duplicateCount += len(texts) - 1
		require.Lenf(t, slices.Compact(texts), 1, "%s got different alerts for one alarm", phone)
	}
	return duplicateCount
}
