package api

// NamePlayerHandler serves the nameplayer tag.
type NamePlayerHandler struct{}
