package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListTools(
	ctx context.Context, request api.ListToolsRequestObject,
) (api.ListToolsResponseObject, error) {
	tools, nextCursor, err := s.tools.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListTools200JSONResponse{Items: tools, NextCursor: nextCursor}, err
}

func (s *Server) GetTool(ctx context.Context, request api.GetToolRequestObject) (api.GetToolResponseObject, error) {
	tool, err := s.tools.getRecord(ctx, request.ID)
	return api.GetTool200JSONResponse(tool), err
}

func (s *Server) CreateTool(
	ctx context.Context, request api.CreateToolRequestObject,
) (api.CreateToolResponseObject, error) {
	tool, err := s.tools.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreateTool201JSONResponse(tool), err
}

func (s *Server) UpdateTool(
	ctx context.Context, request api.UpdateToolRequestObject,
) (api.UpdateToolResponseObject, error) {
	tool, err := s.tools.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateTool200JSONResponse(tool), err
}

func (s *Server) DeleteTool(
	ctx context.Context, request api.DeleteToolRequestObject,
) (api.DeleteToolResponseObject, error) {
	tool, err := s.tools.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeleteTool200JSONResponse(tool), err
}
