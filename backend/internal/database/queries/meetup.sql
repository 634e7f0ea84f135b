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

-- name: EndConnectionMeetups :exec
UPDATE meetups SET connection_ended_at = sqlc.arg(now)::timestamptz WHERE connection_id = @connection_id AND connection_ended_at IS NULL;

-- name: ListPlannedMeetupIDs :many
SELECT id FROM meetups WHERE connection_id = $1 AND state = 'planned';

-- name: CancelMeetup :exec
UPDATE meetups SET state = 'cancelled', version = version + 1 WHERE id = $1;

-- name: ListMeetupParticipantIDs :many
SELECT user_id FROM meetup_participants WHERE meetup_id = $1;
