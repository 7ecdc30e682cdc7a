package store

import (
	"context"

	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/problem"
	"bendline/server/internal/store/db"
)

// RotateEpochs invalidates every change cursor and returns the number of shops.
func (s *Store) RotateEpochs(ctx context.Context) (int, error) {
	return runTransaction(ctx, s, readWrite, func(queries *db.Queries) (int, error) {
		shopIDs, err := queries.RotateEpochs(ctx)
		if err != nil {
			return 0, err
		}
		for _, shopID := range shopIDs {
			if err := queries.NotifyShopChanged(ctx, shopID); err != nil {
				return 0, err
			}
		}
		return len(shopIDs), nil
	})
}

// createShop retries until it draws a code that no other shop has.
func createShop(ctx context.Context, queries *db.Queries, name string) (db.Shop, error) {
	for {
		shop, err := queries.CreateShop(ctx, db.CreateShopParams{
			Name:           name,
			NormalizedName: normalizeShopName(name),
			Code:           auth.GenerateShopCode(),
		})
		if !isNoRows(err) {
			return shop, err
		}
	}
}

// findRequestedShopID returns the shop that decides a request, or nil for a new shop.
func findRequestedShopID(ctx context.Context, queries *db.Queries, input AccessRequestInput) (*uuid.UUID, error) {
	if input.ShopCode != "" {
		shop, err := queries.GetShopByCode(ctx, input.ShopCode)
		if isNoRows(err) {
			return nil, problem.New(api.ProblemCodeUnknownShopCode, "no shop has the code %q", input.ShopCode).
				WithField("shopCode")
		}
		return &shop.ID, err
	}
	shops, err := queries.ListShopsByName(ctx, normalizeShopName(input.ShopName))
	if err != nil || input.IsNewShop || len(shops) != 1 {
		return nil, err
	}
	return &shops[0].ID, nil
}

func convertShop(shop db.Shop) api.Shop {
	return api.Shop{ID: shop.ID, Name: shop.Name, Code: shop.Code}
}
