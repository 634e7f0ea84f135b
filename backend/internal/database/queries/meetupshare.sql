-- name: ListMeetupShares :many
SELECT sqlc.embed(s), f.name AS friend_name,
    (CASE
        WHEN s.is_opened OR 'accepted' IN (sms.status, push.status) THEN 'sent'
        WHEN 'pending' IN (sms.status, push.status) THEN 'pending'
        ELSE 'failed'
    END)::text AS status
FROM meetup_shares s
JOIN trusted_friends f ON f.id = s.friend_id AND f.opted_out_at IS NULL
LEFT JOIN notifications sms ON sms.id = s.sms_notification_id
LEFT JOIN notifications push ON push.id = s.push_notification_id
WHERE s.meetup_id = ANY((SELECT @meetup_ids::uuid[])::uuid[]) AND s.user_id = @user_id
ORDER BY f.created_at, f.name;

-- name: ListMeetupRecipients :many
-- Each SMS locks its number's quota row, so a fixed order keeps two senders from deadlocking.
SELECT f.id, f.phone, f.member_id, u.locale AS member_locale
FROM trusted_friends f LEFT JOIN users u ON u.id = f.member_id
WHERE f.owner_id = @owner_id AND f.id = ANY(@friend_ids::uuid[]) AND f.opted_out_at IS NULL
ORDER BY f.phone;

-- name: UpsertMeetupShare :exec
INSERT INTO meetup_shares (id, meetup_id, user_id, friend_id, sms_notification_id, push_notification_id)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE SET
    sms_notification_id = excluded.sms_notification_id, push_notification_id = excluded.push_notification_id, is_opened = false;

-- name: DeleteMeetupShare :exec
DELETE FROM meetup_shares WHERE id = $1;

-- name: GetSharedMeetup :one
SELECT sqlc.embed(s), sqlc.embed(p)
FROM meetup_shares s
JOIN trusted_friends f ON f.id = s.friend_id
JOIN meetup_participants p ON p.meetup_id = s.meetup_id AND p.user_id = s.user_id
WHERE s.id = @id AND f.member_id = sqlc.arg(member_id)::uuid AND f.opted_out_at IS NULL;

-- name: MarkMeetupShareOpened :exec
UPDATE meetup_shares SET is_opened = true WHERE id = $1;

-- name: GetMeetupShareSender :one
SELECT p.*
FROM meetup_shares s
JOIN trusted_friends f ON f.id = s.friend_id
JOIN meetup_participants p ON p.meetup_id = s.meetup_id AND p.user_id = s.user_id
WHERE s.id = @id AND f.opted_out_at IS NULL AND p.confirmed_starts_at > sqlc.arg(started_after)::timestamptz;
