package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store/db"
)

// ListMembers lists a shop's members by name.
func (s *Store) ListMembers(ctx context.Context, shopID uuid.UUID) ([]api.Member, error) {
	users, err := s.queries.ListMembers(ctx, shopID)
	members := make([]api.Member, len(users))
	for index, user := range users {
		members[index] = convertMember(user)
	}
	return members, err
}

// UpdateMemberRole changes a member's role, unless that leaves the shop without an administrator.
func (s *Store) UpdateMemberRole(ctx context.Context, shopID, memberID uuid.UUID, role api.Role) (api.Member, error) {
	return runShopTransaction(ctx, s, shopID, func(queries *db.Queries) (api.Member, error) {
		if err := requireMember(ctx, queries, shopID, memberID); err != nil {
			return api.Member{}, err
		}
		if role != api.RoleAdmin {
			if err := requireOtherAdministrator(ctx, queries, shopID, memberID); err != nil {
				return api.Member{}, err
			}
		}
		user, err := queries.GrantMembership(ctx, db.GrantMembershipParams{ID: memberID, ShopID: shopID, Role: role})
		if err != nil {
			return api.Member{}, err
		}
		return convertMember(user), nil
	})
}

// RemoveMember ends a membership and voids the member's reset code, unless that leaves the shop
// without an administrator. The sessions stay, so that the member's devices learn of the removal.
func (s *Store) RemoveMember(ctx context.Context, shopID, memberID uuid.UUID) error {
	_, err := runShopTransaction(ctx, s, shopID, func(queries *db.Queries) (db.User, error) {
		if err := requireMember(ctx, queries, shopID, memberID); err != nil {
			return db.User{}, err
		}
		if err := requireOtherAdministrator(ctx, queries, shopID, memberID); err != nil {
			return db.User{}, err
		}
		user, err := queries.DenyMembership(ctx, memberID, api.AccountStatusRemoved)
		if err != nil {
			return db.User{}, err
		}
		return user, queries.DeleteResetCode(ctx, memberID)
	})
	return err
}

func requireMember(ctx context.Context, queries *db.Queries, shopID, memberID uuid.UUID) error {
	_, err := queries.GetMember(ctx, shopID, memberID)
	if isNoRows(err) {
		return problem.New(api.ProblemCodeNotFound, "member %s does not exist", memberID)
	}
	return err
}

func requireOtherAdministrator(ctx context.Context, queries *db.Queries, shopID, memberID uuid.UUID) error {
	administratorCount, err := queries.CountOtherAdministrators(ctx, shopID, memberID)
	if err == nil && administratorCount == 0 {
		return problem.New(api.ProblemCodeLastAdministrator, "member %s is the shop's only administrator", memberID)
	}
	return err
}

func convertMember(user db.User) api.Member {
	return api.Member{ID: user.ID, Username: user.Username, Name: *user.Name, Role: user.Role}
}
