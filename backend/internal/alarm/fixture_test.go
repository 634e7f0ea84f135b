package alarm_test

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
)

const (
	annaPhone     = "+4915123456781"
	denizPhone    = "+4915123456782"
	annaPushToken = "anna-device"

	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

type JSON = testserver.JSON

// fixture is a server with one member and her friends.
type fixture struct {
	*testserver.Server
	t     *testing.T
	owner *testserver.Client
}

func startWithoutFriends(t *testing.T, user seed.UserOptions, options ...testserver.Option) fixture {
	server := testserver.Start(t, options...)
	if user.DisplayName == "" {
		user.DisplayName = "Lena"
	}
	return fixture{Server: server, t: t, owner: server.CreateUser(user)}
}

// startAs gives the owner the friends Anna and Deniz, both reached by SMS.
func startAs(t *testing.T, user seed.UserOptions, options ...testserver.Option) fixture {
	f := startWithoutFriends(t, user, options...)
	f.owner.AddTrustedFriend("Anna", annaPhone)
	f.owner.AddTrustedFriend("Deniz", denizPhone)
	return f
}

func startWithFriends(t *testing.T) fixture {
	return startAs(t, seed.UserOptions{})
}

// startWithMemberFriend also returns the connected account of the only friend, Anna, which has a push token.
func startWithMemberFriend(t *testing.T) (fixture, *testserver.Client) {
	f := startWithoutFriends(t, seed.UserOptions{})
	anna := f.CreateVerifiedUser("Anna")
	anna.Put("/me/push-token", JSON{"platform": "ios", "token": annaPushToken}).RequireSuccess()
	f.owner.AddConnectedFriend("Anna", annaPhone, anna)
	return f, anna
}

// postAlarm delivers nothing. overrides replace the fields of a valid request from Marienplatz.
func (f fixture) postAlarm(overrides JSON) api.Alarm {
	f.t.Helper()
	body := JSON{"id": uuid.New(), "triggeredAt": f.Clock.Now(), "location": JSON{"lat": 48.1374, "lng": 11.5755, "accuracyMeters": 24.2}}
	maps.Copy(body, overrides)
	return testserver.Decode[api.Alarm](f.owner.Post("/alarms", body))
}

// sendAlarm posts an alarm and makes the first delivery attempts.
func (f fixture) sendAlarm(overrides JSON) api.Alarm {
	f.t.Helper()
	created := f.postAlarm(overrides)
	f.RunDueWork()
	return created
}

func (f fixture) getAlarm(id uuid.UUID) api.Alarm {
	return testserver.Decode[api.Alarm](f.owner.Get("/alarms/" + id.String()))
}

func (f fixture) endAlarm(id uuid.UUID) {
	f.owner.Post("/alarms/"+id.String()+"/end", nil).RequireSuccess()
	f.RunDueWork()
}

// listStatuses returns the recipients' statuses in the order of their names.
func (f fixture) listStatuses(id uuid.UUID) (statuses []string) {
	for _, recipient := range f.getAlarm(id).Recipients {
		statuses = append(statuses, string(recipient.Status))
	}
	return statuses
}

func (f fixture) countAlerts(phone string) int {
	return len(f.ListLinkTokens(phone, alarm.PagePath))
}

func (f fixture) assertAlertsPerFriend(expectedCount int) {
	f.t.Helper()
	assert.Equal(f.t, []int{expectedCount, expectedCount}, []int{f.countAlerts(annaPhone), f.countAlerts(denizPhone)})
}

func (f fixture) waitForAlert(phone string) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return f.countAlerts(phone) > 0 }, waitTimeout, pollInterval)
}

func (f fixture) getLatestText(recipient string) string {
	f.t.Helper()
	messages := f.Fakes.Outbox.ListMessagesTo(recipient)
	require.NotEmpty(f.t, messages)
	return messages[len(messages)-1].Text
}

func (f fixture) getAlertPath() string {
	return alarm.PagePath + f.GetLatestLinkToken(annaPhone, alarm.PagePath)
}

// readAlertPage returns the English page behind Anna's latest alert.
func (f fixture) readAlertPage(expectedStatus int) string {
	f.t.Helper()
	response := f.Anonymous.Send(http.MethodGet, f.getAlertPath(), http.Header{"Accept-Language": {"en"}}, nil)
	require.Equal(f.t, expectedStatus, response.Status)
	return string(response.Body)
}

// failChannel fails every send on a channel with a retryable error.
func (f fixture) failChannel(channel string) {
	f.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		if message.Channel == channel {
			return errors.New("gateway is down")
		}
		return nil
	})
}
