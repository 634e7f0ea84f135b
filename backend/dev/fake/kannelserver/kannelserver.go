// Package kannelserver serves Kannel's sendsms interface on loopback.
package kannelserver

import (
	"context"
	"net/http"
	"net/http/httptest"
)

// SMS is one sendsms request.
type SMS struct {
	Phone string
	Text  string
}

// Start returns a server whose URL is a value for KANNEL_URL. It accepts an SMS once handleSMS, which runs
// concurrently, returns nil, and answers 503 otherwise. ctx ends when the sender gives up.
func Start(handleSMS func(ctx context.Context, sms SMS) error) *httptest.Server {
	return httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		query := request.URL.Query()
		if err := handleSMS(request.Context(), SMS{Phone: query.Get("to"), Text: query.Get("text")}); err != nil {
			http.Error(writer, "Sending failed.", http.StatusServiceUnavailable)
			return
		}
		writer.WriteHeader(http.StatusAccepted)
	}))
}
