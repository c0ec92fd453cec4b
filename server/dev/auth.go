package main

import (
	"github.com/gin-gonic/gin"

	"redcrest/server/dev/fake"
	"redcrest/server/dev/testuser"
	"redcrest/server/internal/app"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

func (s *devServer) configureAuth(deps *app.Dependencies) {
	mailer := &fake.Mailer{}
	deps.AuthDependencies = app.AuthDependencies{Secret: []byte("development-only"), Mailer: mailer, Apple: &fake.Apple{}}
	s.outbox["emails"] = func() any { return mailer.Emails.List() }
	s.routes.POST("/dev/users", respondWithJSON(s.signInTestUser))
}

// signInTestUser signs in the user with the handle, creating it first when it is missing.
func (s *devServer) signInTestUser(c *gin.Context) (any, error) {
	var options testuser.Options
	if err := c.ShouldBindJSON(&options); err != nil {
		return nil, err
	}
	db := s.app.DB.WithContext(c.Request.Context())
	user, err := profile.GetByHandle(db, options.Handle)
	if problem.HasCode(err, "not_found") {
		user, err = testuser.Create(db, options)
	}
	if err != nil {
		return nil, err
	}
	return s.app.Auth.StartSession(db, user.ID)
}
