package api

// PredictionsHandler serves the predictions tag.
type PredictionsHandler struct{}
