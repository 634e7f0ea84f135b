package: httpapi
output: internal/httpapi/server.gen.go
generate: { gin-server: true, strict-server: true }
compatibility: { always-prefix-enum-values: true }
output-options: { name-normalizer: ToCamelCaseWithInitialisms }
additional-imports:
  - { package: isara/backend/internal/api, alias: . }
