package app

// BillingDependencies configures App Store verification.
type BillingDependencies struct{}

func (a *App) wireBilling() {}
