//go:build faults

package faults_test

import (
	"os/exec"
	"syscall"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"
)

func init() {
	// go-redis would print every failed dial while Redis starts.
	logging.Disable()
}

// redisServer is a Redis without persistence, so it is empty after each start.
type redisServer struct {
	port      string
	directory string
	client    *redis.Client
	process   *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	port := findFreePort(t)
	r := &redisServer{port: port, directory: t.TempDir(), client: redis.NewClient(&redis.Options{Addr: "127.0.0.1:" + port})}
	t.Cleanup(func() {
		r.kill()
		require.NoError(t, r.client.Close())
	})
	r.start(t)
	return r
}

func (r *redisServer) start(t *testing.T) {
	process := exec.Command("redis-server", "--bind", "127.0.0.1", "--port", r.port, "--dir", r.directory, "--save", "")
	require.NoError(t, process.Start())
	r.process = process
	waitUntil(t, "Redis answered PING", func() bool { return r.client.Ping(t.Context()).Err() == nil })
}

func (r *redisServer) kill() {
	if r.process != nil {
		_ = r.process.Process.Kill() // Fails only for a process that has exited.
		_ = r.process.Wait()
	}
}

func (r *redisServer) flush(t *testing.T) {
	require.NoError(t, r.client.FlushAll(t.Context()).Err())
}

// suspend leaves the connections open and unanswered.
func (r *redisServer) suspend(t *testing.T) {
	require.NoError(t, r.process.Process.Signal(syscall.SIGSTOP))
}

func (r *redisServer) resume(t *testing.T) {
	require.NoError(t, r.process.Process.Signal(syscall.SIGCONT))
}
