package api

import (
	"context"

	"redcrest/server/internal/sports"
)

// TeamsHandler serves the teams tag.
type TeamsHandler struct {
	Rosters *sports.RosterService
}

func (h TeamsHandler) GetRoster(ctx context.Context, request GetRosterRequestObject) (GetRosterResponseObject, error) {
	roster, err := h.Rosters.GetRoster(ctx, request.SportID)
	return GetRoster200JSONResponse(roster), err
}

func (h TeamsHandler) GetPlayer(ctx context.Context, request GetPlayerRequestObject) (GetPlayerResponseObject, error) {
	player, err := h.Rosters.GetPlayer(ctx, request.PlayerID)
	return GetPlayer200JSONResponse(player), err
}
