package store

import (
	"context"
	"errors"
	"time"
)

// IdempotencyKeyLifetime is how long a write can be replayed.
const IdempotencyKeyLifetime = 90 * 24 * time.Hour

// DeleteExpiredRows deletes the sessions, reset codes and idempotency keys that expired by now.
func (s *Store) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	return errors.Join(
		s.queries.DeleteExpiredSessions(ctx, now),
		s.queries.DeleteExpiredResetCodes(ctx, now),
		s.queries.DeleteOldIdempotencyKeys(ctx, now.Add(-IdempotencyKeyLifetime)),
	)
}
