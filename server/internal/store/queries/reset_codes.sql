-- name: UpsertResetCode :exec
INSERT INTO reset_codes (user_id, code_hash, expires_at)
VALUES (@user_id, @code_hash, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: GetResetCode :one
SELECT reset_codes.* FROM reset_codes
JOIN users ON users.id = reset_codes.user_id
WHERE users.normalized_username = @normalized_username AND reset_codes.expires_at > @now;

-- name: ConsumeResetCode :one
DELETE FROM reset_codes WHERE user_id = @user_id AND code_hash = @code_hash RETURNING user_id;

-- name: DeleteResetCode :exec
DELETE FROM reset_codes WHERE user_id = @user_id;

-- name: DeleteExpiredResetCodes :exec
DELETE FROM reset_codes WHERE expires_at <= @now;
