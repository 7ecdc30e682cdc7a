package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListTestBends(
	ctx context.Context, request api.ListTestBendsRequestObject,
) (api.ListTestBendsResponseObject, error) {
	testBends, nextCursor, err := s.testBends.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListTestBends200JSONResponse{Items: testBends, NextCursor: nextCursor}, err
}

func (s *Server) GetTestBend(
	ctx context.Context, request api.GetTestBendRequestObject,
) (api.GetTestBendResponseObject, error) {
	testBend, err := s.testBends.getRecord(ctx, request.ID)
	return api.GetTestBend200JSONResponse(testBend), err
}

func (s *Server) CreateTestBend(
	ctx context.Context, request api.CreateTestBendRequestObject,
) (api.CreateTestBendResponseObject, error) {
	testBend, err := s.testBends.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreateTestBend201JSONResponse(testBend), err
}

func (s *Server) UpdateTestBend(
	ctx context.Context, request api.UpdateTestBendRequestObject,
) (api.UpdateTestBendResponseObject, error) {
	testBend, err := s.testBends.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateTestBend200JSONResponse(testBend), err
}

func (s *Server) DeleteTestBend(
	ctx context.Context, request api.DeleteTestBendRequestObject,
) (api.DeleteTestBendResponseObject, error) {
	testBend, err := s.testBends.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeleteTestBend200JSONResponse(testBend), err
}
