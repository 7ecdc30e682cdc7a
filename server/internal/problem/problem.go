// Package problem defines the error type for failures that a client causes and can act on.
package problem

import (
	"fmt"

	"bendline/server/api"
)

// Error is a failure with one of the contract's problem codes.
type Error struct {
	Code   api.ProblemCode
	Detail string
	// Field is the path of the body field or the name of the parameter at fault, if any.
	Field string
	// CurrentRecord is the server's copy in a version conflict.
	CurrentRecord api.ShopRecord
}

// New returns an Error whose detail is formatted as by fmt.Sprintf.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewValidation returns a validation_failed Error for field.
func NewValidation(field, format string, arguments ...any) *Error {
	return New(api.ProblemCodeValidationFailed, format, arguments...).WithField(field)
}

// WithField sets the field at fault and returns e.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

func (e *Error) Error() string {
	return e.Detail
}
