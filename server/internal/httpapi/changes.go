package httpapi

import (
	"context"
	"net/http"

	"github.com/go-json-experiment/json"

	"bendline/server/api"
	"bendline/server/internal/record"
)

// changesResponse has the JSON of api.Changes. It copies each record's stored JSON instead of
// decoding and encoding it, since a full load has thousands of records.
type changesResponse struct {
	Cursor    string            `json:"cursor"`
	HasMore   bool              `json:"hasMore"`
	Parts     []record.Document `json:"parts"`
	Sequences []record.Document `json:"sequences"`
	Machines  []record.Document `json:"machines"`
	Tools     []record.Document `json:"tools"`
	Materials []record.Document `json:"materials"`
	TestBends []record.Document `json:"testBends"`
}

func (r changesResponse) VisitListChangesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", jsonMediaType)
	return json.MarshalWrite(writer, r)
}

func (s *Server) ListChanges(
	ctx context.Context, request api.ListChangesRequestObject,
) (api.ListChangesResponseObject, error) {
	cursor := getValueOrZero(request.Params.Cursor)
	page, err := s.store.ListChanges(ctx, getCaller(ctx).ShopID, cursor, *request.Params.Limit)
	return changesResponse{
		Cursor:    page.Cursor,
		HasMore:   page.HasMore,
		Parts:     page.Documents[record.Parts],
		Sequences: page.Documents[record.Sequences],
		Machines:  page.Documents[record.Machines],
		Tools:     page.Documents[record.Tools],
		Materials: page.Documents[record.Materials],
		TestBends: page.Documents[record.TestBends],
	}, err
}
