package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
)

// Response is a completely read HTTP response.
type Response struct {
	Status  int
	Header  http.Header
	Body    []byte
	t       testing.TB
	request *http.Request
}

// RequireSuccess stops the test unless the status is 2xx. Validate has checked which one.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
}

// RequireProblem stops the test unless the response is a problem with expectedCode.
func (r Response) RequireProblem(expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.Problem().Code, "status %d: %s", r.Status, r.Body)
	return r.Problem()
}

// RequireFieldProblem stops the test unless the response blames expectedField with expectedCode.
func (r Response) RequireFieldProblem(expectedCode api.ProblemCode, expectedField string) {
	r.t.Helper()
	require.Equal(r.t, &expectedField, r.RequireProblem(expectedCode).Field, "%s", r.Body)
}

// RequireInvalidField stops the test unless the response is validation_failed on expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	r.RequireFieldProblem(api.ProblemCodeValidationFailed, expectedField)
}

// Problem returns the problem details of a failure, or the zero Problem of a success.
func (r Response) Problem() api.Problem {
	var problem api.Problem
	if r.Status/100 != 2 {
		require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	}
	return problem
}

// Record returns the body of a successful response as a Record.
func (r Response) Record() Record {
	r.t.Helper()
	return DecodeBody[Record](r)
}

// DecodeBody returns the body of a successful response.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []Response) map[int]int {
	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
