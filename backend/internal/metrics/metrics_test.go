package metrics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

func scrapeMetrics(server *testserver.Server) string {
	return assert.HTTPBody(server.Metrics.NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil)
}

func TestOutboxLagIsAgeOfOldestUndeliveredAlarm(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sms := notification.SMS{Queue: notification.AlarmQueue, SenderID: server.CreateVerifiedUser("Lena").ID, Phone: "+4915112345678"}
	require.NoError(t, server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		_, err := server.Outbox.AddSMS(t.Context(), tx, sms)
		return err
	}))

	server.FakeClock.Advance(42 * time.Second)

	// A scrape reports +Inf if opening the alarm pool's first connection exceeds its query timeout.
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, scrapeMetrics(server), `isara_outbox_lag_seconds{queue="alarm"} 42`+"\n")
	}, testserver.WaitTimeout, 10*time.Millisecond)
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Anonymous.Get("/helplines").RequireSuccess()

	assert.Contains(t, scrapeMetrics(server), `isara_request_duration_seconds_count{route="GET /helplines",status="200"} 1`)
}
