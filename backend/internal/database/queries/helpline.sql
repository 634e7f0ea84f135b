-- name: ListHelplines :many
SELECT * FROM helplines WHERE is_active ORDER BY sort_order, id;

-- name: SaveHelpline :exec
INSERT INTO helplines (
    id, sort_order, name, phone, url, description_de, description_en, hours_de, hours_en, open_hour, close_hour
) VALUES (
    @id, (SELECT coalesce(max(sort_order), 0) + 1 FROM helplines), @name, @phone, @url,
    @description_de, @description_en, @hours_de, @hours_en, @open_hour, @close_hour
)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, phone = excluded.phone, url = excluded.url,
    description_de = excluded.description_de, description_en = excluded.description_en,
    hours_de = excluded.hours_de, hours_en = excluded.hours_en,
    open_hour = excluded.open_hour, close_hour = excluded.close_hour, is_active = true
WHERE @should_overwrite::boolean;

-- name: DeactivateHelpline :execrows
UPDATE helplines SET is_active = false WHERE id = $1 AND is_active;
