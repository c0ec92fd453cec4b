package api

// NotificationsHandler serves the notifications tag.
type NotificationsHandler struct{}
