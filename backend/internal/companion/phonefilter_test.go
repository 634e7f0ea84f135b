package companion_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/companion"
)

// startEchoChat returns a function that makes the model stream modelText, one character at a time.
func startEchoChat(t *testing.T) func(modelText string) (string, api.CompanionEventType) {
	model := modelFunc(func(_ context.Context, messages []companion.Message, writeText func(string) error) error {
		for _, character := range messages[len(messages)-1].Content {
			if err := writeText(string(character)); err != nil {
				return err
			}
		}
		return nil
	})
	member := testserver.Start(t, withModel(model)).CreateVerifiedUser("Lena")
	replyPath := startSession(member, testserver.JSON{}) + "/reply"
	return func(modelText string) (string, api.CompanionEventType) {
		return parseReply(t, member.Post(replyPath, newReplyRequest(modelText)))
	}
}

func TestListedNumbersAndAmountsPassUnchanged(t *testing.T) {
	t.Parallel()
	streamText := startEchoChat(t)
	for _, expectedText := range []string{
		"Call 112",
		"Call 112 / 110 now.",
		"Call 116016 (24/7).",
		"Ruf die 0800\u00a0655\u00a03000 an, oder 089/19240.",
		"Never send 15 000 euros, or 1000-2000.",
		"It is open 7–22, so call at 08:30 within 12 hours.",
	} {
		text, finalType := streamText(expectedText)

		require.Equal(t, expectedText, text)
		require.Equal(t, api.CompanionEventTypeDone, finalType, expectedText)
	}
}

func TestUnlistedPhoneNumberFailsTheReplyBeforeItsFirstDigit(t *testing.T) {
	t.Parallel()
	streamText := startEchoChat(t)
	for _, ending := range []string{"911 now.", "116 061.", "0800 655 3001", "1-800-555-0100.", "089 / 1924.", "112 / 911."} {
		text, finalType := streamText("Call " + ending)

		require.Equal(t, "Call ", text, ending)
		require.Equal(t, api.CompanionEventTypeFailed, finalType, ending)
	}
}
