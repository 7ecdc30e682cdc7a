package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

// The outcome of a call is its problem code, or allowed.
const (
	allowed         api.ProblemCode = ""
	unauthenticated                 = api.ProblemCodeUnauthenticated
	notApproved                     = api.ProblemCodeAccountNotApproved
	roleRequired                    = api.ProblemCodeRoleRequired
	notFound                        = api.ProblemCodeNotFound
	noReference                     = api.ProblemCodeReferenceNotFound
	alreadyMember                   = api.ProblemCodeAlreadyMember
)

// outcomes holds what each kind of caller gets. The four kinds of non-member get the same.
type outcomes struct {
	anonymous, nonMember, operator, setupLead, admin, otherAdmin api.ProblemCode
}

func (o outcomes) withOtherAdmin(outcome api.ProblemCode) outcomes {
	o.otherAdmin = outcome
	return o
}

var (
	forEveryone   = outcomes{allowed, allowed, allowed, allowed, allowed, allowed}
	forAccounts   = outcomes{unauthenticated, allowed, allowed, allowed, allowed, allowed}
	forNonMembers = outcomes{unauthenticated, allowed, alreadyMember, alreadyMember, alreadyMember, alreadyMember}
	forMembers    = outcomes{unauthenticated, notApproved, allowed, allowed, allowed, allowed}
	forSetupLeads = outcomes{unauthenticated, notApproved, roleRequired, allowed, allowed, allowed}
	forAdmins     = outcomes{unauthenticated, notApproved, roleRequired, roleRequired, allowed, allowed}

	// These are for operations that name something in the shop.
	forOwnMembers    = forMembers.withOtherAdmin(notFound)
	forOwnSetupLeads = forSetupLeads.withOtherAdmin(notFound)
	forOwnAdmins     = forAdmins.withOtherAdmin(notFound)
)

// accessTable restates the access rules, so that a wrong x-access in the contract fails too.
var accessTable = map[string]struct {
	expected outcomes
	call     operationCall
}{
	"getHealth":      {forEveryone, callGet("/health")},
	"register":       {forEveryone, callRegister},
	"createSession":  {forEveryone, callCreateSession},
	"refreshSession": {forEveryone, callRefreshSession},
	"resetPassword":  {forEveryone, callResetPassword},
	"deleteSession":  {forAccounts, callDeleteSession},
	"changePassword": {forAccounts, callChangePassword},
	"getMe":          {forAccounts, callGet("/me")},

	"createAccessRequest":  {forNonMembers, callCreateAccessRequest},
	"listAccessRequests":   {forAdmins, callGet("/access-requests")},
	"approveAccessRequest": {forOwnAdmins, callDecideRequest("/approve", nil)},
	"rejectAccessRequest":  {forOwnAdmins, callDecideRequest("/reject", api.RejectionInput{Reason: "Unknown"})},
	"listMembers":          {forAdmins, callGet("/members")},
	"updateMember":         {forOwnAdmins, callOnMember(http.MethodPut, "", api.MemberInput{Role: api.RoleSetup})},
	"removeMember":         {forOwnAdmins, callOnMember(http.MethodDelete, "", nil)},
	"createResetCode":      {forOwnAdmins, callOnMember(http.MethodPost, "/reset-code", nil)},

	"listParts":  {forMembers, callGet("/parts")},
	"getPart":    {forOwnMembers, callGetRecord("/parts")},
	"createPart": {forMembers.withOtherAdmin(noReference), callCreateRecord("/parts")},
	"updatePart": {forOwnMembers, callUpdateRecord("/parts")},
	"deletePart": {forOwnMembers, callDeleteRecord("/parts")},

	"listSequences":  {forMembers, callGet("/sequences")},
	"getSequence":    {forOwnMembers, callGetRecord("/sequences")},
	"createSequence": {forMembers.withOtherAdmin(noReference), callCreateRecord("/sequences")},
	"updateSequence": {forOwnMembers, callUpdateRecord("/sequences")},
	"deleteSequence": {forOwnMembers, callDeleteRecord("/sequences")},

	"listMachines":  {forMembers, callGet("/machines")},
	"getMachine":    {forOwnMembers, callGetRecord("/machines")},
	"createMachine": {forSetupLeads, callCreateRecord("/machines")},
	"updateMachine": {forOwnSetupLeads, callUpdateRecord("/machines")},
	"deleteMachine": {forOwnSetupLeads, callDeleteRecord("/machines")},

	"listTools":  {forMembers, callGet("/tools")},
	"getTool":    {forOwnMembers, callGetRecord("/tools")},
	"createTool": {forSetupLeads, callCreateRecord("/tools")},
	"updateTool": {forOwnSetupLeads, callUpdateRecord("/tools")},
	"deleteTool": {forOwnSetupLeads, callDeleteRecord("/tools")},

	"listMaterials":  {forMembers, callGet("/materials")},
	"getMaterial":    {forOwnMembers, callGetRecord("/materials")},
	"createMaterial": {forSetupLeads, callCreateRecord("/materials")},
	"updateMaterial": {forOwnSetupLeads, callUpdateRecord("/materials")},
	"deleteMaterial": {forOwnSetupLeads, callDeleteRecord("/materials")},

	"listTestBends":  {forMembers, callGet("/test-bends")},
	"getTestBend":    {forOwnMembers, callGetRecord("/test-bends")},
	"createTestBend": {forMembers.withOtherAdmin(noReference), callCreateRecord("/test-bends")},
	// The test bend is another member's.
	"updateTestBend": {forOwnSetupLeads, callUpdateRecord("/test-bends")},
	"deleteTestBend": {forOwnSetupLeads, callDeleteRecord("/test-bends")},

	"listChanges":  {forMembers, callGet("/changes")},
	"streamEvents": {forMembers, callStreamEvents},
}

