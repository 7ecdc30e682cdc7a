package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

func TestAnotherShopsRecordCannotBeReferenced(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	own, foreign := admin.CreateFixtures(), server.createShop().Admin.CreateFixtures()
	buildSequence := func(stepField string, tool apitest.Record) apitest.Record {
		return own.Sequence.With("steps", []apitest.Record{own.BuildStep(0), own.BuildStep(1).With(stepField, tool.ID())})
	}

	for _, testCase := range []struct {
		path          string
		input         apitest.Record
		expectedField string
	}{
		{"/parts", own.Part.With("materialId", foreign.Material.ID()), "materialId"},
		{"/sequences", own.Sequence.With("partId", foreign.Part.ID()), "partId"},
		{"/sequences", own.Sequence.With("machineId", foreign.Machine.ID()), "machineId"},
		{"/sequences", buildSequence("punchId", foreign.Punch), "steps.1.punchId"},
		{"/sequences", buildSequence("dieId", foreign.Die), "steps.1.dieId"},
		{"/test-bends", own.TestBend.With("machineId", foreign.Machine.ID()), "machineId"},
		{"/test-bends", own.TestBend.With("materialId", foreign.Material.ID()), "materialId"},
		{"/test-bends", own.TestBend.With("punchId", foreign.Punch.ID()), "punchId"},
		{"/test-bends", own.TestBend.With("dieId", foreign.Die.ID()), "dieId"},
	} {
		admin.Post(testCase.path, testCase.input.Duplicate()).
			RequireFieldProblem(api.ProblemCodeReferenceNotFound, testCase.expectedField)
		admin.UpdateRecord(testCase.path, testCase.input).
			RequireFieldProblem(api.ProblemCodeReferenceNotFound, testCase.expectedField)
	}
}

func TestAnotherShopsRecordsAreNotListed(t *testing.T) {
	server := startServer(t)
	server.createShop().Admin.CreateFixtures()
	admin := server.createShop().Admin

	for _, path := range append([]string{"/changes"}, apitest.CollectionPaths...) {
		response := admin.Get(path)

		response.RequireSuccess()
		require.NotContains(t, string(response.Body), `"id"`)
	}
}

func TestTwoShopsCanUseTheSameRecordID(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	expectedMaterial := admin.Post("/materials", apitest.BuildMaterial()).Record()

	server.createShop().Admin.Post("/materials", editRecord(expectedMaterial)).RequireSuccess()

	require.Equal(t, expectedMaterial, admin.Get("/materials/"+expectedMaterial.ID()).Record())
}

func TestReferenceMustNameItsOwnCollection(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	response := admin.UpdateRecord("/parts", fixtures.Part.With("materialId", fixtures.Machine.ID()))

	response.RequireFieldProblem(api.ProblemCodeReferenceNotFound, "materialId")
}

func TestReferencedToolMustHaveTheRightKind(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	admin.UpdateRecord("/test-bends", fixtures.TestBend.With("punchId", fixtures.Die.ID())).RequireInvalidField("punchId")
	admin.UpdateRecord("/test-bends", fixtures.TestBend.With("dieId", fixtures.Punch.ID())).RequireInvalidField("dieId")
}

func TestDeletedSetupRecordsCanStillBeReferenced(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	for _, path := range []string{"/machines", "/tools", "/materials"} {
		admin.DeleteRecord(path, fixtures.FindRecord(path)).RequireSuccess()
	}

	for _, path := range []string{"/parts", "/sequences", "/test-bends"} {
		admin.Post(path, fixtures.FindRecord(path).Duplicate()).RequireSuccess()
	}
}

func TestDeletedPartCannotBeReferenced(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	admin.DeleteRecord("/parts", fixtures.Part).RequireSuccess()

	response := admin.Post("/sequences", fixtures.Sequence.Duplicate())

	response.RequireFieldProblem(api.ProblemCodeReferenceNotFound, "partId")
}

func TestUpperCaseReferenceIsStoredInLowerCase(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	input := fixtures.Sequence.With("partId", strings.ToUpper(fixtures.Part.ID()))

	require.Equal(t, fixtures.Part.ID(), admin.UpdateRecord("/sequences", input).Record()["partId"])
}
