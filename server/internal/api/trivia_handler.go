package api

// TriviaHandler serves the trivia tag.
type TriviaHandler struct{}
