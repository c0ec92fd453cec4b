package: api
output: internal/api/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - { package: redcrest/server/internal/apitypes, alias: . }
  - package: redcrest/server/internal/calendar
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  skip-prune: true
  type-mapping:
    number:
      default: { type: float64 }
    string:
      formats:
        date: { type: calendar.Date, import: redcrest/server/internal/calendar }
