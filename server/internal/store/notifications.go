package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"bendline/server/internal/store/db"
)

// ListenForChanges calls onChange for each shop change that any instance commits, until ctx ends
// or the connection fails. It calls onListening first; earlier changes are not delivered.
func (s *Store) ListenForChanges(ctx context.Context, onListening func(), onChange func(shopID uuid.UUID)) error {
	// LISTEN occupies its connection, so it takes none from the pool.
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN shop_changed"); err != nil {
		return err
	}
	onListening()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		shopID, err := uuid.Parse(notification.Payload)
		if err != nil {
			return fmt.Errorf("parse notification payload %q: %w", notification.Payload, err)
		}
		onChange(shopID)
	}
}

// notifyShop announces a change when the transaction commits. A nil shopID announces nothing.
func notifyShop(ctx context.Context, queries *db.Queries, shopID *uuid.UUID) error {
	if shopID == nil {
		return nil
	}
	return queries.NotifyShopChanged(ctx, *shopID)
}
