package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	deliveryTaskType  = "notification:deliver"
	workerCount       = 32
	taskCheckInterval = 50 * time.Millisecond
)

// runWorkers is the fast path for first attempts: an asynq server for one queue, fed with committed row IDs.
// Its failures are only logged, because the sweep delivers every row that it misses.
func (o *Outbox) runWorkers(ctx context.Context, queue Queue) {
	logger := o.options.Logger.With("queue", queue)
	redisOptions, err := asynq.ParseRedisURI(o.options.RedisURL)
	if err != nil {
		logger.ErrorContext(ctx, "asynq cannot parse REDIS_URL; only the sweep delivers")
		return
	}
	queueName := o.options.RedisPrefix + ":" + string(queue)
	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   leaseDuration,
		LogLevel:          asynq.FatalLevel,
		BaseContext:       func() context.Context { return context.WithoutCancel(ctx) },
	})
	if err := server.Start(asynq.HandlerFunc(o.handleDeliveryTask)); err != nil {
		logger.ErrorContext(ctx, "asynq server did not start; only the sweep delivers", "error", err)
		return
	}
	defer server.Shutdown()
	client := asynq.NewClient(redisOptions)
	defer client.Close()

	for {
		select {
		case <-ctx.Done():
			return
		case id := <-o.committedIDs[queue]:
			task := asynq.NewTask(deliveryTaskType, id[:], asynq.Queue(queueName), asynq.MaxRetry(0))
			if _, err := client.EnqueueContext(ctx, task); err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "enqueue failed; the sweep delivers the row", "notificationId", id, "error", err)
			}
		}
	}
}

func (o *Outbox) handleDeliveryTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return err
	}
	o.deliverAndLog(ctx, id)
	return nil
}
