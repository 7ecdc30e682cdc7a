package httpapi_test

import (
	"encoding/json"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

type recordPage struct {
	Items      []apitest.Record
	NextCursor string
}

func requireConflict(t *testing.T, response apitest.Response, expectedRecord apitest.Record) {
	t.Helper()
	conflict := response.RequireProblem(api.ProblemCodeVersionConflict)
	var actualRecord apitest.Record
	require.NoError(t, json.Unmarshal(conflict.CurrentRecord, &actualRecord))
	require.Equal(t, expectedRecord, actualRecord)
}

// editRecord changes a text field that the record's schema has.
func editRecord(record apitest.Record) apitest.Record {
	if _, hasName := record["name"]; hasName {
		return record.With("name", "Edited")
	}
	return record.With("setupFingerprint", "Edited")
}

func TestCreateStoresTheRecordAtVersion1(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		input := stored.Duplicate()

		created := shop.Admin.Post(path, input).Record()

		require.Equal(t, input, created.WithoutMetadata())
		require.EqualValues(t, 1, created["version"])
		require.Equal(t, created, shop.Admin.Get(path+"/"+input.ID()).Record())
	})
}

func TestCreateWithAnExistingIDIsAConflict(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		requireConflict(t, shop.Admin.Post(path, editRecord(stored)), stored)
	})
}

func TestUpdateReplacesTheFieldsAndIncrementsTheVersion(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		updated := shop.Admin.UpdateRecord(path, editRecord(stored)).Record()

		require.Equal(t, editRecord(stored).WithoutMetadata(), updated.WithoutMetadata())
		require.EqualValues(t, 2, updated["version"])
		require.Equal(t, updated, shop.Admin.Get(path+"/"+stored.ID()).Record())
	})
}

func TestWriteOfAnotherVersionIsAConflict(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		current := shop.Admin.UpdateRecord(path, editRecord(stored)).Record()

		requireConflict(t, shop.Admin.UpdateRecord(path, stored), current)
		requireConflict(t, shop.Admin.UpdateRecord(path, stored.With("version", 3)), current)
		requireConflict(t, shop.Admin.DeleteRecord(path, stored), current)
	})
}

func TestUnknownRecordIsNotFound(t *testing.T) {
	runForEachCollection(t, func(_ *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		unknown := stored.With("id", uuid.NewString())

		shop.Admin.Get(path + "/" + unknown.ID()).RequireProblem(api.ProblemCodeNotFound)
		shop.Admin.UpdateRecord(path, unknown).RequireProblem(api.ProblemCodeNotFound)
		shop.Admin.DeleteRecord(path, unknown).RequireProblem(api.ProblemCodeNotFound)
	})
}

func TestTwentySimultaneousWritesOfOneVersionGiveOneSuccess(t *testing.T) {
	admin := startShop(t).Admin
	part := admin.CreateFixtures().Part
	update := func() apitest.Response { return admin.UpdateRecord("/parts", part.With("name", uuid.NewString())) }

	responses := apitest.SendConcurrently(slices.Repeat([]func() apitest.Response{update}, 20)...)

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, apitest.CountStatuses(responses))
	require.EqualValues(t, 2, admin.Get("/parts/" + part.ID()).Record()["version"])
}

func TestServerSetFieldsInABodyAreIgnored(t *testing.T) {
	shop := startShop(t)
	input := shop.Admin.CreateFixtures().Part.Duplicate().
		With("version", 7).With("shopId", uuid.NewString()).With("ownerId", "").
		With("updatedAt", "2001-01-01T00:00:00.000Z").With("deletedAt", "2001-01-01T00:00:00.000Z")

	actualPart := shop.Admin.Post("/parts", input).Record()

	require.EqualValues(t, 1, actualPart["version"])
	require.Equal(t, shop.ID.String(), actualPart["shopId"])
	require.Equal(t, shop.Admin.FetchAccount().ID.String(), actualPart["ownerId"])
	require.Greater(t, actualPart["updatedAt"], input["updatedAt"])
	require.NotContains(t, actualPart, "deletedAt")
}

func TestUpdateByAnotherMemberKeepsTheOwner(t *testing.T) {
	shop := startShop(t)
	part := shop.Admin.CreateFixtures().Part

	updated := shop.AddMember(api.RoleOperator).UpdateRecord("/parts", part).Record()

	require.Equal(t, part["ownerId"], updated["ownerId"])
}

func TestUpdateClearsAnOmittedOptionalField(t *testing.T) {
	admin := startShop(t).Admin
	material := admin.Post("/materials", apitest.BuildMaterial().With("gaugeTable", "steel")).Record()

	updated := admin.UpdateRecord("/materials", material.Without("gaugeTable")).Record()

	require.NotContains(t, updated, "gaugeTable")
}

func TestValuesComeBackExactlyAsSent(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	for _, testCase := range []struct {
		path, field string
		value       any
	}{
		{"/parts", "name", ` <b>"Z" & ¾ 🔧 '); DROP TABLE records; -- \u0000 `},
		{"/parts", "blankLengthMm", 192.35663645854885},
		{"/parts", "insideRadiusOverrideMm", 0.0},
		{"/parts", "sketch", []any{}},
		{"/sequences", "savedAt", "2027-01-08T07:30:00.120+01:00"},
		{"/tools", "templateParameters", map[string]any{}},
		{"/tools", "templateParameters", map[string]any{"min": 5e-324, "max": math.MaxFloat64, "Max": 1.0}},
		{"/materials", "hasTypicalValues", false},
		{"/test-bends", "setupFingerprint", ""},
	} {
		input := fixtures.FindRecord(testCase.path).Duplicate().With(testCase.field, testCase.value)
		admin.Post(testCase.path, input).RequireSuccess()

		require.Equal(t, input, admin.Get(testCase.path+"/"+input.ID()).Record().WithoutMetadata())
	}
}

func TestOperatorCanChangeItsOwnTestBend(t *testing.T) {
	shop := startShop(t)
	operator := shop.AddMember(api.RoleOperator)
	testBend := operator.Post("/test-bends", shop.Admin.CreateFixtures().TestBend.Duplicate()).Record()

	testBend = operator.UpdateRecord("/test-bends", editRecord(testBend)).Record()

	operator.DeleteRecord("/test-bends", testBend).RequireSuccess()
}

func TestListPagesHoldEveryRecordOnceInIDOrder(t *testing.T) {
	admin := startShop(t).Admin
	var expectedItems []apitest.Record
	for range 4 {
		expectedItems = append(expectedItems, admin.Post("/materials", apitest.BuildMaterial()).Record())
	}
	slices.SortFunc(expectedItems, func(a, b apitest.Record) int { return strings.Compare(a.ID(), b.ID()) })

	firstPage := apitest.DecodeBody[recordPage](admin.Get("/materials?limit=2"))
	lastPage := apitest.DecodeBody[recordPage](admin.Get("/materials?limit=2&cursor=" + firstPage.NextCursor))

	require.Equal(t, expectedItems[:2], firstPage.Items)
	require.Equal(t, recordPage{Items: expectedItems[2:]}, lastPage)
}
