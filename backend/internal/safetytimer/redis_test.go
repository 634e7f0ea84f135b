package safetytimer_test

import (
	"context"
	"net"
	"os/exec"
	"strconv"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// startRedis returns the client of a Redis server that only this test uses, and may therefore flush.
func startRedis(t *testing.T) *redis.Client {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(t, listener.Close())

	// t.Context ends before the cleanups, while the workers still need Redis.
	processCtx, stopProcess := context.WithCancel(context.Background())
	process := exec.CommandContext(processCtx, "redis-server", "--bind", "127.0.0.1", "--port", strconv.Itoa(address.Port), "--save", "")
	process.Dir = t.TempDir()
	t.Cleanup(func() {
		stopProcess()
		_ = process.Wait()
	})
	require.NoError(t, process.Start())
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address.String())
		return err == nil && connection.Close() == nil
	}, waitTimeout, pollInterval)

	client := redis.NewClient(&redis.Options{Addr: address.String()})
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return client
}

func TestTimerFiresAfterRedisLosesItsData(t *testing.T) {
	redisClient := startRedis(t)
	f := startArmedFixture(t, testserver.WithVariable("REDIS_URL", "redis://"+redisClient.Options().Addr))
	f.StartBackgroundWork()
	require.Eventually(t, func() bool { return redisClient.DBSize(t.Context()).Val() > 0 }, waitTimeout, pollInterval)

	require.NoError(t, redisClient.FlushAll(t.Context()).Err())
	f.FakeClock.Advance(timerDuration)

	require.Eventually(t, func() bool { return len(f.Fakes.Outbox.ListMessagesTo(testserver.FixtureFriendPhone)) > 0 }, waitTimeout, pollInterval)
	f.requireOneAlarm(t)
}
