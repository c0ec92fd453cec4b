package api_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
)

type operation struct {
	id, method, path string
	parameters       openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *openapi3.Schema
}

func loadOperations(t *testing.T) map[string]operation {
	t.Helper()
	document, err := servertest.LoadDocument()
	require.NoError(t, err)
	operations := map[string]operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			loaded := operation{id: definition.OperationID, method: method, path: path, parameters: slices.Concat(item.Parameters, definition.Parameters)}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				loaded.bodySchema = body.Value.Content["application/json"].Schema.Value
			}
			operations[loaded.id] = loaded
		}
	}
	return operations
}

// listInputs returns the schema of every parameter and every part of the body, by a path such as body.options.0.label.
func (o operation) listInputs() map[string]*openapi3.Schema {
	inputs := map[string]*openapi3.Schema{}
	var addInput func(path string, schema *openapi3.Schema)
	addInput = func(path string, schema *openapi3.Schema) {
		schema = unwrapSchema(schema)
		inputs[path] = schema
		for name, property := range schema.Properties {
			addInput(path+"."+name, property.Value)
		}
		if schema.Items != nil {
			addInput(path+".0", schema.Items.Value)
		}
	}
	for _, parameter := range o.parameters {
		addInput(parameter.Value.Name, parameter.Value.Schema.Value)
	}
	if o.bodySchema != nil {
		addInput("body", o.bodySchema)
	}
	return inputs
}

// unwrapSchema returns the target of a nullable reference, or else the schema itself.
func unwrapSchema(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 1 {
		return schema.AllOf[0].Value
	}
	return schema
}

func listSortedKeys[Value any](values map[string]Value) []string {
	return slices.Sorted(maps.Keys(values))
}

func isWithinPath(path, parentPath string) bool {
	return strings.HasPrefix(path+".", parentPath+".")
}

func isBounded(schema *openapi3.Schema) bool {
	switch {
	case len(schema.Enum) > 0 || schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("string"):
		return schema.MaxLength != nil || slices.Contains([]string{"uuid", "date", "date-time"}, schema.Format)
	case schema.Type.Is("array"):
		return schema.MaxItems != nil
	case schema.Type.Is("object"):
		return schema.AdditionalProperties.Has != nil && !*schema.AdditionalProperties.Has
	default:
		return schema.Min != nil && schema.Max != nil
	}
}

func TestEveryInputHasBounds(t *testing.T) {
	t.Parallel()
	var unboundedInputs []string

	for _, current := range loadOperations(t) {
		for path, schema := range current.listInputs() {
			if !isBounded(schema) {
				unboundedInputs = append(unboundedInputs, current.id+" "+path)
			}
		}
	}

	// Apple may add fields to its notification, so only the size limit of all bodies bounds that object.
	assert.Equal(t, []string{"receiveAppStoreNotification body"}, unboundedInputs)
}
