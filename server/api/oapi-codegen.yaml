package: api
output: api.gen.go
generate:
  models: true
  fiber-server: true
output-options:
  # No path references the WebSocket messages or the product ids.
  skip-prune: true
  exclude-schemas: [ServerEvent]
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
