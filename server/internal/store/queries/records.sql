-- name: GetRecord :one
SELECT * FROM records WHERE shop_id = @shop_id AND collection = @collection AND id = @id;

-- name: ListRecords :many
SELECT * FROM records
WHERE shop_id = @shop_id AND collection = @collection AND id >= @first_id AND deleted_at IS NULL
ORDER BY id
LIMIT @row_limit::bigint;

-- name: ListChanges :many
SELECT shop_id, collection, id, version, change_version, owner_id, fields, updated_at, deleted_at
FROM (
    SELECT *, sum(octet_length(fields::text)) OVER (ORDER BY change_version) AS cumulative_bytes
    FROM records
    WHERE records.shop_id = @shop_id AND records.change_version > @change_version
    ORDER BY change_version
    LIMIT @row_limit::bigint
) AS page
WHERE cumulative_bytes <= @byte_limit::bigint
ORDER BY change_version;

-- name: GetReferencedRecord :one
SELECT deleted_at, coalesce(fields ->> 'kind', '')::text AS tool_kind FROM records
WHERE shop_id = @shop_id AND collection = @collection AND id = @id;

-- name: UpsertRecord :one
INSERT INTO records (shop_id, collection, id, version, change_version, owner_id, fields, updated_at)
VALUES (@shop_id, @collection, @id, 1, @change_version, @owner_id, @fields, now())
ON CONFLICT (shop_id, collection, id) DO UPDATE SET
    version = records.version + 1,
    change_version = excluded.change_version,
    fields = excluded.fields,
    updated_at = now(),
    deleted_at = NULL
RETURNING *;

-- name: MarkRecordDeleted :one
UPDATE records
SET version = version + 1, change_version = @change_version, updated_at = now(), deleted_at = now()
WHERE shop_id = @shop_id AND collection = @collection AND id = @id
RETURNING *;

-- name: ListSequenceIDsOfPart :many
SELECT id FROM records
WHERE shop_id = @shop_id
    AND collection = 'sequences'
    AND fields ->> 'partId' = (@part_id::uuid)::text
    AND deleted_at IS NULL;
