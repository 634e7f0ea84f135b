// Package timeline lists a member's meetups, check-ins, alarms and talks. The domain that causes an entry writes it.
package timeline

import (
	"context"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
)

const pageSize = 30

// Service reads timelines.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListEntries returns one page, latest first.
func (s *Service) ListEntries(ctx context.Context, caller auth.Caller, cursor *string) (api.TimelinePage, error) {
	key, err := pagination.DecodeCursor(cursor, pagination.MaxTimeKey)
	if err != nil {
		return api.TimelinePage{}, err
	}
	rows, err := s.db.ListTimelineEntries(ctx, database.ListTimelineEntriesParams{
		UserID: caller.ID, BeforeTime: key.Time, BeforeID: key.ID, RowLimit: pageSize + 1,
	})
	items, nextCursor := pagination.BuildPage(rows, pageSize, toEntry, func(row database.ListTimelineEntriesRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.OccurredAt, ID: row.ID}
	})
	return api.TimelinePage{Items: items, NextCursor: nextCursor}, err
}

func toEntry(row database.ListTimelineEntriesRow) api.TimelineEntry {
	entry := api.TimelineEntry{ID: row.ID, Type: api.TimelineEntryType(row.Type), RefID: row.RefID, At: row.OccurredAt}
	switch {
	case row.MeetupID != nil:
		entry.Meetup = &api.TimelineMeetup{ID: *row.MeetupID, Place: row.Place, PartnerName: row.PartnerName, IsCancelled: row.IsMeetupCancelled}
	case row.AlarmKind != nil:
		entry.Alarm = &api.TimelineAlarm{Kind: api.AlarmKind(*row.AlarmKind), State: api.AlarmState(*row.AlarmState)}
	case row.TalkEndedAt != nil:
		entry.Companion = &api.TimelineTalk{
			Topic:           (*api.CompanionTopic)(row.TalkTopic),
			DurationSeconds: int(row.TalkEndedAt.Sub(*row.TalkStartedAt).Seconds()),
		}
	}
	return entry
}
