package api

import (
	"context"

	"gorm.io/gorm"

	"redcrest/server/internal/ledger"
	"redcrest/server/internal/pagination"
)

// CoinsHandler serves the coins tag.
type CoinsHandler struct {
	DB *gorm.DB
}

func (h CoinsHandler) ListCoinTransactions(ctx context.Context, request ListCoinTransactionsRequestObject) (ListCoinTransactionsResponseObject, error) {
	page, err := ledger.ListTxns(h.DB.WithContext(ctx), getViewerID(ctx), pagination.Request(request.Params))
	return ListCoinTransactions200JSONResponse(page), err
}
