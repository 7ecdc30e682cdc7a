package httpapi_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

// appendProperty returns the JSON of record with property, a name and value, after its own.
func appendProperty(t *testing.T, record apitest.Record, property string) apitest.RawBody {
	encoded, err := json.Marshal(record)
	require.NoError(t, err)
	return apitest.RawBody(strings.TrimSuffix(string(encoded), "}") + "," + property + "}")
}

func TestBodyThatIsNotJSONIsMalformed(t *testing.T) {
	admin := startShop(t).Admin
	deeplyNested := strings.Repeat("[", 100_000) + strings.Repeat("]", 100_000)

	for _, body := range []string{"", " ", `{"name":`, `{} {}`, `{"kFactor":NaN}`, "{\"name\":\"\x00\"}", deeplyNested} {
		admin.Post("/materials", apitest.RawBody(body)).RequireProblem(api.ProblemCodeMalformedRequest)
	}
}

func TestBodyThatIsNotAnObjectIsInvalid(t *testing.T) {
	admin := startShop(t).Admin

	for _, body := range []apitest.RawBody{"null", "[]", "1", `"text"`} {
		admin.Post("/materials", body).RequireProblem(api.ProblemCodeValidationFailed)
	}
}

func TestTextThatCannotBeStoredIsInvalid(t *testing.T) {
	admin := startShop(t).Admin
	material := apitest.BuildMaterial().Without("name")
	credentials := apitest.Record{"password": apitest.Password}

	for _, text := range []string{`"a\u0000b"`, `"a\ud800"`, `"\udc00a"`, `"\ud800\ud800"`, "\"a\xff\""} {
		admin.Post("/materials", appendProperty(t, material, `"name":`+text)).RequireInvalidField("name")
		admin.Post("/auth/session", appendProperty(t, credentials, `"username":`+text)).RequireInvalidField("username")
	}
}

func TestNULInAPropertyNameIsInvalid(t *testing.T) {
	admin := startShop(t).Admin
	punch := apitest.BuildPunch(3).With("templateParameters", apitest.Record{"a\x00": 1})

	admin.Post("/tools", punch).RequireInvalidField("templateParameters.a\x00")
}

func TestEscapedSurrogatePairIsOneCharacter(t *testing.T) {
	admin := startShop(t).Admin
	body := appendProperty(t, apitest.BuildMaterial().Without("name"), `"name":"\ud83d\udd27"`)

	require.Equal(t, "🔧", admin.Post("/materials", body).Record()["name"])
}

func TestPropertyInAnotherLetterCaseCannotBypassValidation(t *testing.T) {
	admin := startShop(t).Admin

	admin.Post("/materials", appendProperty(t, apitest.BuildMaterial(), `"KFACTOR":9`)).RequireInvalidField("KFACTOR")
}

func TestDuplicatePropertyIsInvalid(t *testing.T) {
	admin := startShop(t).Admin

	for _, property := range []string{`"kFactor":0.4`, `"k\u0046actor":0.4`} {
		admin.Post("/materials", appendProperty(t, apitest.BuildMaterial(), property)).RequireInvalidField("kFactor")
	}
}

func TestIntegerWithAFractionPartIsMalformed(t *testing.T) {
	admin := startShop(t).Admin

	response := admin.Post("/materials", appendProperty(t, apitest.BuildMaterial(), `"version":1.0`))

	require.Contains(t, response.RequireProblem(api.ProblemCodeMalformedRequest).Detail, "version")
}
