package app

type communityServices struct{}

func (a *App) wireCommunity() {}
