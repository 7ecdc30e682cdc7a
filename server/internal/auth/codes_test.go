package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"bendline/server/internal/auth"
)

func TestShopCodeHasSixUnambiguousCharacters(t *testing.T) {
	for range 200 {
		require.Regexp(t, `^[A-HJ-NP-Z2-9]{6}$`, auth.GenerateShopCode())
	}
}

func TestResetCodeHasEightCharactersAndMatchesItsHash(t *testing.T) {
	hasher := auth.Hasher{Cost: bcrypt.MinCost}

	code, err := auth.GenerateResetCode(hasher, time.Now())

	require.NoError(t, err)
	require.Len(t, code.Plaintext, 8)
	require.True(t, hasher.VerifySecret(code.Hash, code.Plaintext))
}

func TestNormalizeCodeAcceptsACodeAsTyped(t *testing.T) {
	for _, typedCode := range []string{"ABC234", "abc234", " abc 234\n", "ABC-234", "ABC\u2013234", "ABC\u00a0234"} {
		require.Equal(t, "ABC234", auth.NormalizeCode(typedCode))
	}
}
