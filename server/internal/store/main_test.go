package store

import (
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

func openStore(t *testing.T, schema *testdb.Schema) *Store {
	database, err := Open(t.Context(), schema.URL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}
