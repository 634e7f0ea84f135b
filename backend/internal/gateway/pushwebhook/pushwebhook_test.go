package pushwebhook_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/gateway/pushwebhook"
	"isara/backend/internal/notification"
)

const secret = "whsec_dGVzdC1zZWNyZXQtZm9yLXB1c2gtd2ViaG9vaw=="

var message = notification.PushMessage{
	PushPayload: notification.PushPayload{Title: "Isara", Body: "News", Data: notification.PushData{Type: "alarm", ResourceID: "42"}},
	Platform:    "ios", Token: "device-token", Priority: "high",
}

type receivedRequest struct {
	header http.Header
	body   []byte
}

func sendToBridge(t *testing.T, responseStatus int) (receivedRequest, error) {
	requests := make(chan receivedRequest, 1)
	bridge := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		requests <- receivedRequest{header: r.Header, body: body}
		w.WriteHeader(responseStatus)
	}))
	defer bridge.Close()
	sender, err := pushwebhook.NewSender(pushwebhook.Config{URL: bridge.URL, Secret: secret})
	require.NoError(t, err)
	err = sender.Send(t.Context(), message)
	return <-requests, err
}

func TestBodyHasDocumentedFields(t *testing.T) {
	request, err := sendToBridge(t, http.StatusNoContent)

	require.NoError(t, err)
	assert.JSONEq(t, `{"platform": "ios", "token": "device-token", "title": "Isara", "body": "News",
		"data": {"type": "alarm", "resourceId": "42"}, "priority": "high"}`, string(request.body))
}

func TestSignatureVerifies(t *testing.T) {
	webhook, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)

	request, _ := sendToBridge(t, http.StatusOK)

	assert.NoError(t, webhook.Verify(request.body, request.header))
}

func TestStatus410ReportsTokenGone(t *testing.T) {
	_, err := sendToBridge(t, http.StatusGone)

	assert.ErrorIs(t, err, notification.ErrPushTokenGone)
}

func TestStatus503IsRetryable(t *testing.T) {
	_, err := sendToBridge(t, http.StatusServiceUnavailable)

	require.Error(t, err)
	assert.NotErrorIs(t, err, notification.ErrPermanent)
}
