// Package companion streams Mona's replies.
package companion

import (
	"context"
	"errors"
)

// ErrModelMisconfigured marks a permanent failure, such as a wrong API key. Any other model error is retryable.
var ErrModelMisconfigured = errors.New("AI service refused the request permanently")

// Role is the author of a Message.
type Role string

// The roles.
const (
	RoleSystem    Role = "system"
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

// Message is one entry of a model's input.
type Message struct {
	Role    Role   `json:"role"`
	Content string `json:"content"`
}

// Model is the AI service.
type Model interface {
	// StreamReply passes each part of the reply to writeText, and returns nil only for a complete reply.
	// It stops when ctx ends or writeText fails. Its errors are logged, so they hold no message text.
	StreamReply(ctx context.Context, messages []Message, writeText func(text string) error) error
}
