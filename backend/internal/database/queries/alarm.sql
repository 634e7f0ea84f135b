-- name: LockAlarms :exec
-- An advisory lock, because other transactions can hold the member's row for long.
SELECT pg_advisory_xact_lock(hashtextextended('alarms:' || sqlc.arg(user_id)::uuid::text, 0));

-- name: GetOwnAlarm :one
-- id is the alarm's ID, or the ID of a request that maps to it.
SELECT * FROM alarms
WHERE alarms.user_id = @user_id AND alarms.id = coalesce(
    (SELECT alarm_id FROM alarm_requests WHERE alarm_requests.user_id = @user_id AND request_id = @id::uuid), @id::uuid
);

-- name: GetMergeableAlarm :one
SELECT * FROM alarms
WHERE user_id = $1 AND kind = $2 AND state = 'sent' AND received_at > @received_after
ORDER BY received_at DESC
LIMIT 1;

-- name: ListOpenAlarms :many
SELECT * FROM alarms
WHERE user_id = $1 AND state = 'sent' AND received_at > @received_after
ORDER BY kind = 'test', received_at DESC
LIMIT 20;

-- name: CreateAlarm :one
-- An ID that another member's alarm already has is replaced rather than refused.
INSERT INTO alarms (id, user_id, kind, triggered_at, received_at, meetup_id)
VALUES (
    CASE WHEN EXISTS (SELECT FROM alarms WHERE alarms.id = @id::uuid) THEN gen_random_uuid() ELSE @id::uuid END,
    @user_id, @kind, @triggered_at, @received_at, @meetup_id
)
RETURNING *;

-- name: CreateAlarmRequest :exec
INSERT INTO alarm_requests (user_id, request_id, alarm_id) VALUES ($1, $2, $3);

-- name: WithdrawAlarmRequest :one
UPDATE alarm_requests SET is_withdrawn = true WHERE user_id = $1 AND request_id = $2 RETURNING alarm_id;

-- name: HasActiveAlarmRequest :one
SELECT EXISTS (SELECT FROM alarm_requests WHERE alarm_id = $1 AND NOT is_withdrawn);

-- name: ListEarlierOpenAlarms :many
SELECT * FROM alarms
WHERE user_id = $1 AND kind = $2 AND state = 'sent' AND received_at < @received_before
ORDER BY received_at;

-- name: UpdateAlarmPositions :exec
-- It updates every open alarm of the kind, because a friend may still be reading the link of an earlier one.
UPDATE alarms
SET lat = @lat::float8, lng = @lng::float8, accuracy_meters = @accuracy_meters, located_at = @located_at::timestamptz
WHERE user_id = @user_id AND kind = @kind AND state = 'sent' AND received_at > @received_after
    AND (located_at IS NULL OR located_at <= @located_at::timestamptz);

-- name: ResolveAlarm :exec
UPDATE alarms SET state = 'resolved', resolved_at = @now::timestamptz WHERE id = $1;

-- name: DeleteOldAlarmPositions :exec
UPDATE alarms SET lat = NULL, lng = NULL, accuracy_meters = NULL, located_at = NULL
WHERE lat IS NOT NULL AND received_at <= @received_before;

-- name: ListUnalertedFriends :many
-- The lock keeps a concurrent removal from failing the alarm's transaction. The order prevents a deadlock on the SMS quotas.
SELECT sqlc.embed(trusted_friends), users.locale AS member_locale
FROM trusted_friends LEFT JOIN users ON users.id = trusted_friends.member_id
WHERE trusted_friends.owner_id = @owner_id AND trusted_friends.opted_out_at IS NULL
    AND NOT EXISTS (SELECT FROM alarm_recipients WHERE alarm_id = @alarm_id AND friend_id = trusted_friends.id)
ORDER BY trusted_friends.phone
FOR KEY SHARE OF trusted_friends;

-- name: CreateAlarmRecipient :exec
INSERT INTO alarm_recipients (id, alarm_id, friend_id, name, member_id, token_hash, sms_id, push_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListAlarmRecipients :many
-- A lease on a row that is no longer pending means that it was cancelled during an attempt.
SELECT sqlc.embed(alarm_recipients), trusted_friends.phone, users.locale AS member_locale,
    coalesce(sms.status, '')::text AS sms_status, (sms.lease_expires_at IS NOT NULL)::boolean AS is_sms_in_flight,
    coalesce(push.status, '')::text AS push_status, (push.lease_expires_at IS NOT NULL)::boolean AS is_push_in_flight
FROM alarm_recipients
LEFT JOIN trusted_friends ON trusted_friends.id = alarm_recipients.friend_id AND trusted_friends.opted_out_at IS NULL
LEFT JOIN users ON users.id = alarm_recipients.member_id
LEFT JOIN notifications AS sms ON sms.id = alarm_recipients.sms_id
LEFT JOIN notifications AS push ON push.id = alarm_recipients.push_id
WHERE alarm_recipients.alarm_id = $1
ORDER BY alarm_recipients.name, alarm_recipients.id;

-- name: GetAlertIDByToken :one
SELECT id FROM alarm_recipients WHERE token_hash = $1;

-- name: GetAlert :one
SELECT sqlc.embed(alarm_recipients), sqlc.embed(alarms)
FROM alarm_recipients JOIN alarms ON alarms.id = alarm_recipients.alarm_id
WHERE alarm_recipients.id = $1;

-- name: ListOpenAlerts :many
SELECT alarm_recipients.id, alarm_recipients.acknowledged_at, alarms.kind
FROM alarm_recipients JOIN alarms ON alarms.id = alarm_recipients.alarm_id
WHERE alarm_recipients.member_id = @member_id::uuid AND alarm_recipients.friend_id IS NOT NULL
    AND alarms.state = 'sent' AND alarms.received_at > @received_after
ORDER BY alarms.kind = 'test', alarms.received_at DESC
LIMIT 20;

-- name: AcknowledgeAlert :exec
UPDATE alarm_recipients SET acknowledged_at = @now::timestamptz WHERE id = $1 AND acknowledged_at IS NULL;
