package api

// TicketsHandler serves the tickets tag.
type TicketsHandler struct{}
