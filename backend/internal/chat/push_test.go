package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/chat"
	"isara/backend/internal/notification"
)

const lenaPushToken = "lena-phone"

// startPushFixture registers Lena's device.
func startPushFixture(t *testing.T) fixture {
	f := startFixture(t)
	f.lena.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": lenaPushToken}).RequireSuccess()
	return f
}

func (f fixture) listPushesAfter(duration time.Duration) []fake.Message {
	f.AdvanceClock(duration)
	return f.Fakes.Outbox.ListMessagesTo(lenaPushToken)
}

func TestUnreadMessagesCauseOneNeutralPushInRecipientsLocale(t *testing.T) {
	t.Parallel()
	f := startPushFixture(t)
	f.ExecSQL("UPDATE users SET locale = 'de' WHERE id = $1", f.lena.ID)

	f.sendMessage(f.jonas, "Hello")
	f.sendMessage(f.jonas, "Coffee?")

	require.Equal(t, []fake.Message{{
		Channel: fake.ChannelPush,
		To:      lenaPushToken,
		Text:    "Isara\nDu hast eine neue Nachricht.",
		Data:    &notification.PushData{Type: "message", ResourceID: f.chatID.String()},
	}}, f.listPushesAfter(chat.PushDelay))
	require.Len(t, f.listPushesAfter(chat.PushInterval), 1)
}

func TestMessageReadWithinDelayCausesNoPush(t *testing.T) {
	t.Parallel()
	f := startPushFixture(t)
	message := f.sendMessage(f.jonas, "Hello")
	f.AdvanceClock(chat.PushDelay - time.Second)

	f.putReadMarker(f.lena, message.Sequence).RequireSuccess()

	require.Empty(t, f.listPushesAfter(chat.PushInterval))
}

func TestUnreadChatIsPushedOncePerInterval(t *testing.T) {
	t.Parallel()
	f := startPushFixture(t)
	f.sendMessage(f.jonas, "Hello")
	f.AdvanceClock(chat.PushDelay)

	f.sendMessage(f.jonas, "Hello?")

	require.Len(t, f.listPushesAfter(chat.PushInterval-time.Second), 1)
	require.Len(t, f.listPushesAfter(time.Second), 2)
}

func TestReadingResetsPushInterval(t *testing.T) {
	t.Parallel()
	f := startPushFixture(t)
	f.sendMessage(f.jonas, "Hello")
	f.AdvanceClock(chat.PushDelay)
	f.putReadMarker(f.lena, 1).RequireSuccess()

	f.sendMessage(f.jonas, "Coffee?")

	require.Len(t, f.listPushesAfter(chat.PushDelay), 2)
}

func TestClosingChatCancelsScheduledPush(t *testing.T) {
	t.Parallel()
	f := startPushFixture(t)
	f.sendMessage(f.jonas, "Hello")

	f.ExecSQL("UPDATE connections SET state = 'blocked'")

	require.Empty(t, f.listPushesAfter(chat.PushDelay))
}
