package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListMachines(
	ctx context.Context, request api.ListMachinesRequestObject,
) (api.ListMachinesResponseObject, error) {
	machines, nextCursor, err := s.machines.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListMachines200JSONResponse{Items: machines, NextCursor: nextCursor}, err
}

func (s *Server) GetMachine(
	ctx context.Context, request api.GetMachineRequestObject,
) (api.GetMachineResponseObject, error) {
	machine, err := s.machines.getRecord(ctx, request.ID)
	return api.GetMachine200JSONResponse(machine), err
}

func (s *Server) CreateMachine(
	ctx context.Context, request api.CreateMachineRequestObject,
) (api.CreateMachineResponseObject, error) {
	machine, err := s.machines.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreateMachine201JSONResponse(machine), err
}

func (s *Server) UpdateMachine(
	ctx context.Context, request api.UpdateMachineRequestObject,
) (api.UpdateMachineResponseObject, error) {
	machine, err := s.machines.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateMachine200JSONResponse(machine), err
}

func (s *Server) DeleteMachine(
	ctx context.Context, request api.DeleteMachineRequestObject,
) (api.DeleteMachineResponseObject, error) {
	machine, err := s.machines.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeleteMachine200JSONResponse(machine), err
}
