package api

import (
	"context"
	"fmt"
	"net/http"

	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/media"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
)

// maxMultipartOverheadBytes is the allowance for boundaries and part headers in an upload's Content-Length.
const maxMultipartOverheadBytes = 8 << 10

// MediaHandler serves the media tag.
type MediaHandler struct {
	Media     *media.Service
	FanPhotos *fanphoto.Service
}

func (h MediaHandler) UploadMedia(ctx context.Context, request UploadMediaRequestObject) (UploadMediaResponseObject, error) {
	// The part stays unclosed, because closing would read the remainder of a refused upload.
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, problem.Invalid("invalid_request", `the first part of the multipart body must be named "file"`)
	}
	minSizeBytes := max(0, getGinContext(ctx).Request.ContentLength-maxMultipartOverheadBytes)
	uploaded, err := h.Media.Upload(ctx, getViewer(ctx), part, minSizeBytes)
	return UploadMedia201JSONResponse(uploaded), err
}

func (h MediaHandler) DownloadMedia(ctx context.Context, request DownloadMediaRequestObject) (DownloadMediaResponseObject, error) {
	grant := media.Grant{MediaID: request.MediaID, FileName: request.FileName, ExpiresAtUnix: request.Params.Expires}
	file, err := h.Media.OpenFile(ctx, grant, request.Params.Signature)
	return mediaFileResponse{file: file, request: getGinContext(ctx).Request}, err
}

func (h MediaHandler) ListFanPhotos(ctx context.Context, request ListFanPhotosRequestObject) (ListFanPhotosResponseObject, error) {
	page, err := h.FanPhotos.ListPhotos(ctx, getViewerID(ctx), pagination.Request(request.Params))
	return ListFanPhotos200JSONResponse(page), err
}

func (h MediaHandler) AddFanPhoto(ctx context.Context, request AddFanPhotoRequestObject) (AddFanPhotoResponseObject, error) {
	photo, err := h.FanPhotos.AddPhoto(ctx, getViewerID(ctx), *request.Body, request.Params.IdempotencyKey)
	return AddFanPhoto201JSONResponse(photo), err
}

func (h MediaHandler) DeleteFanPhoto(ctx context.Context, request DeleteFanPhotoRequestObject) (DeleteFanPhotoResponseObject, error) {
	return DeleteFanPhoto204Response{}, h.FanPhotos.DeleteOwnPhoto(ctx, getViewerID(ctx), request.FanPhotoID)
}

// mediaFileResponse answers range and conditional requests, which the generated responses cannot.
type mediaFileResponse struct {
	file    media.File
	request *http.Request
}

func (r mediaFileResponse) VisitDownloadMediaResponse(writer http.ResponseWriter) error {
	defer r.file.Content.Close()
	writer.Header().Set("Content-Type", r.file.ContentType)
	writer.Header().Set("X-Content-Type-Options", "nosniff")
	writer.Header().Set("Cache-Control", fmt.Sprintf("private, max-age=%d, immutable", int(r.file.CacheLifetime.Seconds())))
	http.ServeContent(writer, r.request, "", r.file.CreatedAt, r.file.Content)
	return nil
}
