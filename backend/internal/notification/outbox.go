package notification

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

// Queue names a set of workers, a sweep and a retry schedule.
type Queue string

// The queues share no workers or connections, so a slow default delivery cannot delay an alarm.
const (
	AlarmQueue   Queue = "alarm"
	DefaultQueue Queue = "default"
)

// The values of notifications.status.
const (
	StatusPending   = "pending"
	StatusAccepted  = "accepted"
	StatusFailed    = "failed"
	StatusCancelled = "cancelled"
)

const (
	channelSMS  = "sms"
	channelPush = "push"
	// maxDeliveryAge ends the retries of a notification.
	maxDeliveryAge = 24 * time.Hour
)

// SMS is a text sent on behalf of a member.
type SMS struct {
	Queue    Queue
	SenderID uuid.UUID
	Phone    string
	Text     string
	// IsRealAlarm selects the alarm quota, which no other message consumes.
	IsRealAlarm bool
	// IsQuotaExempt skips the quotas. It is for the follow-up to an SMS that passed them.
	IsQuotaExempt bool
	// Delay postpones the first attempt.
	Delay time.Duration
}

// Push is a message to every registered device of a member.
type Push struct {
	Queue       Queue
	RecipientID uuid.UUID
	Payload     PushPayload
	// FallbackID names a delayed notification that becomes due as soon as an attempt at this push fails.
	FallbackID *uuid.UUID
}

type smsPayload struct {
	Phone string `json:"phone"`
	Text  string `json:"text"`
}

// Options configures NewOutbox.
type Options struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Limiter   *ratelimit.Limiter
	SMSSender SMSSender
	// PushService is nil when no transport is configured; every push then fails at once.
	PushService PushService
	RedisURL    string
	RedisPrefix string
	// SessionIdleTimeout is the time after its last use at which a session stops receiving pushes.
	SessionIdleTimeout time.Duration
}

// Outbox stores notifications in the transaction that causes them and delivers them at least once.
type Outbox struct {
	options Options
	// committedIDs passes new rows to the goroutines that enqueue them, so no request waits on Redis.
	committedIDs map[Queue]chan uuid.UUID
}

// NewOutbox returns an Outbox. Nothing is delivered until Run or DeliverDue is called.
func NewOutbox(options Options) *Outbox {
	const bufferSize = 1024
	return &Outbox{options: options, committedIDs: map[Queue]chan uuid.UUID{
		AlarmQueue:   make(chan uuid.UUID, bufferSize),
		DefaultQueue: make(chan uuid.UUID, bufferSize),
	}}
}

// AddSMS stores an SMS and returns its ID. Past a daily quota the row is stored as failed, without an error.
// It locks the counter of sms.Phone, so a transaction with several recipients must add them in the order of their numbers.
func (o *Outbox) AddSMS(ctx context.Context, tx *database.Tx, sms SMS) (uuid.UUID, error) {
	row := o.newRow(sms.Queue, channelSMS, sms.SenderID)
	row.NextAttemptAt = row.NextAttemptAt.Add(sms.Delay)
	isWithinQuota, err := o.consumeSMSQuota(ctx, tx, sms)
	if err != nil {
		return uuid.Nil, err
	}
	if !isWithinQuota {
		row.Status, row.CompletedAt = StatusFailed, &row.CreatedAt
		return row.ID, tx.CreateNotification(ctx, row)
	}
	return row.ID, o.insertPendingRow(ctx, tx, row, smsPayload{Phone: sms.Phone, Text: sms.Text})
}

// AddPush stores a push and returns its ID. It fails on delivery if the member has no registered device.
func (o *Outbox) AddPush(ctx context.Context, tx *database.Tx, push Push) (uuid.UUID, error) {
	row := o.newRow(push.Queue, channelPush, push.RecipientID)
	row.FallbackID = push.FallbackID
	return row.ID, o.insertPendingRow(ctx, tx, row, push.Payload)
}

// Cancel stops the delivery of those notifications that are still pending.
func (o *Outbox) Cancel(ctx context.Context, tx *database.Tx, ids []uuid.UUID) error {
	return tx.CancelNotifications(ctx, database.CancelNotificationsParams{Ids: ids, Now: o.options.Clock.Now()})
}

func (o *Outbox) newRow(queue Queue, channel string, userID uuid.UUID) database.CreateNotificationParams {
	now := o.options.Clock.Now()
	return database.CreateNotificationParams{
		ID:            uuid.New(),
		Queue:         string(queue),
		Channel:       channel,
		UserID:        userID,
		Status:        StatusPending,
		NextAttemptAt: now,
		ExpiresAt:     now.Add(maxDeliveryAge),
		CreatedAt:     now,
	}
}

func (o *Outbox) insertPendingRow(ctx context.Context, tx *database.Tx, row database.CreateNotificationParams, payload any) error {
	var err error
	if row.Payload, err = json.Marshal(payload); err != nil {
		return err
	}
	tx.AfterCommit(func() { o.requestDelivery(Queue(row.Queue), row.ID) })
	return tx.CreateNotification(ctx, row)
}

// requestDelivery never blocks. When the buffer is full, the sweep delivers the row.
func (o *Outbox) requestDelivery(queue Queue, id uuid.UUID) {
	select {
	case o.committedIDs[queue] <- id:
	default:
	}
}
