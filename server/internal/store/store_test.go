package store

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/internal/testdb"
)

func TestRefusedConnectionIsUnavailable(t *testing.T) {
	_, err := Open(t.Context(), testdb.CreateSchema(t).URL+"&dbname=missing_"+uuid.NewString())

	require.True(t, IsUnavailable(err), err)
}

func TestQueryTimeoutIsUnavailable(t *testing.T) {
	database := openStore(t, testdb.CreateSchema(t))
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := database.pool.Exec(ctx, "SELECT pg_sleep(10)")

	require.True(t, IsUnavailable(err), err)
}
