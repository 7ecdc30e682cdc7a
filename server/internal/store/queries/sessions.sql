-- name: CreateSession :one
-- Returns no row when the password has changed since it was verified. FOR SHARE waits for a
-- change in progress, which would otherwise miss this session when it revokes the others.
INSERT INTO sessions (user_id, expires_at)
SELECT users.id, sqlc.arg(expires_at)::timestamptz FROM users
WHERE users.id = sqlc.arg(user_id) AND users.password_hash = sqlc.arg(password_hash)
FOR SHARE
RETURNING *;

-- name: GetSessionUser :one
SELECT users.* FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = @id;

-- name: RotateSession :one
-- Accepts the newest generation and the one before it.
UPDATE sessions SET generation = sqlc.arg(used_generation)::bigint + 1, expires_at = @expires_at
WHERE id = @id AND generation - sqlc.arg(used_generation)::bigint IN (0, 1)
RETURNING *;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
