//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/devserver"
	"isara/backend/dev/seed"
	"isara/backend/dev/serverprocess"
	"isara/backend/internal/app"
	"isara/backend/internal/config"
	"isara/backend/internal/database"
)

const instanceCount = 2

// deployment is two server processes with a PostgreSQL, a Redis and an SMS gateway that no other test uses.
type deployment struct {
	postgres *postgresServer
	redis    *redisServer
	gateway  *smsGateway
	// seedApp creates members and reads rows. It serves no request and runs no background work.
	seedApp *app.App

	environment map[string]string
	ports       [instanceCount]string
	servers     [instanceCount]*serverprocess.Process
	friendCount int
}

func startDeployment(t *testing.T) *deployment {
	d := &deployment{postgres: startPostgres(t), redis: startRedis(t), gateway: startGateway(t)}
	d.environment = devserver.BuildEnvironment([]string{
		"DATABASE_URL=" + d.postgres.url,
		"REDIS_URL=redis://127.0.0.1:" + d.redis.port,
		"KANNEL_URL=" + d.gateway.url,
		"PHOTO_DIRECTORY=" + t.TempDir(),
		"PUBLIC_URL=https://isara.test",
	})
	t.Cleanup(d.killServers)
	for index := range instanceCount {
		d.ports[index] = findFreePort(t)
		d.startServer(t, index)
	}
	settings, err := config.Parse(d.environment)
	require.NoError(t, err)
	d.seedApp, err = app.New(t.Context(), settings, app.Adapters{Clock: clockwork.NewRealClock(), Logger: slog.Default()})
	require.NoError(t, err)
	t.Cleanup(d.seedApp.Close)
	return d
}

func (d *deployment) startServer(t *testing.T, index int) {
	environment := maps.Clone(d.environment)
	environment["PORT"] = d.ports[index]
	// The process outlives the subtest that restarts it.
	process, err := serverprocess.Start(context.WithoutCancel(t.Context()), serverBinaryPath, environment)
	require.NoError(t, err)
	d.servers[index] = process
}

func (d *deployment) startServers(t *testing.T) {
	for index := range instanceCount {
		d.startServer(t, index)
	}
}

func (d *deployment) killServers() {
	for _, server := range d.servers {
		if server != nil {
			server.Kill()
		}
	}
}

// createMember returns the client of a verified member, which tries the given instance first.
func (d *deployment) createMember(t *testing.T, instanceIndex int) *client {
	user, err := seed.CreateUser(t.Context(), d.seedApp, seed.UserOptions{})
	require.NoError(t, err)
	return &client{User: user, ports: d.ports, instanceIndex: instanceIndex}
}

func (d *deployment) createChat(t *testing.T, first, second *client) uuid.UUID {
	chatID, err := seed.CreateConnection(t.Context(), d.seedApp, first.ID, second.ID)
	require.NoError(t, err)
	return chatID
}

// createFriend returns a phone number that no other friend has. It gets no introduction SMS.
func (d *deployment) createFriend(t *testing.T, owner *client) (phone string) {
	d.friendCount++
	phone = fmt.Sprintf("+49151%08d", d.friendCount)
	_, err := d.seedApp.DB.CreateTrustedFriend(t.Context(), database.CreateTrustedFriendParams{
		ID: uuid.New(), OwnerID: owner.ID, Name: "Anna", Phone: phone, CreatedAt: time.Now(),
	})
	require.NoError(t, err)
	return phone
}

// countRows counts the rows of a FROM clause, such as "alarms WHERE user_id = $1".
func (d *deployment) countRows(t *testing.T, fromClause string, args ...any) (rowCount int) {
	require.NoError(t, d.seedApp.DB.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}
