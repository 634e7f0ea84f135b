// Package contract embeds the OpenAPI document.
package contract

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var document []byte

// Load parses openapi.yaml.
func Load() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(document)
}
