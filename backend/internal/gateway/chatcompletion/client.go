// Package chatcompletion implements companion.Model on the streaming chat completions protocol
// that llama.cpp, Ollama and vLLM serve.
package chatcompletion

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"isara/backend/internal/companion"
	"isara/backend/internal/config"
)

const (
	completionsPath = "/v1/chat/completions"
	maxReplyTokens  = 400
	// stallTimeout limits the wait for the response and for each later frame.
	stallTimeout = 12 * time.Second
)

var errStalled = fmt.Errorf("AI service sent no frame within stallTimeout %s", stallTimeout)

// Config holds the adapter's environment variables.
type Config struct {
	// URL is the address of the service, with or without /v1 or /v1/chat/completions.
	URL    string `env:"COMPANION_API_URL"`
	APIKey string `env:"COMPANION_API_KEY"`
	// Model is required by Ollama, and by any service that hosts several models.
	Model string `env:"COMPANION_MODEL"`
}

// Client calls one AI service.
type Client struct {
	settings Config
	clock    clockwork.Clock
}

type completionRequest struct {
	Model     string              `json:"model,omitempty"`
	Messages  []companion.Message `json:"messages"`
	Stream    bool                `json:"stream"`
	MaxTokens int                 `json:"max_tokens"`
}

// New validates settings and returns a Client.
func New(settings Config, clock clockwork.Clock) (*Client, error) {
	if err := config.ValidateHTTPURL("COMPANION_API_URL", settings.URL); err != nil {
		return nil, err
	}
	for _, suffix := range []string{"/", "/chat/completions", "/v1"} {
		settings.URL = strings.TrimSuffix(settings.URL, suffix)
	}
	settings.URL += completionsPath
	return &Client{settings: settings, clock: clock}, nil
}

// StreamReply implements companion.Model.
func (c *Client) StreamReply(ctx context.Context, messages []companion.Message, writeText func(text string) error) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	stallTimer := c.clock.AfterFunc(stallTimeout, func() { cancel(errStalled) })
	defer stallTimer.Stop()

	response, err := c.sendRequest(ctx, messages)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := checkStatus(response.StatusCode); err != nil {
		return err
	}
	return readReply(response.Body, func() { stallTimer.Reset(stallTimeout) }, writeText)
}

func (c *Client) sendRequest(ctx context.Context, messages []companion.Message) (*http.Response, error) {
	body, err := json.Marshal(completionRequest{Model: c.settings.Model, Messages: messages, Stream: true, MaxTokens: maxReplyTokens})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.settings.URL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept", "text/event-stream")
	if c.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}
	response, err := http.DefaultClient.Do(request)
	// url.Error quotes the URL, which may hold credentials.
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return nil, fmt.Errorf("request to AI service: %w", urlError.Err)
	}
	return response, err
}

// checkStatus ignores the response body, which can quote the conversation.
func checkStatus(status int) error {
	switch {
	case status == http.StatusOK:
		return nil
	case status >= http.StatusInternalServerError, status == http.StatusTooManyRequests, status == http.StatusRequestTimeout:
		return fmt.Errorf("AI service returned status %d", status)
	default:
		return fmt.Errorf("%w: status %d", companion.ErrModelMisconfigured, status)
	}
}
