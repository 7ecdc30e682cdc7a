package store

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bendline/server/internal/auth"
	"bendline/server/internal/testdb"
)

func TestDeleteExpiredRowsKeepsWhatIsStillValid(t *testing.T) {
	schema := testdb.CreateSchema(t)
	database := openStore(t, schema)
	now := time.Now()
	password, err := database.CreateUser(t.Context(), "operator", "hash")
	require.NoError(t, err)
	_, err = database.CreateSession(t.Context(), password, now)
	require.NoError(t, err)
	resetCode := auth.ResetCode{Hash: "hash", ExpiresAt: now.Add(auth.ResetCodeLifetime)}
	require.NoError(t, database.SaveUserResetCode(t.Context(), "operator", resetCode))

	for _, testCase := range []struct {
		elapsed                                      time.Duration
		expectedResetCodeCount, expectedSessionCount int
	}{
		{auth.ResetCodeLifetime - time.Second, 1, 1},
		{auth.RefreshTokenLifetime - time.Second, 0, 1},
		{auth.RefreshTokenLifetime, 0, 0},
	} {
		require.NoError(t, database.DeleteExpiredRows(t.Context(), now.Add(testCase.elapsed)))

		require.Equal(t, testCase.expectedResetCodeCount, schema.Execute("SELECT FROM reset_codes"))
		require.Equal(t, testCase.expectedSessionCount, schema.Execute("SELECT FROM sessions"))
	}
}
