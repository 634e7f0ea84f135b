package companion_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/devserver"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/companion"
)

type modelFunc func(ctx context.Context, messages []companion.Message, writeText func(string) error) error

func (f modelFunc) StreamReply(ctx context.Context, messages []companion.Message, writeText func(string) error) error {
	return f(ctx, messages, writeText)
}

func withModel(model companion.Model) testserver.Option {
	return func(options *devserver.Options) { options.CompanionModel = model }
}

// newRecordingModel returns a model that answers at once, and the channel that receives each of its inputs.
func newRecordingModel() (companion.Model, <-chan []companion.Message) {
	inputs := make(chan []companion.Message, 1000)
	return modelFunc(func(_ context.Context, messages []companion.Message, writeText func(string) error) error {
		inputs <- messages
		return writeText("Hello.")
	}), inputs
}

// startSession returns the path of a new session.
func startSession(member *testserver.Client, body testserver.JSON) string {
	return "/companion/session/" + testserver.Decode[api.CompanionSession](member.Post("/companion/session", body)).ID.String()
}

func newMessage(author, text string) testserver.JSON {
	return testserver.JSON{"author": author, "text": text}
}

func newReplyRequest(text string) testserver.JSON {
	return testserver.JSON{"messages": []any{newMessage("member", text)}}
}

// openStream sends a JSON request and returns as soon as the response headers arrive.
func openStream(t testing.TB, url, token string, body any) *http.Response {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, url, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode)
	return response
}

// parseReply returns the joined text of a stream and the type of its last event.
func parseReply(t *testing.T, response testserver.Response) (text string, finalType api.CompanionEventType) {
	for frame := range strings.SplitSeq(strings.TrimSpace(string(response.RequireSuccess().Body)), "\n\n") {
		var event api.CompanionEvent
		require.NoError(t, json.Unmarshal([]byte(strings.TrimPrefix(frame, "data: ")), &event))
		if event.Text != nil {
			text += *event.Text
		}
		finalType = event.Type
	}
	return text, finalType
}
