// Package server holds the OpenAPI document that defines the HTTP API.
package server

import _ "embed"

//go:generate go tool oapi-codegen -config internal/apitypes/codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config internal/api/codegen.yaml openapi.yaml

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
