package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/pickem"
	"redcrest/server/internal/arcade/prediction"
	"redcrest/server/internal/jobs"
)

const pickSettlementInterval = 10 * time.Second

type pickemServices struct {
	Pickem      *pickem.Service
	Predictions *prediction.Service
}

func (a *App) wirePickem(gameDeps entry.Dependencies) {
	a.Pickem = pickem.NewService(gameDeps)
	a.handlers.PickemHandler = api.PickemHandler{Pickem: a.Pickem}
	a.Arcade.AddPickGame(apitypes.ArcadeGameKindPickem, a.Pickem)
	a.Jobs.Register(jobs.Job{Name: "settle-picks", Interval: pickSettlementInterval, Run: a.Pickem.SettlePicks})

	a.Predictions = prediction.NewService(gameDeps)
	a.handlers.PredictionsHandler = api.PredictionsHandler{Predictions: a.Predictions}
	a.Arcade.AddPickGame(apitypes.ArcadeGameKindPrediction, a.Predictions)
	a.Jobs.Register(jobs.Job{Name: "settle-predictions", Interval: pickSettlementInterval, Run: a.Predictions.SettlePredictions})
}
