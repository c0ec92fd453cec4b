package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"redcrest/server/internal/app"
	"redcrest/server/internal/audit"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "audit",
		Short: "Check balances, leaderboard totals, arcade entries and rewards against the coin ledger",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runAdminTask(command.Context(), func(instance *app.App) error {
				mismatches, err := audit.FindMismatches(instance.DB.WithContext(command.Context()))
				if err != nil {
					return err
				}
				for _, mismatch := range mismatches {
					command.Println(mismatch)
				}
				if len(mismatches) > 0 {
					return fmt.Errorf("audit failed: mismatch count is %d", len(mismatches))
				}
				command.Println("The audit found no mismatch.")
				return nil
			})
		},
	})
}
