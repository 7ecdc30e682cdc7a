package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

const idempotencyHeader = "Idempotency-Key"

func TestReplayReturnsTheFirstAnswerAfterLaterWrites(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		input := stored.Duplicate()
		sendWrites := func() []apitest.Record {
			created := shop.Admin.WithHeader(idempotencyHeader, "create").Post(path, input).Record()
			updated := shop.Admin.WithHeader(idempotencyHeader, "update").UpdateRecord(path, editRecord(created)).Record()
			deleted := shop.Admin.WithHeader(idempotencyHeader, "delete").DeleteRecord(path, updated).Record()
			return []apitest.Record{created, updated, deleted}
		}
		expectedAnswers := sendWrites()
		expectedChanges := shop.Admin.PullChanges("", 100)

		actualAnswers := sendWrites()

		require.Equal(t, expectedAnswers, actualAnswers)
		require.Equal(t, expectedChanges, shop.Admin.PullChanges("", 100))
	})
}

func TestSimultaneousReplaysApplyOnce(t *testing.T) {
	admin := startShop(t).Admin
	tool := admin.CreateFixtures().Punch.With("templateParameters", apitest.Record{"a": 1, "b": 2, "c": 3, "d": 4})
	update := func() apitest.Response {
		return admin.WithHeader(idempotencyHeader, "key").UpdateRecord("/tools", tool)
	}

	responses := apitest.SendConcurrently(slices.Repeat([]func() apitest.Response{update}, 10)...)

	require.Equal(t, map[int]int{http.StatusOK: 10}, apitest.CountStatuses(responses))
	require.EqualValues(t, 2, admin.Get("/tools/" + tool.ID()).Record()["version"])
}

func TestReplayWorksFromAnotherSession(t *testing.T) {
	admin := startShop(t).Admin.WithHeader(idempotencyHeader, "key")
	input := apitest.BuildMaterial()
	expectedMaterial := admin.Post("/materials", input).Record()

	require.Equal(t, expectedMaterial, admin.CreateSession().Post("/materials", input).Record())
}

func TestKeyCannotBeUsedForADifferentRequest(t *testing.T) {
	admin := startShop(t).Admin.WithHeader(idempotencyHeader, "key")
	material := admin.Post("/materials", apitest.BuildMaterial()).Record()

	admin.Post("/materials", editRecord(material)).RequireProblem(api.ProblemCodeIdempotencyKeyReused)
	admin.Post("/materials", material.Duplicate()).RequireProblem(api.ProblemCodeIdempotencyKeyReused)
	admin.DeleteRecord("/materials", material).RequireProblem(api.ProblemCodeIdempotencyKeyReused)
}

func TestKeysAreScopedToTheUser(t *testing.T) {
	shop := startShop(t)
	setupLead := shop.AddMember(api.RoleSetup)
	shop.Admin.WithHeader(idempotencyHeader, "key").Post("/materials", apitest.BuildMaterial()).RequireSuccess()

	setupLead.WithHeader(idempotencyHeader, "key").Post("/materials", apitest.BuildMaterial()).RequireSuccess()
}

func TestFailedWriteLeavesItsKeyUnused(t *testing.T) {
	shop := startShop(t)
	material := shop.Admin.Post("/materials", apitest.BuildMaterial()).Record()
	admin := shop.Admin.WithHeader(idempotencyHeader, "key")
	admin.UpdateRecord("/materials", material.With("version", 9)).RequireProblem(api.ProblemCodeVersionConflict)

	admin.UpdateRecord("/materials", material).RequireSuccess()
}

func TestReplayDoesNotRevealAFormerShopsRecord(t *testing.T) {
	server := startServer(t)
	formerShop, nextShop := server.createShop(), server.createShop()
	member := formerShop.AddMember(api.RoleSetup).WithHeader(idempotencyHeader, "key")
	input := apitest.BuildMaterial()
	member.Post("/materials", input).RequireSuccess()
	formerShop.Admin.Delete(member.FetchMemberPath()).RequireSuccess()
	member.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: nextShop.Name, ShopCode: &nextShop.Code})
	nextShop.Admin.Post(member.FetchRequestPath()+"/approve", api.ApprovalInput{Role: new(api.RoleSetup)}).RequireSuccess()

	member.Post("/materials", input).RequireProblem(api.ProblemCodeIdempotencyKeyReused)
}

func TestKeyIsKeptFor90Days(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin.WithHeader(idempotencyHeader, "key")
	input := apitest.BuildMaterial()
	admin.Post("/materials", input).RequireSuccess()

	require.NoError(t, server.database.DeleteExpiredRows(t.Context(), time.Now().AddDate(0, 0, 89)))
	admin.CreateSession().Post("/materials", input).RequireSuccess()

	require.NoError(t, server.database.DeleteExpiredRows(t.Context(), time.Now().AddDate(0, 0, 91)))
	admin.CreateSession().Post("/materials", input).RequireProblem(api.ProblemCodeVersionConflict)
}
