package timeline_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func createAlarm(member *testserver.Client) {
	member.Post("/alarms", testserver.JSON{"id": uuid.New(), "triggeredAt": testserver.StartTime}).RequireSuccess()
}

func TestAlarmEntryHoldsKindAndState(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateVerifiedUser("Lena")
	createAlarm(member)

	page := testserver.Decode[api.TimelinePage](member.Get("/timeline"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, &api.TimelineAlarm{Kind: api.AlarmKindManual, State: api.AlarmStateSent}, page.Items[0].Alarm)
}

func TestTimelineOmitsOtherMembersEntries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createAlarm(server.CreateVerifiedUser("Lena"))

	page := testserver.Decode[api.TimelinePage](server.CreateVerifiedUser("Jonas").Get("/timeline"))

	assert.Empty(t, page.Items)
}

func TestPagesListEveryEntryOnceLatestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	const entryCount = 70
	// Seven entries share each timestamp, so that a page ends inside a tie.
	server.ExecSQL(`INSERT INTO timeline_entries
		SELECT gen_random_uuid(), $1, 'alarm', gen_random_uuid(), $2::timestamptz - index / 7 * interval '1 hour'
		FROM generate_series(1, $3) AS index`, member.ID, testserver.StartTime, entryCount)

	page := testserver.Decode[api.TimelinePage](member.Get("/timeline"))
	entries := page.Items
	for page.NextCursor != nil {
		page = testserver.Decode[api.TimelinePage](member.Get("/timeline?cursor=" + *page.NextCursor))
		entries = append(entries, page.Items...)
	}

	assert.Len(t, slices.CompactFunc(entries, func(a, b api.TimelineEntry) bool { return a.ID == b.ID }), entryCount)
	assert.True(t, slices.IsSortedFunc(entries, func(a, b api.TimelineEntry) int { return b.At.Compare(a.At) }))
}
