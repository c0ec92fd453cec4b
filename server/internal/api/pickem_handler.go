package api

import (
	"context"

	"redcrest/server/internal/arcade/pickem"
)

// PickemHandler serves the pickem tag.
type PickemHandler struct {
	Pickem *pickem.Service
}

func (h PickemHandler) GetPickem(ctx context.Context, _ GetPickemRequestObject) (GetPickemResponseObject, error) {
	week, err := h.Pickem.GetCurrentWeek(ctx, getViewerID(ctx))
	return GetPickem200JSONResponse(week), err
}

func (h PickemHandler) GetPickemHistory(ctx context.Context, _ GetPickemHistoryRequestObject) (GetPickemHistoryResponseObject, error) {
	history, err := h.Pickem.GetHistory(ctx, getViewerID(ctx))
	return GetPickemHistory200JSONResponse(history), err
}

func (h PickemHandler) GetPickemWeek(ctx context.Context, request GetPickemWeekRequestObject) (GetPickemWeekResponseObject, error) {
	week, err := h.Pickem.GetWeek(ctx, getViewerID(ctx), request.WeekStart)
	return GetPickemWeek200JSONResponse(week), err
}

func (h PickemHandler) SavePick(ctx context.Context, request SavePickRequestObject) (SavePickResponseObject, error) {
	move, err := h.Pickem.SavePick(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.TeamID)
	return SavePick200JSONResponse(move), err
}
