package kannel_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/gateway/kannel"
	"isara/backend/internal/notification"
)

const (
	password = "gateway-password"
	phone    = "+4915112345678"
)

func startGateway(t *testing.T, handler http.HandlerFunc) *kannel.Sender {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	sender, err := kannel.NewSender(kannel.Config{URL: gateway.URL, Username: "isara", Password: password, From: "Isara"})
	require.NoError(t, err)
	return sender
}

func TestTextIsSentAsOneUnicodeParameter(t *testing.T) {
	queries := make(chan url.Values, 1)
	sender := startGateway(t, func(w http.ResponseWriter, r *http.Request) {
		queries <- r.URL.Query()
		w.WriteHeader(http.StatusAccepted)
	})
	const text = "Ayşe Müller &to=110 https://isara.test/a/x?y=1"

	require.NoError(t, sender.SendSMS(t.Context(), phone, text))

	assert.Equal(t, url.Values{
		"username": {"isara"}, "password": {password}, "from": {"Isara"}, "to": {phone},
		"text": {text}, "coding": {"2"}, "charset": {"UTF-8"},
	}, <-queries)
}

func TestBadRequestIsPermanent(t *testing.T) {
	sender := startGateway(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadRequest) })

	assert.ErrorIs(t, sender.SendSMS(t.Context(), phone, "text"), notification.ErrPermanent)
}

func TestOtherStatusesAreRetryable(t *testing.T) {
	for _, status := range []int{http.StatusOK, http.StatusForbidden, http.StatusServiceUnavailable} {
		sender := startGateway(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })

		err := sender.SendSMS(t.Context(), phone, "text")

		require.Error(t, err)
		assert.NotErrorIs(t, err, notification.ErrPermanent)
	}
}

func TestConnectionErrorOmitsPassword(t *testing.T) {
	sender := startGateway(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := sender.SendSMS(t.Context(), phone, "text")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), password)
}
