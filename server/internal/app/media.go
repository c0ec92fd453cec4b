package app

// MediaDependencies configures media storage.
type MediaDependencies struct{}

type mediaServices struct{}

func (a *App) wireMedia() {}
