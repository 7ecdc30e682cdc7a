package httpapi

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store"
)

// recordHandler implements the five operations of a collection whose generated type is Record.
type recordHandler[Record any] struct {
	store      *store.Store
	collection record.Collection
}

func (h recordHandler[Record]) listRecords(
	ctx context.Context, cursor *uuid.UUID, limit int,
) (records []Record, nextCursor *uuid.UUID, err error) {
	page, err := h.store.ListRecords(ctx, getCaller(ctx).ShopID, h.collection, getValueOrZero(cursor), limit)
	if err != nil {
		return nil, nil, err
	}
	records, err = record.Convert[[]Record](page.Documents)
	return records, page.NextID, err
}

func (h recordHandler[Record]) getRecord(ctx context.Context, id uuid.UUID) (Record, error) {
	return h.convertResult(h.store.GetRecord(ctx, getCaller(ctx).ShopID, h.collection, id))
}

func (h recordHandler[Record]) createRecord(ctx context.Context, body Record, idempotencyKey *string) (Record, error) {
	document, err := convertBody(body)
	if err != nil {
		return body, err
	}
	return h.convertResult(h.store.CreateRecord(ctx, store.Mutation{
		Caller:         getCaller(ctx),
		IdempotencyKey: idempotencyKey,
		Collection:     h.collection,
		ID:             document.ID,
		Fields:         document.Fields,
		References:     record.ListReferences(body),
	}))
}

func (h recordHandler[Record]) updateRecord(
	ctx context.Context, id uuid.UUID, body Record, idempotencyKey *string,
) (Record, error) {
	document, err := convertBody(body)
	if err != nil {
		return body, err
	}
	if document.ID != id {
		return body, problem.NewValidation("id", "id must equal the path's %s, got %s", id, document.ID)
	}
	if document.Version == nil {
		return body, problem.NewValidation("version", "version is required in an update")
	}
	return h.convertResult(h.store.UpdateRecord(ctx, store.Mutation{
		Caller:          getCaller(ctx),
		IdempotencyKey:  idempotencyKey,
		Collection:      h.collection,
		ID:              id,
		ExpectedVersion: *document.Version,
		Fields:          document.Fields,
		References:      record.ListReferences(body),
	}))
}

func (h recordHandler[Record]) deleteRecord(
	ctx context.Context, id uuid.UUID, expectedVersion int, idempotencyKey *string,
) (Record, error) {
	return h.convertResult(h.store.DeleteRecord(ctx, store.Mutation{
		Caller:          getCaller(ctx),
		IdempotencyKey:  idempotencyKey,
		Collection:      h.collection,
		ID:              id,
		ExpectedVersion: expectedVersion,
	}))
}

func (h recordHandler[Record]) convertResult(document record.Document, err error) (result Record, _ error) {
	if err != nil {
		return result, err
	}
	return record.Convert[Record](document)
}

func convertBody(body any) (record.Document, error) {
	if err := record.Validate(body); err != nil {
		return record.Document{}, err
	}
	return record.Convert[record.Document](body)
}
