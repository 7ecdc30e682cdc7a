package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func requestNewShop(server *serverProcess, shopName string) (apitest.Client, api.AccessRequest) {
	applicant := server.anonymous.Register()
	return applicant, applicant.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: shopName})
}

func TestRequestsListWorksOnAnEmptyDatabase(t *testing.T) {
	require.Equal(t, "No pending requests for new shops.\n", runCommand(t, testdb.CreateSchema(t), 0, "requests", "list"))
}

func TestRequestsListShowsOnlyPendingRequestsForNewShops(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	server.createShop().AddApplicant()
	applicant, request := requestNewShop(server, "Workshop")

	output := runCommand(t, server.schema, 0, "requests", "list")

	require.Equal(t, []string{
		"ID", "REQUESTED", "USERNAME", "NAME", "SHOP",
		request.ID.String(), request.CreatedAt, `"` + applicant.Username + `"`, `"Applicant"`, `"Workshop"`,
	}, strings.Fields(output))
}

func TestRequestsListEscapesControlCharacters(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	requestNewShop(server, "Tôlerie\n\x1b[2J")

	require.Contains(t, runCommand(t, server.schema, 0, "requests", "list"), `"Tôlerie\n\x1b[2J"`)
}

func TestRequestsApproveCreatesTheShopAndItsAdministrator(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	applicant, request := requestNewShop(server, "Workshop")

	output := runCommand(t, server.schema, 0, "requests", "approve", request.ID.String())

	actualAccount := applicant.FetchAccount()
	require.Equal(t, new(api.RoleAdmin), actualAccount.Role)
	require.Equal(t, "Created shop \"Workshop\".\nShop code: "+actualAccount.Shop.Code+"\n", output)
}

func TestRequestsApproveTwiceCreatesOneShop(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	_, request := requestNewShop(server, "Workshop")
	runCommand(t, server.schema, 0, "requests", "approve", request.ID.String())

	output := runCommand(t, server.schema, 1, "requests", "approve", request.ID.String())

	require.Contains(t, output, "is already approved")
	require.Equal(t, 1, server.schema.Execute("SELECT FROM shops"))
}

func TestRequestsRejectShowsTheReasonToTheApplicant(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	applicant, request := requestNewShop(server, "Workshop")

	runCommand(t, server.schema, 0, "requests", "reject", request.ID.String(), "--reason", "Use the shop code")

	require.Equal(t, new("Use the shop code"), applicant.FetchAccount().RejectionReason)
}
