-- name: GetConfirmedMeetup :one
-- The version that the member last confirmed. Without meetup_id it is her current meetup: the one nearest
-- to now that starts within 3 hours, started within 12 hours, or has started and still has an armed timer.
SELECT
    p.meetup_id,
    p.confirmed_starts_at::timestamptz AS starts_at,
    coalesce(v.name, p.confirmed_place_text)::text AS place,
    coalesce(v.address, '')::text AS address,
    (CASE WHEN p.shares_partner_name THEN coalesce(p.partner_name, '') ELSE '' END)::text AS partner_name,
    (CASE WHEN v.is_active THEN coalesce(v.safe_word, '') ELSE '' END)::text AS safe_word
FROM meetup_participants p
LEFT JOIN venues v ON v.id = p.confirmed_venue_id
WHERE p.user_id = @user_id AND p.confirmed_starts_at IS NOT NULL AND NOT p.is_cancellation_confirmed
    AND (p.meetup_id = sqlc.narg(meetup_id)::uuid OR sqlc.narg(meetup_id)::uuid IS NULL
        AND p.confirmed_starts_at <= sqlc.arg(now)::timestamptz + interval '3 hours'
        AND (p.confirmed_starts_at >= sqlc.arg(now)::timestamptz - interval '12 hours' OR EXISTS (
            SELECT FROM safety_timers t WHERE t.user_id = p.user_id AND t.meetup_id = p.meetup_id AND t.state = 'armed')))
ORDER BY p.done_at IS NOT NULL, abs(extract(epoch FROM p.confirmed_starts_at - sqlc.arg(now)::timestamptz))
LIMIT 1;

-- name: ListOpenMeetupIDs :many
-- The timeline indexes a member's meetups by their shared start, so the cost does not grow with her history.
-- IS NOT DISTINCT FROM keeps the planner on the primary key, as in ListMemberMeetups.
SELECT m.id
FROM meetup_participants p
JOIN meetups m ON m.id = p.meetup_id
LEFT JOIN safety_timers t ON t.user_id = p.user_id AND t.meetup_id = p.meetup_id
WHERE p.user_id IS NOT DISTINCT FROM @user_id AND p.meetup_id = ANY(ARRAY(
        SELECT e.ref_id FROM timeline_entries e WHERE e.user_id = @user_id AND e.type = 'meetup' AND e.occurred_at > @started_after
        UNION SELECT c.meetup_id FROM meetup_participants c WHERE c.user_id = @user_id AND c.confirmed_starts_at > @started_after
        UNION SELECT s.meetup_id FROM safety_timers s WHERE s.user_id = @user_id))
    AND (t.state IS NOT NULL OR m.state <> 'cancelled' OR p.confirmed_version > 0 AND NOT p.is_cancellation_confirmed)
ORDER BY t.state IS NULL, m.starts_at, m.id
LIMIT @row_limit;

-- name: ListMemberMeetups :many
-- IS NOT DISTINCT FROM cannot use the index on user_id, through which the planner would read the member's whole history.
SELECT sqlc.embed(m), sqlc.embed(p)
FROM meetups m
JOIN meetup_participants p ON p.meetup_id = m.id AND p.user_id IS NOT DISTINCT FROM @user_id
WHERE m.id = ANY((SELECT @meetup_ids::uuid[])::uuid[]) AND p.meetup_id = ANY((SELECT @meetup_ids::uuid[])::uuid[])
ORDER BY array_position(@meetup_ids::uuid[], m.id);

-- name: GetMemberMeetup :one
SELECT sqlc.embed(m), sqlc.embed(p)
FROM meetups m JOIN meetup_participants p ON p.meetup_id = m.id
WHERE m.id = @meetup_id AND p.user_id = @user_id;

-- name: LockMeetup :exec
SELECT FROM meetups WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListMeetupVenues :many
SELECT * FROM venues WHERE id = ANY(@ids::uuid[]);

-- name: GetMeetupPartner :one
-- The lock orders a new meetup against the end of its connection and against other new meetups.
SELECT p.user_id, coalesce(p.display_name, '')::text AS display_name
FROM connections c
JOIN profiles p ON p.user_id IN (c.user_a_id, c.user_b_id) AND p.user_id <> @user_id
WHERE c.id = @connection_id AND c.state = 'active' AND @user_id IN (c.user_a_id, c.user_b_id)
FOR NO KEY UPDATE OF c;

-- name: CountUpcomingMeetups :one
SELECT count(*) FROM meetups WHERE connection_id = @connection_id AND state = 'planned' AND starts_at > @now;

-- name: CreateMeetup :execrows
INSERT INTO meetups (id, owner_id, connection_id, venue_id, place_text, starts_at, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO NOTHING;

-- name: CreateMeetupParticipant :exec
INSERT INTO meetup_participants (meetup_id, user_id, partner_id, partner_name)
SELECT @meetup_id, @user_id, partner.user_id, partner.display_name FROM profiles partner WHERE partner.user_id = @partner_id;

-- name: ChangeMeetup :exec
UPDATE meetups SET venue_id = $2, place_text = $3, starts_at = $4, version = version + 1 WHERE id = $1;

-- name: ClearMeetupOutcomes :exec
UPDATE meetup_participants SET outcome = NULL, done_at = NULL WHERE meetup_id = $1;

-- name: ConfirmMeetup :exec
UPDATE meetup_participants p SET
    confirmed_version = m.version, confirmed_starts_at = m.starts_at, confirmed_venue_id = m.venue_id,
    confirmed_place_text = m.place_text, shares_partner_name = @shares_partner_name
FROM meetups m
WHERE m.id = p.meetup_id AND p.meetup_id = @meetup_id AND p.user_id = @user_id;

-- name: CancelMeetup :exec
UPDATE meetups SET state = 'cancelled', version = version + 1 WHERE id = $1;

-- name: ConfirmMeetupCancellation :exec
UPDATE meetup_participants SET is_cancellation_confirmed = true WHERE meetup_id = $1 AND user_id = $2;

-- name: SetMeetupOutcome :exec
UPDATE meetup_participants SET outcome = $3, done_at = $4 WHERE meetup_id = $1 AND user_id = $2;

-- name: EndConnectionMeetups :many
UPDATE meetups SET connection_ended_at = sqlc.arg(now)::timestamptz
WHERE connection_id = @connection_id AND connection_ended_at IS NULL
RETURNING *;

-- name: ListMeetupParticipants :many
SELECT u.id, u.locale FROM meetup_participants p JOIN users u ON u.id = p.user_id WHERE p.meetup_id = $1;

-- name: ClearEndedMeetupPartners :exec
UPDATE meetup_participants p SET partner_id = NULL, partner_name = NULL
FROM meetups m
WHERE m.id = p.meetup_id AND m.connection_ended_at <= sqlc.arg(ended_before)::timestamptz AND p.partner_id IS NOT NULL;

-- name: DeleteMeetupsWithoutParticipants :exec
DELETE FROM meetups m
WHERE m.connection_ended_at IS NOT NULL AND NOT EXISTS (SELECT FROM meetup_participants p WHERE p.meetup_id = m.id);
