package main

import (
	"github.com/spf13/cobra"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "grant-role HANDLE fan|insider|moderator",
		Short: "Set the role of a user who has signed in and chosen a handle",
		Args:  cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, args []string) error {
			handle, role := args[0], apitypes.Role(args[1])
			return runAdminTask(command.Context(), func(instance *app.App) error {
				if err := instance.Profiles.GrantRole(command.Context(), handle, role); err != nil {
					return err
				}
				command.Printf("%s now has the %s role.\n", handle, role)
				return nil
			})
		},
	})
}
