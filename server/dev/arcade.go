package main

import (
	"encoding/json"

	"github.com/gin-gonic/gin"
)

// getArcadeAnswer reveals a game's stored answer, so that a browser test can play to a win.
func (s *devServer) getArcadeAnswer(c *gin.Context) (any, error) {
	var answer []byte
	query := s.app.DB.WithContext(c.Request.Context()).Raw("SELECT answer FROM arcade_games WHERE id = ?", c.Param("arcadeGameId"))
	err := query.Row().Scan(&answer)
	return json.RawMessage(answer), err
}
