package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

func TestDeleteReturnsATombstoneWithAllFields(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		tombstone := shop.Admin.DeleteRecord(path, stored).Record()

		require.Equal(t, stored.WithoutMetadata(), tombstone.WithoutMetadata())
		require.EqualValues(t, 2, tombstone["version"])
		require.Contains(t, tombstone, "deletedAt")
	})
}

func TestListOmitsTombstones(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, shop apitest.Shop, path string, stored apitest.Record) {
		require.Contains(t, string(shop.Admin.Get(path).Body), stored.ID())

		shop.Admin.DeleteRecord(path, stored).RequireSuccess()

		require.NotContains(t, string(shop.Admin.Get(path).Body), stored.ID())
	})
}

func TestDeletedSetupRecordsStayReadable(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	for _, path := range []string{"/machines", "/tools", "/materials"} {
		tombstone := admin.DeleteRecord(path, fixtures.FindRecord(path)).Record()

		require.Equal(t, tombstone, admin.Get(path+"/"+tombstone.ID()).Record())
	}
}

func TestOtherDeletedRecordsAreNotFound(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	for _, path := range []string{"/sequences", "/parts", "/test-bends"} {
		tombstone := admin.DeleteRecord(path, fixtures.FindRecord(path)).Record()

		admin.Get(path + "/" + tombstone.ID()).RequireProblem(api.ProblemCodeNotFound)
	}
}

func TestDeletingAPartDeletesOnlyItsSequences(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	admin.Post("/sequences", fixtures.Sequence.Duplicate()).RequireSuccess()
	otherSequence := admin.CreateFixtures().Sequence

	admin.DeleteRecord("/parts", fixtures.Part).RequireSuccess()

	require.Equal(t, []apitest.Record{otherSequence}, apitest.DecodeBody[recordPage](admin.Get("/sequences")).Items)
}

func TestUpdateRestoresATombstone(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()

	for _, path := range []string{"/sequences", "/machines", "/tools", "/materials", "/test-bends"} {
		tombstone := admin.DeleteRecord(path, fixtures.FindRecord(path)).Record()

		restored := admin.UpdateRecord(path, tombstone).Record()

		require.NotContains(t, restored, "deletedAt")
		require.EqualValues(t, 3, restored["version"])
	}
}

func TestDeletedPartCannotBeRestored(t *testing.T) {
	admin := startShop(t).Admin
	tombstone := admin.DeleteRecord("/parts", admin.CreateFixtures().Part).Record()

	requireConflict(t, admin.UpdateRecord("/parts", tombstone), tombstone)
	requireConflict(t, admin.Post("/parts", tombstone), tombstone)
}

func TestDeletingATombstoneChangesNothing(t *testing.T) {
	admin := startShop(t).Admin
	tombstone := admin.DeleteRecord("/materials", admin.CreateFixtures().Material).Record()

	require.Equal(t, tombstone, admin.DeleteRecord("/materials", tombstone).Record())
}
