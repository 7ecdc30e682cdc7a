package store

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/go-json-experiment/json"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/record"
	"bendline/server/internal/store/db"
)

// applyOnce runs apply under the shop's lock, unless the mutation's idempotency key already has a
// result. The result is stored in the same transaction, so a failed write leaves its key unused.
func (s *Store) applyOnce(
	ctx context.Context, operation string, mutation Mutation, apply func(*db.Queries) (db.Record, error),
) (record.Document, error) {
	return runShopTransaction(ctx, s, mutation.Caller.ShopID, func(queries *db.Queries) (record.Document, error) {
		if mutation.IdempotencyKey == nil {
			row, err := apply(queries)
			return convertRecord(row), err
		}

		requestHash := hashMutation(operation, mutation)
		storedKey, err := queries.GetIdempotencyKey(ctx, mutation.Caller.UserID, *mutation.IdempotencyKey)
		if err == nil {
			return replayResult(storedKey, requestHash)
		}
		if !isNoRows(err) {
			return record.Document{}, err
		}

		row, err := apply(queries)
		if err != nil {
			return record.Document{}, err
		}
		document := convertRecord(row)
		encodedDocument, err := json.Marshal(document)
		if err != nil {
			return record.Document{}, err
		}
		return document, queries.CreateIdempotencyKey(ctx, db.CreateIdempotencyKeyParams{
			UserID:      mutation.Caller.UserID,
			Key:         *mutation.IdempotencyKey,
			RequestHash: requestHash,
			Document:    encodedDocument,
		})
	})
}

// hashMutation includes the shop, so that a user who moved cannot replay the former shop's data.
func hashMutation(operation string, mutation Mutation) []byte {
	hash := sha256.Sum256(fmt.Appendf(nil, "%s %s %s %s %d %s",
		operation, mutation.Caller.ShopID, mutation.Collection, mutation.ID, mutation.ExpectedVersion, mutation.Fields))
	return hash[:]
}

func replayResult(storedKey db.IdempotencyKey, requestHash []byte) (record.Document, error) {
	if !bytes.Equal(storedKey.RequestHash, requestHash) {
		return record.Document{}, problem.New(api.ProblemCodeIdempotencyKeyReused,
			"Idempotency-Key %q was used for a different request", storedKey.Key).WithField("Idempotency-Key")
	}
	var document record.Document
	err := json.Unmarshal(storedKey.Document, &document)
	return document, err
}
