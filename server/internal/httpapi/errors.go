package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/go-chi/chi/v5/middleware"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

var statusesByCode = map[api.ProblemCode]int{
	api.ProblemCodeMalformedRequest:      http.StatusBadRequest,
	api.ProblemCodeUnauthenticated:       http.StatusUnauthorized,
	api.ProblemCodeInvalidCredentials:    http.StatusUnauthorized,
	api.ProblemCodeAccountNotApproved:    http.StatusForbidden,
	api.ProblemCodeRoleRequired:          http.StatusForbidden,
	api.ProblemCodeNotFound:              http.StatusNotFound,
	api.ProblemCodeReferenceNotFound:     http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:      http.StatusMethodNotAllowed,
	api.ProblemCodeVersionConflict:       http.StatusConflict,
	api.ProblemCodeUsernameTaken:         http.StatusConflict,
	api.ProblemCodeAlreadyMember:         http.StatusConflict,
	api.ProblemCodeRequestAlreadyDecided: http.StatusConflict,
	api.ProblemCodeLastAdministrator:     http.StatusConflict,
	api.ProblemCodeCursorExpired:         http.StatusGone,
	api.ProblemCodeBodyTooLarge:          http.StatusRequestEntityTooLarge,
	api.ProblemCodeUnsupportedMediaType:  http.StatusUnsupportedMediaType,
	api.ProblemCodeValidationFailed:      http.StatusUnprocessableEntity,
	api.ProblemCodeUnknownShopCode:       http.StatusUnprocessableEntity,
	api.ProblemCodeIncorrectPassword:     http.StatusUnprocessableEntity,
	api.ProblemCodeInvalidResetCode:      http.StatusUnprocessableEntity,
	api.ProblemCodeIdempotencyKeyReused:  http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:           http.StatusTooManyRequests,
	api.ProblemCodeInternalError:         http.StatusInternalServerError,
	api.ProblemCodeServiceUnavailable:    http.StatusServiceUnavailable,
}

// writeError logs err and answers with its problem details.
func (s *Server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	failure := classifyError(err)
	status := statusesByCode[failure.Code]
	logger := s.logger.With("method", request.Method, "path", request.URL.Path,
		"client", middleware.GetClientIP(request.Context()), "status", status)
	if status >= http.StatusInternalServerError {
		logger.Error("request failed", "error", err)
	} else {
		// The detail is not logged, because it can quote the body.
		logger.Info("request refused", "code", failure.Code, "field", failure.Field)
	}

	body := api.Problem{
		Title:         http.StatusText(status),
		Status:        status,
		Code:          failure.Code,
		Detail:        failure.Detail,
		CurrentRecord: failure.CurrentRecord,
	}
	if failure.Field != "" {
		body.Field = &failure.Field
	}
	if status == http.StatusUnauthorized {
		writer.Header().Set("WWW-Authenticate", "Bearer")
	}
	writer.Header().Set("Content-Type", "application/problem+json")
	writer.WriteHeader(status)
	// Writing fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}

// classifyError returns what a client may learn about err.
func classifyError(err error) *problem.Error {
	if failure, isProblem := errors.AsType[*problem.Error](err); isProblem {
		return failure
	}
	if store.IsUnavailable(err) {
		return problem.New(api.ProblemCodeServiceUnavailable, "database is unavailable")
	}
	return problem.New(api.ProblemCodeInternalError, "unexpected error; the server's log has the cause")
}

// writeBindingError answers input that matches its schema but not the generated Go type, such as
// the integer 1.0 or a repeated header.
func (s *Server) writeBindingError(writer http.ResponseWriter, request *http.Request, err error) {
	s.writeError(writer, request, problem.New(api.ProblemCodeMalformedRequest, "%v", err))
}

// recoverPanic answers a panic with 500. The app would take a dropped connection for an outage.
func (s *Server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if cause := recover(); cause != nil {
				s.writeError(writer, request, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}
