package record

import (
	"fmt"

	"github.com/google/uuid"

	"bendline/server/api"
)

// Reference is a field that names another record of the same shop.
type Reference struct {
	Field  string
	Target Target
}

// Target is the record that a reference must resolve to.
type Target struct {
	Collection Collection
	ID         uuid.UUID
	// ToolKind is the kind that a referenced tool must have. It is empty for other collections.
	ToolKind api.ToolKind
}

// ListReferences returns the references in value, which has a generated record type.
func ListReferences(value any) []Reference {
	switch value := value.(type) {
	case api.Part:
		return []Reference{{"materialId", Target{Collection: Materials, ID: value.MaterialID}}}
	case api.Sequence:
		references := []Reference{
			{"partId", Target{Collection: Parts, ID: value.PartID}},
			{"machineId", Target{Collection: Machines, ID: value.MachineID}},
		}
		for index, step := range value.Steps {
			fieldPrefix := fmt.Sprintf("steps.%d.", index)
			references = append(references, listToolReferences(fieldPrefix, step.PunchID, step.DieID)...)
		}
		return references
	case api.TestBend:
		return append([]Reference{
			{"machineId", Target{Collection: Machines, ID: value.MachineID}},
			{"materialId", Target{Collection: Materials, ID: value.MaterialID}},
		}, listToolReferences("", value.PunchID, value.DieID)...)
	default:
		return nil
	}
}

func listToolReferences(fieldPrefix string, punchID, dieID uuid.UUID) []Reference {
	return []Reference{
		{fieldPrefix + "punchId", Target{Collection: Tools, ID: punchID, ToolKind: api.ToolKindPunch}},
		{fieldPrefix + "dieId", Target{Collection: Tools, ID: dieID, ToolKind: api.ToolKindDie}},
	}
}
