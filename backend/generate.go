// Package backend holds the code generation directives of the server.
package backend

//go:generate go tool -modfile=tools/oapi-codegen.mod oapi-codegen -config api/codegen-models.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/oapi-codegen.mod oapi-codegen -config api/codegen-server.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc.mod sqlc generate
