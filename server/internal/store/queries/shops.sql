-- name: CreateShop :one
-- Returns no row when the code is taken.
INSERT INTO shops (name, normalized_name, code)
VALUES (@name, @normalized_name, @code)
ON CONFLICT (code) DO NOTHING
RETURNING *;

-- name: GetShop :one
SELECT * FROM shops WHERE id = @id;

-- name: GetShopByCode :one
SELECT * FROM shops WHERE code = @code;

-- name: ListShopsByName :many
SELECT * FROM shops WHERE normalized_name = @normalized_name;

-- name: LockShop :exec
SELECT id FROM shops WHERE id = @id FOR NO KEY UPDATE;

-- name: AdvanceChangeVersion :one
UPDATE shops SET change_version = change_version + 1 WHERE id = @id RETURNING change_version;

-- name: NotifyShopChanged :exec
SELECT pg_notify('shop_changed', (@shop_id::uuid)::text);

-- name: NotifyShopOfSession :exec
SELECT pg_notify('shop_changed', users.shop_id::text)
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @session_id AND users.shop_id IS NOT NULL;

-- name: RotateEpochs :many
UPDATE shops SET epoch = gen_random_uuid() RETURNING id;
