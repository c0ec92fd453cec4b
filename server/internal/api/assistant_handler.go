package api

import (
	"context"

	"redcrest/server/internal/assistant"
	"redcrest/server/internal/assistant/catchup"
	"redcrest/server/internal/assistant/history"
	"redcrest/server/internal/pagination"
)

// AssistantHandler serves the assistant tag.
type AssistantHandler struct {
	Assistant    *assistant.Service
	CatchUp      *catchup.Service
	HistoryNotes *history.Service
}

func (h AssistantHandler) GetAssistantStatus(ctx context.Context, _ GetAssistantStatusRequestObject) (GetAssistantStatusResponseObject, error) {
	status, err := h.Assistant.GetStatus(ctx, getViewer(ctx))
	return GetAssistantStatus200JSONResponse(status), err
}

func (h AssistantHandler) ListAssistantExchanges(ctx context.Context, request ListAssistantExchangesRequestObject) (ListAssistantExchangesResponseObject, error) {
	page, err := h.Assistant.ListExchanges(ctx, getViewerID(ctx), pagination.Request(request.Params))
	return ListAssistantExchanges200JSONResponse(page), err
}

func (h AssistantHandler) AskAssistant(ctx context.Context, request AskAssistantRequestObject) (AskAssistantResponseObject, error) {
	exchange, err := h.Assistant.AnswerQuestion(ctx, getViewer(ctx), request.Body.Text, request.Params.IdempotencyKey)
	return AskAssistant201JSONResponse(exchange), err
}

func (h AssistantHandler) GetHistoryNote(ctx context.Context, request GetHistoryNoteRequestObject) (GetHistoryNoteResponseObject, error) {
	note, err := h.HistoryNotes.GetNote(ctx, request.NoteID)
	return GetHistoryNote200JSONResponse(note), err
}

func (h AssistantHandler) CreateCatchUp(ctx context.Context, _ CreateCatchUpRequestObject) (CreateCatchUpResponseObject, error) {
	recap, err := h.CatchUp.BuildRecap(ctx, getViewer(ctx))
	return CreateCatchUp200JSONResponse(recap), err
}

func (h AssistantHandler) ReportActivity(ctx context.Context, _ ReportActivityRequestObject) (ReportActivityResponseObject, error) {
	_, err := h.CatchUp.RecordActivity(ctx, getViewerID(ctx))
	return ReportActivity204Response{}, err
}
