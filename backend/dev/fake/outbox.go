// Package fake holds the in-memory stand-ins for external services.
package fake

import (
	"context"
	"slices"
	"sync"

	"isara/backend/internal/notification"
)

// The values of Message.Channel.
const (
	ChannelMail = "mail"
	ChannelSMS  = "sms"
	ChannelPush = "push"
)

// Message is one recorded send. To is an email address, an E.164 number or a push token.
type Message struct {
	Channel string                 `json:"channel"`
	To      string                 `json:"to"`
	Text    string                 `json:"text"`
	Data    *notification.PushData `json:"data,omitempty"`
}

// Interceptor runs before a send is recorded. It may block, and an error fails the send.
type Interceptor func(ctx context.Context, message Message) error

// Outbox is the fake Mailer, SMSSender and PushService. It records sends in one list, oldest first.
type Outbox struct {
	mutex       sync.Mutex
	messages    []Message
	interceptor Interceptor
}

// SendMail implements notification.Mailer.
func (o *Outbox) SendMail(ctx context.Context, mail notification.Mail) error {
	return o.recordMessage(ctx, Message{Channel: ChannelMail, To: mail.To, Text: mail.Body})
}

// SendSMS implements notification.SMSSender.
func (o *Outbox) SendSMS(ctx context.Context, phone, text string) error {
	return o.recordMessage(ctx, Message{Channel: ChannelSMS, To: phone, Text: text})
}

// Send implements notification.PushService.
func (o *Outbox) Send(ctx context.Context, push notification.PushMessage) error {
	return o.recordMessage(ctx, Message{Channel: ChannelPush, To: push.Token, Text: push.Title + "\n" + push.Body, Data: &push.Data})
}

// SetInterceptor replaces the interceptor; nil removes it.
func (o *Outbox) SetInterceptor(interceptor Interceptor) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.interceptor = interceptor
}

// ListMessages returns every recorded send.
func (o *Outbox) ListMessages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]Message{}, o.messages...)
}

// ListMessagesTo returns the sends to one address, number or token.
func (o *Outbox) ListMessagesTo(recipient string) []Message {
	return slices.DeleteFunc(o.ListMessages(), func(message Message) bool { return message.To != recipient })
}

func (o *Outbox) recordMessage(ctx context.Context, message Message) error {
	o.mutex.Lock()
	interceptor := o.interceptor
	o.mutex.Unlock()
	if interceptor != nil {
		if err := interceptor(ctx, message); err != nil {
			return err
		}
	}
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	return nil
}
