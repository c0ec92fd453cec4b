package app

type rewardServices struct{}

func (a *App) wireRewards() {}
