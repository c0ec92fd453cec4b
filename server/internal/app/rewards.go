package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/reward"
)

type rewardServices struct {
	Rewards *reward.Service
}

func (a *App) wireRewards() {
	a.Rewards = reward.NewService(a.DB, a.Clock, a.deps.CacheLifetime)
	a.handlers.RewardsHandler = api.RewardsHandler{Rewards: a.Rewards}
}
