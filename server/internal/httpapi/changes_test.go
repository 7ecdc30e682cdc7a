package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func TestFullLoadHoldsEveryCollection(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	type changes struct {
		Parts, Sequences, Machines, Tools, Materials, TestBends []apitest.Record
		HasMore                                                 bool
	}

	actualChanges := apitest.DecodeBody[changes](admin.Get("/changes"))

	require.Equal(t, changes{
		Parts:     []apitest.Record{fixtures.Part},
		Sequences: []apitest.Record{fixtures.Sequence},
		Machines:  []apitest.Record{fixtures.Machine},
		Tools:     []apitest.Record{fixtures.Punch, fixtures.Die},
		Materials: []apitest.Record{fixtures.Material},
		TestBends: []apitest.Record{fixtures.TestBend},
	}, actualChanges)
}

func TestPullWithoutChangesKeepsTheCursor(t *testing.T) {
	admin := startShop(t).Admin
	admin.CreateFixtures()
	_, expectedCursor := admin.PullAllParts("", 100)

	parts, actualCursor := admin.PullAllParts(expectedCursor, 100)

	require.Empty(t, parts)
	require.Equal(t, expectedCursor, actualCursor)
}

func TestPullHoldsOnlyTheLatestVersionOfEachChangedRecord(t *testing.T) {
	admin := startShop(t).Admin
	part := admin.CreateFixtures().Part
	admin.Post("/parts", part.Duplicate()).RequireSuccess()
	_, cursor := admin.PullAllParts("", 100)
	part = admin.UpdateRecord("/parts", part).Record()
	expectedPart := apitest.DecodeBody[api.Part](admin.UpdateRecord("/parts", part))

	actualParts, _ := admin.PullAllParts(cursor, 100)

	require.Equal(t, []api.Part{expectedPart}, actualParts)
}

func TestPagesOfOneRecordHoldEveryTombstoneOfADeletedPart(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	admin.Post("/sequences", fixtures.Sequence.Duplicate()).RequireSuccess()
	_, cursor := admin.PullAllParts("", 100)
	admin.DeleteRecord("/parts", fixtures.Part).RequireSuccess()

	firstPage := admin.PullChanges(cursor, 1)
	secondPage := admin.PullChanges(firstPage.Cursor, 1)
	lastPage := admin.PullChanges(secondPage.Cursor, 1)

	require.NotNil(t, firstPage.Sequences[0].DeletedAt)
	require.NotNil(t, secondPage.Sequences[0].DeletedAt)
	require.NotNil(t, lastPage.Parts[0].DeletedAt)
	require.Equal(t, []bool{true, true, false}, []bool{firstPage.HasMore, secondPage.HasMore, lastPage.HasMore})
}

func TestPageOfLargeRecordsEndsEarly(t *testing.T) {
	admin := startShop(t).Admin
	const toolCount = 25
	for range toolCount {
		admin.Post("/tools", apitest.BuildPunch(2000)).RequireSuccess()
	}

	firstPage := admin.PullChanges("", 1000)
	lastPage := admin.PullChanges(firstPage.Cursor, 1000)

	require.True(t, firstPage.HasMore)
	require.Equal(t, toolCount, len(firstPage.Tools)+len(lastPage.Tools))
}

func TestPagingNeverSkipsAChangeUnderConcurrentWrites(t *testing.T) {
	const writerCount, partsPerWriter = 6, 25
	admin := startShop(t).Admin
	part := admin.CreateFixtures().Part
	var writers sync.WaitGroup
	defer writers.Wait()
	var finishedWriterCount atomic.Int32
	for range writerCount {
		writers.Go(func() {
			defer finishedWriterCount.Add(1)
			for range partsPerWriter {
				input := part.Duplicate().With("version", 1)
				assert.Equal(t, http.StatusCreated, admin.Post("/parts", input).Status)
				assert.Equal(t, http.StatusOK, admin.UpdateRecord("/parts", input).Status)
			}
		})
	}

	pulledUpdateCount, cursor := 0, ""
	for isFinished := false; !isFinished; {
		isFinished = finishedWriterCount.Load() == writerCount
		var parts []api.Part
		parts, cursor = admin.PullAllParts(cursor, 7)
		pulledUpdateCount += len(slices.DeleteFunc(parts, func(part api.Part) bool { return *part.Version == 1 }))
	}

	require.Equal(t, writerCount*partsPerWriter, pulledUpdateCount)
}

func TestCursorDoesNotPassAWriteThatCommitsLate(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	part := admin.CreateFixtures().Part
	// The first write takes its change version and then waits; the second has no key to store.
	unlock := server.schema.LockTable("idempotency_keys")
	slowWrite := apitest.SendInBackground(func() apitest.Response {
		return admin.WithHeader(idempotencyHeader, "key").Post("/parts", part.Duplicate())
	})
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)
	fastWrite := apitest.SendInBackground(func() apitest.Response { return admin.Post("/parts", part.Duplicate()) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 2)
	_, cursor := admin.PullAllParts("", 100)

	unlock()
	expectedParts := []api.Part{apitest.DecodeBody[api.Part](<-slowWrite), apitest.DecodeBody[api.Part](<-fastWrite)}

	actualParts, _ := admin.PullAllParts(cursor, 100)
	require.Equal(t, expectedParts, actualParts)
}

func TestCursorOfAnEarlierEpochHasExpired(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	admin.CreateFixtures()
	expectedParts, cursor := admin.PullAllParts("", 100)

	_, err := server.database.RotateEpochs(t.Context())
	require.NoError(t, err)

	admin.Get("/changes?cursor=" + cursor).RequireProblem(api.ProblemCodeCursorExpired)
	actualParts, _ := admin.PullAllParts("", 2)
	require.Equal(t, expectedParts, actualParts)
}

func TestCursorAheadOfTheShopHasExpired(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	admin.CreateFixtures()
	_, cursor := admin.PullAllParts("", 100)

	server.schema.Execute("DELETE FROM records; UPDATE shops SET change_version = 0")

	admin.Get("/changes?cursor=" + cursor).RequireProblem(api.ProblemCodeCursorExpired)
}

func TestCursorThatTheShopNeverIssuedHasExpired(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	_, otherShopsCursor := server.createShop().Admin.PullAllParts("", 100)

	for _, cursor := range []string{otherShopsCursor, "0", "text", "%00"} {
		admin.Get("/changes?cursor=" + cursor).RequireProblem(api.ProblemCodeCursorExpired)
	}
}
