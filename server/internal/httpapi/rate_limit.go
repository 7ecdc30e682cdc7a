package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

const (
	rateLimitWindow = 5 * time.Minute
	// A whole shop signs in from one address when a shift starts.
	addressLimitFactor = 20
)

// createRateLimitMiddleware limits the operations that check a password or a code. A username has
// a counter per operation, so that failed sign-ins do not block the password reset that follows.
func createRateLimitMiddleware(usernameLimit int) api.StrictMiddlewareFunc {
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	usernameLimiter := httprate.NewRateLimiter(usernameLimit, rateLimitWindow, headers)
	addressLimiter := httprate.NewRateLimiter(usernameLimit*addressLimitFactor, rateLimitWindow, headers)

	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		return func(ctx context.Context, writer http.ResponseWriter, request *http.Request, input any) (any, error) {
			username, isLimited := findRateLimitedUsername(ctx, input)
			if !isLimited {
				return next(ctx, writer, request, input)
			}
			address := httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
			if addressLimiter.OnLimit(writer, request, address) {
				return nil, problem.New(api.ProblemCodeRateLimited, "too many attempts from address %q", address)
			}
			if usernameLimiter.OnLimit(writer, request, operationID+" "+store.NormalizeUsername(username)) {
				return nil, problem.New(api.ProblemCodeRateLimited, "too many attempts for username %q", username)
			}
			return next(ctx, writer, request, input)
		}
	}
}

func findRateLimitedUsername(ctx context.Context, input any) (username string, isLimited bool) {
	switch input := input.(type) {
	case api.RegisterRequestObject:
		return input.Body.Username, true
	case api.CreateSessionRequestObject:
		return input.Body.Username, true
	case api.ResetPasswordRequestObject:
		return input.Body.Username, true
	case api.ChangePasswordRequestObject, api.CreateAccessRequestRequestObject:
		return getCaller(ctx).Username, true
	default:
		return "", false
	}
}
