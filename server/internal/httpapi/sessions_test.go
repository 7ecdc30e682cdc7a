package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

func register(client apitest.Client, username, password string) apitest.Response {
	return client.Post("/auth/register", api.Credentials{Username: username, Password: password})
}

func rotateTokens(client apitest.Client) apitest.Client {
	return client.WithTokens(apitest.DecodeBody[api.Tokens](client.RefreshSession()))
}

func TestRegisterCreatesCredentialsOnly(t *testing.T) {
	client := startServer(t).anonymous

	tokens := apitest.DecodeBody[api.Tokens](register(client, " Brake One ", apitest.Password))

	actualAccount := client.WithTokens(tokens).FetchAccount()
	require.Equal(t, api.Me{ID: actualAccount.ID, Username: "Brake One", Status: api.AccountStatusNone}, actualAccount)
}

func TestRegisterRefusesATakenUsernameInAnotherLetterCase(t *testing.T) {
	client := startServer(t).anonymous
	register(client, "operator", apitest.Password).RequireSuccess()

	register(client, " OPERATOR ", apitest.Password).RequireFieldProblem(api.ProblemCodeUsernameTaken, "username")
}

func TestRegisterRefusesABlankUsername(t *testing.T) {
	client := startServer(t).anonymous

	for _, username := range []string{"", "  ", "\u00a0\u3000"} {
		register(client, username, apitest.Password).RequireInvalidField("username")
	}
}

func TestPasswordLengthIsCountedInBytes(t *testing.T) {
	client := startServer(t).anonymous

	register(client, "seven", strings.Repeat("a", 7)).RequireInvalidField("password")
	register(client, "eight", strings.Repeat("é", 4)).RequireSuccess()
	register(client, "seventy-two", strings.Repeat("é", 36)).RequireSuccess()
	register(client, "seventy-three", strings.Repeat("é", 36)+"a").RequireInvalidField("password")
}

func TestSignInRefusesBytesBeyondBcryptsLimit(t *testing.T) {
	client := startServer(t).anonymous
	password := strings.Repeat("é", 36)
	register(client, "operator", password).RequireSuccess()

	client.SignIn("operator", password+"a").RequireInvalidField("password")
}

func TestSignInIgnoresLetterCaseOuterSpacesAndComposition(t *testing.T) {
	client := startServer(t).anonymous
	register(client, "Op\u00e9rateur", apitest.Password).RequireSuccess()

	client.SignIn(" OPE\u0301RATEUR ", apitest.Password).RequireSuccess()
}

func TestSignInAnswersAWrongPasswordLikeAnUnknownUsername(t *testing.T) {
	user := startServer(t).anonymous.Register()

	expectedProblem := user.SignIn(user.Username, "wrong password").RequireProblem(api.ProblemCodeInvalidCredentials)

	require.Equal(t, expectedProblem, user.SignIn("unknown", apitest.Password).Problem())
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server := startServer(t)
	user := server.anonymous.Register()

	server.advanceClock(14 * time.Minute)
	user.Get("/me").RequireSuccess()
	server.advanceClock(time.Minute)
	user.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestRefreshTokenExpiresAfter30Days(t *testing.T) {
	server := startServer(t)
	user := server.anonymous.Register()

	server.advanceClock(30 * 24 * time.Hour)

	user.RefreshSession().RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	server := startServer(t)
	user := server.anonymous.Register()

	for range 2 {
		server.advanceClock(29 * 24 * time.Hour)
		require.NoError(t, server.database.DeleteExpiredRows(t.Context(), server.now()))
		user = rotateTokens(user)
	}

	user.Get("/me").RequireSuccess()
}

func TestRefreshTokenStaysValidUntilItsSuccessorIsUsed(t *testing.T) {
	first := startServer(t).anonymous.Register()
	lostSuccessor := rotateTokens(first)
	require.NotEqual(t, first.Tokens.RefreshToken, lostSuccessor.Tokens.RefreshToken)

	second := rotateTokens(first)

	rotateTokens(second).Get("/me").RequireSuccess()
}

func TestReusedRefreshTokenRevokesOnlyItsSession(t *testing.T) {
	first := startServer(t).anonymous.Register()
	otherDevice := first.CreateSession()
	third := rotateTokens(rotateTokens(first))

	first.RefreshSession().RequireProblem(api.ProblemCodeUnauthenticated)

	third.RefreshSession().RequireProblem(api.ProblemCodeUnauthenticated)
	third.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	otherDevice.Get("/me").RequireSuccess()
}

func TestSimultaneousRefreshesSignNobodyOut(t *testing.T) {
	user := startServer(t).anonymous.Register()

	responses := apitest.SendConcurrently(user.RefreshSession, user.RefreshSession, user.RefreshSession)

	require.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
}

func TestTokenKindsAreNotInterchangeable(t *testing.T) {
	user := startServer(t).anonymous.Register()

	swapped := user.WithTokens(api.Tokens{AccessToken: user.Tokens.RefreshToken, RefreshToken: user.Tokens.AccessToken})

	swapped.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	swapped.RefreshSession().RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	user := startServer(t).anonymous.Register()
	otherDevice := user.CreateSession()

	user.Delete("/auth/session").RequireSuccess()

	user.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	user.RefreshSession().RequireProblem(api.ProblemCodeUnauthenticated)
	otherDevice.Get("/me").RequireSuccess()
}
