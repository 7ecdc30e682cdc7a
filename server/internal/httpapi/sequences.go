package httpapi

import (
	"context"

	"bendline/server/api"
)

func (s *Server) ListSequences(
	ctx context.Context, request api.ListSequencesRequestObject,
) (api.ListSequencesResponseObject, error) {
	sequences, nextCursor, err := s.sequences.listRecords(ctx, request.Params.Cursor, *request.Params.Limit)
	return api.ListSequences200JSONResponse{Items: sequences, NextCursor: nextCursor}, err
}

func (s *Server) GetSequence(
	ctx context.Context, request api.GetSequenceRequestObject,
) (api.GetSequenceResponseObject, error) {
	sequence, err := s.sequences.getRecord(ctx, request.ID)
	return api.GetSequence200JSONResponse(sequence), err
}

func (s *Server) CreateSequence(
	ctx context.Context, request api.CreateSequenceRequestObject,
) (api.CreateSequenceResponseObject, error) {
	sequence, err := s.sequences.createRecord(ctx, *request.Body, request.Params.IdempotencyKey)
	return api.CreateSequence201JSONResponse(sequence), err
}

func (s *Server) UpdateSequence(
	ctx context.Context, request api.UpdateSequenceRequestObject,
) (api.UpdateSequenceResponseObject, error) {
	sequence, err := s.sequences.updateRecord(ctx, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateSequence200JSONResponse(sequence), err
}

func (s *Server) DeleteSequence(
	ctx context.Context, request api.DeleteSequenceRequestObject,
) (api.DeleteSequenceResponseObject, error) {
	sequence, err := s.sequences.deleteRecord(ctx, request.ID, request.Params.Version, request.Params.IdempotencyKey)
	return api.DeleteSequence200JSONResponse(sequence), err
}
