package main

import (
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

type databaseConfig struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

type serveConfig struct {
	Database       databaseConfig
	JWTSecret      string      `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string      `env:"LISTEN_ADDRESS" envDefault:":8080"`
	AllowedOrigins originList  `env:"ALLOWED_ORIGINS"`
	TrustedProxies networkList `env:"TRUSTED_PROXIES"`
	AuthRateLimit  int         `env:"AUTH_RATE_LIMIT" envDefault:"10"`
	LogLevel       slog.Level  `env:"LOG_LEVEL" envDefault:"info"`
}

func parseServeConfig(environment []string) (serveConfig, error) {
	config, err := env.ParseAsWithOptions[serveConfig](env.Options{Environment: env.ToMap(environment)})
	if err == nil && config.AuthRateLimit < 1 {
		return config, fmt.Errorf("AUTH_RATE_LIMIT must be at least 1, got %d", config.AuthRateLimit)
	}
	return config, err
}

// originList holds origins without the trailing slash that a copied address has.
type originList []string

func (l *originList) UnmarshalText(text []byte) error {
	for _, origin := range splitList(text) {
		if origin != "*" && !strings.Contains(origin, "://") {
			return fmt.Errorf("ALLOWED_ORIGINS entry must be * or an origin such as https://example.com, got %q", origin)
		}
		*l = append(*l, strings.TrimSuffix(origin, "/"))
	}
	return nil
}

// networkList holds CIDR prefixes. A plain address is a network of one.
type networkList []netip.Prefix

func (l *networkList) UnmarshalText(text []byte) error {
	for _, entry := range splitList(text) {
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = fmt.Sprintf("%s/%d", address, address.BitLen())
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("TRUSTED_PROXIES entry must be an IP address or a CIDR prefix, got %q", entry)
		}
		*l = append(*l, prefix)
	}
	return nil
}

// splitList splits text at commas and spaces.
func splitList(text []byte) []string {
	return strings.Fields(strings.ReplaceAll(string(text), ",", " "))
}
