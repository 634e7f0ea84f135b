package notification

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"isara/backend/internal/database"
)

const (
	sweepInterval = time.Second
	// maxSweepConcurrency bounds one queue's sweep attempts in flight, most of which wait on a gateway.
	maxSweepConcurrency = 256
)

// Run delivers notifications until ctx ends, then waits for the attempts in flight.
func (o *Outbox) Run(ctx context.Context) {
	var group sync.WaitGroup
	for _, queue := range []Queue{AlarmQueue, DefaultQueue} {
		queueCtx := withQueuePool(ctx, queue)
		group.Go(func() { o.runSweep(queueCtx, queue) })
		group.Go(func() { o.runWorkers(queueCtx, queue) })
	}
	group.Wait()
}

// DeliverDue attempts every due notification, including fallbacks that become due, and waits for the results.
func (o *Outbox) DeliverDue(ctx context.Context) error {
	for _, queue := range []Queue{AlarmQueue, DefaultQueue} {
		for {
			ids, err := o.listDueIDs(ctx, queue)
			if err != nil {
				return err
			}
			if len(ids) == 0 {
				break
			}
			var attempts errgroup.Group
			for _, id := range ids {
				attempts.Go(func() error { return o.DeliverNotification(ctx, id) })
			}
			if err := attempts.Wait(); err != nil {
				return err
			}
		}
	}
	return nil
}

// runSweep delivers retries, delayed rows and whatever Redis lost. A tick does not wait for
// earlier attempts, so one hanging send delays no other row.
func (o *Outbox) runSweep(ctx context.Context, queue Queue) {
	var attempts errgroup.Group
	attempts.SetLimit(maxSweepConcurrency)
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			_ = attempts.Wait() // Each attempt logs its own error.
			return
		case <-ticker.C:
		}
		ids, err := o.listDueIDs(ctx, queue)
		if err != nil && ctx.Err() == nil {
			o.options.Logger.ErrorContext(ctx, "notification sweep failed", "queue", queue, "error", err)
		}
		for _, id := range ids {
			attempts.Go(func() error {
				o.deliverAndLog(ctx, id)
				return nil
			})
		}
	}
}

func (o *Outbox) deliverAndLog(ctx context.Context, id uuid.UUID) {
	if err := o.DeliverNotification(ctx, id); err != nil {
		o.options.Logger.ErrorContext(ctx, "notification delivery failed", "notificationId", id, "error", err)
	}
}

func (o *Outbox) listDueIDs(ctx context.Context, queue Queue) ([]uuid.UUID, error) {
	return o.options.DB.ListDueNotificationIDs(ctx, database.ListDueNotificationIDsParams{
		Queue: string(queue), Now: o.options.Clock.Now(), RowLimit: maxSweepConcurrency,
	})
}

func withQueuePool(ctx context.Context, queue Queue) context.Context {
	if queue == AlarmQueue {
		return database.WithAlarmPool(ctx)
	}
	return ctx
}

// MeasureLag returns how long the oldest due notification of a queue has waited.
func (o *Outbox) MeasureLag(ctx context.Context, queue Queue) (time.Duration, error) {
	now := o.options.Clock.Now()
	oldest, err := o.options.DB.GetOldestDueNotificationTime(withQueuePool(ctx, queue), database.GetOldestDueNotificationTimeParams{
		Queue: string(queue), Now: now,
	})
	return now.Sub(oldest), err
}

// DeleteCompleted removes the finished pushes whose status nothing reads.
func (o *Outbox) DeleteCompleted(ctx context.Context) error {
	return o.options.DB.DeleteCompletedNotifications(ctx, o.options.Clock.Now().Add(-maxDeliveryAge))
}
