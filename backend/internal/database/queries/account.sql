-- name: HasProfile :one
SELECT EXISTS (SELECT FROM profiles WHERE user_id = $1);
