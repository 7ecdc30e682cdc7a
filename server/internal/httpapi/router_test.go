package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/httpapi"
	"bendline/server/internal/testdb"
)

func sendPreflight(client apitest.Client, origin string) http.Header {
	// A preflight is not an operation of the contract.
	response, _ := client.WithHeader("Origin", origin).
		WithHeader("Access-Control-Request-Method", http.MethodPut).
		WithHeader("Access-Control-Request-Headers", "authorization,content-type,idempotency-key").
		SendUnvalidated(http.MethodOptions, "/parts", nil)
	return response.Header
}

func TestHealthIdentifiesTheService(t *testing.T) {
	response := startServer(t).anonymous.Get("/health")

	require.JSONEq(t, `{"service":"bendline","status":"ok"}`, string(response.Body))
}

func TestHealthFailsWithoutTheDatabase(t *testing.T) {
	server := startServer(t)

	server.database.Close()

	server.anonymous.Get("/health").RequireProblem(api.ProblemCodeServiceUnavailable)
}

func TestUnknownPathOrMethodIsAProblem(t *testing.T) {
	client := startServer(t).anonymous

	client.Get("/unknown").RequireProblem(api.ProblemCodeNotFound)
	client.Send(http.MethodPatch, "/parts", nil).RequireProblem(api.ProblemCodeMethodNotAllowed)
}

func TestWriteThatLosesItsDatabaseConnectionCanBeRetried(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	material := apitest.BuildMaterial()
	unlock := server.schema.LockTable("records")
	write := apitest.SendInBackground(func() apitest.Response { return admin.Post("/materials", material) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)

	server.schema.TerminateConnections(testdb.WaitingForLock)
	unlock()

	(<-write).RequireProblem(api.ProblemCodeServiceUnavailable)
	admin.Post("/materials", material).RequireSuccess()
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	server.schema.Execute("DROP TABLE records")

	actualProblem := admin.Get("/parts").RequireProblem(api.ProblemCodeInternalError)

	require.NotContains(t, actualProblem.Detail, "records")
}

func TestPanicIsAnInternalError(t *testing.T) {
	client := startServer(t, func(options *httpapi.Options) {
		options.Now = func() time.Time { panic("injected failure") }
	}).anonymous

	client.RefreshSession().RequireProblem(api.ProblemCodeInternalError)
}

func TestResponsesForbidCaching(t *testing.T) {
	require.Equal(t, "no-store", startShop(t).Admin.Get("/parts").Header.Get("Cache-Control"))
}

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	response := startServer(t).anonymous.WithHeader("Origin", "https://bendline.example").Get("/health")

	require.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestOnlyConfiguredOriginsAreAllowed(t *testing.T) {
	const origin = "https://bendline.example"
	client := startServer(t, func(options *httpapi.Options) { options.AllowedOrigins = []string{origin} }).anonymous

	require.Equal(t, origin, sendPreflight(client, origin).Get("Access-Control-Allow-Origin"))
	require.Empty(t, sendPreflight(client, "https://other.example").Get("Access-Control-Allow-Origin"))
}
