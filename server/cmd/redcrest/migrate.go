package main

import (
	"github.com/spf13/cobra"

	"redcrest/server/internal/app"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "migrate",
		Short: "Bring the database up to this release",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runAdminTask(command.Context(), func(*app.App) error {
				command.Println("The database is up to date.")
				return nil
			})
		},
	})
}
