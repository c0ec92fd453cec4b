package app

// PushDependencies configures push delivery.
type PushDependencies struct{}

func (a *App) wirePush() {}
