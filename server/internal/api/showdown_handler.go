package api

import (
	"context"

	"redcrest/server/internal/arcade/showdown"
	"redcrest/server/internal/pagination"
)

// ShowdownHandler serves the showdown tag.
type ShowdownHandler struct {
	Showdown *showdown.Service
}

func (h ShowdownHandler) GetShowdownLobby(ctx context.Context, _ GetShowdownLobbyRequestObject) (GetShowdownLobbyResponseObject, error) {
	lobby, err := h.Showdown.GetLobby(ctx, getViewerID(ctx))
	return GetShowdownLobby200JSONResponse(lobby), err
}

func (h ShowdownHandler) SearchShowdownOpponents(ctx context.Context, request SearchShowdownOpponentsRequestObject) (SearchShowdownOpponentsResponseObject, error) {
	opponents, err := h.Showdown.SearchOpponents(ctx, getViewerID(ctx), request.Params.Prefix)
	return SearchShowdownOpponents200JSONResponse(opponents), err
}

func (h ShowdownHandler) ListShowdownResults(ctx context.Context, request ListShowdownResultsRequestObject) (ListShowdownResultsResponseObject, error) {
	page, err := h.Showdown.ListResults(ctx, getViewerID(ctx), pagination.Request(request.Params))
	return ListShowdownResults200JSONResponse(page), err
}

func (h ShowdownHandler) GetShowdownMatch(ctx context.Context, request GetShowdownMatchRequestObject) (GetShowdownMatchResponseObject, error) {
	match, err := h.Showdown.GetMatch(ctx, getViewerID(ctx), request.ArcadeGameID)
	return GetShowdownMatch200JSONResponse(match), err
}

func (h ShowdownHandler) JoinShowdownQuickMatch(ctx context.Context, request JoinShowdownQuickMatchRequestObject) (JoinShowdownQuickMatchResponseObject, error) {
	match, err := h.Showdown.JoinQuickMatch(ctx, getViewerID(ctx), request.ArcadeGameID)
	return JoinShowdownQuickMatch200JSONResponse(match), err
}

func (h ShowdownHandler) SendShowdownChallenge(ctx context.Context, request SendShowdownChallengeRequestObject) (SendShowdownChallengeResponseObject, error) {
	match, err := h.Showdown.SendChallenge(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.Handle)
	return SendShowdownChallenge200JSONResponse(match), err
}

func (h ShowdownHandler) AcceptShowdownChallenge(ctx context.Context, request AcceptShowdownChallengeRequestObject) (AcceptShowdownChallengeResponseObject, error) {
	match, err := h.Showdown.AcceptChallenge(ctx, getViewerID(ctx), request.ArcadeGameID, request.UserID)
	return AcceptShowdownChallenge200JSONResponse(match), err
}

func (h ShowdownHandler) DeclineShowdownChallenge(ctx context.Context, request DeclineShowdownChallengeRequestObject) (DeclineShowdownChallengeResponseObject, error) {
	return DeclineShowdownChallenge204Response{}, h.Showdown.DeclineChallenge(ctx, getViewerID(ctx), request.ArcadeGameID, request.UserID)
}

func (h ShowdownHandler) StartShowdownQuestion(ctx context.Context, request StartShowdownQuestionRequestObject) (StartShowdownQuestionResponseObject, error) {
	move, err := h.Showdown.StartQuestion(ctx, getViewerID(ctx), request.ArcadeGameID, request.Body.QuestionIndex)
	return StartShowdownQuestion200JSONResponse(move), err
}

func (h ShowdownHandler) AnswerShowdownQuestion(ctx context.Context, request AnswerShowdownQuestionRequestObject) (AnswerShowdownQuestionResponseObject, error) {
	move, err := h.Showdown.AnswerQuestion(ctx, getViewerID(ctx), request.ArcadeGameID, *request.Body)
	return AnswerShowdownQuestion200JSONResponse(move), err
}
