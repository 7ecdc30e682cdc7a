// Package httpapi serves the contract in api/openapi.yaml. A request is routed, authorized,
// validated and rate-limited, in that order, before its handler runs.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/events"
	"bendline/server/internal/record"
	"bendline/server/internal/store"
)

// Options holds a Server's dependencies and settings.
type Options struct {
	Store       *store.Store
	Hub         *events.Hub
	TokenSigner *auth.TokenSigner
	Hasher      auth.Hasher
	Logger      *slog.Logger
	Now         func() time.Time
	// AllowedOrigins lists the origins from which a browser may call the API; "*" allows all.
	AllowedOrigins []string
	// TrustedProxies lists the networks whose X-Forwarded-For header names the client.
	TrustedProxies []netip.Prefix
	// AuthRateLimit is the number of attempts per username, operation and rate-limit window.
	AuthRateLimit int
}

// Server is the API's http.Handler.
type Server struct {
	store       *store.Store
	hub         *events.Hub
	tokenSigner *auth.TokenSigner
	hasher      auth.Hasher
	logger      *slog.Logger
	now         func() time.Time
	operations  operationTable
	router      http.Handler

	parts     recordHandler[api.Part]
	sequences recordHandler[api.Sequence]
	machines  recordHandler[api.Machine]
	tools     recordHandler[api.Tool]
	materials recordHandler[api.Material]
	testBends recordHandler[api.TestBend]

	shutdown     chan struct{}
	eventStreams sync.WaitGroup
}

// NewServer returns a Server for options.
func NewServer(options Options) (*Server, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	server := &Server{
		store:       options.Store,
		hub:         options.Hub,
		tokenSigner: options.TokenSigner,
		hasher:      options.Hasher,
		logger:      options.Logger,
		now:         options.Now,
		operations:  operations,
		parts:       recordHandler[api.Part]{options.Store, record.Parts},
		sequences:   recordHandler[api.Sequence]{options.Store, record.Sequences},
		machines:    recordHandler[api.Machine]{options.Store, record.Machines},
		tools:       recordHandler[api.Tool]{options.Store, record.Tools},
		materials:   recordHandler[api.Material]{options.Store, record.Materials},
		testBends:   recordHandler[api.TestBend]{options.Store, record.TestBends},
		shutdown:    make(chan struct{}),
	}
	server.router = server.createRouter(options)
	return server, nil
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.router.ServeHTTP(writer, request)
}

// CloseEventStreams closes the open WebSockets and waits for their handlers. Call it once, after
// http.Server.Shutdown, which ignores them.
func (s *Server) CloseEventStreams() {
	close(s.shutdown)
	s.eventStreams.Wait()
}
