-- name: ListOpenChats :many
SELECT page.connection_id, page.partner_id, page.last_activity_at, connections.created_at,
    (
        SELECT count(*) FROM (
            SELECT 1 FROM messages unread
            WHERE unread.connection_id = page.connection_id AND unread.sender_id = page.partner_id
                AND unread.sequence > page.last_read_sequence AND unread.sequence <= page.last_received_sequence
            ORDER BY unread.sequence
            LIMIT @max_unread_count
        ) capped
    ) AS unread_count,
    messages.id AS message_id, messages.sequence, messages.sender_id, messages.text, messages.sent_at
FROM (
    SELECT * FROM open_chats
    WHERE open_chats.user_id = @user_id
        AND (open_chats.last_activity_at, open_chats.connection_id) < (@before_time::timestamptz, @before_id::uuid)
    ORDER BY open_chats.last_activity_at DESC, open_chats.connection_id DESC
    LIMIT @row_limit
) page
JOIN connections ON connections.id = page.connection_id
LEFT JOIN messages ON messages.connection_id = connections.id AND messages.sequence = connections.last_message_sequence
ORDER BY page.last_activity_at DESC, page.connection_id DESC;

-- name: CountUnreadChats :one
SELECT count(*) FROM (
    SELECT 1 FROM open_chats
    WHERE user_id = @user_id AND last_received_sequence > last_read_sequence
    LIMIT @max_unread_count
) capped;

-- name: GetOpenChat :one
SELECT open_chats.partner_id, open_chats.last_read_sequence, connections.last_message_sequence, connections.created_at
FROM open_chats JOIN connections ON connections.id = open_chats.connection_id
WHERE open_chats.connection_id = $1 AND open_chats.user_id = $2;

-- name: ListChatMessageRange :many
SELECT * FROM messages
WHERE connection_id = $1 AND sequence > @after_sequence AND sequence <= @last_sequence
ORDER BY sequence;

-- name: AppendChatMessage :one
-- A duplicate id fails the whole statement, which also rolls the counter back.
WITH counter AS (
    UPDATE connections SET last_message_sequence = connections.last_message_sequence + 1
    FROM open_chats
    WHERE connections.id = @connection_id AND connections.state = 'active'
        AND open_chats.connection_id = connections.id AND open_chats.user_id = @sender_id
    RETURNING connections.id, connections.last_message_sequence, open_chats.user_id, open_chats.partner_id
), message AS (
    INSERT INTO messages (id, connection_id, sequence, sender_id, text, sent_at)
    SELECT @id::uuid, counter.id, counter.last_message_sequence, counter.user_id, @text::text, @sent_at::timestamptz
    FROM counter
), sender AS (
    UPDATE chat_participants SET last_activity_at = @sent_at::timestamptz
    FROM counter
    WHERE chat_participants.connection_id = counter.id AND chat_participants.user_id = counter.user_id
), recipient AS (
    UPDATE chat_participants SET
        last_activity_at = @sent_at::timestamptz,
        last_received_sequence = counter.last_message_sequence,
        push_due_at = coalesce(push_due_at, greatest(
            @earliest_push_at::timestamptz, last_pushed_at + make_interval(secs => @push_interval_seconds::float8)))
    FROM counter
    WHERE chat_participants.connection_id = counter.id AND chat_participants.user_id = counter.partner_id
)
SELECT last_message_sequence, partner_id FROM counter;

-- name: GetSentChatMessage :one
SELECT * FROM messages WHERE id = $1 AND connection_id = $2 AND sender_id = $3;

-- name: AdvanceChatReadMarker :execrows
UPDATE chat_participants SET
    last_read_sequence = greatest(last_read_sequence, least(@sequence::bigint, last_received_sequence)),
    push_due_at = CASE WHEN @sequence::bigint < last_received_sequence THEN push_due_at END,
    last_pushed_at = CASE WHEN @sequence::bigint < last_received_sequence THEN last_pushed_at END
WHERE (chat_participants.connection_id, chat_participants.user_id) IN (
    SELECT open_chats.connection_id, open_chats.user_id FROM open_chats
    WHERE open_chats.connection_id = @connection_id AND open_chats.user_id = @user_id
);

-- name: ClaimDueChatPushes :many
UPDATE chat_participants SET push_due_at = NULL, last_pushed_at = @now::timestamptz
FROM users
WHERE users.id = chat_participants.user_id AND (chat_participants.connection_id, chat_participants.user_id) IN (
    SELECT due.connection_id, due.user_id FROM chat_participants due
    WHERE due.push_due_at <= @now::timestamptz
    ORDER BY due.push_due_at
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
)
RETURNING chat_participants.connection_id, chat_participants.user_id, users.locale;
