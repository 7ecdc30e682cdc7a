package record

import (
	"fmt"

	"github.com/google/uuid"

	"bendline/server/api"
)

// Reference is a field that names another record of the same shop.
type Reference struct {
	Field      string
	Collection Collection
	ID         uuid.UUID
	// ToolKind is the kind that a referenced tool must have. It is empty for other collections.
	ToolKind api.ToolKind
}

// ListReferences returns the references in value, which has a generated record type.
func ListReferences(value any) []Reference {
	switch value := value.(type) {
	case api.Part:
		return []Reference{{Field: "materialId", Collection: Materials, ID: value.MaterialID}}
	case api.Sequence:
		references := []Reference{
			{Field: "partId", Collection: Parts, ID: value.PartID},
			{Field: "machineId", Collection: Machines, ID: value.MachineID},
		}
		for index, step := range value.Steps {
			fieldPrefix := fmt.Sprintf("steps.%d.", index)
			references = append(references, listToolReferences(fieldPrefix, step.PunchID, step.DieID)...)
		}
		return references
	case api.TestBend:
		return append([]Reference{
			{Field: "machineId", Collection: Machines, ID: value.MachineID},
			{Field: "materialId", Collection: Materials, ID: value.MaterialID},
		}, listToolReferences("", value.PunchID, value.DieID)...)
	default:
		return nil
	}
}

func listToolReferences(fieldPrefix string, punchID, dieID uuid.UUID) []Reference {
	return []Reference{
		{Field: fieldPrefix + "punchId", Collection: Tools, ID: punchID, ToolKind: api.ToolKindPunch},
		{Field: fieldPrefix + "dieId", Collection: Tools, ID: dieID, ToolKind: api.ToolKindDie},
	}
}
