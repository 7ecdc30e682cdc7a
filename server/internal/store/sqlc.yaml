version: "2"
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: db
        out: db
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        query_parameter_limit: 2
        omit_unused_structs: true
        overrides:
          - column: users.role
            go_type: bendline/server/api.Role
          - column: users.status
            go_type: bendline/server/api.AccountStatus
          - column: access_requests.status
            go_type: bendline/server/api.AccessRequestStatus
          - column: records.collection
            go_type: bendline/server/internal/record.Collection
          - column: records.version
            go_type: int
          - column: records.fields
            go_type: github.com/go-json-experiment/json/jsontext.Value
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
