// Package notification delivers SMS and push through a transactional outbox.
package notification

import (
	"context"
	"errors"
	"fmt"
)

var (
	// ErrPermanent marks a gateway error that a retry cannot fix. Every other error is retried.
	ErrPermanent = errors.New("permanent gateway error")
	// ErrPushTokenGone reports that the device token must be dropped.
	ErrPushTokenGone = fmt.Errorf("push token is no longer registered: %w", ErrPermanent)
)

// Mail is a plain-text email.
type Mail struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends email. Sign-in codes bypass the outbox, because only their hash may be stored.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}

// SMSSender hands a text to the SMS gateway. phone is in E.164 format.
type SMSSender interface {
	SendSMS(ctx context.Context, phone, text string) error
}

// PushPayload appears on the lock screen, so it carries neutral text and IDs, never a position.
type PushPayload struct {
	Title string   `json:"title"`
	Body  string   `json:"body"`
	Data  PushData `json:"data"`
}

// PushData tells the app which screen a tap opens.
type PushData struct {
	Type       string `json:"type"`
	ResourceID string `json:"resourceId"`
}

// PushMessage is a PushPayload addressed to one device.
type PushMessage struct {
	PushPayload
	Platform string `json:"platform"`
	Token    string `json:"token"`
	// Priority is "high" for alarms and "normal" otherwise.
	Priority string `json:"priority"`
}

// PushService hands a message to the push transport.
type PushService interface {
	Send(ctx context.Context, message PushMessage) error
}
