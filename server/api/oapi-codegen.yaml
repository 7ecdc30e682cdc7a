package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  apply-chi-middleware-first-to-last: true
output-options:
  # The WebSocket messages belong to no operation.
  skip-prune: true
  # Requests are validated against the contract itself.
  skip-enum-validate: true
  name-normalizer: ToCamelCaseWithInitialisms
  # A strict handler has no access to the connection, which a WebSocket needs.
  exclude-operation-ids: [streamEvents]
  type-mapping:
    number:
      default: { type: float64 }
    string:
      formats:
        # Timestamps that a client sets come back exactly as they were sent.
        date-time: { type: string }
