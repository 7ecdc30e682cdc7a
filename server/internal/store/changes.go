package store

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// A page of large tool outlines ends early, so that it still loads within the app's timeout. The
// contract limits a record to about 120 kB, so every page holds at least one.
const maxChangePageBytes = 2 << 20

// ChangePage holds the records that changed after a cursor, oldest first in each collection.
type ChangePage struct {
	Documents map[record.Collection][]record.Document
	Cursor    string
	HasMore   bool
}

// ListChanges returns at most limit of the shop's changes after cursor, which is empty for a full
// load. Writers hold the shop's lock until they commit, so change versions become visible in
// order and no cursor passes an uncommitted change.
func (s *Store) ListChanges(ctx context.Context, shopID uuid.UUID, cursor string, limit int) (ChangePage, error) {
	return runTransaction(ctx, s, readSnapshot, func(queries *db.Queries) (ChangePage, error) {
		shop, err := queries.GetShop(ctx, shopID)
		if err != nil {
			return ChangePage{}, err
		}
		changeVersion, err := parseCursor(cursor, shop)
		if err != nil {
			return ChangePage{}, err
		}
		rows, err := queries.ListChanges(ctx, db.ListChangesParams{
			ShopID: shopID, ChangeVersion: changeVersion, RowLimit: int64(limit), ByteLimit: maxChangePageBytes,
		})
		if err != nil {
			return ChangePage{}, err
		}
		documents := map[record.Collection][]record.Document{}
		for _, row := range rows {
			documents[row.Collection] = append(documents[row.Collection], convertRecord(row))
			changeVersion = row.ChangeVersion
		}
		return ChangePage{
			Documents: documents,
			Cursor:    fmt.Sprintf("%s.%d", shop.Epoch, changeVersion),
			HasMore:   changeVersion < shop.ChangeVersion,
		}, nil
	})
}

// parseCursor returns the change version in cursor. Every cursor that this shop cannot have issued
// in its current epoch fails with cursor_expired, from which a client recovers by a full load.
func parseCursor(cursor string, shop db.Shop) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	digits, isCurrentEpoch := strings.CutPrefix(cursor, shop.Epoch.String()+".")
	changeVersion, err := strconv.ParseInt(digits, 10, 64)
	if !isCurrentEpoch || err != nil || changeVersion < 0 || changeVersion > shop.ChangeVersion {
		return 0, problem.New(api.ProblemCodeCursorExpired, "cursor %q is not in the shop's change history", cursor).
			WithField("cursor")
	}
	return changeVersion, nil
}
