package main

import (
	"time"

	"github.com/gin-gonic/gin"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/app"
)

// modelLatency is long enough to show the typing state in the preview.
const modelLatency = 500 * time.Millisecond

type modelState struct {
	IsFailing bool `json:"isFailing"`
}

func (s *devServer) configureAssistant(deps *app.Dependencies) error {
	model := &fake.LanguageModel{Latency: modelLatency}
	deps.LanguageModel = model
	s.outbox["modelRequests"] = func() any { return model.Requests.List() }
	s.routes.GET("/dev/model", respondWithJSON(func(*gin.Context) (any, error) {
		return modelState{IsFailing: model.IsFailing.Load()}, nil
	}))
	s.routes.PUT("/dev/model", respondWithJSON(func(c *gin.Context) (any, error) {
		var state modelState
		if err := c.ShouldBindJSON(&state); err != nil {
			return nil, err
		}
		model.IsFailing.Store(state.IsFailing)
		return state, nil
	}))
	return nil
}
