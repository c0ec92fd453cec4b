package api

import (
	"context"

	"redcrest/server/internal/push"
)

// NotificationsHandler serves the notifications tag.
type NotificationsHandler struct {
	Push *push.Service
}

func (h NotificationsHandler) RegisterDevice(ctx context.Context, request RegisterDeviceRequestObject) (RegisterDeviceResponseObject, error) {
	return RegisterDevice204Response{}, h.Push.RegisterDevice(ctx, getPushSession(ctx), *request.Body)
}

func (h NotificationsHandler) GetNotificationSettings(ctx context.Context, _ GetNotificationSettingsRequestObject) (GetNotificationSettingsResponseObject, error) {
	settings, err := h.Push.GetSettings(ctx, getViewerID(ctx))
	return GetNotificationSettings200JSONResponse(settings), err
}

func (h NotificationsHandler) SetNotificationTopic(ctx context.Context, request SetNotificationTopicRequestObject) (SetNotificationTopicResponseObject, error) {
	return SetNotificationTopic204Response{}, h.Push.SetTopicEnabled(ctx, getViewerID(ctx), request.Topic, request.Body.IsEnabled)
}

func getPushSession(ctx context.Context) push.Session {
	identity := getIdentity(ctx)
	return push.Session{ID: identity.SessionID, UserID: identity.UserID}
}
