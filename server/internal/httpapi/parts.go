package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListParts(
	ctx context.Context, request api.ListPartsRequestObject,
) (api.ListPartsResponseObject, error) {
	parts, nextCursor, err := s.parts.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListParts200JSONResponse{Items: parts, NextCursor: nextCursor}, err
}

func (s *Server) GetPart(ctx context.Context, request api.GetPartRequestObject) (api.GetPartResponseObject, error) {
	part, err := s.parts.getRecord(ctx, request.ID)
	return api.GetPart200JSONResponse(part), err
}

func (s *Server) CreatePart(
	ctx context.Context, request api.CreatePartRequestObject,
) (api.CreatePartResponseObject, error) {
	part, err := s.parts.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreatePart201JSONResponse(part), err
}

func (s *Server) UpdatePart(
	ctx context.Context, request api.UpdatePartRequestObject,
) (api.UpdatePartResponseObject, error) {
	part, err := s.parts.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdatePart200JSONResponse(part), err
}

func (s *Server) DeletePart(
	ctx context.Context, request api.DeletePartRequestObject,
) (api.DeletePartResponseObject, error) {
	part, err := s.parts.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeletePart200JSONResponse(part), err
}
