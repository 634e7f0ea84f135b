package discovery_test

import (
	"context"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/devserver"
	"isara/backend/dev/testserver"
)

// loadCanceller is a pgx.QueryTracer that cancels a caller before its second batch. A load ends with an empty batch.
type loadCanceller struct {
	cancel     context.CancelFunc
	batchCount int
}

func (c *loadCanceller) TraceQueryStart(ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	if strings.HasPrefix(query.SQL, "-- name: ListIndexRows ") {
		c.batchCount++
		if c.batchCount == 2 {
			c.cancel()
		}
	}
	return ctx
}

func (*loadCanceller) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// startCancellingInstance returns a second instance, and a function that synchronizes it for at most one batch.
func startCancellingInstance(t *testing.T, server *testserver.Server) (instance *testserver.Server, syncOneBatch func() error) {
	canceller := &loadCanceller{}
	instance = server.StartSecondInstance(func(options *devserver.Options) { options.QueryTracer = canceller })
	return instance, func() error {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		*canceller = loadCanceller{cancel: cancel}
		return instance.Services.Discovery.SyncIndex(ctx)
	}
}

func TestLoadCompletesAcrossCancelledCallers(t *testing.T) {
	server := startServer(t)
	viewer, member := createMemberAt(server, marienplatz), createMemberAt(server, marienplatz)
	instance, syncOneBatch := startCancellingInstance(t, server)
	require.ErrorIs(t, syncOneBatch(), context.Canceled)

	require.NoError(t, syncOneBatch())

	assert.Equal(t, []uuid.UUID{member.ID}, listCandidateIDs(t, instance, viewer))
}

func TestChangeBetweenTwoBatchesOfALoadIsApplied(t *testing.T) {
	server := startServer(t)
	viewer, member := createMemberAt(server, marienplatz), createMemberAt(server, marienplatz)
	instance, syncOneBatch := startCancellingInstance(t, server)
	require.ErrorIs(t, syncOneBatch(), context.Canceled)

	member.Put("/discover/location", offsetNorth(30)).RequireSuccess()

	assert.Empty(t, listCandidateIDs(t, instance, viewer))
}
