package api

// BillingHandler serves the billing tag.
type BillingHandler struct{}
