package record

import (
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"
)

// Document is a record of any collection. Its JSON is that of the collection's schema.
type Document struct {
	ID uuid.UUID `json:"id"`
	// Version is nil only in a request body that omits it.
	Version   *int   `json:"version"`
	ShopID    string `json:"shopId"`
	OwnerID   string `json:"ownerId,omitzero"`
	UpdatedAt string `json:"updatedAt"`
	DeletedAt string `json:"deletedAt,omitzero"`
	// Fields is an object of all other properties: those that the client sets.
	Fields jsontext.Value `json:",embed"`
}

// Convert converts between a Document and a generated record type, or slices of them, through
// their common JSON. Equal values give byte-identical Fields, as idempotent replay requires.
func Convert[Target any](source any) (Target, error) {
	var target Target
	encoded, err := json.Marshal(source, json.Deterministic(true), jsonv1.OmitEmptyWithLegacySemantics(true))
	if err != nil {
		return target, fmt.Errorf("encode %T: %w", source, err)
	}
	if err := json.Unmarshal(encoded, &target); err != nil {
		return target, fmt.Errorf("decode %T: %w", target, err)
	}
	return target, nil
}
