package api

import (
	"context"

	"redcrest/server/internal/billing"
)

// BillingHandler serves the billing tag.
type BillingHandler struct {
	Billing *billing.Service
}

func (h BillingHandler) SubmitStoreTransaction(ctx context.Context, request SubmitStoreTransactionRequestObject) (SubmitStoreTransactionResponseObject, error) {
	updated, err := h.Billing.SubmitTransaction(ctx, getViewerID(ctx), request.Body.SignedTransaction)
	return SubmitStoreTransaction200JSONResponse(updated), err
}

func (h BillingHandler) ReceiveAppStoreNotification(ctx context.Context, request ReceiveAppStoreNotificationRequestObject) (ReceiveAppStoreNotificationResponseObject, error) {
	return ReceiveAppStoreNotification204Response{}, h.Billing.ApplyNotification(ctx, request.Body.SignedPayload)
}

func (h BillingHandler) GetSubscriptionStatus(ctx context.Context, _ GetSubscriptionStatusRequestObject) (GetSubscriptionStatusResponseObject, error) {
	status, err := h.Billing.GetStatus(ctx, getViewerID(ctx))
	return GetSubscriptionStatus200JSONResponse(status), err
}
