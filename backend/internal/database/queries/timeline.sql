-- name: UpsertTimelineEntry :exec
INSERT INTO timeline_entries (id, user_id, type, ref_id, occurred_at)
VALUES (gen_random_uuid(), $1, $2, $3, $4)
ON CONFLICT (user_id, type, ref_id) DO UPDATE SET occurred_at = excluded.occurred_at;

-- name: ListTimelineEntries :many
SELECT entries.id, entries.type, entries.ref_id, entries.occurred_at,
    participants.meetup_id, participants.partner_name,
    coalesce(venues.name, meetups.place_text, '')::text AS place,
    coalesce(meetups.state = 'cancelled' AND participants.done_at IS NULL, false)::boolean AS is_meetup_cancelled,
    alarms.kind AS alarm_kind, alarms.state AS alarm_state,
    talks.topic AS talk_topic, talks.started_at AS talk_started_at, talks.ended_at AS talk_ended_at
FROM timeline_entries AS entries
LEFT JOIN alarms ON entries.type = 'alarm' AND alarms.id = entries.ref_id
LEFT JOIN companion_sessions AS talks ON entries.type = 'companion' AND talks.id = entries.ref_id
LEFT JOIN check_ins ON entries.type = 'checkin' AND check_ins.id = entries.ref_id
LEFT JOIN meetups ON entries.type IN ('meetup', 'checkin') AND meetups.id = coalesce(check_ins.meetup_id, entries.ref_id)
LEFT JOIN meetup_participants AS participants ON participants.meetup_id = meetups.id AND participants.user_id = entries.user_id
LEFT JOIN venues ON venues.id = coalesce(check_ins.venue_id, meetups.venue_id)
WHERE entries.user_id = @user_id AND (entries.occurred_at, entries.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY entries.occurred_at DESC, entries.id DESC
LIMIT @row_limit;
