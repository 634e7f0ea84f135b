// Package idcheck is the adapter for an ID provider that speaks the contract in docs/accounts.md.
package idcheck

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"isara/backend/internal/config"
	"isara/backend/internal/verification"
)

const (
	// requestTimeout is below the app's 10 s, so the member sees the refusal instead of a timeout.
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 64 << 10
)

// Config is read from the environment.
type Config struct {
	URL           string `env:"ID_CHECK_URL,notEmpty"`
	APIKey        string `env:"ID_CHECK_API_KEY,notEmpty"`
	WebhookSecret string `env:"ID_CHECK_WEBHOOK_SECRET,notEmpty"`
}

// Client implements verification.Provider.
type Client struct {
	settings   Config
	webhook    *standardwebhooks.Webhook
	httpClient *http.Client
}

// New validates settings and returns a Client.
func New(settings Config) (*Client, error) {
	if err := config.ValidateHTTPURL("ID_CHECK_URL", settings.URL); err != nil {
		return nil, err
	}
	webhook, err := standardwebhooks.NewWebhook(settings.WebhookSecret)
	if err != nil {
		return nil, errors.New("ID_CHECK_WEBHOOK_SECRET must be base64, optionally with the prefix whsec_")
	}
	return &Client{settings: settings, webhook: webhook, httpClient: &http.Client{Timeout: requestTimeout}}, nil
}

// CreateSession implements verification.Provider.
func (c *Client) CreateSession(ctx context.Context, session verification.SessionRequest) (string, error) {
	body, err := json.Marshal(session)
	if err != nil {
		return "", err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.settings.URL, bytes.NewReader(body))
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	response, err := c.httpClient.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err // url.Error quotes ID_CHECK_URL, which may hold credentials.
	}
	if err != nil {
		return "", fmt.Errorf("create ID check session: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return "", fmt.Errorf("create ID check session: status %d", response.StatusCode)
	}
	var created struct {
		URL string `json:"url"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&created); err != nil {
		return "", fmt.Errorf("decode ID check session: %w", err)
	}
	if err := config.ValidateHTTPURL("url of the ID check session", created.URL); err != nil {
		return "", err
	}
	return created.URL, nil
}
