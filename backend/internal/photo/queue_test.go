package photo

import (
	"context"
	"runtime"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"
)

// startBlockedDecodes starts decodes that end with the test, and returns how many are running.
func startBlockedDecodes(t *testing.T, queue *decodeQueue, decodeCount int, pixelCount int64) int {
	var runningCount atomic.Int32
	for range decodeCount {
		go func() {
			_ = queue.runDecode(t.Context(), pixelCount, func() error {
				runningCount.Add(1)
				<-t.Context().Done()
				return nil
			})
		}()
	}
	synctest.Wait()
	return int(runningCount.Load())
}

func TestLargestImagesDecodeOneAtATime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, 1, startBlockedDecodes(t, newDecodeQueue(), 3, maxPixelCount))
	})
}

func TestSmallImagesUseHalfOfTheCores(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		expectedCount := min(maxQueueLength, max(1, runtime.GOMAXPROCS(0)/2))
		require.Equal(t, expectedCount, startBlockedDecodes(t, newDecodeQueue(), maxQueueLength, 1))
	})
}

func TestFullQueueRefusesWithoutWaiting(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newDecodeQueue()
		startBlockedDecodes(t, queue, maxQueueLength, 1)

		require.ErrorIs(t, queue.runDecode(context.Background(), 1, func() error { return nil }), errQueueFull)
	})
}

func TestDecodeIsRefusedAfterMaxQueueWait(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newDecodeQueue()
		startBlockedDecodes(t, queue, 1, maxPixelCount)

		require.ErrorIs(t, queue.runDecode(context.Background(), 1, func() error { return nil }), errQueueFull)
	})
}