func TestAccessTableHasARowForEveryOperation(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var expectedOperationIDs []string
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			expectedOperationIDs = append(expectedOperationIDs, operation.OperationID)
		}
	}

	require.ElementsMatch(t, expectedOperationIDs, slices.Collect(maps.Keys(accessTable)))
}

func TestEveryOperationAdmitsOnlyItsCallers(t *testing.T) {
	t.Parallel()
	for operationID, row := range accessTable {
		t.Run(operationID, func(t *testing.T) {
			server := startServer(t)
			shop := server.createShop()
			target := accessTarget{Shop: shop, fixtures: shop.Admin.CreateFixtures()}
			callers := []struct {
				kind            string
				client          apitest.Client
				expectedOutcome api.ProblemCode
			}{
				{"anonymous", server.anonymous, row.expected.anonymous},
				{"without a request", server.anonymous.Register(), row.expected.nonMember},
				{"pending", shop.AddApplicant(), row.expected.nonMember},
				{"rejected", addRejectedApplicant(shop), row.expected.nonMember},
				{"removed", addRemovedMember(shop), row.expected.nonMember},
				{"operator", shop.AddMember(api.RoleOperator), row.expected.operator},
				{"setup lead", shop.AddMember(api.RoleSetup), row.expected.setupLead},
				{"administrator", shop.AddMember(api.RoleAdmin), row.expected.admin},
				{"another shop's administrator", server.createShop().Admin, row.expected.otherAdmin},
			}

			for _, caller := range callers {
				assert.Equal(t, caller.expectedOutcome, row.call(target, caller.client), caller.kind)
			}
		})
	}
}

func addRejectedApplicant(shop apitest.Shop) apitest.Client {
	applicant := shop.AddApplicant()
	shop.Admin.Post(applicant.FetchRequestPath()+"/reject", api.RejectionInput{Reason: "Unknown"}).RequireSuccess()
	return applicant
}

func addRemovedMember(shop apitest.Shop) apitest.Client {
	member := shop.AddMember(api.RoleAdmin)
	shop.Admin.Delete(member.FetchMemberPath()).RequireSuccess()
	return member
}
