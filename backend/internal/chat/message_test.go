package chat_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func TestMessageReachesPartnersSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	second := f.StartSecondInstance()
	testserver.StartRelay(f.Server, second)
	socket := second.NewClient(f.jonas.User).OpenSocket()

	message := f.sendMessage(f.lena, "Coffee first?")

	require.Equal(t, api.Event{Type: api.EventTypeMessage, ResourceID: f.chatID, Message: &message}, socket.ReadEvent())
}

func TestMessageReachesSendersOtherDevices(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.lena.OpenSocket()

	message := f.sendMessage(f.lena, "Coffee first?")

	require.Equal(t, &message, socket.ReadEvent().Message)
}

func TestRetriedMessageIsStoredOnce(t *testing.T) {
	t.Parallel()
	f, messageID := startFixture(t), uuid.New()
	first := testserver.Decode[api.ChatMessage](f.postMessage(f.lena, messageID, "Hello"))

	retried := testserver.Decode[api.ChatMessage](f.postMessage(f.lena, messageID, "Hello"))

	require.Equal(t, first, retried)
	require.Equal(t, []api.ChatMessage{first}, f.getChat(f.jonas, "").Messages)
}

func TestConcurrentSendsAndRetriesHaveGaplessSequences(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	second := f.StartSecondInstance()
	var group sync.WaitGroup
	for range 20 {
		for _, sender := range []*testserver.Client{f.lena, f.jonas} {
			messageID := uuid.New()
			group.Go(func() { f.postMessage(sender, messageID, "Hello").RequireSuccess() })
			group.Go(func() { f.postMessage(second.NewClient(sender.User), messageID, "Hello").RequireSuccess() })
		}
	}
	group.Wait()

	chat := f.getChat(f.lena, "?since=0")
	require.Equal(t, buildRange(1, 40), getSequences(chat.Messages))
	require.EqualValues(t, 40, chat.LastSequence)
}

func TestMessageIDOfAnotherSenderIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	message := f.sendMessage(f.lena, "Hello")

	f.postMessage(f.jonas, message.ID, "Hi").RequireProblem(http.StatusConflict, "message_id_conflict")
}

func TestMessageTextIsTrimmedAndOtherwiseUnchanged(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	text := "Grüß dich, Ayşe 👩‍👩‍👧\n<b>'); --</b> %{name}"

	f.sendMessage(f.lena, " \n"+text+"\u00a0\n")

	require.Equal(t, text, f.getChat(f.jonas, "").Messages[0].Text)
}

func TestMessageLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postMessage(f.lena, uuid.New(), strings.Repeat("😀", 2000)).RequireSuccess()
	f.postMessage(f.lena, uuid.New(), strings.Repeat("a", 2001)).RequireProblem(http.StatusBadRequest, "text_too_long")
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postMessage(f.lena, uuid.New(), " \n ").RequireProblem(http.StatusBadRequest, "message_empty")
}
