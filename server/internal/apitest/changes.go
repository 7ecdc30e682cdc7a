package apitest

import (
	"fmt"

	"bendline/server/api"
)

// PullChanges returns one page of the changes after cursor.
func (c Client) PullChanges(cursor string, limit int) api.Changes {
	c.t.Helper()
	return DecodeBody[api.Changes](c.Get(fmt.Sprintf("/changes?cursor=%s&limit=%d", cursor, limit)))
}

// PullAllParts follows the pages after cursor, and returns their parts and the last cursor.
func (c Client) PullAllParts(cursor string, limit int) (parts []api.Part, nextCursor string) {
	c.t.Helper()
	for {
		page := c.PullChanges(cursor, limit)
		parts, cursor = append(parts, page.Parts...), page.Cursor
		if !page.HasMore {
			return parts, cursor
		}
	}
}
