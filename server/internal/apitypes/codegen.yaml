package: apitypes
output: internal/apitypes/types.gen.go
generate:
  models: true
additional-imports:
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
