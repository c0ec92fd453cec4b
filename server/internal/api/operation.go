package api

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"redcrest/server"
)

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

// requestRules is the part of openapi.yaml that stays in memory. The response schemas would add a fifth to the live heap.
type requestRules struct {
	operations        map[operationKey]*operation
	chatMessageSchema *openapi3.Schema
}

// ParseDocument parses openapi.yaml.
func ParseDocument() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
}

var loadRequestRules = sync.OnceValues(func() (requestRules, error) {
	document, err := ParseDocument()
	if err != nil {
		return requestRules{}, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	rules := requestRules{operations: map[operationKey]*operation{}, chatMessageSchema: document.Components.Schemas["ChatMessageInput"].Value}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	emptyDocument := &openapi3.T{OpenAPI: document.OpenAPI}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			current, err := buildOperation(definition)
			if err != nil {
				return requestRules{}, err
			}
			// Authentication runs before validation, so the validator gets no security requirements.
			current.route = &routers.Route{
				Spec:      emptyDocument,
				PathItem:  &openapi3.PathItem{Parameters: pathItem.Parameters},
				Operation: &openapi3.Operation{Parameters: definition.Parameters, RequestBody: definition.RequestBody},
			}
			rules.operations[operationKey{method: method, path: ginPathReplacer.Replace(path)}] = current
		}
	}
	return rules, nil
})

func buildOperation(definition *openapi3.Operation) (*operation, error) {
	current := &operation{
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
	return current, nil
}
