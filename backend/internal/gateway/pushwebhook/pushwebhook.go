// Package pushwebhook posts push messages to the operator's bridge, signed according to Standard Webhooks.
package pushwebhook

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"isara/backend/internal/config"
	"isara/backend/internal/notification"
)

// Config is read from the environment. An empty URL turns push off.
type Config struct {
	URL    string `env:"PUSH_WEBHOOK_URL"`
	Secret string `env:"PUSH_WEBHOOK_SECRET"`
}

// Sender implements notification.PushService. The caller's context bounds each call.
type Sender struct {
	url     string
	webhook *standardwebhooks.Webhook
}

// NewSender validates the settings.
func NewSender(settings Config) (*Sender, error) {
	webhook, err := standardwebhooks.NewWebhook(settings.Secret)
	if err != nil || settings.Secret == "" {
		return nil, errors.New(`PUSH_WEBHOOK_SECRET must be "whsec_" followed by a base64 key`)
	}
	return &Sender{url: settings.URL, webhook: webhook}, config.ValidateHTTPURL("PUSH_WEBHOOK_URL", settings.URL)
}

// Send returns notification.ErrPushTokenGone when the bridge answers 410.
func (s *Sender) Send(ctx context.Context, message notification.PushMessage) error {
	request, err := s.newSignedRequest(ctx, message)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// url.Error prints the URL, which may hold a credential.
		err = urlError.Err
	}
	if err != nil {
		return fmt.Errorf("push webhook request: %w", err)
	}
	defer response.Body.Close()

	switch status := response.StatusCode; {
	case status >= 200 && status < 300:
		return nil
	case status == http.StatusGone:
		return notification.ErrPushTokenGone
	case status >= 500 || status == http.StatusRequestTimeout || status == http.StatusTooManyRequests:
		return fmt.Errorf("push webhook status %d", status)
	default:
		return fmt.Errorf("push webhook status %d: %w", status, notification.ErrPermanent)
	}
}

func (s *Sender) newSignedRequest(ctx context.Context, message notification.PushMessage) (*http.Request, error) {
	body, err := json.Marshal(message)
	if err != nil {
		return nil, err
	}
	// The receiver checks the timestamp against its wall clock.
	messageID, timestamp := uuid.NewString(), time.Now()
	signature, err := s.webhook.Sign(messageID, timestamp, body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.url, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(standardwebhooks.HeaderWebhookID, messageID)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(timestamp.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}
