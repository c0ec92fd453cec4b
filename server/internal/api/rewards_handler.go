package api

import (
	"context"

	"redcrest/server/internal/pagination"
	"redcrest/server/internal/reward"
)

// RewardsHandler serves the rewards tag.
type RewardsHandler struct {
	Rewards *reward.Service
}

func (h RewardsHandler) ListRewards(ctx context.Context, _ ListRewardsRequestObject) (ListRewardsResponseObject, error) {
	catalog, err := h.Rewards.ListCatalog(ctx, getViewerID(ctx))
	return ListRewards200JSONResponse(catalog), err
}

func (h RewardsHandler) ListManagedRewards(ctx context.Context, _ ListManagedRewardsRequestObject) (ListManagedRewardsResponseObject, error) {
	rewards, err := h.Rewards.ListAllRewards(ctx, getViewerID(ctx))
	return ListManagedRewards200JSONResponse(rewards), err
}

func (h RewardsHandler) CreateReward(ctx context.Context, request CreateRewardRequestObject) (CreateRewardResponseObject, error) {
	created, err := h.Rewards.CreateReward(ctx, getViewerID(ctx), *request.Body)
	return CreateReward201JSONResponse(created), err
}

func (h RewardsHandler) UpdateReward(ctx context.Context, request UpdateRewardRequestObject) (UpdateRewardResponseObject, error) {
	updated, err := h.Rewards.UpdateReward(ctx, getViewerID(ctx), request.RewardID, *request.Body)
	return UpdateReward200JSONResponse(updated), err
}

func (h RewardsHandler) RetireReward(ctx context.Context, request RetireRewardRequestObject) (RetireRewardResponseObject, error) {
	retired, err := h.Rewards.RetireReward(ctx, getViewerID(ctx), request.RewardID)
	return RetireReward200JSONResponse(retired), err
}

func (h RewardsHandler) RestoreReward(ctx context.Context, request RestoreRewardRequestObject) (RestoreRewardResponseObject, error) {
	restored, err := h.Rewards.RestoreReward(ctx, getViewerID(ctx), request.RewardID)
	return RestoreReward200JSONResponse(restored), err
}

func (h RewardsHandler) RedeemReward(ctx context.Context, request RedeemRewardRequestObject) (RedeemRewardResponseObject, error) {
	redemption, err := h.Rewards.RedeemReward(ctx, reward.Request{
		UserID:            getViewerID(ctx),
		RewardID:          request.RewardID,
		ExpectedCostCoins: request.Body.ExpectedCostCoins,
		IdempotencyKey:    request.Params.IdempotencyKey,
	})
	return RedeemReward201JSONResponse(redemption), err
}

func (h RewardsHandler) ListOwnRedemptions(ctx context.Context, request ListOwnRedemptionsRequestObject) (ListOwnRedemptionsResponseObject, error) {
	page, err := h.Rewards.ListOwnRedemptions(ctx, getViewerID(ctx), pagination.Request(request.Params))
	return ListOwnRedemptions200JSONResponse(page), err
}

func (h RewardsHandler) GetOwnRedemption(ctx context.Context, request GetOwnRedemptionRequestObject) (GetOwnRedemptionResponseObject, error) {
	redemption, err := h.Rewards.GetOwnRedemption(ctx, getViewerID(ctx), request.RedemptionID)
	return GetOwnRedemption200JSONResponse(redemption), err
}

func (h RewardsHandler) CancelRedemption(ctx context.Context, request CancelRedemptionRequestObject) (CancelRedemptionResponseObject, error) {
	redemption, err := h.Rewards.CancelRedemption(ctx, getViewerID(ctx), request.RedemptionID)
	return CancelRedemption200JSONResponse(redemption), err
}

func (h RewardsHandler) ListRedemptionQueue(ctx context.Context, request ListRedemptionQueueRequestObject) (ListRedemptionQueueResponseObject, error) {
	page, err := h.Rewards.ListQueue(ctx, request.Params)
	return ListRedemptionQueue200JSONResponse(page), err
}

func (h RewardsHandler) ApproveRedemption(ctx context.Context, request ApproveRedemptionRequestObject) (ApproveRedemptionResponseObject, error) {
	redemption, err := h.Rewards.ApproveRedemption(ctx, getViewerID(ctx), request.RedemptionID, request.Body.Note)
	return ApproveRedemption200JSONResponse(redemption), err
}

func (h RewardsHandler) RejectRedemption(ctx context.Context, request RejectRedemptionRequestObject) (RejectRedemptionResponseObject, error) {
	redemption, err := h.Rewards.RejectRedemption(ctx, getViewerID(ctx), request.RedemptionID, request.Body.Reason)
	return RejectRedemption200JSONResponse(redemption), err
}

func (h RewardsHandler) FulfillRedemption(ctx context.Context, request FulfillRedemptionRequestObject) (FulfillRedemptionResponseObject, error) {
	redemption, err := h.Rewards.FulfillRedemption(ctx, getViewerID(ctx), request.RedemptionID)
	return FulfillRedemption200JSONResponse(redemption), err
}
