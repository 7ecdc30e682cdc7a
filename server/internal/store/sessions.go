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

// Caller is the current state of the account behind a session.
type Caller struct {
	UserID       uuid.UUID
	SessionID    uuid.UUID
	Username     string
	PasswordHash string
	Status       api.AccountStatus
	// ShopID and Role are zero unless Status is approved.
	ShopID uuid.UUID
	Role   api.Role
}

// CreateSession starts a session for a verified password. It fails with invalid_credentials if
// the password has changed since it was read.
func (s *Store) CreateSession(ctx context.Context, password Credential, now time.Time) (auth.Session, error) {
	session, err := s.queries.CreateSession(ctx, db.CreateSessionParams{
		UserID:       password.UserID,
		PasswordHash: password.Hash,
		ExpiresAt:    now.Add(auth.RefreshTokenLifetime),
	})
	if isNoRows(err) {
		return auth.Session{}, problem.New(api.ProblemCodeInvalidCredentials, "password changed during sign-in")
	}
	return auth.Session{ID: session.ID, Generation: session.Generation}, err
}

// GetCaller returns the account behind a session, or fails with unauthenticated.
func (s *Store) GetCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	user, err := s.queries.GetSessionUser(ctx, sessionID)
	if isNoRows(err) {
		return Caller{}, problem.New(api.ProblemCodeUnauthenticated, "session %s is revoked", sessionID)
	}
	if err != nil {
		return Caller{}, err
	}
	caller := Caller{
		UserID:       user.ID,
		SessionID:    sessionID,
		Username:     user.Username,
		PasswordHash: user.PasswordHash,
		Status:       user.Status,
	}
	if user.Status == api.AccountStatusApproved {
		caller.ShopID, caller.Role = *user.ShopID, user.Role
	}
	return caller, nil
}

// RotateSession returns the successor of a refresh token's generation. If that successor has
// been used already, the token was copied: the session is revoked, with unauthenticated.
func (s *Store) RotateSession(ctx context.Context, used auth.Session, now time.Time) (auth.Session, error) {
	session, err := s.queries.RotateSession(ctx, db.RotateSessionParams{
		ID:             used.ID,
		UsedGeneration: used.Generation,
		ExpiresAt:      now.Add(auth.RefreshTokenLifetime),
	})
	if isNoRows(err) {
		if err := s.RevokeSession(ctx, used.ID); err != nil {
			return auth.Session{}, err
		}
		return auth.Session{}, problem.New(api.ProblemCodeUnauthenticated,
			"refresh token of generation %d is no longer valid; session %s is revoked", used.Generation, used.ID)
	}
	return auth.Session{ID: session.ID, Generation: session.Generation}, err
}

// RevokeSession invalidates a session's tokens. The notification closes its event streams.
func (s *Store) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.runWriteTransaction(ctx, func(queries *db.Queries) error {
		if err := queries.NotifyShopOfSession(ctx, sessionID); err != nil {
			return err
		}
		return queries.DeleteSession(ctx, sessionID)
	})
}
