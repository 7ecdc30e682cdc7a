package store

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// checkReferences fails on the first reference that names no usable record of the shop.
func checkReferences(ctx context.Context, queries *db.Queries, shopID uuid.UUID, references []record.Reference) error {
	if len(references) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(references))
	for index, reference := range references {
		ids[index] = reference.ID
	}
	rows, err := queries.ListReferencedRecords(ctx, shopID, ids)
	if err != nil {
		return err
	}
	for _, reference := range references {
		rowIndex := slices.IndexFunc(rows, func(row db.ListReferencedRecordsRow) bool {
			isUsable := row.DeletedAt == nil || row.Collection.IsUsableWhenDeleted()
			return isUsable && row.Collection == reference.Collection && row.ID == reference.ID
		})
		if rowIndex < 0 {
			return problem.New(api.ProblemCodeReferenceNotFound, "%s %s does not exist in %s",
				reference.Field, reference.ID, reference.Collection).WithField(reference.Field)
		}
		if toolKind := api.ToolKind(rows[rowIndex].ToolKind); toolKind != reference.ToolKind {
			return problem.NewValidation(reference.Field, "%s must name a %s, got a %s",
				reference.Field, reference.ToolKind, toolKind)
		}
	}
	return nil
}
