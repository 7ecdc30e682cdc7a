package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store/db"
)

// AccessRequestInput is what an applicant enters. ShopCode is normalized, and empty when absent.
type AccessRequestInput struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Name      string
	ShopName  string
	ShopCode  string
	IsNewShop bool
}

// CreateAccessRequest replaces the applicant's earlier request. The new one has a new ID, so an
// administrator never approves values that changed after they were displayed.
func (s *Store) CreateAccessRequest(ctx context.Context, input AccessRequestInput) (api.AccessRequest, error) {
	return runTransaction(ctx, s, readWrite, func(queries *db.Queries) (api.AccessRequest, error) {
		user, err := queries.MarkUserPending(ctx, input.UserID, &input.Name)
		if isNoRows(err) {
			return api.AccessRequest{}, problem.New(api.ProblemCodeAlreadyMember,
				"user %s is already a member of a shop", input.UserID)
		}
		if err != nil {
			return api.AccessRequest{}, err
		}
		shopID, err := findRequestedShopID(ctx, queries, input)
		if err != nil {
			return api.AccessRequest{}, err
		}
		if err := deleteAccessRequest(ctx, queries, user.ID); err != nil {
			return api.AccessRequest{}, err
		}
		// A tablet of the applicant's former shop must not gain access to the next one.
		if err := queries.DeleteOtherSessions(ctx, user.ID, input.SessionID); err != nil {
			return api.AccessRequest{}, err
		}
		request, err := queries.CreateAccessRequest(ctx, db.CreateAccessRequestParams{
			UserID:    user.ID,
			ShopID:    shopID,
			ShopName:  input.ShopName,
			ShopCode:  input.ShopCode,
			IsNewShop: input.IsNewShop,
		})
		if err != nil {
			return api.AccessRequest{}, err
		}
		return convertAccessRequest(request, user), notifyShop(ctx, queries, shopID)
	})
}

// ListPendingAccessRequests lists a shop's pending requests, oldest first. A nil shopID selects
// the requests for new shops.
func (s *Store) ListPendingAccessRequests(ctx context.Context, shopID *uuid.UUID) ([]api.AccessRequest, error) {
	rows, err := s.queries.ListPendingAccessRequests(ctx, shopID)
	requests := make([]api.AccessRequest, len(rows))
	for index, row := range rows {
		requests[index] = convertAccessRequest(row.AccessRequest, row.User)
	}
	return requests, err
}

// ApproveAccessRequest makes the applicant of one of the shop's requests a member.
func (s *Store) ApproveAccessRequest(
	ctx context.Context, shopID, requestID uuid.UUID, role api.Role,
) (api.AccessRequest, error) {
	return runShopTransaction(ctx, s, shopID, func(queries *db.Queries) (api.AccessRequest, error) {
		request, err := lockPendingRequest(ctx, queries, &shopID, requestID)
		if err != nil {
			return api.AccessRequest{}, err
		}
		return approveRequest(ctx, queries, request, shopID, role)
	})
}

// ApproveNewShopRequest creates the requested shop with the applicant as its administrator.
func (s *Store) ApproveNewShopRequest(ctx context.Context, requestID uuid.UUID) (api.Shop, error) {
	return runTransaction(ctx, s, readWrite, func(queries *db.Queries) (api.Shop, error) {
		request, err := lockPendingRequest(ctx, queries, nil, requestID)
		if err != nil {
			return api.Shop{}, err
		}
		shop, err := createShop(ctx, queries, request.ShopName)
		if err != nil {
			return api.Shop{}, err
		}
		_, err = approveRequest(ctx, queries, request, shop.ID, api.RoleAdmin)
		return convertShop(shop), err
	})
}

// RejectAccessRequest rejects one of the shop's requests, or with a nil shopID one for a new shop.
func (s *Store) RejectAccessRequest(
	ctx context.Context, shopID *uuid.UUID, requestID uuid.UUID, reason string,
) (api.AccessRequest, error) {
	return runTransaction(ctx, s, readWrite, func(queries *db.Queries) (api.AccessRequest, error) {
		request, err := lockPendingRequest(ctx, queries, shopID, requestID)
		if err != nil {
			return api.AccessRequest{}, err
		}
		user, err := queries.DenyMembership(ctx, request.UserID, api.AccountStatusRejected)
		if err != nil {
			return api.AccessRequest{}, err
		}
		request, err = queries.DecideAccessRequest(ctx, db.DecideAccessRequestParams{
			ID: requestID, Status: api.AccessRequestStatusRejected, Reason: &reason,
		})
		if err != nil {
			return api.AccessRequest{}, err
		}
		return convertAccessRequest(request, user), notifyShop(ctx, queries, shopID)
	})
}

// lockPendingRequest locks the applicant, as every writer of a request does, and then reads the
// request, so that of two concurrent decisions the second sees the first.
func lockPendingRequest(
	ctx context.Context, queries *db.Queries, shopID *uuid.UUID, requestID uuid.UUID,
) (db.AccessRequest, error) {
	if err := queries.LockApplicant(ctx, requestID); err != nil {
		return db.AccessRequest{}, err
	}
	request, err := queries.GetAccessRequest(ctx, shopID, requestID)
	if isNoRows(err) {
		return request, problem.New(api.ProblemCodeNotFound, "access request %s does not exist", requestID)
	}
	if err == nil && request.Status != api.AccessRequestStatusPending {
		return request, problem.New(api.ProblemCodeRequestAlreadyDecided,
			"access request %s is already %s", requestID, request.Status)
	}
	return request, err
}

func approveRequest(
	ctx context.Context, queries *db.Queries, request db.AccessRequest, shopID uuid.UUID, role api.Role,
) (api.AccessRequest, error) {
	user, err := queries.GrantMembership(ctx, db.GrantMembershipParams{ID: request.UserID, ShopID: shopID, Role: role})
	if err != nil {
		return api.AccessRequest{}, err
	}
	request, err = queries.DecideAccessRequest(ctx, db.DecideAccessRequestParams{
		ID: request.ID, Status: api.AccessRequestStatusApproved,
	})
	return convertAccessRequest(request, user), err
}

func deleteAccessRequest(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	shopID, err := queries.DeleteAccessRequestOfUser(ctx, userID)
	if isNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return notifyShop(ctx, queries, shopID)
}

func convertAccessRequest(request db.AccessRequest, applicant db.User) api.AccessRequest {
	approver := api.ApproverShopAdministrator
	if request.ShopID == nil {
		approver = api.ApproverServerAdministrator
	}
	return api.AccessRequest{
		ID:        request.ID,
		UserID:    applicant.ID,
		Username:  applicant.Username,
		Name:      *applicant.Name,
		ShopName:  request.ShopName,
		ShopCode:  request.ShopCode,
		IsNewShop: request.IsNewShop,
		Approver:  approver,
		Status:    request.Status,
		Reason:    request.Reason,
		CreatedAt: api.FormatTimestamp(request.CreatedAt),
	}
}
