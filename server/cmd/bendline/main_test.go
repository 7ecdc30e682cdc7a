package main

import (
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bendline/server/internal/apitest"
	"bendline/server/internal/store"
	"bendline/server/internal/testdb"
)

// With this variable set, the test binary runs main, so that tests can start and kill the program.
const runMainVariable = "BENDLINE_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	testdb.RunTests(m)
}

func createCommand(t testing.TB, schema *testdb.Schema, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...) //nolint:gosec // It starts this test binary.
	command.Env = append(os.Environ(),
		runMainVariable+"=1",
		"DATABASE_URL="+schema.URL,
		"JWT_SECRET="+strings.Repeat("s", 32),
		"LISTEN_ADDRESS=127.0.0.1:0",
		"AUTH_RATE_LIMIT=1000",
		"LOG_LEVEL=info",
	)
	return command
}

// runCommand runs bendline, requires expectedExitCode and returns stdout and stderr.
func runCommand(t testing.TB, schema *testdb.Schema, expectedExitCode int, arguments ...string) string {
	t.Helper()
	command := createCommand(t, schema, arguments...)
	output, err := command.CombinedOutput()
	require.Equal(t, expectedExitCode, command.ProcessState.ExitCode(), "%v: %s", err, output)
	return string(output)
}

// serverProcess is a running "bendline serve". It is killed when the test ends.
type serverProcess struct {
	*exec.Cmd
	anonymous apitest.Client
	baseURL   string
	schema    *testdb.Schema
	logPath   string
	t         testing.TB
}

func startServerProcess(t testing.TB, schema *testdb.Schema) *serverProcess {
	logFile, err := os.CreateTemp(t.TempDir(), "server.log")
	require.NoError(t, err)
	defer logFile.Close()
	server := &serverProcess{Cmd: createCommand(t, schema, "serve"), schema: schema, logPath: logFile.Name(), t: t}
	server.Stderr = logFile
	require.NoError(t, server.Start())
	t.Cleanup(func() { _ = server.Wait() })

	server.baseURL = "http://" + server.waitForLog(`msg=listening address=(\S+)\n`)[1]
	server.anonymous = apitest.NewClient(t, server.baseURL)
	return server
}

// waitForLog returns the submatches of pattern once the server has logged it.
func (s *serverProcess) waitForLog(pattern string) []string {
	var submatches []string
	require.EventuallyWithT(s.t, func(attempt *assert.CollectT) {
		log, err := os.ReadFile(s.logPath)
		require.NoError(attempt, err)
		submatches = regexp.MustCompile(pattern).FindStringSubmatch(string(log))
		require.NotNil(attempt, submatches, "log: %s", log)
	}, 30*time.Second, 10*time.Millisecond)
	return submatches
}

func (s *serverProcess) createShop() apitest.Shop {
	database, err := store.Open(s.t.Context(), s.schema.URL)
	require.NoError(s.t, err)
	defer database.Close()
	return s.anonymous.CreateShop(database, "Test Shop")
}

func TestBinaryLinksNoTestSupport(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "bendline/server/internal/store")
	require.NotRegexp(t, "apitest|testdb", string(output))
}
