// Package testserver starts the real server for a Go test, on its own database and with a frozen clock.
package testserver

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/devdatabase"
	"isara/backend/dev/devserver"
	"isara/backend/dev/seed"
)

// StartTime is the initial time of every test clock: a Friday, 19:00 in Munich.
var StartTime = time.Date(2027, time.January, 15, 18, 0, 0, 0, time.UTC)

func init() {
	// go-redis would print every failed dial of the tests that run without Redis.
	logging.Disable()
}

// Server is a running server. It delivers nothing until RunDueWork, AdvanceClock or StartBackgroundWork.
type Server struct {
	*devserver.Server
	URL       string
	FakeClock *clockwork.FakeClock
	// Anonymous sends requests without a session.
	Anonymous *Client

	t           testing.TB
	environment map[string]string
	logs        *logBuffer
}

// Option changes the settings of a Server before it starts.
type Option func(options *devserver.Options)

// WithVariable sets one environment variable of the server.
func WithVariable(name, value string) Option {
	return func(options *devserver.Options) { options.Environment[name] = value }
}

// Start returns a Server that stops when the test ends. The test fails without PostgreSQL.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	environment := devserver.BuildEnvironment(os.Environ())
	databaseURL, err := devdatabase.CreateTemporary(t.Context(), environment["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	maps.Copy(environment, map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_POOL_SIZE":       "4",
		"DATABASE_ALARM_POOL_SIZE": "2",
		"REDIS_PREFIX":             "isara-test-" + rand.Text(),
		"PHOTO_DIRECTORY":          t.TempDir(),
	})
	return startInstance(t, environment, clockwork.NewFakeClockAt(StartTime), options)
}

// StartSecondInstance starts a server with the same database, Redis prefix, photos and clock, and with its own fakes.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	return startInstance(s.t, maps.Clone(s.environment), s.FakeClock, options)
}

func startInstance(t testing.TB, environment map[string]string, clock *clockwork.FakeClock, options []Option) *Server {
	httpServer := httptest.NewUnstartedServer(nil)
	serverURL := "http://" + httpServer.Listener.Addr().String()
	environment["PUBLIC_URL"] = serverURL
	logs := &logBuffer{}
	serverOptions := devserver.Options{Environment: environment, Clock: clock, Logger: slog.New(slog.NewTextHandler(logs, nil))}
	for _, applyOption := range options {
		applyOption(&serverOptions)
	}
	devServer, err := devserver.New(t.Context(), serverOptions)
	require.NoError(t, err)
	httpServer.Config.Handler = devServer.Router
	httpServer.Start()

	server := &Server{Server: devServer, URL: serverURL, FakeClock: clock, t: t, environment: environment, logs: logs}
	server.Anonymous = server.NewClient(seed.User{})
	t.Cleanup(func() {
		httpServer.Close()
		devServer.Close()
		if t.Failed() {
			t.Log("server log:\n" + server.ReadLogs())
		}
	})
	return server
}

// StartBackgroundWork runs the workers, sweeps, hub and jobs as production does, until the test ends.
func (s *Server) StartBackgroundWork() {
	var group sync.WaitGroup
	group.Go(func() { s.RunBackgroundWork(s.t.Context()) })
	s.t.Cleanup(group.Wait)
}

// RunDueWork runs every job and delivers the due notifications.
func (s *Server) RunDueWork() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunDueWork(s.t.Context()))
}

// AdvanceClock moves the clock and runs what is then due.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.FakeClock.Advance(duration)
	s.RunDueWork()
}

// CreateUser creates a member and returns a client with her session.
func (s *Server) CreateUser(options seed.UserOptions) *Client {
	s.t.Helper()
	user, err := seed.CreateUser(s.t.Context(), s.App, options)
	require.NoError(s.t, err)
	return s.NewClient(user)
}

// CreateVerifiedUser creates a verified member with an approved profile.
func (s *Server) CreateVerifiedUser(displayName string) *Client {
	s.t.Helper()
	return s.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{DisplayName: displayName}})
}

// CreateConnection connects two members and returns the ID of the connection and its chat.
func (s *Server) CreateConnection(first, second *Client) uuid.UUID {
	s.t.Helper()
	id, err := seed.CreateConnection(s.t.Context(), s.App, first.ID, second.ID)
	require.NoError(s.t, err)
	return id
}

// ExecSQL runs a statement on the test's database.
func (s *Server) ExecSQL(statement string, args ...any) {
	s.t.Helper()
	_, err := s.DB.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}

// QueryID returns the ID that a query selects.
func (s *Server) QueryID(query string, args ...any) (id uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, s.DB.QueryRow(s.t.Context(), query, args...).Scan(&id))
	return id
}

// CountRows counts the rows of a FROM clause, such as "messages WHERE id = $1".
func (s *Server) CountRows(fromClause string, args ...any) (rowCount int) {
	s.t.Helper()
	require.NoError(s.t, s.DB.QueryRow(s.t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}
