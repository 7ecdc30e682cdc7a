package httpapi_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

func TestInvalidRecordNamesItsField(t *testing.T) {
	admin := startShop(t).Admin
	fixtures := admin.CreateFixtures()
	part, machine, step := fixtures.Part, fixtures.Machine, fixtures.BuildStep(0)
	flanges := apitest.BuildFlanges(50, 100)
	buildPart := func(flanges ...apitest.Record) apitest.Record { return part.With("flanges", flanges) }
	buildSequence := func(steps ...apitest.Record) apitest.Record { return fixtures.Sequence.With("steps", steps) }

	for _, testCase := range []struct {
		path          string
		input         apitest.Record
		expectedField string
	}{
		{"/parts", part.Without("name"), "name"},
		{"/parts", part.With("name", " "), "name"},
		{"/parts", part.Without("version"), "version"},
		{"/parts", part.With("color", "red"), "color"},
		{"/parts", part.With("materialId", "steel"), "materialId"},
		{"/parts", part.With("thicknessMm", 0.49), "thicknessMm"},
		{"/parts", part.With("thicknessMm", 25.01), "thicknessMm"},
		{"/parts", part.With("thicknessMm", "2"), "thicknessMm"},
		{"/parts", part.With("thicknessMm", json.RawMessage("1e999")), "thicknessMm"},
		{"/parts", part.With("blankLengthMm", nil), "blankLengthMm"},
		{"/parts", buildPart(flanges[1]), "flanges"},
		{"/parts", buildPart(apitest.BuildFlanges(slices.Repeat([]float64{20}, 13)...)...), "flanges"},
		{"/parts", buildPart(flanges[0], flanges[1].With("lengthMm", 0)), "flanges.1.lengthMm"},
		{"/parts", buildPart(flanges[0], flanges[1].With("color", "red")), "flanges.1.color"},
		{"/parts", buildPart(flanges[0], flanges[1].With("index", 0)), "flanges.1.index"},
		{"/parts", buildPart(flanges[0], flanges[1].With("bendAngleDeg", 90)), "flanges.1.bendAngleDeg"},
		{"/parts", buildPart(flanges[0].With("bendAngleDeg", 180), flanges[1]), "flanges.0.bendAngleDeg"},
		{"/parts", buildPart(flanges[0].Without("bendAngleDeg"), flanges[1]), "flanges.0.bendAngleDeg"},
		{"/sequences", buildSequence(step, step), "steps.1.bendIndex"},
		{"/sequences", buildSequence(step.With("backgaugeCorrectionMm", 5.1)), "steps.0.backgaugeCorrectionMm"},
		{"/sequences", fixtures.Sequence.With("savedAt", "yesterday"), "savedAt"},
		{"/machines", machine.With("backgaugeMaxMm", machine["backgaugeMinMm"]), "backgaugeMaxMm"},
		{"/machines", machine.With("gaugeHeightMaxMm", -100), "gaugeHeightMaxMm"},
		{"/tools", fixtures.Die.Without("dieOpeningMm"), "dieOpeningMm"},
		{"/tools", fixtures.Die.With("template", "acutePunch"), "template"},
		{"/tools", fixtures.Punch.With("template", "vDie"), "template"},
		{"/tools", fixtures.Die.With("kind", "punch"), "kind"},
		{"/materials", fixtures.Material.With("kFactor", 0.66), "kFactor"},
		{"/test-bends", fixtures.TestBend.With("measuredBendAngleDeg", 0), "measuredBendAngleDeg"},
	} {
		admin.UpdateRecord(testCase.path, testCase.input).RequireInvalidField(testCase.expectedField)
	}
}

func TestMachineMayHaveAFingerOfFixedHeight(t *testing.T) {
	admin := startShop(t).Admin
	machine := admin.CreateFixtures().Machine

	admin.UpdateRecord("/machines", machine.With("gaugeHeightMaxMm", machine["gaugeHeightMinMm"])).RequireSuccess()
}

func TestInvalidParameterIsNamed(t *testing.T) {
	admin := startShop(t).Admin
	material := admin.Post("/materials", apitest.BuildMaterial()).Record()

	admin.Get("/parts/17").RequireInvalidField("id")
	admin.Get("/parts?cursor=17").RequireInvalidField("cursor")
	admin.Put("/materials/"+uuid.NewString(), material).RequireInvalidField("id")
	admin.Delete("/materials/" + material.ID()).RequireInvalidField("version")
	admin.WithHeader(idempotencyHeader, "clé").UpdateRecord("/materials", material).RequireInvalidField(idempotencyHeader)
	for _, limit := range []string{"", "0", "1001", "ten"} {
		admin.Get("/changes?limit=" + limit).RequireInvalidField("limit")
	}
}

func TestNameIsLimitedTo200Characters(t *testing.T) {
	admin := startShop(t).Admin

	admin.Post("/materials", apitest.BuildMaterial().With("name", strings.Repeat("鋼", 200))).RequireSuccess()
	admin.Post("/materials", apitest.BuildMaterial().With("name", strings.Repeat("a", 201))).RequireInvalidField("name")
}

func TestToolOutlineIsLimitedTo2000Points(t *testing.T) {
	admin := startShop(t).Admin

	admin.Post("/tools", apitest.BuildPunch(2000)).RequireSuccess()
	admin.Post("/tools", apitest.BuildPunch(2001)).RequireInvalidField("profilePolygon")
}

func TestBodyIsLimitedTo1MiB(t *testing.T) {
	admin := startShop(t).Admin
	encodedMaterial, err := json.Marshal(apitest.BuildMaterial())
	require.NoError(t, err)
	largestBody := apitest.RawBody(string(encodedMaterial) + strings.Repeat(" ", 1<<20-len(encodedMaterial)))

	admin.Post("/materials", largestBody+" ").RequireProblem(api.ProblemCodeBodyTooLarge)
	admin.Post("/materials", largestBody).RequireSuccess()
}

func TestBodyMustBeDeclaredAsJSON(t *testing.T) {
	admin := startShop(t).Admin
	material := apitest.BuildMaterial()

	admin.WithHeader("Content-Type", "text/plain").Post("/materials", material).
		RequireProblem(api.ProblemCodeUnsupportedMediaType)
	admin.WithHeader("Content-Type", "Application/JSON; charset=utf-8").Post("/materials", material).RequireSuccess()
}
