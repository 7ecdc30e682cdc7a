package httpapi

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"

	"bendline/server/api"
)

// operation is what the contract requires of a request.
type operation struct {
	accessLevel accessLevel
	parameters  openapi3.Parameters
	// body is nil for an operation without a request body.
	body *openapi3.RequestBodyRef
}

type route struct {
	method      string
	pathPattern string
}

type operationTable map[route]operation

func loadOperations() (operationTable, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	operations := operationTable{}
	for pathPattern, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			accessName, _ := definition.Extensions["x-access"].(string)
			level, isKnown := accessLevelsByName[accessName]
			if !isKnown {
				return nil, fmt.Errorf("operation %s has unknown x-access %q", definition.OperationID, accessName)
			}
			operations[route{method, pathPattern}] = operation{
				accessLevel: level,
				parameters:  slices.Concat(pathItem.Parameters, definition.Parameters),
				body:        definition.RequestBody,
			}
		}
	}
	return operations, nil
}

// findOperation returns the operation of a routed request. The routes are generated from the same
// contract, so a miss is a programming error.
func (t operationTable) findOperation(request *http.Request) operation {
	pathPattern := chi.RouteContext(request.Context()).RoutePattern()
	match, isFound := t[route{request.Method, pathPattern}]
	if !isFound {
		panic(fmt.Sprintf("route %s %s is not in the contract", request.Method, pathPattern))
	}
	return match
}
