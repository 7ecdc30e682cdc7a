-- name: CreateUser :one
-- Returns no row when the username is taken.
INSERT INTO users (username, normalized_username, password_hash)
VALUES (@username, @normalized_username, @password_hash)
ON CONFLICT (normalized_username) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetUserByUsername :one
SELECT * FROM users WHERE normalized_username = @normalized_username;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: MarkUserPending :one
-- Returns no row for an approved member.
UPDATE users SET status = 'pending', name = $2
WHERE id = $1 AND status <> 'approved'
RETURNING *;

-- name: GrantMembership :one
UPDATE users SET status = 'approved', shop_id = @shop_id::uuid, role = @role
WHERE id = @id
RETURNING *;

-- name: DenyMembership :one
UPDATE users SET status = $2, shop_id = NULL, role = DEFAULT WHERE id = $1 RETURNING *;

-- name: GetMember :one
SELECT * FROM users WHERE shop_id = @shop_id::uuid AND id = @id;

-- name: ListMembers :many
SELECT * FROM users WHERE shop_id = @shop_id::uuid ORDER BY lower(name), normalized_username;

-- name: CountOtherAdministrators :one
SELECT count(*) FROM users WHERE shop_id = @shop_id::uuid AND role = 'admin' AND id <> @user_id;
