// Package api holds the OpenAPI contract and the types and routes generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=../tools/generate.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses and validates openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	contract, err := loader.LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := contract.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return contract, nil
}
