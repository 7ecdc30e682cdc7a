package main

import (
	"fmt"
	"net/http"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func TestServeRefusesAShortSecret(t *testing.T) {
	command := createCommand(t, testdb.CreateSchema(t), "serve")
	command.Env = append(command.Env, "JWT_SECRET=short")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	require.Equal(t, "Error: JWT_SECRET: secret must be at least 32 bytes, got 5\n", string(output))
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	admin := server.createShop().Admin
	unlock := server.schema.LockTable("records")
	write := apitest.SendInBackground(func() apitest.Response { return admin.Post("/materials", apitest.BuildMaterial()) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	server.waitForLog("shutting down")
	unlock()

	(<-write).RequireSuccess()
	require.NoError(t, server.Wait())
}

func TestShutdownClosesEventStreams(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	stream := server.createShop().Admin.SubscribeToEvents()
	unauthenticatedStream := server.anonymous.ConnectEventStream()

	require.NoError(t, server.Process.Signal(os.Interrupt))

	stream.RequireClosed(websocket.CloseGoingAway)
	unauthenticatedStream.RequireClosed(websocket.CloseGoingAway)
	require.NoError(t, server.Wait())
}

func TestLogHoldsNoPassword(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))

	server.anonymous.Post("/auth/session", apitest.RawBody(`{"username":"a","password":"\ud800secret"}`))

	require.NotContains(t, server.waitForLog(`.*request refused.*\n`)[0], "secret")
}

func TestKillDuringWritesLosesNoAcknowledgedWrite(t *testing.T) {
	const writerCount, writeCountBeforeKill = 8, 100
	server := startServerProcess(t, testdb.CreateSchema(t))
	admin := server.createShop().Admin
	template := admin.CreateFixtures().Part
	parts := make([]apitest.Record, writerCount)
	for index := range parts {
		parts[index] = admin.Post("/parts", template.Duplicate()).Record()
	}
	sendUpdate := func(client apitest.Client, part apitest.Record, version int) (apitest.Response, error) {
		return client.WithHeader("Idempotency-Key", fmt.Sprint(part.ID(), version)).
			SendUnvalidated(http.MethodPut, "/parts/"+part.ID(), part.With("version", version))
	}

	acknowledgedVersions := slices.Repeat([]int{1}, writerCount)
	var writeCount atomic.Int32
	var writers sync.WaitGroup
	for index, part := range parts {
		writers.Go(func() {
			for {
				response, err := sendUpdate(admin, part, acknowledgedVersions[index])
				if err != nil || !assert.Equal(t, http.StatusOK, response.Status) {
					return
				}
				if err := response.Validate(); err != nil {
					t.Errorf("response violates the contract: %v", err)
				}
				acknowledgedVersions[index]++
				if writeCount.Add(1) == writeCountBeforeKill {
					assert.NoError(t, server.Process.Kill())
				}
			}
		})
	}
	writers.Wait()
	require.GreaterOrEqual(t, int(writeCount.Load()), writeCountBeforeKill)

	// Each retry succeeds only if every acknowledged write is stored, and the interrupted one is
	// either stored with its key or not at all.
	admin = admin.WithBaseURL(startServerProcess(t, server.schema).baseURL)
	for index, part := range parts {
		response, err := sendUpdate(admin, part, acknowledgedVersions[index])
		require.NoError(t, err)
		require.NoError(t, response.Validate())
		require.EqualValues(t, acknowledgedVersions[index]+1, response.Record()["version"])
		require.Equal(t, response.Record(), admin.Get("/parts/"+part.ID()).Record())
	}
}
