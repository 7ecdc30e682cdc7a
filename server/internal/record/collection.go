// Package record holds the form that all shop records share and the rules in which their
// collections differ.
package record

// Collection names one type of record.
type Collection string

// The values of the database's collection enum.
const (
	Parts     Collection = "parts"
	Sequences Collection = "sequences"
	Machines  Collection = "machines"
	Tools     Collection = "tools"
	Materials Collection = "materials"
	TestBends Collection = "test_bends"
)

// HasOwner reports whether the collection's schema has ownerId.
func (c Collection) HasOwner() bool {
	return c == Parts || c == TestBends
}

// IsOwnerRestricted reports whether operators may change only the records that they created.
func (c Collection) IsOwnerRestricted() bool {
	return c == TestBends
}

// IsUsableWhenDeleted reports whether a tombstone can still be read and referenced.
func (c Collection) IsUsableWhenDeleted() bool {
	return c == Machines || c == Tools || c == Materials
}

// IsRestorable reports whether an update of a tombstone restores the record. A part is not,
// because its sequences were deleted with it.
func (c Collection) IsRestorable() bool {
	return c != Parts
}
