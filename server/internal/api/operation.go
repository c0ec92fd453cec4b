package api

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"redcrest/server"
)

// LoadDocument returns the parsed openapi.yaml, which callers must not change.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
})

type operationKey struct {
	method string
	// path is in Gin's form, such as /handles/:handle.
	path string
}

// operation is what the middleware needs from an operation's definition.
type operation struct {
	route            *routers.Route
	isPublic         bool
	allowedRoles     []string
	beforeOnboarding bool
	skipsProfileRead bool
	streamsBody      bool
}

func loadOperations() (map[operationKey]*operation, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			// Authentication runs before validation, so the validator gets a copy without security requirements.
			unsecured := *definition
			unsecured.Security = openapi3.NewSecurityRequirements()
			current := &operation{
				route:            &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: &unsecured},
				isPublic:         definition.Security != nil && len(*definition.Security) == 0,
				beforeOnboarding: definition.Extensions["x-before-onboarding"] == true,
				skipsProfileRead: definition.Extensions["x-skip-profile-read"] == true,
				streamsBody:      definition.Extensions["x-streamed-body"] == true,
			}
			if definition.Security != nil && !current.isPublic {
				current.allowedRoles = (*definition.Security)[0]["bearerAuth"]
			}
			if current.skipsProfileRead && len(current.allowedRoles) > 0 {
				return nil, fmt.Errorf("operation %s requires a role but skips the profile read", definition.OperationID)
			}
			operations[operationKey{method: method, path: ginPathReplacer.Replace(path)}] = current
		}
	}
	return operations, nil
}
