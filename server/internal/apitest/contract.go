package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"bendline/server/api"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, routers.Router) {
	contract, err := api.LoadContract()
	if err != nil {
		panic(err)
	}
	router, err := legacy.NewRouter(contract)
	if err != nil {
		panic(err)
	}
	return contract, router
})

// Validate checks the response's status, media type and body against the contract.
func (r Response) Validate() error {
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: findRoute(r.request)},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	if err := openapi3filter.ValidateResponse(r.request.Context(), input.SetBodyBytes(r.Body)); err != nil {
		return err
	}
	if r.Status < http.StatusBadRequest {
		return nil
	}
	return validateProblemStatus(r.Status, r.Body)
}

// findRoute returns the request's operation, or for a request without one an operation that fails.
func findRoute(request *http.Request) *routers.Route {
	contract, router := loadContract()
	if route, _, err := router.FindRoute(request); err == nil {
		return route
	}
	responses := openapi3.NewResponses(openapi3.WithName("default", contract.Components.Responses["Failure"].Value))
	return &routers.Route{Spec: contract, Operation: &openapi3.Operation{Responses: responses}}
}

// validateProblemStatus checks status against the table in the description of ProblemCode.
func validateProblemStatus(status int, body []byte) error {
	var problem api.Problem
	if err := json.Unmarshal(body, &problem); err != nil {
		return err
	}
	tableRow := regexp.MustCompile(fmt.Sprintf("\\| %d \\|.*`%s`", status, problem.Code))
	if problem.Status != status || !tableRow.MatchString(getSchema("ProblemCode").Description) {
		return fmt.Errorf("status %d is not the contract's status for %s", status, body)
	}
	return nil
}

func getSchema(name string) *openapi3.Schema {
	contract, _ := loadContract()
	return contract.Components.Schemas[name].Value
}
