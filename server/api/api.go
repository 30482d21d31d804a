// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the OpenAPI document, against which requests are validated.
//
//go:embed openapi.yaml
var Specification []byte
