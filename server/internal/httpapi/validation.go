package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"io"
	"maps"
	"mime"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

const (
	maxBodyBytes  = 1 << 20
	jsonMediaType = "application/json"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	// In a request, readOnly properties are optional; clients may send them back.
	openapi3.VisitAsRequest(),
	openapi3.DisableReadOnlyValidation(),
	// The details would copy the value, which can be a password, into the response.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}$`)),
}

// validateRequest checks the parameters and the body against the operation's schemas.
func (s *Server) validateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		operation := s.operations.findOperation(request)
		err := validateParameters(request, operation.parameters)
		if err == nil && operation.body != nil {
			err = validateBody(writer, request, operation.body.Value)
		}
		if err != nil {
			s.writeError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

func validateParameters(request *http.Request, parameters openapi3.Parameters) error {
	for _, parameter := range parameters {
		name := parameter.Value.Name
		input := &openapi3filter.RequestValidationInput{
			Request:    request,
			PathParams: map[string]string{name: chi.URLParam(request, name)},
			Options:    &openapi3filter.Options{SchemaValidationOptions: schemaOptions},
		}
		// This also writes the default of an absent parameter into the request.
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
			return problem.NewValidation(name, "%v", err)
		}
	}
	return nil
}

// validateBody leaves the body readable for the handler.
func validateBody(writer http.ResponseWriter, request *http.Request, definition *openapi3.RequestBody) error {
	body, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ProblemCodeBodyTooLarge, "body must be at most %d bytes", maxBodyBytes)
	}
	if err != nil {
		// An interrupted upload says nothing about the content, so the status is one that clients retry.
		return problem.New(api.ProblemCodeServiceUnavailable, "body was not received completely")
	}
	request.Body = io.NopCloser(bytes.NewReader(body))

	if len(body) == 0 {
		if definition.Required {
			return problem.New(api.ProblemCodeMalformedRequest, "body is required")
		}
		return nil
	}
	contentType := request.Header.Get("Content-Type")
	if mediaType, _, _ := mime.ParseMediaType(contentType); mediaType != jsonMediaType {
		return problem.New(api.ProblemCodeUnsupportedMediaType, "Content-Type must be %s, got %q", jsonMediaType, contentType)
	}
	value, err := parseStrictJSON(body)
	if err != nil {
		return err
	}
	err = definition.Content[jsonMediaType].Schema.Value.VisitJSON(value, schemaOptions...)
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		field := findInvalidField(schemaError)
		return problem.NewValidation(field, "%s: %s", cmp.Or(field, "body"), schemaError.Reason)
	}
	return err
}

func findInvalidField(schemaError *openapi3.SchemaError) string {
	path := schemaError.JSONPointer()
	// For an unknown property the pointer ends at the enclosing object.
	if object, isObject := schemaError.Value.(map[string]any); isObject && schemaError.SchemaField == "properties" {
		for _, name := range slices.Sorted(maps.Keys(object)) {
			if schemaError.Schema.Properties[name] == nil {
				path = append(path, name)
				break
			}
		}
	}
	return strings.Join(path, ".")
}
