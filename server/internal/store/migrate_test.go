package store

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bendline/server/internal/testdb"
)

func TestNewDatabaseHasNoAccounts(t *testing.T) {
	schema := testdb.CreateSchema(t)

	openStore(t, schema)

	require.Zero(t, schema.Execute("SELECT FROM users"))
}

func TestOpenKeepsExistingData(t *testing.T) {
	schema := testdb.CreateSchema(t)
	expectedPassword, err := openStore(t, schema).CreateUser(t.Context(), "operator", "hash")
	require.NoError(t, err)

	actualPassword, err := openStore(t, schema).FindPassword(t.Context(), "operator")

	require.NoError(t, err)
	require.Equal(t, expectedPassword, actualPassword)
}

func TestSeveralInstancesCanMigrateAtOnce(t *testing.T) {
	schema := testdb.CreateSchema(t)

	var instances sync.WaitGroup
	for range 4 {
		instances.Go(func() {
			database, err := Open(t.Context(), schema.URL)
			if assert.NoError(t, err) {
				database.Close()
			}
		})
	}
	instances.Wait()
}

func TestDownMigrationsUndoUpMigrations(t *testing.T) {
	migrator, err := newMigrator(openStore(t, testdb.CreateSchema(t)).pool)
	require.NoError(t, err)
	defer migrator.Close()

	require.NoError(t, migrator.Down())

	require.NoError(t, migrator.Up())
}

func TestOpenRefusesTheSchemaOfANewerRelease(t *testing.T) {
	schema := testdb.CreateSchema(t)
	openStore(t, schema)
	schema.Execute("UPDATE schema_migrations SET version = 9999")

	_, err := Open(t.Context(), schema.URL)

	require.ErrorContains(t, err, "no migration found for version 9999")
}
