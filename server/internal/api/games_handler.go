package api

import (
	"context"
	"net/http"

	"redcrest/server/internal/sports"
)

// GamesHandler serves the games tag.
type GamesHandler struct {
	Games     *sports.GameService
	Responses SharedResponses
}

func (h GamesHandler) GetGameDay(ctx context.Context, request GetGameDayRequestObject) (GetGameDayResponseObject, error) {
	return h.Responses.getResponse(ctx, func(ctx context.Context) (any, error) { return h.Games.GetGameDay(ctx, request.Params.SportID) })
}

func (h GamesHandler) ListGames(ctx context.Context, request ListGamesRequestObject) (ListGamesResponseObject, error) {
	return h.Responses.getResponse(ctx, func(ctx context.Context) (any, error) { return h.Games.ListGames(ctx, request.Params) })
}

func (h GamesHandler) GetGame(ctx context.Context, request GetGameRequestObject) (GetGameResponseObject, error) {
	return h.Responses.getResponse(ctx, func(ctx context.Context) (any, error) { return h.Games.GetGame(ctx, request.GameID) })
}

func (h GamesHandler) GetGamePreview(ctx context.Context, request GetGamePreviewRequestObject) (GetGamePreviewResponseObject, error) {
	return h.Responses.getResponse(ctx, func(ctx context.Context) (any, error) { return h.Games.GetPreview(ctx, request.GameID) })
}

func (h GamesHandler) OverrideGame(ctx context.Context, request OverrideGameRequestObject) (OverrideGameResponseObject, error) {
	game, err := h.Games.OverrideGame(ctx, getViewerID(ctx), request.GameID, *request.Body)
	return OverrideGame200JSONResponse(game), err
}

func (h GamesHandler) ReleaseGame(ctx context.Context, request ReleaseGameRequestObject) (ReleaseGameResponseObject, error) {
	game, err := h.Games.ReleaseGame(ctx, getViewerID(ctx), request.GameID)
	return ReleaseGame200JSONResponse(game), err
}

func (r sharedResponse) VisitGetGameDayResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r sharedResponse) VisitListGamesResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r sharedResponse) VisitGetGameResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r sharedResponse) VisitGetGamePreviewResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}
