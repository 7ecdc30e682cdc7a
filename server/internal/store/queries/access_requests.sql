-- name: CreateAccessRequest :one
INSERT INTO access_requests (user_id, shop_id, shop_name, shop_code, is_new_shop)
VALUES (@user_id, @shop_id, @shop_name, NULLIF(@shop_code::text, ''), @is_new_shop)
RETURNING *;

-- name: DeleteAccessRequestOfUser :one
DELETE FROM access_requests WHERE user_id = @user_id RETURNING shop_id;

-- name: LockApplicant :exec
SELECT users.id FROM users
JOIN access_requests ON access_requests.user_id = users.id
WHERE access_requests.id = @request_id
FOR NO KEY UPDATE OF users;

-- name: GetAccessRequest :one
SELECT * FROM access_requests
WHERE shop_id IS NOT DISTINCT FROM sqlc.narg(shop_id)::uuid AND id = @id;

-- name: GetAccessRequestOfUser :one
SELECT * FROM access_requests WHERE user_id = @user_id;

-- name: ListPendingAccessRequests :many
SELECT sqlc.embed(access_requests), sqlc.embed(users)
FROM access_requests
JOIN users ON users.id = access_requests.user_id
WHERE access_requests.shop_id IS NOT DISTINCT FROM sqlc.narg(shop_id)::uuid
    AND access_requests.status = 'pending'
ORDER BY access_requests.created_at;

-- name: CountPendingAccessRequests :one
SELECT count(*) FROM access_requests WHERE shop_id = @shop_id::uuid AND status = 'pending';

-- name: DecideAccessRequest :one
UPDATE access_requests SET status = @status, reason = @reason WHERE id = @id RETURNING *;
