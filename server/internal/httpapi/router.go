package httpapi

import (
	"compress/gzip"
	"context"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

const (
	requestTimeout         = 30 * time.Second
	preflightMaxAgeSeconds = 3600
)

func (s *Server) createRouter(options Options) http.Handler {
	router := chi.NewRouter()
	router.Use(
		createClientAddressMiddleware(options.TrustedProxies),
		s.recoverPanic,
		// A device's HTTP cache would keep shop data after sign-out.
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	// The cors package reads an empty list as "allow all".
	if len(options.AllowedOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: options.AllowedOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowedHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key"},
			ExposedHeaders: []string{"Retry-After"},
			MaxAge:         preflightMaxAgeSeconds,
		}))
	}
	router.NotFound(func(writer http.ResponseWriter, request *http.Request) {
		s.writeError(writer, request, problem.New(api.ProblemCodeNotFound, "path %q does not exist", request.URL.Path))
	})
	router.MethodNotAllowed(func(writer http.ResponseWriter, request *http.Request) {
		s.writeError(writer, request, problem.New(api.ProblemCodeMethodNotAllowed,
			"path %q has no %s operation", request.URL.Path, request.Method))
	})
	router.Get("/events", s.streamEvents)

	handler := api.NewStrictHandlerWithOptions(s,
		[]api.StrictMiddlewareFunc{createRateLimitMiddleware(options.AuthRateLimit)},
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: s.writeBindingError, ResponseErrorHandlerFunc: s.writeError},
	)
	api.HandlerWithOptions(handler, api.ChiServerOptions{
		// Middleware added by With runs after routing, when the operation is known.
		BaseRouter: router.With(
			middleware.Maybe(middleware.Compress(gzip.BestSpeed), isGetRequest),
			applyTimeout,
			s.authorizeRequest,
			s.validateRequest,
		),
		ErrorHandlerFunc: s.writeBindingError,
	})
	return router
}

func createClientAddressMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func isGetRequest(request *http.Request) bool {
	return request.Method == http.MethodGet
}

func applyTimeout(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(writer, request.WithContext(ctx))
	})
}
