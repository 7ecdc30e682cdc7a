package httpapi_test

import (
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/httpapi"
)

const (
	usernameLimit = 2
	addressLimit  = 40
)

func setLowRateLimit(options *httpapi.Options) {
	options.AuthRateLimit = usernameLimit
}

func exhaustAddressLimit(client apitest.Client) {
	for range addressLimit {
		client.SignIn(uuid.NewString(), apitest.Password).RequireProblem(api.ProblemCodeInvalidCredentials)
	}
}

func TestAttemptsAreLimitedPerUsername(t *testing.T) {
	t.Parallel()
	attempts := map[string]func(user apitest.Client) apitest.Response{
		"register":        func(user apitest.Client) apitest.Response { return register(user, user.Username, newPassword) },
		"sign in":         func(user apitest.Client) apitest.Response { return user.SignIn(user.Username, newPassword) },
		"change password": func(user apitest.Client) apitest.Response { return changePassword(user, newPassword) },
		"reset password":  func(user apitest.Client) apitest.Response { return resetPassword(user, user.Username, "A") },
		"shop code": func(user apitest.Client) apitest.Response {
			return user.Post("/access-requests", api.AccessRequestInput{Name: "A", ShopName: "B", ShopCode: new("C")})
		},
	}
	for name, sendAttempt := range attempts {
		t.Run(name, func(t *testing.T) {
			unlimitedServer := startServer(t)
			baseURL := startInstance(t, unlimitedServer.schema, setLowRateLimit).baseURL
			user := unlimitedServer.anonymous.Register().WithBaseURL(baseURL)
			for range usernameLimit {
				require.NotEqual(t, http.StatusTooManyRequests, sendAttempt(user).Status)
			}

			response := sendAttempt(user)

			response.RequireProblem(api.ProblemCodeRateLimited)
			require.Equal(t, "300", response.Header.Get("Retry-After"))
		})
	}
}

func TestSpellingsOfOneUsernameShareALimit(t *testing.T) {
	user := startServer(t, setLowRateLimit).anonymous.Register()
	user.SignIn(strings.ToUpper(user.Username), newPassword)
	user.SignIn(" "+user.Username, newPassword)

	user.SignIn(user.Username, apitest.Password).RequireProblem(api.ProblemCodeRateLimited)
}

func TestFailedSignInsDoNotBlockAPasswordReset(t *testing.T) {
	shop := startServer(t, setLowRateLimit).createShop()
	for range usernameLimit {
		shop.Admin.SignIn(shop.Admin.Username, newPassword)
	}

	resetPassword(shop.Admin, shop.Admin.Username, issueResetCode(shop, shop.Admin)).RequireSuccess()
}

func TestAttemptsAreLimitedPerAddress(t *testing.T) {
	client := startServer(t, setLowRateLimit).anonymous

	exhaustAddressLimit(client)

	register(client, "operator", apitest.Password).RequireProblem(api.ProblemCodeRateLimited)
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	client := startServer(t, setLowRateLimit).anonymous
	exhaustAddressLimit(client.WithHeader("X-Forwarded-For", "192.0.2.1"))

	response := register(client.WithHeader("X-Forwarded-For", "192.0.2.2"), "operator", apitest.Password)

	response.RequireProblem(api.ProblemCodeRateLimited)
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	client := startServer(t, setLowRateLimit, func(options *httpapi.Options) {
		options.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	}).anonymous
	firstClient := client.WithHeader("X-Forwarded-For", "192.0.2.1")
	secondClient := client.WithHeader("X-Forwarded-For", "192.0.2.2")

	exhaustAddressLimit(firstClient)

	register(firstClient, "operator", apitest.Password).RequireProblem(api.ProblemCodeRateLimited)
	register(secondClient, "operator", apitest.Password).RequireSuccess()
}

func TestRefreshAndSyncAreNotRateLimited(t *testing.T) {
	admin := startServer(t, setLowRateLimit).createShop().Admin

	for range addressLimit + 1 {
		admin = rotateTokens(admin)
		admin.Get("/changes").RequireSuccess()
	}
}
