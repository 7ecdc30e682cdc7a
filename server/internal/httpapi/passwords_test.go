package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

var newPassword = "new " + apitest.Password

func changePassword(client apitest.Client, currentPassword string) apitest.Response {
	input := api.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: newPassword}
	return client.Post("/auth/password", input)
}

func issueResetCode(shop apitest.Shop, member apitest.Client) string {
	return apitest.DecodeBody[api.ResetCode](shop.Admin.Post(member.FetchMemberPath()+"/reset-code", nil)).ResetCode
}

func resetPassword(client apitest.Client, username, resetCode string) apitest.Response {
	input := api.PasswordResetInput{Username: username, ResetCode: resetCode, NewPassword: newPassword}
	return client.Post("/auth/password-reset", input)
}

func requireInvalidResetCode(member apitest.Client, resetCode string) {
	resetPassword(member, member.Username, resetCode).RequireFieldProblem(api.ProblemCodeInvalidResetCode, "resetCode")
}

func TestChangePasswordReplacesThePassword(t *testing.T) {
	user := startServer(t).anonymous.Register()

	changePassword(user, apitest.Password).RequireSuccess()

	user.SignIn(user.Username, apitest.Password).RequireProblem(api.ProblemCodeInvalidCredentials)
	user.SignIn(user.Username, newPassword).RequireSuccess()
}

func TestChangePasswordRevokesTheOtherSessions(t *testing.T) {
	user := startServer(t).anonymous.Register()
	otherDevice := user.CreateSession()

	changePassword(user, apitest.Password).RequireSuccess()

	user.Get("/me").RequireSuccess()
	otherDevice.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestChangePasswordNeedsTheCurrentPassword(t *testing.T) {
	user := startServer(t).anonymous.Register()

	changePassword(user, "wrong password").RequireFieldProblem(api.ProblemCodeIncorrectPassword, "currentPassword")
}

func TestSignInDuringAPasswordChangeGetsNoSession(t *testing.T) {
	server := startServer(t)
	user := server.anonymous.Register()
	unlock := server.schema.LockTable("reset_codes")
	change := apitest.SendInBackground(func() apitest.Response { return changePassword(user, apitest.Password) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)
	signIn := apitest.SendInBackground(func() apitest.Response { return user.SignIn(user.Username, apitest.Password) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 2)

	unlock()

	(<-change).RequireSuccess()
	(<-signIn).RequireProblem(api.ProblemCodeInvalidCredentials)
}

func TestResetPasswordReplacesThePasswordAndAllSessions(t *testing.T) {
	shop := startShop(t)
	member := shop.AddMember(api.RoleOperator)

	tokens := apitest.DecodeBody[api.Tokens](resetPassword(member, member.Username, issueResetCode(shop, member)))

	member.WithTokens(tokens).Get("/parts").RequireSuccess()
	member.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	member.SignIn(member.Username, newPassword).RequireSuccess()
}

func TestResetCodeIgnoresLetterCaseSpacesAndHyphens(t *testing.T) {
	shop := startShop(t)
	resetCode := strings.ToLower(issueResetCode(shop, shop.Admin))

	resetPassword(shop.Admin, shop.Admin.Username, " "+resetCode[:4]+"-"+resetCode[4:]).RequireSuccess()
}

func TestResetCodeIsSingleUse(t *testing.T) {
	shop := startShop(t)
	resetCode := issueResetCode(shop, shop.Admin)
	reset := func() apitest.Response { return resetPassword(shop.Admin, shop.Admin.Username, resetCode) }

	responses := apitest.SendConcurrently(reset, reset, reset)

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 2}, apitest.CountStatuses(responses))
}

func TestResetCodeSurvivesAnInvalidNewPassword(t *testing.T) {
	shop := startShop(t)
	resetCode := issueResetCode(shop, shop.Admin)
	input := api.PasswordResetInput{Username: shop.Admin.Username, ResetCode: resetCode, NewPassword: "short"}

	shop.Admin.Post("/auth/password-reset", input).RequireInvalidField("newPassword")

	resetPassword(shop.Admin, shop.Admin.Username, resetCode).RequireSuccess()
}

func TestResetCodeExpiresAfterAnHour(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	resetCode := issueResetCode(shop, shop.Admin)

	server.advanceClock(time.Hour)

	requireInvalidResetCode(shop.Admin, resetCode)
}

func TestResetCodeIsReplacedByTheNextOne(t *testing.T) {
	shop := startShop(t)
	resetCode := issueResetCode(shop, shop.Admin)

	issueResetCode(shop, shop.Admin)

	requireInvalidResetCode(shop.Admin, resetCode)
}

func TestResetCodeIsVoidAfterRemoval(t *testing.T) {
	shop := startShop(t)
	member := shop.AddMember(api.RoleOperator)
	resetCode := issueResetCode(shop, member)

	shop.Admin.Delete(member.FetchMemberPath()).RequireSuccess()

	requireInvalidResetCode(member, resetCode)
}

func TestResetCodeIsVoidAfterAPasswordChange(t *testing.T) {
	shop := startShop(t)
	resetCode := issueResetCode(shop, shop.Admin)

	changePassword(shop.Admin, apitest.Password).RequireSuccess()

	requireInvalidResetCode(shop.Admin, resetCode)
}

func TestResetCodeIsValidOnlyForItsAccount(t *testing.T) {
	shop := startShop(t)
	resetCode := issueResetCode(shop, shop.AddMember(api.RoleOperator))

	for _, invalidCode := range []string{resetCode, "", strings.Repeat("A", 200)} {
		requireInvalidResetCode(shop.Admin, invalidCode)
	}
}

func TestResetCodeIsIssuedOnlyForApprovedMembers(t *testing.T) {
	shop := startShop(t)

	for _, nonMember := range []apitest.Client{shop.AddApplicant(), addRejectedApplicant(shop), addRemovedMember(shop)} {
		shop.Admin.Post(nonMember.FetchMemberPath()+"/reset-code", nil).RequireProblem(api.ProblemCodeNotFound)
	}
}
