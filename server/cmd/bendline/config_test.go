package main

import (
	"fmt"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"
)

func parseVariables(variables ...string) (serveConfig, error) {
	return parseServeConfig(append([]string{"DATABASE_URL=postgres:///bendline", "JWT_SECRET=secret"}, variables...))
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	actualConfig, err := parseVariables("TRUSTED_PROXIES=")

	require.NoError(t, err)
	require.Equal(t, serveConfig{
		Database:      databaseConfig{URL: "postgres:///bendline"},
		JWTSecret:     "secret",
		ListenAddress: ":8080",
		AuthRateLimit: 10,
		LogLevel:      slog.LevelInfo,
	}, actualConfig)
}

func TestAllowedOriginsIgnoreSpacesAndTrailingSlashes(t *testing.T) {
	actualConfig, err := parseVariables("ALLOWED_ORIGINS=https://a.example/, https://b.example")

	require.NoError(t, err)
	require.Equal(t, originList{"https://a.example", "https://b.example"}, actualConfig.AllowedOrigins)
}

func TestTrustedProxiesAcceptAddressesAndPrefixes(t *testing.T) {
	actualConfig, err := parseVariables("TRUSTED_PROXIES=127.0.0.1, ::1,192.0.2.0/24")

	require.NoError(t, err)
	require.Equal(t, "[127.0.0.1/32 ::1/128 192.0.2.0/24]", fmt.Sprint(actualConfig.TrustedProxies))
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for expectedName, value := range map[string]string{
		"DATABASE_URL":    "",
		"JWT_SECRET":      "",
		"ALLOWED_ORIGINS": "a.example",
		"TRUSTED_PROXIES": "localhost",
		"AUTH_RATE_LIMIT": "0",
	} {
		_, err := parseVariables(expectedName + "=" + value)

		require.ErrorContains(t, err, expectedName)
	}
}
