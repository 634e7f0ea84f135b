//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"isara/backend/dev/seed"
	"isara/backend/internal/api"
	"isara/backend/internal/realtime"
)

// responseLossRate is the share of successful responses that a client discards, as a mobile network would.
// A fault alone seldom falls between a commit and its response.
const responseLossRate = 0.05

// The default of 2 idle connections per host would open a connection for most requests.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 100}}

// client is one member's device behind a load balancer.
type client struct {
	seed.User
	ports         [instanceCount]string
	instanceIndex int
	// retryCount counts network errors and 5xx responses.
	retryCount atomic.Int64
}

// sendRequest repeats the request on the next instance after a network error or a 5xx, and decodes a 2xx into result.
// A 4xx is an error, because the app does not retry it.
func (c *client) sendRequest(ctx context.Context, method, path string, body, result any) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for instanceIndex := c.instanceIndex; ; instanceIndex++ {
		status, responseBody, err := c.sendAttempt(ctx, method, "http://"+c.getAddress(instanceIndex)+path, body)
		if err == nil && status < http.StatusBadRequest {
			if rand.Float64() < responseLossRate {
				continue
			}
			return json.Unmarshal(responseBody, result)
		}
		statusErr := fmt.Errorf("%s %s: status %d, expected 2xx: %s", method, path, status, responseBody)
		if err == nil && status < http.StatusInternalServerError {
			return statusErr
		}
		c.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return errors.Join(statusErr, err, ctx.Err())
		case <-time.After(pollInterval):
		}
	}
}

func (c *client) sendAttempt(ctx context.Context, method, url string, body any) (status int, responseBody []byte, err error) {
	var requestBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&requestBody).Encode(body); err != nil {
			return 0, nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, &requestBody)
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

func (c *client) sendMessage(ctx context.Context, chatID uuid.UUID, text string) (message api.ChatMessage, err error) {
	body := map[string]any{"id": uuid.New(), "text": text}
	err = c.sendRequest(ctx, http.MethodPost, "/chats/"+chatID.String()+"/messages", body, &message)
	return message, err
}

// appendNewMessages requests every message that follows the last one of messages.
func (c *client) appendNewMessages(ctx context.Context, chatID uuid.UUID, messages []api.ChatMessage) ([]api.ChatMessage, error) {
	for {
		var chat api.Chat
		path := fmt.Sprintf("/chats/%s?since=%d", chatID, getLastSequence(messages))
		if err := c.sendRequest(ctx, http.MethodGet, path, nil, &chat); err != nil || len(chat.Messages) == 0 {
			return messages, err
		}
		messages = append(messages, chat.Messages...)
	}
}

// dialSocket returns a socket that closes when ctx ends.
func (c *client) dialSocket(ctx context.Context, instanceIndex int) (*websocket.Conn, error) {
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, "bearer." + c.Token}, HandshakeTimeout: waitTimeout}
	socket, response, err := dialer.DialContext(ctx, "ws://"+c.getAddress(instanceIndex)+"/events", nil)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = socket.Close() })
	return socket, response.Body.Close()
}

func (c *client) getAddress(instanceIndex int) string {
	return "127.0.0.1:" + c.ports[instanceIndex%instanceCount]
}

// readMessageEvent skips heartbeats and events of other types.
func readMessageEvent(socket *websocket.Conn) (api.ChatMessage, error) {
	for {
		_, frame, err := socket.ReadMessage()
		var event api.Event
		if err == nil && len(frame) > 0 {
			err = json.Unmarshal(frame, &event)
		}
		if err != nil {
			return api.ChatMessage{}, err
		}
		if event.Message != nil {
			return *event.Message, nil
		}
	}
}

func getLastSequence(messages []api.ChatMessage) int64 {
	if len(messages) == 0 {
		return 0
	}
	return messages[len(messages)-1].Sequence
}
