package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"

	contract "isara/backend/api"
	"isara/backend/internal/auth"
)

const defaultMaxBodyBytes = 64 << 10

// operation holds what the middleware needs from one entry of openapi.yaml.
type operation struct {
	route *routers.Route
	// accessLevel is x-access.
	accessLevel auth.AccessLevel
	// isAlarmPath is x-alarm-path: the request uses the reserved connections and has no write limit.
	isAlarmPath bool
	// maxBodyBytes is x-max-body-bytes.
	maxBodyBytes int64
	hasJSONBody  bool
}

var toGinPath = strings.NewReplacer("{", ":", "}", "")

// loadOperations indexes the contract by method and Gin route, such as "GET /chats/:id".
func loadOperations() (map[string]operation, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			accessLevel, ok := definition.Extensions["x-access"].(string)
			if !ok {
				return nil, fmt.Errorf("operation %s declares no x-access", definition.OperationID)
			}
			entry := operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				accessLevel:  auth.AccessLevel(accessLevel),
				isAlarmPath:  definition.Extensions["x-alarm-path"] == true,
				maxBodyBytes: defaultMaxBodyBytes,
				hasJSONBody:  definition.RequestBody != nil && definition.RequestBody.Value.Content["application/json"] != nil,
			}
			if maxBodyBytes, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
				entry.maxBodyBytes = int64(maxBodyBytes)
			}
			operations[method+" "+toGinPath.Replace(path)] = entry
		}
	}
	return operations, nil
}
