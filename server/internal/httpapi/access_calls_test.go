package httpapi_test

import (
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"bendline/server/api"
	"bendline/server/internal/apitest"
)

// accessTarget is the shop at which the access test aims every call.
type accessTarget struct {
	apitest.Shop
	fixtures apitest.Fixtures
}

func (a accessTarget) createRecord(path string) apitest.Record {
	return a.Admin.Post(path, a.fixtures.FindRecord(path).Duplicate()).Record()
}

// operationCall sends a valid request as caller, on data of its own, and returns the outcome.
type operationCall func(target accessTarget, caller apitest.Client) api.ProblemCode

func callGet(path string) operationCall {
	return func(_ accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.Get(path).Problem().Code
	}
}

func callRegister(_ accessTarget, caller apitest.Client) api.ProblemCode {
	credentials := api.Credentials{Username: uuid.NewString(), Password: apitest.Password}
	return caller.Post("/auth/register", credentials).Problem().Code
}

func callCreateSession(target accessTarget, caller apitest.Client) api.ProblemCode {
	return caller.SignIn(target.Admin.Username, apitest.Password).Problem().Code
}

func callRefreshSession(target accessTarget, caller apitest.Client) api.ProblemCode {
	return caller.Post("/auth/refresh", api.RefreshInput{RefreshToken: target.Admin.Tokens.RefreshToken}).Problem().Code
}

func callResetPassword(target accessTarget, caller apitest.Client) api.ProblemCode {
	member := target.AddMember(api.RoleOperator)
	return resetPassword(caller, member.Username, issueResetCode(target.Shop, member)).Problem().Code
}

func callDeleteSession(_ accessTarget, caller apitest.Client) api.ProblemCode {
	return caller.Delete("/auth/session").Problem().Code
}

func callChangePassword(_ accessTarget, caller apitest.Client) api.ProblemCode {
	return changePassword(caller, apitest.Password).Problem().Code
}

func callCreateAccessRequest(target accessTarget, caller apitest.Client) api.ProblemCode {
	input := api.AccessRequestInput{Name: "Applicant", ShopName: target.Name, ShopCode: &target.Code}
	return caller.Post("/access-requests", input).Problem().Code
}

func callDecideRequest(pathSuffix string, body any) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.Post(target.AddApplicant().FetchRequestPath()+pathSuffix, body).Problem().Code
	}
}

func callOnMember(method, pathSuffix string, body any) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.Send(method, target.AddMember(api.RoleOperator).FetchMemberPath()+pathSuffix, body).Problem().Code
	}
}

func callGetRecord(path string) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.Get(path + "/" + target.fixtures.FindRecord(path).ID()).Problem().Code
	}
}

func callCreateRecord(path string) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.Post(path, target.fixtures.FindRecord(path).Duplicate()).Problem().Code
	}
}

func callUpdateRecord(path string) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.UpdateRecord(path, target.createRecord(path)).Problem().Code
	}
}

func callDeleteRecord(path string) operationCall {
	return func(target accessTarget, caller apitest.Client) api.ProblemCode {
		return caller.DeleteRecord(path, target.createRecord(path)).Problem().Code
	}
}

func callStreamEvents(_ accessTarget, caller apitest.Client) api.ProblemCode {
	switch err := caller.OpenEventStream().ReadMessage(); {
	case err == nil:
		return allowed
	case websocket.IsCloseError(err, 4401):
		return unauthenticated
	case websocket.IsCloseError(err, 4403):
		return notApproved
	default:
		return api.ProblemCode(err.Error())
	}
}
