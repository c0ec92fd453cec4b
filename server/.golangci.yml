version: '2'
linters:
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nolintlint
    - revive
    - unconvert
  exclusions:
    presets: [common-false-positives, std-error-handling]
    rules:
      # A handler method is documented by its operation in openapi.yaml.
      - { path: _handler\.go, linters: [revive], text: 'exported:' }
      # Sample data and tests use seeded random numbers, fixed secrets and subprocesses.
      - { path: (^dev/|_test\.go|test/), linters: [gosec] }
formatters:
  enable: [gofmt, goimports]
