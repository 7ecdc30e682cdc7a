DROP TABLE idempotency_keys, records, reset_codes, sessions, access_requests, users, shops;
DROP TYPE collection, request_status, account_status, role;
