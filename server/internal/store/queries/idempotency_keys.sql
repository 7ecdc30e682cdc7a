-- name: GetIdempotencyKey :one
SELECT * FROM idempotency_keys WHERE user_id = @user_id AND key = @key;

-- name: CreateIdempotencyKey :exec
INSERT INTO idempotency_keys (user_id, key, request_hash, document)
VALUES (@user_id, @key, @request_hash, @document);

-- name: DeleteOldIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at <= @created_before;
