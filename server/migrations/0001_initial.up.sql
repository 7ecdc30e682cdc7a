CREATE TYPE role AS ENUM ('operator', 'setup', 'admin');
CREATE TYPE account_status AS ENUM ('none', 'pending', 'approved', 'rejected', 'removed');
CREATE TYPE request_status AS ENUM ('pending', 'approved', 'rejected');
CREATE TYPE collection AS ENUM ('parts', 'sequences', 'machines', 'tools', 'materials', 'test_bends');

CREATE TABLE shops (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    normalized_name text NOT NULL,
    code text NOT NULL UNIQUE,
    -- The highest change_version among the shop's records. Writers lock this row first.
    change_version bigint NOT NULL DEFAULT 0,
    -- Replaced after a restore, which invalidates every change cursor.
    epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX shops_normalized_name_idx ON shops (normalized_name);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    username text NOT NULL,
    normalized_username text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    name text,
    status account_status NOT NULL DEFAULT 'none',
    shop_id uuid REFERENCES shops,
    -- Has no effect unless the status is approved.
    role role NOT NULL DEFAULT 'operator',
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'approved') = (shop_id IS NOT NULL)),
    CHECK ((status = 'none') = (name IS NULL))
);

CREATE INDEX users_shop_id_idx ON users (shop_id);

-- Each user's latest request.
CREATE TABLE access_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    -- NULL on a request for a new shop.
    shop_id uuid REFERENCES shops,
    shop_name text NOT NULL,
    shop_code text,
    is_new_shop boolean NOT NULL,
    status request_status NOT NULL DEFAULT 'pending',
    reason text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'rejected') = (reason IS NOT NULL))
);

CREATE INDEX access_requests_pending_idx ON access_requests (shop_id) WHERE status = 'pending';

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    -- The generation of the newest refresh token.
    generation bigint NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE records (
    shop_id uuid NOT NULL REFERENCES shops,
    collection collection NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    change_version bigint NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    -- The client's fields, named as in openapi.yaml. They are read whole, so json beats jsonb.
    fields json NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (shop_id, collection, id),
    UNIQUE (shop_id, change_version)
);

CREATE INDEX records_part_id_idx ON records (shop_id, (fields ->> 'partId'))
WHERE collection = 'sequences' AND deleted_at IS NULL;

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    -- The record as the first answer gave it.
    document json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);

CREATE INDEX idempotency_keys_created_at_idx ON idempotency_keys (created_at);
