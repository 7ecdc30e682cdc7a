package store

import (
	"context"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// Mutation is one write to a record in the caller's shop.
type Mutation struct {
	Caller         Caller
	IdempotencyKey *string
	Collection     record.Collection
	ID             uuid.UUID
	// ExpectedVersion is unused by CreateRecord.
	ExpectedVersion int
	// Fields and References are unused by DeleteRecord.
	Fields     jsontext.Value
	References []record.Reference
}

func (m Mutation) primaryKey() db.GetRecordParams {
	return db.GetRecordParams{ShopID: m.Caller.ShopID, Collection: m.Collection, ID: m.ID}
}

// CreateRecord stores a record at version 1. An existing ID is a version conflict.
func (s *Store) CreateRecord(ctx context.Context, mutation Mutation) (record.Document, error) {
	return s.applyOnce(ctx, "create", mutation, func(queries *db.Queries) (db.Record, error) {
		current, err := queries.GetRecord(ctx, mutation.primaryKey())
		if isNoRows(err) {
			return saveRecord(ctx, queries, mutation)
		}
		if err != nil {
			return db.Record{}, err
		}
		return db.Record{}, newVersionConflict(current, "record %s already exists", mutation.ID)
	})
}

// UpdateRecord replaces a record's fields, and restores it if it is deleted.
func (s *Store) UpdateRecord(ctx context.Context, mutation Mutation) (record.Document, error) {
	return s.applyOnce(ctx, "update", mutation, func(queries *db.Queries) (db.Record, error) {
		current, err := getWritableRecord(ctx, queries, mutation)
		if err != nil {
			return db.Record{}, err
		}
		if err := record.ValidateUpdate(mutation.Collection, current.Fields, mutation.Fields); err != nil {
			return db.Record{}, err
		}
		return saveRecord(ctx, queries, mutation)
	})
}

// DeleteRecord turns a record into a tombstone, and a part's sequences with it.
func (s *Store) DeleteRecord(ctx context.Context, mutation Mutation) (record.Document, error) {
	return s.applyOnce(ctx, "delete", mutation, func(queries *db.Queries) (db.Record, error) {
		current, err := getWritableRecord(ctx, queries, mutation)
		if err != nil || current.DeletedAt != nil {
			return current, err
		}
		if mutation.Collection == record.Parts {
			if err := deleteSequencesOfPart(ctx, queries, current.ShopID, current.ID); err != nil {
				return db.Record{}, err
			}
		}
		return markRecordDeleted(ctx, queries, current.ShopID, current.Collection, current.ID)
	})
}

// getWritableRecord returns the mutation's record if the caller may change it at this version.
func getWritableRecord(ctx context.Context, queries *db.Queries, mutation Mutation) (db.Record, error) {
	current, err := getRecordRow(ctx, queries, mutation.primaryKey())
	if err != nil {
		return db.Record{}, err
	}
	caller := mutation.Caller
	if current.Collection.IsOwnerRestricted() && caller.Role == api.RoleOperator && current.OwnerID != caller.UserID {
		return db.Record{}, problem.New(api.ProblemCodeRoleRequired,
			"record %s has another owner, so role must be setup or admin, got %s", current.ID, caller.Role)
	}
	if current.Version != mutation.ExpectedVersion {
		return db.Record{}, newVersionConflict(current, "version must be %d, got %d",
			current.Version, mutation.ExpectedVersion)
	}
	if current.DeletedAt != nil && !current.Collection.IsRestorable() {
		return db.Record{}, newVersionConflict(current, "record %s is deleted", current.ID)
	}
	return current, nil
}

func saveRecord(ctx context.Context, queries *db.Queries, mutation Mutation) (db.Record, error) {
	shopID := mutation.Caller.ShopID
	if err := checkReferences(ctx, queries, shopID, mutation.References); err != nil {
		return db.Record{}, err
	}
	changeVersion, err := queries.AdvanceChangeVersion(ctx, shopID)
	if err != nil {
		return db.Record{}, err
	}
	return queries.UpsertRecord(ctx, db.UpsertRecordParams{
		ShopID:        shopID,
		Collection:    mutation.Collection,
		ID:            mutation.ID,
		ChangeVersion: changeVersion,
		OwnerID:       mutation.Caller.UserID,
		Fields:        mutation.Fields,
	})
}

func deleteSequencesOfPart(ctx context.Context, queries *db.Queries, shopID, partID uuid.UUID) error {
	sequenceIDs, err := queries.ListSequenceIDsOfPart(ctx, shopID, partID)
	if err != nil {
		return err
	}
	for _, sequenceID := range sequenceIDs {
		if _, err := markRecordDeleted(ctx, queries, shopID, record.Sequences, sequenceID); err != nil {
			return err
		}
	}
	return nil
}

func markRecordDeleted(
	ctx context.Context, queries *db.Queries, shopID uuid.UUID, collection record.Collection, id uuid.UUID,
) (db.Record, error) {
	changeVersion, err := queries.AdvanceChangeVersion(ctx, shopID)
	if err != nil {
		return db.Record{}, err
	}
	return queries.MarkRecordDeleted(ctx, db.MarkRecordDeletedParams{
		ShopID: shopID, Collection: collection, ID: id, ChangeVersion: changeVersion,
	})
}

func newVersionConflict(current db.Record, format string, arguments ...any) error {
	currentRecord, err := json.Marshal(convertRecord(current))
	if err != nil {
		return err
	}
	conflict := problem.New(api.ProblemCodeVersionConflict, format, arguments...)
	conflict.CurrentRecord = currentRecord
	return conflict
}
