// Package testdb gives each test a schema of its own on a real PostgreSQL server.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/bendline_dev?sslmode=disable"

// packageDatabaseURL is set by RunTests before any test starts.
var packageDatabaseURL url.URL

// RunTests is the body of a TestMain. It creates a temporary database on the server of
// DATABASE_URL, runs the package's tests and drops the database with all their schemas.
func RunTests(m *testing.M) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		log.Fatalf("parse DATABASE_URL: %v", err)
	}
	databaseName := generateName("bendline_test")
	if err := executeOnServer(*serverURL, "CREATE DATABASE "+databaseName); err != nil {
		log.Fatalf("the tests need a running PostgreSQL server at DATABASE_URL: %v", err)
	}
	packageDatabaseURL = *serverURL
	packageDatabaseURL.Path = "/" + databaseName

	m.Run()

	if err := executeOnServer(*serverURL, "DROP DATABASE "+databaseName+" WITH (FORCE)"); err != nil {
		log.Fatalf("drop database %s: %v", databaseName, err)
	}
}

// Schema is an isolated namespace for one test's tables.
type Schema struct {
	// URL selects the schema. Its connections have the schema's name as their application_name.
	URL  string
	name string
	t    testing.TB
}

// CreateSchema creates an empty schema.
func CreateSchema(t testing.TB) *Schema {
	t.Helper()
	name := generateName("test")
	schemaURL := packageDatabaseURL
	query := schemaURL.Query()
	query.Set("search_path", name)
	query.Set("application_name", name)
	schemaURL.RawQuery = query.Encode()

	schema := &Schema{URL: schemaURL.String(), name: name, t: t}
	schema.Execute("CREATE SCHEMA " + name)
	return schema
}

// Execute runs one statement and returns the number of rows that it changed or selected.
func (s *Schema) Execute(statement string, arguments ...any) int {
	s.t.Helper()
	rowCount, err := execute(s.URL, statement, arguments...)
	require.NoError(s.t, err)
	return rowCount
}

// LockTable blocks all writes to a table until unlock is called.
func (s *Schema) LockTable(table string) (unlock func()) {
	s.t.Helper()
	connection, err := pgx.Connect(s.t.Context(), s.URL)
	require.NoError(s.t, err)
	unlock = func() { require.NoError(s.t, connection.Close(context.Background())) }
	s.t.Cleanup(unlock)
	_, err = connection.Exec(s.t.Context(), "BEGIN; LOCK TABLE "+table+" IN EXCLUSIVE MODE")
	require.NoError(s.t, err)
	return unlock
}

// ConnectionState is a condition on a row of pg_stat_activity.
type ConnectionState string

// The states that tests wait for.
const (
	Listening      ConnectionState = "query LIKE 'LISTEN %' AND state = 'idle'"
	WaitingForLock ConnectionState = "wait_event_type = 'Lock'"
)

// WaitForConnections waits until at least count connections to the schema are in state.
func (s *Schema) WaitForConnections(state ConnectionState, count int) {
	s.t.Helper()
	deadline := time.Now().Add(30 * time.Second)
	for s.selectConnections("pid", state) < count {
		require.True(s.t, time.Now().Before(deadline), "timed out waiting for %d connections with %s", count, state)
		time.Sleep(20 * time.Millisecond)
	}
}

// TerminateConnections ends the connections to the schema that are in state.
func (s *Schema) TerminateConnections(state ConnectionState) {
	s.t.Helper()
	require.Positive(s.t, s.selectConnections("pg_terminate_backend(pid, 30000)", state))
}

func (s *Schema) selectConnections(expression string, state ConnectionState) int {
	query := fmt.Sprintf("SELECT %s FROM pg_stat_activity WHERE application_name = $1 AND %s", expression, state)
	return s.Execute(query, s.name)
}

func executeOnServer(serverURL url.URL, statement string) error {
	serverURL.Path = "/postgres"
	_, err := execute(serverURL.String(), statement)
	return err
}

func execute(databaseURL, statement string, arguments ...any) (rowCount int, err error) {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return 0, err
	}
	defer connection.Close(ctx)
	result, err := connection.Exec(ctx, statement, arguments...)
	return int(result.RowsAffected()), err
}

func generateName(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text())
}
