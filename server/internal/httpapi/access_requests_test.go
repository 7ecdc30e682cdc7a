package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func listPendingRequests(shop apitest.Shop) []api.AccessRequest {
	return apitest.DecodeBody[api.AccessRequestList](shop.Admin.Get("/access-requests")).Items
}

func TestRequestWithAShopCodeGoesToThatShop(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	otherShop := server.anonymous.CreateShop(server.database, "Other Shop")
	typedCode := " " + strings.ToLower(shop.Code[:3]+"-"+shop.Code[3:])

	request := server.anonymous.Register().
		RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: otherShop.Name, ShopCode: &typedCode})

	require.Equal(t, []api.AccessRequest{request}, listPendingRequests(shop))
	require.Empty(t, listPendingRequests(otherShop))
}

func TestRequestWithAnUnknownShopCodeChangesNothing(t *testing.T) {
	user := startServer(t).anonymous.Register()
	input := api.AccessRequestInput{Name: "Applicant", ShopName: "Test Shop", ShopCode: new("000000")}

	user.Post("/access-requests", input).RequireFieldProblem(api.ProblemCodeUnknownShopCode, "shopCode")

	require.Equal(t, api.AccountStatusNone, user.FetchAccount().Status)
}

func TestRequestWithoutACodeGoesToTheOneShopOfThatName(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()

	for _, shopName := range []string{"Test Shop", "  test   SHOP ", "testshop"} {
		request := server.anonymous.Register().
			RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: shopName, ShopCode: new(" ")})

		require.Equal(t, api.ApproverShopAdministrator, request.Approver)
		require.Contains(t, listPendingRequests(shop), request)
	}
}

func TestRequestForANewShopGoesToTheServerAdministrator(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		shopCount int
		input     api.AccessRequestInput
	}{
		"no shop has the name":    {1, api.AccessRequestInput{Name: "A", ShopName: "Unknown Shop"}},
		"two shops have the name": {2, api.AccessRequestInput{Name: "A", ShopName: "Test Shop"}},
		"isNewShop is true":       {1, api.AccessRequestInput{Name: "A", ShopName: "Test Shop", IsNewShop: new(true)}},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			for range testCase.shopCount {
				server.createShop()
			}

			request := server.anonymous.Register().RequestAccess(testCase.input)

			require.Equal(t, api.ApproverServerAdministrator, request.Approver)
		})
	}
}

func TestShopAdministratorCannotApproveARequestForANewShop(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	applicant := server.anonymous.Register()
	applicant.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: "Unknown Shop"})

	shop.Admin.Post(applicant.FetchRequestPath()+"/approve", nil).RequireProblem(api.ProblemCodeNotFound)
}

func TestPendingApplicantLearnsNothingAboutTheShop(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	applicant := server.anonymous.Register()

	applicant.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: shop.Name})

	actualAccount := applicant.FetchAccount()
	require.Equal(t, api.AccountStatusPending, actualAccount.Status)
	require.Nil(t, actualAccount.Shop)
	require.Nil(t, actualAccount.AccessRequest.ShopCode)
}

func TestPendingRequestsAreListedOldestFirst(t *testing.T) {
	shop := startShop(t)
	first, second := shop.AddApplicant(), shop.AddApplicant()
	addRejectedApplicant(shop)

	expectedRequests := []api.AccessRequest{*first.FetchAccount().AccessRequest, *second.FetchAccount().AccessRequest}
	require.Equal(t, expectedRequests, listPendingRequests(shop))
}

func TestOnlyAnAdministratorSeesThePendingRequestCount(t *testing.T) {
	shop := startShop(t)
	setupLead := shop.AddMember(api.RoleSetup)

	shop.AddApplicant()

	require.Equal(t, new(1), shop.Admin.FetchAccount().PendingRequestCount)
	require.Nil(t, setupLead.FetchAccount().PendingRequestCount)
}

func TestApprovalWithoutARoleMakesAnOperator(t *testing.T) {
	shop := startShop(t)

	for _, body := range []any{nil, api.ApprovalInput{}} {
		applicant := shop.AddApplicant()
		shop.Admin.Post(applicant.FetchRequestPath()+"/approve", body).RequireSuccess()

		actualAccount := applicant.FetchAccount()
		require.Equal(t, api.AccountStatusApproved, actualAccount.Status)
		require.Equal(t, new(api.RoleOperator), actualAccount.Role)
		require.Equal(t, &shop.Shop, actualAccount.Shop)
	}
}

func TestRejectedApplicantSeesTheReason(t *testing.T) {
	shop := startShop(t)
	applicant := shop.AddApplicant()

	shop.Admin.Post(applicant.FetchRequestPath()+"/reject", api.RejectionInput{Reason: " Not staff "}).RequireSuccess()

	actualAccount := applicant.FetchAccount()
	require.Equal(t, api.AccountStatusRejected, actualAccount.Status)
	require.Equal(t, new("Not staff"), actualAccount.RejectionReason)
}

func TestRejectionNeedsAReason(t *testing.T) {
	shop := startShop(t)
	path := shop.AddApplicant().FetchRequestPath() + "/reject"

	for _, body := range []apitest.Record{{}, {"reason": " "}, {"reason": "\u00a0"}} {
		shop.Admin.Post(path, body).RequireInvalidField("reason")
	}
}

func TestNonMemberCanSendACorrectedRequest(t *testing.T) {
	shop := startShop(t)

	for _, applicant := range []apitest.Client{shop.AddApplicant(), addRejectedApplicant(shop), addRemovedMember(shop)} {
		applicant.RequestAccess(api.AccessRequestInput{Name: "Corrected", ShopName: shop.Name})

		actualAccount := applicant.FetchAccount()
		require.Equal(t, api.AccountStatusPending, actualAccount.Status)
		require.Equal(t, "Corrected", actualAccount.AccessRequest.Name)
		require.Nil(t, actualAccount.RejectionReason)
	}
	require.Len(t, listPendingRequests(shop), 3)
}

func TestReplacedRequestCannotBeApproved(t *testing.T) {
	shop := startShop(t)
	applicant := shop.AddApplicant()
	replacedPath := applicant.FetchRequestPath()

	applicant.RequestAccess(api.AccessRequestInput{Name: "Corrected", ShopName: shop.Name})

	shop.Admin.Post(replacedPath+"/approve", nil).RequireProblem(api.ProblemCodeNotFound)
}

func TestOfTwoSimultaneousDecisionsOnlyTheFirstApplies(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	secondAdmin, applicant := shop.AddMember(api.RoleAdmin), shop.AddApplicant()
	path := applicant.FetchRequestPath()
	unlock := server.schema.LockTable("access_requests")
	approval := apitest.SendInBackground(func() apitest.Response { return shop.Admin.Post(path+"/approve", nil) })
	server.schema.WaitForConnections(testdb.WaitingForLock, 1)
	rejection := apitest.SendInBackground(func() apitest.Response {
		return secondAdmin.Post(path+"/reject", api.RejectionInput{Reason: "Unknown"})
	})
	server.schema.WaitForConnections(testdb.WaitingForLock, 2)

	unlock()

	(<-approval).RequireSuccess()
	(<-rejection).RequireProblem(api.ProblemCodeRequestAlreadyDecided)
	require.Equal(t, api.AccountStatusApproved, applicant.FetchAccount().Status)
}
