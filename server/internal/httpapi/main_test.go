package httpapi_test

import (
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"bendline/server/internal/apitest"
	"bendline/server/internal/auth"
	"bendline/server/internal/events"
	"bendline/server/internal/httpapi"
	"bendline/server/internal/store"
	"bendline/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

// testServer is one server instance with a clock that tests can advance.
type testServer struct {
	anonymous   apitest.Client
	baseURL     string
	schema      *testdb.Schema
	database    *store.Store
	clockOffset atomic.Int64
}

// startServer starts a server on an empty schema, and runs the test in parallel with the others.
func startServer(t *testing.T, configure ...func(*httpapi.Options)) *testServer {
	t.Parallel()
	return startInstance(t, testdb.CreateSchema(t), configure...)
}

// startShop starts a server and returns its only shop.
func startShop(t *testing.T) apitest.Shop {
	return startServer(t).createShop()
}

func startInstance(t *testing.T, schema *testdb.Schema, configure ...func(*httpapi.Options)) *testServer {
	database, err := store.Open(t.Context(), schema.URL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	tokenSigner, err := auth.NewTokenSigner(strings.Repeat("s", 32))
	require.NoError(t, err)

	server := &testServer{schema: schema, database: database}
	options := httpapi.Options{
		Store:         database,
		Hub:           events.NewHub(),
		TokenSigner:   tokenSigner,
		Hasher:        auth.Hasher{Cost: bcrypt.MinCost},
		Logger:        slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:           server.now,
		AuthRateLimit: 1000,
	}
	for _, apply := range configure {
		apply(&options)
	}
	apiServer, err := httpapi.NewServer(options)
	require.NoError(t, err)
	t.Cleanup(apiServer.CloseEventStreams)

	var relay sync.WaitGroup
	relay.Go(func() { options.Hub.RelayChanges(t.Context(), database, options.Logger) })
	t.Cleanup(relay.Wait)

	httpServer := httptest.NewServer(apiServer)
	t.Cleanup(httpServer.Close)
	server.baseURL = httpServer.URL
	server.anonymous = apitest.NewClient(t, httpServer.URL)
	return server
}

func (s *testServer) now() time.Time {
	return time.Now().Add(time.Duration(s.clockOffset.Load()))
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

func (s *testServer) createShop() apitest.Shop {
	return s.anonymous.CreateShop(s.database, "Test Shop")
}

type collectionTest func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record)

// runForEachCollection runs test once per collection, with a stored record of it at version 1.
func runForEachCollection(t *testing.T, test collectionTest) {
	t.Parallel()
	for _, path := range apitest.CollectionPaths {
		t.Run(path[1:], func(t *testing.T) {
			shop := startShop(t)
			test(t, shop, path, shop.Admin.CreateFixtures().FindRecord(path))
		})
	}
}
