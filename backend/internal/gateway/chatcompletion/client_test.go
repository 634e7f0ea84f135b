package chatcompletion

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/companion"
)

var messages = []companion.Message{{Role: companion.RoleUser, Content: "Hello"}}

func discardText(string) error { return nil }

// startClient appends settings.URL to the address of a service that handler implements.
func startClient(t *testing.T, settings Config, clock clockwork.Clock, handler http.HandlerFunc) *Client {
	service := httptest.NewServer(handler)
	t.Cleanup(service.Close)
	settings.URL = service.URL + settings.URL
	client, err := New(settings, clock)
	require.NoError(t, err)
	return client
}

func TestRequestFollowsTheProtocol(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"", "/", "/v1", "/v1/", "/v1/chat/completions"} {
		settings := Config{URL: path, APIKey: "key", Model: "small"}
		client := startClient(t, settings, clockwork.NewFakeClock(), func(writer http.ResponseWriter, request *http.Request) {
			body, _ := io.ReadAll(request.Body)
			assert.Equal(t, "POST /v1/chat/completions", request.Method+" "+request.URL.Path)
			assert.Equal(t, "Bearer key", request.Header.Get("Authorization"))
			assert.JSONEq(t, `{"model":"small","stream":true,"max_tokens":400,"messages":[{"role":"user","content":"Hello"}]}`, string(body))
			fmt.Fprint(writer, formatStream(textFrame, finishFrame, doneFrame))
		})

		require.NoError(t, client.StreamReply(t.Context(), messages, discardText))
	}
}

func TestNewRefusesAURLWithoutScheme(t *testing.T) {
	t.Parallel()
	_, err := New(Config{URL: "localhost:8000"}, clockwork.NewFakeClock())

	require.ErrorContains(t, err, "COMPANION_API_URL")
}

func TestStatusDecidesWhetherAFailureIsPermanent(t *testing.T) {
	t.Parallel()
	for status, expectedIsPermanent := range map[int]bool{503: false, 500: false, 429: false, 401: true, 404: true} {
		client := startClient(t, Config{}, clockwork.NewFakeClock(), func(writer http.ResponseWriter, _ *http.Request) {
			writer.WriteHeader(status)
		})

		err := client.StreamReply(t.Context(), messages, discardText)

		require.ErrorContains(t, err, fmt.Sprintf("status %d", status))
		require.Equalf(t, expectedIsPermanent, errors.Is(err, companion.ErrModelMisconfigured), "status %d", status)
	}
}

func TestStallBeforeTheResponseFails(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	client := startClient(t, Config{}, clock, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		clock.Advance(stallTimeout)
		<-request.Context().Done()
	})

	require.ErrorIs(t, client.StreamReply(t.Context(), messages, discardText), errStalled)
}

func TestStallMidReplyFails(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	client := startClient(t, Config{}, clock, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		fmt.Fprint(writer, formatStream(textFrame))
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	})

	err := client.StreamReply(t.Context(), messages, func(string) error {
		clock.Advance(stallTimeout)
		return nil
	})

	require.ErrorIs(t, err, errStalled)
}

func TestEachFrameRestartsTheStallTimeout(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	receivedTexts := make(chan string, 5)
	client := startClient(t, Config{}, clock, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		for range cap(receivedTexts) {
			fmt.Fprint(writer, formatStream(textFrame))
			writer.(http.Flusher).Flush()
			select {
			case <-receivedTexts:
			case <-request.Context().Done():
			}
		}
		fmt.Fprint(writer, formatStream(finishFrame, doneFrame))
	})

	err := client.StreamReply(t.Context(), messages, func(text string) error {
		clock.Advance(stallTimeout - time.Second)
		receivedTexts <- text
		return nil
	})

	require.NoError(t, err)
}
