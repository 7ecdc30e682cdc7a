package httpapi

import (
	"bytes"
	"errors"
	"slices"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

// parseStrictJSON refuses the JSON that encoding/json, which binds the body later, would alter
// silently (duplicate names, invalid UTF-8, lone surrogates) or PostgreSQL cannot store (NUL).
func parseStrictJSON(body []byte) (any, error) {
	var value any
	err := json.Unmarshal(body, &value)
	if err == nil {
		return value, rejectNUL(body)
	}
	if !jsontext.Value(body).IsValid(jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true)) {
		return nil, problem.New(api.ProblemCodeMalformedRequest, "body is not JSON: %v", err)
	}
	var pointer jsontext.Pointer
	if syntacticError, isSyntactic := errors.AsType[*jsontext.SyntacticError](err); isSyntactic {
		pointer = syntacticError.JSONPointer
	} else if semanticError, isSemantic := errors.AsType[*json.SemanticError](err); isSemantic {
		pointer = semanticError.JSONPointer
	}
	return nil, problem.NewValidation(formatFieldPath(pointer), "%v", err)
}

// rejectNUL fails on the first string or name in the valid JSON body that contains U+0000.
func rejectNUL(body []byte) error {
	// This escape is the only way to write NUL in JSON, but it also occurs in `\\u0000`.
	if !bytes.Contains(body, []byte(`\u0000`)) {
		return nil
	}
	decoder := jsontext.NewDecoder(bytes.NewReader(body))
	for token, err := decoder.ReadToken(); err == nil; token, err = decoder.ReadToken() {
		if strings.ContainsRune(token.String(), 0) {
			field := formatFieldPath(decoder.StackPointer())
			return problem.NewValidation(field, "%q must not contain U+0000", field)
		}
	}
	return nil
}

func formatFieldPath(pointer jsontext.Pointer) string {
	return strings.Join(slices.Collect(pointer.Tokens()), ".")
}
