package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/arcade/nameplayer"
	"redcrest/server/internal/arcade/word"
)

type puzzleServices struct {
	Word       *word.Service
	NamePlayer *nameplayer.Service
}

func (a *App) wirePuzzles(gameDeps entry.Dependencies) {
	a.Word = word.NewService(gameDeps)
	a.handlers.WordHandler = api.WordHandler{Word: a.Word}
	a.Arcade.AddGame(apitypes.ArcadeGameKindWord, a.Word.BuildTile)

	a.NamePlayer = nameplayer.NewService(gameDeps)
	a.handlers.NamePlayerHandler = api.NamePlayerHandler{NamePlayer: a.NamePlayer}
	a.Arcade.AddGame(apitypes.ArcadeGameKindNameplayer, a.NamePlayer.BuildTile)
}
