package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store/db"
)

// Credential is the stored hash of a user's password or reset code.
type Credential struct {
	UserID uuid.UUID
	Hash   string
}

// CreateUser creates an account with the status none, or fails with username_taken.
func (s *Store) CreateUser(ctx context.Context, username, passwordHash string) (Credential, error) {
	user, err := s.queries.CreateUser(ctx, db.CreateUserParams{
		Username:           username,
		NormalizedUsername: NormalizeUsername(username),
		PasswordHash:       passwordHash,
	})
	if isNoRows(err) {
		return Credential{}, problem.New(api.ProblemCodeUsernameTaken, "username %q is taken", username).
			WithField("username")
	}
	return Credential{UserID: user.ID, Hash: user.PasswordHash}, err
}

// FindPassword returns the password credential of username. For an unknown username it returns
// the zero Credential, whose hash matches no password.
func (s *Store) FindPassword(ctx context.Context, username string) (Credential, error) {
	user, err := s.queries.GetUserByUsername(ctx, NormalizeUsername(username))
	if isNoRows(err) {
		return Credential{}, nil
	}
	return Credential{UserID: user.ID, Hash: user.PasswordHash}, err
}

// GetAccount returns a user's account with its shop and its latest access request.
func (s *Store) GetAccount(ctx context.Context, userID uuid.UUID) (api.Me, error) {
	return runTransaction(ctx, s, readSnapshot, func(queries *db.Queries) (api.Me, error) {
		user, err := queries.GetUser(ctx, userID)
		if err != nil {
			return api.Me{}, err
		}
		account := api.Me{ID: user.ID, Username: user.Username, Name: user.Name, Status: user.Status}
		if user.Status == api.AccountStatusNone {
			return account, nil
		}

		request, err := queries.GetAccessRequestOfUser(ctx, userID)
		if err != nil {
			return api.Me{}, err
		}
		account.AccessRequest = new(convertAccessRequest(request, user))
		account.RejectionReason = request.Reason
		if user.Status != api.AccountStatusApproved {
			return account, nil
		}

		shop, err := queries.GetShop(ctx, *user.ShopID)
		if err != nil {
			return api.Me{}, err
		}
		account.Shop = new(convertShop(shop))
		account.Role = &user.Role
		if user.Role != api.RoleAdmin {
			return account, nil
		}

		pendingRequestCount, err := queries.CountPendingAccessRequests(ctx, shop.ID)
		account.PendingRequestCount = new(int(pendingRequestCount))
		return account, err
	})
}
