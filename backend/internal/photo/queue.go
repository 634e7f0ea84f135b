package photo

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"isara/backend/internal/apperror"
)

const (
	maxQueueLength = 64
	// maxQueueWait and decodeTimeout together stay below the server's two-minute write timeout, which would drop the response.
	maxQueueWait = 80 * time.Second
	// collectionPixelCount is the image size from which a decode is followed by a garbage collection.
	collectionPixelCount = 4_000_000
)

var errQueueFull = apperror.New(apperror.RateLimited, "photo_queue_full",
	"decode queue exceeds maxQueueLength %d or maxQueueWait %s", maxQueueLength, maxQueueWait)

// decodeQueue bounds the memory and CPU of decoding: maxPixelCount pixels at a time, on half of the cores.
type decodeQueue struct {
	slots     *semaphore.Weighted
	pixels    *semaphore.Weighted
	minWeight int64
}

func newDecodeQueue() *decodeQueue {
	maxConcurrency := int64(max(1, runtime.GOMAXPROCS(0)/2))
	return &decodeQueue{
		slots:     semaphore.NewWeighted(maxQueueLength),
		pixels:    semaphore.NewWeighted(maxPixelCount),
		minWeight: maxPixelCount / maxConcurrency,
	}
}

// runDecode waits up to maxQueueWait for its turn, or refuses at once when the queue is full.
func (q *decodeQueue) runDecode(ctx context.Context, pixelCount int64, decode func() error) error {
	if !q.slots.TryAcquire(1) {
		return errQueueFull
	}
	defer q.slots.Release(1)
	weight := max(pixelCount, q.minWeight)
	waitCtx, cancel := context.WithTimeoutCause(ctx, maxQueueWait, errQueueFull)
	defer cancel()
	if q.pixels.Acquire(waitCtx, weight) != nil {
		return context.Cause(waitCtx)
	}
	defer q.pixels.Release(weight)
	if pixelCount >= collectionPixelCount {
		// Otherwise the next decode allocates while these buffers are still garbage, which doubles the peak.
		defer runtime.GC()
	}
	return decode()
}
