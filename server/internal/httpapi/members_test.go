package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func TestMembersAreListedByName(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	setupLead := shop.AddMember(api.RoleSetup)
	shop.AddApplicant()
	addRemovedMember(shop)
	server.createShop()

	actualMembers := apitest.DecodeBody[api.MemberList](shop.Admin.Get("/members")).Items

	require.Equal(t, []api.Member{
		{ID: shop.Admin.FetchAccount().ID, Username: shop.Admin.Username, Name: "Administrator", Role: api.RoleAdmin},
		{ID: setupLead.FetchAccount().ID, Username: setupLead.Username, Name: "Applicant", Role: api.RoleSetup},
	}, actualMembers)
}

func TestRoleChangeAppliesToTokensAlreadyIssued(t *testing.T) {
	shop := startShop(t)
	member := shop.AddMember(api.RoleSetup)
	member.Post("/materials", apitest.BuildMaterial()).RequireSuccess()

	shop.Admin.Put(member.FetchMemberPath(), api.MemberInput{Role: api.RoleOperator}).RequireSuccess()

	member.Post("/materials", apitest.BuildMaterial()).RequireProblem(api.ProblemCodeRoleRequired)
}

func TestRemovedMemberSeesOnlyItsStatus(t *testing.T) {
	actualAccount := addRemovedMember(startShop(t)).FetchAccount()

	require.Equal(t, api.AccountStatusRemoved, actualAccount.Status)
	require.Nil(t, actualAccount.Shop)
	require.Nil(t, actualAccount.Role)
}

func TestNewRequestOfARemovedMemberRevokesItsOtherSessions(t *testing.T) {
	formerTablet := addRemovedMember(startShop(t))
	phone := formerTablet.CreateSession()

	phone.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: "Next Shop"})

	phone.Get("/me").RequireSuccess()
	formerTablet.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestRemovalKeepsTheMembersRecords(t *testing.T) {
	shop := startShop(t)
	member := shop.AddMember(api.RoleSetup)
	expectedPart := member.CreateFixtures().Part

	shop.Admin.Delete(member.FetchMemberPath()).RequireSuccess()

	require.Equal(t, expectedPart, shop.Admin.Get("/parts/"+expectedPart.ID()).Record())
}

func TestLastAdministratorCannotBeDemotedOrRemoved(t *testing.T) {
	shop := startShop(t)
	shop.AddMember(api.RoleSetup)
	addRemovedMember(shop)
	path := shop.Admin.FetchMemberPath()

	shop.Admin.Put(path, api.MemberInput{Role: api.RoleSetup}).RequireProblem(api.ProblemCodeLastAdministrator)
	shop.Admin.Delete(path).RequireProblem(api.ProblemCodeLastAdministrator)
	shop.Admin.Put(path, api.MemberInput{Role: api.RoleAdmin}).RequireSuccess()
}

func TestAdministratorCanLeaveWhenAnotherRemains(t *testing.T) {
	shop := startShop(t)
	shop.AddMember(api.RoleAdmin)

	shop.Admin.Delete(shop.Admin.FetchMemberPath()).RequireSuccess()
}

func TestTwoAdministratorsCannotRemoveEachOtherAtOnce(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	first, second := shop.Admin, shop.AddMember(api.RoleAdmin)
	firstPath, secondPath := first.FetchMemberPath(), second.FetchMemberPath()
	unlock := server.schema.LockTable("users")
	firstRemoval := apitest.SendInBackground(func() apitest.Response { return first.Delete(secondPath) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)
	secondRemoval := apitest.SendInBackground(func() apitest.Response { return second.Delete(firstPath) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 2)

	unlock()

	(<-firstRemoval).RequireSuccess()
	(<-secondRemoval).RequireProblem(api.ProblemCodeLastAdministrator)
}
