package idcheck_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/gateway/idcheck"
	"isara/backend/internal/verification"
)

const (
	webhookSecret = "whsec_dGVzdC1zZWNyZXQ="
	reference     = "5f0c1a52-6c0e-4f0b-9d53-0c7c2f6f3a11"
	approvalBody  = `{"reference":"` + reference + `","status":"verified","occurredAt":"2027-01-15T18:00:00Z","dateOfBirth":"1965-04-03","personId":"p1"}`
)

func newClient(t *testing.T, handler http.HandlerFunc) *idcheck.Client {
	provider := httptest.NewServer(handler)
	t.Cleanup(provider.Close)
	client, err := idcheck.New(idcheck.Config{URL: provider.URL + "/sessions?key=hidden", APIKey: "api-key", WebhookSecret: webhookSecret})
	require.NoError(t, err)
	return client
}

func signBody(t *testing.T, secret, body string, signedAt time.Time) http.Header {
	webhook, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	signature, err := webhook.Sign("msg_1", signedAt, []byte(body))
	require.NoError(t, err)
	return http.Header{
		"Webhook-Id":        {"msg_1"},
		"Webhook-Timestamp": {strconv.FormatInt(signedAt.Unix(), 10)},
		"Webhook-Signature": {signature},
	}
}

func TestNewNamesInvalidVariable(t *testing.T) {
	_, err := idcheck.New(idcheck.Config{URL: "provider.test", WebhookSecret: webhookSecret})
	require.ErrorContains(t, err, "ID_CHECK_URL")

	_, err = idcheck.New(idcheck.Config{URL: "https://provider.test", WebhookSecret: "not base64"})
	require.ErrorContains(t, err, "ID_CHECK_WEBHOOK_SECRET")
}

func TestCreateSessionFollowsContract(t *testing.T) {
	client := newClient(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		assert.Equal(t, http.MethodPost, r.Method)
		assert.Equal(t, "Bearer api-key", r.Header.Get("Authorization"))
		assert.JSONEq(t, `{"reference":"`+reference+`","returnUrl":"isara://verification","locale":"de"}`, string(body))
		_, _ = io.WriteString(w, `{"id":"s1","url":"https://provider.test/s1"}`)
	})

	sessionURL, err := client.CreateSession(t.Context(), verification.SessionRequest{
		Reference: uuid.MustParse(reference), ReturnURL: "isara://verification", Locale: "de",
	})

	require.NoError(t, err)
	assert.Equal(t, "https://provider.test/s1", sessionURL)
}

func TestCreateSessionRefusesUnusableResponse(t *testing.T) {
	responses := map[string]struct {
		status int
		body   string
	}{
		"error status":   {http.StatusServiceUnavailable, `{"url":"https://provider.test/s1"}`},
		"HTML body":      {http.StatusOK, `<html>`},
		"missing URL":    {http.StatusOK, `{"id":"s1"}`},
		"non-HTTP URL":   {http.StatusOK, `{"url":"tel:112"}`},
		"oversized body": {http.StatusOK, `{"url":"https://provider.test/` + strings.Repeat("a", 64<<10) + `"}`},
	}
	for name, response := range responses {
		client := newClient(t, func(w http.ResponseWriter, _ *http.Request) {
			w.WriteHeader(response.status)
			_, _ = io.WriteString(w, response.body)
		})

		_, err := client.CreateSession(t.Context(), verification.SessionRequest{})

		assert.Error(t, err, name)
	}
}

func TestTransportErrorOmitsProviderURL(t *testing.T) {
	client := newClient(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := client.CreateSession(t.Context(), verification.SessionRequest{})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hidden")
}

func TestParseCallbackDecodesSignedResult(t *testing.T) {
	result, err := newClient(t, nil).ParseCallback(signBody(t, webhookSecret, approvalBody, time.Now()), []byte(approvalBody))

	require.NoError(t, err)
	assert.Equal(t, verification.Result{
		Reference:   uuid.MustParse(reference),
		Status:      api.IDStatusVerified,
		OccurredAt:  time.Date(2027, time.January, 15, 18, 0, 0, 0, time.UTC),
		DateOfBirth: new(time.Date(1965, time.April, 3, 0, 0, 0, 0, time.UTC)),
		PersonID:    "p1",
	}, result)
}

func TestParseCallbackRefusesInvalidSignature(t *testing.T) {
	client := newClient(t, nil)
	headers := map[string]http.Header{
		"unsigned":          {},
		"other secret":      signBody(t, "b3RoZXI=", approvalBody, time.Now()),
		"other body":        signBody(t, webhookSecret, approvalBody+" ", time.Now()),
		"expired timestamp": signBody(t, webhookSecret, approvalBody, time.Now().Add(-6*time.Minute)),
	}
	for name, header := range headers {
		_, err := client.ParseCallback(header, []byte(approvalBody))

		assert.True(t, apperror.HasKind(err, apperror.Unauthenticated), name)
	}
}

func TestParseCallbackRefusesMalformedResult(t *testing.T) {
	client := newClient(t, nil)
	replacements := [][2]string{
		{`"verified"`, `"approved"`},
		{`"reference"`, `"id"`},
		{`"occurredAt"`, `"time"`},
		{`"dateOfBirth"`, `"birthday"`},
		{`1965-04-03`, `03.04.1965`},
		{`1965-04-03`, `2065-04-03`},
		{`}`, ``},
	}
	for _, replacement := range replacements {
		body := strings.Replace(approvalBody, replacement[0], replacement[1], 1)

		_, err := client.ParseCallback(signBody(t, webhookSecret, body, time.Now()), []byte(body))

		assert.True(t, apperror.HasKind(err, apperror.Invalid), body)
	}
}
