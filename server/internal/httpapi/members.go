package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListMembers(
	ctx context.Context, _ api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	members, err := s.store.ListMembers(ctx, getCaller(ctx).ShopID)
	return api.ListMembers200JSONResponse{Items: members}, err
}

func (s *Server) UpdateMember(
	ctx context.Context, request api.UpdateMemberRequestObject,
) (api.UpdateMemberResponseObject, error) {
	member, err := s.store.UpdateMemberRole(ctx, getCaller(ctx).ShopID, request.ID, request.Body.Role)
	return api.UpdateMember200JSONResponse(member), err
}

func (s *Server) RemoveMember(
	ctx context.Context, request api.RemoveMemberRequestObject,
) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, s.store.RemoveMember(ctx, getCaller(ctx).ShopID, request.ID)
}
