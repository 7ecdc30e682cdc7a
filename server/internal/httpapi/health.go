package httpapi

import (
	"context"
	"fmt"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := s.store.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", problem.New(api.ProblemCodeServiceUnavailable, "database does not answer"), err)
	}
	return api.GetHealth200JSONResponse{Service: api.HealthServiceBendline, Status: api.HealthStatusOk}, nil
}
