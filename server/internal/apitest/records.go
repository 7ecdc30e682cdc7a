package apitest

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
)

// Record is the JSON of a record or of an object in one. Unlike the generated types it can hold
// invalid input.
type Record map[string]any

// ID returns the record's ID.
func (r Record) ID() string {
	return r["id"].(string)
}

// With returns a copy of r in which field has value.
func (r Record) With(field string, value any) Record {
	changed := maps.Clone(r)
	changed[field] = value
	return changed
}

// Without returns a copy of r that lacks fields.
func (r Record) Without(fields ...string) Record {
	changed := maps.Clone(r)
	for _, field := range fields {
		delete(changed, field)
	}
	return changed
}

// WithoutMetadata returns a copy of r that lacks the fields that the server sets.
func (r Record) WithoutMetadata() Record {
	return r.Without("version", "shopId", "ownerId", "updatedAt", "deletedAt")
}

// Duplicate returns the input for a new record with r's fields.
func (r Record) Duplicate() Record {
	return r.WithoutMetadata().With("id", uuid.NewString())
}

// UpdateRecord sends record to its path in the collection at collectionPath.
func (c Client) UpdateRecord(collectionPath string, record Record) Response {
	return c.Put(collectionPath+"/"+record.ID(), record)
}

// DeleteRecord deletes record, at its version, from the collection at collectionPath.
func (c Client) DeleteRecord(collectionPath string, record Record) Response {
	return c.Delete(fmt.Sprintf("%s/%s?version=%v", collectionPath, record.ID(), record["version"]))
}
