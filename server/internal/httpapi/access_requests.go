package httpapi

import (
	"context"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/store"
)

func (s *Server) CreateAccessRequest(
	ctx context.Context, request api.CreateAccessRequestRequestObject,
) (api.CreateAccessRequestResponseObject, error) {
	name, err := trimRequiredText("name", request.Body.Name)
	if err != nil {
		return nil, err
	}
	shopName, err := trimRequiredText("shopName", request.Body.ShopName)
	if err != nil {
		return nil, err
	}
	accessRequest, err := s.store.CreateAccessRequest(ctx, store.AccessRequestInput{
		UserID:    getCaller(ctx).UserID,
		SessionID: getCaller(ctx).SessionID,
		Name:      name,
		ShopName:  shopName,
		ShopCode:  auth.NormalizeCode(getValueOrZero(request.Body.ShopCode)),
		IsNewShop: getValueOrZero(request.Body.IsNewShop),
	})
	return api.CreateAccessRequest201JSONResponse(accessRequest), err
}

func (s *Server) ListAccessRequests(
	ctx context.Context, _ api.ListAccessRequestsRequestObject,
) (api.ListAccessRequestsResponseObject, error) {
	accessRequests, err := s.store.ListPendingAccessRequests(ctx, new(getCaller(ctx).ShopID))
	return api.ListAccessRequests200JSONResponse{Items: accessRequests}, err
}

func (s *Server) ApproveAccessRequest(
	ctx context.Context, request api.ApproveAccessRequestRequestObject,
) (api.ApproveAccessRequestResponseObject, error) {
	role := api.RoleOperator
	if request.Body != nil && request.Body.Role != nil {
		role = *request.Body.Role
	}
	accessRequest, err := s.store.ApproveAccessRequest(ctx, getCaller(ctx).ShopID, request.ID, role)
	return api.ApproveAccessRequest200JSONResponse(accessRequest), err
}

func (s *Server) RejectAccessRequest(
	ctx context.Context, request api.RejectAccessRequestRequestObject,
) (api.RejectAccessRequestResponseObject, error) {
	reason, err := trimRequiredText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	accessRequest, err := s.store.RejectAccessRequest(ctx, new(getCaller(ctx).ShopID), request.ID, reason)
	return api.RejectAccessRequest200JSONResponse(accessRequest), err
}
