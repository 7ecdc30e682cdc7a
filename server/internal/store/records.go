package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// RecordPage is a run of records in ID order.
type RecordPage struct {
	Documents []record.Document
	// NextID is the first ID of the next page, or nil on the last page.
	NextID *uuid.UUID
}

// GetRecord returns one of the shop's records, or fails with not_found.
func (s *Store) GetRecord(
	ctx context.Context, shopID uuid.UUID, collection record.Collection, id uuid.UUID,
) (record.Document, error) {
	row, err := getRecordRow(ctx, s.queries, db.GetRecordParams{ShopID: shopID, Collection: collection, ID: id})
	if err != nil {
		return record.Document{}, err
	}
	if row.DeletedAt != nil && !collection.IsUsableWhenDeleted() {
		return record.Document{}, problem.New(api.ProblemCodeNotFound, "record %s in %s is deleted", id, collection)
	}
	return convertRecord(row), nil
}

// ListRecords returns at most limit records that are not deleted, starting at firstID.
func (s *Store) ListRecords(
	ctx context.Context, shopID uuid.UUID, collection record.Collection, firstID uuid.UUID, limit int,
) (RecordPage, error) {
	rows, err := s.queries.ListRecords(ctx, db.ListRecordsParams{
		ShopID: shopID, Collection: collection, FirstID: firstID, RowLimit: int64(limit) + 1,
	})
	var page RecordPage
	if len(rows) > limit {
		page.NextID = &rows[limit].ID
		rows = rows[:limit]
	}
	for _, row := range rows {
		page.Documents = append(page.Documents, convertRecord(row))
	}
	return page, err
}

func getRecordRow(ctx context.Context, queries *db.Queries, key db.GetRecordParams) (db.Record, error) {
	row, err := queries.GetRecord(ctx, key)
	if isNoRows(err) {
		return row, problem.New(api.ProblemCodeNotFound, "record %s does not exist in %s", key.ID, key.Collection)
	}
	return row, err
}

func convertRecord(row db.Record) record.Document {
	document := record.Document{
		ID:        row.ID,
		Version:   new(row.Version),
		ShopID:    row.ShopID.String(),
		UpdatedAt: api.FormatTimestamp(row.UpdatedAt),
		Fields:    row.Fields,
	}
	if row.Collection.HasOwner() {
		document.OwnerID = row.OwnerID.String()
	}
	if row.DeletedAt != nil {
		document.DeletedAt = api.FormatTimestamp(*row.DeletedAt)
	}
	return document
}
