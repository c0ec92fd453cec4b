package api

import (
	"context"

	"gorm.io/gorm"

	"redcrest/server/internal/sports"
)

// SportsHandler serves the sports tag.
type SportsHandler struct {
	DB *gorm.DB
}

func (h SportsHandler) ListSports(ctx context.Context, _ ListSportsRequestObject) (ListSportsResponseObject, error) {
	items, err := sports.ListSports(h.DB.WithContext(ctx))
	return ListSports200JSONResponse{Items: items}, err
}
