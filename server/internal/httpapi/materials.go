package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListMaterials(
	ctx context.Context, request api.ListMaterialsRequestObject,
) (api.ListMaterialsResponseObject, error) {
	materials, nextCursor, err := s.materials.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListMaterials200JSONResponse{Items: materials, NextCursor: nextCursor}, err
}

func (s *Server) GetMaterial(
	ctx context.Context, request api.GetMaterialRequestObject,
) (api.GetMaterialResponseObject, error) {
	material, err := s.materials.getRecord(ctx, request.ID)
	return api.GetMaterial200JSONResponse(material), err
}

func (s *Server) CreateMaterial(
	ctx context.Context, request api.CreateMaterialRequestObject,
) (api.CreateMaterialResponseObject, error) {
	material, err := s.materials.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreateMaterial201JSONResponse(material), err
}

func (s *Server) UpdateMaterial(
	ctx context.Context, request api.UpdateMaterialRequestObject,
) (api.UpdateMaterialResponseObject, error) {
	material, err := s.materials.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateMaterial200JSONResponse(material), err
}

func (s *Server) DeleteMaterial(
	ctx context.Context, request api.DeleteMaterialRequestObject,
) (api.DeleteMaterialResponseObject, error) {
	material, err := s.materials.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeleteMaterial200JSONResponse(material), err
}
