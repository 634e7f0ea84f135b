//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
)

// chatPollInterval is the app's interval for an open chat.
const chatPollInterval = 5 * time.Second

// followChat builds what an open chat displays until it has messageCount messages. Like the app, it appends
// the event with the next sequence, and catches up over HTTP after a gap and on every poll.
func (c *client) followChat(ctx context.Context, chatID uuid.UUID, messageCount int) (messages []api.ChatMessage, err error) {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	events := make(chan api.ChatMessage, messageCount)
	go c.forwardMessageEvents(ctx, events)
	hasEvent := map[uuid.UUID]bool{}
	polls := time.Tick(chatPollInterval)
	for err == nil && len(messages) < messageCount {
		select {
		case message := <-events:
			switch expectedSequence := getLastSequence(messages) + 1; {
			case hasEvent[message.ID]:
				err = fmt.Errorf("message %s arrived twice as an event", message.ID)
			case message.Sequence == expectedSequence:
				messages = append(messages, message)
			case message.Sequence > expectedSequence:
				messages, err = c.appendNewMessages(ctx, chatID, messages)
			}
			hasEvent[message.ID] = true
		case <-polls:
			messages, err = c.appendNewMessages(ctx, chatID, messages)
		case <-ctx.Done():
			err = fmt.Errorf("chat %s displays %d messages, expected %d: %w", chatID, len(messages), messageCount, ctx.Err())
		}
	}
	return messages, err
}

// forwardMessageEvents reconnects to the next instance whenever its socket closes, until ctx ends.
func (c *client) forwardMessageEvents(ctx context.Context, events chan<- api.ChatMessage) {
	ticks := time.Tick(pollInterval)
	for instanceIndex := c.instanceIndex; ctx.Err() == nil; instanceIndex++ {
		socket, err := c.dialSocket(ctx, instanceIndex)
		for err == nil {
			var message api.ChatMessage
			if message, err = readMessageEvent(socket); err == nil {
				select {
				case events <- message:
				case <-ctx.Done():
				}
			}
		}
		<-ticks
	}
}
