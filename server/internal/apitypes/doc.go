// Package apitypes holds the request and response types generated from openapi.yaml.
// It has no HTTP dependency, so domains accept and return these types directly.
package apitypes
