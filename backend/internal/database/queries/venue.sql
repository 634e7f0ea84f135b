-- name: InsertVenue :exec
INSERT INTO venues (id, name, category, address, lat, lng, opening_hours, safe_word, qr_secret)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateVenueDetails :execrows
UPDATE venues SET name = $2, category = $3, address = $4, lat = $5, lng = $6, opening_hours = $7, safe_word = $8
WHERE id = $1;

-- name: UpdateVenueActive :execrows
UPDATE venues SET is_active = $2 WHERE id = $1;

-- name: UpdateVenueSecret :execrows
UPDATE venues SET qr_secret = $2 WHERE id = $1;

-- name: IncrementVenuePageTokenVersion :execrows
UPDATE venues SET page_token_version = page_token_version + 1 WHERE id = $1;

-- name: GetVenue :one
SELECT * FROM venues WHERE id = $1;

-- name: ListVenues :many
SELECT * FROM venues WHERE is_active OR @includes_inactive::boolean ORDER BY name, id;
