package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// checkReferences fails on the first reference that names no usable record of the shop. It reads
// each target by primary key: for a list of IDs, PostgreSQL can choose to scan the whole shop.
func checkReferences(ctx context.Context, queries *db.Queries, shopID uuid.UUID, references []record.Reference) error {
	checkedTargets := map[record.Target]bool{}
	for _, reference := range references {
		if checkedTargets[reference.Target] {
			continue
		}
		if err := checkReference(ctx, queries, shopID, reference); err != nil {
			return err
		}
		checkedTargets[reference.Target] = true
	}
	return nil
}

func checkReference(ctx context.Context, queries *db.Queries, shopID uuid.UUID, reference record.Reference) error {
	field, target := reference.Field, reference.Target
	row, err := queries.GetReferencedRecord(ctx, db.GetReferencedRecordParams{
		ShopID: shopID, Collection: target.Collection, ID: target.ID,
	})
	if isNoRows(err) || (row.DeletedAt != nil && !target.Collection.IsUsableWhenDeleted()) {
		return problem.New(api.ProblemCodeReferenceNotFound, "%s %s does not exist in %s",
			field, target.ID, target.Collection).WithField(field)
	}
	if err == nil && api.ToolKind(row.ToolKind) != target.ToolKind {
		return problem.NewValidation(field, "%s must name a %s, got a %s", field, target.ToolKind, row.ToolKind)
	}
	return err
}
