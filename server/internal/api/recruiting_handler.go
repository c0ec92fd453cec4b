package api

// RecruitingHandler serves the recruiting tag.
type RecruitingHandler struct{}
