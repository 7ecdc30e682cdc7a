package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/internal/auth"
)

var secret = strings.Repeat("s", 32)

func TestSecretMustHaveAtLeast32Bytes(t *testing.T) {
	_, err := auth.NewTokenSigner(secret[1:])

	require.EqualError(t, err, "secret must be at least 32 bytes, got 31")
}

func TestOnlyTheSignersOwnTokensAreValid(t *testing.T) {
	signer, err := auth.NewTokenSigner(secret)
	require.NoError(t, err)
	tokens, err := signer.IssueTokens(auth.Session{ID: uuid.New(), Generation: 1}, time.Now())
	require.NoError(t, err)
	claims, err := signer.VerifyAccessToken(tokens.AccessToken, time.Now())
	require.NoError(t, err)
	claimsWithoutExpiry := claims
	claimsWithoutExpiry.ExpiresAt = nil

	for name, testCase := range map[string]struct {
		method          jwt.SigningMethod
		key             any
		claims          auth.Claims
		expectedIsValid bool
	}{
		"same method and secret": {jwt.SigningMethodHS256, []byte(secret), claims, true},
		"another secret":         {jwt.SigningMethodHS256, []byte(secret + "s"), claims, false},
		"another method":         {jwt.SigningMethodHS512, []byte(secret), claims, false},
		"no signature":           {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims, false},
		"no expiry":              {jwt.SigningMethodHS256, []byte(secret), claimsWithoutExpiry, false},
	} {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)

		_, err = signer.VerifyAccessToken(token, time.Now())

		require.Equal(t, testCase.expectedIsValid, err == nil, name)
	}
}
