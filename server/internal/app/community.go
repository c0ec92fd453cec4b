package app

// MediaDependencies configures media storage.
type MediaDependencies struct{}

type communityServices struct{}

func (a *App) wireCommunity() {}
