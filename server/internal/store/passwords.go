package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/problem"
	"bendline/server/internal/store/db"
)

// ChangePassword replaces the caller's verified password and revokes its other sessions.
func (s *Store) ChangePassword(ctx context.Context, caller Caller, passwordHash string) error {
	return s.runWriteTransaction(ctx, func(queries *db.Queries) error {
		user, err := queries.LockUser(ctx, caller.UserID)
		if err != nil {
			return err
		}
		if user.PasswordHash != caller.PasswordHash {
			return problem.New(api.ProblemCodeIncorrectPassword, "password changed during the request").
				WithField("currentPassword")
		}
		return replacePassword(ctx, queries, user, passwordHash, caller.SessionID)
	})
}

// ResetPassword consumes a verified reset code, replaces the password and revokes all sessions.
func (s *Store) ResetPassword(ctx context.Context, resetCode Credential, passwordHash string) error {
	return s.runWriteTransaction(ctx, func(queries *db.Queries) error {
		user, err := queries.LockUser(ctx, resetCode.UserID)
		if err != nil {
			return err
		}
		_, err = queries.ConsumeResetCode(ctx, user.ID, resetCode.Hash)
		if isNoRows(err) {
			return problem.New(api.ProblemCodeInvalidResetCode, "resetCode became invalid during the request").
				WithField("resetCode")
		}
		if err != nil {
			return err
		}
		return replacePassword(ctx, queries, user, passwordHash, uuid.Nil)
	})
}

// FindResetCode returns the unexpired reset code of username. Without one it returns the zero
// Credential, whose hash matches no code.
func (s *Store) FindResetCode(ctx context.Context, username string, now time.Time) (Credential, error) {
	resetCode, err := s.queries.GetResetCode(ctx, NormalizeUsername(username), now)
	if isNoRows(err) {
		return Credential{}, nil
	}
	return Credential{UserID: resetCode.UserID, Hash: resetCode.CodeHash}, err
}

// SaveMemberResetCode replaces the reset code of one of the shop's members.
func (s *Store) SaveMemberResetCode(ctx context.Context, shopID, memberID uuid.UUID, code auth.ResetCode) error {
	return s.runWriteTransaction(ctx, func(queries *db.Queries) error {
		// Without the lock, a concurrent removal could miss the new code.
		if err := queries.LockShop(ctx, shopID); err != nil {
			return err
		}
		if err := requireMember(ctx, queries, shopID, memberID); err != nil {
			return err
		}
		return saveResetCode(ctx, queries, memberID, code)
	})
}

// SaveUserResetCode replaces the reset code of any account.
func (s *Store) SaveUserResetCode(ctx context.Context, username string, code auth.ResetCode) error {
	user, err := s.queries.GetUserByUsername(ctx, NormalizeUsername(username))
	if isNoRows(err) {
		return problem.New(api.ProblemCodeNotFound, "no account has the username %q", username)
	}
	if err != nil {
		return err
	}
	return saveResetCode(ctx, s.queries, user.ID, code)
}

func saveResetCode(ctx context.Context, queries *db.Queries, userID uuid.UUID, code auth.ResetCode) error {
	return queries.UpsertResetCode(ctx, db.UpsertResetCodeParams{
		UserID:    userID,
		CodeHash:  code.Hash,
		ExpiresAt: code.ExpiresAt,
	})
}

func replacePassword(
	ctx context.Context, queries *db.Queries, user db.User, passwordHash string, keptSessionID uuid.UUID,
) error {
	if err := queries.UpdatePasswordHash(ctx, user.ID, passwordHash); err != nil {
		return err
	}
	if err := queries.DeleteResetCode(ctx, user.ID); err != nil {
		return err
	}
	if err := queries.DeleteOtherSessions(ctx, user.ID, keptSessionID); err != nil {
		return err
	}
	// The notification closes the revoked sessions' event streams.
	return notifyShop(ctx, queries, user.ShopID)
}
