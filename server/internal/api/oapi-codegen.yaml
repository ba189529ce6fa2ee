package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  # Package httpserver serves these itself: the standard operations of entities, and the WebSocket.
  exclude-tags: [records, socket]
  type-mapping:
    string:
      formats:
        date: { type: database.Date, import: entente/server/internal/database }
        date-time: { type: database.Instant, import: entente/server/internal/database }
        email: { type: string }
    number:
      default: { type: float64 }
compatibility:
  always-prefix-enum-values: true
