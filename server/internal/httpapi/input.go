package httpapi

import (
	"strings"

	"bendline/server/internal/problem"
)

// trimRequiredText removes outer spaces. It fails on text of only non-ASCII spaces, which passes
// the contract's \S pattern in Go.
func trimRequiredText(field, text string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", problem.NewValidation(field, "%s must not be blank", field)
	}
	return trimmed, nil
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
