package api

import (
	"context"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/redisclient"
)

const readinessTimeout = time.Second

// HealthHandler serves the health tag.
type HealthHandler struct {
	DB    *gorm.DB
	Redis redisclient.Client
}

func (HealthHandler) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200JSONResponse{Status: apitypes.HealthStatusOk}, nil
}

func (h HealthHandler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, problem.Unavailable("service_unavailable", "PostgreSQL", err)
	}
	status := apitypes.HealthStatusOk
	if h.Redis.Ping(ctx) != nil {
		status = apitypes.HealthStatusDegraded
	}
	return GetReadiness200JSONResponse{Status: status}, nil
}
