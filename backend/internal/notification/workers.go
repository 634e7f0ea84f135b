package notification

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	deliveryTaskType  = "notification:deliver"
	workerCount       = 32
	taskCheckInterval = 50 * time.Millisecond
	// maxTaskRowCount bounds the attempts in flight at workerCount times this value.
	maxTaskRowCount = 16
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
	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{o.getQueueName(queue): 1},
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
			if err := o.enqueueTask(ctx, client, queue, id); err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "enqueue failed; the sweep delivers the rows", "error", err)
			}
		}
	}
}

func (o *Outbox) getQueueName(queue Queue) string {
	return o.options.RedisPrefix + ":" + string(queue)
}

// enqueueTask puts firstID and the IDs that wait behind it into one task. asynq enqueues and dequeues
// one task per round trip, so a task for each row falls behind on a saturated server.
func (o *Outbox) enqueueTask(ctx context.Context, client *asynq.Client, queue Queue, firstID uuid.UUID) error {
	ids := []uuid.UUID{firstID}
	for range min(len(o.committedIDs[queue]), maxTaskRowCount-1) {
		ids = append(ids, <-o.committedIDs[queue])
	}
	payload, err := json.Marshal(ids)
	if err != nil {
		return err
	}
	_, err = client.EnqueueContext(ctx, asynq.NewTask(deliveryTaskType, payload), asynq.Queue(o.getQueueName(queue)), asynq.MaxRetry(0))
	return err
}

func (o *Outbox) handleDeliveryTask(ctx context.Context, task *asynq.Task) error {
	var ids []uuid.UUID
	if err := json.Unmarshal(task.Payload(), &ids); err != nil {
		return err
	}
	var attempts sync.WaitGroup
	for _, id := range ids {
		attempts.Go(func() { o.deliverAndLog(ctx, id) })
	}
	attempts.Wait()
	return nil
}
